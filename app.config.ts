import type { ExpoConfig } from "expo/config";
import { withGradleProperties } from "expo/config-plugins";

import { version } from "./package.json";

const APP_ID = "app.mahir.quran";
const INK = "#2D2926";
const PAPER = { light: "#FDFBF7", dark: "#17130F" };

const icon = (name: string) => `./assets/icons/${name}.png`;

/** Apple's reasons for the APIs that React Native, AsyncStorage and the Expo modules call. */
const API_REASONS = {
  UserDefaults: ["CA92.1"],
  FileTimestamp: ["C617.1", "3B52.1"],
  DiskSpace: ["E174.1"],
  SystemBootTime: ["35F9.1"],
};

/** Libraries and Expo's template ask for these; the app uses none. */
const UNUSED_PERMISSIONS = [
  "RECORD_AUDIO",
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
  "SYSTEM_ALERT_WINDOW",
];

const config: ExpoConfig = {
  name: "Mahir",
  slug: "mahir",
  scheme: "mahir",
  version,
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: icon("icon"),
  ios: {
    icon: { light: icon("icon"), dark: icon("icon-dark"), tinted: icon("icon-tinted") },
    bundleIdentifier: APP_ID,
    buildNumber: "1",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // By default an iPhone's backup leaves the learner's data out.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: icon("adaptive"),
      monochromeImage: icon("monochrome"),
      backgroundColor: INK,
    },
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: "single", favicon: icon("favicon") },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // A right-to-left layout would turn the ayahs' reversed rows around.
    ["expo-localization", { supportsRTL: false, supportedLocales: ["en", "fr"] }],
    ["expo-notifications", { icon: icon("notification") }],
    [
      "expo-splash-screen",
      {
        image: icon("splash"),
        imageWidth: 160,
        backgroundColor: PAPER.light,
        dark: { image: icon("splash-dark"), backgroundColor: PAPER.dark },
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: {
    /** The only address that the app calls. */
    audioHost: "https://everyayah.com/data",
  },
};

export default withGradleProperties(config, (gradle) => {
  const key = "AsyncStorage_db_size_in_MB";
  gradle.modResults = gradle.modResults.filter((item) => item.type !== "property" || item.key !== key);
  gradle.modResults.push({ type: "property", key, value: "64" });
  return gradle;
});
