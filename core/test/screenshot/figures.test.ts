// Which distance and time the parser reads, and when it flags them.
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { parseRows } from "./parse-rows";

const SUMMARY = "10.00 km | 52:30 | 5:15 /km";

function createUnflagged(distanceM: number, durationS: number) {
  return {
    distanceM: { value: expect.closeTo(distanceM, 0), flag: null },
    durationS: { value: durationS, flag: null },
  };
}

describe("notations", () => {
  test.each([
    [SUMMARY, 10_000, 3150],
    ["10,00 km | 52m 30s | 5'15\"", 10_000, 3150],
    ["11.82KM | 1:02:03 | 5’15’’/KM", 11_820, 3723],
    ["11.90 km | 1h 2m | 5:15 /km", 11_900, 3720],
    ["11,90 km | 1j 2m | 5:15 /km", 11_900, 3720],
    ["Run | 32.41 km | 4:34'24 | 08'28 /km", 32_410, 16_464],
    ["6.21 mi | 00:52:30 | 8:27 min/mi", 9994, 3150],
    ["800 m | 03:20 | 4:10 /km", 800, 200],
    ["5,020 m | 26:41 | 5:19 /km", 5020, 1601],
    ["10.00 km | 52:30.45 | 11.4 km/h", 10_000, 3150],
    ["11,82 km | 1.02.03 | 5.15 /km", 11_820, 3723],
    ["10.00公里 | 52分30秒 | 5分15秒/公里", 10_000, 3150],
    ["10,00 км | 52 мин 30 с | 5:15 /км", 10_000, 3150],
    ["１０．００㎞ | ５２：３０ | ５′１５″", 10_000, 3150],
    ["10.00 กม. | 52น. 30วิ | 5:15 /กม.", 10_000, 3150],
    ["10 km | 52:30 | 5:15 /km", 10_000, 3150],
    ["I ran 10.00 km in 52:30 at 5:15/km", 10_000, 3150],
  ])("reads %j", (row, distanceM, durationS) => {
    expect(parseRows([row])).toMatchObject(createUnflagged(distanceM, durationS));
  });

  test.each([
    "1O.OO km | 52:3O | 5:l5 /km",
    "10.00km52:305:15/km",
    "10.0052:305'15\"",
    "1000 km | 52:30 | 5:15 /km",
    '10. 00 kn | 52 : 30 | 515"',
    "10.00 km | S2:30 | 15:15/kn",
    "= 10. 00km | 52:30 | 5'1 5\"",
  ])("recovers from the slips in %j", (row) => {
    expect(parseRows([row])).toMatchObject(createUnflagged(10_000, 3150));
  });

  test.each([
    ["8.0Tkm | 54:37 | 6'49\"", 8010, 3277],
    ["1,8Skn | 9min8s | 4'56\"/km", 1850, 548],
    ["14,1 km | 1.09:19.9 | 4:55 /km", 14_100, 4159],
  ])("recovers the last digit or the hours in %j", (row, distanceM, durationS) => {
    expect(parseRows([row])).toMatchObject(createUnflagged(distanceM, durationS));
  });

  test.each(["2026/12/19 19:28", "53 m"])("takes %j as evidence of kilometres", (row) => {
    expect(parseRows([row, "2.37 | 00:21:24 | 09'02\""])).toMatchObject(createUnflagged(2370, 1284));
  });

  test("takes the unit from the label", () => {
    const reading = parseRows(["Distance (mi) | Time | Pace", "6.21 | 52:30 | 8:27"]);
    expect(reading).toMatchObject({ ...createUnflagged(9994, 3150), unit: "mi" });
  });

  test.each(["6.21«m | 52:30 | 8:27", "6.21 kim | 52:30 | 8:27"])("reads the misspelt unit in %j", (row) => {
    expect(parseRows([row], { preferredUnit: "mi" })).toMatchObject(createUnflagged(6210, 3150));
  });

  test("does not take a brand name for miles", () => {
    expect(parseRows(["Mi Fitness", "10.00 | 52:30 | 5'15\""]).unit).toBe("km");
  });
});

