import { defineConfig } from "@playwright/test";

import { findChromium, PHONE_VIEWPORT } from "./testing/chromium";

export default defineConfig({
  testDir: "e2e",
  testIgnore: "**/e2e/production/**",
  globalSetup: "./e2e/support/global-setup.ts",
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: process.env.CI ? "100%" : "50%",
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: "en-US",
    timezoneId: "Asia/Amman",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
});
