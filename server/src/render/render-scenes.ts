// Executes the scenes of one clip: encoded video segments and one AAC file in the work directory.
import { randomUUID } from "node:crypto";
import path from "node:path";
import pLimit from "p-limit";
import { encodeAac } from "./aac";
import { buildSceneAudio, concatenateSamples, getAudioRange } from "./audio";
import { encodeSegment, type SceneSound } from "./encode-segment";
import { applyGain, calculateGain } from "./loudness";
import type { ScenePlan } from "./plan";
import type { MediaSource } from "./probe";
import { splitIntoSegments } from "./segments";

/** File names are relative to the work directory. */
export interface RenderedScenes {
  videoFiles: string[];
  audioFile: string;
  frameCount: number;
}

interface RenderOptions {
  workDirectory: string;
  signal: AbortSignal;
  /** How many segments are encoded at a time. */
  encoderCount?: number;
  onProgress?(fraction: number): void;
}

/** An encoder uses several cores but starts on one; a second hides that start-up, at about 400 MB. */
const DEFAULT_ENCODER_COUNT = 2;

function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function buildClipAudio(scenes: readonly ScenePlan[], sounds: readonly SceneSound[]): Float32Array {
  const gain = calculateGain(concatenateSamples(sounds.map((sound) => sound.samples)));
  const sceneSamples = scenes.map((scene) => {
    const parts = sounds.filter((sound) => sound.scene === scene).map((sound) => sound.samples);
    return buildSceneAudio(scene, applyGain(concatenateSamples(parts), gain));
  });
  return concatenateSamples(sceneSamples);
}

/** Rejects with the first failure, but only once it has stopped the others, so that no process outlives the call. */
async function waitForAll(encodes: readonly Promise<unknown>[], controller: AbortController): Promise<void> {
  try {
    await Promise.all(encodes);
  } finally {
    controller.abort();
    await Promise.allSettled(encodes);
  }
}

export async function renderScenes(
  source: MediaSource,
  scenes: readonly ScenePlan[],
  { workDirectory, encoderCount = DEFAULT_ENCODER_COUNT, onProgress, ...options }: RenderOptions,
): Promise<RenderedScenes> {
  // Unique per attempt: a worker that has lost its lock may still be writing its own files.
  const attemptId = randomUUID();
  const segments = splitIntoSegments(source, scenes);
  const frameCount = sumValues(segments.map((segment) => segment.frameCount));
  const controller = new AbortController();
  const signal = AbortSignal.any([options.signal, controller.signal]);

  const limit = pLimit(encoderCount);
  const encodedCounts = segments.map(() => 0);
  const encodes = segments.map((segment, index) => {
    const fileName = `${attemptId}-${index}.mp4`;
    const sounds = limit(encodeSegment, source, segment, {
      outputPath: path.join(workDirectory, fileName),
      signal,
      onProgress(encodedCount) {
        encodedCounts[index] = encodedCount;
        onProgress?.(sumValues(encodedCounts) / frameCount);
      },
    });
    return { fileName, sounds, hasSound: segment.spans.some((span) => getAudioRange(source, span)) };
  });

  const audioFile = `${attemptId}.aac`;
  const sourceSounds = Promise.all(encodes.filter(({ hasSound }) => hasSound).map(({ sounds }) => sounds));
  const samples = sourceSounds.then((sounds) => buildClipAudio(scenes, sounds.flat()));
  const audioEncode = encodeAac(samples, path.join(workDirectory, audioFile), signal);
  await waitForAll([...encodes.map(({ sounds }) => sounds), samples, audioEncode], controller);
  return { videoFiles: encodes.map(({ fileName }) => fileName), audioFile, frameCount };
}
