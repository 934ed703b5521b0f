// Measurements of one pose.
import { lerp, type Point, type Rectangle, type Size } from "@kilosnap/core/math";
import type { BodySide, Joint, Pose } from "../models/pose-landmarker";

const MIN_VISIBILITY = 0.5;
/** A pose's region is this many times as tall as the person standing upright. */
const REGION_SIDE_PER_STATURE = 1.35;

/** Clockwise from the positive x axis, in radians. */
export function measureAngle(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function lerpPoint(from: Point, to: Point, fraction: number): Point {
  return { x: lerp(from.x, to.x, fraction), y: lerp(from.y, to.y, fraction) };
}

export function getHipCenter(pose: Pose): Point {
  return lerpPoint(pose.left.hip, pose.right.hip, 0.5);
}

/** The person's standing height in pixels, whatever the posture: the unit of all movement thresholds. */
export function getStature(pose: Pose): number {
  return pose.region.height / REGION_SIDE_PER_STATURE;
}

export function getFrameArea({ width, height }: Size): Rectangle {
  return { x: 0, y: 0, width, height };
}

export function containsPoint(area: Rectangle, { x, y }: Point): boolean {
  return x >= area.x && y >= area.y && x <= area.x + area.width && y <= area.y + area.height;
}

/** The model also reports hidden joints; their positions are guesses. */
export function isJointVisible(joint: Joint, area: Rectangle): boolean {
  return joint.visibility >= MIN_VISIBILITY && containsPoint(area, joint);
}

export function getBounds(points: readonly Point[]): Rectangle {
  const columns = points.map((point) => point.x);
  const rows = points.map((point) => point.y);
  const x = Math.min(...columns);
  const y = Math.min(...rows);
  return { x, y, width: Math.max(...columns) - x, height: Math.max(...rows) - y };
}

export function scaleRegion(
  { center, width, height, rotation }: Pose["region"],
  scale: number,
): Pose["region"] {
  return {
    center: { x: center.x * scale, y: center.y * scale },
    width: width * scale,
    height: height * scale,
    rotation,
  };
}

export function scalePose(pose: Pose, scale: number): Pose {
  const scaleJoint = (joint: Joint): Joint => ({ ...joint, x: joint.x * scale, y: joint.y * scale });
  const scaleSide = (side: BodySide) =>
    Object.fromEntries(Object.entries(side).map(([name, joint]) => [name, scaleJoint(joint)])) as BodySide;
  return {
    nose: scaleJoint(pose.nose),
    left: scaleSide(pose.left),
    right: scaleSide(pose.right),
    region: scaleRegion(pose.region, scale),
  };
}
