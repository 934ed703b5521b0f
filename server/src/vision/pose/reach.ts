// Finds the Web Shooter gesture in a person's poses: an arm held out in one direction.
import { clamp, getDistance, type Point, type Rectangle } from "@kilosnap/core/math";
import type { Pose } from "../models/pose-landmarker";
import { getHipCenter, getStature } from "./body";
import { type Hand, listVisibleHands } from "./hands";
import { selectBest } from "./select-best";
import type { PoseSample, PoseTrack } from "./track";

export interface Reach {
  track: PoseTrack;
  /** From the shoulder to the fingertip, in statures. */
  arm: Point;
  /** The consecutive samples in which the arm stays there. */
  heldSamples: PoseTrack;
}

export interface HandSample extends PoseSample {
  fingertip: Point;
}

/** How far the fingertip may stray before the gesture is over, in statures. */
const MAX_ARM_DEVIATION = 0.2;
/** How far a hand may move against the hips between two dense samples, in statures. */
const MAX_HAND_STEP = 0.35;
const HANGING_ARM_WEIGHT = 0.02;

function measureOffset(from: Point, to: Point, pose: Pose): Point {
  return { x: (to.x - from.x) / getStature(pose), y: (to.y - from.y) / getStature(pose) };
}

function measureArm({ shoulder, fingertip }: Hand, pose: Pose): Point {
  return measureOffset(shoulder, fingertip, pose);
}

/** Matches by position, since the model swaps left and right from frame to frame on a body seen side-on. */
function findReachingHand(pose: Pose, arm: Point, area: Rectangle): Hand | undefined {
  const getDeviation = (hand: Hand) => getDistance(measureArm(hand, pose), arm);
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

function findSameHand(pose: Pose, known: HandSample, area: Rectangle): Hand | undefined {
  const knownOffset = measureOffset(getHipCenter(known.pose), known.fingertip, known.pose);
  const getStep = ({ fingertip }: Hand) =>
    getDistance(measureOffset(getHipCenter(pose), fingertip, pose), knownOffset);
  const hands = listVisibleHands(pose, area).filter((hand) => getStep(hand) <= MAX_HAND_STEP);
  return selectBest(hands, (hand) => -getStep(hand));
}

/** Finds the last sample in which a hand reaches along `arm`, and follows that hand back to the first. */
export function followHandBackwards(samples: PoseTrack, arm: Point, area: Rectangle): HandSample[] {
  const handSamples: HandSample[] = [];
  for (const sample of samples.toReversed()) {
    const [known] = handSamples;
    const hand = known ? findSameHand(sample.pose, known, area) : findReachingHand(sample.pose, arm, area);
    if (hand) handSamples.unshift({ ...sample, fingertip: hand.fingertip });
  }
  return handSamples;
}
