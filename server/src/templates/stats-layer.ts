// The run's stats, animated over a scene: they rise in, count up and then hold.
import { clamp } from "@kilosnap/core/math";
import { buildOverlayScene, resolveStyle } from "@kilosnap/core/overlay/build-scene";
import type { StatsPosition } from "@kilosnap/core/overlay/options";
import { createRectangle, formatPathData } from "@kilosnap/core/overlay/outline";
import { OVERLAY_COLORS } from "@kilosnap/core/overlay/palette";
import { type Scene, SCENE_MARGIN, type Shape } from "@kilosnap/core/overlay/scene";
import { MIN_STATS_SCENE_MS, STATS_HOLD_MS } from "@kilosnap/core/reels/scene-lengths";
import { getStatsRectangle, STATS_RISE_PIXELS } from "@kilosnap/core/reels/stats-placement";
import { createCanvas, Path2D, type SKRSContext2D } from "@napi-rs/canvas";
import type { SceneLayer, ScenePlan } from "../render/plan";
import { convertToFrames, countSceneFrames, extendTiming } from "../render/timing";
import { chooseContrast } from "./analysis/choose-contrast";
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
  { hasEntrance, position }: { hasEntrance: boolean; position?: StatsPosition },
): ScenePlan {
  const timing = extendTiming(scene.timing, MIN_STATS_SCENE_MS);
  const staticFromFrameIndex = Math.min(
    convertToFrames(COUNT_UP_MS),
    countSceneFrames(timing) - convertToFrames(STATS_HOLD_MS),
  );
  const finalScene = buildScene(1);
  const { x, y, width, height } = getStatsRectangle(finalScene, {
    position,
    subjectAreas: scene.subjectAreas,
  });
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

function addScrim({ width, height, shapes }: Scene): Scene {
  const path = formatPathData(createRectangle({ x: 0, y: 0, width, height }, SCENE_MARGIN));
  return {
    width,
    height,
    shapes: [{ path, color: OVERLAY_COLORS.ink, opacity: 0.6, isShadow: true }, ...shapes],
  };
}

/** Returns `scene` with the request's overlay on top, or unchanged when the request has none. */
export async function addStatsOverlay(scene: ScenePlan, context: ClipContext): Promise<ScenePlan> {
  const { run, overlay } = context.request;
  if (!run || !overlay) return scene;

  // The other styles have their own background, so no frame is decoded for them.
  const choosesInk = overlay.ink === undefined && resolveStyle(run, overlay.style) === "numbers";
  const { position } = overlay;
  const area = getStatsRectangle(buildOverlayScene(run, overlay), {
    position,
    subjectAreas: scene.subjectAreas,
  });
  const { ink, hasScrim } = choosesInk
    ? await chooseContrast(area, scene, context)
    : { ink: overlay.ink, hasScrim: false };
  const buildScene = (progress: number) => {
    const overlayScene = buildOverlayScene(run, { ...overlay, ink }, progress);
    return hasScrim ? addScrim(overlayScene) : overlayScene;
  };
  return addCountingOverlay(scene, buildScene, { hasEntrance: true, position });
}

/** Adds the stats to the last of a clip's `scenes` when that clip ends the reel. */
export async function addClosingStats(scenes: ScenePlan[], context: ClipContext): Promise<ScenePlan[]> {
  const lastScene = scenes.at(-1);
  if (!lastScene || context.clipIndex < context.request.clips.length - 1) return scenes;
  return scenes.with(-1, await addStatsOverlay(lastScene, context));
}
