// Draws the burst at the catch: a shock ring and a spray of sparks.
import { lerp } from "@kilosnap/core/math";
import { createRandom } from "@kilosnap/core/random";
import type { SKRSContext2D } from "@napi-rs/canvas";
import { smoothstep } from "./easing";
import type { EffectFrame } from "./effect-frames";
import type { Palette } from "./palette";
import { drawStreak } from "./sparks";

/** In output pixels. */
const MAX_RADIUS = 520;
const BURST_FRAME_COUNT = 16;
const RAY_COUNT = 70;

function getExpansion(elapsedFrames: number): number {
  return 1 - Math.exp(-Math.max(0, elapsedFrames + 1.3) / 4);
}

/** 0 before and after the burst. */
export function getBurstRadius({ framesSinceCatch }: EffectFrame): number {
  const isActive = framesSinceCatch >= 0 && framesSinceCatch < BURST_FRAME_COUNT;
  return isActive ? MAX_RADIUS * getExpansion(framesSinceCatch) : 0;
}

function drawRing(context: SKRSContext2D, frame: EffectFrame, { base, hot }: Palette): void {
  const { x, y } = frame.center;
  const radius = getBurstRadius(frame);
  const progress = frame.framesSinceCatch / BURST_FRAME_COUNT;
  const thickness = radius * lerp(0.5, 0.12, Math.sqrt(progress));
  const gradient = context.createRadialGradient(x, y, radius - thickness, x, y, radius);
  gradient.addColorStop(0, `${base}00`);
  gradient.addColorStop(0.65, `${base}80`);
  gradient.addColorStop(0.86, hot);
  gradient.addColorStop(1, `${base}00`);
  context.globalAlpha = 1 - smoothstep(0.1, 0.75, progress);
  context.strokeStyle = gradient;
  context.lineWidth = thickness;
  context.beginPath();
  context.arc(x, y, radius - thickness / 2, 0, 2 * Math.PI);
  context.stroke();
  context.globalAlpha = 1;
}

export function drawBurst(context: SKRSContext2D, frame: EffectFrame, palette: Palette): void {
  if (getBurstRadius(frame) === 0) return;
  drawRing(context, frame, palette);
  const { center, framesSinceCatch } = frame;
  const random = createRandom(RAY_COUNT);
  const getRayPoint = (angle: number, radius: number) => ({
    x: center.x + radius * Math.cos(angle),
    y: center.y + radius * Math.sin(angle),
  });
  for (let index = 0; index < RAY_COUNT; index++) {
    const angle = 2 * Math.PI * random();
    const range = MAX_RADIUS * lerp(0.45, 0.97, random());
    const streak = {
      head: getRayPoint(angle, range * getExpansion(framesSinceCatch)),
      tail: getRayPoint(angle, range * getExpansion(framesSinceCatch - 1.8)),
      width: lerp(2, 6, random() ** 2),
      opacity: 1 - smoothstep(0.4, lerp(0.6, 1, random()), framesSinceCatch / BURST_FRAME_COUNT),
    };
    drawStreak(context, streak, palette);
  }
}
