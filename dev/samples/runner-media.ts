// Draws photos and clips of the illustrated runner.
import { drawFigure, getRunningPose } from "@kilosnap/core/art/figure";
import {
  createArtDocument,
  drawLandscape,
  getFigureColor,
  type LandscapeName,
} from "@kilosnap/core/art/landscape";
import type { Size } from "@kilosnap/core/math";
import { execa } from "execa";
import sharp, { type Sharp } from "sharp";

const FRAMES_PER_SECOND = 30;
const GAIT_FRAME_COUNT = 20;

function renderRunner(landscape: LandscapeName, size: Size, phase: number, hipX: number): Sharp {
  const hip = { x: hipX, y: 310 - 6 * Math.abs(Math.sin(phase * 2 * Math.PI)) };
  const runner = drawFigure({ pose: getRunningPose(phase), hip, color: getFigureColor(landscape) });
  const seed = landscape.charCodeAt(1);
  const document = createArtDocument(drawLandscape(landscape, seed) + runner);
  return sharp(Buffer.from(document.replace("<svg", `<svg width="${size.width}" height="${size.height}"`)));
}

export function renderRunnerPhoto(
  landscape: LandscapeName,
  size: Size = { width: 1512, height: 2016 },
): Promise<Buffer> {
  return renderRunner(landscape, size, 0.25, 260).jpeg({ quality: 92 }).toBuffer();
}

export interface RunnerClipOptions {
  landscape: LandscapeName;
  durationS: number;
  size: Size;
}

/** Writes an MP4 that loops one gait cycle, with wind noise as its sound. */
export async function writeRunnerClip(outputPath: string, options: RunnerClipOptions): Promise<void> {
  const { landscape, durationS, size } = options;
  const frames = await Promise.all(
    Array.from({ length: GAIT_FRAME_COUNT }, (_, index) =>
      renderRunner(landscape, size, index / GAIT_FRAME_COUNT, 200)
        .removeAlpha()
        .raw()
        .toBuffer(),
    ),
  );
  const filters = `loop=-1:${GAIT_FRAME_COUNT},scale=out_color_matrix=bt709,format=yuv420p`;
  await execa({ input: Buffer.concat(frames) })`ffmpeg -v error -y
    -f rawvideo -pix_fmt rgb24 -s ${size.width}x${size.height} -r ${FRAMES_PER_SECOND} -i pipe:0
    -f lavfi -i anoisesrc=color=brown:amplitude=0.05:seed=1
    -vf ${filters} -t ${durationS} -preset veryfast -g ${FRAMES_PER_SECOND}
    -colorspace bt709 -color_primaries bt709 -color_trc bt709 -movflags +faststart ${outputPath}`;
}
