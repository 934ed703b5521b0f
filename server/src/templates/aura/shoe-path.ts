// The tracked flight as a continuous path, so that slow motion can place the shoe between source frames.
import { clamp, lerp, type Point } from "@kilosnap/core/math";
import { getQuantile } from "../../vision/throw/quantile";
import type { ShoeFrame } from "../../vision/throw/tracked-throw";

export type ShoePlacement = Point & { length: number };

/** Evaluates a uniform cubic B-spline through `frames`, which also smooths the jitter of the mattes' centroids. */
export function interpolateShoe(frames: readonly ShoeFrame[], timeMs: number): ShoePlacement {
  const index = clamp(
    frames.findLastIndex((frame) => frame.timeMs <= timeMs),
    0,
    frames.length - 2,
  );
  const [start, end] = frames.slice(index);
  if (!start || !end) throw new Error("interpolateShoe: frames holds fewer than 2");
  const fraction = clamp((timeMs - start.timeMs) / (end.timeMs - start.timeMs), 0, 1);
  const [x = 0, y = 0] = (["x", "y"] as const).map((axis) => {
    const step = end[axis] - start[axis];
    const startBend = (frames[index - 1]?.[axis] ?? start[axis] - step) - start[axis] + step;
    const endBend = (frames[index + 2]?.[axis] ?? end[axis] + step) - end[axis] - step;
    return start[axis] + step * fraction + (startBend * (1 - fraction) ** 3 + endBend * fraction ** 3) / 6;
  });
  return { x, y, length: lerp(start.length, end.length, fraction) };
}

export function findNearestFrame<Frame extends { timeMs: number }>(
  frames: readonly Frame[],
  timeMs: number,
): Frame {
  return frames.reduce((nearest, frame) =>
    Math.abs(frame.timeMs - timeMs) < Math.abs(nearest.timeMs - timeMs) ? frame : nearest,
  );
}

/** The shoe's typical rotation in the image plane, in radians per millisecond. */
export function estimateSpin(frames: readonly ShoeFrame[]): number {
  const rates = frames.flatMap(({ cutout, timeMs }, index) => {
    const next = frames[index + 1];
    if (!cutout || !next?.cutout) return [];
    const turn = next.cutout.angle - cutout.angle;
    return [(turn - Math.PI * Math.round(turn / Math.PI)) / (next.timeMs - timeMs)];
  });
  return getQuantile(rates, 0.5);
}
