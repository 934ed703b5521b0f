// The part of a source picture that fills the 9:16 frame, and where its points land in the output.
import { clamp, type Point, type Rectangle, type Size } from "@kilosnap/core/math";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";

export const FRAME_CENTER: Point = { x: 0.5, y: 0.5 };

/**
 * The crop in upright source pixels, exactly as rendered: even in size and kept inside the picture.
 * `center` is in fractions of the source.
 */
export function getCropRectangle(source: Size, center: Point = FRAME_CENTER, zoom = 1): Rectangle {
  const scale =
    Math.min(source.width / REEL_FORMAT.width, source.height / REEL_FORMAT.height) / Math.max(1, zoom);
  const getSide = (outputSide: number, sourceSide: number) =>
    2 * clamp(Math.round((outputSide * scale) / 2), 1, sourceSide >> 1);
  const width = getSide(REEL_FORMAT.width, source.width);
  const height = getSide(REEL_FORMAT.height, source.height);
  return {
    x: clamp(Math.round(center.x * source.width - width / 2), 0, source.width - width),
    y: clamp(Math.round(center.y * source.height - height / 2), 0, source.height - height),
    width,
    height,
  };
}

/** Maps a point in upright source pixels to output pixels. */
export function mapToOutput(point: Point, crop: Rectangle): Point {
  return {
    x: ((point.x - crop.x) * REEL_FORMAT.width) / crop.width,
    y: ((point.y - crop.y) * REEL_FORMAT.height) / crop.height,
  };
}
