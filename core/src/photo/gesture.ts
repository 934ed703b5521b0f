// Interprets the touches on the editor's canvas as a drag, pinch or rotation. Runs on the UI thread.
import { getDistance, type Point } from "../math";
import type { Composition } from "./composition";
import { isOnHandle, isOnOverlay, type CanvasGeometry } from "./hit-test";
import { moveOverlay, movePhoto, snapToCenterLines, type Motion } from "./manipulation";
import { getOverlayCenter, type Placement } from "./placement";

export type CanvasTransform = Pick<Composition, "placement" | "crop">;
export type GestureTarget = "handle" | "overlay" | "photo";

/** The first two fingers; any further ones are ignored. */
export interface Touches {
  first: Point;
  second?: Point;
}

/** The state when a finger last went down or up. Motion is measured from here, so no error accumulates. */
export interface GestureAnchor {
  target: GestureTarget;
  touches: Touches;
  transform: CanvasTransform;
}

export interface Guides {
  isCenteredX: boolean;
  isCenteredY: boolean;
  isLevel: boolean;
}

/** A finger that moves less than this many points is tapping. */
const TAP_TOLERANCE = 3;

function getMidpoint({ first, second }: Touches): Point {
  "worklet";
  return second ? { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 } : first;
}

function getAngle(from: Point, to: Point): number {
  "worklet";
  return (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
}

function measureMotion(start: Touches, current: Touches): Motion {
  "worklet";
  if (!start.second || !current.second)
    return { from: start.first, to: current.first, scale: 1, rotation: 0 };
  return {
    from: getMidpoint(start),
    to: getMidpoint(current),
    scale: getDistance(current.first, current.second) / Math.max(1, getDistance(start.first, start.second)),
    rotation: getAngle(current.first, current.second) - getAngle(start.first, start.second),
  };
}

/** A pinch takes the overlay when either finger, or the point between them, is on it. */
export function findGestureTarget(
  touches: Touches,
  placement: Placement,
  geometry: CanvasGeometry,
  hasHandle: boolean,
): GestureTarget {
  "worklet";
  const { first, second } = touches;
  if (hasHandle && !second && isOnHandle(first, placement, geometry)) return "handle";
  const points = [first, second ?? first, getMidpoint(touches)];
  return points.some((point) => isOnOverlay(point, placement, geometry)) ? "overlay" : "photo";
}

export function exceedsTapTolerance(anchor: GestureAnchor, touches: Touches): boolean {
  "worklet";
  return touches.second !== undefined || getDistance(anchor.touches.first, touches.first) > TAP_TOLERANCE;
}

export function applyGesture(
  anchor: GestureAnchor,
  touches: Touches,
  geometry: CanvasGeometry,
): CanvasTransform {
  "worklet";
  const { placement, crop } = anchor.transform;
  const { frameSize, photoSize } = geometry;

  if (anchor.target === "handle") {
    // The handle is a pinch whose other finger is fixed at the overlay's centre.
    const center = getOverlayCenter(placement, frameSize);
    const pinch = measureMotion(
      { first: center, second: anchor.touches.first },
      { first: center, second: touches.first },
    );
    return { crop, placement: moveOverlay(placement, { ...pinch, from: center, to: center }, frameSize) };
  }

  const motion = measureMotion(anchor.touches, touches);
  if (anchor.target === "photo") return { placement, crop: movePhoto(crop, motion, photoSize, frameSize) };
  return { crop, placement: snapToCenterLines(moveOverlay(placement, motion, frameSize), frameSize) };
}

/** Only the snaps that the gesture can change are reported: a drag has no level guide, the handle no centre lines. */
export function getGuides(anchor: GestureAnchor | null, placement: Placement): Guides {
  "worklet";
  const canTranslate = anchor?.target === "overlay";
  const canRotate = anchor?.target === "handle" || (canTranslate && anchor.touches.second !== undefined);
  return {
    isCenteredX: canTranslate && placement.x === 0.5,
    isCenteredY: canTranslate && placement.y === 0.5,
    isLevel: canRotate && placement.rotation % 90 === 0,
  };
}
