// Steps and data that many browser tests share.
import type { LandscapeName } from "@kilosnap/core/art/landscape";
import type { Run } from "@kilosnap/core/runs/run";
import { expect, type Locator, type Page } from "@playwright/test";
import type { PhoneDriver } from "../../../dev/browser/phone-driver";
import { renderRunnerPhoto } from "../../../dev/samples/runner-media";

const DAY_MS = 24 * 3600 * 1000;

/** By default 10.00 km in 52:30, started yesterday at 07:00 UTC, without splits. */
export function createRun({
  daysAgo = 1,
  distanceM = 10_000,
  durationS = 3150,
  hasSplits = false,
  ...overrides
}: Partial<Run> & { daysAgo?: number; hasSplits?: boolean } = {}): Run {
  const defaultStartMs = (Math.floor(Date.now() / DAY_MS) - daysAgo) * DAY_MS + 7 * 3600 * 1000;
  const startMs = overrides.startAt ? Date.parse(overrides.startAt) : defaultStartMs;
  const getTimestamp = (offsetS: number) => new Date(startMs + offsetS * 1000).toISOString();
  const paceS = durationS / (distanceM / 1000);
  const splits = Array.from({ length: hasSplits ? Math.floor(distanceM / 1000) : 0 }, (_, index) => ({
    km: index + 1,
    durationS: paceS,
    endAt: getTimestamp((index + 1) * paceS),
  }));
  return {
    id: crypto.randomUUID(),
    source: "screenshot",
    startAt: getTimestamp(0),
    endAt: getTimestamp(durationS),
    createdAt: getTimestamp(durationS),
    distanceM,
    durationS,
    splits,
    ...overrides,
  };
}

/** Adds a drawn photo, taken `offsetS` into `run`, and resolves to its asset id. */
export async function addRunPhoto(
  phone: PhoneDriver,
  run: Run,
  { landscape = "sunrise" as LandscapeName, offsetS = 600, size = { width: 900, height: 1200 } } = {},
) {
  const photo = await renderRunnerPhoto(landscape, size);
  return phone.addMedia(photo, "image/jpeg", { capturedAtMs: Date.parse(run.startAt) + offsetS * 1000 });
}

export function getButton(scope: Page | Locator, name: string) {
  return scope.getByRole("button", { name, exact: true });
}

export function tapButton(scope: Page | Locator, name: string) {
  return getButton(scope, name).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name, exact: true }).click();
}

/** Screens below the current one stay mounted, so text queries must skip what is hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).and(page.locator(":not([aria-hidden=true] *)"));
}

export function createEmail() {
  return `runner-${crypto.randomUUID()}@example.com`;
}

export async function readSignInCode(page: Page, email: string) {
  let code = "";
  await expect(async () => {
    const response = await page.request.get(new URL("/dev/mailbox", page.url()).href);
    const message = (await response.json()).findLast(({ to }: { to: string }) => to === email);
    code = message?.text.match(/\b\d{6}\b/)?.[0] ?? "";
    expect(code).not.toBe("");
  }).toPass({ timeout: 30_000 });
  return code;
}

/** Fills in the open sign-in screen, and resolves to the address once the screen has closed. */
export async function completeSignIn(page: Page, email = createEmail()) {
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await tapButton(page, "Send code");
  const codeInput = page.getByRole("textbox", { name: "Code" });
  await expect(codeInput).toBeVisible();
  await codeInput.fill(await readSignInCode(page, email));
  await expect(codeInput).toBeHidden();
  return email;
}

/** Signs in from the Account tab and stays there. */
export async function signIn(page: Page, email = createEmail()) {
  await openTab(page, "Account");
  await tapButton(page, "Sign in");
  return completeSignIn(page, email);
}
