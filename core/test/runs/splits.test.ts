// Distance and splits from a workout's samples.
import { describe, expect, test } from "vitest";
import { calculateSplits, getWorkoutDistance, type RecordedWorkout } from "../../src/runs/splits";

const START_AT = "2027-01-03T07:00:00.000Z";
const START_MS = Date.parse(START_AT);

/** Each sample is [seconds, metres] and starts where the previous one ends. */
function createWorkout(
  samples: [number, number][],
  overrides: Partial<RecordedWorkout> = {},
): RecordedWorkout {
  let endMs = START_MS;
  const distanceSamples = samples.map(([durationS, distanceM]) => {
    const startMs = endMs;
    endMs += durationS * 1000;
    return { startMs, endMs, distanceM };
  });
  const endAt = new Date(endMs).toISOString();
  const durationS = (endMs - START_MS) / 1000;
  return {
    startAt: START_AT,
    endAt,
    durationS,
    totalDistanceM: 0,
    distanceSamples,
    pauses: [],
    ...overrides,
  };
}

function listSplitDurations(workout: RecordedWorkout): number[] {
  return calculateSplits(workout).map((split) => Math.round(split.durationS));
}

describe("getWorkoutDistance", () => {
  test("uses the total when there are no samples", () => {
    expect(getWorkoutDistance(createWorkout([], { totalDistanceM: 8000 }))).toBe(8000);
  });

  test("sums the samples when there is no total", () => {
    expect(
      getWorkoutDistance(
        createWorkout([
          [200, 600],
          [200, 700],
        ]),
      ),
    ).toBe(1300);
  });
});

describe("calculateSplits", () => {
  test("interpolates each completed kilometre inside its sample", () => {
    expect(
      calculateSplits(
        createWorkout([
          [240, 800],
          [320, 800],
          [160, 800],
        ]),
      ),
    ).toEqual([
      { km: 1, durationS: 320, endAt: "2027-01-03T07:05:20.000Z" },
      { km: 2, durationS: 320, endAt: "2027-01-03T07:10:40.000Z" },
    ]);
  });

  test("leaves a pause out of the duration but not out of the end time", () => {
    const pauses = [{ startMs: START_MS + 200_000, endMs: START_MS + 320_000 }];
    const workout = createWorkout(
      [
        [150, 500],
        [420, 1000],
      ],
      { pauses, durationS: 450 },
    );
    expect(calculateSplits(workout)).toEqual([{ km: 1, durationS: 300, endAt: "2027-01-03T07:07:00.000Z" }]);
  });

  test("scales the samples to the workout's total", () => {
    expect(
      listSplitDurations(
        createWorkout(
          [
            [300, 970],
            [330, 970],
          ],
          { totalDistanceM: 2000 },
        ),
      ),
    ).toEqual([300, 330]);
  });

  test("counts a last kilometre that the display rounds up to", () => {
    expect(
      listSplitDurations(
        createWorkout([
          [300, 1000],
          [310, 997],
        ]),
      ),
    ).toEqual([300, 310]);
  });

  test.each([
    ["no samples", createWorkout([], { totalDistanceM: 5000, durationS: 1500 })],
    ["no distance", createWorkout([], { durationS: 1500 })],
    ["one sample for the whole run", createWorkout([[1500, 5000]])],
    [
      "samples for part of the run",
      createWorkout(
        [
          [300, 1000],
          [300, 1000],
        ],
        { totalDistanceM: 5000 },
      ),
    ],
    [
      "a pause that is not reported",
      createWorkout(
        [
          [300, 1000],
          [900, 1000],
        ],
        { durationS: 600 },
      ),
    ],
  ])("measures none with %s", (_description, workout) => {
    expect(calculateSplits(workout)).toEqual([]);
  });
});
