// Decodes upright, tone-mapped, scaled frames for analysis, one at a time.
import { availableParallelism } from "node:os";
import type { Rectangle, Size } from "@kilosnap/core/math";
import sharp from "sharp";
import { JobError } from "../jobs/job-error";
import { buildToneMapFilters, REEL_COLOUR } from "./colour";
import { buildInputArguments, streamFfmpeg } from "./ffmpeg";
import { buildSeekArguments, buildSelectFilters, findFrameIndex, getFrameTime } from "./frame-times";
import type { MediaSource } from "./probe";

const BYTES_PER_PIXEL = { gray: 1, rgb24: 3, rgba: 4 } as const;
export type PixelFormat = keyof typeof BYTES_PER_PIXEL;

/** Decoder threads wait for each other's frames, so it takes two per core to use all cores. Each decodes a frame ahead. */
const LONG_READ_THREAD_COUNT = Math.min(2 * availableParallelism(), 8);
const MIN_LONG_READ_FRAMES = 100;
const MAX_QUEUED_FRAMES = 30;
const MAX_QUEUED_BYTES = 8_000_000;

export interface Frame extends Size {
  /** The frame's own presentation time; a scene that names it shows exactly this frame. */
  timeMs: number;
  /** Full-range packed pixels in their own ArrayBuffer, which the caller may keep or transfer. */
  data: Buffer;
}

export interface FrameOptions {
  /** The picture, or `crop`, is stretched to this size; see `fitSize`. */
  size: Size;
  pixelFormat: PixelFormat;
  /** In pixels of the upright source. Even values keep chroma aligned. */
  crop?: Rectangle;
  /** Skips deblocking, which is not visible in frames scaled well down. */
  fastDecode?: boolean;
  signal?: AbortSignal;
}

/** Default: every frame. A source frame is yielded at most once, in ascending time. */
export interface FrameSelection {
  startMs?: number;
  /** Exclusive. */
  endMs?: number;
  /** Takes the frame nearest to each tick. The frames between ticks are still decoded. */
  framesPerSecond?: number;
  /** Takes the frame nearest to each time, in place of a range. */
  timesMs?: readonly number[];
  /** Decodes only the range's keyframes, at a fraction of the cost. See `source.keyframeTimesMs`. */
  keyframesOnly?: boolean;
}

/** The even size with the aspect ratio of `size` and a longer side of at most `maxSide`. */
export function fitSize({ width, height }: Size, maxSide: number): Size {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  const scaleSide = (side: number) => Math.max(2, 2 * Math.round((side * scale) / 2));
  return { width: scaleSide(width), height: scaleSide(height) };
}

function listSelectedTimes(source: MediaSource, selection: FrameSelection): readonly number[] {
  const { startMs = 0, framesPerSecond, timesMs, keyframesOnly } = selection;
  const endMs = Math.min(selection.endMs ?? Infinity, source.durationMs);
  if (timesMs) return timesMs;
  if (keyframesOnly || framesPerSecond === undefined) {
    const candidates = keyframesOnly ? source.keyframeTimesMs : source.frameTimesMs;
    return candidates.filter((timeMs) => timeMs >= startMs && timeMs < endMs);
  }
  const tickCount = Math.max(1, Math.round(((endMs - startMs) * framesPerSecond) / 1000));
  return Array.from({ length: tickCount }, (_, tick) => startMs + (tick * 1000) / framesPerSecond);
}

function buildPictureFilters(source: MediaSource, { size, crop, pixelFormat }: FrameOptions): string[] {
  const scale = `scale=${size.width}:${size.height}:flags=area`;
  const filters: string[] = [];
  if (crop) {
    const toColumns = (pixels: number) => `${Math.round(pixels)}*iw/${source.width}`;
    const toRows = (pixels: number) => `${Math.round(pixels)}*ih/${source.height}`;
    filters.push(
      `crop=${toColumns(crop.width)}:${toRows(crop.height)}:${toColumns(crop.x)}:${toRows(crop.y)}:exact=1`,
    );
  }
  if (source.colour.hdrTransfer) {
    const evenSize = fitSize(size, Infinity);
    filters.push(
      `scale=${evenSize.width}:${evenSize.height}:flags=area`,
      ...buildToneMapFilters(source.colour),
    );
  }
  const { matrix, range } = source.colour.hdrTransfer ? REEL_COLOUR : source.colour;
  const matrixName = matrix === "bt2020nc" ? "bt2020" : matrix;
  return [
    ...filters,
    `${scale}:in_color_matrix=${matrixName}:in_range=${range}:out_range=pc`,
    `format=${pixelFormat}`,
  ];
}

