// Where an overlay sits in a reel. The app previews this rectangle and the server paints into it.
import type { Rectangle, Size } from "../math";
import { REEL_FORMAT } from "./limits";

/** Output pixels that Instagram's controls leave clear: not the top 14%, the bottom 35% or 6% at each side. */
export const REEL_SAFE_ZONE: Rectangle = { x: 66, y: 270, width: 948, height: 978 };

/** The overlay enters from this far below its rectangle. */
export const STATS_RISE_PIXELS = 40;

/** Large enough to read on a phone, and small enough to leave most of the picture. */
const MAX_STATS_SIZE: Size = { width: 800, height: 540 };

/**
 * The overlay scene's rectangle in output pixels: centred at the top of the safe zone.
 * It moves to the bottom of the safe zone when that uncovers a face at `faceY`.
 */
export function getStatsRectangle(sceneSize: Size, faceY = Infinity): Rectangle {
  const availableHeight = REEL_SAFE_ZONE.height - STATS_RISE_PIXELS;
  const scale = Math.min(MAX_STATS_SIZE.width / sceneSize.width, MAX_STATS_SIZE.height / sceneSize.height);
  const width = sceneSize.width * scale;
  const height = sceneSize.height * scale;
  const lowestY = Math.floor(REEL_SAFE_ZONE.y + availableHeight - height);
  return {
    x: (REEL_FORMAT.width - width) / 2,
    y: faceY < lowestY ? lowestY : REEL_SAFE_ZONE.y,
    width,
    height,
  };
}
