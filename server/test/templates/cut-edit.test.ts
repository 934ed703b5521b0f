// Cut Edit picks lively, sharp moments.
import { expect, test } from "vitest";
import { readFrameNumber, writeClip } from "../support/clips";
import { decodeFrames } from "../support/decode";
import { createTestDirectory } from "../support/directory";
import { type Condition, createFootagePainter } from "../support/footage";
import { renderReel } from "../support/reels";

const FRAME_INTERVAL_MS = 200;

function getCondition(timeMs: number): Condition {
  if (timeMs >= 4500 && timeMs < 8000) return "blurred";
  return timeMs < 12_000 ? "moving" : "still";
}

const path = await writeClip(createTestDirectory(), {
  durationMs: 18_000,
  framesPerSecond: 1000 / FRAME_INTERVAL_MS,
  drawFrame: createFootagePainter(getCondition),
});
const reel = await renderReel({ kind: "cutedit", clips: [{ path }] });
const frames = await decodeFrames(reel.path, { framesPerSecond: 5 });
const sourceTimesMs = frames.map((frame) => readFrameNumber(frame) * FRAME_INTERVAL_MS);

test("leaves out the blurred and the still parts", () => {
  expect(new Set(sourceTimesMs.map(getCondition))).toEqual(new Set(["moving"]));
});

test("joins a highlight from each lively part, in time order", () => {
  expect(reel.scenes.map((scene) => scene.sourceStartMs > 4500)).toEqual([false, true]);
});
