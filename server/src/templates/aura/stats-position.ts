// Keeps the closing stats off the thrower's face and the glowing shoe.
import { clamp } from "@kilosnap/core/math";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import { createCanvas } from "@napi-rs/canvas";
import type { SceneLayer } from "../../render/plan";
import type { EffectFrame } from "./effect-frames";

// In lengths of the shoe as filmed, measured from its centre.
/** From a lowered hand to the top of the head. */
const HEAD_HEIGHT = 4.3;
/** From a raised hand to the chin. */
const CHIN_DEPTH = 2.8;
const SHOE_CLEARANCE = 0.6;
/** In output pixels. */
const LOWEST_EDGE = REEL_FORMAT.height - 60;
const MIN_SCALE = 0.6;

/** Moves the stats below the shoe, shrunk to fit, unless there is room for them above the thrower's head. */
export function moveStatsClear(
  layer: SceneLayer,
  { center, length }: Pick<EffectFrame, "center" | "length">,
): SceneLayer {
  const { width, height } = layer.size;
  const top = layer.getPosition(layer.staticFromFrameIndex ?? 0).y;
  if (top + height <= center.y - HEAD_HEIGHT * length) return layer;

  const scale = clamp((LOWEST_EDGE - center.y - SHOE_CLEARANCE * length) / height, MIN_SCALE, 1);
  const lowTop = Math.min(center.y + CHIN_DEPTH * length, LOWEST_EDGE - height * scale);
  return {
    ...layer,
    size: { width: width * scale, height: height * scale },
    getPosition(frameIndex) {
      const { x, y } = layer.getPosition(frameIndex);
      return { x: x + (width * (1 - scale)) / 2, y: y + lowTop - top };
    },
    drawFrame(context, frameIndex) {
      // The layer writes some pixels directly, which a transform on `context` would not scale.
      const canvas = createCanvas(Math.ceil(width), Math.ceil(height));
      layer.drawFrame(canvas.getContext("2d"), frameIndex);
      context.drawImage(canvas, 0, 0, canvas.width * scale, canvas.height * scale);
    },
  };
}
