module.exports = [
  {
    name: 'read-failure',
    scenario: 'six-months',
    async prepareState(app) {
      await app.setDeviceState({ storageFailure: 'read' });
      await app.relaunchApp();
    },
  },
];
