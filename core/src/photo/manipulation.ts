// Moves the overlay or the photo so that it stays under the fingers, with snapping. Runs on the UI thread.
import { clamp, type Point, type Size } from "../math";
import { constrainCrop, getPhotoRectangle, type Crop } from "./frame";
import { constrainPlacement, getOverlayCenter, rotatePoint, SCALE_LIMITS, type Placement } from "./placement";

/** A similarity transform: the content at `from` goes to `to`, scaled and rotated about that point. */
export interface Motion {
  from: Point;
  to: Point;
  scale: number;
  /** Degrees, clockwise. */
  rotation: number;
}

const SNAP_DISTANCE_POINTS = 6;
const SNAP_ANGLE_DEGREES = 2.5;

function snapRotation(rotation: number): number {
  "worklet";
  const rightAngle = Math.round(rotation / 90) * 90;
  return Math.abs(rotation - rightAngle) <= SNAP_ANGLE_DEGREES ? rightAngle : rotation;
}

function snapToMiddle(fraction: number, sideLength: number): number {
  "worklet";
  return Math.abs(fraction - 0.5) * sideLength <= SNAP_DISTANCE_POINTS ? 0.5 : fraction;
}

export function snapToCenterLines(placement: Placement, frameSize: Size): Placement {
  "worklet";
  return {
    ...placement,
    x: snapToMiddle(placement.x, frameSize.width),
    y: snapToMiddle(placement.y, frameSize.height),
  };
}

export function moveOverlay(start: Placement, motion: Motion, frameSize: Size): Placement {
  "worklet";
  const scale = clamp(start.scale * motion.scale, SCALE_LIMITS.min, SCALE_LIMITS.max);
  const rotation = snapRotation(start.rotation + motion.rotation);
  const center = getOverlayCenter(start, frameSize);
  const offset = rotatePoint(
    { x: center.x - motion.from.x, y: center.y - motion.from.y },
    rotation - start.rotation,
  );
  return constrainPlacement({
    x: (motion.to.x + (offset.x * scale) / start.scale) / frameSize.width,
    y: (motion.to.y + (offset.y * scale) / start.scale) / frameSize.height,
    scale,
    rotation,
  });
}

/** The photo pans and zooms; it does not rotate. */
export function movePhoto(start: Crop, motion: Motion, photoSize: Size, frameSize: Size): Crop {
  "worklet";
  const aspectRatio = frameSize.width / frameSize.height;
  const { zoom } = constrainCrop({ ...start, zoom: start.zoom * motion.scale }, photoSize, aspectRatio);
  const before = getPhotoRectangle(start, photoSize, frameSize);
  const after = getPhotoRectangle({ ...start, zoom }, photoSize, frameSize);
  const x = (motion.from.x - before.x) / before.width + (frameSize.width / 2 - motion.to.x) / after.width;
  const y = (motion.from.y - before.y) / before.height + (frameSize.height / 2 - motion.to.y) / after.height;
  return constrainCrop({ x, y, zoom }, photoSize, aspectRatio);
}
