// Moves the 9:16 crop as smoothly as it can while the shoe stays inside it.
import { clamp, type Point } from "@kilosnap/core/math";
import { getCropRectangle } from "../../render/framing";
import type { TrackedThrow } from "../../vision/throw/tracked-throw";
import { interpolateShoe } from "./shoe-path";

const SMOOTHING_PASS_COUNT = 60;
/** These last passes ignore the limits, which rounds the corners that the limits leave. */
const UNCONSTRAINED_PASS_COUNT = 4;
// In shoe lengths.
const EDGE_CLEARANCE = 1.1;
/** The thrower stands behind the release point, so the crop trails the shoe on that side. */
const THROWER_OFFSET = 0.5;
const DIRECTION_INTERVAL_MS = 100;

function smoothWithinLimits(
  limits: readonly { target: number; minimum: number; maximum: number }[],
): number[] {
  let values = limits.map(({ target }) => target);
  for (let pass = SMOOTHING_PASS_COUNT; pass > 0; pass--) {
    const previous = values;
    values = limits.map(({ minimum, maximum }, index) => {
      const value = previous[index] ?? 0;
      const mean = ((previous[index - 1] ?? value) + value + (previous[index + 1] ?? value)) / 3;
      return pass > UNCONSTRAINED_PASS_COUNT ? clamp(mean, minimum, maximum) : mean;
    });
  }
  return values;
}

/** Returns the crop's centre, in fractions of the source, for each of `sourceTimesMs`. */
export function planCropCenters({ frames, size }: TrackedThrow, sourceTimesMs: readonly number[]): Point[] {
  const crop = getCropRectangle(size);
  const releaseMs = frames[0]?.timeMs ?? 0;
  const direction = Math.sign(
    interpolateShoe(frames, releaseMs + DIRECTION_INTERVAL_MS).x - interpolateShoe(frames, releaseMs).x,
  );
  const shoes = sourceTimesMs.map((timeMs) => interpolateShoe(frames, timeMs));
  const planAxis = (axis: "x" | "y", side: "width" | "height", offset: number) => {
    const keepInside = (center: number) =>
      clamp(center, crop[side] / 2, size[side] - crop[side] / 2) / size[side];
    return smoothWithinLimits(
      shoes.map((shoe) => {
        const slack = Math.max(0, crop[side] / 2 - EDGE_CLEARANCE * shoe.length);
        return {
          target: keepInside(shoe[axis] + offset * shoe.length),
          minimum: keepInside(shoe[axis] - slack),
          maximum: keepInside(shoe[axis] + slack),
        };
      }),
    );
  };
  const rows = planAxis("y", "height", 0);
  return planAxis("x", "width", -direction * THROWER_OFFSET).map((x, index) => ({
    x,
    y: rows[index] ?? 0.5,
  }));
}
