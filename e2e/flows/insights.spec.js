const { test, expect } = require('../support/fixtures');

// In CSS pixels, between the 36 pt margins. Letter is shorter than A4.
const LETTER_CONTENT_SIZE = { width: 720, height: 960 };

test('a tap selects its own point where targets overlap', async ({ app, page }) => {
  await app.launchScenario('ten-years', { isPro: true });
  await app.openTab('Insights');
  await app.pressControl('radio', 'All');
  const point = page.getByRole('button', { name: /^TSH 4\.8 mIU\/L, / }).first();
  const { x, y, width, height } = await point.boundingBox();

  await page.mouse.click(x + width / 2, y + height / 2);

  await expect(point).toHaveAttribute('aria-expanded', 'true');
});

test('a Pro user opens the comparison of an earlier dose change', async ({ app, page }) => {
  await app.launchScenario('six-months', { isPro: true });
  await app.openTab('Insights');

  await app.pressButton('Show the earlier change');

  await expect(page.getByRole('heading', { name: '50 → 75 µg' })).toBeVisible();
  await expect(page.getByText('Next TSH: 4.6 on day 56')).toBeVisible();
});

test('the summary of a ten-year report fits one Letter page', async ({ app, page }) => {
  await app.launchScenario('ten-years', { isPro: true });
  await app.openTab('Insights');
  await app.pressButton('Export');
  await page.getByRole('radiogroup', { name: 'Dates' }).getByRole('radio', { name: 'All' }).click();
  const popupPromise = page.waitForEvent('popup');
  await app.pressButton('Share');
  const reportPage = await popupPromise;

  await reportPage.setViewportSize(LETTER_CONTENT_SIZE);
  await reportPage.emulateMedia({ media: 'print' });

  const { y, height } = await reportPage.getByRole('contentinfo').boundingBox();
  expect(y + height).toBeLessThan(LETTER_CONTENT_SIZE.height);
});
