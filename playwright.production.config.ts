import { defineConfig } from "@playwright/test";

import baseConfig from "./playwright.config";

/** The production web build behind the production server, at a computer's size. */
export default defineConfig({
  ...baseConfig,
  testDir: "e2e/production",
  testIgnore: [],
  globalSetup: "./e2e/production/global-setup.ts",
  workers: 1,
  timeout: 300_000,
  use: { ...baseConfig.use, viewport: { width: 1280, height: 800 }, hasTouch: false },
});
