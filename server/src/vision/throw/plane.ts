// Single-channel floating-point images and the filters that work on them.
import { clamp, type Size } from "@kilosnap/core/math";

export interface Plane extends Size {
  data: Float32Array;
}

export function createPlane({ width, height }: Size): Plane {
  return { width, height, data: new Float32Array(width * height) };
}

/** Bilinear; coordinates outside the plane take the nearest edge value. */
export function samplePlane({ width, height, data }: Plane, x: number, y: number): number {
  const clampedX = clamp(x, 0, width - 1.001);
  const clampedY = clamp(y, 0, height - 1.001);
  const column = clampedX | 0;
  const row = clampedY | 0;
  const weightX = clampedX - column;
  const index = row * width + column;
  const top = (data[index] ?? 0) * (1 - weightX) + (data[index + 1] ?? 0) * weightX;
  const bottom = (data[index + width] ?? 0) * (1 - weightX) + (data[index + width + 1] ?? 0) * weightX;
  return top + (bottom - top) * (clampedY - row);
}

export function halvePlane({ width, height, data }: Plane): Plane {
  const result = createPlane({ width: width >> 1, height: height >> 1 });
  for (let y = 0; y < result.height; y++) {
    for (let x = 0; x < result.width; x++) {
      const index = 2 * (y * width + x);
      const sum =
        (data[index] ?? 0) +
        (data[index + 1] ?? 0) +
        (data[index + width] ?? 0) +
        (data[index + width + 1] ?? 0);
      result.data[y * result.width + x] = sum / 4;
    }
  }
  return result;
}

function blurRowsAndTranspose({ width, height, data }: Plane, radius: number): Plane {
  const result = createPlane({ width: height, height: width });
  for (let y = 0; y < height; y++) {
    const rowStart = y * width;
    let sum = 0;
    for (let x = -radius; x <= radius; x++) sum += data[rowStart + clamp(x, 0, width - 1)] ?? 0;
    for (let x = 0; x < width; x++) {
      result.data[x * height + y] = sum / (2 * radius + 1);
      sum +=
        (data[rowStart + Math.min(x + radius + 1, width - 1)] ?? 0) -
        (data[rowStart + Math.max(x - radius, 0)] ?? 0);
    }
  }
  return result;
}

/** Box blur with an integer `radius`. */
export function blurPlane(plane: Plane, radius: number): Plane {
  return blurRowsAndTranspose(blurRowsAndTranspose(plane, radius), radius);
}

function dilateRowsAndTranspose({ width, height, data }: Plane, radius: number): Plane {
  const result = createPlane({ width: height, height: width });
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const lastColumn = Math.min(x + radius, width - 1);
      let maximum = 0;
      for (let column = Math.max(x - radius, 0); column <= lastColumn; column++) {
        const value = data[y * width + column] ?? 0;
        if (value > maximum) maximum = value;
      }
      result.data[x * height + y] = maximum;
    }
  }
  return result;
}

/** Maximum filter over non-negative values, with an integer `radius`. */
export function dilatePlane(plane: Plane, radius: number): Plane {
  return dilateRowsAndTranspose(dilateRowsAndTranspose(plane, radius), radius);
}

export function thresholdPlane(plane: Plane, threshold: number): Plane {
  const result = createPlane(plane);
  for (let index = 0; index < plane.data.length; index++) {
    if ((plane.data[index] ?? 0) > threshold) result.data[index] = 1;
  }
  return result;
}
