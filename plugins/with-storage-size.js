const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const PROPERTY_NAME = 'AsyncStorage_db_size_in_MB';

/** Sets the total size of AsyncStorage on Android, where every write fails above the default of 6 MB. */
module.exports = function withStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(modConfig.modResults, PROPERTY_NAME, String(megabytes));
    return modConfig;
  });
};
