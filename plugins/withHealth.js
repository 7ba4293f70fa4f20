const { AndroidConfig, withPlugins } = require('expo/config-plugins');
const { permissionText } = require('../src/i18n/locales/en/health.json');
const withHealthRationale = require('./withHealthRationale');

const HEALTHKIT_OPTIONS = {
  background: false,
  NSHealthShareUsageDescription: permissionText,
  // The app never writes, but App Store validation requires this key for the linked write APIs.
  NSHealthUpdateUsageDescription: permissionText,
};

const ANDROID_PERMISSIONS = [
  'android.permission.health.READ_RESTING_HEART_RATE',
  'android.permission.health.READ_SLEEP',
  'android.permission.health.READ_WEIGHT',
];

module.exports = function withHealth(config) {
  return withPlugins(config, [
    ['@kingstinct/react-native-healthkit', HEALTHKIT_OPTIONS],
    withHealthRationale,
    [AndroidConfig.Permissions.withPermissions, ANDROID_PERMISSIONS],
  ]);
};
