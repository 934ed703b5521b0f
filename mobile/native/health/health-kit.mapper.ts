// Converts HealthKit replies to the neutral HealthRun.
import { measureActiveTime, type Interval } from "@kilosnap/core/runs/interval";
import { METERS_PER_MILE } from "@kilosnap/core/runs/run";
import type { DistanceSample } from "@kilosnap/core/runs/splits";
import type { HealthRun } from "../../src/services/adapters/health.types";
import type { HealthKitSample, HealthKitWorkout } from "./health-kit.types";

function normalizeDate(date: string): string {
  return date.replace(/([+-]\d\d)(\d\d)$/, "$1:$2");
}

export function parseInterval({ start, end }: { start: string; end: string }): Interval {
  return { startMs: Date.parse(normalizeDate(start)), endMs: Date.parse(normalizeDate(end)) };
}

/** A pause that is never resumed lasts until the workout ends. */
function listPauses(workout: HealthKitWorkout, pauseType: string, resumeType: string): Interval[] {
  return workout.workoutEvents.flatMap((event, index) => {
    if (event.eventType !== pauseType) return [];
    const resumeEvent = workout.workoutEvents.slice(index).find(({ eventType }) => eventType === resumeType);
    return parseInterval({ start: event.startDate, end: resumeEvent?.startDate ?? workout.end });
  });
}

/** Motion events stop the timer only under auto-pause, so they count when that explains `duration` better. */
function selectPauses(workout: HealthKitWorkout): Interval[] {
  const manualPauses = listPauses(workout, "pause", "resume");
  const allPauses = [...manualPauses, ...listPauses(workout, "motion paused", "motion resumed")];
  const measureError = (pauses: Interval[]) =>
    Math.abs(measureActiveTime(parseInterval(workout), pauses) / 1000 - workout.duration);
  return measureError(allPauses) < measureError(manualPauses) ? allPauses : manualPauses;
}

function mapSample(sample: HealthKitSample): DistanceSample {
  const miles = "distance" in sample ? sample.distance : sample.quantity;
  return { ...parseInterval(sample), distanceM: miles * METERS_PER_MILE };
}

export function mapWorkout(workout: HealthKitWorkout, samples: readonly HealthKitSample[]): HealthRun {
  return {
    healthUuid: workout.id,
    sourceId: workout.sourceId,
    startAt: normalizeDate(workout.start),
    endAt: normalizeDate(workout.end),
    durationS: workout.duration,
    totalDistanceM: workout.distance * METERS_PER_MILE,
    distanceSamples: samples.filter((sample) => sample.sourceId === workout.sourceId).map(mapSample),
    pauses: selectPauses(workout),
  };
}
