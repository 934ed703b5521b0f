// Converts a health store's run to the app's Run.
import type { Run } from "@kilosnap/core/runs/run";
import { calculateSplits, getWorkoutDistance } from "@kilosnap/core/runs/splits";
import { v5 } from "uuid";
import type { HealthRun } from "../adapters/health.types";

const RUN_ID_NAMESPACE = "6f1c2a54-3b0e-4d7a-9c58-2e8b7d41a903";

export type ImportedRun = Run & { healthUuid: string };

export function mapHealthRun(healthRun: HealthRun): ImportedRun {
  return {
    // Derived from healthUuid, so a run that a backup restores and the same run read again are one record.
    id: v5(healthRun.healthUuid, RUN_ID_NAMESPACE),
    source: "health",
    healthUuid: healthRun.healthUuid,
    startAt: healthRun.startAt,
    endAt: healthRun.endAt,
    distanceM: getWorkoutDistance(healthRun),
    durationS: healthRun.durationS,
    splits: calculateSplits(healthRun),
    createdAt: new Date().toISOString(),
  };
}
