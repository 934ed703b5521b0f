// Draws the flames and their bloom: noise carves tongues out of the fuel field, at reduced resolution.
import type { Rectangle } from "@kilosnap/core/math";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import type { SKRSContext2D } from "@napi-rs/canvas";
import { blurPlane, dilatePlane, halvePlane, type Plane, samplePlane } from "../../vision/throw/plane";
import { smoothstep } from "./easing";
import type { EffectFrame } from "./effect-frames";
import { buildFuelField } from "./fuel";
import { sampleNoise } from "./noise";
import { HEAT_LEVEL_COUNT, type Palette } from "./palette";
import { createCanvasFromPixels } from "./shoe-sprite";

export interface FlameStyle {
  palette: Palette;
  noise: Plane;
}

/** The bloom is blurred at a quarter of the field's resolution; its radius is in those cells. */
const BLOOM_RADIUS = 7;
const BLOOM_OPACITY = 2;
/** Subtracted so that the bloom reaches 0 inside the layer. */
const BLOOM_FLOOR = 0.004;
/** Noise tiles per effect unit. Fewer along y stretch the tongues upwards. */
const TONGUE_FREQUENCY = { x: 0.42, y: 0.17 };
const SWAY_FREQUENCY = 0.14;
/** In effect units per second. */
const RISE_SPEED = 2.6;
const SWAY_CELLS = 13;
const EROSION = 0.62;

export function drawFlames(
  context: SKRSContext2D,
  frame: EffectFrame,
  distances: Plane,
  bounds: Rectangle,
  { palette, noise }: FlameStyle,
): void {
  const field = buildFuelField(frame, distances, bounds);
  const { width, height, data, cellSize } = field;
  const fuel = { width, height, data };
  const coarseFuel = halvePlane(halvePlane(fuel));
  const bloom = blurPlane(blurPlane(coarseFuel, BLOOM_RADIUS), BLOOM_RADIUS);
  // Noise is the costly part, so it is sampled only where a flame can reach.
  const flameArea = dilatePlane(coarseFuel, 2);
  const timeS = frame.index / REEL_FORMAT.framesPerSecond;
  const flicker = 1 + 0.3 * sampleNoise(noise, timeS * 0.9, 0.3);
  const bloomGain = BLOOM_OPACITY * frame.intensity * flicker;
  const flameOpacity = 0.94 * smoothstep(0, 0.3, frame.intensity);
  const { ramp } = palette;
  const pixels = new Uint8ClampedArray(4 * width * height);

  for (let row = 0; row < height; row++) {
    const y = (field.y + row * cellSize - frame.center.y) / frame.unit + RISE_SPEED * timeS;
    for (let column = 0; column < width; column++) {
      const glow = samplePlane(bloom, (column - 1.5) / 4, (row - 1.5) / 4) - BLOOM_FLOOR;
      if (glow <= 0) continue;
      let heat = 0;
      if ((flameArea.data[(row >> 2) * flameArea.width + (column >> 2)] ?? 0) > 0.04) {
        const x = (field.x + column * cellSize - frame.center.x) / frame.unit;
        const looseness = 1 - (data[row * width + column] ?? 0);
        const sway = sampleNoise(noise, SWAY_FREQUENCY * x + 0.5, SWAY_FREQUENCY * (y - timeS)) * looseness;
        const level = samplePlane(fuel, column + SWAY_CELLS * sway, row);
        const tongue = sampleNoise(noise, TONGUE_FREQUENCY.x * (x + 0.3 * sway), TONGUE_FREQUENCY.y * y);
        heat = level * 0.95 - 0.16 + EROSION * tongue * Math.min(1, 5 * level) * (1.25 - level);
      }
      const flame = flameOpacity * smoothstep(0.02, 0.16, heat) * Math.min(1, 0.65 + 0.5 * heat);
      const haze = Math.min(0.8, bloomGain * glow);
      const shade = Math.min(1, Math.max(0, heat) + 0.3 * haze * (1 - flame) + 0.1 * flame);
      const rampOffset = 4 * Math.floor(shade * (HEAT_LEVEL_COUNT - 1));
      const offset = 4 * (row * width + column);
      pixels[offset] = ramp[rampOffset] ?? 0;
      pixels[offset + 1] = ramp[rampOffset + 1] ?? 0;
      pixels[offset + 2] = ramp[rampOffset + 2] ?? 0;
      pixels[offset + 3] = 255 * (flame + haze * (1 - flame));
    }
  }
  context.drawImage(
    createCanvasFromPixels(pixels, field),
    field.x,
    field.y,
    width * cellSize,
    height * cellSize,
  );
}
