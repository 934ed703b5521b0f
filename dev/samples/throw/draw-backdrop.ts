// Draws a seeded park: sky, clouds, buildings, textured trees and a running track.
import { lerp } from "@kilosnap/core/math";
import { createRandom } from "@kilosnap/core/random";
import { type Canvas, createCanvas, type SKRSContext2D } from "@napi-rs/canvas";
import { BACKDROP_MARGIN, getHorizonY } from "./camera";
import { getCyclicItem, type Scenario } from "./scenario";

const PALETTES = [
  { zenith: "#3F8FE0", horizon: "#CFE8F7", lightness: 36, track: "#B5533C" },
  { zenith: "#46327E", horizon: "#FFB27A", lightness: 20, track: "#6E3540" },
  { zenith: "#AEB8C2", horizon: "#EEF0F0", lightness: 30, track: "#77797D" },
];

function fillEllipse(context: SKRSContext2D, x: number, y: number, radiusX: number, radiusY: number): void {
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
}

/** The canvas covers the frame plus `BACKDROP_MARGIN` on each side. */
export function renderBackdrop(scenario: Scenario): Canvas {
  const random = createRandom(scenario.seed + 7919);
  const sampleRange = (minimum: number, maximum: number) => lerp(minimum, maximum, random());
  const palette = getCyclicItem(PALETTES, Math.floor(random() * PALETTES.length));
  const width = Math.round(scenario.size.width * (1 + 2 * BACKDROP_MARGIN));
  const height = Math.round(scenario.size.height * (1 + 2 * BACKDROP_MARGIN));
  const horizonY = getHorizonY(scenario) + scenario.size.height * BACKDROP_MARGIN;
  const unit = Math.max(width, height) / 100;
  const canvas = createCanvas(width, height);
  const context = canvas.getContext("2d");

  const sky = context.createLinearGradient(0, 0, 0, horizonY);
  sky.addColorStop(0, palette.zenith);
  sky.addColorStop(1, palette.horizon);
  context.fillStyle = sky;
  context.fillRect(0, 0, width, height);

  context.fillStyle = "#FFFFFF12";
  for (let cloudIndex = 0; cloudIndex < 6; cloudIndex++) {
    const x = sampleRange(0, width);
    const y = sampleRange(0, horizonY * 0.7);
    for (let index = 0; index < 24; index++) {
      fillEllipse(
        context,
        x + sampleRange(-8, 8) * unit,
        y + sampleRange(-1, 1) * unit,
        sampleRange(2, 6) * unit,
        sampleRange(0.5, 1.4) * unit,
      );
    }
  }

  for (let x = 0; x < width; x += sampleRange(6, 18) * unit) {
    const top = horizonY - sampleRange(6, 24) * unit;
    context.fillStyle = `hsl(${sampleRange(200, 260)}, 14%, ${palette.lightness + sampleRange(12, 30)}%)`;
    context.fillRect(x, top, 6.6 * unit, horizonY - top);
    for (let y = top + unit; y < horizonY; y += 1.6 * unit) {
      for (let column = 0; column < 4; column++) {
        context.fillStyle = random() < 0.25 ? "#FFF2C870" : "#10182838";
        context.fillRect(x + (0.6 + 1.5 * column) * unit, y, 0.9 * unit, 0.8 * unit);
      }
    }
  }

  context.fillStyle = `hsl(100, 35%, ${palette.lightness}%)`;
  context.fillRect(0, horizonY, width, height);
  for (let x = 0; x < width; x += sampleRange(5, 20) * unit) {
    const radius = sampleRange(3, 8) * unit;
    context.fillStyle = "#3A2C22";
    context.fillRect(x - radius * 0.07, horizonY - radius, radius * 0.14, radius + unit);
    for (let index = 0; index < 260; index++) {
      const angle = sampleRange(0, 2 * Math.PI);
      const distance = radius * Math.sqrt(random());
      const leafRadius = sampleRange(0.06, 0.15) * radius;
      context.fillStyle = `hsl(${sampleRange(85, 135)}, 38%, ${palette.lightness * sampleRange(0.5, 1.2)}%)`;
      fillEllipse(
        context,
        x + distance * Math.cos(angle),
        horizonY - radius * 1.5 + distance * Math.sin(angle),
        leafRadius,
        leafRadius,
      );
    }
  }

  const trackY = lerp(horizonY, height, 0.25);
  context.fillStyle = palette.track;
  context.fillRect(0, trackY, width, height);
  context.fillStyle = "#FFFFFFA0";
  for (const fraction of [0, 0.12, 0.3, 0.56]) {
    context.fillRect(0, lerp(trackY, height, fraction), width, (0.12 + 0.4 * fraction) * unit);
  }
  for (let index = 0; index < 2500; index++) {
    context.fillStyle = index % 2 === 0 ? "#00000018" : "#FFFFFF12";
    context.fillRect(
      sampleRange(0, width),
      sampleRange(horizonY, height),
      sampleRange(0.2, 0.9) * unit,
      0.2 * unit,
    );
  }
  return canvas;
}

/** A small isolated mover that is not ballistic. */
export function drawBird(context: SKRSContext2D, scenario: Scenario, timeS: number): void {
  const { width, height } = scenario.size;
  const span = 0.02 * Math.max(width, height);
  const x = width * (0.5 - 0.45 * scenario.direction * (timeS - scenario.releaseS));
  const y = height * 0.14 + span * 0.6 * Math.sin(timeS * 4);
  const wingY = y + span * 0.7 * Math.sin(timeS * 28);
  context.fillStyle = context.strokeStyle = "#23252B";
  context.lineWidth = span * 0.22;
  fillEllipse(context, x, y, span * 0.4, span * 0.22);
  context.beginPath();
  context.moveTo(x - span, wingY);
  context.lineTo(x, y);
  context.lineTo(x + span, wingY);
  context.stroke();
}
