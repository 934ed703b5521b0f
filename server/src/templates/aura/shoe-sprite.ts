// Redraws the filmed shoe undimmed, between source frames, with a bright rim along its outline.
import { getDistance, lerp, type Size } from "@kilosnap/core/math";
import { type Canvas, createCanvas, ImageData, type SKRSContext2D } from "@napi-rs/canvas";
import { blurPlane, createPlane, type Plane } from "../../vision/throw/plane";
import type { ShoeCutout } from "../../vision/throw/tracked-throw";
import { smoothstep } from "./easing";
import { type EffectFrame, getGrade } from "./effect-frames";
import { HEAT_LEVEL_COUNT, type Palette } from "./palette";

/** Both have the size of the cutout's patch. */
export interface ShoeSprite {
  /** The shoe under its rim. */
  picture: Canvas;
  /** Pixels to the shoe's outline; 0 on the shoe. */
  distances: Plane;
}

/** A blur radius as a fraction of the patch's side. It rounds off the ragged matte of a cluttered frame. */
const OUTLINE_SMOOTHING = 0.02;
const SHOE_BRIGHTNESS = 1.18;
// In output pixels.
const RIM_WIDTH = 7;
const COVER_MARGIN = 22;

export function createCanvasFromPixels(pixels: Uint8ClampedArray, { width, height }: Size): Canvas {
  const canvas = createCanvas(width, height);
  canvas.getContext("2d").putImageData(new ImageData(pixels, width, height), 0, 0);
  return canvas;
}

/** A two-pass chamfer distance transform. */
function measureDistances(matte: Plane): Plane {
  const { width, height } = matte;
  const distances = createPlane(matte);
  const { data } = distances;
  // Partial coverage seeds a fractional distance, which keeps the outline free of steps.
  matte.data.forEach(
    (coverage, index) => (data[index] = coverage > 0.1 ? Math.max(0, 3.2 - 8 * coverage) : width),
  );
  for (const step of [1, -1]) {
    for (let y = step > 0 ? 1 : height - 2; y >= 0 && y < height; y += step) {
      for (let x = step > 0 ? 1 : width - 2; x >= 0 && x < width; x += step) {
        const index = y * width + x;
        const previousRow = index - step * width;
        const straight = Math.min(data[index - step] ?? width, data[previousRow] ?? width);
        const diagonal = Math.min(data[previousRow - 1] ?? width, data[previousRow + 1] ?? width);
        data[index] = Math.min(data[index] ?? 0, straight + 1, diagonal + Math.SQRT2);
      }
    }
  }
  return distances;
}

export function createShoeSprite(
  { patch, matte }: ShoeCutout,
  cutoutScale: number,
  { ramp }: Palette,
): ShoeSprite {
  const outline = blurPlane(matte, Math.ceil(OUTLINE_SMOOTHING * patch.width));
  const distances = measureDistances(outline);
  const shoePixels = new Uint8ClampedArray(4 * matte.data.length);
  const rimPixels = new Uint8ClampedArray(4 * matte.data.length);
  for (let index = 0; index < matte.data.length; index++) {
    const rimPosition = ((distances.data[index] ?? 0) * cutoutScale) / RIM_WIDTH;
    if (rimPosition > 2) continue;
    const coverage = outline.data[index] ?? 0;
    const rampOffset = 4 * Math.floor((HEAT_LEVEL_COUNT - 1) * (1 - 0.15 * rimPosition - 0.3 * coverage));
    for (let channel = 0; channel < 3; channel++) {
      shoePixels[4 * index + channel] = SHOE_BRIGHTNESS * (patch.data[3 * index + channel] ?? 0);
      rimPixels[4 * index + channel] = ramp[rampOffset + channel] ?? 0;
    }
    shoePixels[4 * index + 3] = 255 * smoothstep(0.15, 0.45, coverage);
    // The rim fades inwards too, as light that wraps around the shoe's edge.
    rimPixels[4 * index + 3] =
      255 * (1 - smoothstep(0.6, 1.8, rimPosition)) * (1 - smoothstep(0.2, 0.9, coverage));
  }
  const picture = createCanvasFromPixels(shoePixels, patch);
  picture.getContext("2d").drawImage(createCanvasFromPixels(rimPixels, patch), 0, 0);
  return { picture, distances };
}

function drawOverPatch(
  context: SKRSContext2D,
  canvas: Canvas,
  { cutout, cutoutScale, pictureOrigin }: EffectFrame,
): void {
  const { x, y, width, height } = cutout.patch;
  context.drawImage(
    canvas,
    pictureOrigin.x + x * cutoutScale,
    pictureOrigin.y + y * cutoutScale,
    width * cutoutScale,
    height * cutoutScale,
  );
}

/** The redrawn shoe replaces the filmed one only once the glow is there to hide the seam. */
function getTakeover({ intensity }: EffectFrame): number {
  return smoothstep(0, 0.3, intensity);
}

/** Paints the reconstructed background, graded like the footage, over the filmed shoe. */
export function coverFilmedShoe(context: SKRSContext2D, frame: EffectFrame, { distances }: ShoeSprite): void {
  if (getDistance(frame.center, frame.filmedCenter) < 1) return;
  const { background, patch } = frame.cutout;
  const { brightness, saturation } = getGrade(frame);
  const opacity = 255 * getTakeover(frame);
  const pixels = new Uint8ClampedArray(4 * distances.data.length);
  for (let index = 0; index < distances.data.length; index++) {
    const distance = (distances.data[index] ?? 0) * frame.cutoutScale;
    if (distance > COVER_MARGIN) continue;
    const luma =
      0.21 * (background[3 * index] ?? 0) +
      0.72 * (background[3 * index + 1] ?? 0) +
      0.07 * (background[3 * index + 2] ?? 0);
    for (let channel = 0; channel < 3; channel++) {
      pixels[4 * index + channel] = brightness * lerp(luma, background[3 * index + channel] ?? 0, saturation);
    }
    pixels[4 * index + 3] = opacity * (1 - smoothstep(COVER_MARGIN / 2, COVER_MARGIN, distance));
  }
  drawOverPatch(context, createCanvasFromPixels(pixels, patch), frame);
}

export function drawShoe(context: SKRSContext2D, frame: EffectFrame, sprite: ShoeSprite): void {
  context.save();
  context.translate(frame.center.x, frame.center.y);
  context.rotate(frame.rotation);
  context.translate(-frame.filmedCenter.x, -frame.filmedCenter.y);
  context.globalAlpha = getTakeover(frame);
  drawOverPatch(context, sprite.picture, frame);
  context.restore();
}

/** Index of the last of `frames` on which `drawShoe` draws another picture than on the frame before. */
export function findLastShoeChange(frames: readonly EffectFrame[]): number {
  return frames.findLastIndex((frame, index) => {
    const previous = frames[index - 1];
    return (
      previous?.cutout !== frame.cutout ||
      previous.rotation !== frame.rotation ||
      getDistance(previous.center, frame.center) > 0 ||
      getTakeover(previous) !== getTakeover(frame)
    );
  });
}
