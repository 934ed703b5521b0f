// Detects a second run from its time or its pace, when its distance was lost or misread.
import {
  DOMINANT_HEIGHT_RATIO,
  getHeightRatio,
  MIN_RIVAL_HEIGHT_RATIO,
  type Candidate,
  type Candidates,
} from "./candidates";
import { isDoubtful, isVerified, measureError, type Combination } from "./combinations";
import {
  isLongDistance,
  isSelected,
  MAX_ELAPSED_RATIO,
  measureSeparation,
  type PageAnalysis,
} from "./page-analysis";
import { hasRecordPace, isLapOrRecord, isRecordDistance } from "./records";
import { isCredible, MAX_RUNNING_PACE_S, MIN_MOVING_SHARE } from "./selection";
import { hasPaceNotation } from "./tokens";

/** A time above this multiple of a pace is not itself a pace of the same run. */
const MIN_TIME_TO_PACE_RATIO = 1.15;
/** The pace of one lap differs from the average by less than this share. */
const MAX_LAP_PACE_ERROR = 0.06;
/** The cards of a collage differ in scale. */
const MIN_SECOND_RUN_HEIGHT_RATIO = 0.35;

/** True for the selected run's time with or without its pauses, and for the time of one of its records. */
function isPartOfRun(duration: Candidate, selected: Combination, page: PageAnalysis): boolean {
  const ratio = duration.value / selected.duration.value;
  if (Math.min(ratio, 1 / ratio) >= MIN_MOVING_SHARE || duration.figure.role === "elapsed") return true;
  return page.combinations.some((other) => {
    if (other.duration !== duration) return false;
    if (other.distance === selected.distance) return isVerified(other);
    return (
      isLapOrRecord(other.distance, selected, false) &&
      measureSeparation(other.distance, duration) <= duration.figure.frame.height &&
      hasRecordPace(other, selected)
    );
  });
}

function listUnusedPaces(selected: Combination, { rates }: Candidates): Candidate[] {
  return rates.filter((rate) => rate.quantity === "pace" && !isDoubtful(rate) && !isSelected(rate, selected));
}

/** The paces that stand nearer to `duration` than to the selected time, and are shorter than it. */
function listOwnPaces(duration: Candidate, selected: Combination, candidates: Candidates): Candidate[] {
  return listUnusedPaces(selected, candidates).filter(
    (pace) =>
      pace.figure !== duration.figure &&
      pace.value * MIN_TIME_TO_PACE_RATIO < duration.value &&
      (pace.isIdentified || pace.value < MAX_RUNNING_PACE_S) &&
      measureSeparation(pace, duration) <= measureSeparation(pace, selected.duration),
  );
}

/** An unrelated time is a second run whose distance was lost, or has no unit or label. */
function isSecondRunTime(duration: Candidate, selected: Combination, page: PageAnalysis): boolean {
  const heightRatio = getHeightRatio(duration, selected.duration);
  const selectedPaceS = selected.duration.value / selected.distance.value;
  if (!isCredible(duration) || duration.fidelity !== "literal" || isSelected(duration, selected))
    return false;
  if (heightRatio < MIN_SECOND_RUN_HEIGHT_RATIO || isPartOfRun(duration, selected, page)) return false;
  if (hasPaceNotation(duration.figure) && duration.value < selectedPaceS * MIN_TIME_TO_PACE_RATIO)
    return false;

  const ownPaces = listOwnPaces(duration, selected, page.candidates);
  if (duration.value > selected.duration.value) {
    // The selection may be a record inside the longer run.
    if (isRecordDistance(selected.distance) && heightRatio >= MIN_RIVAL_HEIGHT_RATIO) return true;
    // A longer time beside a faster pace may be the selected run's elapsed time and best pace.
    const mayBeElapsed = duration.value <= selected.duration.value * MAX_ELAPSED_RATIO;
    return ownPaces.some((pace) => !mayBeElapsed || pace.value > selectedPaceS);
  }
  return (
    ownPaces.length > 0 ||
    heightRatio >= (isLongDistance(selected) ? MIN_RIVAL_HEIGHT_RATIO : DOMINANT_HEIGHT_RATIO)
  );
}

/** A pace that is labelled as the average, and fits no time of the selected distance, belongs to another run. */
function hasSecondAveragePace(selected: Combination, { candidates }: PageAnalysis): boolean {
  const isRival = (pace: Candidate) =>
    getHeightRatio(pace, selected.duration) >= MIN_RIVAL_HEIGHT_RATIO ||
    (pace.unit !== undefined && selected.rate?.figure.role !== "pace");
  const elapsedTimes = candidates.durations.filter(({ figure }) => figure.role === "elapsed");
  return listUnusedPaces(selected, candidates)
    .filter(({ figure, fidelity }) => figure.role === "pace" && fidelity === "literal")
    .filter(isRival)
    .some((pace) =>
      [selected.duration, ...elapsedTimes].every(
        (duration) => measureError(selected.distance, duration, pace, selected.unit) > MAX_LAP_PACE_ERROR,
      ),
    );
}

/** Without a verified selection, the unused times and paces may be the selected run's own. */
export function hasRunWithoutDistance(selected: Combination, page: PageAnalysis): boolean {
  if (!isVerified(selected)) return false;
  return (
    page.candidates.durations.some((duration) => isSecondRunTime(duration, selected, page)) ||
    hasSecondAveragePace(selected, page)
  );
}
