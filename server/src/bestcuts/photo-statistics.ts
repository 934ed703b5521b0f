// One pass over a photo's pixels, from which its sharpness, exposure and fingerprint are all derived.
import type { RgbImage } from "../vision/image";

/** A photo is divided into `GRID_SIDE × GRID_SIDE` cells, whatever its aspect ratio. */
export const GRID_SIDE = 24;
export const CELL_COUNT = GRID_SIDE * GRID_SIDE;

const COARSE_DISTANCE = 4;
/** One pixel in seven is sampled, on a slanted lattice that crosses every row and column. */
const SAMPLE_STEP = 7;
const SAMPLE_SHIFT_PER_ROW = 3;

/** Per cell, the mean squared difference in luma between pixels 1 apart and `COARSE_DISTANCE` apart. */
export interface GradientEnergy {
  fine: Float32Array;
  coarse: Float32Array;
}

export interface PhotoStatistics {
  horizontal: GradientEnergy;
  vertical: GradientEnergy;
  /** The mean red, green and blue of each cell. */
  channels: Float32Array[];
  /** The fraction of pixels at each of the 256 luma levels. */
  histogram: Float32Array;
}

function readLuma(data: Uint8Array, offset: number): number {
  return ((data[offset] ?? 0) + 2 * (data[offset + 1] ?? 0) + (data[offset + 2] ?? 0)) >> 2;
}

function measureCell({ data, width, height }: RgbImage, cellIndex: number, lumaCounts: Uint32Array) {
  const column = cellIndex % GRID_SIDE;
  const row = Math.floor(cellIndex / GRID_SIDE);
  const left = Math.floor((column * (width - COARSE_DISTANCE)) / GRID_SIDE);
  const right = Math.floor(((column + 1) * (width - COARSE_DISTANCE)) / GRID_SIDE);
  const top = Math.floor((row * (height - COARSE_DISTANCE)) / GRID_SIDE);
  const bottom = Math.floor(((row + 1) * (height - COARSE_DISTANCE)) / GRID_SIDE);

  const sums = { count: 0, red: 0, green: 0, blue: 0, fineX: 0, coarseX: 0, fineY: 0, coarseY: 0 };
  for (let y = top; y < bottom; y++) {
    for (let x = left + ((y * SAMPLE_SHIFT_PER_ROW) % SAMPLE_STEP); x < right; x += SAMPLE_STEP) {
      const offset = (y * width + x) * 3;
      const luma = readLuma(data, offset);
      const fineX = readLuma(data, offset + 3) - luma;
      const coarseX = readLuma(data, offset + COARSE_DISTANCE * 3) - luma;
      const fineY = readLuma(data, offset + width * 3) - luma;
      const coarseY = readLuma(data, offset + COARSE_DISTANCE * width * 3) - luma;
      lumaCounts[luma] = (lumaCounts[luma] ?? 0) + 1;
      sums.count++;
      sums.red += data[offset] ?? 0;
      sums.green += data[offset + 1] ?? 0;
      sums.blue += data[offset + 2] ?? 0;
      sums.fineX += fineX * fineX;
      sums.coarseX += coarseX * coarseX;
      sums.fineY += fineY * fineY;
      sums.coarseY += coarseY * coarseY;
    }
  }
  return sums;
}

export function measurePhoto(image: RgbImage): PhotoStatistics {
  const lumaCounts = new Uint32Array(256);
  const cells = Array.from({ length: CELL_COUNT }, (_, cellIndex) =>
    measureCell(image, cellIndex, lumaCounts),
  );
  const sampleCount = Math.max(
    1,
    cells.reduce((sum, cell) => sum + cell.count, 0),
  );
  const listMeans = (getSum: (cell: (typeof cells)[number]) => number) =>
    new Float32Array(cells.map((cell) => getSum(cell) / Math.max(1, cell.count)));

  return {
    horizontal: { fine: listMeans((cell) => cell.fineX), coarse: listMeans((cell) => cell.coarseX) },
    vertical: { fine: listMeans((cell) => cell.fineY), coarse: listMeans((cell) => cell.coarseY) },
    channels: [
      listMeans((cell) => cell.red),
      listMeans((cell) => cell.green),
      listMeans((cell) => cell.blue),
    ],
    histogram: new Float32Array(lumaCounts).map((count) => count / sampleCount),
  };
}
