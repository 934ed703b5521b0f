// Keeps text that is drawn straight on the footage legible.
import type { Rectangle } from "@kilosnap/core/math";
import { chooseInk } from "@kilosnap/core/overlay/ink";
import type { OverlayInk } from "@kilosnap/core/overlay/options";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import { STATS_HOLD_MS } from "@kilosnap/core/reels/scene-lengths";
import { readFrame } from "../../render/frames";
import { getCropRectangle } from "../../render/framing";
import type { ScenePlan } from "../../render/plan";
import { convertToFrames, countSceneFrames, getSourceTime } from "../../render/timing";
import type { ClipContext } from "../template";

/** How much of the background an ink may not suit. Dark text is lost even on a small patch, such as a head. */
const MAX_UNSUITED_FRACTION = { light: 0.15, dark: 0.02 };

/** A coarse grid of the luma of the footage under `area` (output pixels), midway through the hold of the final figures. */
async function readLumaUnder(area: Rectangle, scene: ScenePlan, { source, signal }: ClipContext) {
  const frameIndex = Math.max(0, countSceneFrames(scene.timing) - convertToFrames(STATS_HOLD_MS / 2));
  const visible = getCropRectangle(source, scene.getCropCenter?.(frameIndex), scene.zoom?.to);
  const toSource = (outputPixels: number) => Math.ceil((outputPixels * visible.width) / REEL_FORMAT.width);
  const crop = {
    x: visible.x + toSource(area.x) - 1,
    y: visible.y + toSource(area.y) - 1,
    width: toSource(area.width),
    height: toSource(area.height),
  };
  const options = {
    crop,
    size: { width: 16, height: 16 },
    pixelFormat: "gray",
    fastDecode: true,
    signal,
  } as const;
  const { data } = await readFrame(source, getSourceTime(scene.timing, frameIndex), options);
  const brightness = scene.getGrade?.(frameIndex).brightness ?? 1;
  return Array.from(data, (luma) => luma * brightness);
}

/** The ink for text over `area`. A background that is both bright and dark gets light ink on a scrim. */
export async function chooseContrast(
  area: Rectangle,
  scene: ScenePlan,
  context: ClipContext,
): Promise<{ ink: OverlayInk; hasScrim: boolean }> {
  const lumas = await readLumaUnder(area, scene, context);
  const brightFraction = lumas.filter((luma) => chooseInk(luma) === "dark").length / lumas.length;
  if (brightFraction > 1 - MAX_UNSUITED_FRACTION.dark) return { ink: "dark", hasScrim: false };
  return { ink: "light", hasScrim: brightFraction > MAX_UNSUITED_FRACTION.light };
}
