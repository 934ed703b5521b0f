// Playwright fixtures: a gateway per worker and a simulated phone per test.
// A file that needs the real backend declares `test.use({ hasBackend: true })`.
import { test as baseTest } from "@playwright/test";
import { startTemporaryBackend } from "../../../dev/backend/temporary-backend";
import { PhoneDriver } from "../../../dev/browser/phone-driver";
import { webAppSource } from "../../../dev/browser/web-app";
import { startGateway } from "../../../dev/gateway/gateway";

export { expect } from "@playwright/test";

interface WorkerFixtures {
  hasBackend: boolean;
  backend: Awaited<ReturnType<typeof startTemporaryBackend>> | undefined;
  gatewayUrl: string;
}

export const test = baseTest.extend<{ phone: PhoneDriver }, WorkerFixtures>({
  hasBackend: [false, { scope: "worker", option: true }],

  backend: [
    async ({ hasBackend }, use) => {
      const backend = hasBackend ? await startTemporaryBackend() : undefined;
      await use(backend);
      await backend?.stop();
    },
    { scope: "worker" },
  ],

  gatewayUrl: [
    async ({ backend }, use) => {
      const gateway = await startGateway({
        port: 0,
        webApp: webAppSource,
        backendUrl: backend?.url,
        mailbox: backend?.mailbox,
      });
      await use(gateway.url);
      await gateway.stop();
    },
    { scope: "worker" },
  ],

  phone: async ({ page, gatewayUrl }, use) => {
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error.stack ?? error.message));
    await use(new PhoneDriver(page, gatewayUrl));
    baseTest.expect(pageErrors, "uncaught errors in the page").toEqual([]);
  },
});
