// Maps a scene's output frames to source times.
import { FRAME_DURATION_MS } from "@kilosnap/core/reels/trim-range";
import type { SceneTiming } from "./plan";

export { FRAME_DURATION_MS };

type PlayTiming = Extract<SceneTiming, { type: "play" }>;

/** The nearest whole number of output frames. */
export function convertToFrames(durationMs: number): number {
  return Math.round(durationMs / FRAME_DURATION_MS);
}

/** Output frames before the hold. */
export function countPlayedFrames({ startMs, endMs }: PlayTiming): number {
  return Math.max(1, convertToFrames(Math.abs(endMs - startMs)));
}

export function countSceneFrames(timing: SceneTiming): number {
  switch (timing.type) {
    case "play":
      return countPlayedFrames(timing) + convertToFrames(timing.holdMs ?? 0);
    case "freeze":
      return Math.max(1, convertToFrames(timing.durationMs));
    case "remap":
      return timing.sourceTimesMs.length;
  }
}

/** The scene shows the source frame nearest to this time. In either direction `endMs` is exclusive. */
export function getSourceTime(timing: SceneTiming, frameIndex: number): number {
  switch (timing.type) {
    case "play": {
      const elapsedMs = Math.min(frameIndex, countPlayedFrames(timing) - 1) * FRAME_DURATION_MS;
      return timing.startMs + Math.sign(timing.endMs - timing.startMs) * elapsedMs;
    }
    case "freeze":
      return timing.atMs;
    case "remap":
      return timing.sourceTimesMs[frameIndex] ?? timing.sourceTimesMs.at(-1) ?? 0;
  }
}

/** The source range that a scene covers; `startMs > endMs` when it is reversed. */
export function getSourceRange(timing: SceneTiming): { startMs: number; endMs: number } {
  if (timing.type === "play") return { startMs: timing.startMs, endMs: timing.endMs };
  return { startMs: getSourceTime(timing, 0), endMs: getSourceTime(timing, countSceneFrames(timing) - 1) };
}

/** Holds the last frame for as long as it takes the scene to last `minDurationMs`. */
export function extendTiming(timing: SceneTiming, minDurationMs: number): SceneTiming {
  const frameCount = Math.max(countSceneFrames(timing), convertToFrames(minDurationMs));
  switch (timing.type) {
    case "play":
      return { ...timing, holdMs: (frameCount - countPlayedFrames(timing)) * FRAME_DURATION_MS };
    case "freeze":
      return { ...timing, durationMs: frameCount * FRAME_DURATION_MS };
    case "remap":
      return {
        type: "remap",
        sourceTimesMs: Array.from({ length: frameCount }, (_, frameIndex) =>
          getSourceTime(timing, frameIndex),
        ),
      };
  }
}
