// The part of a clip that a pose template plays.
import type { ClipContext } from "../template";
import { getTrimRange, type TimeRange } from "../trim";

/** The runner's trims, with `suggestion` in place of each one that is not set. */
export function getPlayedRange({ clip, source }: ClipContext, suggestion: TimeRange): TimeRange {
  const { trimStartMs = suggestion.startMs, trimEndMs = suggestion.endMs } = clip;
  return getTrimRange({ clip: { ...clip, trimStartMs, trimEndMs }, source });
}
