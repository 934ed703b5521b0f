// Scores a photo from 0 to 1 on its subject's sharpness, its exposure and a person in frame.
import { clamp, type Rectangle } from "@kilosnap/core/math";
import { CELL_COUNT, type GradientEnergy, GRID_SIDE, type PhotoStatistics } from "./photo-statistics";

/** The subject of a photo without a person. */
const FRAME_MIDDLE: Rectangle = { x: 0.1, y: 0.1, width: 0.8, height: 0.8 };
const NO_PERSON_FACTOR = 0.6;

const NOISE_PERCENTILE = 0.05;
/** Added to the coarse energy, so that a featureless subject counts as blurred. */
const MIN_EDGE_ENERGY = 4;
/** The ratio of fine to coarse energy is 1/16 on a completely smooth ramp and 1/4 on a perfect edge. */
const SMOOTH_ENERGY_RATIO = 0.05;
const HALF_SCORE_ENERGY_RATIO = 0.1;

const HIGHLIGHT_PERCENTILE = 0.995;
const FULL_HIGHLIGHT_LEVEL = 225;
const CLIPPED_LEVEL = 250;
const CRUSHED_LEVEL = 8;
const MIN_MEDIAN_LEVEL = 75;
const MAX_MEDIAN_LEVEL = 140;

/**
 * Blur removes fine detail and leaves coarse detail, so their ratio measures it regardless of contrast. Noise
 * adds equally to both; its energy is taken from the flattest cells.
 */
function measureEnergyRatio({ fine, coarse }: GradientEnergy, subject: Rectangle): number {
  const noiseEnergy = fine.toSorted()[Math.floor(CELL_COUNT * NOISE_PERCENTILE)] ?? 0;
  const getCoverage = (index: number, start: number, length: number) =>
    clamp(Math.min(index + 1, (start + length) * GRID_SIDE) - Math.max(index, start * GRID_SIDE), 0, 1);

  let fineSum = 0;
  let coarseSum = Number.EPSILON;
  for (let cellIndex = 0; cellIndex < CELL_COUNT; cellIndex++) {
    const weight =
      getCoverage(cellIndex % GRID_SIDE, subject.x, subject.width) *
      getCoverage(Math.floor(cellIndex / GRID_SIDE), subject.y, subject.height);
    fineSum += weight * Math.max(0, (fine[cellIndex] ?? 0) - noiseEnergy);
    coarseSum += weight * (Math.max(0, (coarse[cellIndex] ?? 0) - noiseEnergy) + MIN_EDGE_ENERGY);
  }
  return fineSum / coarseSum;
}

function scoreSharpness({ horizontal, vertical }: PhotoStatistics, subject: Rectangle): number {
  const measureDetail = (energy: GradientEnergy) =>
    Math.max(0, measureEnergyRatio(energy, subject) - SMOOTH_ENERGY_RATIO);
  // The geometric mean is low when motion has blurred only one direction.
  const detail = Math.sqrt(measureDetail(horizontal) * measureDetail(vertical));
  return detail / (detail + HALF_SCORE_ENERGY_RATIO);
}

function findLevel(histogram: Float32Array, percentile: number): number {
  let cumulativeFraction = 0;
  return histogram.findIndex((fraction) => (cumulativeFraction += fraction) >= percentile);
}

function sumFractions(histogram: Float32Array): number {
  return histogram.reduce((sum, fraction) => sum + fraction, 0);
}

function scoreExposure({ histogram, channels }: PhotoStatistics): number {
  const medianLevel = findLevel(histogram, 0.5);
  // A deep blue sky is fully exposed at a low luma, so the brightest channel counts too.
  const channelPeaks = channels.map((channel) => Math.max(...channel));
  const factors = [
    Math.max(findLevel(histogram, HIGHLIGHT_PERCENTILE), ...channelPeaks) / FULL_HIGHLIGHT_LEVEL,
    1 - 0.5 * (1 - medianLevel / MIN_MEDIAN_LEVEL),
    1 - (0.4 * (medianLevel - MAX_MEDIAN_LEVEL)) / (255 - MAX_MEDIAN_LEVEL),
    1 - 0.8 * Math.sqrt(sumFractions(histogram.subarray(CLIPPED_LEVEL))),
    1 - 0.8 * sumFractions(histogram.subarray(0, CRUSHED_LEVEL)),
  ];
  return factors.reduce((product, factor) => product * clamp(factor, 0, 1), 1);
}

/** Most of a runner's box is background between the limbs, so only the head and torso are measured. */
function getBodyCore({ x, y, width, height }: Rectangle): Rectangle {
  return { x: x + 0.35 * width, y, width: 0.3 * width, height: 0.6 * height };
}

/** `person` is in fractions of the photo. */
export function scorePhoto(statistics: PhotoStatistics, person?: Rectangle): number {
  const subject = person ? getBodyCore(person) : FRAME_MIDDLE;
  const quality = scoreSharpness(statistics, subject) * scoreExposure(statistics);
  return person ? quality : quality * NO_PERSON_FACTOR;
}