describe("misleading figures", () => {
  test.each([
    ["elapsed time", ["Elapsed Time", "52:33"]],
    ["elapsed time without a label", ["52:33"]],
    ["elapsed time with its own pace", ["Elapsed Time | Elapsed Pace", "55:00 | 5:30 /km"]],
    ["best pace and speed", ["Best Pace | Speed", "4:10 /km | 11.4 km/h"]],
    ["calories and elevation", ["# 712 kcal | 840 m"]],
    ["map markers", ["9 km | 10 km | 3 km"]],
    ["a record", ["Fastest 5.00 km 25:00 5:00 /km"]],
    ["a lap table", ["1 | 2.00 | 10:20 | 5'10\"", "2 | 2.00 | 10:40 | 5'20\"", "3 | 2.00 | 10:30 | 5'15\""]],
    ["weekly totals", ["This week", "32.50 km | 3:02:00 | 5:36 /km"]],
    ["a label that was misread as digits", ["# 14021 57"]],
    ["totals that end with a count of runs", ["32.50 km | 3:02:00 | 4"]],
    ["elapsed time in larger type", ["Elapsed Time", "# 58:10"]],
    ["a start whose date is garbled", ["2025%9H26H 06:51:00"]],
    ["a Russian Monday, which contains the word for week", ["понедельник, 4 января"]],
    [
      "totals over weekdays with full stops",
      ["32.50 km | 3:02:00 | 5:36 /km", "lun. | mar. | mer. | jeu. | ven."],
    ],
    ["an Indonesian best pace", ["Pace Terbaik", "4:10 /km"]],
    ["the short headings of a lap table", ["km | 거리 | 시간 | 속도 | bpm"]],
    ["chart axes", ["0:00 | 10:00 | 20:00 | 30:00", "2.0 | 4.0 | 6.0", "5:00"]],
  ])("ignores %s", (_description, rows) => {
    expect(parseRows([...rows, SUMMARY])).toMatchObject(createUnflagged(10_000, 3150));
  });

  test("does not take misread labels for the weekdays under a chart", () => {
    expect(parseRows([SUMMARY, "he a | el ak | ha mo"])).toMatchObject(createUnflagged(10_000, 3150));
  });

  test("does not take the time of a long record for the moving time", () => {
    const reading = parseRows(["# 10.00 km", "52:30 | 5:15 /km", "9 km | 46:30 | 5:10 /km"]);
    expect(reading).toMatchObject(createUnflagged(10_000, 3150));
  });

  test("does not take a fast run for a ride when it has a pace beside its speed", () => {
    const reading = parseRows(["10.00 km | 35:00 | 3:30", "Speed", "17.1 km/h"]);
    expect(reading).toMatchObject(createUnflagged(10_000, 2100));
  });

  test("does not take a long run with a title for totals", () => {
    const reading = parseRows(["Morning Run", "32.50 km | 3:02:00 | 5:36 /km"]);
    expect(reading).toMatchObject(createUnflagged(32_500, 10_920));
  });

  test("does not take a time of day in small type for the moving time", () => {
    expect(parseRows(["7:30", "# 1.48km", "# 6'00\" | 08:53"])).toMatchObject(createUnflagged(1480, 533));
  });

  test("does not take an elevation without its unit for a count of runs", () => {
    expect(parseRows(["0:52:30 | 10.00 km | 8", "5:15 /km"])).toMatchObject(createUnflagged(10_000, 3150));
  });

  test("does not take a 5 km record in miles for a second run", () => {
    const reading = parseRows(["# 6.23 mi", "1:12:43 | 11:40 /mi", "3.11 mi | 35:44 | 11:30 /mi"]);
    expect(reading).toMatchObject(createUnflagged(10_026, 4363));
  });

  test.each(["20254 8% 7% 10:00", "5. března 2026 v 12:12"])(
    "never fills the time from the start in %j",
    (row) => {
      expect(parseRows([row, "2.52 km"]).durationS.value).toBeNull();
    },
  );

  test("never fills the distance from a misread cell of a lap table", () => {
    const laps = ["5:06", "4:56", "4:45", "4:41", "5.01"].map(
      (time, index) => `${index + 11} | ${time} | 5'00\" | 14${index}`,
    );
    expect(parseRows(laps).distanceM.value).toBeNull();
  });

  test("never fills the time from the status bar's clock", () => {
    const reading = parseRows(["22:30 | 5G", "# 4.20 km"], {}, 40);
    expect(reading.durationS).toEqual({ value: null, flag: "unreadable", frame: null });
  });
});

