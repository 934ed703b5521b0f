// Chooses the two frames on which the reel stops: the far point where the shoe turns, and the catch.
import { clamp } from "@kilosnap/core/math";
import { getQuantile } from "../../vision/throw/quantile";
import type { ShoeFrame, TrackedThrow } from "../../vision/throw/tracked-throw";

export interface KeyFrames {
  catchFrame: ShoeFrame;
  turnFrame: ShoeFrame;
}

/** In shoe lengths from the picture's edge: room for the flames. */
const EDGE_CLEARANCE = 1.2;
/** The catch is in the hand, so a later frame must be clearly better to be chosen. */
const CATCH_PENALTY_PER_FRAME = 0.12;
const MIN_RETURN_FRAME_COUNT = 3;
/** Converts a relative change of depth to a fraction of the picture's long side. */
const DEPTH_WEIGHT = 0.3;
/** Turning slightly early keeps the shoe clear of the ground. */
const TURN_REACH = 0.9;

/** 1 for a complete matte with room around it; 0 for a hidden shoe. */
function listQualities({ frames, size }: TrackedThrow): number[] {
  const fills = frames.map(({ cutout, length }) => (cutout?.area ?? 0) / length ** 2);
  const typicalFill = getQuantile(
    fills.filter((fill) => fill > 0),
    0.5,
  );
  return frames.map(({ x, y, length }, index) => {
    const edgeDistance = Math.min(x, y, size.width - x, size.height - y) / length;
    const fillRatio = (fills[index] ?? 0) / typicalFill;
    const completeness = Math.min(1, 1.15 * fillRatio, 1.15 / fillRatio);
    return clamp(edgeDistance / EDGE_CLEARANCE, 0, 1) * completeness;
  });
}

export function chooseKeyFrames(trackedThrow: TrackedThrow): KeyFrames {
  const { frames, size } = trackedThrow;
  const qualities = listQualities(trackedThrow);
  const catchScores = qualities
    .slice(0, -MIN_RETURN_FRAME_COUNT)
    .map((quality, index) => quality - CATCH_PENALTY_PER_FRAME * index);
  const catchIndex = catchScores.indexOf(Math.max(...catchScores));
  const catchFrame = frames[catchIndex];
  if (!catchFrame) throw new Error(`chooseKeyFrames: ${frames.length} frames are too few`);

  let visibleCount = 0;
  const reaches = frames.map((frame, index) => {
    if (frame.cutout) visibleCount++;
    if (index < catchIndex + MIN_RETURN_FRAME_COUNT) return -1;
    // Falling below the hand adds no reach, so a vertical throw turns at its top.
    const rise = Math.max(0, catchFrame.y - frame.y);
    const depth = (catchFrame.length / frame.length - 1) * DEPTH_WEIGHT * Math.max(size.width, size.height);
    const visibleShare = visibleCount / (index + 1);
    return Math.hypot(frame.x - catchFrame.x, rise, depth) * (qualities[index] ?? 0) * visibleShare;
  });
  const minReach = TURN_REACH * Math.max(...reaches);
  return { catchFrame, turnFrame: frames[reaches.findIndex((reach) => reach >= minReach)] ?? catchFrame };
}
