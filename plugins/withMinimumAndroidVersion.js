const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const ANDROID_10_API_LEVEL = '29';

/** Before Android 10, expo-image-picker's camera needs WRITE_EXTERNAL_STORAGE, which is blocked. */
module.exports = function withMinimumAndroidVersion(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'android.minSdkVersion',
      ANDROID_10_API_LEVEL,
    );
    return gradleConfig;
  });
};
