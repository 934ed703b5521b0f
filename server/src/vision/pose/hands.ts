// The hands of a pose that the picture really shows.
import type { Point, Rectangle } from "@kilosnap/core/math";
import type { Pose } from "../models/pose-landmarker";
import { containsPoint, isJointVisible, lerpPoint, measureAngle } from "./body";

export interface Hand {
  shoulder: Point;
  fingertip: Point;
  /** Where the forearm points, clockwise from the positive x axis. */
  angle: number;
}

/** The model's hand landmark stops short of the fingertips. */
const FINGERTIP_EXTENSION = 1.3;
const MIN_WRIST_CONFIDENCE = 0.45;

export function listVisibleHands(pose: Pose, area: Rectangle): Hand[] {
  return [pose.left, pose.right].flatMap(({ shoulder, elbow, wrist, knuckle }) => {
    const fingertip = lerpPoint(wrist, knuckle, FINGERTIP_EXTENSION);
    const isVisible =
      isJointVisible(wrist, area) &&
      wrist.confidence >= MIN_WRIST_CONFIDENCE &&
      containsPoint(area, fingertip);
    return isVisible ? { shoulder, fingertip, angle: measureAngle(elbow, fingertip) } : [];
  });
}
