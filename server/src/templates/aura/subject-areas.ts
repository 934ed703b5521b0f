// Where the glowing shoe and the thrower's head are at the catch, so that the stats cover neither.
import { clamp, type Rectangle } from "@kilosnap/core/math";
import type { EffectFrame } from "./effect-frames";

// In lengths of the shoe as filmed, measured from its centre.
/** From a lowered hand to the top of the head. */
const HEAD_HEIGHT = 4.3;
/** From a raised hand to the chin. */
const CHIN_DEPTH = 2.8;
/** The head is anywhere from above the shoe to an arm's length beside it. */
const HEAD_HALF_WIDTH = 1.6;
const MAX_HEAD_OFFSET = 0.9;
const SHOE_RADIUS = 0.7;

/** The thrower is not detected. They stand beyond the catch, on the side that the trail does not come from. */
export function listSubjectAreas({
  center,
  length,
  trail,
}: Pick<EffectFrame, "center" | "length" | "trail">): Rectangle[] {
  const approach = (center.x - (trail.at(-1) ?? center).x) / length;
  const createArea = (offsetX: number, halfWidth: number, above: number, below: number) => ({
    x: center.x + (offsetX - halfWidth) * length,
    y: center.y - above * length,
    width: 2 * halfWidth * length,
    height: (above + below) * length,
  });
  return [
    createArea(0, SHOE_RADIUS, SHOE_RADIUS, SHOE_RADIUS),
    createArea(clamp(approach, -MAX_HEAD_OFFSET, MAX_HEAD_OFFSET), HEAD_HALF_WIDTH, HEAD_HEIGHT, CHIN_DEPTH),
  ];
}
