// The start that the parser reads or estimates.
import { describe, expect, test } from "vitest";
import type { ParseOptions } from "../../src/screenshot/parse-screenshot";
import { parseRows } from "./parse-rows";

const CAPTURED_AT_MS = new Date(2027, 0, 5, 20, 0, 30).getTime();

function readStart(rows: string[], options?: Partial<ParseOptions>) {
  const { value, flag } = parseRows([...rows, "Run", "10.00 km | 52:30 | 5:15 /km"], options).startAt;
  return { localTime: value.slice(0, 16), flag };
}

describe("a start in the text", () => {
  test.each([
    "January 3, 2027 at 7:05 PM",
    "7:05 PM on Sunday, Jan 3, 2027",
    "Sun 3 Jan, 19:05",
    "Jan 3 @ 7:05pm",
    "3. Januar 2027 um 19:05",
    "3 de enero de 2027, 7:05 p. m.",
    "3 janv. 2027 à 19h05",
    "3 января 2027 г. в 19:05",
    "domingo, 3 de janeiro de 2027 às 19:05",
    "2027年1月3日日曜日 19:05",
    "03.01.2027 19:05",
    "2027-01-0319:05",
    "3January2027atl9:05",
    "2027. 1. 3. 오후 7:05",
    "2027年1月3日 下午7:05",
  ])("is read from %j", (row) => {
    expect(readStart([row])).toEqual({ localTime: "2027-01-03T19:05", flag: null });
  });

  test("is the beginning of a time range under the date", () => {
    expect(readStart(["Sun, Jan 3", "11:30 - 12:22 PM"])).toEqual({
      localTime: "2027-01-03T11:30",
      flag: null,
    });
  });

  test("counts 'Yesterday' from when the picture was taken", () => {
    const start = readStart(["Yesterday at 7:05 AM"], { capturedAtMs: CAPTURED_AT_MS });
    expect(start).toEqual({ localTime: "2027-01-04T07:05", flag: null });
  });

  test.each([
    ["day and month can be swapped", "03/04/2026 19:05"],
    ["a 'pm' may have been lost", "2027. 1. 3. 7:05"],
    ["an old date has no year", "July 7, 19:05"],
    ["the year may be misread", "3 January 2021 at 19:05"],
    ["the weekday contradicts the date", "Sunday, 2 January 2027 at 19:05"],
    ["the hour contradicts 'pm'", "January 3, 2027 at 16:05 PM"],
    ["a letter before the hour may be a 1", "3.Januar2027uml9:05"],
    ["a letter after the day may be a digit", "2026/12/1S 19:05"],
    ["a Portuguese weekday contradicts the date", "sábado, 3 de janeiro de 2027 às 19:05"],
    ["a Chinese weekday contradicts the date", "2027年1月3日星期五 19:05"],
    ["the hour is 0 beside 'am'", "January 3, 2027 at 0:06 AM"],
    ["a letter before the day may be a 1", "jeudil7décembre2026à19:25"],
    ["there is no time", "January 3, 2027"],
    ["there is no date", "7:05 AM"],
    ["'Today' has no capture time", "Today at 7:05 AM"],
  ])("is flagged when %s", (_description, row) => {
    expect(readStart([row]).flag).toBe("uncertain");
  });
});

describe("an estimated start", () => {
  test("is the run's duration before the picture was taken", () => {
    expect(readStart([], { capturedAtMs: CAPTURED_AT_MS })).toEqual({
      localTime: "2027-01-05T19:08",
      flag: "estimated",
    });
  });

  test.each(["2031-01-03 19:05", "2026-02-31 19:05"])("replaces the impossible date %j", (row) => {
    expect(readStart([row]).flag).toBe("estimated");
  });
});
