const fs = require('node:fs');
const { test, expect } = require('../support/fixtures');

test('a purchase survives an offline restart and unlocks the CSV export', async ({ app, page }) => {
  await app.launchScenario('morning');
  await app.pressButton('Mark taken');
  await app.openTab('Settings');
  await app.pressButton('Unlock Pro');
  await app.pressButton('Start free trial');
  await expect(page.getByText('Pro is unlocked')).toBeVisible();

  await app.setDeviceState({ billingOutcome: 'fail' });
  await app.relaunchApp();
  await app.openTab('Settings');
  await app.pressButton('Export');
  await app.pressControl('radio', 'CSV');
  const downloadPromise = page.waitForEvent('download');
  await app.pressButton('Share');

  const download = await downloadPromise;
  expect(fs.readFileSync(await download.path(), 'utf8')).toContain('dose,2027-06-22,07:02,,,75,µg');
});
