async function openSource({ pressButton }) {
  await pressButton('DailyMed');
}

module.exports = [
  { name: 'sheet', scenario: 'morning', prepareState: openSource },
  {
    name: 'offline',
    scenario: 'morning',
    async prepareState(app) {
      await openSource(app);
      await app.page.context().setOffline(true);
      await app.pressButton(app.t('sources.open'));
    },
  },
];
