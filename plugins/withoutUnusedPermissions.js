// @ts-check
const { AndroidConfig, withInfoPlist } = require("expo/config-plugins");

const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.SYSTEM_ALERT_WINDOW",
  // The system's photo and document pickers need no storage access.
  "android.permission.READ_EXTERNAL_STORAGE",
  // The dependencies of expo-notifications: push messages, install attribution and launcher badges.
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/**
 * Removes the permissions and background modes that libraries declare and Brim does not use.
 * List it first: mods run in reverse order.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withoutUnusedPermissions(config) {
  const configWithManifest = AndroidConfig.Permissions.withBlockedPermissions(
    config,
    UNUSED_ANDROID_PERMISSIONS,
  );
  return withInfoPlist(configWithManifest, (modConfig) => {
    const { modResults } = modConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes?.filter((mode) => mode !== "fetch");
    return modConfig;
  });
};
