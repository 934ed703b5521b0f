// Reads the health store, repairs stored 0 km runs and records the runner's choices.
import type { Run } from "@kilosnap/core/runs/run";
import { HEALTH_READ_DAYS, healthSyncStore, markRunsHandled } from "../../store/health-sync.store";
import { runStore } from "../../store/runs.store";
import type { DistanceFilter, HealthReader } from "../adapters/health.types";
import { saveRun } from "../run.service";
import { classifyRuns, type ImportCandidate } from "./health-candidates";
import { mapHealthRun, type ImportedRun } from "./health-run.mapper";

/** iOS hides a denial, so there it appears as `empty`. */
export type HealthBlocker = "unavailable" | "update-required" | "denied" | "empty";

export type HealthListing = { status: HealthBlocker } | { status: "ready"; candidates: ImportCandidate[] };

function findStoredRun(healthUuid: string): Run | undefined {
  return runStore.listRecords().find((run) => run.healthUuid === healthUuid);
}

function needsRepair(run: Run): boolean {
  return run.distanceM === 0 && run.correctedAt === undefined;
}

async function repairStoredRuns(runs: readonly ImportedRun[]): Promise<void> {
  for (const run of runs) {
    const storedRun = findStoredRun(run.healthUuid);
    if (!storedRun || !needsRepair(storedRun) || run.distanceM === 0) continue;
    await saveRun({ ...run, id: storedRun.id, createdAt: storedRun.createdAt });
  }
}

/** `needsDistance` applies to runs that are not stored; a stored run needs one only for a repair. */
export async function readImportCandidates(
  health: HealthReader,
  needsDistance: DistanceFilter = () => true,
): Promise<ImportCandidate[]> {
  const healthRuns = await health.readRuns(HEALTH_READ_DAYS, (healthUuid) => {
    const storedRun = findStoredRun(healthUuid);
    return storedRun ? needsRepair(storedRun) : needsDistance(healthUuid);
  });
  const runs = healthRuns.map(mapHealthRun);
  await repairStoredRuns(runs);
  return classifyRuns(runs, runStore.listRecords(), healthSyncStore.getValue().seenRuns);
}

/** For the import screen: unlike the automatic check, it shows the permission prompt if there has been none. */
export async function readHealthListing(health: HealthReader): Promise<HealthListing> {
  const availability = await health.getAvailability();
  if (availability !== "available") return { status: availability };
  const currentPermission = await health.getPermission();
  const permission =
    currentPermission === "undetermined" ? await health.requestPermission() : currentPermission;
  if (permission !== "granted") return { status: "denied" };
  const candidates = await readImportCandidates(health);
  return candidates.length === 0 ? { status: "empty" } : { status: "ready", candidates };
}

/** Saves `selectedRuns`. The other `offeredRuns` were left unticked and never count as new again. */
export async function importSelectedRuns(
  selectedRuns: readonly ImportedRun[],
  offeredRuns: readonly ImportedRun[],
): Promise<void> {
  for (const run of selectedRuns) {
    if (!findStoredRun(run.healthUuid)) await saveRun(run);
  }
  // After a failed attempt the run is in memory only.
  await runStore.retryUnsavedRecords();
  await markRunsHandled(offeredRuns);
}
