// Decides which selected figures the runner must confirm. A wrong value without a flag is the worst outcome.
import type { Candidate, Candidates } from "./candidates";
import { getDistanceM, getPaceSPerKm, hasPlausiblePace, isWeakRate, type Combination } from "./combinations";
import type { PageLine } from "./page-line";
import { isCredible } from "./selection";
import { OTHER_SPORT_PATTERN, RUN_PATTERN } from "./vocabulary";

export type FigureFlag = "unreadable" | "unconfirmed" | "unit-unknown" | "several-runs" | "not-a-run";

const RUNNING_PACE_S_PER_KM = { min: 150, max: 720 };
/** Rides show speed instead of pace, so a speed above 15 km/h needs the word "run". */
const MIN_PACE_FROM_SPEED_S_PER_KM = 240;
/** A longer distance is more often a month's total than one run. */
const MAX_TYPICAL_DISTANCE_M = 45_000;
const MIN_RIVAL_HEIGHT_RATIO = 0.75;
const DOMINANT_HEIGHT_RATIO = 1.25;

export interface PageAnalysis {
  lines: readonly PageLine[];
  candidates: Candidates;
  combinations: readonly Combination[];
}

function getHeightRatio(candidate: Candidate, reference: Candidate): number {
  return candidate.figure.frame.height / reference.figure.frame.height;
}

function hasDifferentValue(first: Candidate, second: Candidate): boolean {
  const tolerance = Math.max(first.resolution, second.resolution) * 1.01;
  return first.figure !== second.figure && Math.abs(first.value - second.value) > tolerance;
}

function isOtherSport(selected: Combination, lines: readonly PageLine[]): boolean {
  const paceSPerKm = getPaceSPerKm(selected);
  if (selected.rate && (paceSPerKm < RUNNING_PACE_S_PER_KM.min || paceSPerKm > RUNNING_PACE_S_PER_KM.max))
    return true;
  if (lines.some(({ text }) => RUN_PATTERN.test(text))) return false;
  const isRideSpeed = selected.rate?.quantity === "speed" && paceSPerKm < MIN_PACE_FROM_SPEED_S_PER_KM;
  return isRideSpeed || lines.some(({ text }) => OTHER_SPORT_PATTERN.test(text));
}

/** Another distance with its own time: confirmed by a pace, or about as prominent as the selected one. */
function isSecondRun(other: Combination, selected: Combination): boolean {
  const { distance, duration, rate, agreement } = other;
  if (!hasDifferentValue(duration, selected.duration) || distance.figure === selected.distance.figure)
    return false;
  if (duration.figure === selected.rate?.figure || !hasPlausiblePace(other)) return false;
  const isLap = distance.value === 1;
  if (isLap || !isCredible(distance) || !isCredible(duration)) return false;
  if (rate && agreement === "exact" && !isWeakRate(rate) && rate.figure !== selected.rate?.figure)
    return true;
  return (
    distance.isIdentified &&
    distance.figure.shape === "decimal" &&
    hasDifferentValue(distance, selected.distance) &&
    getHeightRatio(distance, selected.distance) >= MIN_RIVAL_HEIGHT_RATIO
  );
}

/** A larger figure in larger type suggests that the selection is a lap or a record inside the run. */
function isDominated(selected: Candidate, others: readonly Candidate[]): boolean {
  return others.some(
    (other) =>
      isCredible(other) &&
      other.fidelity === "literal" &&
      other.figure.shape !== "integer" &&
      other.value > selected.value &&
      hasDifferentValue(other, selected) &&
      getHeightRatio(other, selected) >= DOMINANT_HEIGHT_RATIO,
  );
}

function isTrusted({ figure, fidelity, isIdentified }: Candidate): boolean {
  if (figure.region !== undefined || figure.role === "partial" || figure.role === "clock") return false;
  return fidelity === "literal" || (fidelity === "repaired" && isIdentified);
}

function isConfirmed({ distance, duration, rate, agreement }: Combination, candidates: Candidates): boolean {
  if (!rate || agreement !== "exact" || !isTrusted(distance) || !isTrusted(duration)) return false;
  if (isWeakRate(rate)) return false;
  if ([distance, duration, rate].every(({ fidelity }) => fidelity !== "literal")) return false;
  const hasMovingTime = candidates.durations.some(
    (other) =>
      other.figure.role === "duration" && other.fidelity === "literal" && hasDifferentValue(other, duration),
  );
  if (duration.figure.role === "elapsed" && hasMovingTime) return false;
  return !isDominated(distance, candidates.distances) && !isDominated(duration, candidates.durations);
}

/** A pace checks the distance and the time only together, so one flag covers both. */
export function findFlag(selected: Combination, page: PageAnalysis): FigureFlag | null {
  if (isOtherSport(selected, page.lines)) return "not-a-run";
  if (selected.distance.figure.region === "period-totals") return "several-runs";
  if (page.combinations.some((other) => isSecondRun(other, selected))) return "several-runs";
  if (!isConfirmed(selected, page.candidates)) return "unconfirmed";
  return getDistanceM(selected) > MAX_TYPICAL_DISTANCE_M ? "several-runs" : null;
}
