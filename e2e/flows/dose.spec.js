const { test, expect } = require('../support/fixtures');

function getScheduledIds(page) {
  return page.evaluate(() => window.devServices.notifier.getScheduledIds());
}

test('a new user onboards, marks the dose and finds it after a restart', async ({ app, page }) => {
  await app.launchScenario('fresh', { now: '07:00' });
  await app.pressButton('I understand and accept');
  await app.typeText('Current dose', '112,5');
  await app.pressButton('Continue');
  await app.typeText('Coffee, minutes', '45');
  await app.pressButton('Continue');
  await app.pressButton('Skip for now');
  await app.pressButton('Allow notifications');
  await app.setLocalTime('07:05');
  await app.pressButton('Mark taken');
  await expect(page.getByText('Ends 07:50')).toBeVisible();

  await app.relaunchApp();

  await expect(page.getByText('112.5 µg at 07:05')).toBeVisible();
  await expect(page.getByText('Notice at 07:50')).toBeVisible();
});

test('undo cancels the wait nudge', async ({ app, page }) => {
  await app.launchScenario('morning');
  await app.pressButton('Mark taken');
  await expect.poll(() => getScheduledIds(page)).toContain('waitNudge:2027-06-22');

  await app.pressButton('Undo');
  await app.pressButton('Undo dose');

  await expect.poll(() => getScheduledIds(page)).not.toContain('waitNudge:2027-06-22');
});

test('a tap on the scrim closes a sheet', async ({ app, page }) => {
  await app.launchScenario('morning');
  await app.pressButton('PubMed');
  const openButton = page.getByRole('button', { name: 'Open source' });
  await openButton.hover();

  await page.mouse.click(195, 40);

  await expect(openButton).toBeHidden();
});

test('a wide window shows the app in a frame that the panel controls', async ({ page }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.goto('/');
  await page.getByRole('button', { name: 'bedtime' }).click();

  await expect(page.frameLocator('iframe').getByText('No meal marked')).toBeVisible();
});
