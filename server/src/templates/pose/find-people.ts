// The sparse search that every pose template starts with.
import { JobError } from "../../jobs/job-error";
import { getMeanConfidence, type PoseModelVariant } from "../../vision/models/pose-landmarker";
import type { PoseSample, PoseTrack } from "../../vision/pose/track";
import { refineTrack, trackPeople } from "../../vision/pose/track-people";
import type { ClipContext } from "../template";
import { getTrimRange, type TimeRange } from "../trim";

/** One pose of one person. */
export interface Moment {
  track: PoseTrack;
  sample: PoseSample;
}

/** A track needs one pose this clear, which scenery that merely resembles a body does not give. */
const MIN_PEAK_CONFIDENCE = 0.56;
const DENSE_FRAMES_PER_SECOND = 15;

/** Resolves to the tracks within the clip's trims. Throws `no_person_found` when there are none. */
export async function findPeople(context: ClipContext, framesPerSecond: number): Promise<PoseTrack[]> {
  const { source, signal } = context;
  const tracks = await trackPeople({ source, signal, framesPerSecond, ...getTrimRange(context) });
  const people = tracks.filter((track) =>
    track.some(({ pose }) => getMeanConfidence(pose) >= MIN_PEAK_CONFIDENCE),
  );
  if (people.length === 0) throw new JobError("no_person_found", "no pose is found in the clip");
  return people;
}

/** The time that `samples` span, widened by `marginMs` at each end but kept within the clip's trims. */
export function getSampleRange(context: ClipContext, samples: PoseTrack, marginMs: number): TimeRange {
  const { startMs, endMs } = getTrimRange(context);
  const timesMs = samples.map((sample) => sample.timeMs);
  return {
    startMs: Math.max(startMs, Math.min(...timesMs) - marginMs),
    endMs: Math.min(endMs, Math.max(...timesMs) + marginMs),
  };
}

/** Dense poses within `marginMs` of `sample`. */
export function refineMoment(
  context: ClipContext,
  { track, sample }: Moment,
  { marginMs, variant }: { marginMs: number; variant: PoseModelVariant },
): Promise<PoseTrack> {
  const { source, signal } = context;
  const range = getSampleRange(context, [sample], marginMs);
  return refineTrack(track, { source, signal, variant, framesPerSecond: DENSE_FRAMES_PER_SECOND, ...range });
}
