const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** A full log is about 250 MB, and several times that with long notes. The limit allocates nothing. */
const DATABASE_LIMIT_MB = 2048;

/** Raises the limit of AsyncStorage's Android database, which is 6 MB by default. */
module.exports = function withAsyncStorageLimit(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_LIMIT_MB),
    );
    return modConfig;
  });
};
