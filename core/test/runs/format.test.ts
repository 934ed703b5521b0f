import { describe, expect, test } from "vitest";
import {
  formatDistance,
  formatDuration,
  formatPace,
  formatPaceWithUnit,
  formatRunStart,
} from "../../src/runs/format";
import { getMediaWindow } from "../../src/runs/media-window";
import { countCompletedKm } from "../../src/runs/run";

describe("pace", () => {
  test("10 km in 52:30 is 5:15/km", () => {
    expect(formatPaceWithUnit({ distanceM: 10_000, durationS: 3150 }, "km")).toBe("5:15/km");
  });

  test("10 km in 52:30 is 8:27/mi", () => {
    expect(formatPaceWithUnit({ distanceM: 10_000, durationS: 3150 }, "mi")).toBe("8:27/mi");
  });

  test("299.6 s per km carries into the minutes", () => {
    expect(formatPace({ distanceM: 1000, durationS: 299.6 }, "km")).toBe("5:00");
  });

  test("239.999… s per km is rounded, not truncated", () => {
    expect(formatPace({ distanceM: 1000, durationS: 239.99999999 }, "km")).toBe("4:00");
  });

  test("0 km shows a dash without a unit", () => {
    expect(formatPaceWithUnit({ distanceM: 0, durationS: 600 }, "km")).toBe("–");
  });
});

test.each([
  [60, "1:00"],
  [3599.5, "1:00:00"],
  [3723, "1:02:03"],
  [172_800, "48:00:00"],
])("a duration of %d s is %s", (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test("a distance exactly between two hundredths rounds up", () => {
  expect(formatDistance(1005, "km")).toBe("1.01");
});

test.each([
  [4994, 4],
  [4999.6, 5],
  [42_195, 42],
])("%d m completes %d km", (distanceM, expected) => {
  expect(countCompletedKm(distanceM)).toBe(expected);
});

test.each(["+09:00", "-08:00", "Z"])("a start is shown in its own offset %s", (offset) => {
  expect(formatRunStart(`2027-01-03T07:00:00${offset}`)).toBe("Sun 3 Jan · 07:00");
});

test("the media window ends two hours after the finish on the clock", () => {
  const window = getMediaWindow({ startAt: "2027-01-03T07:00:00Z", endAt: "2027-01-03T08:05:53Z" });

  expect(window).toEqual({
    fromMs: Date.parse("2027-01-03T07:00:00Z"),
    toMs: Date.parse("2027-01-03T10:05:53Z"),
  });
});
