// Decodes a video's picture and sound, and measures them.
import { buffer } from "node:stream/consumers";
import type { Point, Rectangle } from "@kilosnap/core/math";
import { parsePcm, SAMPLE_RATE } from "@kilosnap/server/render/audio";
import { streamFfmpeg } from "@kilosnap/server/render/ffmpeg";
import {
  type Frame,
  type FrameOptions,
  type FrameSelection,
  readFrames,
} from "@kilosnap/server/render/frames";
import { probeMedia } from "@kilosnap/server/render/probe";

export type Rgb = [red: number, green: number, blue: number];

const WHOLE_FRAME: Rectangle = { x: 0, y: 0, width: 1, height: 1 };

/** RGB frames; by default all of them, at a tenth of a reel's size. */
export async function decodeFrames(
  videoPath: string,
  options: FrameSelection & Partial<Pick<FrameOptions, "size" | "crop">> = {},
): Promise<Frame[]> {
  const source = await probeMedia(videoPath);
  const frames = [];
  for await (const frame of readFrames(source, {
    size: { width: 108, height: 192 },
    pixelFormat: "rgb24",
    ...options,
  })) {
    frames.push(frame);
  }
  return frames;
}

/** The left channel at 48 kHz. */
export async function decodeAudio(videoPath: string): Promise<Float32Array> {
  const outputArguments = ["-af", "pan=mono|c0=c0", "-ar", String(SAMPLE_RATE), "-f", "f32le", "pipe:1"];
  return parsePcm(await buffer(streamFfmpeg(["-i", videoPath, ...outputArguments])));
}

/** `values.at(index)`, which throws instead of returning undefined. */
export function getItem<Value>(values: readonly Value[], index: number): Value {
  const value = values.at(index);
  if (value === undefined) throw new Error(`index ${index} is outside ${values.length} values`);
  return value;
}

/** `point` is in fractions of the frame. */
export function getPixel({ data, width, height }: Frame, point: Point): Rgb {
  const offset = 3 * (Math.floor(point.y * height) * width + Math.floor(point.x * width));
  return [data.readUint8(offset), data.readUint8(offset + 1), data.readUint8(offset + 2)];
}

/** Mean absolute difference per channel (0 to 255) within `region`, in fractions of the frame. */
export function measureDifference(first: Frame, second: Frame, region = WHOLE_FRAME): number {
  const left = Math.round(region.x * first.width);
  const right = Math.round((region.x + region.width) * first.width);
  const top = Math.round(region.y * first.height);
  const bottom = Math.round((region.y + region.height) * first.height);
  let sum = 0;
  for (let row = top; row < bottom; row++) {
    for (let offset = 3 * (row * first.width + left); offset < 3 * (row * first.width + right); offset++) {
      sum += Math.abs(first.data.readUint8(offset) - second.data.readUint8(offset));
    }
  }
  return sum / (3 * (right - left) * (bottom - top));
}
