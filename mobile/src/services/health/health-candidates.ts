// Decides, for each run of a health read, whether it is offered for import.
import { getRunInterval, isSameActivity, type Interval } from "@kilosnap/core/runs/interval";
import type { Run } from "@kilosnap/core/runs/run";
import type { HealthSyncState } from "../../store/health-sync.store";
import { sortNewestFirst } from "../../store/sort";
import type { ImportedRun } from "./health-run.mapper";

export interface ImportCandidate {
  run: ImportedRun;
  /** `duplicate` overlaps another recording of the same run; `declined` was deleted or left unticked. */
  status: "available" | "imported" | "duplicate" | "declined";
}

/** Of two recordings of one run, the one with a distance, then splits, then more time sorts first. */
function compareCompleteness(first: Run, second: Run): number {
  return (
    Math.sign(second.distanceM) - Math.sign(first.distanceM) ||
    Math.sign(second.splits.length) - Math.sign(first.splits.length) ||
    second.durationS - first.durationS
  );
}

export function classifyRuns(
  runs: readonly ImportedRun[],
  storedRuns: readonly Run[],
  seenRuns: HealthSyncState["seenRuns"],
): ImportCandidate[] {
  const claimedIntervals = storedRuns.map(getRunInterval);
  const handledIntervals = Object.values(seenRuns).filter(({ status }) => status === "handled");
  const uniqueRuns = [...new Map(runs.map((run) => [run.healthUuid, run])).values()];

  const candidates = uniqueRuns.sort(compareCompleteness).map((run): ImportCandidate => {
    const storedRun = storedRuns.find(({ healthUuid }) => healthUuid === run.healthUuid);
    if (storedRun) return { run: { ...storedRun, healthUuid: run.healthUuid }, status: "imported" };

    const interval = getRunInterval(run);
    const isSameRun = (other: Interval) => isSameActivity(interval, other);
    if (claimedIntervals.some(isSameRun)) return { run, status: "duplicate" };
    claimedIntervals.push(interval);
    const isDeclined = seenRuns[run.healthUuid]?.status === "handled" || handledIntervals.some(isSameRun);
    return { run, status: isDeclined ? "declined" : "available" };
  });
  return sortNewestFirst(candidates, ({ run }) => run.startAt);
}

/** The ids that are ticked after a tap on `candidate`. Ticking a run unticks its other recordings. */
export function toggleCandidate(selectedRuns: readonly Run[], { run }: ImportCandidate): string[] {
  const otherIds = selectedRuns
    .filter((other) => other.id !== run.id && !isSameActivity(getRunInterval(other), getRunInterval(run)))
    .map(({ id }) => id);
  return selectedRuns.some(({ id }) => id === run.id) ? otherIds : [...otherIds, run.id];
}
