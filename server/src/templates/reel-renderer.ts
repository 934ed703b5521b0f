// The queue's two steps: render each clip as it arrives, then join the rendered clips into the reel.
import type { JobRequest, ReelScene, TrackPoint } from "@kilosnap/core/api/jobs";
import { REEL_LIMITS } from "@kilosnap/core/reels/limits";
import { JobError } from "../jobs/job-error";
import { muxReel } from "../render/mux";
import type { ScenePlan } from "../render/plan";
import { probeMedia } from "../render/probe";
import { type RenderedScenes, renderScenes } from "../render/render-scenes";
import { countSceneFrames, FRAME_DURATION_MS, getSourceRange } from "../render/timing";
import { CLIP_PLANNERS } from "./registry";

/** JSON-serialisable. */
export interface RenderedClip extends RenderedScenes {
  assetId: string;
  scenes: { frameCount: number; sourceStartMs: number; sourceEndMs: number }[];
  track?: TrackPoint[];
}

interface StepOptions {
  /** `request.clips` is sorted in playback order. */
  request: JobRequest;
  workDirectory: string;
  signal: AbortSignal;
}

interface RenderClipOptions extends StepOptions {
  clipIndex: number;
  inputPath: string;
  /** Receives the clip's length in the reel before anything is encoded; a rejection ends the render. */
  onPlanned?(durationMs: number): Promise<void>;
  onProgress?(fraction: number): void;
}

const PLANNING_PROGRESS = 0.2;

/** Throws `reel_too_long`. Each clip may gain half a frame when its trim is rounded to frames. */
export function assertReelDuration(clipDurationsMs: readonly number[]): void {
  const durationMs = clipDurationsMs.reduce((sum, clipDurationMs) => sum + clipDurationMs, 0);
  if (durationMs > REEL_LIMITS.maxReelDurationMs + (clipDurationsMs.length * FRAME_DURATION_MS) / 2) {
    throw new JobError(
      "reel_too_long",
      `${Math.round(durationMs)} ms exceeds ${REEL_LIMITS.maxReelDurationMs} ms`,
    );
  }
}

function summariseScene({ timing }: ScenePlan): RenderedClip["scenes"][number] {
  const { startMs, endMs } = getSourceRange(timing);
  return {
    frameCount: countSceneFrames(timing),
    sourceStartMs: Math.round(startMs),
    sourceEndMs: Math.round(endMs),
  };
}

/** Safe to run again: every call writes files with names of its own. */
export async function renderClip(options: RenderClipOptions): Promise<RenderedClip> {
  const { request, clipIndex, inputPath, workDirectory, signal, onPlanned, onProgress } = options;
  const clip = request.clips[clipIndex];
  if (!clip) throw new Error(`clipIndex ${clipIndex} is outside the request's ${request.clips.length} clips`);

  const source = await probeMedia(inputPath, { mediaType: clip.mediaType, signal });
  const planClip = CLIP_PLANNERS[request.kind];
  const plan = await planClip({ request, clip, clipIndex, source, signal });
  const scenes = plan.scenes.map(summariseScene);
  await onPlanned?.(scenes.reduce((sum, scene) => sum + scene.frameCount * FRAME_DURATION_MS, 0));
  onProgress?.(PLANNING_PROGRESS);

  const scenePlans = plan.scenes.map((scene): ScenePlan =>
    request.muted ? { ...scene, audio: "silent" } : scene,
  );
  const rendered = await renderScenes(source, scenePlans, {
    workDirectory,
    signal,
    encoderCount: plan.encoderCount,
    onProgress: (fraction) => onProgress?.(PLANNING_PROGRESS + (1 - PLANNING_PROGRESS) * fraction),
  });
  return { ...rendered, assetId: clip.assetId, scenes, track: plan.track };
}

export async function assembleReel(
  options: StepOptions & { renderedClips: readonly RenderedClip[]; outputPath: string },
): Promise<{ scenes: ReelScene[]; track?: TrackPoint[] }> {
  const { renderedClips } = options;
  assertReelDuration(renderedClips.map((clip) => clip.frameCount * FRAME_DURATION_MS));
  await muxReel(renderedClips, options);

  let elapsedFrameCount = 0;
  const scenes = renderedClips.flatMap(({ assetId, scenes: clipScenes }) =>
    clipScenes.map(({ frameCount, ...sourceRange }) => {
      const startMs = Math.round(elapsedFrameCount * FRAME_DURATION_MS);
      elapsedFrameCount += frameCount;
      return { assetId, startMs, endMs: Math.round(elapsedFrameCount * FRAME_DURATION_MS), ...sourceRange };
    }),
  );
  return { scenes, track: renderedClips.find((clip) => clip.track)?.track };
}
