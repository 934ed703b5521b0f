// Trim ranges: the frame grid, the clip's bounds and the minimum length.
import fc from "fast-check";
import { expect, test } from "vitest";
import { REEL_LIMITS } from "../../src/reels/limits";
import {
  FRAME_DURATION_MS,
  getPlayedRange,
  moveTrim,
  snapToFrame,
  splitTrim,
} from "../../src/reels/trim-range";

const RANGE = { startMs: 1000, endMs: 3000 };

test("a step moves one edge by one frame", () => {
  expect(moveTrim(RANGE, "start", FRAME_DURATION_MS, 5000)).toEqual({ startMs: 1033, endMs: 3000 });
});

test("thirty steps add up to exactly one second", () => {
  let range = RANGE;
  for (let step = 0; step < 30; step++) range = moveTrim(range, "end", FRAME_DURATION_MS, 5000);
  expect(range.endMs).toBe(4000);
});

test("a range moved against the end of the clip keeps its length", () => {
  expect(moveTrim(RANGE, "both", 9000, 5000)).toEqual({ startMs: 3000, endMs: 5000 });
});

test("any sequence of moves stays inside the clip and at or above the minimum length", () => {
  const move = fc.tuple(fc.constantFrom("start", "end", "both"), fc.integer({ min: -70_000, max: 70_000 }));
  fc.assert(
    fc.property(fc.integer({ min: 200, max: 60_000 }), fc.array(move), (durationMs, moves) => {
      const { startMs, endMs } = moves.reduce(
        (range, [part, deltaMs]) => moveTrim(range, part, deltaMs, durationMs),
        getPlayedRange({ durationMs }),
      );
      expect(startMs).toBeGreaterThanOrEqual(0);
      expect(endMs).toBeLessThanOrEqual(durationMs + 1);
      expect(endMs - startMs).toBeGreaterThanOrEqual(REEL_LIMITS.minTrimDurationMs);
    }),
    { seed: 1 },
  );
});

test("a time past the clip snaps to its last frame", () => {
  expect(snapToFrame(9000, 1000)).toBe(967);
});

test("the parts of a split meet on one frame boundary", () => {
  expect(splitTrim(RANGE, 1540)).toEqual([
    { startMs: 1000, endMs: 1533 },
    { startMs: 1533, endMs: 3000 },
  ]);
});

test("a split that would leave a part under the minimum length is refused", () => {
  expect(splitTrim(RANGE, 1100)).toBeUndefined();
});
