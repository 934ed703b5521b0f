// Imported runs.
import { runSchema, type Run } from "@kilosnap/core/runs/run";
import { useMemo } from "react";
import { createRecordStore } from "./record-store";
import { sortNewestFirst } from "./sort";

export const runStore = createRecordStore({ name: "run", version: 1, schema: runSchema });

/** All runs, newest first. */
export function useRuns(): Run[] {
  const records = runStore.useStore((state) => state.records);
  return useMemo(() => sortNewestFirst(records.values(), (run) => run.startAt), [records]);
}

export function useRun(runId: string | undefined): Run | undefined {
  return runStore.useStore((state) => (runId === undefined ? undefined : state.records.get(runId)));
}
