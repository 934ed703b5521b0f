// Traces the outline of the body in a region of an image. Runs on a worker thread.
import { clamp, lerp, type Point } from "@kilosnap/core/math";
import { contours } from "d3-contour";
import type { RgbImage } from "../image";
import { estimateMask, MASK_SIDE } from "../models/pose-landmarker";
import type { Region } from "../models/region";
import { CERTAIN_LOGIT, refineMask } from "./refine-mask";

/** A closed polygon; a ring inside another is a hole. */
export type Ring = Point[];

const REFINEMENT_RADIUS_PER_SIDE = 0.03;
const SMOOTHING_RADIUS_PER_SIDE = 0.007;
/** A ring has about one point per pixel of its length; shorter ones are specks. */
const MIN_RING_LENGTH_PER_SIDE = 0.2;

/** Bilinear resampling of the region's mask to the image's pixels. */
function projectMask(maskLogits: Float32Array, region: Region, { width, height }: RgbImage): Float32Array {
  const cosine = (Math.cos(region.rotation) * MASK_SIDE) / region.width;
  const sine = (Math.sin(region.rotation) * MASK_SIDE) / region.width;
  const readLogit = (index: number) => clamp(maskLogits[index] ?? 0, -2 * CERTAIN_LOGIT, 2 * CERTAIN_LOGIT);

  const logits = new Float32Array(width * height).fill(-CERTAIN_LOGIT);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const offsetX = x + 0.5 - region.center.x;
      const offsetY = y + 0.5 - region.center.y;
      const column = offsetX * cosine + offsetY * sine + (MASK_SIDE - 1) / 2;
      const row = offsetY * cosine - offsetX * sine + (MASK_SIDE - 1) / 2;
      if (Math.min(column, row) < 0 || Math.max(column, row) >= MASK_SIDE - 1) continue;

      const maskIndex = Math.floor(row) * MASK_SIDE + Math.floor(column);
      const weightX = column - Math.floor(column);
      const upper = lerp(readLogit(maskIndex), readLogit(maskIndex + 1), weightX);
      const lower = lerp(readLogit(maskIndex + MASK_SIDE), readLogit(maskIndex + MASK_SIDE + 1), weightX);
      logits[y * width + x] = lerp(upper, lower, row - Math.floor(row));
    }
  }
  return logits;
}

function smoothRing(positions: readonly number[][], radius: number): Ring {
  return positions.map((_, index) => {
    const mean = { x: 0, y: 0 };
    for (let offset = -radius; offset <= radius; offset++) {
      const [x = 0, y = 0] = positions.at((index + offset) % positions.length) ?? [];
      mean.x += x / (2 * radius + 1);
      mean.y += y / (2 * radius + 1);
    }
    return mean;
  });
}

/** Resolves to rings in pixels of `image`; to none when the model finds no body. */
export default async function traceOutline({
  image,
  region,
}: {
  image: RgbImage;
  region: Region;
}): Promise<Ring[]> {
  const coarseLogits = projectMask(await estimateMask(image, region), region, image);
  const logits = refineMask(image, coarseLogits, REFINEMENT_RADIUS_PER_SIDE * region.width);
  return contours()
    .size([image.width, image.height])
    .contour(Array.from(logits), 0)
    .coordinates.flat()
    .filter((positions) => positions.length >= MIN_RING_LENGTH_PER_SIDE * region.width)
    .map((positions) => smoothRing(positions, Math.ceil(SMOOTHING_RADIUS_PER_SIDE * region.width)));
}
