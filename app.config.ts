import type { ExpoConfig } from "expo/config";

const appId = process.env.APP_ID ?? "com.vitrin.app";
// Passkeys belong to the domain of the API, which serves the association files.
const passkeyDomain = process.env.EXPO_PUBLIC_API_URL?.match(/^https:\/\/([^/:]+)/)?.[1];

const config: ExpoConfig = {
  name: "Vitrin",
  slug: "vitrin",
  scheme: "vitrin",
  version: "0.1.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  locales: { en: "./assets/locales/en.json", tr: "./assets/locales/tr.json" },
  ios: {
    bundleIdentifier: appId,
    associatedDomains: passkeyDomain ? [`webcredentials:${passkeyDomain}`] : [],
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    // Cached reports and leads stay on the phone.
    allowBackup: false,
    // Libraries add these, and the app does not use them. The camera app records the sound.
    blockedPermissions: [
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.DOWNLOAD_WITHOUT_NOTIFICATION",
    ],
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: "#CD0100" },
  },
  plugins: [
    [
      "expo-splash-screen",
      { image: "./assets/adaptive-icon.png", imageWidth: 220, backgroundColor: "#CD0100" },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-localization", { supportedLocales: ["en", "tr"] }],
    "expo-image-picker",
    [
      "expo-location",
      {
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
    "react-native-compressor",
    "@react-native-community/datetimepicker",
  ],
};

export default config;
