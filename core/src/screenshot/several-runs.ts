// Detects a picture that shows more than one run: a collage, a list, or a period's totals.
import { METERS_PER_KM } from "../runs/run";
import {
  getHeightRatio,
  hasDifferentValue,
  MAX_TYPICAL_DISTANCE_M,
  MIN_RIVAL_HEIGHT_RATIO,
  type Candidate,
} from "./candidates";
import { getDistanceM, isDoubtful, isVerified, type Combination } from "./combinations";
import {
  isLongDistance,
  isSelected,
  MAX_ELAPSED_RATIO,
  measureSeparation,
  type PageAnalysis,
} from "./page-analysis";
import type { PageLine } from "./page-line";
import { hasRecordPace, isLapOrRecord } from "./records";
import { hasRunWithoutDistance } from "./run-without-distance";
import { isCredible } from "./selection";
import { RUN_PATTERN } from "./vocabulary";

/** True when three unused figures agree once a lost separator is restored in one of them. */
function agreesAfterRepair(
  { distance, duration, rate, agreement }: Combination,
  selected: Combination,
): boolean {
  if (!rate || agreement !== "exact") return false;
  const members = [distance, duration, rate];
  return (
    members.filter(isDoubtful).length === 1 &&
    members.every(
      (member) =>
        !isSelected(member, selected) &&
        !member.figure.region &&
        member.fidelity !== "guessed" &&
        member.figure.role !== "partial",
    )
  );
}

/** A second distance that is labelled, is as prominent as the selected one, or has a time or a pace of its own. */
function isSecondRun(distance: Candidate, selected: Combination, page: PageAnalysis): boolean {
  const isProminent = getHeightRatio(distance, selected.distance) >= MIN_RIVAL_HEIGHT_RATIO;
  if (isSelected(distance, selected)) return false;
  const ownCombinations = page.combinations.filter(
    (other) =>
      other.distance === distance &&
      (isVerified(other) || agreesAfterRepair(other, selected)) &&
      hasDifferentValue(other.duration, selected.duration),
  );
  if (isLapOrRecord(distance, selected, isProminent)) {
    if (distance.figure.shape !== "decimal") return false;
    if (distance.value === 1) return isProminent && isLongDistance(selected) && ownCombinations.length > 0;
    return ownCombinations.some((other) => other.duration.isIdentified && !hasRecordPace(other, selected));
  }
  if (ownCombinations.length > 0) return true;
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
      !isSelected(other, selected) &&
      !isDoubtful(other) &&
      measureSeparation(other, distance) < measureSeparation(other, selected.distance),
  );
  return (
    hasOwnFigure ||
    ((isProminent || role === "distance") && distance.value * METERS_PER_KM <= MAX_TYPICAL_DISTANCE_M)
  );
}

/** One run shows one day, and at most a start and an end. */
function hasSeveralStarts(lines: readonly PageLine[], durationS: number): boolean {
  const starts = lines.filter(({ hasTimeOfDay, date }) => hasTimeOfDay && date?.format !== "relative");
  const days = starts.flatMap(({ date }) =>
    date && date.format !== "relative" ? date.days.slice(0, 1) : [],
  );
  if (new Set(days.map(({ month, day }) => `${month}-${day}`)).size > 1) return true;
  if (new Set(starts.map(({ clock, text }) => clock?.secondOfDay ?? text)).size > 2) return true;

  // A date that is illegible cannot be compared, but an end follows its start by about the run's time.
  const [startS, endS] = starts.flatMap(({ text, clock }) =>
    clock && /20\d\d/.test(text) ? clock.secondOfDay : [],
  );
  return (
    startS !== undefined && endS !== undefined && Math.abs(endS - startS) > durationS * MAX_ELAPSED_RATIO
  );
}

/** Totals whose heading was cropped or lost look like one long run, but have no start time or title. */
function mayBeTotals(selected: Combination, lines: readonly PageLine[]): boolean {
  const describesOneRun = lines.some(({ text, hasTimeOfDay }) => hasTimeOfDay || RUN_PATTERN.test(text));
  return describesOneRun ? getDistanceM(selected) > MAX_TYPICAL_DISTANCE_M : isLongDistance(selected);
}

export function showsSeveralRuns(selected: Combination, page: PageAnalysis): boolean {
  return (
    selected.distance.figure.region === "period-totals" ||
    hasSeveralStarts(page.lines, selected.duration.value) ||
    page.candidates.distances.some((distance) => isSecondRun(distance, selected, page)) ||
    hasRunWithoutDistance(selected, page) ||
    (isVerified(selected) && mayBeTotals(selected, page.lines))
  );
}
