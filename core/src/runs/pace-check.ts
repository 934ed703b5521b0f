// Checks on the pace that typed figures give.
import { calculatePace, type RunTotals } from "./run";

/** About the pace of the 100 m world record. */
const MIN_HUMAN_PACE_S_PER_KM = 95;
/** Apps truncate or round a pace that they compute from the unrounded distance. */
const PACE_TOLERANCE_S_PER_KM = 2;

export function isPaceImpossible(totals: RunTotals): boolean {
  return (calculatePace(totals, "km") ?? Infinity) < MIN_HUMAN_PACE_S_PER_KM;
}

export function isSamePace(first: RunTotals, second: RunTotals): boolean {
  const firstPaceS = calculatePace(first, "km");
  const secondPaceS = calculatePace(second, "km");
  if (firstPaceS === null || secondPaceS === null) return false;
  return Math.abs(firstPaceS - secondPaceS) <= PACE_TOLERANCE_S_PER_KM;
}
