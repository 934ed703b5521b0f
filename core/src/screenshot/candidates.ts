// Scores each reading of each figure on its own: by size, unit, label and region.
import { clamp } from "../math";
import { METERS_PER_UNIT, RUN_LIMITS } from "../runs/run";
import {
  listDistanceReadings,
  listDurationReadings,
  listPaceReadings,
  listSpeedReadings,
  type Fidelity,
  type Reading,
} from "./readings";
import type { Figure, Region } from "./regions";

export type Quantity = "distance" | "duration" | "pace" | "speed";

export interface Candidate extends Reading {
  quantity: Quantity;
  figure: Figure;
  /** True when a unit, a label or the notation itself says that the figure is this quantity. */
  isIdentified: boolean;
  score: number;
}

export interface Candidates {
  distances: Candidate[];
  durations: Candidate[];
  /** Paces and speeds. */
  rates: Candidate[];
}

/** A longer distance is more often a week's total than one run. */
export const MAX_TYPICAL_DISTANCE_M = 44_000;
/** A figure in smaller type than this share of another is subordinate to it. */
export const MIN_RIVAL_HEIGHT_RATIO = 0.75;
/** A figure in type this much larger than another is more important than it. */
export const DOMINANT_HEIGHT_RATIO = 1.25;
const MIN_PACE_S = 90;
const MAX_PACE_S = 40 * 60;

const SCORE_PER_SIZE_DOUBLING = 2;
const IDENTIFIED_SCORE = 1.5;
const LABEL_SCORES = { matching: 1.5, elapsed: -0.5, conflicting: -3 };
const UNUSUAL_DISTANCE_SCORE = -2;
const FIDELITY_SCORES: Record<Fidelity, number> = { literal: 0, repaired: -2.5, guessed: -3 };
const REGION_SCORES: Record<Region, number> = {
  "status-bar": -5,
  axis: -5,
  map: -3,
  table: -3,
  "period-totals": -4,
};

function hasIdentifyingNotation({ shape, parts }: Figure, quantity: Quantity, reading: Reading): boolean {
  if (quantity === "duration") {
    const hasHours = shape === "minutes-seconds" ? parts.join("").length > 4 : shape.startsWith("hours");
    return hasHours || shape === "stopwatch";
  }
  return reading.unit !== undefined || (quantity === "pace" && shape === "primed");
}

function scoreLabel({ role }: Figure, quantity: Quantity): number {
  if (role === undefined) return 0;
  if (role === "elapsed" && quantity === "duration") return LABEL_SCORES.elapsed;
  // "Tempo" is time in Italian and Portuguese, and pace in German, Dutch and Polish.
  if (role === "duration" && quantity === "pace") return 0;
  return role === quantity ? LABEL_SCORES.matching : LABEL_SCORES.conflicting;
}

/** Whole kilometres are usually laps, records or titles, and whole metres are usually elevation. */
function isUnusualDistance(figure: Figure, { value, unit = "km" }: Reading): boolean {
  return (
    Number.isInteger(value) || figure.unit === "m" || value * METERS_PER_UNIT[unit] > MAX_TYPICAL_DISTANCE_M
  );
}

function createCandidate(
  figure: Figure,
  quantity: Quantity,
  reading: Reading,
  medianHeight: number,
): Candidate {
  const isIdentified = figure.role === quantity || hasIdentifyingNotation(figure, quantity, reading);
  const score =
    SCORE_PER_SIZE_DOUBLING * clamp(Math.log2(figure.frame.height / medianHeight), -1, 2) +
    (isIdentified ? IDENTIFIED_SCORE : 0) +
    (quantity === "distance" && isUnusualDistance(figure, reading) ? UNUSUAL_DISTANCE_SCORE : 0) +
    scoreLabel(figure, quantity) +
    FIDELITY_SCORES[reading.fidelity] +
    (figure.region ? REGION_SCORES[figure.region] : 0);
  return { ...reading, quantity, figure, isIdentified, score };
}

/** Each list is sorted by descending score. */
export function listCandidates(figures: readonly Figure[]): Candidates {
  const heights = figures.map(({ frame }) => frame.height).sort((first, second) => first - second);
  const medianHeight = heights[Math.floor(heights.length / 2)] ?? 1;
  // A signed figure is a difference between laps or a change of elevation.
  const unsignedFigures = figures.filter(({ prefix }) => !/(^| )([+-]|[▲▼] ?)$/.test(prefix));

  function listQuantity(quantity: Quantity, listReadings: (figure: Figure) => Reading[]): Candidate[] {
    return unsignedFigures
      .flatMap((figure) =>
        listReadings(figure).map((reading) => createCandidate(figure, quantity, reading, medianHeight)),
      )
      .sort((first, second) => second.score - first.score);
  }

  return {
    distances: listQuantity("distance", listDistanceReadings).filter(({ value, unit = "km" }) => {
      const distanceM = value * METERS_PER_UNIT[unit];
      return distanceM >= RUN_LIMITS.minDistanceM && distanceM <= RUN_LIMITS.maxDistanceM;
    }),
    durations: listQuantity("duration", listDurationReadings).filter(
      ({ value }) => value >= RUN_LIMITS.minDurationS && value <= RUN_LIMITS.maxDurationS,
    ),
    rates: [
      ...listQuantity("pace", listPaceReadings).filter(
        ({ value }) => value >= MIN_PACE_S && value <= MAX_PACE_S,
      ),
      ...listQuantity("speed", listSpeedReadings).filter(
        ({ value, isIdentified }) => value > 1 && isIdentified,
      ),
    ].sort((first, second) => second.score - first.score),
  };
}

export function getHeightRatio(candidate: Candidate, reference: Candidate): number {
  return candidate.figure.frame.height / reference.figure.frame.height;
}

/** False for one value that is displayed twice, even at two precisions. */
export function hasDifferentValue(first: Candidate, second: Candidate): boolean {
  const tolerance =
    first.resolution === second.resolution ? 0 : Math.max(first.resolution, second.resolution) * 1.01;
  return first.figure !== second.figure && Math.abs(first.value - second.value) > tolerance;
}
