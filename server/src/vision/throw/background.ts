// Reconstructs what lies behind the shoe: the median of nearby frames in which the shoe is elsewhere.
import { clamp, getDistance } from "@kilosnap/core/math";
import type { RgbImage } from "../image";
import type { PathPoint } from "./flight-path";
import type { Patch } from "./patch";
import { getRelativeTransform, type Similarity, transformPoint } from "./similarity";

export interface ReferenceFrame {
  image: RgbImage;
  point: PathPoint;
}

const REFERENCE_COUNT = 5;
/** In shoe lengths. A reference whose own shoe is nearer than this is a last resort. */
const MIN_SEPARATION = 1.4;
const OVERLAP_PENALTY_MS = 10_000;
const ALIGNMENT_SAMPLES_PER_SIDE = 16;
const ALIGNMENT_STEPS = [4, 2, 2, 1, 1];
/** Larger differences belong to moving objects and must not steer the alignment. */
const MAX_ALIGNMENT_DIFFERENCE = 24;
const DIRECTIONS = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
] as const;

/** `transform` maps patch pixels to pixels of `image`. Returns the byte offset of the nearest one. */
function getPixelOffset(image: RgbImage, transform: Similarity, column: number, row: number): number {
  const x = (transform.cos * column - transform.sin * row + transform.x + 0.5) | 0;
  const y = (transform.sin * column + transform.cos * row + transform.y + 0.5) | 0;
  return 3 * (clamp(y, 0, image.height - 1) * image.width + clamp(x, 0, image.width - 1));
}

function measureMisalignment(patch: Patch, image: RgbImage, transform: Similarity): number {
  const stride = Math.ceil(patch.width / ALIGNMENT_SAMPLES_PER_SIDE);
  let sum = 0;
  for (let row = 0; row < patch.height; row += stride) {
    for (let column = 0; column < patch.width; column += stride) {
      const green = patch.data[3 * (row * patch.width + column) + 1] ?? 0;
      const referenceGreen = image.data[getPixelOffset(image, transform, column, row) + 1] ?? 0;
      sum += getMinimum(MAX_ALIGNMENT_DIFFERENCE, Math.abs(green - referenceGreen));
    }
  }
  return sum;
}

/** Corrects the camera's transform locally, for drift and parallax. */
function alignReference(patch: Patch, point: PathPoint, reference: ReferenceFrame): Similarity {
  const camera = getRelativeTransform(point.camera, reference.point.camera);
  let best = { ...camera, ...transformPoint(camera, patch) };
  let bestCost = measureMisalignment(patch, reference.image, best);
  for (const step of ALIGNMENT_STEPS) {
    for (const [directionX, directionY] of DIRECTIONS) {
      const candidate = { ...best, x: best.x + step * directionX, y: best.y + step * directionY };
      const cost = measureMisalignment(patch, reference.image, candidate);
      if (cost >= bestCost) continue;
      best = candidate;
      bestCost = cost;
    }
  }
  return best;
}

function warpReference(patch: Patch, image: RgbImage, transform: Similarity, output: Uint8Array): void {
  const { data } = image;
  for (let row = 0, offset = 0; row < patch.height; row++) {
    for (let column = 0; column < patch.width; column++) {
      const sourceOffset = getPixelOffset(image, transform, column, row);
      output[offset++] = data[sourceOffset] ?? 0;
      output[offset++] = data[sourceOffset + 1] ?? 0;
      output[offset++] = data[sourceOffset + 2] ?? 0;
    }
  }
}

// Branch-free on integers: image noise defeats branch prediction, which makes Math.min several times slower.
function getMinimum(first: number, second: number): number {
  return second + ((first - second) & ((first - second) >> 31));
}

function getMaximum(first: number, second: number): number {
  return first - ((first - second) & ((first - second) >> 31));
}

/** The median of the five values at `offset`, `offset + stride`, and so on. */
function getMedianOfFive(values: Uint8Array, offset: number, stride: number): number {
  const first = values[offset] ?? 0;
  const second = values[offset + stride] ?? 0;
  const third = values[offset + 2 * stride] ?? 0;
  const fourth = values[offset + 3 * stride] ?? 0;
  // The two middle values of the first four bound the median.
  const lower = getMaximum(getMinimum(first, second), getMinimum(third, fourth));
  const upper = getMinimum(getMaximum(first, second), getMaximum(third, fourth));
  const fifth = values[offset + 4 * stride] ?? 0;
  return getMaximum(getMinimum(lower, upper), getMinimum(getMaximum(lower, upper), fifth));
}

function getReferenceCost(point: PathPoint, reference: ReferenceFrame): number {
  const separation = getDistance(point.stabilised, reference.point.stabilised) / point.length;
  const overlap = Math.max(0, MIN_SEPARATION - separation);
  return Math.abs(reference.point.timeMs - point.timeMs) + overlap * OVERLAP_PENALTY_MS;
}

/** Returns RGB pixels of the size of `patch`. */
export function estimateBackground(
  patch: Patch,
  point: PathPoint,
  references: readonly ReferenceFrame[],
): Uint8Array {
  const ranked = references.toSorted(
    (first, second) => getReferenceCost(point, first) - getReferenceCost(point, second),
  );
  const byteCount = patch.data.length;
  const layers = new Uint8Array(REFERENCE_COUNT * byteCount);
  for (let index = 0; index < REFERENCE_COUNT; index++) {
    // A very short clip has fewer references than layers, so its best ones count twice.
    const reference = ranked[index % ranked.length];
    if (!reference) throw new Error("estimateBackground: references is empty");
    warpReference(
      patch,
      reference.image,
      alignReference(patch, point, reference),
      layers.subarray(index * byteCount),
    );
  }
  const background = new Uint8Array(byteCount);
  for (let offset = 0; offset < byteCount; offset++)
    background[offset] = getMedianOfFive(layers, offset, byteCount);
  return background;
}
