// Decides whether two photos show the same thing, regardless of blur, exposure and a small camera shift.
import type { Point } from "@kilosnap/core/math";
import { CELL_COUNT, GRID_SIDE, type PhotoStatistics } from "./photo-statistics";

export interface Fingerprint extends Pick<PhotoStatistics, "channels"> {
  /** The luma of each cell, less most of its row's mean: nearly all outdoor photos are bright at the top. */
  layout: Float32Array;
}

const ROW_MEAN_WEIGHT = 0.8;
const MAX_SHIFT_CELLS = 3;
/** Added to variances and covariance, so that two featureless photos correlate. */
const VARIANCE_FLOOR = 1;
const MIN_CORRELATION = 0.63;
const MAX_COLOUR_DISTANCE = 0.06;
const CLIPPED_LEVEL = 245;

const SHIFT_OFFSETS = Array.from({ length: 2 * MAX_SHIFT_CELLS + 1 }, (_, index) => index - MAX_SHIFT_CELLS);
/** Smallest first, since most bursts match at once. */
const SHIFTS = SHIFT_OFFSETS.flatMap((y) => SHIFT_OFFSETS.map((x) => ({ x, y }))).toSorted(
  (first, second) => Math.hypot(first.x, first.y) - Math.hypot(second.x, second.y),
);

function getMean(values: Float32Array): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function createFingerprint({ channels }: PhotoStatistics): Fingerprint {
  const layout = new Float32Array(CELL_COUNT).map((_, cellIndex) =>
    channels.reduce((sum, channel) => sum + (channel[cellIndex] ?? 0) / channels.length, 0),
  );
  for (let rowStart = 0; rowStart < CELL_COUNT; rowStart += GRID_SIDE) {
    const row = layout.subarray(rowStart, rowStart + GRID_SIDE);
    const rowOffset = ROW_MEAN_WEIGHT * getMean(row);
    row.set(row.map((luma) => luma - rowOffset));
  }
  return { layout, channels };
}

function getCovariance(sumOfProducts: number, productOfSums: number, count: number): number {
  return (sumOfProducts - productOfSums / count) / count + VARIANCE_FLOOR;
}

/** Pearson correlation of the cells that overlap when `second` is moved by `shift`. */
function correlateLayouts(first: Float32Array, second: Float32Array, shift: Point): number {
  const rowLength = GRID_SIDE - Math.abs(shift.x);
  const rowCount = GRID_SIDE - Math.abs(shift.y);
  const indexShift = shift.y * GRID_SIDE + shift.x;
  let [firstSum, secondSum, firstSquares, secondSquares, products] = [0, 0, 0, 0, 0];
  for (let row = 0; row < rowCount; row++) {
    const rowStart = (row + Math.max(0, shift.y)) * GRID_SIDE + Math.max(0, shift.x);
    for (let index = rowStart; index < rowStart + rowLength; index++) {
      const firstValue = first[index] ?? 0;
      const secondValue = second[index - indexShift] ?? 0;
      firstSum += firstValue;
      secondSum += secondValue;
      firstSquares += firstValue * firstValue;
      secondSquares += secondValue * secondValue;
      products += firstValue * secondValue;
    }
  }
  const count = rowLength * rowCount;
  const firstVariance = getCovariance(firstSquares, firstSum * firstSum, count);
  const secondVariance = getCovariance(secondSquares, secondSum * secondSum, count);
  return getCovariance(products, firstSum * secondSum, count) / Math.sqrt(firstVariance * secondVariance);
}

/** The distance between the photos' shares of red, green and blue. Clipped cells have lost their hue. */
function measureColourDistance(first: Fingerprint, second: Fingerprint): number {
  const weights = new Float32Array(CELL_COUNT).fill(1);
  for (const channel of [...first.channels, ...second.channels]) {
    channel.forEach((level, cellIndex) => {
      if (level >= CLIPPED_LEVEL) weights[cellIndex] = 0;
    });
  }
  const listShares = ({ channels }: Fingerprint) => {
    const levels = channels.map((channel) =>
      channel.reduce((sum, level, cellIndex) => sum + level * (weights[cellIndex] ?? 0), CELL_COUNT),
    );
    const total = levels.reduce((sum, level) => sum + level, 0);
    return levels.map((level) => level / total);
  };
  const secondShares = listShares(second);
  return Math.hypot(...listShares(first).map((share, index) => share - (secondShares[index] ?? 0)));
}

/** The highest correlation of the layouts over all shifts. */
export function measureSimilarity(first: Fingerprint, second: Fingerprint): number {
  return Math.max(...SHIFTS.map((shift) => correlateLayouts(first.layout, second.layout, shift)));
}

export function hasSimilarContent(first: Fingerprint, second: Fingerprint): boolean {
  return (
    SHIFTS.some((shift) => correlateLayouts(first.layout, second.layout, shift) >= MIN_CORRELATION) &&
    measureColourDistance(first, second) <= MAX_COLOUR_DISTANCE
  );
}
