// The span of clock time in which a photo or video belongs to a run.
import type { Run } from "./run";

const POST_RUN_WINDOW_MS = 2 * 3600 * 1000;

export interface TimeWindow {
  fromMs: number;
  toMs: number;
}

export function getMediaWindow(run: Pick<Run, "startAt" | "endAt">): TimeWindow {
  return { fromMs: Date.parse(run.startAt), toMs: Date.parse(run.endAt) + POST_RUN_WINDOW_MS };
}
