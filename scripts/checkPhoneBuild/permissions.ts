import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

const EXPECTED_ANDROID_PERMISSIONS = {
  // Up to Android 9, expo-image-picker asks for storage access together with the camera.
  photos: ["CAMERA", "WRITE_EXTERNAL_STORAGE"],
  reminders: ["POST_NOTIFICATIONS", "RECEIVE_BOOT_COMPLETED", "VIBRATE"],
  trips: [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
  ],
  intercomAudio: [
    "RECORD_AUDIO",
    "MODIFY_AUDIO_SETTINGS",
    "FOREGROUND_SERVICE_MICROPHONE",
    "WAKE_LOCK",
  ],
  intercomBluetooth: [
    "BLUETOOTH",
    "BLUETOOTH_ADMIN",
    "BLUETOOTH_ADVERTISE",
    "BLUETOOTH_CONNECT",
    "BLUETOOTH_SCAN",
    "FOREGROUND_SERVICE_CONNECTED_DEVICE",
  ],
  intercomWifi: [
    "ACCESS_NETWORK_STATE",
    "ACCESS_WIFI_STATE",
    "CHANGE_NETWORK_STATE",
    "CHANGE_WIFI_STATE",
    "INTERNET",
    "NEARBY_WIFI_DEVICES",
  ],
};

// Motion is never requested, but expo-location links its API, for which the App Store wants a text.
const EXPECTED_IOS_USAGES = [
  "BluetoothAlways",
  "Camera",
  "LocalNetwork",
  "LocationAlwaysAndWhenInUse",
  "LocationWhenInUse",
  "Microphone",
  "Motion",
  "PhotoLibrary",
];
const EXPECTED_IOS_BACKGROUND_MODES = [
  "audio",
  "bluetooth-central",
  "bluetooth-peripheral",
  "location",
];

/** The distinct values of the first group of `pattern` in `text`, sorted. */
function listMatches(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].map(([, value = ""]) => value))].sort();
}

/** `manifestPaths` are the app's manifest and those of its linked libraries, which Gradle merges. */
export function checkAndroidPermissions(manifestPaths: string[]): void {
  const manifests = manifestPaths
    .map((manifestPath) => readFileSync(manifestPath, "utf8"))
    .join("");
  const declared = listMatches(manifests, /<uses-permission\s[^>]*android:name="([^"]+)"/g);
  const removed = listMatches(
    manifests,
    /<uses-permission android:name="([^"]+)"[^>]*tools:node="remove"/g,
  );
  assert.deepEqual(
    declared.filter((name) => !removed.includes(name)),
    Object.values(EXPECTED_ANDROID_PERMISSIONS)
      .flat()
      .map((name) => `android.permission.${name}`)
      .sort(),
  );
}

export function checkIosPermissions(targetDirectory: string): void {
  const infoPlist = readFileSync(path.join(targetDirectory, "Info.plist"), "utf8");
  const [backgroundModes = ""] = listMatches(infoPlist, /UIBackgroundModes<\/key>(.*?)<\/array>/gs);
  assert.deepEqual(listMatches(infoPlist, /<key>NS(\w+)UsageDescription/g), EXPECTED_IOS_USAGES);
  assert.deepEqual(listMatches(backgroundModes, /<string>(.*?)</g), EXPECTED_IOS_BACKGROUND_MODES);
  assert.doesNotMatch(
    infoPlist,
    /Allow \$\(PRODUCT_NAME\)/,
    "A permission has Expo's default text",
  );
  assert.doesNotMatch(
    readFileSync(path.join(targetDirectory, "Brim.entitlements"), "utf8"),
    /<key>/,
  );
}
