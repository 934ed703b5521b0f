// Picks the run's distance and time from the ranked combinations, leaving blank what is not credible.
import type { Candidate, Candidates } from "./candidates";
import { hasPlausiblePace, isDoubtful, isVerified, type Combination } from "./combinations";
import { findMinimum } from "./geometry";

/** A time that is shorter than this share of another is not the same run without its pauses. */
export const MIN_MOVING_SHARE = 0.75;
/** Figures of one type size are recognised with heights down to this ratio. */
export const MIN_PEER_HEIGHT_RATIO = 0.7;
/** Below this, a figure such as 6'04" is a pace unless the arithmetic says otherwise. */
export const MAX_RUNNING_PACE_S = 15 * 60;

export type Selection = Combination | { distance?: Candidate; duration?: Candidate; unit?: undefined };

/** Whether a candidate may fill a field although no pace confirms it. */
export function isCredible({ figure, fidelity, quantity, isIdentified, value }: Candidate): boolean {
  if (figure.region !== undefined || fidelity === "guessed") return false;
  if (figure.role === quantity) return true;
  if (figure.role !== undefined && figure.role !== "elapsed") return false;
  if (quantity === "duration")
    return fidelity === "literal" && (figure.shape !== "primed" || value >= MAX_RUNNING_PACE_S);
  return figure.unit !== "m" && (fidelity === "literal" || isIdentified);
}

function isAcceptable(combination: Combination): boolean {
  const { distance, duration, rate, agreement } = combination;
  const credibleCount = [distance, duration].filter(isCredible).length;
  if (rate && agreement === "exact") {
    const isLiteral = distance.fidelity === "literal" && duration.fidelity === "literal";
    const isOneGroup = [distance, duration].every(({ figure }) => figure.region === rate.figure.region);
    if (isLiteral && isOneGroup && rate.fidelity === "literal" && rate.figure.region !== "axis") return true;
    // A stray "All" or "Week" can mark part of a summary as totals.
    if (credibleCount >= (isDoubtful(rate) && rate.figure.region !== "period-totals" ? 2 : 1)) return true;
  }
  return credibleCount === 2 && hasPlausiblePace(combination);
}

/** When two equally prominent times both fit the distance, the shorter one leaves the pauses out. */
function preferMovingTime(best: Combination, combinations: readonly Combination[]): Combination {
  const { figure, resolution, value } = best.duration;
  const peers = combinations
    .filter(isVerified)
    .filter(
      ({ distance, duration }) =>
        distance === best.distance &&
        duration.resolution <= resolution &&
        (duration.figure.shape !== "primed" || figure.shape === "primed") &&
        duration.value >= value * MIN_MOVING_SHARE &&
        (figure.role !== "duration" ||
          duration.figure.role === "duration" ||
          duration.figure.shape === figure.shape) &&
        duration.figure.frame.height >= figure.frame.height * MIN_PEER_HEIGHT_RATIO,
    );
  return findMinimum(peers, ({ duration }) => duration.value + duration.resolution) ?? best;
}

export function selectFigures(candidates: Candidates, combinations: readonly Combination[]): Selection {
  const best = combinations.find(isAcceptable);
  if (best?.agreement === "exact") return preferMovingTime(best, combinations);

  if (best) return best;
  const distance = candidates.distances.find(isCredible);
  // A time that gives the distance an impossible pace is kept only when its label or notation is explicit.
  const duration = candidates.durations
    .filter(isCredible)
    .find(({ isIdentified }) => !distance || isIdentified);
  return { distance, duration };
}
