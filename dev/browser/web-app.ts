// Where browser tests and benchmarks get the app and the browser.
import which from "which";
import type { WebAppSource } from "../gateway/gateway";
import { buildWebApp, WEB_BUILD_DIRECTORY } from "../launcher/expo-cli";

/** BUNDLER_URL names a running development server and skips the build. */
const bundlerUrl = process.env.BUNDLER_URL;

export const webAppSource: WebAppSource = bundlerUrl
  ? { bundlerUrl, hasHotReload: false }
  : { buildDirectory: WEB_BUILD_DIRECTORY };

export async function prepareWebApp(): Promise<void> {
  if (!bundlerUrl) await buildWebApp();
}

export function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? which.sync("chromium");
}

export function getLaunchOptions() {
  return { executablePath: findChromium(), args: ["--disable-gpu"] };
}

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: "en-GB",
  timezoneId: "UTC",
};
