// Output frames, and which part of the photo a frame shows.
import { z } from "zod";
import { clamp, type Rectangle, type Size } from "../math";

export const frameSchema = z.enum(["original", "9:16", "4:5", "1:1"]);
export type Frame = z.infer<typeof frameSchema>;

export const cropSchema = z.object({
  /** The point at the frame's centre, in fractions of the photo. */
  x: z.number(),
  y: z.number(),
  /** At 1 the photo just covers the frame. */
  zoom: z.number().min(1),
});
export type Crop = z.infer<typeof cropSchema>;

export const CENTERED_CROP: Crop = { x: 0.5, y: 0.5, zoom: 1 };

export const MAX_PHOTO_LONG_SIDE = 4096;

/** Fractions of a 9:16 story's height that Instagram's own controls cover. */
export const STORY_COVERED_ZONES = { top: 0.14, bottom: 0.2 } as const;

const ASPECT_RATIOS = { "9:16": 9 / 16, "4:5": 4 / 5, "1:1": 1 };
const MAX_ZOOM = 4;
/** Zooming stops before the exported picture's short side falls below this many pixels. */
const MIN_ZOOMED_SHORT_SIDE = 720;

export function getAspectRatio(frame: Frame, photo: Size): number {
  return frame === "original" ? photo.width / photo.height : ASPECT_RATIOS[frame];
}

/** The largest size of `aspectRatio` that fits inside `bounds`. */
export function fitInside(aspectRatio: number, bounds: Size): Size {
  "worklet";
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Limits `crop` so that the photo covers the whole frame. */
export function constrainCrop(crop: Crop, photo: Size, aspectRatio: number): Crop {
  "worklet";
  const unzoomed = fitInside(aspectRatio, photo);
  const maxZoom = clamp(Math.min(unzoomed.width, unzoomed.height) / MIN_ZOOMED_SHORT_SIDE, 1, MAX_ZOOM);
  const zoom = clamp(crop.zoom, 1, maxZoom);
  const halfWidth = unzoomed.width / zoom / photo.width / 2;
  const halfHeight = unzoomed.height / zoom / photo.height / 2;
  return { x: clamp(crop.x, halfWidth, 1 - halfWidth), y: clamp(crop.y, halfHeight, 1 - halfHeight), zoom };
}

/** Where the whole photo lies, in the coordinates of a frame of `frameSize`. */
export function getPhotoRectangle(crop: Crop, photo: Size, frameSize: Size): Rectangle {
  "worklet";
  const scale = Math.max(frameSize.width / photo.width, frameSize.height / photo.height) * crop.zoom;
  const width = photo.width * scale;
  const height = photo.height * scale;
  return {
    x: clamp(frameSize.width / 2 - crop.x * width, frameSize.width - width, 0),
    y: clamp(frameSize.height / 2 - crop.y * height, frameSize.height - height, 0),
    width,
    height,
  };
}

/** The photo's own pixels inside the frame, reduced only when the long side exceeds `maxLongSide`. */
export function getExportSize(
  photo: Size,
  frame: Frame,
  crop: Crop,
  maxLongSide = MAX_PHOTO_LONG_SIDE,
): Size {
  const { width, height } = fitInside(getAspectRatio(frame, photo), photo);
  const scale = Math.min(1 / crop.zoom, maxLongSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
