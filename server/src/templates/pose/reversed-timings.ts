// Plays a range of a clip from its last frame to its first.
import type { SceneTiming } from "../../render/plan";
import { convertToFrames, FRAME_DURATION_MS } from "../../render/timing";
import type { TimeRange } from "../trim";

/** The stats come in this long before the footage ends and holds, so that they do not hide the effect. */
const STATS_LEAD_MS = 400;

/** With stats, the end is a scene of its own to carry them. */
export function listReversedTimings({ startMs, endMs }: TimeRange, hasStats: boolean): SceneTiming[] {
  const lastFrameMs = startMs + (convertToFrames(endMs - startMs) - 1) * FRAME_DURATION_MS;
  const statsFromMs = startMs + STATS_LEAD_MS;
  if (!hasStats || convertToFrames(lastFrameMs - statsFromMs) < 1) {
    return [{ type: "play", startMs: lastFrameMs, endMs: startMs }];
  }
  return [
    { type: "play", startMs: lastFrameMs, endMs: statsFromMs },
    { type: "play", startMs: statsFromMs, endMs: startMs },
  ];
}
