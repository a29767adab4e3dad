import type { ExpoConfig } from "expo/config";
import { withGradleProperties } from "expo/config-plugins";

import { version } from "./package.json";

const APP_ID = "app.mahir.quran";
const PAPER = { light: "#FDFBF7", dark: "#17130F" };

const config: ExpoConfig = {
  name: "Mahir",
  slug: "mahir",
  scheme: "mahir",
  version,
  orientation: "default",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: "1",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // By default an iPhone's backup leaves the learner's data out.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: { package: APP_ID, versionCode: 1 },
  web: { output: "single" },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // A right-to-left layout would turn the ayahs' reversed rows around.
    ["expo-localization", { supportsRTL: false, supportedLocales: ["en", "fr"] }],
    ["expo-splash-screen", { backgroundColor: PAPER.light, dark: { backgroundColor: PAPER.dark } }],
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
