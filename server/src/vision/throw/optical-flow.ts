// Sparse pyramidal Lucas–Kanade optical flow on one corner per grid cell.
import type { Point } from "@kilosnap/core/math";
import type { RgbImage } from "../image";
import { createPlane, halvePlane, type Plane } from "./plane";
import type { PointMatch } from "./similarity";

/** Luma planes, finest first. The finest has half the image's resolution. */
export type Pyramid = readonly [Plane, Plane, Plane];

const WINDOW_RADIUS = 3;
const WINDOW_AREA = (2 * WINDOW_RADIUS + 1) ** 2;
const BORDER = WINDOW_RADIUS + 1;
const CELLS_PER_LONG_SIDE = 12;
const CORNER_STRIDE = 5;
const MIN_CORNER_STRENGTH = 0.4 * WINDOW_AREA;
const MAX_ITERATION_COUNT = 6;
const CONVERGED_STEP = 0.02;

export function buildPyramid({ width, height, data }: RgbImage): Pyramid {
  const finest = createPlane({ width: width >> 1, height: height >> 1 });
  const stride = 3 * width;
  for (let y = 0; y < finest.height; y++) {
    for (let x = 0; x < finest.width; x++) {
      // The green channel approximates luma.
      const offset = 2 * y * stride + 6 * x + 1;
      const sum =
        (data[offset] ?? 0) +
        (data[offset + 3] ?? 0) +
        (data[offset + stride] ?? 0) +
        (data[offset + stride + 3] ?? 0);
      finest.data[y * finest.width + x] = sum / 4;
    }
  }
  const middle = halvePlane(finest);
  return [finest, middle, halvePlane(middle)];
}

function isWindowInside(plane: Plane, x: number, y: number): boolean {
  return x >= BORDER && y >= BORDER && x < plane.width - BORDER && y < plane.height - BORDER;
}

/** `strength` is the smaller eigenvalue of the window's structure tensor. */
function getStructureTensor({ width, data }: Plane, x: number, y: number) {
  let xx = 0;
  let xy = 0;
  let yy = 0;
  for (let row = y - WINDOW_RADIUS; row <= y + WINDOW_RADIUS; row++) {
    const rowCenter = row * width + x;
    for (let index = rowCenter - WINDOW_RADIUS; index <= rowCenter + WINDOW_RADIUS; index++) {
      const gradientX = ((data[index + 1] ?? 0) - (data[index - 1] ?? 0)) / 2;
      const gradientY = ((data[index + width] ?? 0) - (data[index - width] ?? 0)) / 2;
      xx += gradientX * gradientX;
      xy += gradientX * gradientY;
      yy += gradientY * gradientY;
    }
  }
  return { xx, xy, yy, strength: (xx + yy - Math.sqrt((xx - yy) * (xx - yy) + 4 * xy * xy)) / 2 };
}

function findCorners(plane: Plane): Point[] {
  const cellSize = Math.ceil(Math.max(plane.width, plane.height) / CELLS_PER_LONG_SIDE);
  const cornersByCell = new Map<number, Point & { strength: number }>();
  for (let y = BORDER + 2; y < plane.height - BORDER - 2; y += CORNER_STRIDE) {
    for (let x = BORDER + 2; x < plane.width - BORDER - 2; x += CORNER_STRIDE) {
      const cellIndex = Math.floor(y / cellSize) * CELLS_PER_LONG_SIDE + Math.floor(x / cellSize);
      const { strength } = getStructureTensor(plane, x, y);
      if (strength > (cornersByCell.get(cellIndex)?.strength ?? MIN_CORNER_STRENGTH)) {
        cornersByCell.set(cellIndex, { x, y, strength });
      }
    }
  }
  return [...cornersByCell.values()];
}

/** Refines the displacement of the window at whole pixel (x, y); undefined where it cannot be measured. */
function refineFlow(from: Plane, to: Plane, x: number, y: number, initialFlow: Point): Point | undefined {
  if (!isWindowInside(from, x, y)) return undefined;
  const { xx, xy, yy, strength } = getStructureTensor(from, x, y);
  if (strength < MIN_CORNER_STRENGTH) return undefined;
  const { width, data: source } = from;
  const target = to.data;
  const determinant = xx * yy - xy * xy;
  let { x: flowX, y: flowY } = initialFlow;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    if (!isWindowInside(to, x + flowX, y + flowY)) return undefined;
    // The whole window shares one pair of bilinear weights.
    const shift = Math.floor(flowY) * width + Math.floor(flowX);
    const weightX = flowX - Math.floor(flowX);
    const weightY = flowY - Math.floor(flowY);
    let errorX = 0;
    let errorY = 0;
    for (let row = y - WINDOW_RADIUS; row <= y + WINDOW_RADIUS; row++) {
      const rowCenter = row * width + x;
      for (let index = rowCenter - WINDOW_RADIUS; index <= rowCenter + WINDOW_RADIUS; index++) {
        const shifted = index + shift;
        const top = (target[shifted] ?? 0) * (1 - weightX) + (target[shifted + 1] ?? 0) * weightX;
        const bottom =
          (target[shifted + width] ?? 0) * (1 - weightX) + (target[shifted + width + 1] ?? 0) * weightX;
        const error = (source[index] ?? 0) - top - (bottom - top) * weightY;
        errorX += (error * ((source[index + 1] ?? 0) - (source[index - 1] ?? 0))) / 2;
        errorY += (error * ((source[index + width] ?? 0) - (source[index - width] ?? 0))) / 2;
      }
    }
    const stepX = (yy * errorX - xy * errorY) / determinant;
    const stepY = (xx * errorY - xy * errorX) / determinant;
    flowX += stepX;
    flowY += stepY;
    if (Math.abs(stepX) + Math.abs(stepY) < CONVERGED_STEP) break;
  }
  return { x: flowX, y: flowY };
}

/** Returns matches in image pixels. */
export function matchCorners(from: Pyramid, to: Pyramid): PointMatch[] {
  return findCorners(from[0]).flatMap(({ x, y }) => {
    let estimate = { x: 0, y: 0 };
    for (const level of [2, 1] as const) {
      const coarseFlow = refineFlow(from[level], to[level], x >> level, y >> level, estimate) ?? estimate;
      estimate = { x: 2 * coarseFlow.x, y: 2 * coarseFlow.y };
    }
    const flow = refineFlow(from[0], to[0], x, y, estimate);
    return flow ? [{ from: { x: 2 * x, y: 2 * y }, to: { x: 2 * (x + flow.x), y: 2 * (y + flow.y) } }] : [];
  });
}
