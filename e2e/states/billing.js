async function openPaywall(app, billingOutcome = 'succeed') {
  await app.setDeviceState({ billingOutcome });
  await app.openTab('Settings');
  await app.pressButton(app.t('paywall.settings.unlock'));
}

async function startTrial(app, billingOutcome) {
  await openPaywall(app);
  await app.page.getByText(app.t('paywall.startTrial')).waitFor();
  await app.setDeviceState({ billingOutcome });
  await app.pressButton(app.t('paywall.startTrial'));
}

async function openExport(app) {
  await app.openTab('Settings');
  await app.pressButton(app.t('exportForm.rowText'));
}

function createFreeState(name, prepareState) {
  return { name, scenario: 'morning', prepareState };
}

module.exports = [
  createFreeState('plans', (app) => openPaywall(app)),
  createFreeState('loading', (app) => openPaywall(app, 'timeout')),
  createFreeState('unreachable', (app) => openPaywall(app, 'fail')),
  createFreeState('purchasing', (app) => startTrial(app, 'timeout')),
  createFreeState('pending', (app) => startTrial(app, 'pending')),
  createFreeState('unlocked', (app) => startTrial(app, 'succeed')),
  createFreeState('terms', async (app) => {
    await openPaywall(app);
    await app.pressButton(app.t('paywall.terms.link'));
  }),
  createFreeState('subscription', async (app) => {
    await startTrial(app, 'succeed');
    await app.pressButton(app.t('common.continue'));
    await app.page.getByText(app.t('paywall.settings.restore')).scrollIntoViewIfNeeded();
  }),
  { name: 'export', scenario: 'six-months', isPro: true, prepareState: openExport },
  { name: 'export-empty', scenario: 'morning', isPro: true, prepareState: openExport },
  {
    name: 'export-custom-error',
    scenario: 'six-months',
    isPro: true,
    async prepareState(app) {
      await openExport(app);
      await app.pressControl('radio', app.t('exportForm.presets.custom'));
      await app.pressButton(`${app.t('exportForm.endDate')},`);
      await app.pickValue('2027-01-05');
    },
  },
];
