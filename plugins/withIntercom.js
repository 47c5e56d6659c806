// @ts-check
const { AndroidConfig, withAndroidManifest, withInfoPlist } = require("expo/config-plugins");

const BACKGROUND_MODES = ["audio", "bluetooth-central", "bluetooth-peripheral"];
/** Must equal `serviceType` in modules/intercom/ios/PeerToPeerWifi.swift. */
const BONJOUR_SERVICE = "_brim-intercom._udp";

/** The components through which ML Kit, expo-camera's QR decoder, uploads usage metrics. */
const TELEMETRY_PACKAGE = "com.google.android.datatransport.runtime";
const TELEMETRY_SERVICES = [
  "backends.TransportBackendDiscovery",
  "scheduling.jobscheduling.JobInfoSchedulerService",
];
const TELEMETRY_RECEIVERS = ["scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver"];

/**
 * Returns `components` with one manifest merger removal rule for each of `classNames`.
 * @template {{ $: { "android:name": string } }} Component
 * @param {Component[] | undefined} components
 * @param {string[]} classNames
 */
function addRemovalRules(components = [], classNames) {
  const names = classNames.map((className) => `${TELEMETRY_PACKAGE}.${className}`);
  return [
    ...components.filter((component) => !names.includes(component.$["android:name"])),
    ...names.map((name) => ({ $: { "android:name": name, "tools:node": "remove" } })),
  ];
}

/**
 * Adds the intercom's iOS usage descriptions and background modes, and removes the QR scanner's
 * telemetry on Android. The Android permissions and service are in the module's own manifest.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withIntercom(config) {
  const configWithPlist = withInfoPlist(config, (modConfig) => {
    const plist = modConfig.modResults;
    plist.NSMicrophoneUsageDescription =
      "Brim sends your voice to the riders in your room while you talk.";
    plist.NSBluetoothAlwaysUsageDescription =
      "Brim uses Bluetooth to link to the phones of the riders in your room.";
    plist.NSLocalNetworkUsageDescription =
      "Brim links to nearby iPhones over Wi-Fi to extend the intercom's range.";
    plist.NSBonjourServices = mergeValues(plist.NSBonjourServices, [BONJOUR_SERVICE]);
    plist.UIBackgroundModes = mergeValues(plist.UIBackgroundModes, BACKGROUND_MODES);
    return modConfig;
  });

  return withAndroidManifest(configWithPlist, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = addRemovalRules(application.service, TELEMETRY_SERVICES);
    application.receiver = addRemovalRules(application.receiver, TELEMETRY_RECEIVERS);
    return modConfig;
  });
};

/**
 * @param {unknown} existingValues An Info.plist array that other plugins may have set.
 * @param {string[]} values
 */
function mergeValues(existingValues, values) {
  return [...new Set([...(Array.isArray(existingValues) ? existingValues : []), ...values])];
}
