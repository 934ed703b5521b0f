// A layer that is drawn in output pixels but is only as large as its content.
import { clamp, type Point } from "@kilosnap/core/math";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import type { SceneLayer } from "../../render/plan";
import { getBounds } from "../../vision/pose/body";

type LayerContent = Pick<SceneLayer, "drawFrame" | "staticFromFrameIndex">;

/** Eases from just above 0 at frame 0 to 1 at frame `frameCount - 1`. */
export function getEntranceProgress(frameIndex: number, frameCount: number): number {
  return 1 - (1 - clamp((frameIndex + 1) / frameCount, 0, 1)) ** 2;
}

/** `content` may draw within `margin` of the bounding box of `points`. */
export function createEffectLayer(
  points: readonly Point[],
  margin: number,
  content: LayerContent,
): SceneLayer {
  const bounds = getBounds(points);
  // The renderer places a layer on even pixels.
  const getSpan = (start: number, length: number, frameLength: number) => {
    const first = 2 * Math.floor(clamp(start - margin, 0, frameLength - 2) / 2);
    return { first, length: clamp(start + length + margin, first + 2, frameLength) - first };
  };
  const columns = getSpan(bounds.x, bounds.width, REEL_FORMAT.width);
  const rows = getSpan(bounds.y, bounds.height, REEL_FORMAT.height);

  return {
    ...content,
    size: { width: columns.length, height: rows.length },
    getPosition: () => ({ x: columns.first, y: rows.first }),
    drawFrame(context, frameIndex) {
      context.translate(-columns.first, -rows.first);
      context.lineCap = "round";
      context.lineJoin = "round";
      content.drawFrame(context, frameIndex);
    },
  };
}
