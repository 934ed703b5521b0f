// Where an overlay sits in a reel. The app previews this rectangle and the server paints into it.
import type { Rectangle, Size } from "../math";
import { REFERENCE_FRAME_SIDE } from "../overlay/scene";
import { REEL_FORMAT } from "./limits";

/** Output pixels that Instagram's controls leave clear: not the top 14%, the bottom 35% or 6% at each side. */
export const REEL_SAFE_ZONE: Rectangle = { x: 66, y: 270, width: 948, height: 978 };

/** The overlay scene's rectangle in output pixels: centred at the top of the safe zone, shrunk to fit it. */
export function getStatsRectangle(sceneSize: Size): Rectangle {
  const scale = Math.min(
    REEL_FORMAT.width / REFERENCE_FRAME_SIDE,
    REEL_SAFE_ZONE.width / sceneSize.width,
    REEL_SAFE_ZONE.height / sceneSize.height,
  );
  const width = sceneSize.width * scale;
  return { x: (REEL_FORMAT.width - width) / 2, y: REEL_SAFE_ZONE.y, width, height: sceneSize.height * scale };
}
