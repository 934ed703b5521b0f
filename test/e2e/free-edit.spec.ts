// Free Edit's timeline, down to the frames of the finished reel.
import type { Page } from "@playwright/test";
import type { PhoneDriver } from "../../dev/browser/phone-driver";
import { readFrameNumber, type ClipOptions } from "../../server/test/support/clips";
import {
  addRunClip,
  dragHorizontally,
  getBox,
  getSubmitButton,
  getVideoTile,
  identifyClip,
  openTemplate,
  readProject,
  renderAndDecode,
} from "./reels/steps";
import { createRun, getButton, getVisibleText, tapButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

test.use({ hasBackend: true });

/** Opens a timeline of a red and then a blue clip, and resolves to their asset ids. */
async function openTimeline(page: Page, phone: PhoneDriver, options: ClipOptions = {}): Promise<string[]> {
  const run = createRun();
  await phone.installApp({ runs: [run] });
  const assetIds = [
    await addRunClip(phone, run, { ...options, offsetS: 60, colour: "red" }),
    await addRunClip(phone, run, { ...options, offsetS: 120, colour: "blue" }),
  ];
  await openTemplate(page, "Free Edit");
  await getVideoTile(page, "07:01").click();
  await getVideoTile(page, "07:02").click();
  await tapButton(page, "Use 2 clips");
  return assetIds;
}

function getHandle(page: Page, edge: "start" | "end") {
  return page.getByRole("slider", { name: `Trim ${edge}` });
}

/** The filmstrip lies between the handles of an untrimmed clip. */
async function measureFilmstrip(page: Page) {
  const start = await getBox(getHandle(page, "start"));
  const end = await getBox(getHandle(page, "end"));
  return {
    left: start.x + start.width,
    width: end.x - start.x - start.width,
    centerY: start.y + start.height / 2,
  };
}

test("the reel has the timeline's order and exactly the frames that were kept", async ({ page, phone }) => {
  await openTimeline(page, phone);
  await dragHorizontally(getHandle(page, "start"), (await measureFilmstrip(page)).width / 3);
  await tapButton(page, "End one frame earlier");
  await tapButton(page, "Later");

  const frames = await renderAndDecode(page, phone);

  const listFrames = (colour: string, first: number, last: number) =>
    Array.from({ length: last - first + 1 }, (_, index) => `${colour} ${first + index}`);
  expect(frames.map((frame) => `${identifyClip(frame)} ${readFrameNumber(frame)}`)).toEqual([
    ...listFrames("blue", 0, 29),
    ...listFrames("red", 10, 28),
  ]);
});

test("holding and dragging a clip reorders the timeline", async ({ page, phone }) => {
  const assetIds = await openTimeline(page, phone);
  const tile = page.getByRole("radio", { name: /^Clip 1/ });
  const { width } = await getBox(tile);

  // A tile grows once it has been picked up.
  await dragHorizontally(tile, width, () =>
    expect.poll(async () => (await getBox(tile)).width).toBeGreaterThan(width),
  );

  const readAssetIds = async () => (await readProject(phone)).edit.clips.map((clip) => clip.libraryAssetId);
  await expect.poll(readAssetIds).toEqual(assetIds.toReversed());
});

test("Split cuts the selected clip at the playhead", async ({ page, phone }) => {
  await openTimeline(page, phone);
  const { left, width, centerY } = await measureFilmstrip(page);
  await page.mouse.click(left + width * 0.3, centerY);
  await tapButton(page, "Split");
  await expect(page.getByRole("radiogroup", { name: "Timeline" }).getByRole("radio")).toHaveText([
    "0.3 s",
    "0.7 s",
    "1 s",
  ]);
});

test("playback runs from the selected clip to the end and rewinds to the first", async ({ page, phone }) => {
  await openTimeline(page, phone);
  await page.getByRole("radio", { name: /^Clip 2/ }).click();
  await tapButton(page, "Play");
  await expect(page.getByRole("radio", { name: /^Clip 1/ })).toBeChecked();
  await expect(getButton(page, "Play")).toBeVisible();
});

test("a timeline over 90 s cannot be submitted until it is trimmed", async ({ page, phone }) => {
  await openTimeline(page, phone, { durationMs: 50_000, framesPerSecond: 1 });
  await expect(getVisibleText(page, "100 s of 90 s")).toBeVisible();
  await expect(getSubmitButton(page)).toBeDisabled();

  await dragHorizontally(getHandle(page, "end"), -(await measureFilmstrip(page)).width / 2);
  await expect(getSubmitButton(page)).toBeEnabled();
});
