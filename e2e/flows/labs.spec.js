const { test, expect } = require('../support/fixtures');

test('four results of one report are entered in one sheet and survive a restart', async ({
  app,
  page,
}) => {
  await app.launchScenario('morning');
  await app.pressButton('Add your first TSH result');
  await app.pressButton('Date, ');
  await app.pickValue('2027-06-18');
  await page.getByRole('textbox', { name: 'Value' }).focus();
  for (const valueText of ['< 0,01', '1.9 ng/dl', '4.690']) {
    await page.keyboard.type(valueText);
    await app.pressButton('Save and add another');
    await expect(page.getByRole('textbox', { name: 'Value' })).toBeFocused();
  }
  await page.keyboard.type('>600');
  await app.pressButton('Save result');
  await expect(page.getByText('Below your band')).toBeVisible();
  await expect(page.getByText('Saved: TPO >600 IU/mL')).toBeVisible();

  await app.relaunchApp();
  await app.openTab('Labs');

  const expectedResults = [
    'TSH <0.01 mIU/L',
    'Free T4 1.9 ng/dL',
    'Free T3 4.69 pmol/L',
    'TPO >600 IU/mL',
  ];
  for (const resultText of expectedResults) {
    await expect(page.getByRole('button', { name: `${resultText}, 18 Jun` })).toBeVisible();
  }
});

test('a new dose applies to the next mark', async ({ app, page }) => {
  await app.launchScenario('morning');
  await app.pressButton('Dose changes');
  await app.pressButton('Add dose change');
  await app.pressControl('radio', '88 µg');
  await app.pressButton('Save change');
  await expect(page.getByRole('button', { name: '75 to 88 µg' })).toBeVisible();

  await app.relaunchApp();
  await app.pressButton('Mark taken');

  await expect(page.getByText(/^88 µg at/)).toBeVisible();
});
