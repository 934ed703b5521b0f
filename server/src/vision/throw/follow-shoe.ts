// The second pass: segments the shoe along the fitted path and extends it to the hand and to the landing.
import { getDistance, type Point, type Size } from "@kilosnap/core/math";
import { buildHistogram, type ColourHistogram, compareHistograms } from "./colour-histogram";
import type { FlightFrame } from "./flight-frames";
import { isInsideFrame } from "./flight-search";
import { type Segment, segmentShoe } from "./matte";
import { getQuantile } from "./quantile";

/** `x` and `y` are the shoe's centre in the frame. */
export interface Sighting extends Point {
  frame: FlightFrame;
  length: number;
  /** Undefined while the shoe is hidden or out of the picture; the centre is then the fitted one. */
  segment?: Segment;
}

interface Appearance {
  colours: ColourHistogram;
  /** The length measured at this resolution, relative to the first pass's estimate. */
  lengthRatio: number;
  /** Area divided by the squared length. */
  fill: number;
}

const NO_OFFSET = { x: 0, y: 0 };
const APPEARANCE_FRAME_COUNT = 10;
const MIN_AREA_RATIO = 0.25;
const MAX_AREA_RATIO = 2.2;
const MIN_COLOUR_SIMILARITY = 0.45;
const MAX_HIDDEN_FRAME_COUNT = 5;
// Distances are in shoe lengths.
const MAX_DEVIATION = 0.5;
/** A shoe that falls this far behind the trajectory per unit of expected travel is no longer in flight. */
const MAX_LAG_RATIO = 0.6;

function toPatchPoint({ point, patch }: FlightFrame, offset: Point): Point {
  return { x: point.x + offset.x - patch.x, y: point.y + offset.y - patch.y };
}

/** Learns from the frames in which nothing else moved near the shoe. */
function learnAppearance(frames: readonly FlightFrame[]): Appearance {
  const detected = frames.filter(({ point }) => point.clutter !== undefined);
  const maxClutter = Math.max(
    0.1,
    getQuantile(
      detected.map(({ point }) => point.clutter ?? 0),
      0.5,
    ),
  );
  const isolated = detected.filter(({ point }) => Math.fround(point.clutter ?? 0) <= maxClutter);
  const stride = Math.ceil(isolated.length / APPEARANCE_FRAME_COUNT);
  const samples = isolated.flatMap((frame, index) => {
    if (index % stride !== 0) return [];
    const { length } = frame.point;
    const segment = segmentShoe(
      { ...frame.getLayers(), length: 1.15 * length },
      toPatchPoint(frame, NO_OFFSET),
    );
    return segment ? [{ segment, length, bins: frame.getLayers().bins, weights: segment.mask }] : [];
  });
  const lengthRatio =
    getQuantile(
      samples.map(({ segment, length }) => segment.length / length),
      0.6,
    ) || 1;
  return {
    colours: buildHistogram(samples),
    lengthRatio,
    fill: getQuantile(
      samples.map(({ segment, length }) => segment.mass / (length * lengthRatio) ** 2),
      0.5,
    ),
  };
}

function findSighting(frame: FlightFrame, size: Size, appearance: Appearance, offset: Point): Sighting {
  const { point, patch } = frame;
  const length = point.length * appearance.lengthRatio;
  const expected = { frame, length, x: point.x + offset.x, y: point.y + offset.y };
  if (!isInsideFrame(expected, size, -length / 4)) return expected;

  const layers = frame.getLayers();
  const segment = segmentShoe({ ...layers, length }, toPatchPoint(frame, offset), appearance.colours);
  if (!segment) return expected;
  const found = { frame, length, x: patch.x + segment.x, y: patch.y + segment.y, segment };
  const areaRatio = segment.mass / (appearance.fill * length ** 2);
  const colours = buildHistogram([{ bins: layers.bins, weights: segment.mask }]);
  const isShoe =
    areaRatio >= MIN_AREA_RATIO &&
    areaRatio <= MAX_AREA_RATIO &&
    getDistance(found, expected) <= MAX_DEVIATION * length &&
    compareHistograms(colours, appearance.colours) >= MIN_COLOUR_SIMILARITY;
  return isShoe ? found : expected;
}

function getOffset({ x, y, frame }: Sighting): Point {
  return { x: x - frame.point.x, y: y - frame.point.y };
}

/** Follows the shoe through `frames`, which lead away from `start`, for as long as it keeps to the path. */
function extendSightings(
  start: Sighting,
  frames: readonly FlightFrame[],
  size: Size,
  appearance: Appearance,
): Sighting[] {
  const sightings: Sighting[] = [];
  let lastSeen = start;
  let hiddenCount = 0;
  for (const frame of frames) {
    const sighting = findSighting(frame, size, appearance, getOffset(lastSeen));
    if (sighting.segment) {
      const lag = getDistance(getOffset(sighting), getOffset(lastSeen));
      const travel = getDistance(frame.point.stabilised, lastSeen.frame.point.stabilised);
      if (lag > MAX_LAG_RATIO * Math.max(travel, sighting.length / 2)) break;
      lastSeen = sighting;
      hiddenCount = 0;
    } else if (isInsideFrame(sighting, size, 0) && ++hiddenCount > MAX_HIDDEN_FRAME_COUNT) {
      break;
    }
    sightings.push(sighting);
  }
  return sightings.slice(0, sightings.indexOf(lastSeen) + 1);
}

/** Returns one sighting per frame of the flight, or none when the second pass cannot confirm the shoe. */
export function followShoe(frames: readonly FlightFrame[], size: Size): Sighting[] {
  const appearance = learnAppearance(frames);
  const isDetected = ({ point }: FlightFrame) => point.clutter !== undefined;
  const sightings = frames
    .slice(frames.findIndex(isDetected), frames.findLastIndex(isDetected) + 1)
    .map((frame) => findSighting(frame, size, appearance, NO_OFFSET));
  const first = sightings.find((sighting) => sighting.segment);
  const last = sightings.findLast((sighting) => sighting.segment);
  if (!first || !last) return [];

  const earlierFrames = frames.slice(0, frames.indexOf(first.frame)).reverse();
  const laterFrames = frames.slice(frames.indexOf(last.frame) + 1);
  return [
    ...extendSightings(first, earlierFrames, size, appearance).reverse(),
    ...sightings.slice(sightings.indexOf(first), sightings.indexOf(last) + 1),
    ...extendSightings(last, laterFrames, size, appearance),
  ];
}
