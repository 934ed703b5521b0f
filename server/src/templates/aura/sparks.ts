// Draws the sparks that the burning shoe sheds. Each is a function of its birth frame, so frames are independent.
import { getDistance, lerp, type Point } from "@kilosnap/core/math";
import { createRandom } from "@kilosnap/core/random";
import type { SKRSContext2D } from "@napi-rs/canvas";
import { smoothstep } from "./easing";
import type { EffectFrame } from "./effect-frames";
import type { Palette } from "./palette";

export interface Streak {
  head: Point;
  tail: Point;
  width: number;
  opacity: number;
}

const SPARKS_PER_FRAME = 4;
const MAX_LIFE_FRAMES = 22;
/** In effect units from the shoe or its trail. Sparks fade out before they reach the layer's edge. */
const SHOE_FADE_DISTANCE = 1.75;
const TRAIL_FADE_DISTANCE = 0.9;

export function drawStreak(
  context: SKRSContext2D,
  { head, tail, width, opacity }: Streak,
  palette: Palette,
): void {
  if (opacity < 0.02) return;
  context.lineCap = "round";
  context.beginPath();
  context.moveTo(tail.x, tail.y);
  context.lineTo(head.x, head.y);
  context.globalAlpha = 0.35 * opacity;
  context.strokeStyle = palette.base;
  context.lineWidth = 2.6 * width;
  context.stroke();
  context.globalAlpha = opacity;
  context.strokeStyle = palette.hot;
  context.lineWidth = width;
  context.stroke();
  context.globalAlpha = 1;
}

function getDistanceFade({ center, trail, unit }: EffectFrame, spark: Point): number {
  const relativeDistance = Math.min(
    getDistance(spark, center) / SHOE_FADE_DISTANCE,
    ...trail.map((point) => getDistance(spark, point) / TRAIL_FADE_DISTANCE),
  );
  return 1 - smoothstep(0.7, 1, relativeDistance / unit);
}

function drawSparksBornAt(
  context: SKRSContext2D,
  birth: EffectFrame,
  frame: EffectFrame,
  palette: Palette,
): void {
  const random = createRandom(birth.index);
  const age = frame.index - birth.index;
  // Sparks stay where they were shed while the crop moves on.
  const originX = birth.center.x + frame.pictureOrigin.x - birth.pictureOrigin.x;
  const originY = birth.center.y + frame.pictureOrigin.y - birth.pictureOrigin.y;
  const sparkCount = Math.round(SPARKS_PER_FRAME * birth.intensity * (1 + 2 * birth.flare));
  for (let index = 0; index < sparkCount; index++) {
    const angle = 2 * Math.PI * random();
    const range = lerp(0.3, 1.2, random());
    const life = lerp(0.5, 1, random()) * MAX_LIFE_FRAMES;
    const width = birth.unit * lerp(0.009, 0.022, random() ** 2);
    const [head, tail] = [age, age - 0.9].map((time) => {
      const radius = 0.35 + range * (1 - Math.exp(-time / 8));
      return {
        x: originX + birth.unit * (radius * Math.cos(angle) + 0.05 * Math.sin(time / 2.5 + 9 * angle)),
        y: originY + birth.unit * (radius * Math.sin(angle) - 0.0028 * time ** 2),
      };
    });
    if (!head || !tail || age > life) continue;
    const opacity = (1 - smoothstep(0.5, 1, age / life)) * getDistanceFade(frame, head);
    drawStreak(context, { head, tail, width, opacity }, palette);
  }
}

export function drawSparks(
  context: SKRSContext2D,
  frames: readonly EffectFrame[],
  frame: EffectFrame,
  palette: Palette,
): void {
  for (const birth of frames.slice(Math.max(0, frame.index - MAX_LIFE_FRAMES), frame.index)) {
    drawSparksBornAt(context, birth, frame, palette);
  }
}
