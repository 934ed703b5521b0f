// Where an overlay sits in a reel. The app previews this rectangle and the server paints into it.
import type { Rectangle, Size } from "../math";
import { REEL_FORMAT } from "./limits";

/** Output pixels that Instagram's controls leave clear: not the top 14%, the bottom 35% or 6% at each side. */
export const REEL_SAFE_ZONE: Rectangle = { x: 66, y: 270, width: 948, height: 978 };

/** The overlay enters from this far below its rectangle. */
export const STATS_RISE_PIXELS = 40;

/** Output pixels per scene unit: a little smaller than on a photo, where the runner can move it aside. */
const STATS_SCALE = 2.6;

/**
 * The overlay scene's rectangle in output pixels: centred at the top of the safe zone, shrunk to fit it.
 * It moves to the bottom of the safe zone when that uncovers a face at `faceY`.
 */
export function getStatsRectangle(sceneSize: Size, faceY = Infinity): Rectangle {
  const availableHeight = REEL_SAFE_ZONE.height - STATS_RISE_PIXELS;
  const scale = Math.min(
    STATS_SCALE,
    REEL_SAFE_ZONE.width / sceneSize.width,
    availableHeight / sceneSize.height,
  );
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
