// Shoe Aura: the throw plays, time stops as the shoe ignites, and it flies back to the hand in flames.
import { auraOptionsSchema } from "@kilosnap/core/api/jobs";
import type { ScenePlan } from "../../render/plan";
import { FRAME_DURATION_MS } from "../../render/timing";
import { findThrow } from "../../vision/throw/find-throw";
import { listTrackPoints } from "../../vision/throw/tracked-throw";
import { addClosingStats } from "../stats-layer";
import type { ClipPlanner } from "../template";
import { getTrimRange } from "../trim";
import { createAuraLayer, createAuraPainter } from "./aura-layer";
import { buildEffectFrames, getEffectFrame, getGrade } from "./effect-frames";
import { chooseKeyFrames } from "./key-frames";
import { synthesiseCatch, synthesiseIgnition, synthesiseRise } from "./sound";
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
  const paintAura = createAuraPainter(frames, colour);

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
      timing: { type: "remap", sourceTimesMs: sourceTimesMs.slice(startIndex, endIndex) },
      getCropCenter: (frameIndex) => getEffectFrame(sceneFrames, frameIndex).cropCenter,
      getGrade: (frameIndex) => getGrade(getEffectFrame(sceneFrames, frameIndex)),
      audio: synthesise(sceneFrames.length),
      layers: [createAuraLayer(sceneFrames, paintAura)],
    };
  };
  const scenes = [
    throwScene,
    planGlowScene(ignitionIndex, returnIndex, synthesiseIgnition),
    planGlowScene(returnIndex, catchIndex, synthesiseRise),
    planGlowScene(catchIndex, frames.length, synthesiseCatch),
  ];
  return { scenes: await addClosingStats(scenes, context), track: listTrackPoints(trackedThrow) };
};
