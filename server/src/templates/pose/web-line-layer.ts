// Web Shooter's web: it shoots from the tracked hand and stays taut to a fixed point outside the frame.
import type { Point } from "@kilosnap/core/math";
import { getCropRectangle, mapToOutput } from "../../render/framing";
import type { SceneLayer, ScenePlan } from "../../render/plan";
import type { MediaSource } from "../../render/probe";
import { countSceneFrames, FRAME_DURATION_MS } from "../../render/timing";
import { containsPoint, lerpPoint, measureAngle } from "../../vision/pose/body";
import type { HandSample } from "../../vision/pose/reach";
import { findInterval } from "../../vision/pose/track";
import { createEffectLayer, getEntranceProgress } from "./effect-layer";
import { getShownTime } from "./follow-track";
import { drawWeb, listWebExtents, type Web, WEB_MARGIN } from "./web";

/** In source pixels and source time. */
export interface WebLine {
  /** In ascending time; the reel plays them from the last to the first. */
  handSamples: readonly HandSample[];
  anchor: Point;
  shotTimeMs: number;
}

const SHOT_FRAME_COUNT = 7;
const WEB_SHAPE = { spread: 0.36, strandCount: 5 };
/** The hand's position is not interpolated across a longer loss of tracking; the web is hidden instead. */
const MAX_TRACKING_GAP_MS = 350;

function getWeb(source: MediaSource, scene: ScenePlan, line: WebLine, frameIndex: number): Web | undefined {
  const timeMs = getShownTime(source, scene.timing, frameIndex);
  const { previous, next, fraction } = findInterval(line.handSamples, timeMs);
  const isTracked =
    previous.timeMs <= timeMs &&
    timeMs <= next.timeMs &&
    next.timeMs - previous.timeMs <= MAX_TRACKING_GAP_MS;
  const fingertip = lerpPoint(previous.fingertip, next.fingertip, fraction);
  const crop = getCropRectangle(source, scene.getCropCenter?.(frameIndex));
  if (!isTracked || !containsPoint(crop, fingertip)) return undefined;
  return { ...WEB_SHAPE, origin: mapToOutput(fingertip, crop), angle: measureAngle(fingertip, line.anchor) };
}

/** One layer, or none for a scene in which the hand is never tracked. */
export function createWebLineLayers(source: MediaSource, scene: ScenePlan, line: WebLine): SceneLayer[] {
  const webs = Array.from({ length: countSceneFrames(scene.timing) }, (_, frameIndex) =>
    getWeb(source, scene, line, frameIndex),
  );
  const extents = webs.flatMap((web) => (web ? listWebExtents(web) : []));
  if (extents.length === 0) return [];

  const layer = createEffectLayer(extents, WEB_MARGIN, {
    staticFromFrameIndex: Math.min(webs.findLastIndex((web) => web !== undefined) + 1, webs.length - 1),
    drawFrame(context, frameIndex) {
      const web = webs[frameIndex];
      const elapsedMs = line.shotTimeMs - getShownTime(source, scene.timing, frameIndex);
      if (web) drawWeb(context, web, getEntranceProgress(elapsedMs / FRAME_DURATION_MS, SHOT_FRAME_COUNT));
    },
  });
  return [layer];
}
