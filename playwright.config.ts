import { defineConfig } from "@playwright/test";

import { launchOptions, PHONE } from "./scripts/browser/chromium";

export default defineConfig({
  testDir: "test/journeys",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions, viewport: PHONE, locale: "en-GB", actionTimeout: 30_000 },
});
