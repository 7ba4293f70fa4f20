function createHealthState(name, deviceState) {
  return {
    name,
    scenario: 'six-months',
    async prepareState(app) {
      await app.setDeviceState(deviceState);
      await app.relaunchApp();
      await app.page
        .getByRole('heading', { name: app.t('health.providers.appleHealth') })
        .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
    },
  };
}

module.exports = [
  createHealthState('not-connected', { healthPermission: 'undetermined' }),
  ...['today', 'older', 'empty', 'failure'].map((healthReadOutcome) =>
    createHealthState(healthReadOutcome, { healthPermission: 'granted', healthReadOutcome }),
  ),
];
