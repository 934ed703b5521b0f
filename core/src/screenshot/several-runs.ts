// Detects a picture that shows more than one run: a collage, a list, or a period's totals.
import { METERS_PER_KM } from "../runs/run";
import {
  getHeightRatio,
  hasDifferentValue,
  MAX_TYPICAL_DISTANCE_M,
  MIN_RIVAL_HEIGHT_RATIO,
  type Candidate,
  type Candidates,
} from "./candidates";
import { getDistanceM, isDoubtful, isVerified, type Combination } from "./combinations";
import { isSameRow, measureGap } from "./geometry";
import type { PageLine } from "./page-line";
import type { Figure } from "./regions";
import { isCredible, MAX_RUNNING_PACE_S, MIN_MOVING_SHARE } from "./selection";
import { RUN_PATTERN } from "./vocabulary";

/** A half marathon, with a margin for the error of GPS. */
const MAX_UNTITLED_DISTANCE_M = 22_000;

export interface PageAnalysis {
  lines: readonly PageLine[];
  figures: readonly Figure[];
  candidates: Candidates;
  combinations: readonly Combination[];
}

/** The cells of one row belong together, however far apart they are. */
function measureSeparation({ figure: first }: Candidate, { figure: second }: Candidate): number {
  return isSameRow(first.frame, second.frame) ? 0 : measureGap(first.frame, second.frame);
}

function isLapOrRecord(distance: Candidate, selected: Combination, isProminent: boolean): boolean {
  const { value, figure } = distance;
  if (value >= selected.distance.value || !Number.isInteger(value)) return false;
  return figure.shape === "integer" || ((value === 1 || !isProminent) && figure.role !== "distance");
}

/** A second distance that is labelled, is as prominent as the selected one, or has a time or a pace of its own. */
function isSecondRun(distance: Candidate, selected: Combination, page: PageAnalysis): boolean {
  const selectedFigures = [selected.distance, selected.duration, selected.rate].map(
    (candidate) => candidate?.figure,
  );
  const isUnused = (candidate: Candidate) => !selectedFigures.includes(candidate.figure);
  const isProminent = getHeightRatio(distance, selected.distance) >= MIN_RIVAL_HEIGHT_RATIO;
  if (!isUnused(distance) || isLapOrRecord(distance, selected, isProminent)) return false;

  const isVerifiedSeparately = page.combinations.some(
    (other) =>
      other.distance === distance &&
      isVerified(other) &&
      hasDifferentValue(other.duration, selected.duration),
  );
  if (isVerifiedSeparately) return true;
  const { shape, region, role } = distance.figure;
  if (shape !== "decimal" || !distance.isIdentified || !hasDifferentValue(distance, selected.distance))
    return false;
  // A list of runs is a table too, but its distances are uneven and as large in type as the selected one.
  if (region === "table")
    return (
      isProminent &&
      distance.fidelity === "literal" &&
      distance.value > 1 &&
      !Number.isInteger(distance.value)
    );
  if (!isCredible(distance)) return false;

  const hasOwnFigure = [...page.candidates.durations, ...page.candidates.rates].some(
    (other) =>
      isUnused(other) &&
      !isDoubtful(other) &&
      measureSeparation(other, distance) < measureSeparation(other, selected.distance),
  );
  return (
    hasOwnFigure ||
    ((isProminent || role === "distance") && distance.value * METERS_PER_KM <= MAX_TYPICAL_DISTANCE_M)
  );
}

/** A prominent, unrelated time beside a pace of its own is a second run whose distance was not recognised. */
function hasRunWithoutDistance(selected: Combination, { distances, durations, rates }: Candidates): boolean {
  return durations.filter(isCredible).some((duration) => {
    const isBeside = (other: Candidate) =>
      other.figure !== duration.figure && isSameRow(other.figure.frame, duration.figure.frame);
    const ratio = duration.value / selected.duration.value;
    return (
      Math.min(ratio, 1 / ratio) < MIN_MOVING_SHARE &&
      duration.fidelity === "literal" &&
      duration.figure.role !== "elapsed" &&
      (duration.isIdentified || duration.value >= MAX_RUNNING_PACE_S) &&
      getHeightRatio(duration, selected.duration) >= MIN_RIVAL_HEIGHT_RATIO &&
      !distances.some(
        (distance) => isBeside(distance) && distance.isIdentified && distance.figure.unit !== "m",
      ) &&
      rates.some(
        (rate) =>
          isBeside(rate) &&
          rate.quantity === "pace" &&
          rate.isIdentified &&
          !isDoubtful(rate) &&
          rate.figure !== selected.rate?.figure,
      )
    );
  });
}

/** One run shows one day, and at most a start and an end. */
function hasSeveralStarts(lines: readonly PageLine[]): boolean {
  const starts = lines.flatMap(({ date, clock }) =>
    date && clock && date.format !== "relative" ? { day: date.days[0]?.day, time: clock.secondOfDay } : [],
  );
  return new Set(starts.map(({ day }) => day)).size > 1 || new Set(starts.map(({ time }) => time)).size > 2;
}

/** Totals whose heading was cropped or lost look like one long run, but have no start time or title. */
function mayBeTotals(selected: Combination, lines: readonly PageLine[]): boolean {
  const describesOneRun = lines.some(
    ({ text, date, clock }) => (clock && (date ?? clock.isUnmistakable)) || RUN_PATTERN.test(text),
  );
  return getDistanceM(selected) > (describesOneRun ? MAX_TYPICAL_DISTANCE_M : MAX_UNTITLED_DISTANCE_M);
}

export function showsSeveralRuns(selected: Combination, page: PageAnalysis): boolean {
  return (
    selected.distance.figure.region === "period-totals" ||
    hasSeveralStarts(page.lines) ||
    page.candidates.distances.some((distance) => isSecondRun(distance, selected, page)) ||
    hasRunWithoutDistance(selected, page.candidates) ||
    (isVerified(selected) && mayBeTotals(selected, page.lines))
  );
}
