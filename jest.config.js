const esmPackages = [
  "(jest-)?react-native.*",
  "@react-native(-community)?",
  "expo.*",
  "@expo.*",
  "standard-navigation",
  "@gorhom",
  "@shopify/flash-list",
  "@reduxjs",
  "immer",
  "quran-meta",
  "react-redux",
];

const transformFor = (platform) => ({
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      {
        presets: ["babel-preset-expo"],
        plugins: ["dynamic-import-node"],
        caller: { name: "metro", bundler: "metro", platform, supportsReactCompiler: true },
      },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${esmPackages.join("|")})/)`],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
});

const screensOn = (platform) => ({
  ...transformFor(platform),
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/screens/**/*.test.ts?(x)"],
  resolver: "<rootDir>/test/support/resolver.js",
  setupFilesAfterEnv: ["<rootDir>/test/support/nativeMocks.ts"],
});

module.exports = {
  testTimeout: 300_000,
  projects: [
    { ...transformFor("ios"), displayName: "rules", testMatch: ["<rootDir>/test/rules/**/*.test.ts"] },
    screensOn("ios"),
    screensOn("android"),
  ],
};
