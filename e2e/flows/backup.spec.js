const fs = require('node:fs');
const { test, expect } = require('../support/fixtures');
const { pickBackupFile } = require('../support/pickBackupFile');

test('a saved backup restores the log after Delete all data', async ({ app, page }) => {
  await app.launchScenario('six-months');
  await app.pressButton('Mark taken');
  await app.openTab('Settings');
  const downloadPromise = page.waitForEvent('download');
  await app.pressButton('Save a backup');
  const download = await downloadPromise;

  await app.pressButton('Delete all data');
  await app.typeText('Type DELETE to confirm', 'DELETE');
  await app.pressButton('Delete all data');
  await expect(page.getByText('All data deleted')).toBeVisible();
  await app.relaunchApp();

  await pickBackupFile(app, fs.readFileSync(await download.path(), 'utf8'));
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await expect(page.getByText('Backup restored')).toBeVisible();
  await app.relaunchApp();

  await expect(page.getByText(/^88 µg at 07:0\d$/)).toBeVisible();
});
