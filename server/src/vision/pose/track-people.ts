// Pose tracking of a clip: a sparse search for everyone, then a dense pass over one person's key moment.
import pMap from "p-map";
import { fitSize, type Frame, type FrameSelection, readFrames } from "../../render/frames";
import type { MediaSource } from "../../render/probe";
import type { PoseModelVariant } from "../models/pose-landmarker";
import { createTaskRunner, VISION_THREAD_COUNT } from "../pool";
import { lerpPoint, scalePose, scaleRegion } from "./body";
import type fitPose from "./fit-pose.task";
import type searchPoses from "./search-poses.task";
import { findInterval, linkTracks, type PoseTrack } from "./track";

const ANALYSIS_MAX_SIDE = 960;
/** Each batch starts with the detectors, so this is also how soon a second person is noticed. */
const SEARCH_BATCH_SIZE = 5;

const runSearchPoses = createTaskRunner<typeof searchPoses>(
  new URL("./search-poses.task.ts", import.meta.url),
);
const runFitPose = createTaskRunner<typeof fitPose>(new URL("./fit-pose.task.ts", import.meta.url));

interface TrackingOptions extends FrameSelection {
  source: MediaSource;
  signal: AbortSignal;
}

/** Runs `analyse` on batches of frames in parallel. Only one batch per thread is held in memory. */
async function analyseFrames<Result>(
  { source, ...options }: TrackingOptions,
  batchSize: number,
  analyse: (frames: Frame[], sourceScale: number) => Promise<Result[]>,
): Promise<Result[]> {
  const size = fitSize(source, ANALYSIS_MAX_SIDE);
  const fastDecode = size.width <= source.width / 2;
  async function* readBatches(): AsyncGenerator<Frame[]> {
    const batch: Frame[] = [];
    for await (const frame of readFrames(source, { ...options, size, pixelFormat: "rgb24", fastDecode })) {
      if (batch.push(frame) === batchSize) yield batch.splice(0);
    }
    if (batch.length > 0) yield batch;
  }

  const batchResults = await pMap(readBatches(), (frames) => analyse(frames, source.width / size.width), {
    concurrency: VISION_THREAD_COUNT,
  });
  return batchResults.flat();
}

/** Resolves to one track per person and appearance. */
export async function trackPeople(options: TrackingOptions): Promise<PoseTrack[]> {
  const samplesByFrame = await analyseFrames(options, SEARCH_BATCH_SIZE, async (frames, sourceScale) => {
    const posesByFrame = await runSearchPoses(frames, options.signal);
    return frames.map(({ timeMs }, index) =>
      (posesByFrame[index] ?? []).map((pose) => ({ timeMs, pose: scalePose(pose, sourceScale) })),
    );
  });
  return linkTracks(samplesByFrame);
}

/** Poses of the person of `track` in the selected frames. A frame in which the person is lost is left out. */
export function refineTrack(
  track: PoseTrack,
  { variant, ...options }: TrackingOptions & { variant: PoseModelVariant },
): Promise<PoseTrack> {
  async function fitFrame(image: Frame, sourceScale: number) {
    const { previous, next, fraction } = findInterval(track, image.timeMs);
    const center = lerpPoint(previous.pose.region.center, next.pose.region.center, fraction);
    const nearest = fraction < 0.5 ? previous : next;
    const region = scaleRegion({ ...nearest.pose.region, center }, 1 / sourceScale);
    const pose = await runFitPose({ image, region, variant }, options.signal);
    return pose ? [{ timeMs: image.timeMs, pose: scalePose(pose, sourceScale) }] : [];
  }

  return analyseFrames(options, 1, async ([image], sourceScale) =>
    image ? fitFrame(image, sourceScale) : [],
  );
}
