// Maps a job's failure to what the runner reads and can do about it.
import { JOB_EXPIRY_MS } from "@kilosnap/core/api/jobs";
import { REEL_LIMITS } from "@kilosnap/core/reels/limits";
import type { JobFailure } from "../../store/jobs.store";
import type { Clip } from "../../store/reel-edit.types";
import { describeClipProblem, isClipErrorCode } from "../clips/clip-error";
import { describeBackendErrorCode } from "../http/backend-error";

export interface FailureDescription {
  title: string;
  message: string;
  /** The action that is most likely to help. */
  remedy: "retry" | "edit" | "film-again" | "mark-shoe";
}

const DEFAULT_TITLE = "Your reel isn’t finished";

const FAILURE_DESCRIPTIONS: Partial<Record<string, FailureDescription>> = {
  no_throw_found: {
    title: "We couldn’t find the throw",
    message:
      "Show us the shoe in mid-air, or film again: side-on, with the phone still and the whole flight in frame.",
    remedy: "mark-shoe",
  },
  no_person_found: {
    title: "We couldn’t find you in the clip",
    message: "Film one person in good light, 3–4 m from the phone, with their whole body in frame.",
    remedy: "film-again",
  },
  no_jump_found: {
    title: "We couldn’t find a jump",
    message: "Keep the phone low and still. Stand for a second, jump as high as you can and land in frame.",
    remedy: "film-again",
  },
  reel_too_long: {
    title: "This reel is too long",
    message: `A reel can be up to ${REEL_LIMITS.maxReelDurationMs / 1000} seconds long. Trim or remove a clip.`,
    remedy: "edit",
  },
  invalid_request: {
    title: DEFAULT_TITLE,
    message: "These clips don’t suit this template. Check them and try again.",
    remedy: "edit",
  },
  expired: {
    title: "This took too long",
    message: `Your reel expired after ${JOB_EXPIRY_MS / 60_000} minutes without a result. Your draft is safe.`,
    remedy: "retry",
  },
  result_deleted: {
    title: "This reel has expired",
    message: "It’s no longer on our server, but your draft is safe. Try again to remake it.",
    remedy: "retry",
  },
  render_failed: {
    title: DEFAULT_TITLE,
    message: "Something went wrong on our side. Your draft is safe.",
    remedy: "retry",
  },
  device_error: {
    title: DEFAULT_TITLE,
    message: "Your phone couldn’t read or save a file. Check that it has free space and try again.",
    remedy: "retry",
  },
};

export function describeJobFailure({ code, clipId }: JobFailure, clips: readonly Clip[]): FailureDescription {
  if (isClipErrorCode(code)) {
    const remedy = code === "clip_missing" || code === "clip_not_saved" ? "retry" : "edit";
    return { title: "A clip couldn’t be used", message: describeClipProblem(code, clips, clipId), remedy };
  }
  const message = describeBackendErrorCode(code);
  return FAILURE_DESCRIPTIONS[code] ?? { title: DEFAULT_TITLE, message, remedy: "retry" };
}
