// Finds the placement at which the overlay hides the least of the photo.
import type { Rectangle, Size } from "../math";
import { STORY_COVERED_ZONES, type Frame } from "./frame";
import { measureRegion, type PhotoSample, type Plane } from "./sample";
import { fitPlacement, getOverlayBounds, type Placement } from "./placement";

/** A framed photo and the size of the scene to place on it. */
export interface PlacementContext {
  sample: PhotoSample;
  frame: Frame;
  frameSize: Size;
  photoRectangle: Rectangle;
  sceneSize: Size;
}

/** As a fraction of the frame's short side, in addition to the scene's own margin. */
const EDGE_MARGIN = 0.03;
/** Left, centre and right, since any other column looks accidental. */
const CANDIDATE_COLUMNS = [0, 0.5, 1];
const CANDIDATE_ROWS = [0, 0.3, 0.4, 0.5, 0.6, 0.7, 1];
const CANDIDATE_SCALES = [1, 0.85, 0.7];

/** In luma levels of edge strength. The middle of a photo usually holds its subject, even a smooth one. */
const COST_WEIGHTS = { lumaVariance: 0.005, chroma: 3, middle: 10, lower: 10, right: 1, shrink: 35 };

function getSafeArea(frame: Frame, { width, height }: Size): Rectangle {
  const margin = EDGE_MARGIN * Math.min(width, height);
  const x = margin / width;
  const { top, bottom } =
    frame === "9:16" ? STORY_COVERED_ZONES : { top: margin / height, bottom: margin / height };
  return { x, y: top, width: 1 - 2 * x, height: 1 - top - bottom };
}

/** The part of the photo under the overlay, in fractions of the photo. */
export function getCoveredRegion(
  { frameSize, photoRectangle, sceneSize }: PlacementContext,
  placement: Placement,
): Rectangle {
  const bounds = getOverlayBounds(placement, sceneSize, frameSize);
  return {
    x: (bounds.x - photoRectangle.x) / photoRectangle.width,
    y: (bounds.y - photoRectangle.y) / photoRectangle.height,
    width: bounds.width / photoRectangle.width,
    height: bounds.height / photoRectangle.height,
  };
}

function calculateCost(context: PlacementContext, placement: Placement): number {
  const { luma, blueChroma, redChroma } = context.sample;
  const region = getCoveredRegion(context, placement);
  const { edgeStrength, deviation } = measureRegion(luma, region);
  const measureEdges = (plane: Plane) => measureRegion(plane, region).edgeStrength;
  const distanceFromMiddle = Math.hypot(placement.x - 0.5, placement.y - 0.5);
  return (
    edgeStrength +
    COST_WEIGHTS.lumaVariance * deviation ** 2 +
    COST_WEIGHTS.chroma * Math.hypot(measureEdges(blueChroma), measureEdges(redChroma)) +
    COST_WEIGHTS.middle * (1 - 2 * distanceFromMiddle) +
    COST_WEIGHTS.lower * placement.y +
    COST_WEIGHTS.right * placement.x +
    COST_WEIGHTS.shrink * (1 - placement.scale)
  );
}

export function findCalmPlacement(context: PlacementContext, rotation: number): Placement {
  const { frame, frameSize, sceneSize } = context;
  const safeArea = getSafeArea(frame, frameSize);
  const centers = CANDIDATE_ROWS.flatMap((y) => CANDIDATE_COLUMNS.map((x) => ({ x, y })));
  const candidates = CANDIDATE_SCALES.flatMap((scale) =>
    centers.map((center) => {
      const placement = fitPlacement({ ...center, scale, rotation }, sceneSize, frameSize, safeArea);
      return { placement, cost: calculateCost(context, placement) };
    }),
  );
  return candidates.reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best)).placement;
}
