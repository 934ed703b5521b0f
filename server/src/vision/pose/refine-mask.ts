// Moves the edge of a coarse mask onto the colour edge of the picture.
import { clamp } from "@kilosnap/core/math";
import type { RgbImage } from "../image";
import { applySigmoid } from "../models/runtime";

/** A logit beyond this is taken as certain. */
export const CERTAIN_LOGIT = 6;

const PRIOR_WEIGHT = 0.6;
const NEIGHBOURS_PER_DIRECTION = 4;
const COLOUR_VARIANCE = 2 * 24 ** 2;
/** Bounds the evidence of a colour that only one side has. */
const MIN_LIKELIHOOD = 0.01;

function measureColourAffinity(data: Uint8Array, firstIndex: number, secondIndex: number): number {
  let squaredDistance = 0;
  for (let channel = 0; channel < 3; channel++) {
    const difference = (data[firstIndex * 3 + channel] ?? 0) - (data[secondIndex * 3 + channel] ?? 0);
    squaredDistance += difference * difference;
  }
  return Math.exp(-squaredDistance / COLOUR_VARIANCE);
}

/**
 * Adds to each uncertain pixel's logit the log-likelihood ratio of its colour among the body pixels and the
 * background pixels within `radius`. Where the two look alike, the coarse mask stands.
 */
export function refineMask(
  { data, width, height }: RgbImage,
  logits: Float32Array,
  radius: number,
): Float32Array {
  const probabilities = logits.map(applySigmoid);
  const step = Math.max(1, Math.round(radius / NEIGHBOURS_PER_DIRECTION));
  const extent = step * NEIGHBOURS_PER_DIRECTION;

  return logits.map((logit, index) => {
    if (Math.abs(logit) >= CERTAIN_LOGIT) return logit;
    const x = index % width;
    const y = (index - x) / width;
    const body = { affinity: 0, weight: 1 };
    const background = { affinity: 0, weight: 1 };
    for (let offsetY = -extent; offsetY <= extent; offsetY += step) {
      for (let offsetX = -extent; offsetX <= extent; offsetX += step) {
        const neighbourIndex = clamp(y + offsetY, 0, height - 1) * width + clamp(x + offsetX, 0, width - 1);
        const probability = probabilities[neighbourIndex] ?? 0;
        const affinity = measureColourAffinity(data, index, neighbourIndex);
        body.affinity += probability * affinity;
        body.weight += probability;
        background.affinity += (1 - probability) * affinity;
        background.weight += 1 - probability;
      }
    }
    const bodyLikelihood = body.affinity / body.weight + MIN_LIKELIHOOD;
    const backgroundLikelihood = background.affinity / background.weight + MIN_LIKELIHOOD;
    return PRIOR_WEIGHT * logit + Math.log(bodyLikelihood / backgroundLikelihood);
  });
}
