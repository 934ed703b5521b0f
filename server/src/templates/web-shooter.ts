// Web Shooter: a backward move with one arm held out plays in reverse, so a web seems to pull the runner along.
import { MIN_STATS_SCENE_MS } from "@kilosnap/core/reels/scene-lengths";
import { JobError } from "../jobs/job-error";
import type { SceneTiming } from "../render/plan";
import { convertToFrames, FRAME_DURATION_MS } from "../render/timing";
import { getFrameArea, getHipCenter, getStature, lerpPoint } from "../vision/pose/body";
import { findLongestReach, findReachingHand, type Reach } from "../vision/pose/reach";
import { refineTrack } from "../vision/pose/track-people";
import { findPeople, getSampleRange } from "./pose/find-people";
import { createFollowingScene, followTrack } from "./pose/follow-track";
import { getPlayedRange } from "./pose/played-range";
import { getPointAlong } from "./pose/web";
import { createWebLineLayers } from "./pose/web-line-layer";
import { addClosingStats } from "./stats-layer";
import type { ClipContext, ClipPlanner } from "./template";
import type { TimeRange } from "./trim";

const SEARCH_FRAMES_PER_SECOND = 2.5;
const HAND_FRAMES_PER_SECOND = 10;
/** An untrimmed clip plays from this long before the gesture to this long after it. */
const GESTURE_MARGIN_MS = 1200;
const MAX_UNTRIMMED_DURATION_MS = 6000;
const ANCHOR_DISTANCE_STATURES = 6;
/** The crop is centred this far from the hips towards the hand, to leave room for the web. */
const CROP_LEAD_FRACTION = 0.4;

async function trackHand(context: ClipContext, { track, arm, heldSamples }: Reach, playedRange: TimeRange) {
  const { source, signal } = context;
  const { startMs, endMs } = getSampleRange(context, heldSamples, 1000 / SEARCH_FRAMES_PER_SECOND);
  const samples = await refineTrack(track, {
    source,
    signal,
    variant: "lite",
    framesPerSecond: HAND_FRAMES_PER_SECOND,
    startMs: Math.max(startMs, playedRange.startMs),
    endMs,
  });
  return samples.flatMap(({ timeMs, pose }) => {
    const hand = findReachingHand(pose, arm, getFrameArea(source));
    return hand ? { ...hand.fingertip, timeMs, pose } : [];
  });
}

/** `range` from its last frame to its first. With stats, the end is a scene of its own to carry them. */
function listReversedTimings({ startMs, endMs }: TimeRange, hasStats: boolean): SceneTiming[] {
  const lastFrameMs = startMs + (convertToFrames(endMs - startMs) - 1) * FRAME_DURATION_MS;
  const statsFromMs = startMs + MIN_STATS_SCENE_MS;
  if (!hasStats || lastFrameMs - statsFromMs < FRAME_DURATION_MS) {
    return [{ type: "play", startMs: lastFrameMs, endMs: startMs }];
  }
  return [
    { type: "play", startMs: lastFrameMs, endMs: statsFromMs },
    { type: "play", startMs: statsFromMs, endMs: startMs },
  ];
}

export const planWebShooterClip: ClipPlanner = async (context) => {
  const { source, request } = context;
  const reach = findLongestReach(await findPeople(context, SEARCH_FRAMES_PER_SECOND), getFrameArea(source));
  if (!reach) throw new JobError("no_person_found", "no pose has a hand in view");

  const { startMs, endMs } = getSampleRange(context, reach.heldSamples, GESTURE_MARGIN_MS);
  const range = getPlayedRange(context, {
    startMs: Math.max(startMs, endMs - MAX_UNTRIMMED_DURATION_MS),
    endMs,
  });
  const fingertips = await trackHand(context, reach, range);
  const shot = fingertips.at(-1);
  if (!shot) throw new JobError("no_person_found", "the outstretched hand cannot be tracked");

  const armAngle = Math.atan2(reach.arm.y, reach.arm.x);
  const anchor = getPointAlong(shot, armAngle, ANCHOR_DISTANCE_STATURES * getStature(shot.pose));
  const cropCenter = lerpPoint(getHipCenter(shot.pose), shot, CROP_LEAD_FRACTION);
  const cropPath = followTrack(source, reach.track, { timeMs: shot.timeMs, x: cropCenter.x });

  const scenes = listReversedTimings(range, request.overlay !== undefined).map((timing) => {
    const scene = createFollowingScene(source, timing, cropPath);
    return {
      ...scene,
      layers: createWebLineLayers(source, scene, { fingertips, anchor, shotTimeMs: shot.timeMs }),
    };
  });
  return { scenes: await addClosingStats(scenes, context) };
};
