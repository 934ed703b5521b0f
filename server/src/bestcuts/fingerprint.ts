// Decides whether two photos show the same thing, regardless of blur, exposure and a small camera shift.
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

/** Pearson correlation of the cells that overlap when `second` is moved by the shift. */
function correlateLayouts(first: Float32Array, second: Float32Array, shiftX: number, shiftY: number): number {
  const sums = { count: 0, first: 0, second: 0, firstSquared: 0, secondSquared: 0, product: 0 };
  for (let row = Math.max(0, shiftY); row < GRID_SIDE + Math.min(0, shiftY); row++) {
    for (let column = Math.max(0, shiftX); column < GRID_SIDE + Math.min(0, shiftX); column++) {
      const firstValue = first[row * GRID_SIDE + column] ?? 0;
      const secondValue = second[(row - shiftY) * GRID_SIDE + column - shiftX] ?? 0;
      sums.count++;
      sums.first += firstValue;
      sums.second += secondValue;
      sums.firstSquared += firstValue * firstValue;
      sums.secondSquared += secondValue * secondValue;
      sums.product += firstValue * secondValue;
    }
  }
  const getCovariance = (productSum: number, leftSum: number, rightSum: number) =>
    (productSum - (leftSum * rightSum) / sums.count) / sums.count + VARIANCE_FLOOR;
  const firstVariance = getCovariance(sums.firstSquared, sums.first, sums.first);
  const secondVariance = getCovariance(sums.secondSquared, sums.second, sums.second);
  return getCovariance(sums.product, sums.first, sums.second) / Math.sqrt(firstVariance * secondVariance);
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

/** From 0 to 1. */
export function measureSimilarity(first: Fingerprint, second: Fingerprint): number {
  if (measureColourDistance(first, second) > MAX_COLOUR_DISTANCE) return 0;

  let correlation = 0;
  for (let shiftY = -MAX_SHIFT_CELLS; shiftY <= MAX_SHIFT_CELLS; shiftY++) {
    for (let shiftX = -MAX_SHIFT_CELLS; shiftX <= MAX_SHIFT_CELLS; shiftX++) {
      correlation = Math.max(correlation, correlateLayouts(first.layout, second.layout, shiftX, shiftY));
    }
  }
  return correlation;
}

export function hasSimilarContent(first: Fingerprint, second: Fingerprint): boolean {
  return measureSimilarity(first, second) >= MIN_CORRELATION;
}
