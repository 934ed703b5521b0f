// The part of a clip that the runner kept.
import { JobError } from "../jobs/job-error";
import { findFrameIndex, getFrameTime } from "../render/frame-times";
import { FRAME_DURATION_MS } from "../render/timing";
import type { ClipContext } from "./template";

export interface TimeRange {
  startMs: number;
  /** Exclusive. */
  endMs: number;
}

/** The phone reports the longer of a clip's picture and sound, and compression can drop the last frames. */
const MAX_TRIM_OVERRUN_MS = 500;

/** The whole clip when it has no trims. Throws `trim_out_of_range` for a trim outside the clip. */
export function getTrimRange({ clip, source }: Pick<ClipContext, "clip" | "source">): TimeRange {
  const { trimStartMs = 0, trimEndMs = source.durationMs } = clip;
  if (
    trimStartMs >= Math.min(trimEndMs, source.durationMs) ||
    trimEndMs > source.durationMs + MAX_TRIM_OVERRUN_MS
  ) {
    throw new JobError(
      "trim_out_of_range",
      `trim ${trimStartMs}-${trimEndMs} ms is outside 0-${source.durationMs} ms`,
    );
  }
  // From midway between two frames, timestamp jitter would repeat and drop frames at random.
  const distanceMs = getFrameTime(source, findFrameIndex(source, trimStartMs)) - trimStartMs;
  const shiftMs = Math.abs(distanceMs) < FRAME_DURATION_MS ? distanceMs : 0;
  return { startMs: trimStartMs + shiftMs, endMs: Math.min(trimEndMs + shiftMs, source.durationMs) };
}
