// Links moving blobs of like size and colour into candidate flights, each along one ballistic trajectory.
import { getDistance, type Point, type Size } from "@kilosnap/core/math";
import type { MovingBlob } from "./moving-blobs";
import type { ScannedFrame } from "./scan";
import { getRelativeTransform, type Similarity, transformPoint } from "./similarity";
import { fitTrajectory, type Observation, predictObservation, type Trajectory } from "./trajectory";

/** A blob with its position in the flight's stabilised coordinates. */
export interface Detection extends Observation {
  frameIndex: number;
  blob: MovingBlob;
}

export interface Flight {
  /** The camera pose of the frame whose pixels are the stabilised coordinates. */
  camera: Similarity;
  /** In ascending time. */
  detections: Detection[];
  trajectory: Trajectory;
}

const MAX_FLIGHT_FRAME_COUNT = 90;
/** Frames in which the shoe should be in the picture but is hidden, or merged with a person. */
const MAX_MISSED_FRAME_COUNT = 9;
const MAX_SEED_CLUTTER = 0.6;
const MIN_SEED_STEP_PIXELS = 2;
/** Further seeds on the same blobs would only grow the same flight again. */
const MAX_FLIGHTS_PER_BLOB = 4;
const MIN_DETECTION_COUNT = 5;
const COLOUR_TOLERANCE = 85;
const AREA_RATIO_TOLERANCE = 3.5;
// Distances are in lengths of the tracked object.
const MAX_STEP = 2.5;
const SEARCH_RADIUS = 0.5;
const SEARCH_RADIUS_PER_FRAME = 0.1;
const MAX_RESIDUAL = 0.45;

export function isInsideFrame(point: Point, size: Size, margin: number): boolean {
  return (
    point.x >= margin &&
    point.y >= margin &&
    point.x <= size.width - margin &&
    point.y <= size.height - margin
  );
}

/** In object lengths. */
export function getResidual(trajectory: Trajectory, observation: Observation): number {
  const predicted = predictObservation(trajectory, observation.timeMs);
  return getDistance(predicted, observation) / predicted.length;
}

/** 0 for identical blobs; above 1 they are not the same object. */
export function getDissimilarity(first: MovingBlob, second: MovingBlob): number {
  const red = first.colour[0] - second.colour[0];
  const green = first.colour[1] - second.colour[1];
  const blue = first.colour[2] - second.colour[2];
  return Math.max(
    Math.sqrt(red * red + green * green + blue * blue) / COLOUR_TOLERANCE,
    Math.abs(Math.log(first.area / second.area)) / Math.log(AREA_RATIO_TOLERANCE),
  );
}

function createDetection(
  frame: ScannedFrame,
  frameIndex: number,
  blob: MovingBlob,
  camera: Similarity,
): Detection {
  const { x, y } = transformPoint(getRelativeTransform(frame.camera, camera), blob);
  return { x, y, timeMs: frame.timeMs, length: blob.length, frameIndex, blob };
}

function findBestBlob(
  frame: ScannedFrame,
  center: Point,
  radius: number,
  examples: readonly Detection[],
): MovingBlob | undefined {
  let best: { blob: MovingBlob; cost: number } | undefined;
  for (const blob of frame.blobs) {
    const distance = getDistance(blob, center) / radius;
    if (distance > 1) continue;
    const dissimilarity = Math.min(...examples.map((example) => getDissimilarity(example.blob, blob)));
    const cost = distance + dissimilarity;
    if (dissimilarity <= 1 && cost < (best?.cost ?? Infinity)) best = { blob, cost };
  }
  return best?.blob;
}

