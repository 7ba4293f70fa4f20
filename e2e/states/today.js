async function markDose({ t, pressButton }) {
  await pressButton(t('today.markTaken'));
}

async function markMeal(app) {
  await app.pressButton(app.t('today.meal.button'));
  await app.setLocalTime('21:35');
  await app.relaunchApp();
}

module.exports = [
  { name: 'first-day', scenario: 'morning' },
  { name: 'unmarked', scenario: 'six-months' },
  {
    name: 'taken',
    scenario: 'six-months',
    async prepareState(app) {
      await markDose(app);
      await app.setLocalTime('07:41');
      await app.relaunchApp();
    },
  },
  {
    name: 'undo',
    scenario: 'six-months',
    async prepareState(app) {
      await markDose(app);
      await app.pressButton(app.t('today.undo.button'));
    },
  },
  {
    name: 'future-time',
    scenario: 'six-months',
    async prepareState(app) {
      await markDose(app);
      await app.pressButton(app.t('today.changeTime'));
      await app.pickValue('09:15');
      await app.pressButton(app.t('common.save'));
    },
  },
  {
    name: 'late-tablet',
    scenario: 'six-months',
    async prepareState(app) {
      await app.setLocalTime('2027-06-23T00:20');
      await app.relaunchApp();
      await markDose(app);
    },
  },
  {
    name: 'write-failure',
    scenario: 'morning',
    async prepareState(app) {
      await app.setDeviceState({ storageFailure: 'write' });
      await markDose(app);
    },
  },
  { name: 'bedtime-no-meal', scenario: 'bedtime', now: '00:30' },
  { name: 'bedtime-meal', scenario: 'bedtime', now: '19:55', prepareState: markMeal },
  {
    name: 'bedtime-meal-form',
    scenario: 'bedtime',
    now: '19:25',
    async prepareState(app) {
      await markMeal(app);
      await app.pressButton(app.t('today.meal.changeLabel'));
    },
  },
];
