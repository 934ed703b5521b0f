// Clips and steps that the browser tests of the reel editors share.
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import type { Run } from "@kilosnap/core/runs/run";
import type { ReelProject } from "@kilosnap/mobile/src/store/project.types";
import type { Frame } from "@kilosnap/server/render/frames";
import type { Locator, Page } from "@playwright/test";
import type { PhoneDriver } from "../../../dev/browser/phone-driver";
import { CLIP_SIZE, writeClip, type ClipOptions } from "../../../server/test/support/clips";
import { decodeFrames, getItem, getPixel, type Rgb } from "../../../server/test/support/decode";
import { completeSignIn, getButton, openTab, tapButton } from "../support/actions";
import { expect, test } from "../support/fixtures";

export const RENDER_TIMEOUT_MS = 240_000;
/** Covers the rounding of two encodes. */
const COLOUR_TOLERANCE = 16;

export const CLIP_COLOURS = {
  red: [190, 50, 50],
  green: [50, 160, 70],
  blue: [50, 80, 190],
  amber: [210, 150, 40],
  purple: [140, 60, 170],
} satisfies Record<string, Rgb>;
export type ClipColour = keyof typeof CLIP_COLOURS;

export async function createOutputPath(): Promise<string> {
  await mkdir(test.info().outputDir, { recursive: true });
  return test.info().outputPath(`${crypto.randomUUID()}.mp4`);
}

/** Resolves to the library asset's id. */
export async function addVideo(
  phone: PhoneDriver,
  videoPath: string,
  capturedAtMs = Date.now(),
): Promise<string> {
  return phone.addMedia(await readFile(videoPath), "video/mp4", { capturedAtMs });
}

interface RunClipOptions extends ClipOptions {
  /** Capture time, counted from the run's start. */
  offsetS: number;
  colour?: ClipColour;
}

/** Adds a clip of one flat colour whose frames carry their numbers. */
export async function addRunClip(
  phone: PhoneDriver,
  run: Pick<Run, "startAt">,
  { offsetS, colour = "red", ...options }: RunClipOptions,
): Promise<string> {
  const clipPath = await writeClip(path.dirname(await createOutputPath()), {
    ...options,
    drawFrame(context) {
      context.fillStyle = `rgb(${CLIP_COLOURS[colour].join()})`;
      context.fillRect(0, 0, CLIP_SIZE.width, CLIP_SIZE.height);
    },
  });
  return addVideo(phone, clipPath, Date.parse(run.startAt) + offsetS * 1000);
}

function isSameColour(first: Rgb, second: Rgb): boolean {
  return first.every((value, channel) => Math.abs(value - getItem(second, channel)) <= COLOUR_TOLERANCE);
}

/** Below the stats and above the frame number. */
const BARE_POINT = { x: 0.5, y: 0.85 };

export function identifyClip(frame: Frame): string | undefined {
  return Object.entries(CLIP_COLOURS).find(([, colour]) =>
    isSameColour(colour, getPixel(frame, BARE_POINT)),
  )?.[0];
}

/** The clips that `frames` show, in order. */
export function listScenes(frames: Frame[]): (string | undefined)[] {
  return frames
    .map(identifyClip)
    .filter((colour, index, colours) => index === 0 || colour !== colours[index - 1]);
}

/** The fraction of a flat-coloured frame on which something is drawn, by default above its frame number. */
export function measureDrawnFraction(frame: Frame, { heightFraction = 0.9 } = {}): number {
  const background = getPixel(frame, BARE_POINT);
  const rowCount = Math.floor(frame.height * heightFraction);
  let drawnCount = 0;
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < frame.width; column++) {
      const pixel = getPixel(frame, { x: (column + 0.5) / frame.width, y: (row + 0.5) / frame.height });
      if (!isSameColour(pixel, background)) drawnCount++;
    }
  }
  return drawnCount / (rowCount * frame.width);
}

export function getTemplateCard(page: Page, name: string): Locator {
  return page.getByRole("button", { name: new RegExp(`^${name}, `) });
}

/** Taps a template as a guest, which opens sign-in and then resumes. */
export async function openTemplate(page: Page, name: string): Promise<void> {
  await openTab(page, "Reels");
  await getTemplateCard(page, name).click();
  await completeSignIn(page);
}

/** `time` is the capture time as HH:mm; without it, the only video. */
export function getVideoTile(page: Page, time = ""): Locator {
  return page.getByLabel(new RegExp(`^Video from .*${time}`));
}

export function getSubmitButton(page: Page): Locator {
  return page.getByRole("button", { name: /^Make (reel|recap)/ });
}

export async function waitForPreview(page: Page): Promise<void> {
  await expect(getButton(page, "Save to Photos")).toBeVisible({ timeout: RENDER_TIMEOUT_MS });
}

/** Saves the finished reel from Preview and decodes it. */
export async function saveAndDecode(page: Page, phone: PhoneDriver): Promise<Frame[]> {
  await waitForPreview(page);
  const savedCount = (await phone.readSavedFiles()).length;
  await tapButton(page, "Save to Photos");
  await expect.poll(() => phone.readSavedFiles()).toHaveLength(savedCount + 1);
  const reelPath = await createOutputPath();
  await writeFile(reelPath, getItem(await phone.readSavedFiles(), -1));
  return decodeFrames(reelPath);
}

export async function renderAndDecode(page: Page, phone: PhoneDriver): Promise<Frame[]> {
  await getSubmitButton(page).click();
  return saveAndDecode(page, phone);
}

export async function readProject(phone: PhoneDriver): Promise<ReelProject> {
  return getItem(await phone.readRecords<ReelProject>("project"), 0);
}

export async function getBox(locator: Locator) {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return box;
}

/** Drags from the centre of `locator`. `waitForPickUp` runs between the press and the first move. */
export async function dragHorizontally(
  locator: Locator,
  deltaX: number,
  waitForPickUp?: () => Promise<void>,
): Promise<void> {
  const { mouse } = locator.page();
  const { x, y, width, height } = await getBox(locator);
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await waitForPickUp?.();
  await mouse.move(x + width / 2 + deltaX, y + height / 2, { steps: 8 });
  await mouse.up();
}
