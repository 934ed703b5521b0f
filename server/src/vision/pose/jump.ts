// Finds jumps in a person's poses: the hips and both feet rise, then come down again.
import type { Pose } from "../models/pose-landmarker";
import { getHipCenter, getStature } from "./body";
import type { PoseSample, PoseTrack } from "./track";

export interface Jump {
  track: PoseTrack;
  /** The highest sample of the jump. */
  apex: PoseSample;
  /** How far the hips rise, in statures. */
  hipRise: number;
}

/** Take-off and landing lie within this time of the apex. */
const HALF_JUMP_MS = 850;
/** In statures. A runner's hips bob by about 0.05. */
const MIN_HIP_RISE = 0.085;
const MIN_FOOT_RISE = 0.05;

function getHipY(pose: Pose): number {
  return getHipCenter(pose).y;
}

function getLowestFootY({ left, right }: Pose): number {
  return Math.max(left.ankle.y, left.toe.y, right.ankle.y, right.toe.y);
}

/** The lesser of the rise before `apex` and the fall after it, in statures; -Infinity at an end of the track. */
function measureRise(track: PoseTrack, apex: PoseSample, getY: (pose: Pose) => number): number {
  const getLowestY = (direction: 1 | -1) => {
    const samples = track.filter(({ timeMs }) => {
      const offsetMs = direction * (timeMs - apex.timeMs);
      return offsetMs > 0 && offsetMs <= HALF_JUMP_MS;
    });
    return Math.max(...samples.map(({ pose }) => getY(pose)));
  };
  return (Math.min(getLowestY(-1), getLowestY(1)) - getY(apex.pose)) / getStature(apex.pose);
}

export function findJumps(track: PoseTrack): Jump[] {
  return track.flatMap((apex, index) => {
    const neighbours = track.slice(Math.max(0, index - 1), index + 2);
    const hipRise = measureRise(track, apex, getHipY);
    const isJump =
      neighbours.every(({ pose }) => getHipY(pose) >= getHipY(apex.pose)) &&
      hipRise >= MIN_HIP_RISE &&
      measureRise(track, apex, getLowestFootY) >= MIN_FOOT_RISE;
    return isJump ? { track, apex, hipRise } : [];
  });
}
