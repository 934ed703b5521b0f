// Picks the run's distance and time from the ranked combinations, leaving blank what is not credible.
import type { Candidate, Candidates } from "./candidates";
import { hasPlausiblePace, isWeakRate, type Combination } from "./combinations";
import { findMinimum } from "./geometry";

const MIN_PEER_HEIGHT_RATIO = 0.8;

export type Selection = Combination | { distance?: Candidate; duration?: Candidate; unit?: undefined };

/** Whether a candidate may fill a field although no pace confirms it. */
export function isCredible({ figure, fidelity, quantity, isIdentified }: Candidate): boolean {
  if (figure.region !== undefined) return false;
  if (figure.role === quantity) return fidelity !== "guessed";
  if (figure.role !== undefined && figure.role !== "elapsed") return false;
  if (quantity === "duration") return fidelity === "literal" && figure.shape !== "primed";
  return figure.unit !== "m" && (fidelity === "literal" || isIdentified);
}

function isAcceptable(combination: Combination): boolean {
  const { distance, duration, rate, agreement } = combination;
  const credibleCount = [distance, duration].filter(isCredible).length;
  if (rate && agreement === "exact") {
    const isLiteral = distance.fidelity === "literal" && duration.fidelity === "literal";
    if (isWeakRate(rate) ? credibleCount === 2 : credibleCount > 0 || isLiteral) return true;
  }
  return credibleCount === 2 && hasPlausiblePace(combination);
}

/** When two equally prominent times both fit the distance, the shorter one leaves the pauses out. */
function preferMovingTime(best: Combination, combinations: readonly Combination[]): Combination {
  const peers = combinations.filter(
    ({ distance, duration, rate, agreement }) =>
      distance === best.distance &&
      agreement === "exact" &&
      rate !== undefined &&
      !isWeakRate(rate) &&
      isCredible(duration) &&
      duration.resolution <= best.duration.resolution &&
      duration.figure.frame.height >= best.duration.figure.frame.height * MIN_PEER_HEIGHT_RATIO,
  );
  return findMinimum(peers, ({ duration }) => duration.value + duration.resolution) ?? best;
}

export function selectFigures(candidates: Candidates, combinations: readonly Combination[]): Selection {
  const best = combinations.find(isAcceptable);
  if (best?.agreement === "exact") return preferMovingTime(best, combinations);

  // A whole number without a label is a map marker or a title more often than the run's distance.
  const isMeasured = ({ figure, fidelity }: Candidate) =>
    figure.shape === "decimal" || figure.role === "distance" || fidelity === "repaired";
  if (best && (isMeasured(best.distance) || best.distance.score >= -1)) return best;
  const distance = candidates.distances.filter(isCredible).find(isMeasured);
  // A time that gives the distance an impossible pace is kept only when its label or notation is explicit.
  const duration = candidates.durations
    .filter(isCredible)
    .find(({ isIdentified }) => !distance || isIdentified);
  return { distance, duration };
}
