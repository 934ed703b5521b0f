// Decides what a touch on the editor's canvas takes hold of. Runs on the UI thread.
import { clamp, getDistance, type Point, type Size } from "../math";
import { getOverlayCenter, getSceneScale, rotatePoint, type Placement } from "./placement";

export interface CanvasGeometry {
  /** In points. Touches are relative to the frame's top left. */
  frameSize: Size;
  /** In scene units. */
  sceneSize: Size;
  /** In pixels. */
  photoSize: Size;
}

export const HANDLE_RADIUS = 14;
const MIN_TOUCH_RADIUS = 22;
/** Past this fraction of the frame, the handle moves to the overlay's opposite side. */
const HANDLE_FLIP_FRACTION = 0.75;

/** The handle sits on a corner of the overlay and never leaves the frame. */
export function getHandlePosition(placement: Placement, { frameSize, sceneSize }: CanvasGeometry): Point {
  "worklet";
  const center = getOverlayCenter(placement, frameSize);
  const halfScale = getSceneScale(placement, frameSize) / 2;
  const corner = {
    x: sceneSize.width * (placement.x > HANDLE_FLIP_FRACTION ? -halfScale : halfScale),
    y: sceneSize.height * (placement.y > HANDLE_FLIP_FRACTION ? -halfScale : halfScale),
  };
  const offset = rotatePoint(corner, placement.rotation);
  return {
    x: clamp(center.x + offset.x, HANDLE_RADIUS, frameSize.width - HANDLE_RADIUS),
    y: clamp(center.y + offset.y, HANDLE_RADIUS, frameSize.height - HANDLE_RADIUS),
  };
}

export function isOnHandle(point: Point, placement: Placement, geometry: CanvasGeometry): boolean {
  "worklet";
  const distance = getDistance(point, getHandlePosition(placement, geometry));
  // On a tiny overlay the handle's touch target would otherwise cover the part that drags.
  const distanceToCenter = getDistance(point, getOverlayCenter(placement, geometry.frameSize));
  return distance <= MIN_TOUCH_RADIUS && distance < distanceToCenter;
}

export function isOnOverlay(
  point: Point,
  placement: Placement,
  { frameSize, sceneSize }: CanvasGeometry,
): boolean {
  "worklet";
  const center = getOverlayCenter(placement, frameSize);
  const halfScale = getSceneScale(placement, frameSize) / 2;
  const offset = rotatePoint({ x: point.x - center.x, y: point.y - center.y }, -placement.rotation);
  return (
    Math.abs(offset.x) <= Math.max(MIN_TOUCH_RADIUS, sceneSize.width * halfScale) &&
    Math.abs(offset.y) <= Math.max(MIN_TOUCH_RADIUS, sceneSize.height * halfScale)
  );
}
