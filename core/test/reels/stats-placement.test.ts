// The stats stay inside the safe zone and off the subject.
import fc from "fast-check";
import { expect, test } from "vitest";
import { getIntersectionArea } from "../../src/math";
import { getFaceBand, getStatsRectangle, REEL_SAFE_ZONE } from "../../src/reels/stats-placement";

const SCENE_SIZE = { width: 200, height: 135 };

test("without a subject, the stats are centred at the top at full size", () => {
  expect(getStatsRectangle(SCENE_SIZE)).toEqual({ x: 140, y: 270, width: 800, height: 540 });
});

test("the stats move below a high face at full size", () => {
  expect(getStatsRectangle(SCENE_SIZE, { subjectAreas: [getFaceBand(450)] })).toMatchObject({
    y: 668,
    width: 800,
  });
});

test.each([100, 400, 600, 700, 740, 800, 900, 1200])("a face at row %i stays uncovered", (faceY) => {
  const face = getFaceBand(faceY);
  expect(getIntersectionArea(getStatsRectangle(SCENE_SIZE, { subjectAreas: [face] }), face)).toBe(0);
});

test("the stats shrink into the corner beside a subject that fills the zone's height", () => {
  const subject = { x: 600, y: 0, width: 400, height: 1920 };
  expect(getStatsRectangle(SCENE_SIZE, { subjectAreas: [subject] })).toEqual({
    x: 66,
    y: 270,
    width: 480,
    height: 324,
  });
});

test.each([
  { position: "top", faceY: 450, expectedY: 270 },
  { position: "middle", faceY: 1000, expectedY: 668 },
] as const)("a chosen position, $position, holds even over a face", ({ position, faceY, expectedY }) => {
  expect(getStatsRectangle(SCENE_SIZE, { position, subjectAreas: [getFaceBand(faceY)] }).y).toBe(expectedY);
});

test("no subject moves the stats out of the safe zone", () => {
  const side = fc.integer({ min: 0, max: 1920 });
  const subjects = fc.array(fc.record({ x: side, y: side, width: side, height: side }), { maxLength: 3 });
  const property = fc.property(subjects, (subjectAreas) => {
    const stats = getStatsRectangle(SCENE_SIZE, { subjectAreas });
    expect(getIntersectionArea(stats, REEL_SAFE_ZONE)).toBeCloseTo(stats.width * stats.height);
  });
  fc.assert(property, { seed: 20270109 });
});
