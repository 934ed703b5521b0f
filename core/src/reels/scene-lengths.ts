// How long each clip's scene lasts. The app shows these lengths and the server renders them.
import type { JobClip } from "../api/jobs";
import { clamp } from "../math";
import { REEL_FORMAT, REEL_LIMITS } from "./limits";

const DEFAULT_SCENE_MS = 3000;
const MIN_SCENE_MS = 500;
const PHOTO_SCENE_MS = 2000;
const MAX_RECAP_SCENE_MS = 4000;

/** The final figures of an overlay stay still for at least this long. */
export const STATS_HOLD_MS = 1500;
/** A shorter scene with stats on it is lengthened to this by holding its last frame. */
export const MIN_STATS_SCENE_MS = 2000;

export type SceneClip = Partial<Pick<JobClip, "trimStartMs" | "trimEndMs" | "mediaType">>;

function floorToFrames(durationMs: number): number {
  const { framesPerSecond } = REEL_FORMAT;
  return Math.floor((Math.floor((durationMs * framesPerSecond) / 1000) * 1000) / framesPerSecond);
}

function getFixedDuration(clip: SceneClip, showsStats: boolean): number | undefined {
  if (clip.trimEndMs === undefined) return showsStats ? DEFAULT_SCENE_MS : undefined;
  return Math.max(clip.trimEndMs - (clip.trimStartMs ?? 0), showsStats ? MIN_STATS_SCENE_MS : 0);
}

/**
 * Scene lengths of KM Splits and Auto Edit, in milliseconds, for clips in playback order. A trimmed clip
 * keeps its length and the others share the rest of the reel. A clip shorter than its scene plays whole.
 */
export function getSceneDurations(clips: readonly SceneClip[], hasOverlay: boolean): number[] {
  const fixedDurations = clips.map((clip, index) =>
    getFixedDuration(clip, hasOverlay && index === clips.length - 1),
  );
  const fixedTotalMs = fixedDurations.reduce<number>((sum, durationMs) => sum + (durationMs ?? 0), 0);
  const flexibleCount = fixedDurations.filter((durationMs) => durationMs === undefined).length;
  const shareMs = floorToFrames((REEL_LIMITS.maxReelDurationMs - fixedTotalMs) / flexibleCount);
  return clips.map(
    (clip, index) =>
      fixedDurations[index] ??
      clamp(shareMs, MIN_SCENE_MS, clip.mediaType === "photo" ? PHOTO_SCENE_MS : DEFAULT_SCENE_MS),
  );
}

/** Scene lengths of a Monthly Recap, 2 to 4 s each; the last is the longest, to hold the month's totals. */
export function getRecapSceneDurations(sceneCount: number): number[] {
  const sceneMs = Math.min(DEFAULT_SCENE_MS, floorToFrames(REEL_LIMITS.maxReelDurationMs / sceneCount));
  // Each scene is up to 1 ms longer than `sceneMs` once it is whole frames.
  const remainingMs = floorToFrames(REEL_LIMITS.maxReelDurationMs - (sceneMs + 1) * (sceneCount - 1));
  const lastSceneMs = clamp(remainingMs, sceneMs, MAX_RECAP_SCENE_MS);
  return Array.from({ length: sceneCount }, (_, index) => (index === sceneCount - 1 ? lastSceneMs : sceneMs));
}
