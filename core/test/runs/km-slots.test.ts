// Kilometre slots and the assignment of clips to them.
import { describe, expect, test } from "vitest";
import { listKmSlots, matchClipsToSlots, type SlottedRun } from "../../src/runs/km-slots";
import { countCorrectClips, simulateFilmedRun, type FilmedRun } from "./support/filmed-run";

const START_MS = Date.parse("2027-01-03T07:00:00Z");

function getTimestamp(elapsedS: number): string {
  return new Date(START_MS + elapsedS * 1000).toISOString();
}

/** A run at an active 5:00 per km whose markers are passed at `markersS` on the clock. */
function createRun(markersS = [300, 600, 900]): SlottedRun {
  return {
    startAt: getTimestamp(0),
    endAt: getTimestamp(markersS.at(-1) ?? 0),
    distanceM: markersS.length * 1000,
    durationS: markersS.length * 300,
    splits: markersS.map((markerS, index) => ({
      km: index + 1,
      durationS: 300,
      endAt: getTimestamp(markerS),
    })),
  };
}

/** The capture time, in seconds, of the clip in each slot; null for an empty slot. */
function matchCaptureTimes(run: SlottedRun, capturesS: number[], durationS = 6): (number | null)[] {
  const clips = capturesS.map((captureS) => ({
    captureS,
    capturedAtMs: START_MS + captureS * 1000,
    durationMs: durationS * 1000,
  }));
  const matches = matchClipsToSlots(run, clips);
  return listKmSlots(run).map(({ km }) => matches.get(km)?.captureS ?? null);
}

describe("listKmSlots", () => {
  test.each([
    [0, 0],
    [990, 0],
    [4999.6, 5],
    [5980, 5],
    [50_000, 42],
  ])("gives a run of %d m %d slots", (distanceM, expectedCount) => {
    expect(listKmSlots({ ...createRun(), distanceM, splits: [] })).toHaveLength(expectedCount);
  });

  test("spaces the markers of a run without splits evenly and reports no split time", () => {
    const slots = listKmSlots({ ...createRun([1000]), distanceM: 2500, splits: [] });
    expect(slots.map(({ markerMs, splitS }) => [markerMs - START_MS, splitS])).toEqual([
      [400_000, null],
      [800_000, null],
    ]);
  });

  test("estimates only the kilometres after the last measured split", () => {
    const run = { ...createRun([300]), distanceM: 2000, endAt: getTimestamp(700) };
    expect(listKmSlots(run).map(({ splitS }) => splitS)).toEqual([300, null]);
  });
});

describe("matchClipsToSlots", () => {
  test.each([
    ["clips just before and just after the marker", [275, 635, 905], [275, 635, 905]],
    ["clips in any input order", [900, 300, 600], [300, 600, 900]],
    ["clips filmed halfway through each kilometre", [150, 450, 750], [150, 450, 750]],
    ["the nearest of several clips in one kilometre", [300, 450, 520, 595, 900], [300, 595, 900]],
    ["around a missing kilometre", [300, 900], [300, null, 900]],
    ["no spare clip of the previous marker to a missing kilometre", [295, 330, 900], [295, null, 900]],
    ["no start-line clip", [-30, 10, 600, 900], [null, 600, 900]],
    ["no post-run clip", [300, 600, 1200], [300, 600, null]],
    ["a finish-line clip filmed just after the watch stopped", [300, 600, 930], [300, 600, 930]],
  ])("assigns %s", (_name, capturesS, expected) => {
    expect(matchCaptureTimes(createRun(), capturesS)).toEqual(expected);
  });

  test("follows the clock through a pause", () => {
    expect(matchCaptureTimes(createRun([300, 1200, 1500]), [300, 900, 1200, 1500])).toEqual([
      300, 1200, 1500,
    ]);
  });

  test("assigns long clips that are stamped at their end", () => {
    expect(matchCaptureTimes(createRun(), [390, 990], 60)).toEqual([390, null, 990]);
  });

  test("assumes an even pace for a run without splits", () => {
    expect(matchCaptureTimes({ ...createRun(), splits: [] }, [280, 890])).toEqual([280, null, 890]);
  });

  test("ignores a clip without a capture time", () => {
    expect(matchClipsToSlots(createRun(), [{ capturedAtMs: null, durationMs: 5000 }]).size).toBe(0);
  });
});

describe("over 1,000 seeded runs", () => {
  const filmedRuns = Array.from({ length: 1000 }, (_, index) => simulateFilmedRun(index + 1));

  function measureAccuracy(runs: FilmedRun[]): number {
    const clipCount = runs.reduce((sum, { clips }) => sum + clips.length, 0);
    const correctCount = runs.reduce(
      (sum, { run, clips }) => sum + countCorrectClips(clips, matchClipsToSlots(run, clips)),
      0,
    );
    return correctCount / clipCount;
  }

  test("at least 98% of clips are matched correctly", () => {
    expect(measureAccuracy(filmedRuns)).toBeGreaterThanOrEqual(0.98);
  });

  test("every assignment is one-to-one and in time order", () => {
    for (const { run, clips } of filmedRuns) {
      const captureTimes = [...matchClipsToSlots(run, clips).values()].map((clip) => clip.capturedAtMs ?? 0);
      expect(captureTimes).toEqual([...new Set(captureTimes)].sort((first, second) => first - second));
    }
  });
});
