// The error for a clip that cannot be copied into its project.
import type { JobErrorCode } from "@kilosnap/core/api/errors";
import { REEL_LIMITS } from "@kilosnap/core/reels/limits";
import { format } from "date-fns/format";
import type { Clip } from "../../store/reel-edit.types";
import { UserFacingError } from "../errors";

/** Each completes a sentence that starts with the clip's name. The server reports the same codes. */
const CLIP_PROBLEMS = {
  clip_missing: "is no longer in your library, or couldn’t be downloaded. Try again or choose another.",
  clip_unreadable: "can’t be played. It may be damaged, so choose another.",
  clip_too_long: `is longer than ${REEL_LIMITS.maxClipDurationMs / 1000} seconds. Choose a shorter one.`,
  clip_too_large: `is too big. Choose one of up to ${REEL_LIMITS.maxClipBytes / 1024 ** 2} MB and 4K.`,
  clip_not_saved: "couldn’t be saved. Free up some space on your phone and try again.",
  trim_out_of_range: "is shorter than the part you picked. Trim it again.",
} satisfies Partial<Record<JobErrorCode | "clip_missing" | "clip_not_saved", string>>;
export type ClipErrorCode = keyof typeof CLIP_PROBLEMS;

export function isClipErrorCode(code: string): code is ClipErrorCode {
  return Object.keys(CLIP_PROBLEMS).includes(code);
}

function formatClipName(clips: readonly Clip[], clipId: string | undefined): string {
  const index = clips.findIndex((clip) => clip.id === clipId);
  const clip = clips[index];
  if (clip === undefined) return "One of your clips";

  const noun = clip.mediaType === "photo" ? "Photo" : "Clip";
  if (clip.kmSlot !== undefined) return `The clip for km ${clip.kmSlot}`;
  if (clips.length === 1) return `Your ${noun.toLowerCase()}`;
  const name = `${noun} ${index + 1}`;
  return clip.capturedAtMs === null ? name : `${name} (${format(clip.capturedAtMs, "d MMM, HH:mm")})`;
}

export function describeClipProblem(code: ClipErrorCode, clips: readonly Clip[], clipId?: string): string {
  return `${formatClipName(clips, clipId)} ${CLIP_PROBLEMS[code]}`;
}

export class ClipError extends UserFacingError {
  readonly code: ClipErrorCode;
  readonly clipId: string;

  constructor(code: ClipErrorCode, clips: readonly Clip[], clipId: string, cause?: unknown) {
    super(`Clip id=${clipId} failed with code=${code}`, describeClipProblem(code, clips, clipId), { cause });
    this.code = code;
    this.clipId = clipId;
  }
}
