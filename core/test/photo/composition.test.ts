// Automatic placement and ink, and how later changes affect them.
import { describe, expect, test } from "vitest";
import { buildOverlayScene } from "../../src/overlay/build-scene";
import { overlayStyleSchema } from "../../src/overlay/options";
import {
  createComposition,
  updateComposition,
  type Composition,
  type CompositionSource,
} from "../../src/photo/composition";
import { getAspectRatio } from "../../src/photo/frame";
import { getOverlayBounds } from "../../src/photo/placement";
import { createPhotoSample } from "../../src/photo/sample";
import { createRandom } from "../../src/random";
import { createOptions, createRunStats } from "../overlay/support/fixtures";

const SAMPLE_SIZE = { width: 36, height: 48 };
const TOLERANCE = 1e-9;

/** `getColor` maps a position in fractions of the photo, and a noise value, to a grey level or RGB triple. */
function createSource(
  getColor: (x: number, y: number, noise: number) => number | number[],
): CompositionSource {
  const { width, height } = SAMPLE_SIZE;
  const random = createRandom(1);
  const pixels = Array.from({ length: width * height }, (_, index) => {
    const color = getColor((index % width) / width, Math.floor(index / width) / height, random() * 255);
    return typeof color === "number" ? [color, color, color, 255] : [...color, 255];
  });
  const sample = createPhotoSample(Uint8Array.from(pixels.flat()), SAMPLE_SIZE);
  return { run: createRunStats(), photo: { width: 3024, height: 4032 }, sample };
}

function getEdges({ run, photo }: CompositionSource, { placement, overlay, frame }: Composition) {
  const frameSize = { width: getAspectRatio(frame, photo), height: 1 };
  const { x, y, width, height } = getOverlayBounds(placement, buildOverlayScene(run, overlay), frameSize);
  return { left: x / frameSize.width, right: (x + width) / frameSize.width, top: y, bottom: y + height };
}

const numbers = createOptions("numbers");
const darkSkyOverSnow = createSource((_, y) => (y < 0.5 ? 10 : 245));

describe("a new composition", () => {
  test("starts in a calm sky", () => {
    const source = createSource((_, y, noise) => (y < 0.4 ? 120 : noise));
    expect(getEdges(source, createComposition(source, numbers)).bottom).toBeLessThan(0.41);
  });

  test("prefers a graded sky to plain ground", () => {
    const source = createSource((_, y) => (y < 0.5 ? [40 + 400 * y, 50 + 200 * y, 110] : 30));
    expect(getEdges(source, createComposition(source, numbers)).bottom).toBeLessThan(0.5);
  });

  test("starts on calm ground", () => {
    const source = createSource((_, y, noise) => (y > 0.6 ? 120 : noise));
    expect(getEdges(source, createComposition(source, numbers)).top).toBeGreaterThan(0.6);
  });

  test.each([
    ["darker than", 20],
    ["as bright as", [255, 74, 74]],
  ])("avoids a small subject that is %s its plain background", (_, subjectColor) => {
    const source = createSource((x, y) => (Math.hypot(x - 0.2, y - 0.15) < 0.05 ? subjectColor : 128));
    const { left, top } = getEdges(source, createComposition(source, numbers));
    expect(left > 0.24 || top > 0.2).toBe(true);
  });

  test.each([
    ["dark", 245],
    ["light", 10],
  ])("has %s ink on luma %i", (expectedInk, luma) => {
    const source = createSource(() => luma);
    expect(createComposition(source, numbers).overlay.ink).toBe(expectedInk);
  });

  test("replaces a remembered splits style when the run has no splits", () => {
    const source = { ...darkSkyOverSnow, run: { ...createRunStats(), splits: [] } };
    expect(createComposition(source, createOptions("splits")).overlay.style).toBe("numbers");
  });

  test.each(overlayStyleSchema.options)("fits %s for the longest run inside the frame", (style) => {
    const source = { ...darkSkyOverSnow, run: createRunStats(500_000, 48 * 3600) };
    const { left, right } = getEdges(source, createComposition(source, createOptions(style)));
    expect(left).toBeGreaterThan(0);
    expect(right).toBeLessThan(1);
  });
});

describe("a change", () => {
  const source = darkSkyOverSnow;
  const initial = createComposition(source, numbers);
  const placementOnSnow = { x: 0.5, y: 0.8, scale: 0.6, rotation: 20 };
  const moved = updateComposition(source, initial, { placement: placementOnSnow });

  test("to 9:16 keeps the overlay out of Instagram's covered zones", () => {
    const { top, bottom } = getEdges(source, updateComposition(source, initial, { frame: "9:16" }));
    expect(top).toBeGreaterThan(0.14 - TOLERANCE);
    expect(bottom).toBeLessThan(0.8 + TOLERANCE);
  });

  test("of position chooses the ink again", () => {
    expect([initial.overlay.ink, moved.overlay.ink]).toEqual(["light", "dark"]);
  });

  test("of position keeps an ink that the runner chose", () => {
    const withLightInk = updateComposition(source, moved, { overlay: { ...moved.overlay, ink: "light" } });
    const next = updateComposition(source, withLightInk, { placement: { ...placementOnSnow, x: 0.4 } });
    expect(next.overlay.ink).toBe("light");
  });

  test("of style keeps a placement that the runner chose", () => {
    const next = updateComposition(source, moved, { overlay: { ...moved.overlay, style: "ticket" } });
    expect(next.placement).toEqual(placementOnSnow);
  });

  test("to a wider style moves the overlay back inside the frame", () => {
    const atEdge = updateComposition(source, initial, {
      placement: { x: 0.3, y: 0.3, scale: 1, rotation: 0 },
    });
    const next = updateComposition(source, atEdge, { overlay: { ...atEdge.overlay, style: "ticket" } });
    expect(getEdges(source, next).left).toBeCloseTo(0);
  });
});
