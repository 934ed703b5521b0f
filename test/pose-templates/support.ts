// Generated athlete clips, and pixel measurements of the reels made from them.
import { randomUUID } from "node:crypto";
import path from "node:path";
import { getDistance, type Point } from "@kilosnap/core/math";
import { ALL_OVERLAY_FIELDS } from "@kilosnap/core/overlay/options";
import type { Frame } from "@kilosnap/server/render/frames";
import { type AthleteClipOptions, writeAthleteClip } from "../../dev/samples/athlete-clip";
import { decodeFrames, type Rgb } from "../../server/test/support/decode";
import { createRunStats, type ReelInput } from "../../server/test/support/reels";

/** The default size of an athlete clip, so that a reel's pixels line up with the skeleton's. */
const CLIP_SIZE = { width: 360, height: 640 };

export const STATS_REQUEST: Pick<ReelInput, "run" | "overlay"> = {
  run: createRunStats(5),
  overlay: { style: "numbers", unit: "km", fields: ALL_OVERLAY_FIELDS },
};
/** The distance figure, in fractions of the reel; an athlete on the ground stays below it. */
export const STATS_REGION = { x: 0.25, y: 0.17, width: 0.5, height: 0.12 };

export async function createClip(directory: string, options: AthleteClipOptions) {
  const clipPath = path.join(directory, `${randomUUID()}.mp4`);
  return { path: clipPath, scene: await writeAthleteClip(clipPath, options) };
}

export function decodeReel(reelPath: string): Promise<Frame[]> {
  return decodeFrames(reelPath, { size: CLIP_SIZE });
}

export function isWhite(pixel: Rgb): boolean {
  return Math.min(...pixel) > 205;
}

export function isShirtRed([red, green]: Rgb): boolean {
  return red > 200 && green < 100;
}

export function findPixels({ data, width }: Frame, isMatch: (pixel: Rgb) => boolean): Point[] {
  const points: Point[] = [];
  for (let index = 0; index < data.length / 3; index++) {
    const pixel: Rgb = [
      data.readUint8(3 * index),
      data.readUint8(3 * index + 1),
      data.readUint8(3 * index + 2),
    ];
    if (isMatch(pixel)) points.push({ x: index % width, y: Math.floor(index / width) });
  }
  return points;
}

export function getCentroid(points: readonly Point[]): Point {
  const getMean = (axis: keyof Point) => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return { x: getMean("x"), y: getMean("y") };
}

export function measureNearestDistance(from: Point, points: readonly Point[]): number {
  return points.reduce((nearest, point) => Math.min(nearest, getDistance(from, point)), Infinity);
}
