const { test, expect } = require('../support/fixtures');

const getApp = (page) => page.frameLocator('iframe');

function pressPanelButton(page, groupName, name) {
  const group = page.getByRole('group', { name: groupName, exact: true });
  return group.getByRole('button', { name }).click();
}

test.beforeEach(async ({ app, page }) => {
  await page.setViewportSize({ width: 1000, height: 900 });
  await app.launchScenario('six-months');
});

test('a tap on the small widget reaches the app and every other surface', async ({ page }) => {
  await page.getByLabel('SmallWidget, light').getByRole('button', { name: 'Taken' }).click();

  await expect(getApp(page).getByText('88 µg at 07:02')).toBeVisible();
  await expect(page.getByLabel('SmallWidget, dark')).toContainText('Marked 07:02');
  await expect(page.getByLabel('MediumWidget, light')).toContainText('08:02');
  await expect(page.getByLabel('Lock screen widget')).toContainText('left · ends 08:02');
  await expect(page.getByLabel('Watch dose')).toContainText('07:02');
});

test('a watch dose that is delivered again after undo stays undone', async ({ page }) => {
  await pressPanelButton(page, 'Faulty event', 'malformed');
  await pressPanelButton(page, 'Dose', 'watch');
  await getApp(page).getByRole('button', { name: 'Undo' }).click();
  await getApp(page).getByRole('button', { name: 'Undo dose' }).click();

  await pressPanelButton(page, 'Faulty event', 'duplicate');

  await expect(page.getByText('(0 queued)')).toBeVisible();
  await expect(page.getByLabel('SmallWidget, light')).toContainText('Not marked yet');
});

test('a chip in the shortcut’s sheet is selected on the watch', async ({ page }) => {
  await pressPanelButton(page, 'Shortcut', 'chip sheet');
  await getApp(page).getByRole('dialog').getByRole('checkbox', { name: 'Joint pain' }).click();

  await expect(page.getByRole('button', { name: 'Joint pain', pressed: true })).toBeVisible();
});
