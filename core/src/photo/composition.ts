// Everything a runner sets in the photo editor, and the rules that keep it ready to post after a change.
import { z } from "zod";
import type { Size } from "../math";
import { buildOverlayScene, OVERLAY_STYLES, resolveStyle } from "../overlay/build-scene";
import { chooseInk } from "../overlay/ink";
import { overlayOptionsSchema, type OverlayOptions } from "../overlay/options";
import type { RunStats } from "../runs/run";
import { findCalmPlacement, getCoveredRegion, type PlacementContext } from "./calm-area";
import {
  CENTERED_CROP,
  constrainCrop,
  cropSchema,
  fitInside,
  frameSchema,
  getAspectRatio,
  getPhotoRectangle,
} from "./frame";
import { measureRegion, WHOLE_AREA, type PhotoSample } from "./sample";
import { constrainPlacement, fitPlacement, placementSchema, type Placement } from "./placement";

export const compositionSchema = z.object({
  overlay: overlayOptionsSchema,
  placement: placementSchema,
  frame: frameSchema,
  crop: cropSchema,
  /** Once the runner has moved the overlay or chosen its ink, that choice is no longer made automatically. */
  isPlacementManual: z.boolean(),
  isInkManual: z.boolean(),
});
export type Composition = z.infer<typeof compositionSchema>;

export type CompositionChanges = Partial<Pick<Composition, "overlay" | "placement" | "frame" | "crop">>;

export interface CompositionSource {
  run: RunStats;
  photo: Size;
  sample: PhotoSample;
}

function getPlacementContext(
  { run, photo, sample }: CompositionSource,
  { overlay, frame, crop }: Pick<Composition, "overlay" | "frame" | "crop">,
): PlacementContext {
  const frameSize = fitInside(getAspectRatio(frame, photo), photo);
  const photoRectangle = getPhotoRectangle(crop, photo, frameSize);
  return { sample, frame, frameSize, photoRectangle, sceneSize: buildOverlayScene(run, overlay) };
}

function getTilt({ style }: OverlayOptions): number {
  return OVERLAY_STYLES[style].tiltDegrees;
}

function applyAutomaticInk(context: PlacementContext, composition: Composition): Composition {
  if (composition.isInkManual) return composition;
  const region = getCoveredRegion(context, composition.placement);
  const ink = chooseInk(measureRegion(context.sample.luma, region).mean);
  return { ...composition, overlay: { ...composition.overlay, ink } };
}

/** Equal for two compositions whose overlay and frame have the same shape. */
function getLayoutKey({ frame, overlay: { style, unit, fields } }: Composition): string {
  return [frame, style, unit, fields.distance, fields.time, fields.pace, fields.date].join();
}

function updatePlacement(context: PlacementContext, previous: Composition, next: Composition): Placement {
  if (getLayoutKey(previous) === getLayoutKey(next)) return next.placement;
  if (!next.isPlacementManual) return findCalmPlacement(context, getTilt(next.overlay));

  const isRotationManual = next.placement.rotation !== getTilt(previous.overlay);
  const rotation = isRotationManual ? next.placement.rotation : getTilt(next.overlay);
  return fitPlacement({ ...next.placement, rotation }, context.sceneSize, context.frameSize, WHOLE_AREA);
}

export function createComposition(source: CompositionSource, options: OverlayOptions): Composition {
  const overlay = { ...options, style: resolveStyle(source.run, options.style) };
  const layout = { overlay, frame: "original", crop: CENTERED_CROP } as const;
  const context = getPlacementContext(source, layout);
  const placement = findCalmPlacement(context, getTilt(overlay));
  return applyAutomaticInk(context, { ...layout, placement, isPlacementManual: false, isInkManual: false });
}

export function updateComposition(
  source: CompositionSource,
  previous: Composition,
  changes: CompositionChanges,
): Composition {
  const { overlay, placement, frame, crop } = { ...previous, ...changes };
  const next = {
    overlay,
    placement: constrainPlacement(placement),
    frame,
    crop: constrainCrop(crop, source.photo, getAspectRatio(frame, source.photo)),
    isPlacementManual: previous.isPlacementManual || changes.placement !== undefined,
    isInkManual: previous.isInkManual || overlay.ink !== previous.overlay.ink,
  };
  const context = getPlacementContext(source, next);
  return applyAutomaticInk(context, { ...next, placement: updatePlacement(context, previous, next) });
}
