// Executes the scenes of one clip: encoded video segments and one AAC file in the work directory.
import { randomUUID } from "node:crypto";
import path from "node:path";
import pLimit from "p-limit";
import { encodeAac } from "./aac";
import { buildSceneAudio, concatenateSamples } from "./audio";
import { encodeSegment } from "./encode-segment";
import { applyGain, calculateGain } from "./loudness";
import type { ScenePlan } from "./plan";
import type { MediaSource } from "./probe";
import { type Segment, splitIntoSegments } from "./segments";

/** File names are relative to the work directory. */
export interface RenderedScenes {
  videoFiles: string[];
  audioFile: string;
  frameCount: number;
}

interface RenderOptions {
  workDirectory: string;
  signal: AbortSignal;
  onProgress?(fraction: number): void;
}

/** One encoder uses every core but starts on one; a second hides that start-up, at about 300 MB. */
const MAX_CONCURRENT_ENCODERS = 2;

function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Resolves to each segment's source sound. A failure stops the other encoders before it is thrown. */
async function encodeSegments(
  source: MediaSource,
  segments: readonly (Segment & { fileName: string })[],
  { workDirectory, signal, onProgress }: RenderOptions,
): Promise<Float32Array[]> {
  const limit = pLimit(MAX_CONCURRENT_ENCODERS);
  const failureController = new AbortController();
  const totalFrameCount = sumValues(segments.map((segment) => segment.frameCount));
  const encodedFrameCounts = segments.map(() => 0);
  const encodes = segments.map((segment, index) =>
    limit(encodeSegment, source, segment, {
      outputPath: path.join(workDirectory, segment.fileName),
      signal: AbortSignal.any([signal, failureController.signal]),
      onProgress(frameCount) {
        encodedFrameCounts[index] = frameCount;
        onProgress?.(sumValues(encodedFrameCounts) / totalFrameCount);
      },
    }),
  );
  try {
    return await Promise.all(encodes);
  } catch (error) {
    failureController.abort();
    await Promise.allSettled(encodes);
    throw error;
  }
}

export async function renderScenes(
  source: MediaSource,
  scenes: readonly ScenePlan[],
  options: RenderOptions,
): Promise<RenderedScenes> {
  // Unique per attempt: a worker that has lost its lock may still be writing its own files.
  const attemptId = randomUUID();
  const segments = scenes
    .flatMap((scene, sceneIndex) =>
      splitIntoSegments(source, scene).map((segment) => ({ ...segment, sceneIndex })),
    )
    .map((segment, index) => ({ ...segment, fileName: `${attemptId}-${index}.mp4` }));
  const audioFile = `${attemptId}.aac`;
  const samples = encodeSegments(source, segments, options).then((segmentSounds) => {
    const gain = calculateGain(concatenateSamples(segmentSounds));
    const sceneSounds = scenes.map((scene, sceneIndex) => {
      const sounds = segmentSounds.filter((_, index) => segments[index]?.sceneIndex === sceneIndex);
      return buildSceneAudio(scene, applyGain(concatenateSamples(sounds), gain));
    });
    return concatenateSamples(sceneSounds);
  });
  const encodes = [samples, encodeAac(samples, path.join(options.workDirectory, audioFile), options.signal)];
  // Both settle before an error is thrown, so that no process outlives the call.
  await Promise.allSettled(encodes);
  await Promise.all(encodes);

  return {
    videoFiles: segments.map((segment) => segment.fileName),
    audioFile,
    frameCount: sumValues(segments.map((segment) => segment.frameCount)),
  };
}
