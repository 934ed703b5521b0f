// Monthly Recap: one scene for each run, under counters that build up to the month's totals.
import type { JobRequest } from "@kilosnap/core/api/jobs";
import { ACCENT_PALETTES } from "@kilosnap/core/overlay/palette";
import { getRecapSceneDurations } from "@kilosnap/core/reels/scene-lengths";
import { formatTimestamp } from "@kilosnap/core/runs/format";
import { sumRunTotals } from "@kilosnap/core/runs/run";
import { choosePart } from "./analysis/choose-part";
import { planFootageScene } from "./footage-scene";
import { buildRecapScene, type RecapCard, type RecapTotals } from "./recap-card";
import { addCountingOverlay } from "./stats-layer";
import type { ClipPlanner } from "./template";

/** Totals once `sceneCount` scenes have played. A run without video counts with the next scene, or the last. */
function sumTotalsAfter({ clips, otherRuns = [] }: JobRequest, sceneCount: number): RecapTotals {
  const shownRuns = clips.slice(0, sceneCount).flatMap((clip) => clip.run ?? []);
  const latestStartMs =
    sceneCount === clips.length ? Infinity : Math.max(...shownRuns.map((run) => Date.parse(run.startAt)));
  const runs = [...shownRuns, ...otherRuns.filter((run) => Date.parse(run.startAt) <= latestStartMs)];
  return { ...sumRunTotals(runs), runCount: runs.length };
}

export function createRecapCard(request: JobRequest, clipIndex: number): RecapCard {
  const startAt = request.clips[clipIndex]?.run?.startAt;
  return {
    title: startAt ? formatTimestamp(startAt, "MMMM yyyy") : "",
    from: sumTotalsAfter(request, clipIndex),
    to: sumTotalsAfter(request, clipIndex + 1),
    month: sumTotalsAfter(request, request.clips.length),
    unit: request.overlay?.unit ?? "km",
    accent: ACCENT_PALETTES[request.overlay?.accent ?? "volt"],
  };
}

export const planRecapClip: ClipPlanner = async (context) => {
  const { request, clipIndex } = context;
  const durationMs = getRecapSceneDurations(request.clips.length)[clipIndex] ?? 0;
  const scene = await planFootageScene(context, await choosePart(context, durationMs));
  const card = createRecapCard(request, clipIndex);
  const buildScene = (progress: number) => buildRecapScene(card, progress);
  return { scenes: [addCountingOverlay(scene, buildScene, { hasEntrance: clipIndex === 0 })] };
};
