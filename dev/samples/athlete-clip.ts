// Writes short MP4 clips of a drawn athlete whose joint positions are known, for the pose templates.
import { Readable } from "node:stream";
import type { Size } from "@kilosnap/core/math";
import { createRandom } from "@kilosnap/core/random";
import { type Canvas, createCanvas } from "@napi-rs/canvas";
import { execa } from "execa";
import { drawAthlete } from "./athlete-figure";
import { type AthleteScene, getAthleteSkeleton } from "./athlete-motion";

export interface AthleteClipOptions extends Partial<AthleteScene> {
  motion: AthleteScene["motion"];
  framesPerSecond?: number;
  /** Strength of per-frame sensor noise, 0 to 100. About 6 makes a clip as costly to encode as a camera's. */
  noiseStrength?: number;
  /** When false, the clip shows only the park. */
  hasAthlete?: boolean;
}

export function createAthleteScene(options: AthleteClipOptions): AthleteScene {
  const { motion, size = { width: 360, height: 640 }, durationMs = 3000 } = options;
  const keyTimeMs = options.keyTimeMs ?? durationMs * (motion === "web-shooter" ? 2 / 3 : 1 / 2);
  return { motion, size, durationMs, keyTimeMs };
}

/** A park with a running track; `seed` varies the trees. */
export function drawPark({ width, height }: Size, seed = 1): Canvas {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext("2d");
  const random = createRandom(seed);
  const horizonY = 0.64 * height;

  const sky = context.createLinearGradient(0, 0, 0, horizonY);
  sky.addColorStop(0, "#2F6FBF");
  sky.addColorStop(1, "#8FBFE0");
  context.fillStyle = sky;
  context.fillRect(0, 0, width, horizonY);

  for (let treeX = 0; treeX < width; treeX += (0.04 + 0.16 * random()) * height) {
    const crownRadius = (0.04 + 0.1 * random()) * height;
    for (let leafIndex = 0; leafIndex < 260; leafIndex++) {
      const angle = 2 * Math.PI * random();
      const distance = crownRadius * Math.sqrt(random());
      const leafY = horizonY - 0.7 * crownRadius + Math.sin(angle) * distance;
      context.fillStyle = `hsl(${Math.round(115 + 30 * random())}, 38%, ${Math.round(18 + 16 * random())}%)`;
      context.beginPath();
      context.arc(treeX + 0.7 * Math.cos(angle) * distance, leafY, crownRadius / 9, 0, 2 * Math.PI);
      context.fill();
    }
  }

  context.fillStyle = "#4F8A45";
  context.fillRect(0, horizonY, width, height);
  context.fillStyle = "#5C6470";
  context.fillRect(0, 0.73 * height, width, height);
  context.fillStyle = "#9AA1AB";
  for (const laneY of [0.735, 0.775, 0.84, 0.95]) context.fillRect(0, laneY * height, width, 0.004 * height);
  return canvas;
}

/** Resolves to the clip's scene; `getAthleteSkeleton(scene, timeMs)` gives the joints in any of its frames. */
export async function writeAthleteClip(
  outputPath: string,
  options: AthleteClipOptions,
): Promise<AthleteScene> {
  const { framesPerSecond = 30, noiseStrength = 0, hasAthlete = true } = options;
  const scene = createAthleteScene(options);
  const { width, height } = scene.size;
  const context = drawPark(scene.size).getContext("2d");
  const background = context.getImageData(0, 0, width, height);

  function* drawFrames(): Generator<Buffer> {
    for (let frameIndex = 0; frameIndex < (scene.durationMs * framesPerSecond) / 1000; frameIndex++) {
      context.putImageData(background, 0, 0);
      if (hasAthlete) drawAthlete(context, getAthleteSkeleton(scene, (frameIndex * 1000) / framesPerSecond));
      yield Buffer.from(context.getImageData(0, 0, width, height).data);
    }
  }

  await execa(
    "ffmpeg",
    [
      ...["-v", "error", "-y", "-f", "rawvideo", "-pix_fmt", "rgba", "-s", `${width}x${height}`],
      ...["-r", String(framesPerSecond), "-i", "pipe:0"],
      ...["-vf", `scale=out_color_matrix=bt709,format=yuv420p,noise=c0s=${noiseStrength}:c0f=t`],
      ...["-c:v", "libx264", "-preset", "veryfast", "-crf", "20", "-g", String(framesPerSecond)],
      ...["-maxrate", "8M", "-bufsize", "8M", "-colorspace", "bt709", "-movflags", "+faststart", outputPath],
    ],
    { input: Readable.from(drawFrames(), { objectMode: false }) },
  );
  return scene;
}
