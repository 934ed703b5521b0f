// Addresses source frames by time. Analysis and rendering share it, so both see the same frame.
import { buildStepExpression } from "./expression";
import type { MediaSource } from "./probe";

/** Index of the frame whose presentation time is nearest to `timeMs`. */
export function findFrameIndex(source: MediaSource, timeMs: number): number {
  let low = 0;
  let high = source.frameTimesMs.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (getFrameBoundary(source, middle) < timeMs) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Past the last frame, the clip's duration. */
export function getFrameTime(source: MediaSource, frameIndex: number): number {
  return source.frameTimesMs[frameIndex] ?? source.durationMs;
}

/** Midway between a frame and the one before it, where rounding cannot move a frame to the other side. */
function getFrameBoundary(source: MediaSource, frameIndex: number): number {
  const timeMs = getFrameTime(source, frameIndex);
  return ((source.frameTimesMs[frameIndex - 1] ?? timeMs - 2) + timeMs) / 2;
}

export function formatSeconds(timeMs: number): string {
  return (timeMs / 1000).toFixed(6);
}

/** Input options that start decoding at the keyframe of `frameIndex`. Filters see that frame at time 0. */
export function buildSeekArguments(source: MediaSource, frameIndex: number): string[] {
  const timeMs = getFrameTime(source, frameIndex);
  // The first frame needs no seek, only its offset.
  return frameIndex === 0
    ? ["-itsoffset", formatSeconds(-timeMs)]
    : ["-noaccurate_seek", "-ss", formatSeconds(timeMs)];
}

/** Filters that pass only `frameIndexes` (ascending) of an input seeked to the first of them, then end it. */
export function buildSelectFilters(source: MediaSource, frameIndexes: readonly number[]): string[] {
  const firstIndex = frameIndexes[0] ?? 0;
  const lastIndex = frameIndexes.at(-1) ?? 0;
  const seekMs = getFrameTime(source, firstIndex);
  const selected = new Set(frameIndexes);
  const steps = Array.from({ length: lastIndex - firstIndex + 2 }, (_, offset) => ({
    from: (getFrameBoundary(source, firstIndex + offset) - seekMs) / 1000,
    value: Number(selected.has(firstIndex + offset)),
  }));
  return [
    `trim=end=${formatSeconds(getFrameTime(source, lastIndex + 1) - seekMs)}`,
    `select='${buildStepExpression("t", [{ from: -Infinity, value: 0 }, ...steps])}'`,
  ];
}
