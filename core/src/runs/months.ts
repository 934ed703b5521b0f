// Groups runs by calendar month, and formats a month's title.
import { formatTimestamp } from "./format";
import type { Run } from "./run";

export interface RunMonth {
  /** "YYYY-MM". */
  key: string;
  runs: Run[];
}

/** `runs` must be sorted newest first. A run belongs to the month of its own offset. */
export function groupRunsByMonth(runs: readonly Run[]): RunMonth[] {
  const months = new Map<string, RunMonth>();
  for (const run of runs) {
    const key = run.startAt.slice(0, "YYYY-MM".length);
    const month = months.get(key) ?? { key, runs: [] };
    month.runs.push(run);
    months.set(key, month);
  }
  return [...months.values()];
}

/** "January", with the year unless it is the current one. */
export function formatMonthTitle({ key }: RunMonth): string {
  const isCurrentYear = key.startsWith(String(new Date().getFullYear()));
  return formatTimestamp(`${key}-01T00:00:00Z`, isCurrentYear ? "MMMM" : "MMMM yyyy");
}
