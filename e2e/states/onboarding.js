async function openSchedule({ t, pressButton }) {
  await pressButton(t('onboarding.accept'));
}

async function openGaps(app) {
  await openSchedule(app);
  await app.pressControl('radio', '88 µg');
  await app.pressButton(app.t('common.continue'));
}

async function openBand(app) {
  await openGaps(app);
  await app.pressButton(app.t('common.continue'));
}

const STATES = {
  welcome: undefined,
  schedule: openSchedule,
  async 'schedule-error'(app) {
    await openSchedule(app);
    await app.pressControl('radio', app.t('settings.schedule.bedtime.title'));
    await app.typeText(app.t('onboarding.currentDose'), '880');
    await app.pressButton(app.t('common.continue'));
  },
  gaps: openGaps,
  band: openBand,
  async 'band-error'(app) {
    await openBand(app);
    await app.typeText(app.t('settings.band.low'), '2.5');
    await app.typeText(app.t('settings.band.high'), '0.5');
    await app.pressButton(app.t('common.continue'));
  },
  async notifications(app) {
    await openBand(app);
    await app.pressButton(app.t('onboarding.skipBand'));
  },
};

module.exports = Object.entries(STATES).map(([name, prepareState]) => ({
  name,
  scenario: 'fresh',
  prepareState,
}));
