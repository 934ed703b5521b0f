// One person's poses over time.
import { clamp, getDistance } from "@kilosnap/core/math";
import type { Pose } from "../models/pose-landmarker";
import { getHipCenter, getStature } from "./body";

/** `pose` is in pixels of the upright source frame. */
export interface PoseSample {
  timeMs: number;
  pose: Pose;
}

/** In ascending time. */
export type PoseTrack = readonly PoseSample[];

const MAX_GAP_MS = 1100;
/** In statures per second; about 8 m/s. */
const MAX_SPEED = 4.5;
const MAX_VERTICAL_STEP = 0.7;
const MAX_LOG_SCALE_CHANGE = 0.5;

function canFollow(previous: PoseSample, next: PoseSample): boolean {
  const gapMs = next.timeMs - previous.timeMs;
  const stature = getStature(previous.pose);
  const from = getHipCenter(previous.pose);
  const to = getHipCenter(next.pose);
  return (
    gapMs <= MAX_GAP_MS &&
    Math.abs(to.x - from.x) <= (MAX_SPEED * stature * gapMs) / 1000 &&
    Math.abs(to.y - from.y) <= MAX_VERTICAL_STEP * stature &&
    Math.abs(Math.log(getStature(next.pose) / stature)) <= MAX_LOG_SCALE_CHANGE
  );
}

/** Joins the poses of successive frames into one track per person, nearest pairs first. */
export function linkTracks(samplesByFrame: readonly (readonly PoseSample[])[]): PoseTrack[] {
  const tracks: PoseSample[][] = [];
  for (const samples of samplesByFrame) {
    const links = tracks.flatMap((track) =>
      samples.flatMap((sample) => {
        const last = track.at(-1);
        if (!last || !canFollow(last, sample)) return [];
        return {
          track,
          last,
          sample,
          distance: getDistance(getHipCenter(last.pose), getHipCenter(sample.pose)),
        };
      }),
    );

    const unlinked = new Set(samples);
    for (const { track, last, sample } of links.toSorted(
      (first, second) => first.distance - second.distance,
    )) {
      if (track.at(-1) === last && unlinked.delete(sample)) track.push(sample);
    }
    tracks.push(...[...unlinked].map((sample) => [sample]));
  }
  return tracks;
}

/** The samples on either side of `timeMs` and its position between them. Outside `samples`, the nearest end. */
export function findInterval<Sample extends { timeMs: number }>(samples: readonly Sample[], timeMs: number) {
  const previous = samples.findLast((sample) => sample.timeMs <= timeMs) ?? samples[0];
  if (!previous) throw new Error("findInterval: samples is empty");
  const next = samples.find((sample) => sample.timeMs > timeMs) ?? previous;
  const fraction = next === previous ? 0 : (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
  return { previous, next, fraction: clamp(fraction, 0, 1) };
}
