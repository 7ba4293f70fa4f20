async function openDoseChanges({ t, pressButton }) {
  await pressButton(t('doseChanges.title'));
}

module.exports = [
  { name: 'empty', scenario: 'morning', prepareState: openDoseChanges },
  { name: 'list', scenario: 'ten-years', prepareState: openDoseChanges },
  {
    name: 'note-required',
    scenario: 'morning',
    async prepareState(app) {
      await openDoseChanges(app);
      await app.pressButton(app.t('doseChanges.add'));
      await app.typeText(app.t('doseChanges.form.newDose'), '75');
      await app.pressButton(app.t('doseChanges.form.save'));
    },
  },
  {
    name: 'edit',
    scenario: 'six-months',
    async prepareState(app) {
      await openDoseChanges(app);
      await app.pressButton('Retest in six weeks');
    },
  },
  {
    name: 'starting-dose',
    scenario: 'six-months',
    async prepareState(app) {
      await openDoseChanges(app);
      await app.pressButton(app.t('doseChanges.startingDose.hint'));
    },
  },
];
