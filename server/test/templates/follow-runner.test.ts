// Which of several people the crop follows.
import { type Detection, selectMainTrack } from "@kilosnap/server/templates/analysis/follow-runner";
import { expect, test } from "vitest";

function createDetection(timeMs: number, x: number, height: number): Detection {
  return { timeMs, box: { x, y: 0.9 - height, width: 0.1, height, score: 0.8 } };
}

const runner = [0.1, 0.25, 0.4, 0.55, 0.7].map((x, index) => createDetection(index * 500, x, 0.6));

function selectAmong(others: Detection[]): Detection[] {
  return selectMainTrack([...others, ...runner].sort((first, second) => first.timeMs - second.timeMs));
}

test("stays on the runner who passes a smaller bystander", () => {
  expect(selectAmong(runner.map(({ timeMs }) => createDetection(timeMs, 0.4, 0.35)))).toEqual(runner);
});

test("ignores a larger person who shows for a moment", () => {
  expect(selectAmong([createDetection(1000, 0.8, 0.85)])).toEqual(runner);
});
