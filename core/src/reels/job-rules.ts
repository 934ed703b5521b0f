// Rules that a render request must meet. The app checks them before it uploads; the server refuses a violation.
import type { JobClip, JobRequest } from "../api/jobs";
import { countCompletedKm, METERS_PER_KM, RUN_LIMITS, type RunStats } from "../runs/run";
import { isClipTooLong, REEL_LIMITS } from "./limits";
import { getSceneDurations } from "./scene-lengths";
import { TEMPLATES } from "./templates";

export type JobRuleCode =
  | "clip_count"
  | "duplicate_clip"
  | "photo_not_allowed"
  | "run_required"
  | "run_out_of_range"
  | "km_slots"
  | "invalid_trim"
  | "reel_too_long";

export interface JobRuleViolation {
  code: JobRuleCode;
  /** Worded for the runner. */
  message: string;
  /** The clip at fault, when there is one. */
  assetId?: string;
}

type JobRule = (request: JobRequest) => JobRuleViolation | undefined;

const MAX_OTHER_RUN_COUNT = 500;

const checkClipCount: JobRule = ({ kind, clips }) => {
  const { name, minClips, maxClips } = TEMPLATES[kind];
  if (clips.length >= minClips && clips.length <= maxClips) return undefined;
  const allowedCount = maxClips === 1 ? "one clip" : `${minClips} to ${maxClips} clips`;
  return { code: "clip_count", message: `${name} takes ${allowedCount}.` };
};

const checkUniqueAssetIds: JobRule = ({ clips }) => {
  const assetIds = clips.map((clip) => clip.assetId);
  const assetId = assetIds.find((candidate, index) => assetIds.indexOf(candidate) !== index);
  if (assetId === undefined) return undefined;
  return { code: "duplicate_clip", message: "Each clip can be used only once.", assetId };
};

const checkMediaTypes: JobRule = ({ kind, clips }) => {
  const photo = clips.find((clip) => clip.mediaType === "photo");
  if (!photo || kind === "autoedit") return undefined;
  const message = `${TEMPLATES[kind].name} takes videos only.`;
  return { code: "photo_not_allowed", message, assetId: photo.assetId };
};

const checkRunsPresent: JobRule = ({ kind, clips, run, overlay }) => {
  if (kind === "recap") {
    const clipWithoutRun = clips.find((clip) => !clip.run);
    if (!clipWithoutRun) return undefined;
    const message = "Each clip in a Monthly Recap needs its run.";
    return { code: "run_required", message, assetId: clipWithoutRun.assetId };
  }
  const needsRun = kind === "kmsplits" || overlay !== undefined;
  return needsRun && !run ? { code: "run_required", message: "Choose a run for this reel." } : undefined;
};

function isRunInRange({ distanceM, durationS, splits }: RunStats): boolean {
  const maxKm = RUN_LIMITS.maxDistanceM / METERS_PER_KM;
  return (
    distanceM <= RUN_LIMITS.maxDistanceM &&
    durationS <= RUN_LIMITS.maxDurationS &&
    splits.length <= maxKm &&
    splits.every((split) => split.km <= maxKm && split.durationS <= RUN_LIMITS.maxDurationS)
  );
}

const checkRunRanges: JobRule = ({ clips, run, otherRuns = [] }) => {
  if (otherRuns.length > MAX_OTHER_RUN_COUNT) {
    return { code: "run_out_of_range", message: `A recap can count up to ${MAX_OTHER_RUN_COUNT} runs.` };
  }
  const runs = [run, ...clips.map((clip) => clip.run), ...otherRuns];
  if (runs.every((candidate) => !candidate || isRunInRange(candidate))) return undefined;
  const maxKm = RUN_LIMITS.maxDistanceM / METERS_PER_KM;
  const maxHours = RUN_LIMITS.maxDurationS / 3600;
  return { code: "run_out_of_range", message: `A run can be up to ${maxKm} km and ${maxHours} hours.` };
};

const checkKmSlots: JobRule = ({ kind, clips, run }) => {
  if (kind !== "kmsplits" || !run) return undefined;
  const slotCount = Math.min(countCompletedKm(run.distanceM), REEL_LIMITS.maxKmSlots);
  if (slotCount === 0) return { code: "km_slots", message: "KM Splits needs a run of at least 1 km." };

  const filledSlots = new Set(clips.map((clip) => clip.kmSlot));
  for (let km = 1; km <= slotCount; km++) {
    if (!filledSlots.has(km)) return { code: "km_slots", message: `Km ${km} has no clip.` };
  }
  if (clips.length === slotCount) return undefined;
  return { code: "km_slots", message: "KM Splits takes one clip for each completed km." };
};

const checkTrims: JobRule = ({ clips }) => {
  for (const { assetId, trimStartMs = 0, trimEndMs } of clips) {
    if (isClipTooLong(trimEndMs ?? trimStartMs)) {
      const message = `A clip can be up to ${REEL_LIMITS.maxClipDurationMs / 1000} seconds long.`;
      return { code: "invalid_trim", message, assetId };
    }
    if (trimEndMs !== undefined && trimEndMs - trimStartMs < REEL_LIMITS.minTrimDurationMs) {
      const message = `Keep at least ${REEL_LIMITS.minTrimDurationMs / 1000} seconds of each clip.`;
      return { code: "invalid_trim", message, assetId };
    }
  }
  return undefined;
};

/** The scene lengths that follow from the request alone. The renderer checks the rest, once it has the clips. */
function getKnownSceneDurations(request: JobRequest): number[] {
  const clips = sortClipsForPlayback(request);
  const hasOverlay = request.overlay !== undefined;
  switch (request.kind) {
    case "kmsplits":
    case "autoedit":
      return getSceneDurations(clips, hasOverlay);
    case "free":
      // An untrimmed clip plays whole, for a length that only its file tells.
      return getSceneDurations(clips, hasOverlay).filter((_, index) => clips[index]?.trimEndMs !== undefined);
    default:
      // The other templates choose short scenes from within the trims.
      return [];
  }
}

const checkReelDuration: JobRule = (request) => {
  const durationMs = getKnownSceneDurations(request).reduce((sum, sceneMs) => sum + sceneMs, 0);
  if (durationMs <= REEL_LIMITS.maxReelDurationMs) return undefined;
  const message = `A reel can be up to ${REEL_LIMITS.maxReelDurationMs / 1000} seconds long. Trim some clips.`;
  return { code: "reel_too_long", message };
};

// The clip count comes first: it bounds the work of every later rule.
const JOB_RULES = [
  checkClipCount,
  checkUniqueAssetIds,
  checkMediaTypes,
  checkRunsPresent,
  checkRunRanges,
  checkKmSlots,
  checkTrims,
  checkReelDuration,
];

/** Returns the first rule that `request` breaks. */
export function findJobRuleViolation(request: JobRequest): JobRuleViolation | undefined {
  for (const checkRule of JOB_RULES) {
    const violation = checkRule(request);
    if (violation) return violation;
  }
  return undefined;
}

export function sortClipsForPlayback({ kind, clips }: Pick<JobRequest, "kind" | "clips">): JobClip[] {
  const getPosition = (clip: JobClip) => (kind === "kmsplits" ? (clip.kmSlot ?? clip.order) : clip.order);
  return [...clips].sort((first, second) => getPosition(first) - getPosition(second));
}
