const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const STORAGE_SIZE_MEGABYTES = 100;

/** A config plugin that raises AsyncStorage's limit on Android. The default of 6 MB holds a few hundred circuits. */
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_SIZE_MEGABYTES),
    );
    return gradleConfig;
  });
};
