// A scene's sound as PCM of an exact length. Samples are interleaved stereo floats at 48 kHz.
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import { formatSeconds } from "./frame-times";
import type { ScenePlan } from "./plan";
import type { MediaSource } from "./probe";
import type { SceneSpan } from "./segments";
import { countPlayedFrames, countSceneFrames, getSourceTime } from "./timing";

export const SAMPLE_RATE = 48_000;
export const CHANNEL_COUNT = 2;
export const PCM_ARGUMENTS = ["-f", "f32le", "-ar", String(SAMPLE_RATE), "-ac", String(CHANNEL_COUNT)];

export const SAMPLES_PER_FRAME = SAMPLE_RATE / REEL_FORMAT.framesPerSecond;
/** 10 ms: long enough to remove the click of a cut, too short to be heard as a dip. */
const FADE_SAMPLE_COUNT = 480;

/** The source sound that a span plays. Speed ramps, freezes and holds have none. */
export function getAudioRange(source: MediaSource, span: SceneSpan) {
  const { timing, audio } = span.scene;
  if (audio !== "source" || timing.type !== "play" || !source.hasAudio) return undefined;
  const frameCount = Math.min(span.frameCount, countPlayedFrames(timing) - span.firstFrameIndex);
  if (frameCount <= 0) return undefined;
  const endTimesMs = [0, frameCount - 1].map((offset) =>
    getSourceTime(timing, span.firstFrameIndex + offset),
  );
  return { startMs: Math.min(...endTimesMs), sampleCount: frameCount * SAMPLES_PER_FRAME };
}

/** Cuts `sampleCount` samples from `offsetMs` after the seek; a late start or a gap becomes silence. */
export function buildAudioFilters(offsetMs: number, sampleCount: number): string[] {
  return [
    `asetpts=PTS-(${formatSeconds(offsetMs)})/TB`,
    "atrim=start=0",
    `aresample=${SAMPLE_RATE}:async=1:first_pts=0`,
    `atrim=end_sample=${sampleCount}`,
  ];
}

export function parsePcm(bytes: Uint8Array): Float32Array {
  // Copied, because a pooled Buffer need not be aligned to four bytes.
  return new Float32Array(new Uint8Array(bytes).buffer);
}

export function reverseSamples(samples: Float32Array): Float32Array {
  // Reversing the interleaved array also swaps the channels; `^ 1` swaps them back.
  return samples.map((_, index) => samples[(samples.length - 1 - index) ^ 1] ?? 0);
}

export function concatenateSamples(parts: readonly Float32Array[]): Float32Array {
  const samples = new Float32Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    samples.set(part, offset);
    offset += part.length;
  }
  return samples;
}

function convertToStereo(mono: Float32Array): Float32Array {
  return new Float32Array(mono.length * CHANNEL_COUNT).map((_, index) => mono[index >> 1] ?? 0);
}

function fadeEnds(samples: Float32Array): void {
  const fadeLength = Math.min(FADE_SAMPLE_COUNT * CHANNEL_COUNT, samples.length >> 1);
  for (let index = 0; index < fadeLength; index++) {
    const gain = Math.sin((Math.PI / 2) * (index / fadeLength)) ** 2;
    const mirroredIndex = samples.length - 1 - index;
    samples[index] = (samples[index] ?? 0) * gain;
    samples[mirroredIndex] = (samples[mirroredIndex] ?? 0) * gain;
  }
}

/** The scene's sound, faded where it starts and stops, and padded or cut to the length of its picture. */
export function buildSceneAudio(scene: ScenePlan, sourceSamples: Float32Array): Float32Array {
  const samples = new Float32Array(countSceneFrames(scene.timing) * SAMPLES_PER_FRAME * CHANNEL_COUNT);
  const sound = typeof scene.audio === "string" ? sourceSamples : convertToStereo(scene.audio);
  samples.set(sound.subarray(0, samples.length));
  fadeEnds(samples.subarray(0, sound.length));
  return samples;
}
