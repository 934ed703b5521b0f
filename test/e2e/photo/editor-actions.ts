// Opens, operates and exports from the photo editor.
import { expect, type Locator, type Page } from "@playwright/test";
import type { Point } from "../../../core/src/math";
import type { PhoneDriver } from "../../../dev/browser/phone-driver";
import type { PhotoProject } from "../../../mobile/src/store/project.types";
import { createRun, getButton, tapButton } from "../support/actions";

const GESTURE_STEP_COUNT = 6;
const EDITOR_OPEN_TIMEOUT_MS = 120_000;

export function getCanvas(page: Page): Locator {
  return page.getByRole("img", { name: /^Your photo with stats/ });
}

/** Installs the app with one run and `photo` taken during it. Resolves to the photo's asset id. */
export async function installWithPhoto(phone: PhoneDriver, photo: Buffer): Promise<string> {
  const run = createRun();
  await phone.installApp({ runs: [run] });
  return phone.addMedia(photo, "image/jpeg", { capturedAtMs: Date.parse(run.endAt) });
}

/** Starts from Home. */
export async function openEditor(page: Page): Promise<void> {
  await tapButton(page, "Photo with stats");
  await page.getByRole("button", { name: /^Photo from/ }).click();
  await getCanvas(page).waitFor({ timeout: EDITOR_OPEN_TIMEOUT_MS });
}

/** Starts from My projects. */
export async function reopenDraft(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Draft" }).click();
  await getCanvas(page).waitFor({ timeout: EDITOR_OPEN_TIMEOUT_MS });
}

export function chooseOption(page: Page, name: string): Promise<void> {
  return page.getByRole("radio", { name: new RegExp(`^${name}`) }).click();
}

export async function chooseFrame(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name: /^Frame:/ }).click();
  await chooseOption(page, name);
  await expect(getButton(page, `Frame: ${name}`)).toBeVisible();
}

export async function getCenter(locator: Locator): Promise<Point> {
  await (await locator.elementHandle())?.waitForElementState("stable");
  const box = await locator.boundingBox();
  if (!box) throw new Error(`getCenter: ${locator} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export function offsetPoint({ x, y }: Point, deltaX: number, deltaY: number): Point {
  return { x: x + deltaX, y: y + deltaY };
}

/** Puts one finger on each of `from` and moves them to `to`. Resolves to a function that lifts them. */
export async function moveFingers(page: Page, from: Point[], to: Point[]): Promise<() => Promise<unknown>> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= GESTURE_STEP_COUNT; step++) {
    const fraction = step / GESTURE_STEP_COUNT;
    const touchPoints = from.map((start, id) => {
      const end = to[id] ?? start;
      return { id, ...offsetPoint(start, (end.x - start.x) * fraction, (end.y - start.y) * fraction) };
    });
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints,
    });
  }
  return () => session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

export async function readProject(phone: PhoneDriver): Promise<PhotoProject> {
  const [project] = await phone.readRecords<PhotoProject>("project");
  if (!project) throw new Error("readProject: no project is stored");
  return project;
}

/** Runs `action` and waits until its change has been stored. */
export async function waitForSave(phone: PhoneDriver, action: () => Promise<unknown>): Promise<void> {
  const { updatedAt } = await readProject(phone);
  await action();
  await expect.poll(async () => (await readProject(phone)).updatedAt).not.toBe(updatedAt);
}

export async function performGesture(
  page: Page,
  phone: PhoneDriver,
  from: Point[],
  to: Point[],
): Promise<void> {
  await waitForSave(phone, await moveFingers(page, from, to));
}

export async function saveToPhotos(
  page: Page,
  phone: PhoneDriver,
  kind: "Photo" | "Sticker" = "Photo",
): Promise<Buffer> {
  await tapButton(page, "Export");
  await chooseOption(page, kind);
  await tapButton(page, "Save to Photos");
  await expect(getButton(page, "Save to Photos")).toBeHidden();
  const file = (await phone.readSavedFiles()).at(-1);
  if (!file) throw new Error("saveToPhotos: the library has no saved file");
  return file;
}
