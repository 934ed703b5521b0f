// What earlier health reads have returned, so that a run counts as new only once.
import { getRunInterval } from "@kilosnap/core/runs/interval";
import type { Run } from "@kilosnap/core/runs/run";
import { subDays } from "date-fns/subDays";
import { z } from "zod";
import { createValueStore } from "./record-store";

export const HEALTH_READ_DAYS = 90;

const seenRunSchema = z.object({
  /** `pending` awaits the runner's choice; `handled` was imported, left unticked or deleted. */
  status: z.enum(["pending", "handled"]),
  startMs: z.number(),
  endMs: z.number(),
});
type SeenRun = z.infer<typeof seenRunSchema>;
type SeenRunEntry = [healthUuid: string, SeenRun];

const healthSyncSchema = z.object({
  firstReadAtMs: z.number().optional(),
  /** Keyed by healthUuid. */
  seenRuns: z.record(z.string(), seenRunSchema),
});
export type HealthSyncState = z.infer<typeof healthSyncSchema>;

export const healthSyncStore = createValueStore<HealthSyncState>(
  { name: "health-sync", version: 1, schema: healthSyncSchema },
  { seenRuns: {} },
);

function listEntries(): SeenRunEntry[] {
  return Object.entries(healthSyncStore.getValue().seenRuns);
}

function createEntries(runs: readonly Run[], status: SeenRun["status"]): SeenRunEntry[] {
  return runs.flatMap((run): SeenRunEntry[] =>
    run.healthUuid === undefined ? [] : [[run.healthUuid, { status, ...getRunInterval(run) }]],
  );
}

/** Later entries win. Those that have left the read window are dropped, which bounds the record's size. */
function saveEntries(entries: SeenRunEntry[]): Promise<void> {
  const { firstReadAtMs = Date.now() } = healthSyncStore.getValue();
  const windowStartMs = subDays(Date.now(), HEALTH_READ_DAYS).getTime();
  const seenRuns = Object.fromEntries(entries.filter(([, { endMs }]) => endMs >= windowStartMs));
  return healthSyncStore.saveValue({ firstReadAtMs, seenRuns });
}

export function markRunsHandled(runs: readonly Run[]): Promise<void> {
  return saveEntries([...listEntries(), ...createEntries(runs, "handled")]);
}

export function replacePendingRuns(runs: readonly Run[]): Promise<void> {
  const handledEntries = listEntries().filter(([, { status }]) => status === "handled");
  return saveEntries([...createEntries(runs, "pending"), ...handledEntries]);
}

export function usePendingRunCount(): number {
  return healthSyncStore.useValue(
    ({ seenRuns }) => Object.values(seenRuns).filter(({ status }) => status === "pending").length,
  );
}
