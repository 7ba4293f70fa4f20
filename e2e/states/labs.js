async function openLabs({ t, openTab, pressControl }, test) {
  await openTab('Labs');
  if (test) await pressControl('radio', t(`labs.names.${test}`));
}

async function openLabForm(app) {
  await openLabs(app);
  await app.pressButton(app.t('labs.add'));
}

async function scrollTodayToEnd({ page }) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 3000);
}

module.exports = [
  { name: 'empty', scenario: 'morning', prepareState: openLabs },
  { name: 'all', scenario: 'ten-years', prepareState: openLabs },
  { name: 'tsh', scenario: 'six-months', prepareState: (app) => openLabs(app, 'TSH') },
  {
    name: 'no-band',
    scenario: 'six-months',
    async prepareState(app) {
      await app.openTab('Settings');
      await app.pressButton(app.t('settings.band.title'));
      await app.pressButton(app.t('settings.band.remove'));
      await app.page.getByText(app.t('settings.band.removeTitle')).waitFor();
      await app.pressButton(app.t('settings.band.remove'));
      await openLabs(app);
    },
  },
  {
    name: 'unknown-side',
    scenario: 'morning',
    async prepareState(app) {
      await openLabForm(app);
      await app.typeText(app.t('labs.form.value'), '<1');
      await app.typeText(app.t('common.note'), 'Home test kit, taken before breakfast. '.repeat(9));
      await app.pressButton(app.t('labs.form.save'));
    },
  },
  {
    name: 'future-date',
    scenario: 'six-months',
    async prepareState(app) {
      await openLabForm(app);
      await app.typeText(app.t('labs.form.value'), '3.1');
      await app.pressButton(app.t('labs.form.date'));
      await app.pickValue('2027-06-25');
      await app.pressButton(app.t('labs.form.date'));
      await app.pressButton(app.t('labs.form.save'));
    },
  },
  {
    name: 'add-another',
    scenario: 'six-months',
    async prepareState(app) {
      await openLabForm(app);
      await app.typeText(app.t('labs.form.value'), '< 0,01');
      await app.pressButton(app.t('labs.form.saveAndAdd'));
    },
  },
  {
    name: 'info',
    scenario: 'six-months',
    async prepareState(app) {
      await openLabs(app, 'FT4');
      await app.pressButton(app.t('labs.info.open', { name: app.t('labs.names.FT4') }));
    },
  },
  { name: 'today-latest-tsh', scenario: 'six-months', prepareState: scrollTodayToEnd },
  { name: 'today-no-result', scenario: 'morning', prepareState: scrollTodayToEnd },
];
