// Recognises the laps and records inside a run, which have a distance, a time and a pace of their own.
import type { Candidate } from "./candidates";
import { getPaceSPerKm, type Combination } from "./combinations";

/** 5 km and 10 km, rounded and truncated. */
const RECORD_DISTANCES_MI = [3.1, 3.11, 6.2, 6.21];
/** The pace of a record, as a multiple of the run's average. */
const RECORD_PACE_RATIO = { min: 0.8, max: 1.06 };

export function isRecordDistance({ value, unit }: Candidate): boolean {
  return Number.isInteger(value) || (unit === "mi" && RECORD_DISTANCES_MI.includes(value));
}

export function isLapOrRecord(distance: Candidate, selected: Combination, isProminent: boolean): boolean {
  const { value, figure } = distance;
  if (value >= selected.distance.value || !isRecordDistance(distance)) return false;
  return figure.shape === "integer" || ((value === 1 || !isProminent) && figure.role !== "distance");
}

export function hasRecordPace(other: Combination, selected: Combination): boolean {
  const paceRatio = getPaceSPerKm(other) / getPaceSPerKm(selected);
  return paceRatio >= RECORD_PACE_RATIO.min && paceRatio <= RECORD_PACE_RATIO.max;
}
