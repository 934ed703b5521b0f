// Flattens runs into the rows of Home's list: a header for each month, followed by its runs.
import { groupRunsByMonth, type RunMonth } from "@kilosnap/core/runs/months";
import type { Run } from "@kilosnap/core/runs/run";

type RunListItem = ({ type: "month" } & RunMonth) | { type: "run"; key: string; run: Run };

/** `runs` must be sorted newest first. */
export function buildRunList(runs: readonly Run[]): RunListItem[] {
  return groupRunsByMonth(runs).flatMap((month): RunListItem[] => [
    { type: "month", ...month },
    ...month.runs.map((run): RunListItem => ({ type: "run", key: run.id, run })),
  ]);
}
