// @ts-check
const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** AsyncStorage's Android default of 6 MB is less than the app's account limits allow. */
const STORAGE_SIZE_MB = 64;

/** @type {import("expo/config-plugins").ConfigPlugin} */
const withStorageSize = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });

module.exports = { STORAGE_SIZE_MB, withStorageSize };
