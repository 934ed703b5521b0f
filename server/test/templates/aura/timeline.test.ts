// The speed ramps of the Shoe Aura reel, for flights of every length.
import { FRAME_DURATION_MS } from "@kilosnap/server/render/timing";
import { buildTimeline } from "@kilosnap/server/templates/aura/timeline";
import { describe, expect, test } from "vitest";
import { getItem } from "../../support/decode";

const CATCH_MS = 2000;

function listDifferences(values: readonly number[]): number[] {
  return values.slice(1).map((value, index) => value - getItem(values, index));
}

describe.each([3, 8, 25, 90])("a flight of %i frames", (frameCount) => {
  const turnMs = CATCH_MS + frameCount * FRAME_DURATION_MS;
  const { sourceTimesMs, ignitionIndex, returnIndex, catchIndex } = buildTimeline(0, CATCH_MS, turnMs);
  const speeds = listDifferences(sourceTimesMs).map((stepMs) => stepMs / FRAME_DURATION_MS);

  test("is thrown at normal speed", () => {
    for (const speed of speeds.slice(0, ignitionIndex - 1)) expect(speed).toBeCloseTo(1);
  });

  test("runs forwards to the turn and only backwards after it", () => {
    expect(Math.min(...speeds.slice(0, returnIndex - 1))).toBe(0);
    expect(Math.max(...speeds.slice(returnIndex - 1))).toBe(0);
  });

  test("stops exactly on the turn and on the catch", () => {
    expect([sourceTimesMs[returnIndex - 1], sourceTimesMs[catchIndex - 1]]).toEqual([turnMs, CATCH_MS]);
  });

  test("changes speed gradually", () => {
    expect(Math.max(...listDifferences(speeds).map(Math.abs))).toBeLessThan(0.4);
  });
});

test("the wind-up does not start before the trim", () => {
  const { sourceTimesMs } = buildTimeline(1790, CATCH_MS, 2800);

  expect(getItem(sourceTimesMs, 0)).toBeGreaterThanOrEqual(1790);
});
