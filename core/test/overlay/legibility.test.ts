// Overlay text keeps the WCAG contrast ratio on snow and at night.
import { describe, expect, test } from "vitest";
import { lerp } from "../../src/math";
import { buildOverlayScene } from "../../src/overlay/build-scene";
import { chooseInk } from "../../src/overlay/ink";
import { overlayAccentSchema, overlayStyleSchema } from "../../src/overlay/options";
import type { Scene, Shape } from "../../src/overlay/scene";
import { createOptions, createRunStats } from "./support/fixtures";
import { containsPoint, flattenPath } from "./support/geometry";

const MIN_CONTRAST_RATIO = 4.5;

function blendShape(background: number[], { color, opacity = 1 }: Shape): number[] {
  return background.map((channel, index) =>
    lerp(channel, parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16), opacity),
  );
}

function getRelativeLuminance(channels: number[]): number {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function measureContrast({ shapes }: Scene, line: Shape, photoLuma: number): number {
  const [[point]] = flattenPath(line.path);
  const background = shapes
    .filter(({ text, strokeWidth }) => !text && !strokeWidth)
    .filter(({ path }) => flattenPath(path).some((polygon) => containsPoint(polygon, point)))
    .reduce(blendShape, [photoLuma, photoLuma, photoLuma]);
  const luminances = [background, blendShape(background, line)].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const CASES = overlayStyleSchema.options.flatMap((style) =>
  overlayAccentSchema.options.map((accent) => ({ style, accent })),
);

describe.each([
  { name: "on snow", photoLuma: 255 },
  { name: "at night", photoLuma: 0 },
])("$name", ({ photoLuma }) => {
  test.each(CASES)("$style in $accent is legible", ({ style, accent }) => {
    const scene = buildOverlayScene(
      createRunStats(),
      createOptions(style, { accent, ink: chooseInk(photoLuma) }),
    );
    for (const line of scene.shapes.filter(({ text }) => text)) {
      expect(measureContrast(scene, line, photoLuma), line.text).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    }
  });
});
