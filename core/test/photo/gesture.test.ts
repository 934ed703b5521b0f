// Dragging, pinching, rotating and snapping on the editor's canvas.
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { CENTERED_CROP } from "../../src/photo/frame";
import {
  applyGesture,
  findGestureTarget,
  getGuides,
  type GestureAnchor,
  type GestureTarget,
  type Touches,
} from "../../src/photo/gesture";
import { getHandlePosition } from "../../src/photo/hit-test";
import { getOverlayCenter, type Placement } from "../../src/photo/placement";
import { PROPERTY_OPTIONS } from "../overlay/support/fixtures";

const GEOMETRY = {
  frameSize: { width: 360, height: 360 },
  sceneSize: { width: 120, height: 60 },
  photoSize: { width: 4000, height: 2000 },
};
/** Centred at (90, 90), with its handle at (150, 120). */
const PLACEMENT: Placement = { x: 0.25, y: 0.25, scale: 1, rotation: 0 };

type Position = [x: number, y: number];

function createTouches([x, y]: Position, second?: Position): Touches {
  return { first: { x, y }, second: second && { x: second[0], y: second[1] } };
}

function createAnchor(target: GestureTarget, touches: Touches): GestureAnchor {
  return { target, touches, transform: { placement: PLACEMENT, crop: CENTERED_CROP } };
}

function performGesture(target: GestureTarget, from: Touches, to: Touches) {
  return applyGesture(createAnchor(target, from), to, GEOMETRY);
}

function expectPlacement(actual: Placement, [x, y]: Position, scale: number, rotation: number): void {
  expect(actual).toEqual({
    x: expect.closeTo(x / 360, 6),
    y: expect.closeTo(y / 360, 6),
    scale: expect.closeTo(scale, 6),
    rotation: expect.closeTo(rotation, 6),
  });
}

describe("the target", () => {
  test.each([
    ["the overlay under one finger", createTouches([60, 80]), "overlay"],
    ["the handle within its touch radius", createTouches([165, 135]), "handle"],
    ["the photo elsewhere", createTouches([300, 300]), "photo"],
    ["the overlay between two fingers", createTouches([90, 20], [90, 160]), "overlay"],
  ])("is %s", (_, touches, expectedTarget) => {
    expect(findGestureTarget(touches, PLACEMENT, GEOMETRY, true)).toBe(expectedTarget);
  });

  test("is never a hidden handle", () => {
    expect(findGestureTarget(createTouches([165, 135]), PLACEMENT, GEOMETRY, false)).toBe("photo");
  });
});

describe("the overlay", () => {
  test("follows a drag exactly", () => {
    const { placement } = performGesture("overlay", createTouches([60, 80]), createTouches([100, 240]));
    expectPlacement(placement, [130, 250], 1, 0);
  });

  test("stays under both fingers while they move, spread and turn", () => {
    const { placement } = performGesture(
      "overlay",
      createTouches([90, 90], [130, 90]),
      createTouches([250, 100], [250, 180]),
    );
    expectPlacement(placement, [250, 100], 2, 90);
  });

  test("resizes and rotates about its centre from the handle", () => {
    const { placement } = performGesture("handle", createTouches([150, 120]), createTouches([30, 210]));
    expectPlacement(placement, [90, 90], 2, 90);
  });

  test("snaps to a centre line within six points", () => {
    const { placement } = performGesture("overlay", createTouches([90, 90]), createTouches([185, 187]));
    expectPlacement(placement, [180, 187], 1, 0);
  });

  test("snaps to level", () => {
    const { placement } = performGesture(
      "overlay",
      createTouches([40, 90], [140, 90]),
      createTouches([40, 90], [140, 93]),
    );
    expect(placement.rotation).toBe(0);
  });

  test("can be dragged and resized again after any gesture", () => {
    const coordinate = fc.integer({ min: -2000, max: 2000 });
    const point = fc.record({ x: coordinate, y: coordinate });
    const touches = fc.record({ first: point, second: point });
    const property = fc.property(touches, touches, (from, to) => {
      const { placement } = performGesture("overlay", from, to);
      const center = getOverlayCenter(placement, GEOMETRY.frameSize);
      const handle = getHandlePosition(placement, GEOMETRY);
      expect([center.x, center.y, handle.x, handle.y].every((value) => value > 0 && value < 360)).toBe(true);
      expect(findGestureTarget({ first: center }, placement, GEOMETRY, true)).toBe("overlay");
      expect(findGestureTarget({ first: handle }, placement, GEOMETRY, true)).toBe("handle");
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 300 });
  });
});

describe("the photo", () => {
  test("follows a drag along the side that overflows the frame", () => {
    const { crop } = performGesture("photo", createTouches([300, 300]), createTouches([228, 200]));
    expect(crop).toEqual({ x: expect.closeTo(0.6), y: 0.5, zoom: 1 });
  });

  test("zooms about the point between the fingers", () => {
    const { crop } = performGesture(
      "photo",
      createTouches([160, 270], [200, 270]),
      createTouches([140, 270], [220, 270]),
    );
    expect(crop).toEqual({ x: 0.5, y: 0.625, zoom: 2 });
  });
});

describe("guides", () => {
  const centered = { ...PLACEMENT, x: 0.5 };

  test("show the centre line, and not level, during a drag", () => {
    const guides = getGuides(createAnchor("overlay", createTouches([90, 90])), centered);
    expect(guides).toEqual({ isCenteredX: true, isCenteredY: false, isLevel: false });
  });

  test("show level, and not the centre line, from the handle", () => {
    const guides = getGuides(createAnchor("handle", createTouches([150, 120])), centered);
    expect(guides).toEqual({ isCenteredX: false, isCenteredY: false, isLevel: true });
  });
});
