// Web Shooter: a backward move with one arm held out plays in reverse, so a web seems to pull the runner along.
import { JobError } from "../jobs/job-error";
import { getFrameArea, getHipCenter, getStature, lerpPoint } from "../vision/pose/body";
import { findLongestReach, followHandBackwards } from "../vision/pose/reach";
import { refineTrack } from "../vision/pose/track-people";
import { findPeople, getSampleRange } from "./pose/find-people";
import { createFollowingScene, followTrack, getFaceArea } from "./pose/follow-track";
import { getPlayedRange } from "./pose/played-range";
import { listReversedTimings } from "./pose/reversed-timings";
import { getPointAlong } from "./pose/web";
import { createWebLineLayers } from "./pose/web-line-layer";
import { addClosingStats } from "./stats-layer";
import type { ClipPlanner } from "./template";

const SEARCH_FRAMES_PER_SECOND = 2;
const HAND_FRAMES_PER_SECOND = 10;
/** An untrimmed clip plays from this long after the gesture to this long before it. */
const GESTURE_MARGIN_MS = 1200;
const MAX_UNTRIMMED_DURATION_MS = 5000;
const ANCHOR_DISTANCE_STATURES = 6;
/** The crop is centred this far from the hips towards the hand, to leave room for the web. */
const CROP_LEAD_FRACTION = 0.45;

export const planWebShooterClip: ClipPlanner = async (context) => {
  const { source, request, signal } = context;
  const reach = findLongestReach(await findPeople(context, SEARCH_FRAMES_PER_SECOND), getFrameArea(source));
  if (!reach) throw new JobError("no_person_found", "no pose has a hand in view");

  const gesture = getSampleRange(context, reach.heldSamples, GESTURE_MARGIN_MS);
  const earliestStartMs = gesture.endMs - MAX_UNTRIMMED_DURATION_MS;
  const range = getPlayedRange(context, { ...gesture, startMs: Math.max(gesture.startMs, earliestStartMs) });
  const samples = await refineTrack(reach.track, {
    source,
    signal,
    variant: "lite",
    framesPerSecond: HAND_FRAMES_PER_SECOND,
    startMs: Math.max(gesture.startMs, range.startMs),
    endMs: getSampleRange(context, reach.heldSamples, 1000 / SEARCH_FRAMES_PER_SECOND).endMs,
  });
  const handSamples = followHandBackwards(samples, reach.arm, getFrameArea(source));
  const shot = handSamples.at(-1);
  if (!shot || handSamples.length < 2) throw new JobError("no_person_found", "the hand cannot be tracked");

  const armAngle = Math.atan2(reach.arm.y, reach.arm.x);
  const anchor = getPointAlong(shot.fingertip, armAngle, ANCHOR_DISTANCE_STATURES * getStature(shot.pose));
  const cropCenter = lerpPoint(getHipCenter(shot.pose), shot.fingertip, CROP_LEAD_FRACTION);
  const cropPath = followTrack(source, reach.track, { timeMs: shot.timeMs, x: cropCenter.x });

  const scenes = listReversedTimings(range, request.overlay !== undefined).map((timing) => {
    const scene = createFollowingScene(source, timing, cropPath);
    return {
      ...scene,
      subjectAreas: [getFaceArea(source, reach.track, range.startMs)],
      layers: createWebLineLayers(source, scene, { handSamples, anchor, shotTimeMs: shot.timeMs }),
    };
  });
  return { scenes: await addClosingStats(scenes, context) };
};
