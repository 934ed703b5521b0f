// Limits and output format of reels, enforced by both the app and the server.
export const REEL_LIMITS = {
  maxClipDurationMs: 60_000,
  maxClipBytes: 200 * 1024 * 1024,
  /** DCI 4K in either orientation, and 12 MP photos. */
  maxClipPixels: 4096 * 3072,
  maxReelDurationMs: 90_000,
  minTrimDurationMs: 200,
  maxKmSlots: 42,
} as const;

export const REEL_FORMAT = { width: 1080, height: 1920, framesPerSecond: 30 } as const;

/** A camera set to stop at 60 s writes a few frames more; such a clip still displays as 1:00. */
const CLIP_DURATION_TOLERANCE_MS = 250;

export function isClipTooLong(durationMs: number): boolean {
  return durationMs > REEL_LIMITS.maxClipDurationMs + CLIP_DURATION_TOLERANCE_MS;
}
