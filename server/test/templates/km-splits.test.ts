// KM Splits on decoded frames, with a last clip too short for its stats.
import { planKmSplitsClip } from "@kilosnap/server/templates/km-splits";
import { expect, test } from "vitest";
import { readFrameNumber, writeClip } from "../support/clips";
import { decodeFrames, getItem, measureDifference } from "../support/decode";
import { createTestDirectory } from "../support/directory";
import { createClipContext, createRunStats, renderReel } from "../support/reels";

const STATS_REGION = { x: 0.15, y: 0.14, width: 0.7, height: 0.27 };
const LAST_SCENE_INDEX = 12;

const path = await writeClip(createTestDirectory(), { durationMs: 700 });
const reel = await renderReel({
  kind: "kmsplits",
  clips: [{ path, trimStartMs: 100, trimEndMs: 300 }, { path, trimStartMs: 467, trimEndMs: 667 }, { path }],
  run: createRunStats(3),
  overlay: { style: "splits" },
});
const frames = await decodeFrames(reel.path);

function compareStats(firstIndex: number, secondIndex: number): number {
  return measureDifference(getItem(frames, firstIndex), getItem(frames, secondIndex), STATS_REGION);
}

test("reports each scene's time in the reel and in its clip", () => {
  expect(reel.scenes).toEqual([
    { assetId: "0", startMs: 0, endMs: 200, sourceStartMs: 100, sourceEndMs: 300 },
    { assetId: "1", startMs: 200, endMs: 400, sourceStartMs: 467, sourceEndMs: 667 },
    { assetId: "2", startMs: 400, endMs: 2400, sourceStartMs: 0, sourceEndMs: 700 },
  ]);
});

test("keeps trims to the frame", () => {
  expect(frames.slice(0, LAST_SCENE_INDEX).map(readFrameNumber)).toEqual([
    3, 4, 5, 6, 7, 8, 14, 15, 16, 17, 18, 19,
  ]);
});

test("draws the overlay on every frame of the last scene and on none before", async () => {
  const plainFrame = getItem(await decodeFrames(path), 0);
  const hasOverlay = frames.map((frame) => measureDifference(frame, plainFrame, STATS_REGION) > 1);
  expect(hasOverlay).toEqual(frames.map((_, index) => index >= LAST_SCENE_INDEX));
});

test("is still counting after the overlay has entered", () => {
  expect(compareStats(LAST_SCENE_INDEX + 8, -1)).toBeGreaterThan(2);
});

test("holds the final figures for 1.5 s", () => {
  expect(compareStats(-45, -1)).toBeLessThan(0.6);
});

test("draws nothing without an overlay", async () => {
  const context = await createClipContext({ kind: "kmsplits", clips: [{ path }], run: createRunStats(1) });
  expect((await planKmSplitsClip(context)).scenes).toMatchObject([{ layers: [] }]);
});
