function createSettingsState(name, prepareSettings) {
  return {
    name,
    scenario: 'six-months',
    async prepareState(app) {
      await app.openTab('Settings');
      await prepareSettings(app);
    },
  };
}

function createSheetState(name, rowTitleKey) {
  return createSettingsState(name, (app) => app.pressButton(app.t(rowTitleKey)));
}

module.exports = { createSettingsState, createSheetState };
