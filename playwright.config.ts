// Browser tests: the real app with the dev stand-ins, in the system's Chromium.
import { defineConfig } from "@playwright/test";
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from "./dev/browser/web-app";

export default defineConfig({
  testDir: "test/e2e",
  testMatch: "*.spec.ts",
  globalSetup: "./test/e2e/support/global-setup.ts",
  forbidOnly: true,
  reporter: "list",
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    actionTimeout: 45_000,
    navigationTimeout: 120_000,
    screenshot: "only-on-failure",
    launchOptions: getLaunchOptions(),
  },
});
