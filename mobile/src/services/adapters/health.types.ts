// The platform-neutral, read-only contract for the phone's health store.
import type { RecordedWorkout } from "@kilosnap/core/runs/splits";
import type { PermissionGate } from "./permission.types";

export type HealthAvailability = "available" | "update-required" | "unavailable";

export interface HealthRun extends RecordedWorkout {
  healthUuid: string;
  /** The bundle or package identifier of the app that wrote the workout. */
  sourceId: string;
}

export type DistanceFilter = (healthUuid: string) => boolean;

export interface HealthReader extends PermissionGate {
  getAvailability(): Promise<HealthAvailability>;
  /**
   * Outdoor and treadmill runs of the last `days` days. Never shows a prompt. Reads have a quota, so a run
   * that `needsDistance` rejects may come without its total and samples.
   */
  readRuns(days: number, needsDistance?: DistanceFilter): Promise<HealthRun[]>;
  /** Opens the page on which access is changed, or the store page while an update is required. */
  openSettings(): Promise<void>;
}
