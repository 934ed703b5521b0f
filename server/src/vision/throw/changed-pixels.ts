// Finds the pixels of a frame that differ from two other frames, once the camera's motion is removed.
import { clamp } from "@kilosnap/core/math";
import type { RgbImage } from "../image";
import { BIN_COUNT, getColourBin } from "./colour-histogram";
import type { Similarity } from "./similarity";

/** One entry per changed pixel: `cellIndex * BIN_COUNT + colourBin`. Small enough to keep for a whole clip. */
export type ChangedPixels = Int32Array;

export interface AlignedImage {
  image: RgbImage;
  /** Maps pixels of the current frame to pixels of `image`. */
  transform: Similarity;
}

/** The side in pixels of the cells that locate changes. */
export const CELL_SIZE = 2;

/** More change than this is a cut or a whip pan, and the frame is skipped. It also bounds the memory. */
const MAX_CHANGED_SHARE = 0.25;
/** The share of the local contrast that imperfect alignment can explain. */
const EDGE_TOLERANCE = 0.25;

/** A pixel outside `reference` has no evidence either way and returns undefined. */
function isPixelChanged(
  image: RgbImage,
  x: number,
  y: number,
  reference: AlignedImage,
  threshold: number,
): boolean | undefined {
  const { width, height, data } = reference.image;
  const { transform } = reference;
  const referenceX = transform.cos * x - transform.sin * y + transform.x;
  const referenceY = transform.sin * x + transform.cos * y + transform.y;
  if (referenceX < 0 || referenceY < 0 || referenceX >= width - 1 || referenceY >= height - 1)
    return undefined;
  const weightX = referenceX - (referenceX | 0);
  const weightY = referenceY - (referenceY | 0);
  const offset = 3 * ((referenceY | 0) * width + (referenceX | 0));
  for (let channel = 0; channel < 3; channel++) {
    const topLeft = data[offset + channel] ?? 0;
    const topRight = data[offset + channel + 3] ?? 0;
    const bottomLeft = data[offset + channel + 3 * width] ?? 0;
    const bottomRight = data[offset + channel + 3 * width + 3] ?? 0;
    const top = topLeft + (topRight - topLeft) * weightX;
    const bottom = bottomLeft + (bottomRight - bottomLeft) * weightX;
    const difference = (image.data[3 * (y * width + x) + channel] ?? 0) - top - (bottom - top) * weightY;
    const contrast = Math.max(Math.abs(topLeft - bottomRight), Math.abs(topRight - bottomLeft));
    if (Math.abs(difference) > threshold + EDGE_TOLERANCE * contrast) return true;
  }
  return false;
}

/** Lists the cells whose first pixel differs from its nearest pixel in `reference`; most cells do not. */
function listSuspectCells(
  { width, height, data }: RgbImage,
  reference: AlignedImage,
  threshold: number,
): number[] {
  const { cos, sin, x: shiftX, y: shiftY } = reference.transform;
  const referenceData = reference.image.data;
  const lastOffset = referenceData.length - 3;
  const cellIndexes: number[] = [];
  for (let y = 0, cellIndex = 0; y < height; y += CELL_SIZE) {
    const rowX = shiftX - sin * y + 0.5;
    const rowY = shiftY + cos * y + 0.5;
    for (let x = 0; x < width; x += CELL_SIZE, cellIndex++) {
      const offset = 3 * (y * width + x);
      const nearest = clamp(3 * (((sin * x + rowY) | 0) * width + ((cos * x + rowX) | 0)), 0, lastOffset);
      const red = (data[offset] ?? 0) - (referenceData[nearest] ?? 0);
      const green = (data[offset + 1] ?? 0) - (referenceData[nearest + 1] ?? 0);
      const blue = (data[offset + 2] ?? 0) - (referenceData[nearest + 2] ?? 0);
      if (red * red + green * green + blue * blue >= threshold * threshold) cellIndexes.push(cellIndex);
    }
  }
  return cellIndexes;
}

/** `image` has even sides. `threshold` is the smallest channel difference that counts as change. */
export function findChangedPixels(
  image: RgbImage,
  first: AlignedImage,
  second: AlignedImage,
  threshold: number,
): ChangedPixels {
  const { width, height, data } = image;
  const columnCount = width / CELL_SIZE;
  const changes: number[] = [];
  for (const cellIndex of listSuspectCells(image, first, threshold)) {
    const left = CELL_SIZE * (cellIndex % columnCount);
    const top = CELL_SIZE * Math.floor(cellIndex / columnCount);
    for (let y = top; y < top + CELL_SIZE; y++) {
      for (let x = left; x < left + CELL_SIZE; x++) {
        const differsFromSecond = isPixelChanged(image, x, y, second, threshold);
        if (differsFromSecond === false) continue;
        if (isPixelChanged(image, x, y, first, threshold) ?? differsFromSecond) {
          changes.push(cellIndex * BIN_COUNT + getColourBin(data, 3 * (y * width + x)));
        }
      }
    }
  }
  return new Int32Array(changes.length > MAX_CHANGED_SHARE * width * height ? [] : changes);
}
