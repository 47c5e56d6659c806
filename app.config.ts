import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APP_ID = "app.brim.mobile";
const BRAND_COLOR = "#17784A";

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
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  plugins: [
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
