// Renders reels in process, without the queue or HTTP.
import { randomUUID } from "node:crypto";
import { mkdtemp } from "node:fs/promises";
import path from "node:path";
import { type jobClipSchema, jobRequestSchema } from "@kilosnap/core/api/jobs";
import type { RunStats } from "@kilosnap/core/runs/run";
import { muxReel } from "@kilosnap/server/render/mux";
import type { ScenePlan } from "@kilosnap/server/render/plan";
import { probeMedia } from "@kilosnap/server/render/probe";
import { renderScenes } from "@kilosnap/server/render/render-scenes";
import { assembleReel, renderClip } from "@kilosnap/server/templates/reel-renderer";
import type { ClipContext } from "@kilosnap/server/templates/template";
import type { z } from "zod";
import { getItem } from "./decode";

/** A clip's `assetId` is its index as a string. */
export type ReelInput = Omit<z.input<typeof jobRequestSchema>, "projectId" | "clips"> & {
  clips: (Omit<z.input<typeof jobClipSchema>, "assetId" | "order"> & { path: string })[];
};

const { signal } = new AbortController();

/** A run of `kmCount` whole kilometres with measured splits. */
export function createRunStats(kmCount: number, startAt = "2027-01-03T07:00:00+09:00"): RunStats {
  let durationS = 0;
  const splits = Array.from({ length: kmCount }, (_, index) => {
    const splitDurationS = 330 - ((index * 17) % 40);
    durationS += splitDurationS;
    const endAt = new Date(Date.parse(startAt) + durationS * 1000).toISOString();
    return { km: index + 1, durationS: splitDurationS, endAt };
  });
  return { startAt, distanceM: kmCount * 1000, durationS, splits };
}

export function createJobRequest(input: ReelInput) {
  const clips = input.clips.map((clip, order) => ({ ...clip, assetId: String(order), order }));
  return jobRequestSchema.parse({ ...input, clips, projectId: randomUUID() });
}

/** The argument of a `ClipPlanner`, for tests that need a plan but no video. */
export async function createClipContext(input: ReelInput, clipIndex = 0): Promise<ClipContext> {
  const request = createJobRequest(input);
  const clip = getItem(request.clips, clipIndex);
  const source = await probeMedia(getItem(input.clips, clipIndex).path, clip);
  return { request, clip, clipIndex, source, signal };
}

async function createOutputOptions(clipPath: string) {
  const workDirectory = await mkdtemp(path.join(path.dirname(clipPath), "reel-"));
  return { workDirectory, outputPath: path.join(workDirectory, "reel.mp4"), signal };
}

/** Writes the reel in a new directory beside the first clip. Costs about 1 CPU second per second of reel. */
export async function renderReel(input: ReelInput) {
  const options = {
    ...(await createOutputOptions(getItem(input.clips, 0).path)),
    request: createJobRequest(input),
  };
  const renderedClips = [];
  for (const [clipIndex, clip] of input.clips.entries()) {
    renderedClips.push(await renderClip({ ...options, clipIndex, inputPath: clip.path }));
  }
  return { path: options.outputPath, ...(await assembleReel({ ...options, renderedClips })) };
}

/** Renders hand-written scenes of one clip, joins `repeatCount` copies and resolves to the video's path. */
export async function renderPlan(
  clipPath: string,
  scenes: (Partial<ScenePlan> & Pick<ScenePlan, "timing">)[],
  repeatCount = 1,
) {
  const options = await createOutputOptions(clipPath);
  const scenePlans = scenes.map((scene): ScenePlan => ({ audio: "source", layers: [], ...scene }));
  const rendered = await renderScenes(await probeMedia(clipPath), scenePlans, options);
  await muxReel(
    Array.from({ length: repeatCount }, () => rendered),
    options,
  );
  return options.outputPath;
}
