// Decides which selected figures the runner must confirm. A wrong value without a flag is the worst outcome.
import { METERS_PER_KM } from "../runs/run";
import { MAX_TYPICAL_DISTANCE_M, type Candidate, type Candidates } from "./candidates";
import { getDistanceM, getPaceSPerKm, isDoubtful, isVerified, type Combination } from "./combinations";
import { measureGap } from "./geometry";
import type { PageLine } from "./page-line";
import type { Figure } from "./regions";
import { isCredible, MIN_MOVING_SHARE } from "./selection";
import { OTHER_SPORT_PATTERN, RUN_PATTERN } from "./vocabulary";

export type FigureFlag = "unreadable" | "unconfirmed" | "unit-unknown" | "several-runs" | "not-a-run";

/** Widest when the page names a run. Otherwise a slow pace is a walk, and a high speed is a ride. */
const RUNNING_PACES_S_PER_KM = {
  named: { min: 150, max: 840 },
  pace: { min: 160, max: 600 },
  speed: { min: 240, max: 540 },
};
const STEP_COUNT_PATTERN = /^\d\d?[., ]?\d{3}(?![\d:.,'])/;
const MIN_RIVAL_HEIGHT_RATIO = 0.75;

const DOMINANT_HEIGHT_RATIO = 1.25;

export interface PageAnalysis {
  lines: readonly PageLine[];
  figures: readonly Figure[];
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
  const mentionsRun = lines.some(({ text }) => RUN_PATTERN.test(text));
  if (!mentionsRun && lines.some(({ text }) => OTHER_SPORT_PATTERN.test(text))) return true;
  if (!selected.rate) return false;
  const paceSPerKm = getPaceSPerKm(selected);
  const { min, max } =
    RUNNING_PACES_S_PER_KM[mentionsRun ? "named" : selected.rate.quantity === "speed" ? "speed" : "pace"];
  return paceSPerKm < min || paceSPerKm > max;
}

/** A day's summary is led by its step count, in any language. */
function isLedByStepCount({ distance, duration }: Combination, figures: readonly Figure[]): boolean {
  const summaryHeight = Math.max(distance.figure.frame.height, duration.figure.frame.height);
  return figures.some(
    ({ line, frame }) =>
      STEP_COUNT_PATTERN.test(line.figureText) && frame.height >= summaryHeight * DOMINANT_HEIGHT_RATIO,
  );
}

/** A second distance that is as prominent as the selected one, or has a time or a pace of its own. */
function isSecondRun(distance: Candidate, selected: Combination, page: PageAnalysis): boolean {
  const selectedFigures = [selected.distance, selected.duration, selected.rate].map(
    (candidate) => candidate?.figure,
  );
  const isUnused = (candidate: Candidate | undefined) => !selectedFigures.includes(candidate?.figure);
  const isProminent = getHeightRatio(distance, selected.distance) >= MIN_RIVAL_HEIGHT_RATIO;
  const isRoundPart = Number.isInteger(distance.value) && distance.value < selected.distance.value;
  const isLapOrRecord =
    isRoundPart &&
    (distance.value === 1 ||
      distance.figure.shape === "integer" ||
      (!isProminent && distance.figure.role !== "distance"));
  if (!isUnused(distance) || isLapOrRecord) return false;

  const isVerifiedSeparately = page.combinations.some(
    (other) =>
      other.distance === distance &&
      isVerified(other) &&
      isUnused(other.rate) &&
      hasDifferentValue(other.duration, selected.duration),
  );
  if (isVerifiedSeparately) return true;
  const isExplicit = isCredible(distance) && distance.isIdentified && distance.figure.shape === "decimal";
  if (!isExplicit || !hasDifferentValue(distance, selected.distance)) return false;

  const belongsToDistance = (other: Candidate) =>
    isUnused(other) &&
    !isDoubtful(other) &&
    measureGap(other.figure.frame, distance.figure.frame) <
      measureGap(other.figure.frame, selected.distance.figure.frame);
  const { durations, rates } = page.candidates;
  const ownFigures = new Set([...durations, ...rates].filter(belongsToDistance).map(({ figure }) => figure));
  return ownFigures.size > 0 || (isProminent && distance.value * METERS_PER_KM <= MAX_TYPICAL_DISTANCE_M);
}

function hasSeveralStarts(lines: readonly PageLine[]): boolean {
  const days = lines.flatMap(({ date, clock }) =>
    date && clock && date.format !== "relative" ? date.days[0]?.day : [],
  );
  return new Set(days).size > 1;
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

/** True when another time on the page may be the moving time, although the pace agrees with this one. */
function mayIncludePauses(duration: Candidate, others: readonly Candidate[]): boolean {
  const { role, shape } = duration.figure;
  return others.some((other) => {
    const isShorter = other.fidelity === "literal" && !isDoubtful(other) && other.value < duration.value;
    if (!isShorter || role === "duration") return false;
    if (role === "elapsed" && other.figure.role === "duration") return true;
    return other.figure.shape === shape && other.value >= duration.value * MIN_MOVING_SHARE;
  });
}

/** Some apps give timer time and moving time a pace each, and only the runner knows which the watch shows. */
function hasSecondTiming(selected: Combination, combinations: readonly Combination[]): boolean {
  return combinations
    .filter(isVerified)
    .some(
      ({ distance, duration, rate }) =>
        distance === selected.distance &&
        rate?.quantity === "pace" &&
        selected.rate?.quantity === "pace" &&
        rate.value !== selected.rate.value &&
        duration.figure.role !== "elapsed" &&
        hasDifferentValue(duration, selected.duration) &&
        getHeightRatio(duration, selected.duration) >= MIN_RIVAL_HEIGHT_RATIO,
    );
}

function isConfirmed(selected: Combination, { candidates, combinations }: PageAnalysis): boolean {
  const { distance, duration } = selected;
  if (!isVerified(selected)) return false;
  // One kilometre's time equals its pace, so any lap agrees with itself.
  if (distance.value === 1) return false;
  if (mayIncludePauses(duration, candidates.durations) || hasSecondTiming(selected, combinations))
    return false;
  return !isDominated(distance, candidates.distances) && !isDominated(duration, candidates.durations);
}

/** A pace checks the distance and the time only together, so one flag covers both. */
export function findFlag(selected: Combination, page: PageAnalysis): FigureFlag | null {
  if (isOtherSport(selected, page.lines) || isLedByStepCount(selected, page.figures)) return "not-a-run";
  if (selected.distance.figure.region === "period-totals" || hasSeveralStarts(page.lines))
    return "several-runs";
  if (page.candidates.distances.some((distance) => isSecondRun(distance, selected, page)))
    return "several-runs";
  if (!isConfirmed(selected, page)) return "unconfirmed";
  return getDistanceM(selected) > MAX_TYPICAL_DISTANCE_M ? "several-runs" : null;
}
