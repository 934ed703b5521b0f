// Combines the effects into one layer per scene, no larger than what that scene draws.
import type { AuraColour } from "@kilosnap/core/api/jobs";
import { clamp, type Rectangle } from "@kilosnap/core/math";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import type { SKRSContext2D } from "@napi-rs/canvas";
import type { SceneLayer } from "../../render/plan";
import type { ShoeCutout } from "../../vision/throw/tracked-throw";
import { drawBurst, getBurstRadius } from "./burst";
import { type EffectFrame, getEffectFrame } from "./effect-frames";
import { drawFlames } from "./flames";
import { createNoiseTile } from "./noise";
import { createPalette } from "./palette";
import { coverFilmedShoe, createShoeSprite, drawShoe, type ShoeSprite } from "./shoe-sprite";
import { drawSparks } from "./sparks";

/** Draws in output pixels. */
export type AuraPainter = (context: SKRSContext2D, frame: EffectFrame) => void;

// In effect units: how far the bloom and the sparks reach.
const SHOE_MARGIN = 1.85;
const PLUME_OFFSET = 0.55;
const TRAIL_MARGIN = 1.1;
/** In output pixels. A thinner sliver at the frame's edge holds nothing visible. */
const MIN_DRAWN_SIDE = 48;

/** The part of the output frame that the effects can touch. */
function getEffectBounds(frame: EffectFrame): Rectangle {
  const { center, unit, trail } = frame;
  const discs = [
    { ...center, radius: Math.max((SHOE_MARGIN + frame.flare / 3) * unit, getBurstRadius(frame)) },
    { x: center.x, y: center.y - PLUME_OFFSET * unit, radius: SHOE_MARGIN * unit },
    ...trail.map((point) => ({ ...point, radius: TRAIL_MARGIN * unit })),
  ];
  const getRange = (axis: "x" | "y", limit: number) => ({
    start: clamp(Math.floor(Math.min(...discs.map((disc) => disc[axis] - disc.radius))), 0, limit),
    end: clamp(Math.ceil(Math.max(...discs.map((disc) => disc[axis] + disc.radius))), 0, limit),
  });
  const columns = getRange("x", REEL_FORMAT.width);
  const rows = getRange("y", REEL_FORMAT.height);
  // The renderer places layers on even pixels.
  const x = columns.start - (columns.start % 2);
  const y = rows.start - (rows.start % 2);
  return { x, y, width: columns.end - x, height: rows.end - y };
}

/** `frames` holds every frame of the reel. */
export function createAuraPainter(frames: readonly EffectFrame[], colour: AuraColour): AuraPainter {
  const palette = createPalette(colour);
  const flameStyle = { palette, noise: createNoiseTile() };
  const sprites = new Map<ShoeCutout, ShoeSprite>();
  return (context, frame) => {
    const bounds = getEffectBounds(frame);
    if (frame.intensity === 0 || Math.min(bounds.width, bounds.height) < MIN_DRAWN_SIDE) return;
    const sprite = sprites.get(frame.cutout) ?? createShoeSprite(frame.cutout, frame.cutoutScale, palette);
    sprites.set(frame.cutout, sprite);
    coverFilmedShoe(context, frame, sprite);
    drawFlames(context, frame, sprite.distances, bounds, flameStyle);
    drawBurst(context, frame, palette);
    drawSparks(context, frames, frame, palette);
    drawShoe(context, frame, sprite);
  };
}

export function createAuraLayer(sceneFrames: readonly EffectFrame[], paintAura: AuraPainter): SceneLayer {
  const bounds = sceneFrames.map(getEffectBounds);
  const getPosition = (frameIndex: number) => getEffectBounds(getEffectFrame(sceneFrames, frameIndex));
  return {
    size: {
      width: Math.max(MIN_DRAWN_SIDE, ...bounds.map(({ width }) => width)),
      height: Math.max(MIN_DRAWN_SIDE, ...bounds.map(({ height }) => height)),
    },
    getPosition,
    drawFrame(context, frameIndex) {
      const { x, y } = getPosition(frameIndex);
      context.translate(-x, -y);
      paintAura(context, getEffectFrame(sceneFrames, frameIndex));
    },
  };
}
