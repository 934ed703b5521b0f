// Encodes one segment with one ffmpeg process, which also extracts the segment's source sound.
import { readFile } from "node:fs/promises";
import { availableParallelism } from "node:os";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import { JobError } from "../jobs/job-error";
import { buildAudioFilters, getAudioRange, parsePcm, PCM_ARGUMENTS, reverseSamples } from "./audio";
import { buildInputArguments, type PipeInput, runFfmpeg } from "./ffmpeg";
import { buildFootageFilters, buildRepeatFilters } from "./footage-filters";
import { buildSeekArguments, getFrameTime } from "./frame-times";
import { readFrame } from "./frames";
import { appendLayerFilters, buildRawInputArguments, drawLayerFrames, getCanvasSize } from "./layers";
import type { ScenePlan } from "./plan";
import type { MediaSource } from "./probe";
import type { Segment } from "./segments";
import { listStillRunLengths } from "./still-frames";

const X264_PARAMETERS = [
  // Gives every segment the same parameter sets, so that they join without re-encoding.
  "stitchable=1",
  // Recovers most of the size that `superfast` loses. On one thread the lookahead would be the bottleneck.
  "mbtree=1:rc-lookahead=10:lookahead-threads=2",
  // B-frames and 4×4 intra blocks would take half as long again, for a file about 12% smaller at the same SSIM.
  "bframes=0:partitions=i8x8",
  // A segment holds no cut to search for, and few fades.
  "weightp=0:scenecut=0",
].join(":");

// Each thread holds frames of its own, so with ffmpeg's defaults the memory would grow with the core count.
const DECODER_ARGUMENTS = ["-threads", "3"];
const ENCODER_THREAD_COUNT = Math.min(availableParallelism() + 1, 5);

const ENCODER_ARGUMENTS = [
  ...["-c:v", "libx264", "-preset", "superfast", "-crf", "23", "-threads", String(ENCODER_THREAD_COUNT)],
  ...["-x264-params", X264_PARAMETERS],
  ...["-color_range", "tv", "-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "bt709"],
  ...["-chroma_sample_location", "left"],
];

interface EncodeOptions {
  outputPath: string;
  signal: AbortSignal;
  onProgress(encodedFrameCount: number): void;
}

async function openSource(source: MediaSource, { pictures }: Segment, signal: AbortSignal) {
  const [first] = pictures;
  if (source.mediaType === "photo") {
    const { data } = await readFrame(source, 0, {
      size: REEL_FORMAT,
      crop: first.crop,
      pixelFormat: "rgb24",
      signal,
    });
    return { inputArguments: buildRawInputArguments(REEL_FORMAT, "rgb24", 0), pipeInputs: [[data]] };
  }
  const seekArguments = buildSeekArguments(source, first.sourceIndex);
  return {
    inputArguments: [...DECODER_ARGUMENTS, ...seekArguments, ...buildInputArguments(source.path)],
    pipeInputs: [],
  };
}

/** The source sound of one span, in playback order. */
export interface SceneSound {
  scene: ScenePlan;
  samples: Float32Array;
}

/** One PCM file beside `outputPath` for each span that has source sound. */
function listAudioOutputs(source: MediaSource, { spans, pictures }: Segment, outputPath: string) {
  const seekMs = getFrameTime(source, pictures[0].sourceIndex);
  return spans.flatMap((span, index) => {
    const range = getAudioRange(source, span);
    if (!range) return [];
    const filters = buildAudioFilters(range.startMs - seekMs, range.sampleCount).join(",");
    const filePath = `${outputPath}-${index}.pcm`;
    const outputArguments = ["-map", "0:a:0", "-af", filters, ...PCM_ARGUMENTS, `file:${filePath}`];
    return { scene: span.scene, filePath, outputArguments };
  });
}

/** Writes the segment's picture to `outputPath` and resolves to its source sound. */
export async function encodeSegment(
  source: MediaSource,
  segment: Segment,
  { outputPath, signal, onProgress }: EncodeOptions,
): Promise<SceneSound[]> {
  const opened = await openSource(source, segment, signal);
  const inputArguments = [...opened.inputArguments];
  const pipeInputs: PipeInput[] = [...opened.pipeInputs];
  const stillRunLengths = listStillRunLengths(segment);
  let graph = `[0:v:0]${buildFootageFilters(source, segment, stillRunLengths).join(",")}`;
  const layers = segment.spans.flatMap((span) => span.scene.layers.map((layer) => ({ layer, span })));
  for (const [index, { layer, span }] of layers.entries()) {
    inputArguments.push(...buildRawInputArguments(getCanvasSize(layer), "rgba", pipeInputs.length));
    pipeInputs.push(drawLayerFrames(layer, span));
    graph = appendLayerFilters(graph, layer, span, index + 1);
  }
  graph = [graph, ...buildRepeatFilters(stillRunLengths)].join(",");

  const audioOutputs = listAudioOutputs(source, segment, outputPath);
  const ffmpegArguments = [
    ...[...inputArguments, "-filter_complex", `${graph}[video]`],
    ...["-map", "[video]", "-map_metadata", "-1", ...ENCODER_ARGUMENTS, `file:${outputPath}`],
    ...audioOutputs.flatMap((output) => output.outputArguments),
  ];
  const frameCount = await runFfmpeg(ffmpegArguments, { signal, pipeInputs, onProgress });
  if (frameCount !== segment.frameCount) {
    throw new JobError("clip_unreadable", `encoded ${frameCount} of ${segment.frameCount} frames`);
  }
  return Promise.all(
    audioOutputs.map(async ({ scene, filePath }) => {
      const samples = parsePcm(await readFile(filePath));
      return { scene, samples: segment.isReversed ? reverseSamples(samples) : samples };
    }),
  );
}
