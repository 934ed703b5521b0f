// Derives a workout's distance and per-kilometre splits from its distance samples.
import { addActiveTime, measureActiveTime, type Interval } from "./interval";
import { countCompletedKm, METERS_PER_KM, type Split } from "./run";

/** A coarser sample would give several kilometres one averaged pace, which is not a measurement. */
const MAX_SAMPLE_DISTANCE_M = 1100;
/** Samples that miss the total by more than this fraction cover only part of the run. */
const MAX_DISTANCE_MISMATCH = 0.1;
/** Splits that exceed the duration by more than this fraction contain a pause that was not reported. */
const MAX_DURATION_EXCESS = 0.02;

export interface DistanceSample extends Interval {
  distanceM: number;
}

export interface RecordedWorkout {
  /** ISO 8601 with the offset in which the run took place. */
  startAt: string;
  endAt: string;
  /** Active time, pauses excluded. */
  durationS: number;
  /** The workout's own total; 0 when the source stored none. */
  totalDistanceM: number;
  /** Samples from the workout's own source only, oldest first. */
  distanceSamples: DistanceSample[];
  pauses: Interval[];
}

function sumSampleDistance(samples: readonly DistanceSample[]): number {
  return samples.reduce((sum, sample) => sum + sample.distanceM, 0);
}

/** The total is what the runner's watch shows, so the samples count only when there is none. */
export function getWorkoutDistance(workout: RecordedWorkout): number {
  return workout.totalDistanceM > 0 ? workout.totalDistanceM : sumSampleDistance(workout.distanceSamples);
}

/** The clock time at which the samples reach `targetM`, or the end of the last one. */
function findCrossingTime({ distanceSamples, pauses, startAt }: RecordedWorkout, targetM: number): number {
  let remainingM = targetM;
  let crossingMs = Date.parse(startAt);
  for (const sample of distanceSamples) {
    if (sample.distanceM >= remainingM) {
      const activeMs = measureActiveTime(sample, pauses) * (remainingM / sample.distanceM);
      return Math.round(addActiveTime(sample.startMs, activeMs, pauses));
    }
    remainingM -= sample.distanceM;
    crossingMs = sample.endMs;
  }
  return crossingMs;
}

/** One split per completed kilometre, or none when the samples do not measure them. */
export function calculateSplits(workout: RecordedWorkout): Split[] {
  const distanceM = getWorkoutDistance(workout);
  const sampledM = sumSampleDistance(workout.distanceSamples);
  const isComplete = Math.abs(sampledM - distanceM) <= distanceM * MAX_DISTANCE_MISMATCH;
  const isCoarse = workout.distanceSamples.some((sample) => sample.distanceM > MAX_SAMPLE_DISTANCE_M);
  if (!isComplete || isCoarse) return [];

  const splits: Split[] = [];
  let startMs = Date.parse(workout.startAt);
  for (let km = 1; km <= countCompletedKm(distanceM); km++) {
    const endMs = findCrossingTime(workout, (km * METERS_PER_KM * sampledM) / distanceM);
    const durationS = measureActiveTime({ startMs, endMs }, workout.pauses) / 1000;
    if (durationS <= 0) return [];
    splits.push({ km, durationS, endAt: new Date(endMs).toISOString() });
    startMs = endMs;
  }
  const splitTotalS = splits.reduce((sum, split) => sum + split.durationS, 0);
  return splitTotalS > workout.durationS * (1 + MAX_DURATION_EXCESS) ? [] : splits;
}
