// How long a draft will play, and whether it can be submitted.
import { findJobRuleViolation } from "@kilosnap/core/reels/job-rules";
import { isClipTooLong, REEL_LIMITS } from "@kilosnap/core/reels/limits";
import {
  getRecapSceneDurations,
  getSceneDurations,
  MIN_STATS_SCENE_MS,
} from "@kilosnap/core/reels/scene-lengths";
import { formatLength, getPlayedRange, snapToFrame } from "@kilosnap/core/reels/trim-range";
import type { ReelProject } from "../../store/project.types";
import type { ReelEdit } from "../../store/reel-edit.types";
import { describeClipProblem } from "../clips/clip-error";
import { createJobRequest } from "../jobs/job-request.mapper";

function getPlannedDurations({ templateId, clips, overlay }: ReelEdit): number[] {
  if (templateId === "recap") return getRecapSceneDurations(clips.length);
  if (templateId !== "kmsplits" && templateId !== "autoedit" && templateId !== "free") return [];
  const sceneClips = clips.map((clip) => {
    const trim = templateId === "free" ? getPlayedRange(clip) : clip.trim;
    return { mediaType: clip.mediaType, trimStartMs: trim?.startMs, trimEndMs: trim?.endMs };
  });
  return getSceneDurations(sceneClips, overlay !== undefined);
}

/** Milliseconds for each clip; empty for a template whose length depends on what the server finds. */
export function listSceneLengths(edit: ReelEdit): number[] {
  return getPlannedDurations(edit).map((plannedMs, index) => {
    const clip = edit.clips[index];
    if (clip?.mediaType !== "video") return plannedMs;
    const { startMs, endMs } = getPlayedRange(clip);
    const showsStats =
      edit.templateId === "recap" || (edit.overlay !== undefined && clip === edit.clips.at(-1));
    return Math.max(Math.min(plannedMs, endMs - startMs), showsStats ? MIN_STATS_SCENE_MS : 0);
  });
}

/** In whole frames, so that the rounding of each trim does not add up. */
export function getReelLength(edit: ReelEdit): number {
  return snapToFrame(
    listSceneLengths(edit).reduce((sum, lengthMs) => sum + lengthMs, 0),
    Infinity,
  );
}

/** Why the server would refuse `project`, worded for the runner. */
export function findSubmitProblem(project: ReelProject): string | undefined {
  const { clips } = project.edit;
  const longClip = clips.find((clip) => isClipTooLong(clip.durationMs));
  if (longClip) return describeClipProblem("clip_too_long", clips, longClip.id);

  const excessMs = getReelLength(project.edit) - REEL_LIMITS.maxReelDurationMs;
  if (excessMs <= 0) return findJobRuleViolation(createJobRequest(project))?.message;
  const excess = formatLength(Math.ceil(excessMs / 100) * 100);
  return `A reel can be up to ${formatLength(REEL_LIMITS.maxReelDurationMs)}. Trim ${excess} to continue.`;
}
