const { test, expect } = require('../support/fixtures');

test('History counts a backdated dose after a restart', async ({ app, page }) => {
  await app.launchScenario('six-months');
  await app.openTab('History');
  await app.pressButton('9 June, Not marked');
  await app.pressButton('Add the dose');
  await app.typeText('Amount on this day', '112,5');
  await app.pressButton('Save');
  await expect(page.getByText('Marked in the app')).toBeVisible();

  await app.relaunchApp();
  await app.openTab('History');

  await expect(page.getByText('Marked on 21 of 21 days in June')).toBeVisible();
});

test('scrolling History reaches the first tracked day', async ({ app, page }) => {
  await app.launchScenario('six-months');
  await app.openTab('History');
  await page.getByRole('heading', { name: 'History' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByRole('button', { name: 'Tuesday 22 December 2026' })).toBeInViewport({
      timeout: 300,
    });
  }).toPass({ intervals: [0] });
});
