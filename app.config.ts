import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APP_ID = "app.brim.mobile";
const BRAND_COLOR = "#17784A";
/** Optional. Without it, Android uses the SVG map. */
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: "Brim",
  slug: "brim",
  scheme: "brim",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    // expo-task-manager delivers fixes through persisted jobs.
    permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
  },
  extra: { hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
  plugins: [
    "./plugins/withoutUnusedPermissions",
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Brim uses your location to measure trips and to find stations nearby.",
        locationAlwaysAndWhenInUsePermission:
          "Brim uses your location to measure trips with the screen off.",
        locationAlwaysPermission: false,
        motionUsagePermission: "Brim does not read your motion activity; it measures trips by GPS.",
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 200,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: "#0A0E0D" },
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission:
          "Brim uses the camera to photograph receipts and documents, and to scan room QR codes.",
        photosPermission: "Brim attaches the photos you choose to your records.",
      },
    ],
    "./plugins/withoutRemoteNotifications",
    ["expo-notifications", { icon: "./assets/images/notification-icon.png", color: BRAND_COLOR }],
    "./plugins/withIntercom",
    "./plugins/withoutAndroidBackup",
  ],
};

export default config;