/** Adds detections in one direction of time, refitting after each. Frames out of view are not misses. */
function extendFlight(initial: Flight, frames: readonly ScannedFrame[], size: Size, step: 1 | -1): Flight {
  let flight = initial;
  const getEndIndex = (direction: number) => flight.detections.at(direction > 0 ? -1 : 0)?.frameIndex ?? 0;
  let missedCount = 0;
  for (let frameIndex = getEndIndex(step) + step; ; frameIndex += step) {
    const { camera, detections, trajectory } = flight;
    const frame = frames[frameIndex];
    const isLost = missedCount > Math.min(MAX_MISSED_FRAME_COUNT, 2 * (detections.length - 2));
    if (!frame || isLost || Math.abs(frameIndex - getEndIndex(-step)) > MAX_FLIGHT_FRAME_COUNT) return flight;

    const predicted = predictObservation(trajectory, frame.timeMs);
    const center = transformPoint(getRelativeTransform(camera, frame.camera), predicted);
    const gapFrameCount = Math.abs(frameIndex - getEndIndex(step));
    const radius = predicted.length * (SEARCH_RADIUS + SEARCH_RADIUS_PER_FRAME * gapFrameCount);
    const blob = findBestBlob(
      frame,
      center,
      radius,
      step > 0 ? detections.slice(-4) : detections.slice(0, 4),
    );
    if (blob) {
      const detection = createDetection(frame, frameIndex, blob, camera);
      const extended = step > 0 ? [...detections, detection] : [detection, ...detections];
      const refitted = fitTrajectory(extended, trajectory);
      if (getResidual(refitted, detection) <= MAX_RESIDUAL) {
        flight = { camera, detections: extended, trajectory: refitted };
        missedCount = 0;
        continue;
      }
    }
    // Only a shoe that leaves through the top edge comes back.
    const isAboveFrame = center.y < predicted.length / 2 && center.x > 0 && center.x < size.width;
    if (!isAboveFrame || detections.length < MIN_DETECTION_COUNT) missedCount++;
  }
}

/** A lone match beyond a gap is usually chance, so a flight starts with a run of near-consecutive frames. */
function dropLeadingOutliers(detections: readonly Detection[]): Detection[] {
  const startIndex = detections.findIndex(({ frameIndex }, index) => {
    const third = detections[index + 2];
    return third !== undefined && Math.abs(third.frameIndex - frameIndex) <= 3;
  });
  return startIndex < 0 ? [] : detections.slice(startIndex);
}

function growFlight(seed: Flight, frames: readonly ScannedFrame[], size: Size): Flight | undefined {
  let flight = seed;
  // The second forward pass can cross a gap that the first, with fewer detections, could not.
  for (const step of [1, -1, 1] as const) flight = extendFlight(flight, frames, size, step);
  const { camera, trajectory } = flight;
  const inliers = flight.detections.filter((detection) => getResidual(trajectory, detection) <= MAX_RESIDUAL);
  const detections = dropLeadingOutliers(dropLeadingOutliers(inliers).reverse()).reverse();
  if (detections.length < MIN_DETECTION_COUNT) return undefined;
  return { camera, detections, trajectory: fitTrajectory(detections) };
}

/** Pairs each isolated blob of a frame with its best match in the next frame. */
function listSeeds(frame: ScannedFrame, frameIndex: number, nextFrame: ScannedFrame): Flight[] {
  const { camera } = frame;
  return frame.blobs.flatMap((blob) => {
    if (blob.clutter > MAX_SEED_CLUTTER) return [];
    const first = createDetection(frame, frameIndex, blob, camera);
    const nextBlob = findBestBlob(nextFrame, blob, MAX_STEP * blob.length, [first]);
    if (!nextBlob) return [];
    const second = createDetection(nextFrame, frameIndex + 1, nextBlob, camera);
    if (getDistance(first, second) < MIN_SEED_STEP_PIXELS) return [];
    return [{ camera, detections: [first, second], trajectory: fitTrajectory([first, second]) }];
  });
}

/** Yields every chain of blobs that fits a trajectory, whether or not it is a throw. */
export function* findCandidateFlights(frames: readonly ScannedFrame[], size: Size): Generator<Flight> {
  const flightCounts = new Map<MovingBlob, number>();
  for (const [frameIndex, frame] of frames.entries()) {
    const nextFrame = frames[frameIndex + 1];
    if (!nextFrame) return;
    for (const seed of listSeeds(frame, frameIndex, nextFrame)) {
      if (seed.detections.every(({ blob }) => (flightCounts.get(blob) ?? 0) >= MAX_FLIGHTS_PER_BLOB))
        continue;
      const flight = growFlight(seed, frames, size);
      if (!flight) continue;
      for (const { blob } of flight.detections) flightCounts.set(blob, (flightCounts.get(blob) ?? 0) + 1);
      yield flight;
    }
  }
}
