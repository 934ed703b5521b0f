// Creating and correcting a run from confirmed figures.
import { expect, test } from "vitest";
import { correctRun, createScreenshotRun } from "../../src/runs/edit-run";
import { runSchema, type Run } from "../../src/runs/run";

const NOW = new Date("2027-01-04T00:00:00Z");
const FIGURES = { distanceM: 1000, durationS: 300, startAt: "2027-01-03T07:00:00+09:00" };
const SCREENSHOT_RUN = createScreenshotRun("0b8f1c1e-5d0a-4c57-9a53-6f4a1f0c2d11", FIGURES, NOW);
const PAUSED_RUN: Run = {
  ...SCREENSHOT_RUN,
  endAt: "2027-01-03T07:15:00+09:00",
  splits: [{ km: 1, durationS: 300, endAt: "2027-01-02T22:15:00.000Z" }],
};

test("a screenshot run ends after its duration, in the offset of its start", () => {
  expect(runSchema.parse(SCREENSHOT_RUN)).toMatchObject({
    source: "screenshot",
    endAt: "2027-01-03T07:05:00.000+09:00",
  });
});

test("a corrected time keeps the paused time in the clock span", () => {
  expect(correctRun(PAUSED_RUN, { ...FIGURES, durationS: 360 }, NOW).endAt).toBe(
    "2027-01-03T07:16:00.000+09:00",
  );
});

test("a corrected distance drops the splits", () => {
  expect(correctRun(PAUSED_RUN, { ...FIGURES, distanceM: 2000 }, NOW).splits).toEqual([]);
});

test("a corrected start moves the splits with it", () => {
  const { splits } = correctRun(PAUSED_RUN, { ...FIGURES, startAt: "2027-01-03T08:00:00+09:00" }, NOW);
  expect(splits).toEqual([{ km: 1, durationS: 300, endAt: "2027-01-02T23:15:00.000Z" }]);
});
