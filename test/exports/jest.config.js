const [rules] = require("../../jest.config").projects;

module.exports = {
  ...rules,
  displayName: "exports",
  rootDir: "../..",
  testMatch: ["<rootDir>/test/exports/*.test.ts"],
};
