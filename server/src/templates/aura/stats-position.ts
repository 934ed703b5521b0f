// Keeps the closing stats off the thrower's face and the glowing shoe.
import { clamp } from "@kilosnap/core/math";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import type { SceneLayer } from "../../render/plan";
import type { EffectFrame } from "./effect-frames";

/** In shoe lengths: from a lowered hand to the top of the head. */
const HEAD_HEIGHT = 3.3;
/** In shoe lengths: from a raised hand to the chin. */
const CHIN_DEPTH = 2.6;
/** In output pixels; leaves room for a caption. */
const PREFERRED_BOTTOM = REEL_FORMAT.height - 170;

/** Moves the stats below the shoe unless there is room for them above the thrower's head. */
export function moveStatsClear(
  layer: SceneLayer,
  { center, length }: Pick<EffectFrame, "center" | "length">,
): SceneLayer {
  const top = layer.getPosition(layer.staticFromFrameIndex ?? 0).y;
  const lowTop = clamp(
    PREFERRED_BOTTOM - layer.size.height,
    center.y + length / 2,
    center.y + CHIN_DEPTH * length,
  );
  const fitsAbove = top + layer.size.height <= center.y - HEAD_HEIGHT * length;
  const fitsBelow = lowTop + layer.size.height <= REEL_FORMAT.height;
  if (fitsAbove || !fitsBelow) return layer;
  return {
    ...layer,
    getPosition(frameIndex) {
      const { x, y } = layer.getPosition(frameIndex);
      return { x, y: y + lowTop - top };
    },
  };
}
