// Square crops of a frame around the shoe.
import { clamp, type Point } from "@kilosnap/core/math";
import type { RgbImage } from "../image";

/** `x` and `y` are the top-left corner in the frame, in whole pixels. */
export type Patch = RgbImage & Point;

/** Pixels outside `image` repeat its edge. */
export function cropPatch(image: RgbImage, center: Point, side: number): Patch {
  const x = Math.round(center.x - side / 2);
  const y = Math.round(center.y - side / 2);
  const data = new Uint8Array(3 * side * side);
  for (let row = 0; row < side; row++) {
    const rowStart = clamp(y + row, 0, image.height - 1) * image.width;
    for (let column = 0; column < side; column++) {
      const sourceOffset = 3 * (rowStart + clamp(x + column, 0, image.width - 1));
      const offset = 3 * (row * side + column);
      for (let channel = 0; channel < 3; channel++)
        data[offset + channel] = image.data[sourceOffset + channel] ?? 0;
    }
  }
  return { x, y, width: side, height: side, data };
}
