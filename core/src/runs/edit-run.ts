// Builds and corrects a run from the figures that the runner has confirmed.
import { addMilliseconds } from "date-fns/addMilliseconds";
import type { Run } from "./run";

export type RunFigures = Pick<Run, "distanceM" | "durationS" | "startAt">;

function shiftTimestamp(timestamp: string, offsetMs: number): string {
  return addMilliseconds(timestamp, offsetMs).toISOString();
}

/** The finish is displayed beside the start, so it takes the UTC offset of `startAt`. */
function calculateEndAt(startAt: string, elapsedMs: number): string {
  const [offset = "Z"] = /[+-]\d\d:\d\d$/.exec(startAt) ?? [];
  return shiftTimestamp(startAt.replace(offset, "Z"), elapsedMs).replace("Z", offset);
}

export function createScreenshotRun(id: string, figures: RunFigures, now: Date): Run {
  return {
    ...figures,
    id,
    source: "screenshot",
    endAt: calculateEndAt(figures.startAt, figures.durationS * 1000),
    splits: [],
    createdAt: now.toISOString(),
  };
}

/** Keeps the paused time. Splits move with the start, and are dropped when the totals no longer match them. */
export function correctRun(run: Run, figures: RunFigures, now: Date): Run {
  const pausedMs = Math.max(0, Date.parse(run.endAt) - Date.parse(run.startAt) - run.durationS * 1000);
  const startShiftMs = Date.parse(figures.startAt) - Date.parse(run.startAt);
  const hasSameTotals = figures.distanceM === run.distanceM && figures.durationS === run.durationS;
  const splits = hasSameTotals ? run.splits : [];
  return {
    ...run,
    ...figures,
    endAt: calculateEndAt(figures.startAt, figures.durationS * 1000 + pausedMs),
    splits: splits.map((split) => ({ ...split, endAt: shiftTimestamp(split.endAt, startShiftMs) })),
    correctedAt: now.toISOString(),
  };
}
