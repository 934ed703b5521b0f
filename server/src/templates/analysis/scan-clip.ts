// Samples a clip cheaply and rates each sampled moment: picture quality, movement and whether a runner shows.
import { clamp } from "@kilosnap/core/math";
import { fitSize, type Frame, type FrameSelection, readFrames } from "../../render/frames";
import type { MediaSource } from "../../render/probe";
import { detectPeople } from "../../vision/people";
import type { TimeRange } from "../trim";

export interface Moment {
  timeMs: number;
  /** 0 to 1: sharpness, relative to the clip's best, times exposure. */
  quality: number;
  /** 0 to 1: how much the picture changes here, relative to the clip's most. */
  movement: number;
  /** False when people were not searched for. */
  hasRunner: boolean;
}

const SCAN_SIDE = 384;
const SCAN_FRAMES_PER_SECOND = 4;
/** Keyframes suffice when they are about a second apart, as phones write them, or divide the range into five. */
const KEYFRAME_GAP = { minMs: 1100, maxMs: 3100, rangeFraction: 0.21 };
/** Above this fraction of the best, sharpness differs by what is in the picture rather than by blur. */
const FULL_QUALITY_FRACTION = 0.7;
const MAX_DETECTION_COUNT = 10;
const MIN_DETECTION_INTERVAL_MS = 900;
/** In luma levels. Added to contrast and change, so that sensor noise is not rated as detail or movement. */
const NOISE_FLOOR = 4;

function convertToLuma({ data }: Frame): Uint8Array {
  const luma = new Uint8Array(data.length / 3);
  for (let index = 0; index < luma.length; index++) {
    luma[index] = ((data[3 * index] ?? 0) + 2 * (data[3 * index + 1] ?? 0) + (data[3 * index + 2] ?? 0)) >> 2;
  }
  return luma;
}

function measurePicture(luma: Uint8Array, width: number, previousLuma: Uint8Array) {
  const getLuma = (index: number) => luma[index] ?? 0;
  let sum = 0;
  let squareSum = 0;
  let laplacianSquareSum = 0;
  let changeSum = 0;
  for (let index = width; index < luma.length - width; index++) {
    const value = getLuma(index);
    const laplacian =
      4 * value - getLuma(index - 1) - getLuma(index + 1) - getLuma(index - width) - getLuma(index + width);
    const column = index % width;
    sum += value;
    squareSum += value * value;
    if (column > 0 && column < width - 1) laplacianSquareSum += laplacian * laplacian;
    changeSum += Math.abs(value - (previousLuma[index] ?? 0));
  }
  const count = Math.max(1, luma.length - 2 * width);
  const mean = sum / count;
  const contrast = Math.sqrt(Math.max(0, squareSum / count - mean * mean)) + NOISE_FLOOR;
  // Full marks for a mean luma of 75 to 195, falling to almost none at black and at white.
  const exposure = clamp(Math.min(mean / 75, (255 - mean) / 60), 0.05, 1);
  return {
    quality: (exposure * Math.sqrt(laplacianSquareSum / count)) / contrast,
    change: changeSum / count,
  };
}

function selectFrames(source: MediaSource, range: TimeRange): FrameSelection {
  const keyframeTimes = source.keyframeTimesMs.filter(
    (timeMs) => timeMs >= range.startMs && timeMs < range.endMs,
  );
  const gaps = [...keyframeTimes, range.endMs].map(
    (timeMs, index) => timeMs - (keyframeTimes[index - 1] ?? range.startMs),
  );
  const maxGapMs = clamp(
    (range.endMs - range.startMs) * KEYFRAME_GAP.rangeFraction,
    KEYFRAME_GAP.minMs,
    KEYFRAME_GAP.maxMs,
  );
  return Math.max(...gaps) <= maxGapMs
    ? { ...range, keyframesOnly: true }
    : { ...range, framesPerSecond: SCAN_FRAMES_PER_SECOND };
}

export async function scanClip(
  source: MediaSource,
  range: TimeRange,
  { findsRunner, signal }: { findsRunner: boolean; signal: AbortSignal },
): Promise<Moment[]> {
  const detectionIntervalMs = Math.max(
    MIN_DETECTION_INTERVAL_MS,
    (range.endMs - range.startMs) / MAX_DETECTION_COUNT,
  );
  const frames = readFrames(source, {
    ...selectFrames(source, range),
    size: fitSize(source, SCAN_SIDE),
    pixelFormat: "rgb24",
    fastDecode: true,
    signal,
  });

  const samples = [];
  const detectionFrames: Frame[] = [];
  let previousLuma: Uint8Array | undefined;
  for await (const frame of frames) {
    const luma = convertToLuma(frame);
    samples.push({ timeMs: frame.timeMs, ...measurePicture(luma, frame.width, previousLuma ?? luma) });
    previousLuma = luma;
    const previousDetectionMs = detectionFrames.at(-1)?.timeMs ?? -Infinity;
    if (findsRunner && frame.timeMs - previousDetectionMs >= detectionIntervalMs) detectionFrames.push(frame);
  }

  const detections = await Promise.all(
    detectionFrames.map(async (frame) => ({
      timeMs: frame.timeMs,
      people: await detectPeople(frame, signal),
    })),
  );
  const countPeopleNear = (timeMs: number) =>
    detections.toSorted(
      (first, second) => Math.abs(first.timeMs - timeMs) - Math.abs(second.timeMs - timeMs),
    )[0]?.people.length ?? 0;

  // The smaller of the changes before and after a sample, so that one jolt does not count as movement.
  const changes = samples.map((sample, index, all) => {
    const changeAfter = all[index + 1]?.change ?? sample.change;
    return index === 0 ? changeAfter : Math.min(sample.change, changeAfter);
  });
  const bestQuality = Math.max(Number.EPSILON, ...samples.map((sample) => sample.quality));
  const largestChange = Math.max(0, ...changes) + NOISE_FLOOR;
  return samples.map(({ timeMs, quality }, index) => ({
    timeMs,
    quality: Math.min(1, quality / (FULL_QUALITY_FRACTION * bestQuality)),
    movement: (changes[index] ?? 0) / largestChange,
    hasRunner: countPeopleNear(timeMs) > 0,
  }));
}
