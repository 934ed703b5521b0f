// Flattens runs into the rows of Home's list: a header for each month, followed by its runs.
import { formatTimestamp } from "@kilosnap/core/runs/format";
import type { Run } from "@kilosnap/core/runs/run";

export interface MonthItem {
  type: "month";
  key: string;
  runs: Run[];
}

export type RunListItem = MonthItem | { type: "run"; key: string; run: Run };

/** `runs` must be sorted newest first. A run belongs to the month of its own offset. */
export function buildRunList(runs: readonly Run[]): RunListItem[] {
  const months = new Map<string, MonthItem>();
  for (const run of runs) {
    const key = run.startAt.slice(0, "YYYY-MM".length);
    const month = months.get(key) ?? { type: "month", key, runs: [] };
    month.runs.push(run);
    months.set(key, month);
  }
  return [...months.values()].flatMap((month) => [
    month,
    ...month.runs.map((run) => ({ type: "run" as const, key: run.id, run })),
  ]);
}

/** "January", with the year unless it is the current one. */
export function formatMonthTitle({ key }: MonthItem): string {
  const isCurrentYear = key.startsWith(String(new Date().getFullYear()));
  return formatTimestamp(`${key}-01T00:00:00Z`, isCurrentYear ? "MMMM" : "MMMM yyyy");
}
