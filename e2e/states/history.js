function openHistory(app) {
  return app.openTab('History');
}

async function jumpToDate(app, date) {
  await openHistory(app);
  await app.pressButton(app.t('history.dateJump.title'));
  await app.pickValue(date);
  await app.pressButton(app.t('history.dateJump.submit'));
}

module.exports = [
  { name: 'empty', scenario: 'morning', prepareState: openHistory },
  {
    name: 'calendar',
    scenario: 'six-months',
    async prepareState(app) {
      await app.pressButton(app.t('today.markTaken'));
      await openHistory(app);
    },
  },
  {
    name: 'earlier-year',
    scenario: 'ten-years',
    async prepareState(app) {
      await jumpToDate(app, '2023-01-22');
      await app.page.getByRole('heading', { name: app.t('history.symptoms') }).waitFor();
      await app.pressButton(app.t('common.close'));
    },
  },
  {
    name: 'list',
    scenario: 'six-months',
    async prepareState(app) {
      await openHistory(app);
      await app.pressButton(app.t('history.calendar.previousMonth'));
      await app.page.mouse.wheel(0, 2350);
    },
  },
  { name: 'day', scenario: 'six-months', prepareState: (app) => jumpToDate(app, '2027-06-14') },
  {
    name: 'future-date',
    scenario: 'six-months',
    prepareState: (app) => jumpToDate(app, '2027-06-25'),
  },
  {
    name: 'edit-dose',
    scenario: 'six-months',
    async prepareState(app) {
      await app.pressButton(app.t('today.markTaken'));
      await jumpToDate(app, '2027-06-22');
      await app.pressButton(app.t('history.dose.sources.app'));
      await app.typeText(app.t('history.dose.amount'), '880');
      await app.pressButton(app.t('common.save'));
    },
  },
  {
    name: 'bedtime-day',
    scenario: 'bedtime',
    now: '19:25',
    async prepareState(app) {
      await app.pressButton(app.t('today.meal.button'));
      await jumpToDate(app, '2027-06-22');
    },
  },
  {
    name: 'bedtime-backdate',
    scenario: 'bedtime',
    async prepareState(app) {
      await openHistory(app);
      await app.pressButton(app.t('history.empty.action'));
      await app.pressButton(app.t('history.dateJump.submit'));
      await app.pressButton(app.t('history.dose.addHint'));
    },
  },
];
