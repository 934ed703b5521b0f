// KM Splits: one scene for each kilometre, with the stats on the last only.
import { getSceneDurations } from "@kilosnap/core/reels/scene-lengths";
import { choosePart } from "./analysis/choose-part";
import { planFootageScene } from "./footage-scene";
import { addClosingStats } from "./stats-layer";
import type { ClipContext, ClipPlanner } from "./template";
import { getTrimRange } from "./trim";

export function getSceneDuration({ request, clipIndex }: ClipContext): number {
  return getSceneDurations(request.clips, request.overlay !== undefined)[clipIndex] ?? 0;
}

async function chooseRange(context: ClipContext) {
  const { trimStartMs, trimEndMs } = context.clip;
  const { startMs, endMs } = getTrimRange(context);
  if (trimEndMs !== undefined) return { startMs, endMs };
  if (trimStartMs !== undefined)
    return { startMs, endMs: Math.min(endMs, startMs + getSceneDuration(context)) };
  return choosePart(context, getSceneDuration(context));
}

export const planKmSplitsClip: ClipPlanner = async (context) => {
  const scene = await planFootageScene(context, await chooseRange(context));
  return { scenes: await addClosingStats([scene], context) };
};
