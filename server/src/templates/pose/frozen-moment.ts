// The scenes that Running Man Freeze and Spider Shot share: play to a pose, freeze under an effect, play on.
import { lerp, type Rectangle } from "@kilosnap/core/math";
import { getCropRectangle } from "../../render/framing";
import type { Grade, SceneLayer, ScenePlan } from "../../render/plan";
import type { MediaSource } from "../../render/probe";
import { convertToFrames } from "../../render/timing";
import { listJoints } from "../../vision/models/pose-landmarker";
import { getBounds } from "../../vision/pose/body";
import { addClosingStats } from "../stats-layer";
import type { ClipContext, ClipPlan } from "../template";
import { getEntranceProgress } from "./effect-layer";
import { getSampleRange, type Moment } from "./find-people";
import { createFollowingScene, type CropPath, followTrack, getFaceArea } from "./follow-track";
import { getPlayedRange } from "./played-range";

export interface FreezeEffect {
  /** Runs while the stats are prepared. */
  createLayers(): Promise<SceneLayer[]>;
  /** The grade that the footage under the layers fades to. */
  grade: Grade;
}

const FREEZE_DURATION_MS = 1600;
const GRADE_FRAME_COUNT = 5;
/** An untrimmed clip plays for this long before and after the freeze, while the person is in it. */
const LEAD_IN_MS = 1500;
const LEAD_OUT_MS = 2000;
const ABSENCE_MARGIN_MS = 1000;

function getCropPath(source: MediaSource, { track, sample }: Moment): CropPath {
  const { x, width } = getBounds(listJoints(sample.pose));
  return followTrack(source, track, { timeMs: sample.timeMs, x: x + width / 2 });
}

/** The part of the source, in pixels, that the frozen scene shows. */
export function getFrozenCrop(source: MediaSource, moment: Moment): Rectangle {
  return getCropRectangle(source, getCropPath(source, moment)(moment.sample.timeMs));
}

export async function planFrozenMoment(
  context: ClipContext,
  moment: Moment,
  { createLayers, grade }: FreezeEffect,
): Promise<ClipPlan> {
  const { source } = context;
  const atMs = moment.sample.timeMs;
  const presence = getSampleRange(context, moment.track, ABSENCE_MARGIN_MS);
  const { startMs, endMs } = getPlayedRange(context, {
    startMs: Math.max(presence.startMs, atMs - LEAD_IN_MS),
    endMs: Math.min(presence.endMs, atMs + LEAD_OUT_MS),
  });
  const cropPath = getCropPath(source, moment);

  const closingScene = {
    ...createFollowingScene(source, { type: "play", startMs: atMs, endMs }, cropPath),
    subjectAreas: [getFaceArea(source, moment.track, endMs)],
  };
  const [frozenLayers, closingScenes] = await Promise.all([
    createLayers(),
    addClosingStats([closingScene], context),
  ]);

  const frozenScene: ScenePlan = {
    ...createFollowingScene(source, { type: "freeze", atMs, durationMs: FREEZE_DURATION_MS }, cropPath),
    getGrade(frameIndex) {
      const progress = getEntranceProgress(frameIndex, GRADE_FRAME_COUNT);
      return {
        brightness: lerp(1, grade.brightness, progress),
        saturation: lerp(1, grade.saturation, progress),
      };
    },
    audio: "silent",
    layers: frozenLayers,
  };
  const scenes = [frozenScene, ...closingScenes];
  if (convertToFrames(atMs - startMs) > 0) {
    scenes.unshift(createFollowingScene(source, { type: "play", startMs, endMs: atMs }, cropPath));
  }
  return { scenes };
}
