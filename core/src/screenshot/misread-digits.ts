// Detects a misread digit that the rounding of the pace hides, from the other figures on the page.
import type { Candidate, Candidates } from "./candidates";
import { isDoubtful, MAX_APPROXIMATE_ERROR, measureError, type Combination } from "./combinations";
import { findMinimum, isSameRow } from "./geometry";
import { isCredible, MAX_RUNNING_PACE_S } from "./selection";

/** A letter between a distance and its unit, as in `8.0?km`, is its last digit. */
const GARBLED_LAST_DIGIT_PATTERN = /\d[.,]\d[^\d\s(/] ?(?:k[mn]|mi)\b/;
const TEN_MINUTES_S = 600;
/** With a longer pause, elapsed time no longer fits the pace. */
const MAX_HIDDEN_PAUSE_S = 20;

/** A rate in the row of another distance belongs to a lap or a record. */
function isRateOfOtherDistance(rate: Candidate, distance: Candidate, { distances }: Candidates): boolean {
  const isInRow = ({ figure }: Candidate) => isSameRow(figure.frame, rate.figure.frame);
  return (
    !isInRow(distance) &&
    distances.some(
      (other) =>
        other.unit !== undefined &&
        other.figure.shape === "decimal" &&
        other.figure.unit !== "m" &&
        isInRow(other),
    )
  );
}

/** True when the page has a pace and a speed, and one of the two nearly fits but not to within its rounding. */
function hasConflictingRate({ distance, duration, unit }: Combination, candidates: Candidates): boolean {
  const rates = candidates.rates.filter(
    (rate) =>
      rate.isIdentified &&
      rate.fidelity === "literal" &&
      !isDoubtful(rate) &&
      rate.figure !== duration.figure &&
      !isRateOfOtherDistance(rate, distance, candidates),
  );
  return (["pace", "speed"] as const).some((quantity) => {
    const errors = rates
      .filter((rate) => rate.quantity === quantity)
      .map((rate) => measureError(distance, duration, rate, unit));
    const minError = Math.min(...errors);
    return minError > 0 && minError <= MAX_APPROXIMATE_ERROR;
  });
}

function countDifferentDigits(first: Candidate, second: Candidate): number {
  const getDigits = ({ figure }: Candidate) => figure.parts.join("").padStart(6, "0");
  return [...getDigits(first)].filter((digit, index) => digit !== getDigits(second)[index]).length;
}

/** The last tick of a chart and the last row of a cumulative lap table repeat the run's total. */
function listConflictingTotals(selected: Candidate, candidates: readonly Candidate[]): Candidate[] {
  return (["axis", "table"] as const).flatMap((region) => {
    const series = candidates.filter(
      ({ figure, fidelity }) => figure.region === region && fidelity === "literal",
    );
    const total = findMinimum(series, ({ value }) => -value);
    if (!total) return [];
    // A series of whole minutes or kilometres stops short of the total.
    const isRound = total.value % (total.quantity === "duration" ? 60 : 1) === 0;
    const difference = Math.abs(total.value - selected.value);
    const exceedsRounding = difference > Math.max(total.resolution, selected.resolution) * 1.01;
    return !isRound && exceedsRounding && difference <= selected.value * MAX_APPROXIMATE_ERROR ? total : [];
  });
}

/** A moving time with a misread leading digit no longer fits the pace, so elapsed time is selected instead. */
function hasMisreadMovingTime(selected: Candidate, durations: readonly Candidate[]): boolean {
  return durations.filter(isCredible).some(({ value, figure }) => {
    if (figure.role === "elapsed" || figure.shape !== selected.figure.shape) return false;
    if (selected.figure.role === "duration" && figure.role !== "duration") return false;
    if (figure.parts.join("").length !== selected.figure.parts.join("").length) return false;
    const misreadingS = Math.ceil((value - selected.value) / TEN_MINUTES_S) * TEN_MINUTES_S;
    const pausedS = selected.value - (value - misreadingS);
    return value >= MAX_RUNNING_PACE_S && misreadingS !== 0 && pausedS > 0 && pausedS <= MAX_HIDDEN_PAUSE_S;
  });
}

export function mayHaveMisreadDigit(selected: Combination, candidates: Candidates): boolean {
  const { distance, duration, rate } = selected;
  return (
    GARBLED_LAST_DIGIT_PATTERN.test(distance.figure.line.text) ||
    (rate !== undefined && isRateOfOtherDistance(rate, distance, candidates)) ||
    hasConflictingRate(selected, candidates) ||
    hasMisreadMovingTime(duration, candidates.durations) ||
    listConflictingTotals(distance, candidates.distances).length > 0 ||
    // A chart can span elapsed time, which usually differs from moving time in several digits.
    listConflictingTotals(duration, candidates.durations).some(
      (total) => countDifferentDigits(total, duration) === 1,
    )
  );
}
