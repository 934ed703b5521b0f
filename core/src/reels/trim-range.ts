// Trim ranges that stay on the reel's frame grid, inside the clip and above the minimum length.
import { clamp } from "../math";
import { REEL_FORMAT, REEL_LIMITS } from "./limits";

/** `endMs` is exclusive. */
export interface TrimRange {
  startMs: number;
  endMs: number;
}

export type TrimPart = "start" | "end" | "both";

export const FRAME_DURATION_MS = 1000 / REEL_FORMAT.framesPerSecond;

function toFrameIndex(timeMs: number): number {
  return Math.round(timeMs / FRAME_DURATION_MS);
}

function toMilliseconds(frameIndex: number): number {
  return Math.round(frameIndex * FRAME_DURATION_MS);
}

function createRange(startFrame: number, endFrame: number): TrimRange {
  return { startMs: toMilliseconds(startFrame), endMs: toMilliseconds(endFrame) };
}

const MIN_FRAME_COUNT = toFrameIndex(REEL_LIMITS.minTrimDurationMs);

function countFrames(clipDurationMs: number): number {
  // The extra millisecond absorbs a duration that was rounded down.
  return Math.max(MIN_FRAME_COUNT, Math.floor((clipDurationMs + 1) / FRAME_DURATION_MS));
}

/** The clip's trim, or the whole clip when it has none. */
export function getPlayedRange(clip: { durationMs: number; trim?: TrimRange }): TrimRange {
  return clip.trim ?? createRange(0, countFrames(clip.durationMs));
}

export function isInRange(timeMs: number, { startMs, endMs }: TrimRange): boolean {
  return timeMs >= startMs && timeMs < endMs;
}

/** The time of the clip's frame nearest to `timeMs`. */
export function snapToFrame(timeMs: number, clipDurationMs: number): number {
  return toMilliseconds(clamp(toFrameIndex(timeMs), 0, countFrames(clipDurationMs) - 1));
}

export function moveTrim(
  range: TrimRange,
  part: TrimPart,
  deltaMs: number,
  clipDurationMs: number,
): TrimRange {
  const frameCount = countFrames(clipDurationMs);
  const start = toFrameIndex(range.startMs);
  const end = toFrameIndex(range.endMs);
  const delta = toFrameIndex(deltaMs);

  if (part === "start") return createRange(clamp(start + delta, 0, end - MIN_FRAME_COUNT), end);
  if (part === "end") return createRange(start, clamp(end + delta, start + MIN_FRAME_COUNT, frameCount));
  const shift = clamp(delta, -start, frameCount - end);
  return createRange(start + shift, end + shift);
}

/** Undefined when either part would be shorter than the minimum. */
export function splitTrim(range: TrimRange, timeMs: number): [TrimRange, TrimRange] | undefined {
  const start = toFrameIndex(range.startMs);
  const end = toFrameIndex(range.endMs);
  const cut = toFrameIndex(timeMs);
  if (Math.min(cut - start, end - cut) < MIN_FRAME_COUNT) return undefined;
  return [createRange(start, cut), createRange(cut, end)];
}

/** "3 s" or "2.1 s". */
export function formatLength(durationMs: number): string {
  return `${Math.round(durationMs / 100) / 10} s`;
}

/** "2.03 s": precise enough to tell consecutive frames apart. */
export function formatFrameTime(timeMs: number): string {
  return `${(timeMs / 1000).toFixed(2)} s`;
}
