// Decides which candidate flight, if any, is a thrown object and not a limb, a passer-by, a bird or noise.
import { getDistance, type Point, type Size } from "@kilosnap/core/math";
import { findFlightsByColour } from "./colour-search";
import { type FlightMeasures, measureFlight } from "./flight-measures";
import { findCandidateFlights, type Flight } from "./flight-search";
import type { ScannedFrame } from "./scan";
import { getRelativeTransform, transformPoint } from "./similarity";
import { predictObservation } from "./trajectory";

/** Where the runner tapped the flying shoe, in pixels of `frame`. */
export interface FlightHint extends Point {
  frame: ScannedFrame;
}

/** The minimum of each measure. A shoe falls at about 33 lengths/s², a tennis ball at 150, a person at 6. */
const THROW_MINIMUMS: FlightMeasures = {
  evidence: 6.7,
  freeTravel: 0.5,
  regularity: 0.6,
  gravity: 16,
  sag: 0.25,
  area: 28,
};
/** A tap rules out most other movers, so a shorter, smaller or slow-motion flight is accepted. */
const HINTED_MINIMUMS: FlightMeasures = {
  evidence: 3.5,
  freeTravel: 0.4,
  regularity: 0.5,
  gravity: 1,
  sag: 0.15,
  area: 12,
};
/** Enough to be worth a second search by colour. */
const SHORTLIST_MINIMUMS: FlightMeasures = {
  evidence: 0.8,
  freeTravel: 0.2,
  regularity: 0.4,
  gravity: 8,
  sag: 0,
  area: 16,
};
const SHORTLIST_LENGTH = 5;
const MAX_GRAVITY = 200;
/** In object lengths. */
const HINT_RADIUS = 2;
const HINT_TIME_TOLERANCE_MS = 300;

function passesThroughHint({ camera, detections, trajectory }: Flight, hint: FlightHint): boolean {
  const { timeMs } = hint.frame;
  const predicted = predictObservation(trajectory, timeMs);
  const tapped = transformPoint(getRelativeTransform(hint.frame.camera, camera), hint);
  return (
    detections.some((detection) => Math.abs(detection.timeMs - timeMs) <= HINT_TIME_TOLERANCE_MS) &&
    getDistance(predicted, tapped) <= HINT_RADIUS * predicted.length
  );
}

function meetsMinimums(measures: FlightMeasures, minimums: FlightMeasures): boolean {
  const names = Object.keys(minimums) as (keyof FlightMeasures)[];
  return measures.gravity <= MAX_GRAVITY && names.every((name) => measures[name] >= minimums[name]);
}

/** Evidence prefers the throw to its bounces; area prefers the object to its shadow or to a part of it. */
function scoreFlight({ evidence, regularity, area }: FlightMeasures): number {
  return evidence * Math.sqrt(regularity) * area ** 0.3;
}

/** Returns the flights that meet `minimums`, best first. */
function rankFlights(flights: Iterable<Flight>, minimums: FlightMeasures, hint?: FlightHint): Flight[] {
  const ranked: { flight: Flight; score: number }[] = [];
  for (const flight of flights) {
    if (hint && !passesThroughHint(flight, hint)) continue;
    const measures = measureFlight(flight);
    if (meetsMinimums(measures, minimums)) ranked.push({ flight, score: scoreFlight(measures) });
  }
  return ranked.sort((first, second) => second.score - first.score).map(({ flight }) => flight);
}

function sharesBlob(first: Flight, second: Flight): boolean {
  return first.detections.some(({ blob }) => second.detections.some((detection) => detection.blob === blob));
}

function buildShortlist(frames: readonly ScannedFrame[], size: Size, hint?: FlightHint): Flight[] {
  const minimums = hint ? { ...SHORTLIST_MINIMUMS, gravity: 0, area: 0 } : SHORTLIST_MINIMUMS;
  const shortlist: Flight[] = [];
  for (const flight of rankFlights(findCandidateFlights(frames, size), minimums, hint)) {
    if (shortlist.length === SHORTLIST_LENGTH) break;
    if (!shortlist.some((listed) => sharesBlob(listed, flight))) shortlist.push(flight);
  }
  return shortlist;
}

export function selectThrow(
  frames: readonly ScannedFrame[],
  size: Size,
  hint?: FlightHint,
): Flight | undefined {
  const shortlist = buildShortlist(frames, size, hint);
  const flights = shortlist.flatMap((flight) => [flight, ...findFlightsByColour(flight, frames, size)]);
  return rankFlights(flights, hint ? HINTED_MINIMUMS : THROW_MINIMUMS, hint)[0];
}