/** A pipe holds less than one frame, so without a queue the decoder and the caller would keep waiting for each other. */
function buildQueuedOutputArguments(frameByteCount: number): string[] {
  const queueSize = Math.min(MAX_QUEUED_FRAMES, Math.ceil(MAX_QUEUED_BYTES / frameByteCount));
  return [
    ...["-c:v", "rawvideo", "-threads", "1"],
    ...["-f", "fifo", "-fifo_format", "rawvideo", "-queue_size", String(queueSize), "pipe:1"],
  ];
}

/** Regroups a byte stream into buffers of `frameByteCount`. */
export async function* splitFrames(
  chunks: AsyncIterable<Buffer>,
  frameByteCount: number,
): AsyncGenerator<Buffer> {
  let frame = Buffer.allocUnsafeSlow(frameByteCount);
  let filledByteCount = 0;
  for await (const chunk of chunks) {
    for (let offset = 0; offset < chunk.length;) {
      const copiedByteCount = chunk.copy(frame, filledByteCount, offset);
      offset += copiedByteCount;
      filledByteCount += copiedByteCount;
      if (filledByteCount < frameByteCount) continue;
      yield frame;
      frame = Buffer.allocUnsafeSlow(frameByteCount);
      filledByteCount = 0;
    }
  }
}

async function readPhoto(source: MediaSource, { size, crop, pixelFormat }: FrameOptions): Promise<Frame> {
  const image = sharp(source.path, { autoOrient: true, failOn: "truncated" });
  if (crop) image.extract({ left: crop.x, top: crop.y, width: crop.width, height: crop.height });
  image
    .resize(size.width, size.height, { fit: "fill" })
    .toColourspace(pixelFormat === "gray" ? "b-w" : "srgb");
  if (pixelFormat === "rgba") image.ensureAlpha();
  try {
    return { width: size.width, height: size.height, timeMs: 0, data: await image.raw().toBuffer() };
  } catch (cause) {
    throw new JobError("clip_unreadable", "the photo cannot be decoded", { cause });
  }
}

/** Memory stays bounded: the decoder runs only a few frames ahead of the caller. A photo yields one frame. */
export async function* readFrames(
  source: MediaSource,
  options: FrameOptions & FrameSelection,
): AsyncGenerator<Frame> {
  if (source.mediaType === "photo") return yield await readPhoto(source, options);

  const selectedIndexes = listSelectedTimes(source, options).map((timeMs) => findFrameIndex(source, timeMs));
  const frameIndexes = [...new Set(selectedIndexes)].sort((first, second) => first - second);
  const [firstIndex] = frameIndexes;
  if (firstIndex === undefined) return;

  const { width, height } = options.size;
  const frameByteCount = width * height * BYTES_PER_PIXEL[options.pixelFormat];
  const filters = [...buildSelectFilters(source, frameIndexes), ...buildPictureFilters(source, options)];
  const output = streamFfmpeg(
    [
      ...(frameIndexes.length >= MIN_LONG_READ_FRAMES ? ["-threads", String(LONG_READ_THREAD_COUNT)] : []),
      ...(options.keyframesOnly ? ["-skip_frame", "nokey"] : []),
      ...(options.fastDecode ? ["-skip_loop_filter", "all"] : []),
      ...buildSeekArguments(source, firstIndex),
      ...buildInputArguments(source.path),
      ...["-map", "0:v:0", "-vf", filters.join(","), "-fps_mode", "passthrough"],
      ...["-frames:v", String(frameIndexes.length), ...buildQueuedOutputArguments(frameByteCount)],
    ],
    { signal: options.signal },
  );

  let position = 0;
  for await (const data of splitFrames(output, frameByteCount)) {
    yield { width, height, data, timeMs: getFrameTime(source, frameIndexes[position++] ?? firstIndex) };
  }
}

/** The frame nearest to `timeMs`. */
export async function readFrame(source: MediaSource, timeMs: number, options: FrameOptions): Promise<Frame> {
  for await (const frame of readFrames(source, { ...options, timesMs: [timeMs] })) return frame;
  throw new JobError("clip_unreadable", `no frame can be decoded at ${timeMs} ms`);
}
