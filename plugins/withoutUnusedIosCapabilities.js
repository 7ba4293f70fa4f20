const { withEntitlementsPlist, withInfoPlist, withPlugins } = require('expo/config-plugins');

// expo-notifications always adds aps-environment. The app's notifications are all local.
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

// expo-task-manager always adds the fetch mode. The app's only background task runs on Android.
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    if (!infoPlist.UIBackgroundModes?.length) delete infoPlist.UIBackgroundModes;
    return modConfig;
  });
}

/** Must be the first plugin in app.json: mods run in reverse order, and these have to run last. */
module.exports = function withoutUnusedIosCapabilities(config) {
  return withPlugins(config, [withoutPushEntitlement, withoutBackgroundFetch]);
};
