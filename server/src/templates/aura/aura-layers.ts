// Combines the effects into two layers per scene, each no larger than what that scene draws.
import type { AuraColour } from "@kilosnap/core/api/jobs";
import { clamp, type Point, type Rectangle } from "@kilosnap/core/math";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import type { SKRSContext2D } from "@napi-rs/canvas";
import type { SceneLayer } from "../../render/plan";
import type { ShoeCutout } from "../../vision/throw/tracked-throw";
import { drawBurst, getBurstRadius } from "./burst";
import { type EffectFrame, getEffectFrame } from "./effect-frames";
import { drawFlames } from "./flames";
import { createNoiseTile } from "./noise";
import { createPalette } from "./palette";
import {
  coverFilmedShoe,
  createShoeSprite,
  drawShoe,
  findLastShoeChange,
  type ShoeSprite,
} from "./shoe-sprite";
import { drawSparks } from "./sparks";

type Disc = Point & { radius: number };

interface Effect {
  downscale: number;
  /** Discs that together cover all that `draw` can touch. */
  listDiscs(frame: EffectFrame): Disc[];
  /** Draws in output pixels. */
  draw(context: SKRSContext2D, frame: EffectFrame, bounds: Rectangle): void;
}

// In effect units: how far the bloom and the sparks reach.
const GLOW_RADIUS = 1.85;
const PLUME_OFFSET = 0.55;
const TRAIL_RADIUS = 1.1;
/** In shoe lengths. */
const RIM_RADIUS = 0.9;
/** In output pixels. A thinner sliver at the frame's edge holds nothing visible. */
const MIN_DRAWN_SIDE = 48;

function listGlowDiscs(frame: EffectFrame): Disc[] {
  const { center, unit, trail, flare } = frame;
  return [
    { ...center, radius: Math.max((GLOW_RADIUS + flare / 3) * unit, getBurstRadius(frame)) },
    { x: center.x, y: center.y - PLUME_OFFSET * unit, radius: GLOW_RADIUS * unit },
    ...trail.map((point) => ({ ...point, radius: TRAIL_RADIUS * unit })),
  ];
}

/** The part of the output frame that `discs` cover. */
function getBounds(discs: readonly Disc[]): Rectangle {
  const getRange = (axis: keyof Point, limit: number) => ({
    // The renderer places layers on even pixels.
    start: clamp(2 * Math.floor(Math.min(...discs.map((disc) => disc[axis] - disc.radius)) / 2), 0, limit),
    end: clamp(Math.ceil(Math.max(...discs.map((disc) => disc[axis] + disc.radius))), 0, limit),
  });
  const columns = getRange("x", REEL_FORMAT.width);
  const rows = getRange("y", REEL_FORMAT.height);
  return {
    x: columns.start,
    y: rows.start,
    width: columns.end - columns.start,
    height: rows.end - rows.start,
  };
}

function createLayer(effect: Effect, sceneFrames: readonly EffectFrame[]): SceneLayer {
  const getFrameBounds = (frameIndex: number) =>
    getBounds(effect.listDiscs(getEffectFrame(sceneFrames, frameIndex)));
  const allBounds = sceneFrames.map((_, frameIndex) => getFrameBounds(frameIndex));
  return {
    size: {
      width: Math.max(MIN_DRAWN_SIDE, ...allBounds.map(({ width }) => width)),
      height: Math.max(MIN_DRAWN_SIDE, ...allBounds.map(({ height }) => height)),
    },
    downscale: effect.downscale,
    getPosition: getFrameBounds,
    drawFrame(context, frameIndex) {
      const frame = getEffectFrame(sceneFrames, frameIndex);
      const bounds = getFrameBounds(frameIndex);
      if (frame.intensity === 0 || Math.min(bounds.width, bounds.height) < MIN_DRAWN_SIDE) return;
      context.translate(-bounds.x, -bounds.y);
      effect.draw(context, frame, bounds);
    },
  };
}

/** `frames` holds every frame of the reel. The returned function builds the layers of one scene. */
export function createLayerBuilder(frames: readonly EffectFrame[], colour: AuraColour) {
  const palette = createPalette(colour);
  const flameStyle = { palette, noise: createNoiseTile() };
  const sprites = new Map<ShoeCutout, ShoeSprite>();
  const getSprite = ({ cutout, cutoutScale }: EffectFrame) => {
    const sprite = sprites.get(cutout) ?? createShoeSprite(cutout, cutoutScale, palette);
    sprites.set(cutout, sprite);
    return sprite;
  };
  const glow: Effect = {
    // The glow is large and soft, so a third of the resolution looks the same at a ninth of the cost.
    downscale: 3,
    listDiscs: listGlowDiscs,
    draw(context, frame, bounds) {
      coverFilmedShoe(context, frame, getSprite(frame));
      drawFlames(context, frame, getSprite(frame).distances, bounds, flameStyle);
      drawBurst(context, frame, palette);
      drawSparks(context, frames, frame, palette);
    },
  };
  const shoe: Effect = {
    downscale: 1,
    listDiscs: ({ center, length }) => [{ ...center, radius: RIM_RADIUS * length + MIN_DRAWN_SIDE / 2 }],
    draw: (context, frame) => drawShoe(context, frame, getSprite(frame)),
  };
  return (sceneFrames: readonly EffectFrame[]): SceneLayer[] => [
    createLayer(glow, sceneFrames),
    { ...createLayer(shoe, sceneFrames), staticFromFrameIndex: findLastShoeChange(sceneFrames) },
  ];
}
