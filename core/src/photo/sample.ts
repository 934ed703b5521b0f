// A tiny YCbCr copy of a picture, and statistics over its regions.
import { clamp, type Rectangle, type Size } from "../math";

/** One channel of a picture, row by row. */
export interface Plane extends Size {
  values: Float32Array;
}

export interface PhotoSample {
  /** Gamma-encoded brightness from 0 to 255. */
  luma: Plane;
  blueChroma: Plane;
  redChroma: Plane;
}

export interface RegionStatistics {
  mean: number;
  deviation: number;
  /** Root mean square of the second differences: 0 on a smooth gradient, and high at the outline of a subject. */
  edgeStrength: number;
}

export const WHOLE_AREA: Rectangle = { x: 0, y: 0, width: 1, height: 1 };

export function createPhotoSample(rgba: Uint8Array, { width, height }: Size): PhotoSample {
  function createPlane(redWeight: number, greenWeight: number, blueWeight: number): Plane {
    const values = Float32Array.from({ length: width * height }, (_, index) => {
      const getChannel = (offset: number) => rgba[index * 4 + offset] ?? 0;
      return redWeight * getChannel(0) + greenWeight * getChannel(1) + blueWeight * getChannel(2);
    });
    return { width, height, values };
  }

  return {
    luma: createPlane(0.299, 0.587, 0.114),
    blueChroma: createPlane(-0.169, -0.331, 0.5),
    redChroma: createPlane(0.5, -0.419, -0.081),
  };
}

function getPixelRange(start: number, length: number, pixelCount: number): [first: number, last: number] {
  const first = clamp(Math.round(start * pixelCount), 0, pixelCount - 1);
  return [first, clamp(Math.round((start + length) * pixelCount) - 1, first, pixelCount - 1)];
}

/** `region` is in fractions of the plane; the part outside it is ignored. */
export function measureRegion({ width, height, values }: Plane, region: Rectangle): RegionStatistics {
  const [left, right] = getPixelRange(region.x, region.width, width);
  const [top, bottom] = getPixelRange(region.y, region.height, height);
  const getValue = (x: number, y: number) =>
    values[clamp(y, 0, height - 1) * width + clamp(x, 0, width - 1)] ?? 0;

  let sum = 0;
  let squaredSum = 0;
  let squaredEdgeSum = 0;
  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      const value = getValue(x, y);
      sum += value;
      squaredSum += value ** 2;
      squaredEdgeSum += (getValue(x - 1, y) - 2 * value + getValue(x + 1, y)) ** 2;
      squaredEdgeSum += (getValue(x, y - 1) - 2 * value + getValue(x, y + 1)) ** 2;
    }
  }

  const pixelCount = (right - left + 1) * (bottom - top + 1);
  const mean = sum / pixelCount;
  return {
    mean,
    deviation: Math.sqrt(Math.max(0, squaredSum / pixelCount - mean ** 2)),
    edgeStrength: Math.sqrt(squaredEdgeSum / pixelCount),
  };
}
