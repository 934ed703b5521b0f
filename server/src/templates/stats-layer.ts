// The run's stats, animated over a scene: they rise in, count up and then hold.
import { clamp, type Rectangle } from "@kilosnap/core/math";
import { buildOverlayScene, resolveStyle } from "@kilosnap/core/overlay/build-scene";
import { chooseInk } from "@kilosnap/core/overlay/ink";
import type { Scene, Shape } from "@kilosnap/core/overlay/scene";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import { MIN_STATS_SCENE_MS, STATS_HOLD_MS } from "@kilosnap/core/reels/scene-lengths";
import { getStatsRectangle, STATS_RISE_PIXELS } from "@kilosnap/core/reels/stats-placement";
import { createCanvas, Path2D, type SKRSContext2D } from "@napi-rs/canvas";
import { readFrame } from "../render/frames";
import { getCropRectangle } from "../render/framing";
import type { SceneLayer, ScenePlan } from "../render/plan";
import { convertToFrames, countSceneFrames, extendTiming, getSourceTime } from "../render/timing";
import type { ClipContext } from "./template";

const COUNT_UP_MS = 1000;
const ENTRANCE_FRAME_COUNT = 8;

function easeOut(fraction: number): number {
  return 1 - (1 - clamp(fraction, 0, 1)) ** 2;
}

function paintShapes(context: SKRSContext2D, shapes: readonly Shape[], scale: number): void {
  context.scale(scale, scale);
  context.lineJoin = "round";
  for (const { path, color, opacity = 1, strokeWidth } of shapes) {
    context.globalAlpha = opacity;
    if (strokeWidth === undefined) {
      context.fillStyle = color;
      context.fill(new Path2D(path));
    } else {
      context.strokeStyle = color;
      context.lineWidth = strokeWidth;
      context.stroke(new Path2D(path));
    }
  }
}

/** Shadows are most of the painting, and too soft to show which digit casts them, so they are painted once. */
function paintShadows({ width, height, shapes }: Scene, scale: number) {
  const canvas = createCanvas(Math.ceil(width * scale), Math.ceil(height * scale));
  const context = canvas.getContext("2d");
  paintShapes(
    context,
    shapes.filter((shape) => shape.isShadow),
    scale,
  );
  return context.getImageData(0, 0, canvas.width, canvas.height);
}

/**
 * Returns `scene` with an overlay on top whose progress runs from 0 to 1 and then holds. A scene too short
 * for that is lengthened. `buildScene` must return the same size at every progress.
 */
export function addCountingOverlay(
  scene: ScenePlan,
  buildScene: (progress: number) => Scene,
  { hasEntrance }: { hasEntrance: boolean },
): ScenePlan {
  const timing = extendTiming(scene.timing, MIN_STATS_SCENE_MS);
  const staticFromFrameIndex = Math.min(
    convertToFrames(COUNT_UP_MS),
    countSceneFrames(timing) - convertToFrames(STATS_HOLD_MS),
  );
  const finalScene = buildScene(1);
  const { x, y, width, height } = getStatsRectangle(finalScene, scene.faceY);
  const scale = width / finalScene.width;
  const shadows = paintShadows(finalScene, scale);
  const getEntrance = (frameIndex: number) =>
    hasEntrance ? easeOut((frameIndex + 1) / ENTRANCE_FRAME_COUNT) : 1;

  const layer: SceneLayer = {
    size: { width, height },
    staticFromFrameIndex,
    getPosition: (frameIndex) => ({ x, y: y + STATS_RISE_PIXELS * (1 - getEntrance(frameIndex)) }),
    drawFrame(context, frameIndex) {
      const { shapes } = buildScene(easeOut(frameIndex / staticFromFrameIndex));
      context.putImageData(shadows, 0, 0);
      paintShapes(
        context,
        shapes.filter((shape) => !shape.isShadow),
        scale,
      );
      if (getEntrance(frameIndex) === 1) return;
      // Fades the finished picture; fading each shape would show the ones beneath it.
      context.globalCompositeOperation = "destination-out";
      context.globalAlpha = 1 - getEntrance(frameIndex);
      context.fillRect(0, 0, finalScene.width, finalScene.height);
    },
  };
  return { ...scene, timing, layers: [...scene.layers, layer] };
}

/** Mean luma of the footage under `area` (output pixels), midway through the hold of the final figures. */
async function measureLumaUnder(area: Rectangle, scene: ScenePlan, { source, signal }: ClipContext) {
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
  return (brightness * data.reduce((sum, luma) => sum + luma, 0)) / data.length;
}

/** Returns `scene` with the request's overlay on top, or unchanged when the request has none. */
export async function addStatsOverlay(scene: ScenePlan, context: ClipContext): Promise<ScenePlan> {
  const { run, overlay } = context.request;
  if (!run || !overlay) return scene;

  const options = { ...overlay };
  // The other styles have their own background, so the frame is not decoded for them.
  if (resolveStyle(run, overlay.style) === "numbers") {
    const area = getStatsRectangle(buildOverlayScene(run, overlay), scene.faceY);
    options.ink ??= chooseInk(await measureLumaUnder(area, scene, context));
  }
  return addCountingOverlay(scene, (progress) => buildOverlayScene(run, options, progress), {
    hasEntrance: true,
  });
}

/** Adds the stats to the last of a clip's `scenes` when that clip ends the reel. */
export async function addClosingStats(scenes: ScenePlan[], context: ClipContext): Promise<ScenePlan[]> {
  const lastScene = scenes.at(-1);
  if (!lastScene || context.clipIndex < context.request.clips.length - 1) return scenes;
  return scenes.with(-1, await addStatsOverlay(lastScene, context));
}
