// Finds the Web Shooter gesture in a person's poses: an arm held out in one direction.
import { clamp, type Point, type Rectangle } from "@kilosnap/core/math";
import type { Pose } from "../models/pose-landmarker";
import { getStature, measureDistance } from "./body";
import { type Hand, listVisibleHands } from "./hands";
import { selectBest } from "./select-best";
import type { PoseTrack } from "./track";

export interface Reach {
  track: PoseTrack;
  /** From the shoulder to the fingertip, in statures. */
  arm: Point;
  /** The consecutive samples in which the arm stays there. */
  heldSamples: PoseTrack;
}

/** How far the fingertip may stray before the gesture is over, in statures. */
const MAX_ARM_DEVIATION = 0.2;
const HANGING_ARM_WEIGHT = 0.02;

function measureArm({ shoulder, fingertip }: Hand, pose: Pose): Point {
  return {
    x: (fingertip.x - shoulder.x) / getStature(pose),
    y: (fingertip.y - shoulder.y) / getStature(pose),
  };
}

/** Matches by position, since the model swaps left and right from frame to frame on a body seen side-on. */
export function findReachingHand(pose: Pose, arm: Point, area: Rectangle): Hand | undefined {
  const getDeviation = (hand: Hand) => measureDistance(measureArm(hand, pose), arm);
  const hands = listVisibleHands(pose, area).filter((hand) => getDeviation(hand) <= MAX_ARM_DEVIATION);
  return selectBest(hands, (hand) => -getDeviation(hand));
}

function listReaches(track: PoseTrack, area: Rectangle): Reach[] {
  return track.flatMap(({ pose }, index) =>
    listVisibleHands(pose, area).map((hand) => {
      const arm = measureArm(hand, pose);
      const matches = track.map((sample) => findReachingHand(sample.pose, arm, area) !== undefined);
      // One missed sample between two matches is a tracking error, not the end of the gesture.
      const isHeld = matches.map((isMatch, at) => isMatch || Boolean(matches[at - 1] && matches[at + 1]));
      const endIndex = [...isHeld, false].indexOf(false, index);
      return { track, arm, heldSamples: track.slice(isHeld.lastIndexOf(false, index) + 1, endIndex) };
    }),
  );
}

function scoreReach({ arm, heldSamples }: Reach): number {
  const length = Math.hypot(arm.x, arm.y);
  const elevationWeight = clamp(1 - arm.y / length, HANGING_ARM_WEIGHT, 1);
  return length ** 2 * elevationWeight * Math.sqrt(heldSamples.length);
}

/** The straightest raised arm that is held the longest; `undefined` when no hand is ever in view. */
export function findLongestReach(tracks: readonly PoseTrack[], area: Rectangle): Reach | undefined {
  return selectBest(
    tracks.flatMap((track) => listReaches(track, area)),
    scoreReach,
  );
}
