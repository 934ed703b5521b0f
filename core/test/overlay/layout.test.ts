// Every style lays out cleanly for any run, unit and set of fields.
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { buildOverlayScene } from "../../src/overlay/build-scene";
import { overlayStyleSchema, type OverlayOptions } from "../../src/overlay/options";
import type { Scene } from "../../src/overlay/scene";
import { formatDistance, formatDuration, formatPace } from "../../src/runs/format";
import type { RunStats } from "../../src/runs/run";
import {
  createOptions,
  createOptionsArbitrary,
  EXTREME_RUNS,
  getSceneText,
  PROPERTY_OPTIONS,
  runArbitrary,
} from "./support/fixtures";
import { containsPoint, flattenPath, getBox, hasOverlap } from "./support/geometry";

function listTextContours({ shapes }: Scene) {
  return shapes.filter(({ text }) => text).map(({ text, path }) => ({ text, contours: flattenPath(path) }));
}

describe.each(overlayStyleSchema.options)("%s", (style) => {
  function assertProperty(check: (scene: Scene, run: RunStats, options: OverlayOptions) => void): void {
    const property = fc.property(runArbitrary, createOptionsArbitrary(style), (run, options) => {
      check(buildOverlayScene(run, options), run, options);
    });
    fc.assert(property, {
      ...PROPERTY_OPTIONS,
      examples: EXTREME_RUNS.map((run) => [run, createOptions(style)]),
    });
  }

  test("keeps every shape inside the scene", () => {
    assertProperty(({ width, height, shapes }) => {
      // Of a shadow's strokes, which share one path, the last is the widest.
      const strokeWidths = new Map(shapes.map(({ path, strokeWidth = 0 }) => [path, strokeWidth]));
      for (const [path, strokeWidth] of strokeWidths) {
        const { left, top, right, bottom } = getBox(flattenPath(path).flat());
        expect(Math.min(left, top, width - right, height - bottom)).toBeGreaterThanOrEqual(strokeWidth / 2);
      }
    });
  });

  test("overlaps no line of text with another", () => {
    assertProperty((scene) => {
      const glyphs = listTextContours(scene).flatMap((line) =>
        line.contours.map((contour) => ({ line, box: getBox(contour) })),
      );
      const overlapping = glyphs.filter((glyph) =>
        glyphs.some((other) => other.line !== glyph.line && hasOverlap(glyph.box, other.box)),
      );
      expect(overlapping.map(({ line }) => line.text)).toEqual([]);
    });
  });

  test("crosses no edge of a card, band or bar with text", () => {
    assertProperty((scene) => {
      const surfaces = scene.shapes
        .filter(({ text, strokeWidth }) => !text && !strokeWidth)
        .flatMap(({ path }) => flattenPath(path));
      for (const { text, contours } of listTextContours(scene)) {
        const points = contours.flat().filter((_, index) => index % 8 === 0);
        const lineBox = getBox(points);
        for (const surface of surfaces.filter((polygon) => hasOverlap(getBox(polygon), lineBox))) {
          const insideCount = points.filter((point) => containsPoint(surface, point)).length;
          expect([0, points.length], text).toContain(insideCount);
        }
      }
    });
  });

  test("shows each enabled figure as the screens format it", () => {
    assertProperty((scene, run, { fields, unit }) => {
      const text = getSceneText(scene);
      if (fields.distance) expect(text).toContain(formatDistance(run.distanceM, unit));
      if (fields.time) expect(text).toContain(formatDuration(run.durationS));
      if (fields.pace) expect(text).toContain(formatPace(run, unit));
    });
  });

  test("has the same size at every progress", () => {
    assertProperty(({ width, height }, run, options) => {
      expect(buildOverlayScene(run, options, 0)).toMatchObject({ width, height });
      expect(buildOverlayScene(run, options, 0.37)).toMatchObject({ width, height });
    });
  });
});
