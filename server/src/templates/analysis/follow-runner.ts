// Moves the 9:16 crop of a wider picture so that the runner stays in it.
import { clamp, lerp, type Point, type Size } from "@kilosnap/core/math";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import { getFaceBand } from "@kilosnap/core/reels/stats-placement";
import { fitSize, readFrames } from "../../render/frames";
import { FRAME_CENTER, getCropRectangle } from "../../render/framing";
import type { ScenePlan } from "../../render/plan";
import type { MediaSource } from "../../render/probe";
import { detectPeople, type PersonBox } from "../../vision/people";
import type { TimeRange } from "../trim";

export interface Detection {
  timeMs: number;
  box: PersonBox;
}

export interface Framing extends Pick<ScenePlan, "subjectAreas"> {
  /** The crop centre at a source time. */
  getCenter(timeMs: number): Point;
}

const DETECTION_SIDE = 400;
const DETECTION_INTERVAL_MS = 500;
const MAX_DETECTION_COUNT = 60;
/** Frame widths a second: a runner passing close to the camera. */
const MAX_SPEED = 1.2;
/** Cost of moving one frame width, against a reward of score times height for each detection. */
const TRAVEL_COST = 0.5;
const SMOOTHING_OFFSETS_MS = [-240, -180, -120, -60, 0, 60, 120, 180, 240];
/** A runner who stays within this fraction of the crop's width gets a still frame. */
const STILL_FRACTION = 0.2;
/** How far down a person's box the face is. */
const FACE_FRACTION = 0.1;

/** Whether filling 9:16 cuts off enough of the sides to lose someone. */
export function isCropped(source: Size): boolean {
  return getCropRectangle(source).width < 0.9 * source.width;
}

function getCenterX({ box }: Detection): number {
  return box.x + box.width / 2;
}

/** The chain of detections, in time order, that best follows one prominent person past any others. */
export function selectMainTrack(detections: readonly Detection[]): Detection[] {
  const chains: { track: Detection[]; last: Detection; reward: number }[] = [];
  for (const detection of detections) {
    let best = { track: [] as Detection[], reward: 0 };
    for (const { track, last, reward } of chains) {
      const distance = Math.hypot(getCenterX(detection) - getCenterX(last), detection.box.y - last.box.y);
      const isReachable = distance < (MAX_SPEED * (detection.timeMs - last.timeMs)) / 1000;
      const remainingReward = reward - TRAVEL_COST * distance;
      if (isReachable && remainingReward > best.reward) best = { track, reward: remainingReward };
    }
    const reward = best.reward + detection.box.score * detection.box.height;
    chains.push({ track: [...best.track, detection], last: detection, reward });
  }
  return chains.sort((first, second) => second.reward - first.reward)[0]?.track ?? [];
}

function interpolateX(track: readonly Detection[], timeMs: number): number {
  const before = track.findLast((detection) => detection.timeMs <= timeMs) ?? track[0];
  const after = track.find((detection) => detection.timeMs > timeMs) ?? before;
  if (!before || !after) return FRAME_CENTER.x;
  const fraction = before === after ? 0 : (timeMs - before.timeMs) / (after.timeMs - before.timeMs);
  return lerp(getCenterX(before), getCenterX(after), fraction);
}

async function detectInRange(source: MediaSource, { startMs, endMs }: TimeRange, signal: AbortSignal) {
  const intervalCount = clamp(Math.round((endMs - startMs) / DETECTION_INTERVAL_MS), 1, MAX_DETECTION_COUNT);
  const timesMs = Array.from({ length: intervalCount + 1 }, (_, index) =>
    lerp(startMs, endMs, index / intervalCount),
  );
  const options = {
    timesMs,
    size: fitSize(source, DETECTION_SIDE),
    pixelFormat: "rgb24",
    fastDecode: true,
    signal,
  } as const;
  const frames = [];
  for await (const frame of readFrames(source, options)) frames.push(frame);
  const detections = frames.map(async (frame) =>
    (await detectPeople(frame, signal)).map((box) => ({ timeMs: frame.timeMs, box })),
  );
  return (await Promise.all(detections)).flat();
}

function createCameraPath(source: Size, track: readonly Detection[]): Framing["getCenter"] {
  const left = Math.min(...track.map(getCenterX));
  const right = Math.max(...track.map(getCenterX));
  if ((right - left) * source.width < STILL_FRACTION * getCropRectangle(source).width) {
    return () => ({ ...FRAME_CENTER, x: (left + right) / 2 });
  }
  return (timeMs) => {
    const sum = SMOOTHING_OFFSETS_MS.reduce(
      (total, offsetMs) => total + interpolateX(track, timeMs + offsetMs),
      0,
    );
    return { ...FRAME_CENTER, x: sum / SMOOTHING_OFFSETS_MS.length };
  };
}

/** Frames the runner throughout `range`; the picture's centre when nobody is found. */
export async function followRunner(
  source: MediaSource,
  range: TimeRange,
  signal: AbortSignal,
): Promise<Framing> {
  const track = isCropped(source) ? selectMainTrack(await detectInRange(source, range, signal)) : [];
  const middleBox = track[track.length >> 1]?.box;
  if (!middleBox) return { getCenter: () => FRAME_CENTER };
  return {
    getCenter: createCameraPath(source, track),
    subjectAreas: [getFaceBand((middleBox.y + FACE_FRACTION * middleBox.height) * REEL_FORMAT.height)],
  };
}
