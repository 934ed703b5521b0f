// Measures how much a candidate flight looks like a thrown object. Distances are in lengths of that object.
import { getDistance } from "@kilosnap/core/math";
import { type Flight, getDissimilarity, getResidual } from "./flight-search";
import { getQuantile } from "./quantile";
import { getGravity, predictObservation } from "./trajectory";

export interface FlightMeasures {
  /** The length of the detected path, each step discounted for residual and change of look, plus `freeTravel`. */
  evidence: number;
  /** The part of that length with nothing else moving nearby. */
  freeTravel: number;
  /** The mean of that discount: 1 when every step is on the trajectory and looks like the one before. */
  regularity: number;
  /** Downward acceleration per second squared. */
  gravity: number;
  /** How far the path bends from its chord. */
  sag: number;
  /** The upper quartile of the blobs' areas, in pixels. */
  area: number;
}

const RESIDUAL_TOLERANCE = 0.3;
/** Caps one step, so that a few chance matches far apart do not make a long flight. */
const MAX_COUNTED_STEP = 0.6;
const MAX_STEP_FRAME_COUNT = 2;

export function measureFlight({ detections, trajectory }: Flight): FlightMeasures {
  let travel = 0;
  let freeTravel = 0;
  let qualitySum = 0;
  for (const [index, detection] of detections.entries()) {
    const previous = detections[index - 1];
    if (!previous || detection.frameIndex - previous.frameIndex > MAX_STEP_FRAME_COUNT) continue;
    const predicted = predictObservation(trajectory, detection.timeMs);
    const step = getDistance(predicted, predictObservation(trajectory, previous.timeMs)) / predicted.length;
    const accuracy = Math.max(0, 1 - (getResidual(trajectory, detection) / RESIDUAL_TOLERANCE) ** 2);
    const constancy = Math.max(0, 1 - getDissimilarity(previous.blob, detection.blob) ** 2);
    const countedStep = accuracy * constancy * Math.min(step, MAX_COUNTED_STEP);
    qualitySum += accuracy * constancy;
    travel += countedStep;
    freeTravel += countedStep * Math.max(0, 1 - 2 * detection.blob.clutter);
  }
  const durationS = ((detections.at(-1)?.timeMs ?? 0) - trajectory.originMs) / 1000;
  const gravity = getGravity(trajectory);
  return {
    evidence: travel + freeTravel,
    freeTravel,
    regularity: qualitySum / (detections.length - 1),
    gravity,
    sag: (gravity * durationS ** 2) / 8,
    area: getQuantile(
      detections.map(({ blob }) => blob.area),
      0.75,
    ),
  };
}
