// Merging a scene's text leaves its picture unchanged.
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { buildOverlayScene } from "../../src/overlay/build-scene";
import { overlayStyleSchema } from "../../src/overlay/options";
import { mergeTextShapes, type Scene } from "../../src/overlay/scene";
import { createOptions, createRunStats } from "./support/fixtures";

function rasteriseScene({ width, height, shapes }: Scene): Promise<Buffer> {
  const paths = shapes.map(({ path, color, opacity = 1, strokeWidth }) => {
    const paint = strokeWidth
      ? `fill="none" stroke="${color}" stroke-width="${strokeWidth}"`
      : `fill="${color}"`;
    return `<path d="${path}" opacity="${opacity}" ${paint}/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${paths.join("")}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: "gray" }).raw().toBuffer();
}

describe.each(overlayStyleSchema.options)("%s", (style) => {
  const scene = buildOverlayScene(createRunStats(), createOptions(style));
  const shapes = mergeTextShapes(scene.shapes);

  test("has fewer shapes once its text is merged", () => {
    expect(shapes.length).toBeLessThan(scene.shapes.length);
  });

  test("paints the same pixels once its text is merged", async () => {
    const [actual, expected] = await Promise.all([
      rasteriseScene({ ...scene, shapes }),
      rasteriseScene(scene),
    ]);
    // Antialiased edges differ by a few of 255 levels.
    expect(actual.filter((level, index) => Math.abs(level - expected[index]) > 5)).toHaveLength(0);
  });
});
