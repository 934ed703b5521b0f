// One pass over a photo's pixels, from which its sharpness, exposure and fingerprint are all derived.
import type { RgbImage } from "../vision/image";

/** A photo is divided into `GRID_SIDE × GRID_SIDE` cells, whatever its aspect ratio. */
export const GRID_SIDE = 24;
export const CELL_COUNT = GRID_SIDE * GRID_SIDE;

const COARSE_DISTANCE = 4;
/** One pixel in thirteen is sampled, on a slanted lattice that crosses every row and column. */
const SAMPLE_STEP = 13;
const SAMPLE_SHIFT_PER_ROW = 5;

/** Per cell, the mean squared difference in green between pixels 1 apart and `COARSE_DISTANCE` apart. */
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

function squareValue(value: number): number {
  return value * value;
}

function measureCell({ data, width, height }: RgbImage, cellIndex: number, lumaCounts: Uint32Array) {
  const rowStride = width * 3;
  const column = cellIndex % GRID_SIDE;
  const row = Math.floor(cellIndex / GRID_SIDE);
  const left = Math.floor((column * (width - COARSE_DISTANCE)) / GRID_SIDE);
  const right = Math.floor(((column + 1) * (width - COARSE_DISTANCE)) / GRID_SIDE);
  const top = Math.floor((row * (height - COARSE_DISTANCE)) / GRID_SIDE);
  const bottom = Math.floor(((row + 1) * (height - COARSE_DISTANCE)) / GRID_SIDE);

  let [count, red, green, blue, fineX, coarseX, fineY, coarseY] = [0, 0, 0, 0, 0, 0, 0, 0];
  for (let y = top; y < bottom; y++) {
    for (let x = left + ((y * SAMPLE_SHIFT_PER_ROW) % SAMPLE_STEP); x < right; x += SAMPLE_STEP) {
      const offset = (y * width + x) * 3;
      const pixelRed = data[offset] ?? 0;
      const pixelGreen = data[offset + 1] ?? 0;
      const pixelBlue = data[offset + 2] ?? 0;
      const luma = (pixelRed + 2 * pixelGreen + pixelBlue) >> 2;
      lumaCounts[luma] = (lumaCounts[luma] ?? 0) + 1;
      count++;
      red += pixelRed;
      green += pixelGreen;
      blue += pixelBlue;
      fineX += squareValue((data[offset + 1 + 3] ?? 0) - pixelGreen);
      coarseX += squareValue((data[offset + 1 + 3 * COARSE_DISTANCE] ?? 0) - pixelGreen);
      fineY += squareValue((data[offset + 1 + rowStride] ?? 0) - pixelGreen);
      coarseY += squareValue((data[offset + 1 + rowStride * COARSE_DISTANCE] ?? 0) - pixelGreen);
    }
  }
  return { count, red, green, blue, fineX, coarseX, fineY, coarseY };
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
