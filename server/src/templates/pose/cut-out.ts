// Cuts a person out of one source frame.
import type { Rectangle } from "@kilosnap/core/math";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import { type Canvas, createCanvas, ImageData } from "@napi-rs/canvas";
import sharp from "sharp";
import { JobError } from "../../jobs/job-error";
import { fitSize, readFrame } from "../../render/frames";
import { mapToOutput } from "../../render/framing";
import { createTaskRunner } from "../../vision/pool";
import { scaleRegion } from "../../vision/pose/body";
import type { default as traceOutline, Ring } from "../../vision/pose/trace-outline.task";
import type { PoseSample } from "../../vision/pose/track";
import type { ClipContext } from "../template";

export interface CutOut {
  /** The cropped frame, to be stretched over the whole reel. */
  picture: Canvas;
  /** The person's outline, in output pixels. */
  rings: Ring[];
}

const TRACE_MAX_SIDE = 960;

const runTraceOutline = createTaskRunner<typeof traceOutline>(
  new URL("../../vision/pose/trace-outline.task.ts", import.meta.url),
);

/** Throws `no_person_found` when the pose has no silhouette. */
export async function cutOutPerson(
  { source, signal }: ClipContext,
  { timeMs, pose }: PoseSample,
  crop: Rectangle,
): Promise<CutOut> {
  const size = fitSize(crop, REEL_FORMAT.height);
  const { data } = await readFrame(source, timeMs, { crop, size, pixelFormat: "rgba", signal });

  const traceSize = fitSize(crop, TRACE_MAX_SIDE);
  const tracePixels = await sharp(data, { raw: { ...size, channels: 4, premultiplied: true } })
    .resize({ ...traceSize, fit: "fill" })
    .removeAlpha()
    .raw()
    .toBuffer();
  const center = { x: pose.region.center.x - crop.x, y: pose.region.center.y - crop.y };
  const region = scaleRegion({ ...pose.region, center }, traceSize.height / crop.height);
  const rings = await runTraceOutline({ image: { ...traceSize, data: tracePixels }, region }, signal);
  if (rings.length === 0) throw new JobError("no_person_found", `the pose at ${timeMs} ms has an empty mask`);

  const picture = createCanvas(size.width, size.height);
  picture.getContext("2d").putImageData(new ImageData(new Uint8ClampedArray(data), size.width), 0, 0);
  const traceArea = { x: 0, y: 0, ...traceSize };
  return { picture, rings: rings.map((ring) => ring.map((point) => mapToOutput(point, traceArea))) };
}
