// Decides which selected figures the runner must confirm. A wrong value without a flag is the worst outcome.
import {
  DOMINANT_HEIGHT_RATIO,
  getHeightRatio,
  hasDifferentValue,
  MIN_RIVAL_HEIGHT_RATIO,
  type Candidate,
} from "./candidates";
import { getPaceSPerKm, isDoubtful, isVerified, type Combination } from "./combinations";
import { mayHaveMisreadDigit } from "./misread-digits";
import type { PageAnalysis } from "./page-analysis";
import type { PageLine } from "./page-line";
import type { Figure } from "./regions";
import { isCredible, MAX_RUNNING_PACE_S, MIN_MOVING_SHARE, MIN_PEER_HEIGHT_RATIO } from "./selection";
import { showsSeveralRuns } from "./several-runs";
import { hasPaceNotation } from "./tokens";
import { OTHER_SPORT_PATTERN, RUN_PATTERN } from "./vocabulary";

export type FigureFlag = "unreadable" | "unconfirmed" | "unit-unknown" | "several-runs" | "not-a-run";

/** Widest when the page names a run. Otherwise a slow pace is a walk, and a high speed is a ride. */
const RUNNING_PACES_S_PER_KM = {
  named: { min: 150, max: 840 },
  pace: { min: 160, max: 600 },
  speed: { min: 240, max: 540 },
};
const STEP_COUNT_PATTERN = /^\d\d?[., ]?\d{3} ?(?:$|[^\d:.,' ])/;
/** In kilometres or miles. Over a longer distance, the time is well above any pace of the run. */
const MAX_SHORT_DISTANCE = 1.3;
const HEADLINE_HEIGHT_RATIO = 1.5;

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

/** A larger figure in larger type suggests that the selection is a lap or a record inside the run. */
function isDominated(selected: Candidate, others: readonly Candidate[]): boolean {
  return others.some(
    (other) =>
      isCredible(other) &&
      other.figure.role !== "elapsed" &&
      // A whole number is a title or a goal, unless it has lost its separator.
      other.fidelity === (other.figure.shape === "integer" ? "repaired" : "literal") &&
      other.value > selected.value &&
      hasDifferentValue(other, selected) &&
      getHeightRatio(other, selected) >= DOMINANT_HEIGHT_RATIO,
  );
}

/** The run's distance is the headline if there is one, and is not in metres if another is in kilometres. */
function hasLikelierDistance(selected: Candidate, distances: readonly Candidate[]): boolean {
  return distances.some((other) => {
    if (!hasDifferentValue(other, selected)) return false;
    const isInLargerUnit =
      selected.figure.unit === "m" && other.unit !== undefined && other.figure.unit !== "m";
    if (other.figure.region === "period-totals") return isInLargerUnit;
    return isCredible(other) && (isInLargerUnit || getHeightRatio(other, selected) >= HEADLINE_HEIGHT_RATIO);
  });
}

/** A short run's time and its paces look alike, and primes are the usual notation of a pace. */
function mayBePace({ duration, rate }: Combination, durations: readonly Candidate[]): boolean {
  if (duration.figure.shape !== "primed" || duration.value >= MAX_RUNNING_PACE_S) return false;
  const isLikelierTime = (other: Candidate) =>
    isCredible(other) && other.figure.shape !== "primed" && other.figure !== rate?.figure;
  return !rate?.isIdentified || durations.some(isLikelierTime);
}

/** Near 1 km or mile, a best pace or a time of day can fit as the run's time, and so can the true time. */
function hasRivalShortTime(
  { distance, duration }: Combination,
  combinations: readonly Combination[],
): boolean {
  if (!hasPaceNotation(duration.figure) || distance.value > MAX_SHORT_DISTANCE) return false;
  return combinations.some(
    (other) =>
      other.distance === distance &&
      other.agreement !== undefined &&
      !isDoubtful(other.duration) &&
      // "Tempo" labels both times and paces, so a label does not outweigh a notation that only times have.
      !(duration.isIdentified && hasPaceNotation(other.duration.figure)) &&
      other.duration.figure.role !== "elapsed" &&
      hasDifferentValue(other.duration, duration),
  );
}

/** True when a shorter time that has lost its separator fits the pace too: the selected one may be elapsed time. */
function hasGarbledMovingTime(selected: Combination, combinations: readonly Combination[]): boolean {
  return combinations.some(
    ({ distance, duration, agreement }) =>
      distance === selected.distance &&
      agreement === "exact" &&
      duration.fidelity === "repaired" &&
      duration.figure.region === undefined &&
      duration.value < selected.duration.value &&
      duration.value >= selected.duration.value * MIN_MOVING_SHARE &&
      hasDifferentValue(duration, selected.duration),
  );
}

/** True when the label of moving time is on another figure: that time, garbled, or its neighbour if it was lost. */
function hasTimeLabelElsewhere({ duration, rate }: Combination, figures: readonly Figure[]): boolean {
  const labelledFigures = figures.filter(
    (figure) => figure.role === "duration" && !figure.region && figure !== rate?.figure,
  );
  if (duration.figure.role === "elapsed") return labelledFigures.length > 0;
  return (
    duration.figure.role === undefined && labelledFigures.some(({ line }) => /^\d[0-5]\d$/.test(line.text))
  );
}

/** True when another time on the page may be the moving time, although the pace agrees with this one. */
function mayIncludePauses({ distance, duration, rate }: Combination, page: PageAnalysis): boolean {
  const { role, shape } = duration.figure;
  const recordTimes = page.combinations
    .filter(
      (other) =>
        isVerified(other) && other.distance.isIdentified && hasDifferentValue(other.distance, distance),
    )
    .map((other) => other.duration);
  return page.candidates.durations.some((other) => {
    const isShorter = other.fidelity === "literal" && !isDoubtful(other) && other.value < duration.value;
    if (!isShorter || (role === "duration" && other.figure.role !== "duration")) return false;
    if (other.figure === rate?.figure || recordTimes.includes(other)) return false;
    // Without a label, a time in smaller type is a time of day or a marker on a map.
    if (!other.isIdentified && getHeightRatio(other, duration) < MIN_PEER_HEIGHT_RATIO) return false;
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

function isConfirmed(selected: Combination, page: PageAnalysis): boolean {
  const { candidates, combinations } = page;
  const { distance, duration } = selected;
  if (!isVerified(selected)) return false;
  // One kilometre's time equals its pace, so any lap agrees with itself.
  if (distance.value === 1) return false;
  if (mayBePace(selected, candidates.durations) || hasRivalShortTime(selected, combinations)) return false;
  if (mayHaveMisreadDigit(selected, candidates) || hasTimeLabelElsewhere(selected, page.figures))
    return false;
  if (mayIncludePauses(selected, page) || hasSecondTiming(selected, combinations)) return false;
  if (hasGarbledMovingTime(selected, combinations) || hasLikelierDistance(distance, candidates.distances))
    return false;
  return !isDominated(distance, candidates.distances) && !isDominated(duration, candidates.durations);
}

/** A pace checks the distance and the time only together, so one flag covers both. */
export function findFlag(selected: Combination, page: PageAnalysis): FigureFlag | null {
  if (isOtherSport(selected, page.lines) || isLedByStepCount(selected, page.figures)) return "not-a-run";
  if (showsSeveralRuns(selected, page)) return "several-runs";
  return isConfirmed(selected, page) ? null : "unconfirmed";
}
