// Shoe Aura: the throw plays, time stops as the shoe ignites, and it flies back to the hand in flames.
import { auraOptionsSchema } from "@kilosnap/core/api/jobs";
import type { ScenePlan } from "../../render/plan";
import { FRAME_DURATION_MS } from "../../render/timing";
import { findThrow } from "../../vision/throw/find-throw";
import { listTrackPoints } from "../../vision/throw/tracked-throw";
import { addStatsOverlay } from "../stats-layer";
import type { ClipPlanner } from "../template";
import { getTrimRange } from "../trim";
import { createLayerBuilder } from "./aura-layers";
import { buildEffectFrames, getEffectFrame, getGrade } from "./effect-frames";
import { chooseKeyFrames } from "./key-frames";
import { synthesiseCatch, synthesiseIgnition, synthesiseRise } from "./sound";
import { listSubjectAreas } from "./subject-areas";
import { buildTimeline } from "./timeline";

export const planAuraClip: ClipPlanner = async (context) => {
  const { source, request, signal } = context;
  const { colour, hint } = request.aura ?? auraOptionsSchema.parse({});
  const range = getTrimRange(context);
  const trackedThrow = await findThrow({ source, ...range, hint }, signal);

  const { catchFrame, turnFrame } = chooseKeyFrames(trackedThrow);
  const timeline = buildTimeline(range.startMs, catchFrame.timeMs, turnFrame.timeMs);
  const { sourceTimesMs, ignitionIndex, returnIndex, catchIndex } = timeline;
  const frames = buildEffectFrames(source, trackedThrow, timeline);
  const buildLayers = createLayerBuilder(frames, colour);

  const [startMs = range.startMs] = sourceTimesMs;
  const throwScene: ScenePlan = {
    timing: { type: "play", startMs, endMs: startMs + ignitionIndex * FRAME_DURATION_MS },
    getCropCenter: (frameIndex) => getEffectFrame(frames, frameIndex).cropCenter,
    audio: "source",
    layers: [],
  };
  const planGlowScene = (
    startIndex: number,
    endIndex: number,
    synthesise: (frameCount: number) => Float32Array,
  ): ScenePlan => {
    const sceneFrames = frames.slice(startIndex, endIndex);
    return {
      timing: { type: "remap", sourceTimesMs: sceneFrames.map((frame) => frame.sourceTimeMs) },
      getCropCenter: (frameIndex) => getEffectFrame(sceneFrames, frameIndex).cropCenter,
      getGrade: (frameIndex) => getGrade(getEffectFrame(sceneFrames, frameIndex)),
      audio: synthesise(sceneFrames.length),
      layers: buildLayers(sceneFrames),
    };
  };
  const holdScene = {
    ...planGlowScene(catchIndex, frames.length, synthesiseCatch),
    subjectAreas: listSubjectAreas(getEffectFrame(frames, catchIndex)),
  };
  const scenes = [
    throwScene,
    planGlowScene(ignitionIndex, returnIndex, synthesiseIgnition),
    planGlowScene(returnIndex, catchIndex, synthesiseRise),
    await addStatsOverlay(holdScene, context),
  ];
  // One encoder keeps the job under 1 GB.
  return { scenes, track: listTrackPoints(trackedThrow), encoderCount: 1 };
};
