// Turns a fitted flight into an expected position for each frame, in the pixels of the second pass.
import type { Point } from "@kilosnap/core/math";
import type { Flight } from "./flight-search";
import type { ScannedFrame } from "./scan";
import { getRelativeTransform, type Similarity, transformPoint } from "./similarity";
import { type Observation, predictObservation } from "./trajectory";

export interface PathPoint extends Observation {
  /** Maps the frame's pixels to stabilised coordinates. */
  camera: Similarity;
  stabilised: Point;
  /** The clutter of the blob that the first pass found in this frame; undefined when it found none. */
  clutter?: number;
}

/** The first pass loses the shoe next to the hand and near the ground, so the path extends past both ends. */
const MARGIN_FRAME_COUNT = 14;

/** `scale` is the ratio of second-pass pixels to first-pass pixels. */
export function buildFlightPath(flight: Flight, frames: readonly ScannedFrame[], scale: number): PathPoint[] {
  const { detections } = flight;
  const firstIndex = Math.max(0, (detections[0]?.frameIndex ?? 0) - MARGIN_FRAME_COUNT);
  const lastIndex = (detections.at(-1)?.frameIndex ?? 0) + MARGIN_FRAME_COUNT;
  const scalePoint = ({ x, y }: Point) => ({ x: x * scale, y: y * scale });
  return frames.slice(firstIndex, lastIndex + 1).map(({ timeMs, camera }) => {
    const predicted = predictObservation(flight.trajectory, timeMs);
    const toStabilised = getRelativeTransform(camera, flight.camera);
    return {
      ...scalePoint(transformPoint(getRelativeTransform(flight.camera, camera), predicted)),
      timeMs,
      length: predicted.length * scale,
      camera: { ...toStabilised, ...scalePoint(toStabilised) },
      stabilised: scalePoint(predicted),
      clutter: detections.find((detection) => detection.timeMs === timeMs)?.blob.clutter,
    };
  });
}
