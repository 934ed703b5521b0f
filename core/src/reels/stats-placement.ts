// Where an overlay sits in a reel. The app previews this rectangle and the server paints into it.
import { getIntersectionArea, type Rectangle, type Size } from "../math";
import type { StatsPosition } from "../overlay/options";
import { REEL_FORMAT } from "./limits";

/** Output pixels that Instagram's controls leave clear: not the top 14%, the bottom 35% or 6% at each side. */
export const REEL_SAFE_ZONE: Rectangle = { x: 66, y: 270, width: 948, height: 978 };

/** The overlay enters from this far below its rectangle. */
export const STATS_RISE_PIXELS = 40;

/** Large enough to read on a phone, and small enough to leave most of the picture. */
const MAX_STATS_SIZE: Size = { width: 800, height: 540 };

/** Alignments are fractions of the free space in the safe zone. */
interface Layout {
  scale: number;
  alignX: number;
  alignY: number;
}

/** The bottom of the safe zone is the middle of the frame. */
const CHOSEN_LAYOUTS: Record<StatsPosition, Layout> = {
  top: { scale: 1, alignX: 0.5, alignY: 0 },
  middle: { scale: 1, alignX: 0.5, alignY: 1 },
};

/** In order of preference. */
const AUTOMATIC_LAYOUTS: Layout[] = [1, 0.8, 0.6].flatMap((scale) =>
  [0.5, 0, 1].flatMap((alignX) => [0, 1].map((alignY) => ({ scale, alignX, alignY }))),
);

const FACE_HEIGHT = 200;

/** The rows of a face at `faceY`, across the whole frame, since a runner moves sideways. */
export function getFaceBand(faceY: number): Rectangle {
  return { x: 0, y: faceY - FACE_HEIGHT / 2, width: REEL_FORMAT.width, height: FACE_HEIGHT };
}

function applyLayout(sceneSize: Size, { scale, alignX, alignY }: Layout): Rectangle {
  const fullScale = Math.min(
    MAX_STATS_SIZE.width / sceneSize.width,
    MAX_STATS_SIZE.height / sceneSize.height,
  );
  const width = sceneSize.width * fullScale * scale;
  const height = sceneSize.height * fullScale * scale;
  const x = REEL_SAFE_ZONE.x + alignX * (REEL_SAFE_ZONE.width - width);
  const y = REEL_SAFE_ZONE.y + Math.floor(alignY * (REEL_SAFE_ZONE.height - STATS_RISE_PIXELS - height));
  return { x, y, width, height };
}

/**
 * The overlay scene's rectangle in output pixels. Without a `position` it is centred at the top of the safe zone,
 * or else moved and shrunk within the zone to where it covers the least of `subjectAreas`.
 */
export function getStatsRectangle(
  sceneSize: Size,
  { position, subjectAreas = [] }: { position?: StatsPosition; subjectAreas?: readonly Rectangle[] } = {},
): Rectangle {
  if (position) return applyLayout(sceneSize, CHOSEN_LAYOUTS[position]);
  const measureCoveredArea = (candidate: Rectangle) =>
    subjectAreas.reduce((sum, area) => sum + getIntersectionArea(candidate, area), 0);
  const candidates = AUTOMATIC_LAYOUTS.map((layout) => applyLayout(sceneSize, layout));
  return candidates.reduce((best, next) =>
    measureCoveredArea(next) < measureCoveredArea(best) ? next : best,
  );
}
