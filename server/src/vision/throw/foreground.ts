// Measures how fully each pixel of a patch is covered by something that is not the background.
import type { Size } from "@kilosnap/core/math";
import type { Patch } from "./patch";
import { blurPlane, createPlane, dilatePlane, type Plane } from "./plane";
import { getQuantile } from "./quantile";

const MIN_THRESHOLD = 13;
const NOISE_MULTIPLIER = 2.5;
const NOISE_SAMPLE_STRIDE = 37;
/** The share of the background's local contrast that imperfect alignment can explain. */
const EDGE_TOLERANCE = 0.3;
/** A blurred edge is half covered where its difference is about half of that just inside it. */
const EDGE_LEVEL = 0.42;

function measureDifference(patch: Patch, background: Uint8Array, frameSize: Size): Plane {
  const difference = createPlane(patch);
  const stride = 3 * patch.width;
  const endRow = Math.min(patch.height - 1, frameSize.height - patch.y);
  const endColumn = Math.min(patch.width - 1, frameSize.width - patch.x);
  for (let row = Math.max(1, -patch.y); row < endRow; row++) {
    for (let column = Math.max(1, -patch.x); column < endColumn; column++) {
      const offset = row * stride + 3 * column;
      const red = (patch.data[offset] ?? 0) - (background[offset] ?? 0);
      const green = (patch.data[offset + 1] ?? 0) - (background[offset + 1] ?? 0);
      const blue = (patch.data[offset + 2] ?? 0) - (background[offset + 2] ?? 0);
      const contrast =
        Math.abs((background[offset + 4] ?? 0) - (background[offset - 2] ?? 0)) +
        Math.abs((background[offset + 1 + stride] ?? 0) - (background[offset + 1 - stride] ?? 0));
      const distance = Math.sqrt(red * red + green * green + blue * blue);
      difference.data[row * patch.width + column] = Math.max(0, distance - EDGE_TOLERANCE * contrast);
    }
  }
  return difference;
}

function estimateNoise({ data }: Plane): number {
  const sampleCount = Math.floor(data.length / NOISE_SAMPLE_STRIDE);
  return getQuantile(
    Array.from({ length: sampleCount }, (_, index) => data[index * NOISE_SAMPLE_STRIDE] ?? 0),
    0.4,
  );
}

/** Values are in [0, 1] and cross 0.5 at an object's outline. `edgeWidth` is the expected blur in pixels. */
export function measureForeground(
  patch: Patch,
  background: Uint8Array,
  frameSize: Size,
  edgeWidth: number,
): Plane {
  const foreground = blurPlane(measureDifference(patch, background, frameSize), 1);
  const peaks = dilatePlane(foreground, edgeWidth);
  const noiseThreshold = Math.max(MIN_THRESHOLD, NOISE_MULTIPLIER * estimateNoise(foreground));
  for (let index = 0; index < foreground.data.length; index++) {
    const threshold = Math.max(noiseThreshold, EDGE_LEVEL * (peaks.data[index] ?? 0));
    foreground.data[index] = Math.min(1, Math.max(0, (foreground.data[index] ?? 0) / threshold - 0.5));
  }
  return foreground;
}
