// Scene lengths keep every reel within its limit.
import {
  getRecapSceneDurations,
  getSceneDurations,
  type SceneClip,
} from "@kilosnap/core/reels/scene-lengths";
import { TEMPLATES } from "@kilosnap/core/reels/templates";
import { expect, test } from "vitest";

const MAX_FRAME_COUNT = 90 * 30;

function createClips(count: number): SceneClip[] {
  return Array.from({ length: count }, () => ({}));
}

function countFrames(durationsMs: readonly number[]): number {
  return durationsMs.reduce((sum, durationMs) => sum + Math.round((durationMs * 30) / 1000), 0);
}

test("scenes last 3 s and photos 2 s in a short reel", () => {
  expect(getSceneDurations([{}, { mediaType: "photo" }, {}], true)).toEqual([3000, 2000, 3000]);
});

test("a marathon's scenes shorten, except the one with the stats", () => {
  expect(getSceneDurations(createClips(42), true).slice(-2)).toEqual([2100, 3000]);
});

test.each([true, false])("every clip count fits in 90 s when hasOverlay is %s", (hasOverlay) => {
  for (let count = 1; count <= TEMPLATES.autoedit.maxClips; count++) {
    expect(countFrames(getSceneDurations(createClips(count), hasOverlay))).toBeLessThanOrEqual(
      MAX_FRAME_COUNT,
    );
  }
});

test("a trim keeps its length and the other scenes share the rest", () => {
  const durations = getSceneDurations([{ trimStartMs: 5000, trimEndMs: 55_000 }, ...createClips(20)], false);
  expect(durations.slice(0, 2)).toEqual([50_000, 2000]);
});

test("a short last trim is lengthened to hold the stats", () => {
  expect(getSceneDurations([{ trimEndMs: 500 }, { trimEndMs: 500 }], true)).toEqual([500, 2000]);
});

test("recap scenes last 2 to 4 s and fit in 90 s", () => {
  for (let count = TEMPLATES.recap.minClips; count <= TEMPLATES.recap.maxClips; count++) {
    const durations = getRecapSceneDurations(count);
    expect(durations.filter((durationMs) => durationMs < 2000 || durationMs > 4000)).toEqual([]);
    expect(countFrames(durations)).toBeLessThanOrEqual(MAX_FRAME_COUNT);
  }
});
