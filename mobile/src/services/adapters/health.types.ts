// The platform-neutral, read-only contract for the phone's health store.
import type { PermissionGate } from "./permission.types";

export type HealthAvailability = "available" | "update-required" | "unavailable";

export interface HealthInterval {
  startMs: number;
  endMs: number;
}

export interface DistanceSample extends HealthInterval {
  distanceM: number;
}

export interface HealthRun {
  healthUuid: string;
  sourceId: string;
  /** ISO 8601 with the offset in which the run took place. */
  startAt: string;
  endAt: string;
  /** Active time, pauses excluded. */
  durationS: number;
  /** The workout's own total; 0 when the source stored none. */
  totalDistanceM: number;
  /** Samples from the workout's own source only, oldest first. */
  distanceSamples: DistanceSample[];
  pauses: HealthInterval[];
}

export interface HealthReader extends PermissionGate {
  getAvailability(): Promise<HealthAvailability>;
  readRuns(days: number): Promise<HealthRun[]>;
  /** Opens the system page on which health access is changed. */
  openSettings(): Promise<void>;
}
