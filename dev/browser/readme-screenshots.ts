// Draws the README's picture from the running app and the sample media.
import path from "node:path";
import sharp from "sharp";
import { openTab, signIn, tapButton } from "../../test/e2e/support/actions";
import { startFakeBackend } from "../backend/fake/fake-backend";
import { startMailbox } from "../mailbox/mailbox";
import { runBrowserSession, type Device } from "./browser-session";
import { PHONE_CONTEXT_OPTIONS } from "./web-app";

const OUTPUT_PATH = path.join(import.meta.dirname, "../../docs/images/screens.webp");
const PIXEL_RATIO = 1.5;
/** Longer than a toast is shown. */
const SETTLE_TIME_MS = 3200;

async function captureScreens({ page, phone }: Device): Promise<Buffer[]> {
  const screenshots: Buffer[] = [];
  async function captureScreen(colorScheme: "light" | "dark"): Promise<void> {
    await page.waitForTimeout(SETTLE_TIME_MS / 2);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_TIME_MS / 2);
    screenshots.push(await page.screenshot({ style: ".phone-panel-button { display: none }" }));
  }

  await phone.installApp();
  await phone.loadSamples();
  await signIn(page);
  await openTab(page, "Home");
  await tapButton(page, "Import from Health");
  await page.getByRole("button", { name: /^Import \d/ }).click();
  await captureScreen("dark");

  await tapButton(page, "Photo with stats");
  await page
    .getByRole("button", { name: /^Photo from/ })
    .nth(1)
    .click();
  await page.getByRole("radio", { name: "Ticket" }).click();
  await captureScreen("light");

  await tapButton(page, "Save");
  await openTab(page, "Reels");
  await captureScreen("dark");
  await page.getByRole("button", { name: /^KM Splits/ }).click();
  await captureScreen("light");
  return screenshots;
}

function roundCorners(screenshot: Buffer): Promise<Buffer> {
  const { width, height } = PHONE_CONTEXT_OPTIONS.viewport;
  const size = `width="${width * PIXEL_RATIO}" height="${height * PIXEL_RATIO}"`;
  const mask = Buffer.from(`<svg ${size}><rect ${size} rx="36"/></svg>`);
  const border = Buffer.from(
    `<svg ${size}><rect ${size} rx="36" fill="none" stroke="#8A8F98" stroke-width="4"/></svg>`,
  );
  return sharp(screenshot)
    .composite([{ input: border }, { input: mask, blend: "dest-in" }])
    .toBuffer();
}

const mailbox = await startMailbox();
const backend = await startFakeBackend(mailbox);
try {
  await runBrowserSession(
    async (openDevice) => {
      const screenshots = await captureScreens(await openDevice({ deviceScaleFactor: PIXEL_RATIO }));
      const join = { across: screenshots.length, shim: 30, background: "transparent" };
      await sharp(await Promise.all(screenshots.map(roundCorners)), { join })
        .webp({ quality: 90 })
        .toFile(OUTPUT_PATH);
    },
    { backendUrl: backend.url, mailbox },
  );
} finally {
  await Promise.all([backend.stop(), mailbox.stop()]);
}