describe("flags", () => {
  test.each([
    ["no pace", ["10.00 km | 52:30"], "unconfirmed"],
    ["a pace that disagrees", ["10.00 km | 58:30 | 5:15 /km"], "unconfirmed"],
    ["only a best pace", ["Distance | Time | Best Pace", SUMMARY], "unconfirmed"],
    ["a hidden hour", ["11.82 km | :02:03 | 5:15 /km"], "unconfirmed"],
    [
      "a pace from elapsed time",
      ["Distance | Elapsed Time | Pace", SUMMARY, "Moving Time", "48:10"],
      "unconfirmed",
    ],
    ["two runs", [SUMMARY, "6.03 km | 39:16 | 6:31 /km"], "several-runs"],
    ["a week's totals", ["This week", "32.50 km | 3:02:00 | 5:36 /km"], "several-runs"],
    [
      "totals over weekdays",
      ["32.50 km | 3:02:00 | 5:36 /km", "H | K | Sze | Cs | P | Szo | V"],
      "several-runs",
    ],
    ["a count of runs", ["# 32.50 km", "Runs | Pace | Time", "4 | 5'36\" | 3:02:00"], "several-runs"],
    ["an unlabelled count of runs", ["# 32.50 km", "12 | 5'36\" | 3:02:00"], "several-runs"],
    ["a month's heading", ["September 2026", "32.50 km | 3:02:00 | 5:36 /km"], "several-runs"],
    ["two times with a pace each", [SUMMARY, "52:00 | 5:12 /km"], "unconfirmed"],
    ["totals without a heading", ["32.50 km | 3:02:00 | 5:36 /km"], "several-runs"],
    ["two runs at one pace", ["# 10.00 km", "52:30 | 5:15 /km", "6.20 | 32:33"], "several-runs"],
    ["two runs of almost one length", [SUMMARY, "10.01 km"], "several-runs"],
    ["a second run without its distance", [SUMMARY, "1:39:16 | 6:31 /km"], "several-runs"],
    ["a second labelled distance", ["Distance", "1.0 km", "# 10.00 km", "52:30 | 5:15 /km"], "several-runs"],
    [
      "a list of runs",
      [
        "11.82 km | 1:02:03 | 5:15 /km",
        "# Earlier",
        "# Outdoors",
        "# Road",
        "6.03 km | 39:16",
        "4.10 km | 25:02",
        "7.45 km | 41:50",
      ],
      "several-runs",
    ],
    [
      "three starts on one day",
      ["2027-01-03 07:05", SUMMARY, "2027-01-03 12:10", "2027-01-03 19:30"],
      "several-runs",
    ],
    ["a pace that is an axis tick", ["10.00 km | 50:00", "4'00\"", "5'00\"", "6'00\""], "unconfirmed"],
    ["another distance as the headline", ["# 5.46", "Calories", SUMMARY], "unconfirmed"],
    ["metres beside a garbled distance", ["840 m | 6:53 | 8:12 /km", "37 km"], "unconfirmed"],
    ["a moving time without its colon", ["10.00 km | 5226 | 5:15 /km", "52:30"], "unconfirmed"],
    [
      "a shorter labelled time",
      ["Distance | Total Time | Pace", SUMMARY, "Duration", "50:10"],
      "unconfirmed",
    ],
    ["a time that may be a pace", ["1.1 km | 5'30\" | 4:39"], "unconfirmed"],
    [
      "a ride's Portuguese labels",
      ["Pedalada", "8,00 km | 26:40 | 18,0 km/h", "Tempo decorrido"],
      "not-a-run",
    ],
    ["a second run's time above its pace", ["21:07", "6:54", SUMMARY], "several-runs"],
    ["a second run's time in larger type", ["# 21:07", SUMMARY], "several-runs"],
    ["a second labelled pace", [SUMMARY, "Duration | Pace", "58:10 | 7:14 /km"], "several-runs"],
    ["a second run with a lost colon", ["8,84 | 3701 | 4'11\"", "5,03 km | 33:49 | 6'44\""], "several-runs"],
    [
      "a round distance too slow for a record",
      ["# 10.02 km", "46:21 | 4:37 /km", "5.00 km | 0:40:56 | 8:11 /km"],
      "several-runs",
    ],
    ["a record under a longer run's time", ["1:13:41", "5.00 km | 34:50 | 6:58 /km"], "several-runs"],
    [
      "totals under a run's title and time",
      ["Morning Run", "0:55:58", "32.50 km | 3:02:00 | 5:36 /km"],
      "several-runs",
    ],
    [
      "totals under a run of 1 km",
      ["Run", "1.00 km | 3:42 | 3'42\"", "32.50 km | 3:02:00 | 5:36 /km"],
      "several-runs",
    ],
    ["totals whose heading has lost its space", ["Mingguini", SUMMARY], "several-runs"],
    ["starts on one day of two months", ["15/10/2026, 06:31", "15/03/2026, 06:56", SUMMARY], "several-runs"],
    [
      "two starts, one with a garbled date",
      ["2026%10H13H 22:48", "2026. 04. 16. 12:00", SUMMARY],
      "several-runs",
    ],
    ["one lap with a mark after its number", ["1 > | 0.91 | 7:30 | 8'14\""], "unconfirmed"],
    [
      "a lap that has lost its number",
      ["1 | 1.00 | 6:45 | 6'45\"", " | 0.58 | 3:46 | 6'30\""],
      "unconfirmed",
    ],
    ["a best pace that fits as the time", ["0.7 mi | 8 min 56 s", "11:54 | 07:54"], "unconfirmed"],
    ["a letter for the last digit", ["8.1Tkm | 55:20 | 6'49\" /km"], "unconfirmed"],
    [
      "a speed that fits and a pace that does not",
      ["16.68 km | 2:07:16 | 7:44 /km", "7.8 km/h"],
      "unconfirmed",
    ],
    ["only a record's pace fitting", ["# 21.1 km", "1:52:20", "5.0 km | 26:41 | 5:20 /km"], "unconfirmed"],
    ["a time axis that ends one digit off", [SUMMARY, "13:09 | 26:17 | 39:26 | 52:34"], "unconfirmed"],
    [
      "a distance axis that ends elsewhere",
      ["19.45 km | 2h 12m | 6:46 /km", "4.9 | 9.8 | 14.7 | 19.6"],
      "unconfirmed",
    ],
    ["a moving time with a misread hour", ["21.17 km | 7:00 /km | 1:28:26", "2:28:33"], "unconfirmed"],
    [
      "elapsed time and a lost moving time",
      ["Distance | Elapsed Time | Pace", SUMMARY, "Moving Time", "165"],
      "unconfirmed",
    ],
    [
      "a short labelled time without its colon",
      ["Distance | Moving Time | Pace", "1.5 km | 616 | 4:11 /km", "6:20"],
      "unconfirmed",
    ],
    [
      "a best pace whose label also means time",
      ["Idő | Legjobb tempó", "5m 6s | 04:59", "0,81 km | 9,6 km/h"],
      "unconfirmed",
    ],
    [
      "two starts, one with a letter in its year",
      ["17lug2O2607:15", "3 giu 2026, 06:33", SUMMARY],
      "several-runs",
    ],
    ["a ride's speed", ["24.54 km | 48:57 | 30.1 km/h"], "not-a-run"],
    ["a walk's title", ["Outdoor Walk", "5.20 km | 49:24 | 9:30 /km"], "not-a-run"],
    ["a day's steps", ["# 14,578", SUMMARY], "not-a-run"],
  ])("flags both figures with %s", (_description, rows, flag) => {
    expect(parseRows(rows)).toMatchObject({ distanceM: { flag }, durationS: { flag } });
  });

  test("flags a distance that could be kilometres or miles", () => {
    const reading = parseRows(["Distance | Time | Pace", "6.21 | 52:30 | 8:27"]);
    expect(reading).toMatchObject({ distanceM: { flag: "unit-unknown" }, durationS: { flag: null } });
  });

  test.each(["52u. 303%", "524 30%"])("reads and flags %j, a time in an unrecognised script", (time) => {
    const { durationS } = parseRows([`10.00 km | ${time} | 5:15 /km`]);
    expect(durationS).toMatchObject({ value: 3150, flag: "unconfirmed" });
  });

  test.each(["0:52:91", "52 min 91 s"])("leaves %j blank instead of dropping its seconds", (time) => {
    expect(parseRows([`10.00 km | ${time} | 5:15 /km`]).durationS.value).toBeNull();
  });

  test("keeps a distance that a stray heading marks as a total when the pace fits it", () => {
    const { distanceM } = parseRows(["00:52:30", "All", "10.00 km | 5:15 /km"]);
    expect(distanceM).toMatchObject({ value: 10_000, flag: "several-runs" });
  });

  test("flags the unit when only the date shows that the app is in English", () => {
    const reading = parseRows(["January 3, 2027 at 7:05 PM", "6.21 | 42:45 | 6:53"]);
    expect(reading.distanceM.flag).toBe("unit-unknown");
  });

  test("leaves a missing time blank instead of deriving it from the pace", () => {
    expect(parseRows(["10.00 km | 5:15 /km"])).toMatchObject({
      distanceM: { value: 10_000, flag: "unconfirmed" },
      durationS: { value: null, flag: "unreadable" },
    });
  });

  test("flags whatever it reads from arbitrary text", () => {
    const rows = fc.array(
      fc.string({ unit: fc.constantFrom(..."0123456789:.,'\"/- |kmih年月日"), maxLength: 24 }),
    );
    fc.assert(
      fc.property(rows, (texts) => {
        expect(parseRows(texts).distanceM.flag).not.toBeNull();
      }),
      { seed: 1, numRuns: 300, examples: [[[]]] },
    );
  });
});
