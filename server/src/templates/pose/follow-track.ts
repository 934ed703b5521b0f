// Pans the 9:16 crop of a wider picture along a person's track.
import type { Point, Rectangle } from "@kilosnap/core/math";
import { getFaceBand } from "@kilosnap/core/reels/stats-placement";
import { findFrameIndex, getFrameTime } from "../../render/frame-times";
import { FRAME_CENTER, getCropRectangle, mapToOutput } from "../../render/framing";
import type { ScenePlan, SceneTiming } from "../../render/plan";
import type { MediaSource } from "../../render/probe";
import { getSourceTime } from "../../render/timing";
import { getHipCenter, lerpPoint } from "../../vision/pose/body";
import { findInterval, type PoseTrack } from "../../vision/pose/track";

/** The crop centre, in fractions of the source, at a source time. */
export type CropPath = (timeMs: number) => Point;

const SMOOTHING_OFFSETS_MS = [-300, -200, -100, 0, 100, 200, 300];

/** At `anchor.timeMs` the crop is centred on the source column `anchor.x`; it keeps that offset from the hips. */
export function followTrack(
  source: MediaSource,
  track: PoseTrack,
  anchor: { timeMs: number; x: number },
): CropPath {
  const getSmoothedX = (timeMs: number) =>
    SMOOTHING_OFFSETS_MS.reduce((mean, offsetMs) => {
      const { previous, next, fraction } = findInterval(track, timeMs + offsetMs);
      const { x } = lerpPoint(getHipCenter(previous.pose), getHipCenter(next.pose), fraction);
      return mean + x / SMOOTHING_OFFSETS_MS.length;
    }, 0);
  const offsetX = anchor.x - getSmoothedX(anchor.timeMs);
  return (timeMs) => ({ ...FRAME_CENTER, x: (getSmoothedX(timeMs) + offsetX) / source.width });
}

/** The output rows of the tracked person's face near source time `timeMs`. */
export function getFaceArea(source: MediaSource, track: PoseTrack, timeMs: number): Rectangle {
  return getFaceBand(mapToOutput(findInterval(track, timeMs).previous.pose.nose, getCropRectangle(source)).y);
}

/** The time of the source frame that an output frame shows. */
export function getShownTime(source: MediaSource, timing: SceneTiming, frameIndex: number): number {
  return getFrameTime(source, findFrameIndex(source, getSourceTime(timing, frameIndex)));
}

export function createFollowingScene(
  source: MediaSource,
  timing: SceneTiming,
  cropPath: CropPath,
): ScenePlan {
  return {
    timing,
    getCropCenter: (frameIndex) => cropPath(getShownTime(source, timing, frameIndex)),
    audio: "source",
    layers: [],
  };
}
