// Where the overlay lies in the frame. A placement is independent of the size at which the frame is drawn.
import { z } from "zod";
import { clamp, type Point, type Rectangle, type Size } from "../math";
import { REFERENCE_FRAME_SIDE } from "../overlay/scene";

export const placementSchema = z.object({
  /** The overlay's centre, in fractions of the frame. */
  x: z.number(),
  y: z.number(),
  /** 1 is the style's natural size. */
  scale: z.number().positive(),
  /** Degrees, clockwise. */
  rotation: z.number(),
});
export type Placement = z.infer<typeof placementSchema>;

export const SCALE_LIMITS = { min: 0.25, max: 3 } as const;

/** The overlay's centre stays this fraction of the frame away from each edge. */
const MIN_CENTER_INSET = 0.05;

export function rotatePoint(point: Point, degrees: number): Point {
  "worklet";
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  return { x: point.x * cosine - point.y * sine, y: point.x * sine + point.y * cosine };
}

/** Keeps the overlay on the photo and at a usable size, with its rotation between -180 and 180. */
export function constrainPlacement(placement: Placement): Placement {
  "worklet";
  return {
    x: clamp(placement.x, MIN_CENTER_INSET, 1 - MIN_CENTER_INSET),
    y: clamp(placement.y, MIN_CENTER_INSET, 1 - MIN_CENTER_INSET),
    scale: clamp(placement.scale, SCALE_LIMITS.min, SCALE_LIMITS.max),
    rotation: placement.rotation - 360 * Math.round(placement.rotation / 360),
  };
}

export function getOverlayCenter(placement: Placement, frameSize: Size): Point {
  "worklet";
  return { x: placement.x * frameSize.width, y: placement.y * frameSize.height };
}

/** Frame units per scene unit. */
export function getSceneScale(placement: Placement, frameSize: Size): number {
  "worklet";
  return (placement.scale * Math.min(frameSize.width, frameSize.height)) / REFERENCE_FRAME_SIDE;
}

/** The axis-aligned box around the rotated scene, in frame coordinates. */
export function getOverlayBounds(placement: Placement, sceneSize: Size, frameSize: Size): Rectangle {
  const scale = getSceneScale(placement, frameSize);
  const topEdge = rotatePoint({ x: sceneSize.width * scale, y: 0 }, placement.rotation);
  const leftEdge = rotatePoint({ x: 0, y: sceneSize.height * scale }, placement.rotation);
  const width = Math.abs(topEdge.x) + Math.abs(leftEdge.x);
  const height = Math.abs(topEdge.y) + Math.abs(leftEdge.y);
  const center = getOverlayCenter(placement, frameSize);
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** Shrinks and moves the overlay as little as possible to lie inside `area`, given in fractions of the frame. */
export function fitPlacement(
  placement: Placement,
  sceneSize: Size,
  frameSize: Size,
  area: Rectangle,
): Placement {
  const bounds = getOverlayBounds(placement, sceneSize, frameSize);
  const width = bounds.width / frameSize.width;
  const height = bounds.height / frameSize.height;
  const shrinkFactor = Math.min(1, area.width / width, area.height / height);
  const halfWidth = (width * shrinkFactor) / 2;
  const halfHeight = (height * shrinkFactor) / 2;
  return {
    x: clamp(placement.x, area.x + halfWidth, area.x + area.width - halfWidth),
    y: clamp(placement.y, area.y + halfHeight, area.y + area.height - halfHeight),
    scale: placement.scale * shrinkFactor,
    rotation: placement.rotation,
  };
}
