const [rules] = require("../../jest.config").projects;

module.exports = {
  ...rules,
  displayName: "exports",
  rootDir: "../..",
  testTimeout: 1_200_000,
  testMatch: ["<rootDir>/test/exports/*.test.ts"],
};
