// Auto Edit: photos with a slow zoom and the best part of each clip, with the stats at the end.
import type { ScenePlan } from "../render/plan";
import { followRunner } from "./analysis/follow-runner";
import { getSceneDuration, planKmSplitsClip } from "./km-splits";
import { addClosingStats } from "./stats-layer";
import type { ClipPlanner } from "./template";

const PHOTO_ZOOM = 1.08;

export const planAutoEditClip: ClipPlanner = async (context) => {
  const { source, signal } = context;
  if (source.mediaType === "video") return planKmSplitsClip(context);

  const { getCenter, subjectAreas } = await followRunner(source, { startMs: 0, endMs: 0 }, signal);
  const scene: ScenePlan = {
    timing: { type: "freeze", atMs: 0, durationMs: getSceneDuration(context) },
    getCropCenter: () => getCenter(0),
    zoom: { from: 1, to: PHOTO_ZOOM },
    subjectAreas,
    audio: "silent",
    layers: [],
  };
  return { scenes: await addClosingStats([scene], context) };
};
