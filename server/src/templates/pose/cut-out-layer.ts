// The frozen runner as a sticker: in full colour, outlined in white, with a volt trail that slides out behind.
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import { Path2D } from "@napi-rs/canvas";
import type { SceneLayer } from "../../render/plan";
import { getBounds } from "../../vision/pose/body";
import type { CutOut } from "./cut-out";
import { createEffectLayer, getEntranceProgress } from "./effect-layer";

const ENTRANCE_FRAME_COUNT = 6;
const OUTLINE_COLOUR = "#FFFFFF";
const TRAIL_COLOUR = "#D4FF3A";
/** From the farthest copy to the nearest. */
const TRAIL_OPACITIES = [0.16, 0.4, 1];
const OUTLINE_WIDTH_PER_HEIGHT = 0.009;
const TRAIL_STEP_PER_HEIGHT = 0.034;

/** `facingSign` is 1 for a runner who faces right and -1 for one who faces left. */
export function createCutOutLayer({ picture, rings }: CutOut, facingSign: number): SceneLayer {
  const silhouette = new Path2D(
    rings.map((ring) => `M${ring.map(({ x, y }) => `${x} ${y}`).join("L")}Z`).join(""),
  );
  const { x, y, width, height } = getBounds(rings.flat());
  const outlineWidth = OUTLINE_WIDTH_PER_HEIGHT * height;
  const trailStep = -facingSign * TRAIL_STEP_PER_HEIGHT * height;
  const corners = [0, trailStep * TRAIL_OPACITIES.length].flatMap((offsetX) => [
    { x: x + offsetX, y },
    { x: x + width + offsetX, y: y + height },
  ]);

  return createEffectLayer(corners, outlineWidth + 2, {
    staticFromFrameIndex: ENTRANCE_FRAME_COUNT - 1,
    drawFrame(context, frameIndex) {
      const progress = getEntranceProgress(frameIndex, ENTRANCE_FRAME_COUNT);
      for (const [index, opacity] of TRAIL_OPACITIES.entries()) {
        context.save();
        context.translate(progress * trailStep * (TRAIL_OPACITIES.length - index), 0);
        context.globalAlpha = opacity;
        context.fillStyle = TRAIL_COLOUR;
        context.fill(silhouette, "evenodd");
        context.restore();
      }
      // The picture then covers the inner half of the stroke.
      context.strokeStyle = OUTLINE_COLOUR;
      context.lineWidth = 2 * outlineWidth * progress;
      context.stroke(silhouette);
      context.clip(silhouette, "evenodd");
      context.drawImage(picture, 0, 0, REEL_FORMAT.width, REEL_FORMAT.height);
    },
  });
}
