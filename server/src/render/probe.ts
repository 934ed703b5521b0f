// Reads what the renderer needs to know about an uploaded file and enforces the clip limits.
import { stat } from "node:fs/promises";
import { json } from "node:stream/consumers";
import type { JobClip } from "@kilosnap/core/api/jobs";
import type { Size } from "@kilosnap/core/math";
import { isClipTooLong, REEL_LIMITS } from "@kilosnap/core/reels/limits";
import sharp from "sharp";
import { z } from "zod";
import { JobError } from "../jobs/job-error";
import { probeColour, SRGB_COLOUR, type SourceColour } from "./colour";
import { buildInputArguments, streamFfprobe } from "./ffmpeg";

/** `width` and `height` are those of the upright picture, in square pixels. */
export interface MediaSource extends Size {
  path: string;
  mediaType: JobClip["mediaType"];
  /** Where the last frame ends; 0 for a photo. */
  durationMs: number;
  /** From the median frame interval; 0 for a photo. */
  framesPerSecond: number;
  /** Presentation time of every frame, ascending. */
  frameTimesMs: readonly number[];
  keyframeTimesMs: readonly number[];
  /** Clockwise turn from a video's stored picture to the upright one. Decoding applies it. */
  rotationDegrees: number;
  colour: SourceColour;
  hasAudio: boolean;
}

// Limits the packet list of an overlong file; a list that reaches it is refused as too long.
const READ_LIMIT_S = (2 * REEL_LIMITS.maxClipDurationMs) / 1000;
const DEFAULT_FRAME_INTERVAL_MS = 1000 / 30;
/** A stream that states a duration this much longer than its packets cover is truncated. */
const MAX_MISSING_MS = 500;

const PROBE_ENTRIES = [
  "format=start_time",
  "stream=index,codec_type,codec_name,width,height,sample_aspect_ratio,duration,color_range,color_space,color_transfer",
  "stream_side_data=rotation",
  "stream_disposition=attached_pic",
  "packet=stream_index,pts_time,flags",
].join(":");

const streamSchema = z.object({
  index: z.number(),
  codec_type: z.string().optional(),
  codec_name: z.string().optional(),
  width: z.number().default(0),
  height: z.number().default(0),
  sample_aspect_ratio: z.string().default("1:1"),
  duration: z.coerce.number().optional(),
  color_range: z.string().optional(),
  color_space: z.string().optional(),
  color_transfer: z.string().optional(),
  disposition: z.object({ attached_pic: z.number() }),
  side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
});
type ProbedStream = z.infer<typeof streamSchema>;

const reportSchema = z.object({
  format: z.object({ start_time: z.coerce.number().default(0) }),
  streams: z.array(streamSchema),
  packets: z
    .array(z.object({ stream_index: z.number(), pts_time: z.coerce.number().default(-1), flags: z.string() }))
    .default([]),
});
type ProbeReport = z.infer<typeof reportSchema>;

async function readReport(filePath: string, signal?: AbortSignal): Promise<ProbeReport> {
  const probeArguments = [
    ...["-of", "json=compact=1", "-show_entries", PROBE_ENTRIES, "-read_intervals", `%+${READ_LIMIT_S}`],
    ...buildInputArguments(filePath),
  ];
  return reportSchema.parse(await json(streamFfprobe(probeArguments, signal)));
}

export function hasTooManyPixels({ width, height }: Size): boolean {
  return width * height > REEL_LIMITS.maxClipPixels;
}

function assertPixelCount({ width, height }: Size): void {
  if (hasTooManyPixels({ width, height })) {
    throw new JobError("clip_too_large", `${width}x${height} exceeds ${REEL_LIMITS.maxClipPixels} pixels`);
  }
}

