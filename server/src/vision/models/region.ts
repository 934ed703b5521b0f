// A rotated rectangle of an image, and its resampling into a model's square input.
import type { Point, Size } from "@kilosnap/core/math";
import type { RgbImage } from "../image";

/** In pixels of the image. `rotation` is clockwise, in radians, about `center`. */
export interface Region extends Size {
  center: Point;
  rotation: number;
}

/** The values that black and white map to. */
export type ValueRange = readonly [black: number, white: number];

/** Converts `position`, in fractions of `region`, to pixels of the image. */
export function mapRegionToImage(region: Region, position: Point): Point {
  const offsetX = (position.x - 0.5) * region.width;
  const offsetY = (position.y - 0.5) * region.height;
  const cosine = Math.cos(region.rotation);
  const sine = Math.sin(region.rotation);
  return {
    x: region.center.x + offsetX * cosine - offsetY * sine,
    y: region.center.y + offsetX * sine + offsetY * cosine,
  };
}

/** Bilinear resampling of `region` to `side × side` RGB values. Pixels outside `image` are black. */
export function sampleRegion(image: RgbImage, region: Region, side: number, [black, white]: ValueRange) {
  const { data, width, height } = image;
  const values = new Float32Array(side * side * 3).fill(black);
  const gain = (white - black) / 255;
  const rowStride = width * 3;
  const origin = mapRegionToImage(region, { x: 0.5 / side, y: 0.5 / side });
  const cosine = Math.cos(region.rotation) / side;
  const sine = Math.sin(region.rotation) / side;

  for (let row = 0; row < side; row++) {
    for (let column = 0; column < side; column++) {
      const x = origin.x + column * region.width * cosine - row * region.height * sine;
      const y = origin.y + column * region.width * sine + row * region.height * cosine;
      if (x < 0 || y < 0 || x > width || y > height) continue;

      const left = Math.min(Math.trunc(x - 0.5), width - 2);
      const top = Math.min(Math.trunc(y - 0.5), height - 2);
      const rightWeight = x - 0.5 - left;
      const bottomWeight = y - 0.5 - top;
      for (let channel = 0; channel < 3; channel++) {
        const topIndex = top * rowStride + left * 3 + channel;
        const bottomIndex = topIndex + rowStride;
        const upper = (data[topIndex] ?? 0) * (1 - rightWeight) + (data[topIndex + 3] ?? 0) * rightWeight;
        const lower =
          (data[bottomIndex] ?? 0) * (1 - rightWeight) + (data[bottomIndex + 3] ?? 0) * rightWeight;
        values[(row * side + column) * 3 + channel] = black + gain * (upper + (lower - upper) * bottomWeight);
      }
    }
  }
  return values;
}
