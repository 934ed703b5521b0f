// Grouping runs by month, and month titles.
import { afterEach, expect, test, vi } from "vitest";
import { formatMonthTitle, groupRunsByMonth } from "../../src/runs/months";
import type { Run } from "../../src/runs/run";

const createRun = (startAt: string) => ({ startAt }) as Run;

afterEach(() => vi.useRealTimers());

test("keeps months and their runs newest first", () => {
  const runs = ["2027-01-09T07:00:00Z", "2027-01-03T07:00:00Z", "2026-01-05T07:00:00Z"].map(createRun);
  expect(groupRunsByMonth(runs)).toEqual([
    { key: "2027-01", runs: runs.slice(0, 2) },
    { key: "2026-01", runs: runs.slice(2) },
  ]);
});

test("takes the month from the run's own offset", () => {
  expect(groupRunsByMonth([createRun("2027-02-01T06:00:00+09:00")])).toMatchObject([{ key: "2027-02" }]);
});

test.each([
  ["2027-01", "January"],
  ["2026-12", "December 2026"],
])("in 2027, the title of %s is %s", (key, expectedTitle) => {
  vi.setSystemTime("2027-06-15T12:00:00Z");
  expect(formatMonthTitle({ key, runs: [] })).toBe(expectedTitle);
});
