// Where the Shoe Aura reel turns, how its crop follows the shoe, and where its stats go.
import type { Point } from "@kilosnap/core/math";
import { getStatsRectangle } from "@kilosnap/core/reels/stats-placement";
import { getCropRectangle } from "@kilosnap/server/render/framing";
import { FRAME_DURATION_MS } from "@kilosnap/server/render/timing";
import { planCropCenters } from "@kilosnap/server/templates/aura/follow-crop";
import { chooseKeyFrames } from "@kilosnap/server/templates/aura/key-frames";
import { interpolateShoe } from "@kilosnap/server/templates/aura/shoe-path";
import { listSubjectAreas } from "@kilosnap/server/templates/aura/subject-areas";
import { buildTimeline } from "@kilosnap/server/templates/aura/timeline";
import { createPlane } from "@kilosnap/server/vision/throw/plane";
import type { ShoeCutout, TrackedThrow } from "@kilosnap/server/vision/throw/tracked-throw";
import { describe, expect, test } from "vitest";
import { getItem } from "../../support/decode";

const SIZE = { width: 1280, height: 720 };
const SHOE_LENGTH = 80;
const CUTOUT: ShoeCutout = {
  patch: { x: 0, y: 0, width: 1, height: 1, data: new Uint8Array(3) },
  background: new Uint8Array(3),
  matte: createPlane({ width: 1, height: 1 }),
  area: 2000,
  angle: 0,
};

/** `velocity` is in pixels per frame. */
function createThrow(velocity: Point): TrackedThrow {
  const frames = Array.from({ length: 32 }, (_, index) => {
    const x = 300 + velocity.x * index;
    const y = 480 + velocity.y * index + 1.5 * index ** 2;
    const cutout = x < SIZE.width && y > 0 ? CUTOUT : undefined;
    return { timeMs: 2000 + index * FRAME_DURATION_MS, x, y, length: SHOE_LENGTH, cutout };
  });
  return { size: SIZE, frames };
}

describe("the turn", () => {
  test("of a vertical throw is near its top", () => {
    const trackedThrow = createThrow({ x: 0, y: -42 });
    const topY = Math.min(...trackedThrow.frames.map(({ y }) => y));

    expect(chooseKeyFrames(trackedThrow).turnFrame.y - topY).toBeLessThan(SHOE_LENGTH / 2);
  });

  test("of a shoe that leaves the picture is just inside the edge", () => {
    const clearance = SIZE.width - chooseKeyFrames(createThrow({ x: 45, y: -42 })).turnFrame.x;

    expect(clearance).toBeGreaterThan(SHOE_LENGTH);
    expect(clearance).toBeLessThan(3 * SHOE_LENGTH);
  });
});

describe("the crop of a landscape clip", () => {
  const trackedThrow = createThrow({ x: 40, y: -42 });
  const { sourceTimesMs } = buildTimeline(0, 2000, chooseKeyFrames(trackedThrow).turnFrame.timeMs);
  const crops = planCropCenters(trackedThrow, sourceTimesMs).map((center) => getCropRectangle(SIZE, center));

  test("keeps the whole shoe in view", () => {
    const clearances = crops.map((crop, index) => {
      const { x } = interpolateShoe(trackedThrow.frames, getItem(sourceTimesMs, index));
      return Math.min(x - crop.x, crop.x + crop.width - x);
    });

    expect(Math.min(...clearances)).toBeGreaterThan(SHOE_LENGTH / 2);
  });

  test("gathers speed gradually although the shoe starts at 40 pixels a frame", () => {
    const accelerations = crops
      .slice(2)
      .map((crop, index) => Math.abs(crop.x - 2 * getItem(crops, index + 1).x + getItem(crops, index).x));

    expect(Math.max(...accelerations)).toBeLessThanOrEqual(6);
  });
});

describe("the stats", () => {
  const placeStats = (center: Point, length: number, trailEndX = center.x) =>
    getStatsRectangle(
      { width: 600, height: 500 },
      {
        subjectAreas: listSubjectAreas({
          center,
          length,
          trail: [center, { x: trailEndX, y: center.y - 300 }],
        }),
      },
    );

  test("stay centred at the top when the thrower is below them", () => {
    expect(placeStats({ x: 500, y: 1400 }, 120)).toMatchObject({ x: 216, y: 270, height: 540 });
  });

  test("go to the left of a thrower whose shoe returns from the left", () => {
    const { x, width } = placeStats({ x: 450, y: 1200 }, 240, 0);

    expect(x + width).toBeLessThan(500);
  });

  test("go to the right of a thrower whose shoe returns from the right", () => {
    expect(placeStats({ x: 630, y: 1200 }, 240, 1080).x).toBeGreaterThan(580);
  });
});
