// Starts a gateway and Chromium for a script that drives the app outside the test runner.
import { chromium, type BrowserContextOptions, type Page } from "@playwright/test";
import { startGateway, type GatewayOptions } from "../gateway/gateway";
import { PhoneDriver } from "./phone-driver";
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS, prepareWebApp, webAppSource } from "./web-app";

export interface Device {
  page: Page;
  phone: PhoneDriver;
}

/** Opens a new browser profile. */
export type DeviceFactory = (options?: BrowserContextOptions) => Promise<Device>;

export async function runBrowserSession(
  script: (openDevice: DeviceFactory) => Promise<void>,
  backendOptions: Pick<GatewayOptions, "backendUrl" | "mailbox"> = {},
): Promise<void> {
  await prepareWebApp();
  const gateway = await startGateway({ port: 0, webApp: webAppSource, ...backendOptions });
  const browser = await chromium.launch(getLaunchOptions());
  try {
    await script(async (options) => {
      const page = await browser.newPage({ ...PHONE_CONTEXT_OPTIONS, ...options });
      return { page, phone: new PhoneDriver(page, gateway.url) };
    });
  } finally {
    await browser.close();
    await gateway.stop();
  }
}
