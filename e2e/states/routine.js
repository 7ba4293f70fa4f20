function createFormState(name, rowTitleKey) {
  return {
    name,
    scenario: 'morning',
    async prepareState(app) {
      await app.openTab('Settings');
      await app.pressButton(app.t(rowTitleKey));
    },
  };
}

module.exports = [
  {
    name: 'notifications-denied',
    scenario: 'six-months',
    async prepareState(app) {
      await app.setDeviceState({ notificationPermission: 'denied' });
      await app.relaunchApp();
      await app.openTab('Settings');
    },
  },
  createFormState('schedule', 'settings.schedule.title'),
  createFormState('gaps', 'settings.gaps'),
  createFormState('band', 'settings.band.title'),
];
