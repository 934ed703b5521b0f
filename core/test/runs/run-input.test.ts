// Distances and times as people type them.
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { formatDuration } from "../../src/runs/format";
import { RUN_LIMITS } from "../../src/runs/run";
import { parseDistanceInput, parseDurationInput } from "../../src/runs/run-input";

describe("parseDistanceInput", () => {
  test.each([
    "10.5",
    "10,5",
    " 10.50 ",
    "10, 5",
    "010.5",
    "10.5km",
    "10,5 KM",
    "10.5k",
    "10.5 kilometres",
    "10500 m",
    "10,500 m",
    "10 500m",
    "１０．５",
    "10.5㎞",
    "١٠٫٥",
    "10。5公里",
    "\u200e10.5\u00a0km",
  ])("reads %j as 10,500 m", (text) => {
    expect(parseDistanceInput(text, "km")).toEqual({ value: 10_500 });
  });

  test("applies the selected unit to a bare number", () => {
    expect(parseDistanceInput("3.1", "mi").value).toBeCloseTo(4988.966);
  });

  test("prefers a typed unit to the selected one", () => {
    expect(parseDistanceInput("5 km", "mi")).toEqual({ value: 5000 });
  });

  test.each([
    [".1", 100],
    ["500", 500_000],
  ])("accepts the limit %s km", (text, value) => {
    expect(parseDistanceInput(text, "km")).toEqual({ value });
  });

  test.each([
    ["", "Enter the distance."],
    ["0.09", "between 0.1 and 500 km"],
    ["500.01", "between 0.1 and 500 km"],
    ["ten", "one number"],
    ["1.2.3", "one number"],
    ["-5", "one number"],
    ["1e2", "one number"],
    [".", "one number"],
  ])("rejects %j and names the cause", (text, cause) => {
    expect(parseDistanceInput(text, "km").message).toContain(cause);
  });
});

describe("parseDurationInput", () => {
  test.each([
    "52:30",
    "0:52:30",
    "00:52:30",
    " 52 : 30 ",
    "52.30",
    "52,30",
    "52 30",
    "52'30\"",
    "52’30”",
    "52m 30s",
    "52m30",
    "52 min 30 sec",
    "52 minutes, 30 seconds",
    "52.5 min",
    "52:30.8",
    "52:30 min",
    "５２：３０",
    "52分30秒",
    "52분 30초",
  ])("reads %j as 3,150 s", (text) => {
    expect(parseDurationInput(text)).toEqual({ value: 3150 });
  });

  test.each([
    ["1:02:03", 3723],
    ["1.02.03", 3723],
    ["1:02'03", 3723],
    ["1h 2m 3s", 3723],
    ["62:03", 3723],
    ["1h 2m", 3720],
    ["1H02", 3720],
    ["1,5 h", 5400],
    ["45", 2700],
    ["90s", 90],
  ])("reads %j as %i s", (text, value) => {
    expect(parseDurationInput(text)).toEqual({ value });
  });

  test.each([
    ["", "Enter the time."],
    ["0:59", "between 1 minute and 48 hours"],
    ["48:00:01", "between 1 minute and 48 hours"],
    ["52:75", "Seconds go up to 59"],
    ["1:75:00", "Minutes go up to 59"],
    ["52.5", "two ways"],
    ["52:3", "two ways"],
    ["1:02:03:04", "like 52:30"],
    ["fast", "like 52:30"],
  ])("rejects %j and names the cause", (text, cause) => {
    expect(parseDurationInput(text).message).toContain(cause);
  });

  test("reads back every time that the app displays", () => {
    const durations = fc.integer({ min: RUN_LIMITS.minDurationS, max: RUN_LIMITS.maxDurationS });
    fc.assert(
      fc.property(durations, (value) => {
        expect(parseDurationInput(formatDuration(value))).toEqual({ value });
      }),
      { seed: 1, examples: [[RUN_LIMITS.minDurationS], [RUN_LIMITS.maxDurationS]] },
    );
  });
});
