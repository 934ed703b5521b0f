// Draws the shoe with motion blur. The sprite's alpha channel is also the true matte.
import type { Point } from "@kilosnap/core/math";
import { type Canvas, createCanvas, Path2D, type SKRSContext2D } from "@napi-rs/canvas";
import { getShakeMatrix, projectPoint } from "./camera";
import { getShoePose } from "./kinematics";
import { type Scenario, SHOE_LENGTH_M } from "./scenario";

export const FOREGROUND_PARALLAX = 1.2;

const BLUR_SAMPLE_COUNT = 5;
// Paths are 100 units long, with the toe towards +x.
const UPPER = new Path2D(
  "M-48 10C-51-2-48-14-44-22C-36-21-32-13-22-14C-17-16-15-24-10-24C2-14 16-7 34-3C46-1 51 4 49 10Z",
);
const SOLE = new Path2D("M-49 7C-20 10 20 12 50 5C51 13 42 20 26 21L-42 21C-51 20-51 12-49 7Z");
const PANELS = new Path2D(
  "M-48 7C-50-2-48-10-46-16C-38-10-33-2-31 8ZM-20 8L-8-10L-2-7L-11 9ZM-4 9L4-4L10-2L4 9Z",
);
const LACES = new Path2D("M-9-20L-12-15M-2-16L-5-11M5-12L2-8M12-9L10-5M-42 19.5L26 19.5");

/** Draws a shoe of length 1, centred on the origin. */
export function drawShoe(context: SKRSContext2D, colours: Scenario["shoe"]): void {
  context.scale(0.01, 0.01);
  context.fillStyle = colours.upper;
  context.fill(UPPER);
  context.fillStyle = colours.accent;
  context.fill(PANELS);
  context.fillStyle = colours.sole;
  context.fill(SOLE);
  context.strokeStyle = "#55565C";
  context.lineWidth = 2;
  context.stroke(LACES);
}

export interface ShoeSprite {
  canvas: Canvas;
  /** Top-left corner in the filmed frame, in whole pixels. */
  origin: Point;
}

export function locateShoe(scenario: Scenario, timeS: number) {
  const pose = getShoePose(scenario, timeS);
  const { x, y, scale } = projectPoint(scenario, pose.position);
  const center = getShakeMatrix(scenario, timeS, FOREGROUND_PARALLAX).transformPoint({ x, y });
  return { ...pose, center: { x: center.x, y: center.y }, length: scale * SHOE_LENGTH_M };
}

export function renderShoeSprite(scenario: Scenario, timeS: number): ShoeSprite {
  const { center, length } = locateShoe(scenario, timeS);
  const side = Math.ceil(length * 1.8);
  const origin = { x: Math.round(center.x - side / 2), y: Math.round(center.y - side / 2) };
  const canvas = createCanvas(side, side);
  const context = canvas.getContext("2d");
  context.globalCompositeOperation = "lighter";
  context.globalAlpha = 1 / BLUR_SAMPLE_COUNT;
  for (let index = 0; index < BLUR_SAMPLE_COUNT; index++) {
    const sample = locateShoe(
      scenario,
      timeS + ((index + 0.5) / BLUR_SAMPLE_COUNT - 0.5) * scenario.exposureS,
    );
    const sampleCanvas = createCanvas(side, side);
    const sampleContext = sampleCanvas.getContext("2d");
    sampleContext.translate(sample.center.x - origin.x, sample.center.y - origin.y);
    sampleContext.scale(scenario.direction, 1);
    sampleContext.rotate(Math.PI / 2 - sample.angle);
    // A tumbling shoe also turns out of the image plane, which shortens its outline.
    sampleContext.scale(sample.length * (0.88 + 0.12 * Math.cos(sample.angle * 1.3)), sample.length);
    drawShoe(sampleContext, scenario.shoe);
    context.drawImage(sampleCanvas, 0, 0);
  }
  return { canvas, origin };
}