function getOrientation(stream: ProbedStream): Size & { rotationDegrees: number } {
  const counterclockwise = stream.side_data_list.find((entry) => entry.rotation !== undefined)?.rotation ?? 0;
  const rotationDegrees = (360 - Math.round(counterclockwise)) % 360;
  const [numerator, denominator] = stream.sample_aspect_ratio.split(":").map(Number);
  const width =
    numerator && denominator ? Math.round((stream.width * numerator) / denominator) : stream.width;
  return rotationDegrees % 180 === 90
    ? { width: stream.height, height: width, rotationDegrees }
    : { width, height: stream.height, rotationDegrees };
}

/** Leaves out the packets that an edit list discards (flag D), as the decoder does. */
function listFrames({ format, packets }: ProbeReport, stream: ProbedStream) {
  return packets
    .filter((packet) => packet.stream_index === stream.index && !packet.flags.includes("D"))
    .map((packet) => ({
      timeMs: (packet.pts_time - format.start_time) * 1000,
      isKeyframe: packet.flags.includes("K"),
    }))
    .filter((frame) => frame.timeMs >= 0)
    .toSorted((first, second) => first.timeMs - second.timeMs);
}

function getMedianInterval(timesMs: readonly number[]): number {
  const intervals = timesMs.slice(1).map((timeMs, index) => timeMs - (timesMs[index] ?? 0));
  return (
    intervals.toSorted((first, second) => first - second)[intervals.length >> 1] || DEFAULT_FRAME_INTERVAL_MS
  );
}

async function probeVideo(filePath: string, signal?: AbortSignal): Promise<MediaSource> {
  const report = await readReport(filePath, signal);
  const video = report.streams.find((stream) => stream.codec_type === "video");
  if (!video?.codec_name || video.disposition.attached_pic || video.width * video.height === 0) {
    throw new JobError("clip_unreadable", "the file has no decodable video stream");
  }
  assertPixelCount(video);

  const frames = listFrames(report, video);
  const frameTimesMs = frames.map((frame) => frame.timeMs);
  const frameIntervalMs = getMedianInterval(frameTimesMs);
  const durationMs = (frameTimesMs.at(-1) ?? 0) + frameIntervalMs;
  if (isClipTooLong(durationMs)) {
    throw new JobError("clip_too_long", `the clip exceeds ${REEL_LIMITS.maxClipDurationMs} ms`);
  }
  if (frames.length === 0 || (video.duration ?? 0) * 1000 > durationMs + MAX_MISSING_MS) {
    throw new JobError("clip_unreadable", "the file is truncated");
  }

  return {
    path: filePath,
    mediaType: "video",
    ...getOrientation(video),
    durationMs,
    framesPerSecond: 1000 / frameIntervalMs,
    frameTimesMs,
    keyframeTimesMs: frames.filter((frame) => frame.isKeyframe).map((frame) => frame.timeMs),
    colour: await probeColour(filePath, video, signal),
    hasAudio: report.streams.find((stream) => stream.codec_type === "audio")?.codec_name !== undefined,
  };
}

async function probePhoto(filePath: string): Promise<MediaSource> {
  const metadata = await sharp(filePath, { limitInputPixels: false })
    .metadata()
    .catch(() => undefined);
  if (metadata?.format !== "jpeg") throw new JobError("clip_unreadable", "the file is not a JPEG image");
  assertPixelCount(metadata);
  return {
    path: filePath,
    mediaType: "photo",
    ...metadata.autoOrient,
    durationMs: 0,
    framesPerSecond: 0,
    frameTimesMs: [0],
    keyframeTimesMs: [0],
    rotationDegrees: 0,
    colour: SRGB_COLOUR,
    hasAudio: false,
  };
}

/** Throws `JobError` for a file that is unreadable, truncated or past a clip limit. */
export async function probeMedia(
  filePath: string,
  { mediaType = "video", signal }: { mediaType?: JobClip["mediaType"]; signal?: AbortSignal } = {},
): Promise<MediaSource> {
  const { size } = await stat(filePath);
  if (size > REEL_LIMITS.maxClipBytes) {
    throw new JobError("clip_too_large", `${size} bytes exceeds ${REEL_LIMITS.maxClipBytes}`);
  }
  return mediaType === "photo" ? probePhoto(filePath) : probeVideo(filePath, signal);
}
