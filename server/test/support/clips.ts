// Generates tiny clips. Each frame carries its number in a strip that survives scaling and encoding.
import { randomUUID } from "node:crypto";
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import type { Size } from "@kilosnap/core/math";
import { getPipeUrl, runFfmpeg } from "@kilosnap/server/render/ffmpeg";
import type { Frame } from "@kilosnap/server/render/frames";
import { createCanvas, type SKRSContext2D } from "@napi-rs/canvas";
import { getPixel } from "./decode";

export interface ClipOptions {
  size?: Size;
  durationMs?: number;
  framesPerSecond?: number;
  /** Draws over a mid-grey frame. */
  drawFrame?(context: SKRSContext2D, timeMs: number): void;
  /** An ffmpeg audio source such as "sine=440". Default: no audio track. */
  audioSource?: string;
  /** Further ffmpeg output options, which override the defaults. */
  outputArguments?: readonly string[];
}

export const CLIP_SIZE: Size = { width: 144, height: 256 };
export const BT709_ARGUMENTS = ["-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "bt709"];

const BIT_COUNT = 12;
const STRIP_TOP = 0.9375;

function drawFrameNumber(context: SKRSContext2D, frameNumber: number): void {
  const { width, height } = context.canvas;
  for (let bit = 0; bit < BIT_COUNT; bit++) {
    context.fillStyle = (frameNumber >> bit) & 1 ? "#A0A0A0" : "#606060";
    context.fillRect((bit * width) / BIT_COUNT, height * STRIP_TOP, width / BIT_COUNT, height);
  }
}

/** The number of the source frame that `frame` shows; needs a 9:16 clip, rendered without zoom or grade. */
export function readFrameNumber(frame: Frame): number {
  let frameNumber = 0;
  for (let bit = 0; bit < BIT_COUNT; bit++) {
    const [, green] = getPixel(frame, { x: (bit + 0.5) / BIT_COUNT, y: (STRIP_TOP + 1) / 2 });
    if (green > 128) frameNumber |= 1 << bit;
  }
  return frameNumber;
}

/** Writes an H.264 clip with a keyframe each second into `directory`, and resolves to its path. */
export async function writeClip(directory: string, options: ClipOptions = {}): Promise<string> {
  const {
    size = CLIP_SIZE,
    durationMs = 1000,
    framesPerSecond = 30,
    audioSource,
    outputArguments = [],
  } = options;
  const context = createCanvas(size.width, size.height).getContext("2d");
  function* drawFrames() {
    for (
      let frameNumber = 0;
      frameNumber < Math.round((durationMs * framesPerSecond) / 1000);
      frameNumber++
    ) {
      context.fillStyle = "#808080";
      context.fillRect(0, 0, size.width, size.height);
      context.save();
      options.drawFrame?.(context, (frameNumber * 1000) / framesPerSecond);
      context.restore();
      drawFrameNumber(context, frameNumber);
      yield Buffer.from(context.getImageData(0, 0, size.width, size.height).data);
    }
  }

  const clipPath = path.join(directory, `${randomUUID()}.mp4`);
  const ffmpegArguments = [
    ...["-f", "rawvideo", "-pixel_format", "rgba", "-video_size", `${size.width}x${size.height}`],
    ...["-framerate", String(framesPerSecond), "-i", getPipeUrl(0)],
    ...(audioSource ? ["-f", "lavfi", "-t", `${durationMs}ms`, "-i", audioSource] : []),
    ...["-vf", "scale=out_color_matrix=bt709,format=yuv420p", ...BT709_ARGUMENTS],
    ...["-c:v", "libx264", "-preset", "veryfast", "-crf", "16", "-g", String(Math.round(framesPerSecond))],
  ];
  await runFfmpeg([...ffmpegArguments, ...outputArguments, clipPath], { pipeInputs: [drawFrames()] });
  return clipPath;
}

/** Writes a copy of a clip through ffmpeg's `outputArguments`, beside it, and resolves to the copy's path. */
export async function convertClip(clipPath: string, outputArguments: readonly string[], extension = "mp4") {
  const outputPath = path.join(path.dirname(clipPath), `${randomUUID()}.${extension}`);
  await runFfmpeg(["-i", clipPath, ...outputArguments, outputPath]);
  return outputPath;
}

/** Sets the first track's display matrix in place; ffmpeg's option for this differs between versions. */
export async function rotateClip(clipPath: string, clockwiseDegrees: number): Promise<string> {
  const bytes = await readFile(clipPath);
  const matrixOffset = bytes.indexOf("tkhd", bytes.lastIndexOf("moov")) + 44;
  const angle = (clockwiseDegrees * Math.PI) / 180;
  for (const [index, value] of [
    Math.cos(angle),
    Math.sin(angle),
    0,
    -Math.sin(angle),
    Math.cos(angle),
  ].entries()) {
    bytes.writeInt32BE(Math.round(value * 0x10000), matrixOffset + 4 * index);
  }
  await writeFile(clipPath, bytes);
  return clipPath;
}
