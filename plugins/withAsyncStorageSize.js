const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// The default is 6 MB. A restore stores a backup of up to 50 MB beside the data it replaces.
const DATABASE_SIZE_MB = 200;

/** Raises the size limit of AsyncStorage's SQLite database on Android. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });
};
