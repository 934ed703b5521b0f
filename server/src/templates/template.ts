// A template plans each clip on its own, so that its scenes are encoded while other clips still upload.
import type { JobClip, JobRequest, TrackPoint } from "@kilosnap/core/api/jobs";
import type { ScenePlan } from "../render/plan";
import type { MediaSource } from "../render/probe";

export interface ClipContext {
  /** `request.clips` is sorted in playback order. */
  request: JobRequest;
  clip: JobClip;
  clipIndex: number;
  source: MediaSource;
  signal: AbortSignal;
}

export interface ClipPlan {
  scenes: ScenePlan[];
  /** Shoe Aura only: the shoe's centre in each source frame of its flight. */
  track?: TrackPoint[];
  /** How many encoders may run at a time, at about 400 MB each. Default: 2. */
  encoderCount?: number;
}

/** Throws `JobError` when the clip does not hold what the template needs. */
export type ClipPlanner = (context: ClipContext) => Promise<ClipPlan>;
