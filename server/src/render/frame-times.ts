// Addresses source frames by time. Analysis and rendering share it, so both see the same frame.
import { buildStepExpression } from "./expression";
import type { MediaSource } from "./probe";
import { FRAME_DURATION_MS } from "./timing";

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

/** Midway between a frame and the one before it: a seek or cut there is unaffected by rounding. */
export function getFrameBoundary(source: MediaSource, frameIndex: number): number {
  if (frameIndex === 0) return 0;
  return (getFrameTime(source, frameIndex - 1) + getFrameTime(source, frameIndex)) / 2;
}

export function formatSeconds(timeMs: number): string {
  return (timeMs / 1000).toFixed(6);
}

/** Input options that decode the frames `firstIndex` to `lastIndex`. Filters see times relative to the seek. */
export function buildSeekArguments(source: MediaSource, firstIndex: number, lastIndex: number): string[] {
  const seekMs = getFrameBoundary(source, firstIndex);
  // One output frame more, for the sound that plays under the last frame.
  const endMs = getFrameTime(source, lastIndex + 1) + FRAME_DURATION_MS;
  const durationArguments = ["-t", formatSeconds(endMs - seekMs)];
  return firstIndex === 0 ? durationArguments : ["-ss", formatSeconds(seekMs), ...durationArguments];
}

/** A filter that passes only `frameIndexes` (ascending) of an input seeked to the first of them. */
export function buildSelectFilter(source: MediaSource, frameIndexes: readonly number[]): string {
  const firstIndex = frameIndexes[0] ?? 0;
  const lastIndex = frameIndexes.at(-1) ?? 0;
  const seekMs = getFrameBoundary(source, firstIndex);
  const selected = new Set(frameIndexes);
  const steps = Array.from({ length: lastIndex - firstIndex + 2 }, (_, offset) => ({
    from: (getFrameBoundary(source, firstIndex + offset) - seekMs) / 1000,
    value: Number(selected.has(firstIndex + offset)),
  }));
  return `select='${buildStepExpression("t", steps)}'`;
}
