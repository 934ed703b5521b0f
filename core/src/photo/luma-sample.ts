// A tiny greyscale copy of a picture, and statistics over its regions.
import { clamp, type Rectangle, type Size } from "../math";

export interface LumaSample extends Size {
  /** Gamma-encoded brightness from 0 to 255, row by row. */
  values: Uint8Array;
}

export interface RegionStatistics {
  meanLuma: number;
  lumaDeviation: number;
  /** Root mean square of the differences between neighbouring pixels, so one sharp subject outweighs grain. */
  edgeStrength: number;
}

export const WHOLE_AREA: Rectangle = { x: 0, y: 0, width: 1, height: 1 };

export function createLumaSample(rgba: Uint8Array, { width, height }: Size): LumaSample {
  const values = Uint8Array.from({ length: width * height }, (_, index) => {
    const [red = 0, green = 0, blue = 0] = rgba.subarray(index * 4, index * 4 + 3);
    return Math.round(0.299 * red + 0.587 * green + 0.114 * blue);
  });
  return { width, height, values };
}

function getPixelRange(start: number, length: number, pixelCount: number): [first: number, last: number] {
  const first = clamp(Math.round(start * pixelCount), 0, pixelCount - 1);
  return [first, clamp(Math.round((start + length) * pixelCount) - 1, first, pixelCount - 1)];
}

/** `region` is in fractions of the sample; the part outside it is ignored. */
export function measureRegion({ width, height, values }: LumaSample, region: Rectangle): RegionStatistics {
  const [left, right] = getPixelRange(region.x, region.width, width);
  const [top, bottom] = getPixelRange(region.y, region.height, height);
  const getLuma = (x: number, y: number) => values[Math.min(y, bottom) * width + Math.min(x, right)] ?? 0;

  let lumaSum = 0;
  let squaredLumaSum = 0;
  let squaredEdgeSum = 0;
  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      const luma = getLuma(x, y);
      lumaSum += luma;
      squaredLumaSum += luma ** 2;
      squaredEdgeSum += (getLuma(x + 1, y) - luma) ** 2 + (getLuma(x, y + 1) - luma) ** 2;
    }
  }

  const pixelCount = (right - left + 1) * (bottom - top + 1);
  const meanLuma = lumaSum / pixelCount;
  return {
    meanLuma,
    lumaDeviation: Math.sqrt(Math.max(0, squaredLumaSum / pixelCount - meanLuma ** 2)),
    edgeStrength: Math.sqrt(squaredEdgeSum / pixelCount),
  };
}
