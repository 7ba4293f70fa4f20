const { createSheetState } = require('../support/settingsStates');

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
  createSheetState('schedule', 'settings.schedule.title'),
  createSheetState('gaps', 'settings.gaps'),
  createSheetState('band', 'settings.band.title'),
];
