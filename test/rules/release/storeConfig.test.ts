import { execSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";

import { palettes } from "@/constants/colors";

const config = JSON.parse(
  execSync("npx expo config --type introspect --json", {
    env: { ...process.env, EXPO_OFFLINE: "1" },
    encoding: "utf8",
  }),
);
const { android, ios } = config._internal.modResults;

const permissions = (isRemoved) =>
  android.manifest.manifest["uses-permission"]
    .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
    .sort();

test("Android asks for no microphone, location or storage, and libraries cannot add them", () => {
  expect(permissions(false)).toEqual(["INTERNET", "MODIFY_AUDIO_SETTINGS", "VIBRATE"]);
  expect(permissions(true)).toEqual(
    expect.arrayContaining(["RECORD_AUDIO", "READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE"]),
  );
});

test("iOS asks for no permission and no background mode", () => {
  expect(Object.keys(ios.infoPlist).filter((key) => /UsageDescription|UIBackgroundModes/.test(key))).toEqual(
    [],
  );
});

test("the learner's data has room on Android and is in an iPhone's backup", () => {
  expect(android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "64",
  });
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test("a phone set to Arabic does not mirror the layout", () => {
  expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  expect(android.strings.resources.string.find(({ $ }) => $.name === "ExpoLocalization_supportsRTL")._).toBe(
    "false",
  );
});

test("the privacy manifest collects nothing, and covers each API that a library declares", () => {
  const manifest = config.ios.privacyManifests;
  expect(manifest).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });

  const libraries = Object.keys(JSON.parse(readFileSync("package.json", "utf8")).dependencies);
  const declared = [...libraries.map((name) => `${name}/ios`), "react-native/ReactCommon/react/timing"]
    .map((folder) => `node_modules/${folder}/PrivacyInfo.xcprivacy`)
    .filter((file) => existsSync(file))
    .flatMap((file) => readFileSync(file, "utf8").match(/NSPrivacyAccessedAPICategory\w+/g));
  expect(new Set(manifest.NSPrivacyAccessedAPITypes.map((api) => api.NSPrivacyAccessedAPIType))).toEqual(
    new Set(declared),
  );
});

test("the splash and the web page start in the theme's own paper", () => {
  const [, splash] = config.plugins.find(([name]) => name === "expo-splash-screen");
  const papers = [palettes.light.page, palettes.dark.page];
  expect([splash.backgroundColor, splash.dark.backgroundColor]).toEqual(papers);
  expect(readFileSync("public/index.html", "utf8")).toContain(
    `light-dark(${papers.join(", ").toLowerCase()})`,
  );
});

test("every picture that the config names exists", () => {
  const pictures = new Set(JSON.stringify(config).match(/assets\/icons\/[\w-]+\.png/g));
  expect(pictures.size).toBe(9);
  expect([...pictures].filter((picture) => !existsSync(picture))).toEqual([]);
});
