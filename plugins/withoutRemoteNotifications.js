// @ts-check
const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require("expo/config-plugins");

/**
 * Removes the push set-up that expo-notifications adds, since Brim's notifications are all local.
 * List it before expo-notifications: mods run in reverse order.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withoutRemoteNotifications(config) {
  const configWithEntitlements = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });

  return withAndroidManifest(configWithEntitlements, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      "firebase_messaging_auto_init_enabled",
      "false",
    );
    return modConfig;
  });
};
