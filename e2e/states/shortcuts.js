function openShortcut({ page }, shortcutId) {
  return page.waitForFunction((id) => {
    const { intents } = window.devServices;
    const shortcut = intents.getShortcut(id);
    return shortcut && intents.openShortcut(shortcut).then(() => true);
  }, shortcutId);
}

module.exports = [
  {
    name: 'symptom-sheet',
    scenario: 'morning',
    async prepareState(app) {
      await openShortcut(app, 'logSymptom');
      await app.pressControl('checkbox', app.t('symptoms.brain_fog'));
    },
  },
  {
    name: 'already-marked',
    scenario: 'morning',
    async prepareState(app) {
      await openShortcut(app, 'markDoseTaken');
      await openShortcut(app, 'markDoseTaken');
    },
  },
];
