// Makes the shots of a burst from one picture: shifted, blurred or wrongly exposed, as small JPEGs.
import { BEST_CUTS_LIMITS } from "@kilosnap/core/api/best-cuts";
import type { Rectangle, Size } from "@kilosnap/core/math";
import { createRandom } from "@kilosnap/core/random";
import { createCanvas } from "@napi-rs/canvas";
import sharp, { type Kernel } from "sharp";
import { createAthleteScene, drawPark } from "./athlete-clip";
import { drawAthlete } from "./athlete-figure";
import { getAthleteSkeleton } from "./athlete-motion";

export interface ParkPictureOptions {
  seed: number;
  size?: Size;
  hasAthlete?: boolean;
  athleteBlurPixels?: number;
  backgroundBlurPixels?: number;
}

export interface ShotOptions {
  /** The part of the picture that the shot shows, in fractions. */
  view?: Rectangle;
  defocusSigma?: number;
  motionBlur?: { lengthPixels: number; angle: number };
  exposureStops?: number;
  /** Peak sensor noise, in 8-bit levels. */
  noiseLevel?: number;
}

const DISPLAY_GAMMA = 2.2;
const MOTION_KERNEL_SIDE = 15;

export function drawParkPicture(options: ParkPictureOptions): Buffer {
  const { seed, size = { width: 768, height: 1024 }, hasAthlete = true } = options;
  const park = drawPark(size, seed);
  const context = park.getContext("2d");
  context.filter = `blur(${options.backgroundBlurPixels ?? 0}px)`;
  context.drawImage(drawPark(size, seed), 0, 0);
  context.filter = `blur(${options.athleteBlurPixels ?? 0}px)`;
  if (hasAthlete) {
    const scene = createAthleteScene({ motion: "run", size });
    const athlete = createCanvas(size.width, size.height);
    drawAthlete(athlete.getContext("2d"), getAthleteSkeleton(scene, scene.keyTimeMs));
    context.drawImage(athlete, 0, 0);
  }
  return park.toBuffer("image/jpeg", 95);
}

function createMotionKernel({ lengthPixels, angle }: NonNullable<ShotOptions["motionBlur"]>): Kernel {
  const kernel = new Array<number>(MOTION_KERNEL_SIDE ** 2).fill(0);
  const center = (MOTION_KERNEL_SIDE - 1) / 2;
  for (let offset = -lengthPixels / 2; offset <= lengthPixels / 2; offset += 0.1) {
    const row = Math.round(center + offset * Math.sin(angle));
    const index = row * MOTION_KERNEL_SIDE + Math.round(center + offset * Math.cos(angle));
    kernel[index] = (kernel[index] ?? 0) + 1;
  }
  return { width: MOTION_KERNEL_SIDE, height: MOTION_KERNEL_SIDE, kernel };
}

/** Resolves to a JPEG of the size that the app uploads. */
export async function createShot(picture: Buffer, options: ShotOptions = {}): Promise<Buffer> {
  const { view = { x: 0, y: 0, width: 1, height: 1 }, exposureStops = 0, noiseLevel = 3 } = options;
  const { width, height } = (await sharp(picture).metadata()).autoOrient;
  const shot = sharp(picture, { autoOrient: true })
    .extract({
      left: Math.floor(view.x * width),
      top: Math.floor(view.y * height),
      width: Math.floor(view.width * width),
      height: Math.floor(view.height * height),
    })
    .resize(BEST_CUTS_LIMITS.uploadLongSide, BEST_CUTS_LIMITS.uploadLongSide, { fit: "inside" })
    .linear(2 ** (exposureStops / DISPLAY_GAMMA));
  if (options.defocusSigma) shot.blur({ sigma: options.defocusSigma, minAmplitude: 0.05 });
  if (options.motionBlur) shot.convolve(createMotionKernel(options.motionBlur));

  const { data, info } = await shot.raw().toBuffer({ resolveWithObject: true });
  const random = createRandom(Math.round(1e6 * (view.x + view.y)));
  const pixels = new Uint8ClampedArray(data).map((level) => level + noiseLevel * (2 * random() - 1));
  return sharp(pixels, { raw: info }).jpeg({ quality: 80 }).toBuffer();
}
