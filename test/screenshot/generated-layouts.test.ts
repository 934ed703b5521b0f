// The parser on generated layouts in 15 languages. The benchmark measures it on other seeds.
import { describe, expect, test } from "vitest";
import { generateCase } from "../../bench/screenshots/cases";
import { evaluateCases } from "../../bench/screenshots/evaluate";
import { addNoise } from "../../bench/screenshots/noise";

const CASES = Array.from({ length: 400 }, (_, seed) => generateCase(seed));
const cleanSummary = evaluateCases(CASES);

describe.each([
  ["clean text", cleanSummary],
  ["text with noise", evaluateCases(CASES.map(addNoise))],
])("on %s", (_description, summary) => {
  test("at least 90% of runs are right", () => {
    expect(summary.rightPercentage).toBeGreaterThanOrEqual(90);
  });

  test("at least 75% of runs are right and unflagged", () => {
    expect(summary.unflaggedPercentage).toBeGreaterThanOrEqual(75);
  });
});

test("on clean text nothing is wrong without a flag", () => {
  expect(cleanSummary.silentErrors).toEqual({ minor: [], major: [], nonRun: [], start: [] });
});
