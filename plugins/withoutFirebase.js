const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const { addMetaDataItemToMainApplication, ensureToolsAvailable, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const INIT_PROVIDER_NAME = "com.google.firebase.provider.FirebaseInitProvider";

/**
 * expo-notifications links Firebase Messaging on Android, which local notifications do not use. This removes the
 * provider that initializes Firebase at process start, and disables its automatic token registration.
 */
module.exports = function withoutFirebase(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(ensureToolsAvailable(modConfig.modResults));
    const otherProviders = (application.provider ?? []).filter(
      ({ $: attributes }) => attributes["android:name"] !== INIT_PROVIDER_NAME,
    );
    application.provider = [...otherProviders, { $: { "android:name": INIT_PROVIDER_NAME, "tools:node": "remove" } }];
    addMetaDataItemToMainApplication(application, "firebase_messaging_auto_init_enabled", "false");
    return modConfig;
  });
};
