// Finds the widest stride in a person's poses.
import { clamp, getDistance, type Size } from "@kilosnap/core/math";
import { getCropRectangle } from "../../render/framing";
import { type BodySide, listJoints, type Pose } from "../models/pose-landmarker";
import { getBounds, getFrameArea, getHipCenter, getStature, isJointVisible } from "./body";
import { selectBest } from "./select-best";
import type { PoseSample } from "./track";

/** The body reaches this far past its joints, in statures. */
const BODY_MARGIN = 0.06;
const SIDE_ON_SHOULDER_WIDTH = 0.1;

/** The share of the body's width and height that the reel can show. */
function measureShownFraction(pose: Pose, frame: Size): number {
  const { x, y, width, height } = getBounds(listJoints(pose));
  const margin = BODY_MARGIN * getStature(pose);
  const getFraction = (start: number, length: number, frameLength: number, cropLength: number) => {
    const lengthInFrame = Math.min(frameLength, start + length + margin) - Math.max(0, start - margin);
    return clamp(lengthInFrame, 0, cropLength) / (length + 2 * margin);
  };
  const crop = getCropRectangle(frame);
  return getFraction(x, width, frame.width, crop.width) * getFraction(y, height, frame.height, crop.height);
}

/**
 * In pixels, so that the nearer of two people wins. Feet planted apart facing the camera are not a stride, and a
 * stride that the reel would cut off counts for less.
 */
function scoreStride(pose: Pose, frame: Size): number {
  const measureSpread = (jointName: keyof BodySide) =>
    getDistance(pose.left[jointName], pose.right[jointName]);
  const frontalWidth = Math.max(0, measureSpread("shoulder") - SIDE_ON_SHOULDER_WIDTH * getStature(pose));
  const spread = measureSpread("ankle") + measureSpread("knee") - 2 * frontalWidth;
  return Math.max(1, spread) * measureShownFraction(pose, frame) ** 3;
}

/** Only a pose with its head and both feet in view qualifies. */
export function findWidestStride(samples: readonly PoseSample[], frame: Size): PoseSample | undefined {
  const wholeBodies = samples.filter(({ pose }) =>
    [pose.nose, pose.left.ankle, pose.right.ankle].every((joint) =>
      isJointVisible(joint, getFrameArea(frame)),
    ),
  );
  return selectBest(wholeBodies, ({ pose }) => scoreStride(pose, frame));
}

/** 1 for a person who faces right, -1 for one who faces left. */
export function getFacingSign(pose: Pose): number {
  return pose.nose.x >= getHipCenter(pose).x ? 1 : -1;
}
