// What an overlay says, and how it counts up.
import { describe, expect, test } from "vitest";
import { buildOverlayScene, listAvailableStyles } from "../../src/overlay/build-scene";
import { ALL_OVERLAY_FIELDS, overlayStyleSchema } from "../../src/overlay/options";
import { ACCENT_PALETTES } from "../../src/overlay/palette";
import { measureText } from "../../src/overlay/text";
import { createOptions, createRunStats, getSceneText } from "./support/fixtures";
import { flattenPath, getBox } from "./support/geometry";

const run = createRunStats();
const runWithoutSplits = { ...run, splits: [] };

describe.each(overlayStyleSchema.options)("%s", (style) => {
  test.each([
    ["distance", /10\.00/],
    ["time", /52:30/],
    ["pace", /5:15/],
    ["date", /JAN|07:/],
  ])("leaves out a disabled %s", (field, pattern) => {
    const options = createOptions(style, { fields: { ...ALL_OVERLAY_FIELDS, [field]: false } });
    expect(getSceneText(buildOverlayScene(run, createOptions(style)))).toMatch(pattern);
    expect(getSceneText(buildOverlayScene(run, options))).not.toMatch(pattern);
  });
});

test("shows the date in the run's own time zone", () => {
  const scene = buildOverlayScene({ ...run, startAt: "2027-01-03T06:30:00+09:00" }, createOptions("numbers"));
  expect(getSceneText(scene)).toContain("SUN 3 JAN · 06:30");
});

describe("splits", () => {
  function measureFastestBarHeight(progress: number): number {
    const { shapes } = buildOverlayScene(run, createOptions("splits"), progress);
    const [bar] = shapes.filter(({ text, color }) => !text && color === ACCENT_PALETTES.volt.onDark);
    const { top, bottom } = getBox(flattenPath(bar.path).flat());
    return bottom - top;
  }

  test("is offered only for a run with measured splits", () => {
    expect(listAvailableStyles(run)).toContain("splits");
    expect(listAvailableStyles(runWithoutSplits)).not.toContain("splits");
  });

  test("is drawn as numbers for a run without measured splits", () => {
    const expectedScene = buildOverlayScene(runWithoutSplits, createOptions("numbers"));
    expect(buildOverlayScene(runWithoutSplits, createOptions("splits"))).toEqual(expectedScene);
  });

  test("says that its bars are per km when the totals are in miles", () => {
    const text = getSceneText(buildOverlayScene(run, createOptions("splits", { unit: "mi" })));
    expect(text.split("\n")).toEqual(
      expect.arrayContaining(["6.21 MI", "SPLITS PER KM", "FASTEST KM 1 · 5:02"]),
    );
  });

  test("grows its bars with progress", () => {
    expect(measureFastestBarHeight(0)).toBeLessThan(measureFastestBarHeight(0.2));
    expect(measureFastestBarHeight(0.2)).toBeLessThan(measureFastestBarHeight(1));
  });
});

describe("counting up", () => {
  const buildNumbers = (progress: number) => buildOverlayScene(run, createOptions("numbers"), progress);

  function getHeadlineRight(progress: number): number {
    const [headline] = buildNumbers(progress).shapes.filter(({ text }) => text?.endsWith(" KM"));
    return getBox(flattenPath(headline.path).flat()).right;
  }

  test("pads the partial figures to the final number of digits", () => {
    expect(getSceneText(buildNumbers(0.1)).split("\n")).toEqual(
      expect.arrayContaining(["01.00 KM", "05:15"]),
    );
  });

  test.each([0, 0.111, 0.888])("does not move the unit at progress %d", (progress) => {
    expect(getHeadlineRight(progress)).toBeCloseTo(getHeadlineRight(1), 1);
  });
});

describe("text", () => {
  const measureWidth = (text: string) => measureText([{ text, font: "figure", size: 100 }]);

  test("applies kerning", () => {
    expect(measureWidth("PA")).toBeLessThan(measureWidth("P") + measureWidth("A") - 1);
  });

  test("names a character that the glyph table lacks", () => {
    expect(() => measureWidth("é")).toThrow('character "é"');
  });
});
