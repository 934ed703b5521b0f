// Pose tracking of a clip: a sparse search for everyone, then a dense pass over one person's key moment.
import pMap from "p-map";
import { fitSize, type Frame, type FrameSelection, readFrames } from "../../render/frames";
import type { MediaSource } from "../../render/probe";
import type { Pose, PoseModelVariant } from "../models/pose-landmarker";
import { VISION_THREAD_COUNT } from "../pool";
import { lerpPoint, scalePose, scaleRegion } from "./body";
import { runFitPose, SEARCH_VARIANT, searchPoses } from "./search-poses";
import { findInterval, linkTracks, type PoseSample, type PoseTrack } from "./track";

const ANALYSIS_MAX_SIDE = 960;
/** Every so many frames the search starts anew. It then notices a second person, and waits for no earlier frame. */
const SEARCH_RESTART_INTERVAL = 5;
const MAX_PENDING_FRAME_COUNT = SEARCH_RESTART_INTERVAL * VISION_THREAD_COUNT;

interface TrackingOptions extends FrameSelection {
  source: MediaSource;
  signal: AbortSignal;
}

/** Calls `analyse` on each frame, in order, as soon as it is decoded. */
function analyseFrames(
  { source, ...options }: TrackingOptions,
  analyse: (frame: Frame, index: number) => Promise<Pose[]>,
): Promise<PoseSample[][]> {
  const size = fitSize(source, ANALYSIS_MAX_SIDE);
  const fastDecode = size.width <= source.width / 2;
  const toSamples = async (frame: Frame, index: number) =>
    (await analyse(frame, index)).map((pose) => ({
      timeMs: frame.timeMs,
      pose: scalePose(pose, source.width / size.width),
    }));
  const frames = readFrames(source, { ...options, size, pixelFormat: "rgb24", fastDecode });
  return pMap(frames, toSamples, { concurrency: MAX_PENDING_FRAME_COUNT });
}

/** Resolves to one track per person and appearance. */
export async function trackPeople(options: TrackingOptions): Promise<PoseTrack[]> {
  let latestPoses = Promise.resolve<Pose[]>([]);
  const samplesByFrame = await analyseFrames(options, (frame, index) => {
    latestPoses =
      index % SEARCH_RESTART_INTERVAL === 0
        ? searchPoses(frame, undefined, options.signal)
        : latestPoses.then((poses) => searchPoses(frame, poses, options.signal));
    return latestPoses;
  });
  return linkTracks(samplesByFrame);
}

/** Poses of the person of `track` in the selected frames. A frame in which the person is lost is left out. */
export async function refineTrack(
  track: PoseTrack,
  { variant, ...options }: TrackingOptions & { variant: PoseModelVariant },
): Promise<PoseTrack> {
  const samplesByFrame = await analyseFrames(options, async (image) => {
    const { previous, next, fraction } = findInterval(track, image.timeMs);
    const imageScale = image.width / options.source.width;
    // The search has already fitted this frame with the same model.
    if (variant === SEARCH_VARIANT && previous.timeMs === image.timeMs)
      return [scalePose(previous.pose, imageScale)];

    const center = lerpPoint(previous.pose.region.center, next.pose.region.center, fraction);
    const nearest = fraction < 0.5 ? previous : next;
    const region = scaleRegion({ ...nearest.pose.region, center }, imageScale);
    const pose = await runFitPose({ image, region, variant }, options.signal);
    return pose ? [pose] : [];
  });
  return samplesByFrame.flat();
}
