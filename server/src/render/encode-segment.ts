// Encodes one segment with one ffmpeg process, which also extracts the segment's source sound.
import { readFile } from "node:fs/promises";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import { JobError } from "../jobs/job-error";
import { buildAudioFilters, getAudioRange, parsePcm, PCM_ARGUMENTS, reverseSamples } from "./audio";
import { buildInputArguments, type PipeInput, runFfmpeg } from "./ffmpeg";
import { buildFootageFilters } from "./footage-filters";
import { buildSeekArguments, getFrameTime } from "./frame-times";
import { readFrame } from "./frames";
import { appendLayerFilters, buildRawInputArguments, drawLayerFrames, getCanvasSize } from "./layers";
import type { MediaSource } from "./probe";
import type { Segment } from "./segments";

const X264_PARAMETERS = [
  // Gives every segment the same parameter sets, so that they join without re-encoding.
  "stitchable=1",
  // Recovers most of the size that `superfast` loses. On one thread the lookahead would be the bottleneck.
  "mbtree=1:rc-lookahead=10:lookahead-threads=2",
  // A segment holds no fade and no cut to search for.
  "weightp=0:weightb=0:scenecut=0",
].join(":");

const ENCODER_ARGUMENTS = [
  ...["-c:v", "libx264", "-preset", "superfast", "-crf", "22.5"],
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
  return { inputArguments: [...seekArguments, ...buildInputArguments(source.path)], pipeInputs: [] };
}

/** Writes the segment's picture to `outputPath` and resolves to its source sound in playback order. */
export async function encodeSegment(
  source: MediaSource,
  segment: Segment,
  { outputPath, signal, onProgress }: EncodeOptions,
): Promise<Float32Array> {
  const opened = await openSource(source, segment, signal);
  const inputArguments = [...opened.inputArguments];
  const pipeInputs: PipeInput[] = [...opened.pipeInputs];
  let graph = `[0:v:0]${buildFootageFilters(source, segment).join(",")}`;
  for (const [index, layer] of segment.scene.layers.entries()) {
    inputArguments.push(...buildRawInputArguments(getCanvasSize(layer), "rgba", pipeInputs.length));
    pipeInputs.push(drawLayerFrames(layer, segment));
    graph = appendLayerFilters(graph, layer, segment, index + 1);
  }

  const outputArguments = [
    "-map",
    "[video]",
    "-map_metadata",
    "-1",
    ...ENCODER_ARGUMENTS,
    `file:${outputPath}`,
  ];
  const audioRange = getAudioRange(source, segment);
  const audioPath = `${outputPath}.pcm`;
  if (audioRange) {
    const offsetMs = audioRange.startMs - getFrameTime(source, segment.pictures[0].sourceIndex);
    const audioFilters = buildAudioFilters(offsetMs, audioRange.sampleCount).join(",");
    outputArguments.push("-map", "0:a:0", "-af", audioFilters, ...PCM_ARGUMENTS, `file:${audioPath}`);
  }

  const frameCount = await runFfmpeg(
    [...inputArguments, "-filter_complex", `${graph}[video]`, ...outputArguments],
    {
      signal,
      pipeInputs,
      onProgress,
    },
  );
  if (frameCount !== segment.frameCount) {
    throw new JobError("clip_unreadable", `encoded ${frameCount} of ${segment.frameCount} frames`);
  }
  const samples = audioRange ? parsePcm(await readFile(audioPath)) : new Float32Array();
  return segment.isReversed ? reverseSamples(samples) : samples;
}
