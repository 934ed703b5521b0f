// Ranks pairs of a distance and a time, preferring those for which distance × pace ≈ time.
import { METERS_PER_KM, METERS_PER_UNIT, type Unit } from "../runs/run";
import type { Candidate, Candidates } from "./candidates";
import { findMinimum, isSameColumn, isSameRow, measureGap } from "./geometry";

/** Bounds the search on pages with hundreds of figures. */
const MAX_CANDIDATE_COUNT = 24;
/** Some apps compute pace from a slightly different time than the one that they show. */
export const MAX_APPROXIMATE_ERROR = 0.03;
const AGREEMENT_SCORES = { exact: 8, approximate: 2 };
/** The share of the agreement score that remains when one of the figures is doubtful. */
const DOUBTFUL_AGREEMENT_WEIGHT = 0.5;
const IMPLAUSIBLE_PACE_SCORE = -6;
const ALIGNMENT_SCORE = 1;
const PLAUSIBLE_PACE_S_PER_KM = { min: 150, max: 1200 };

export interface Combination {
  distance: Candidate;
  duration: Candidate;
  /** The pace or speed that agrees with them. */
  rate?: Candidate;
  /** `exact` is within the rounding of the three displayed figures. */
  agreement?: keyof typeof AGREEMENT_SCORES;
  unit: Unit;
  score: number;
}

export function getDistanceM({ distance, unit }: Pick<Combination, "distance" | "unit">): number {
  return distance.value * METERS_PER_UNIT[unit];
}

export function getPaceSPerKm(combination: Combination): number {
  return (combination.duration.value * METERS_PER_KM) / getDistanceM(combination);
}

export function hasPlausiblePace(combination: Combination): boolean {
  const paceSPerKm = getPaceSPerKm(combination);
  return paceSPerKm >= PLAUSIBLE_PACE_S_PER_KM.min && paceSPerKm <= PLAUSIBLE_PACE_S_PER_KM.max;
}

/** The true values that display as `value`, whether the app rounds or truncates. */
function getBounds({ value, resolution }: Candidate): [number, number] {
  return [value - resolution / 2, value + resolution];
}

/** The relative gap between the displayed time and distance × pace; 0 when rounding explains it. */
export function measureError(distance: Candidate, duration: Candidate, rate: Candidate, unit: Unit): number {
  const [minDistance, maxDistance] = getBounds(distance);
  const [minDurationS, maxDurationS] = getBounds(duration);
  const [minRate, maxRate] = getBounds(rate);
  const [minPaceS, maxPaceS] =
    rate.quantity === "pace" ? [minRate, maxRate] : [3600 / maxRate, 3600 / minRate];
  const unitRatio = METERS_PER_UNIT[unit] / METERS_PER_UNIT[rate.unit ?? unit];
  const gapS = Math.max(
    minDistance * unitRatio * minPaceS - maxDurationS,
    minDurationS - maxDistance * unitRatio * maxPaceS,
  );
  return Math.max(0, gapS) / duration.value;
}

/** A summary's figures stand close together, in one row or column. */
function scoreProximity(
  { figure: { frame: first } }: Candidate,
  { figure: { frame: second } }: Candidate,
): number {
  if (isSameRow(first, second)) return ALIGNMENT_SCORE;
  const gapInLines = measureGap(first, second) / Math.max(first.height, second.height);
  return (isSameColumn(first, second) ? ALIGNMENT_SCORE / 2 : 0) - Math.min(2, gapInLines / 10);
}

/** A lap or a record agrees with its own pace, and a bare number can agree by chance. */
export function isDoubtful({ figure, fidelity, isIdentified }: Candidate): boolean {
  if (figure.region !== undefined || figure.role === "partial" || figure.role === "clock") return true;
  return fidelity === "guessed" || (fidelity === "repaired" && !isIdentified);
}

/** True when all three figures are beyond doubt and agree to within their rounding. */
export function isVerified({ distance, duration, rate, agreement }: Combination): boolean {
  return rate !== undefined && agreement === "exact" && ![distance, duration, rate].some(isDoubtful);
}

function createCombination(
  distance: Candidate,
  duration: Candidate,
  rates: Candidate[],
  defaultUnit: Unit,
): Combination {
  const score = distance.score + duration.score + scoreProximity(distance, duration);
  const pair: Combination = { distance, duration, unit: distance.unit ?? defaultUnit, score };
  const triples = rates.flatMap((rate): Combination[] => {
    if (rate.figure === distance.figure || rate.figure === duration.figure) return [];
    const unit = distance.unit ?? rate.unit ?? defaultUnit;
    const error = measureError(distance, duration, rate, unit);
    if (error > (isDoubtful(rate) ? 0 : MAX_APPROXIMATE_ERROR)) return [];
    const agreement = error === 0 ? "exact" : "approximate";
    const bonus =
      (AGREEMENT_SCORES[agreement] + rate.score / 4) *
      ([distance, duration, rate].some(isDoubtful) ? DOUBTFUL_AGREEMENT_WEIGHT : 1);
    return [{ distance, duration, rate, agreement, unit, score: score + bonus }];
  });
  // A pace is preferred to a speed because it also shows that the sport is not cycling.
  const pacedTriples = triples.filter((triple) => isVerified(triple) && triple.rate?.quantity === "pace");
  const best =
    findMinimum(pacedTriples.length > 0 ? pacedTriples : triples, (triple) => -triple.score) ?? pair;
  return hasPlausiblePace(best) ? best : { ...best, score: best.score + IMPLAUSIBLE_PACE_SCORE };
}

/** Sorted by descending score. `defaultUnit` applies when neither the distance nor the pace names a unit. */
export function rankCombinations(
  { distances, durations, rates }: Candidates,
  defaultUnit: Unit,
): Combination[] {
  const topRates = rates.slice(0, MAX_CANDIDATE_COUNT);
  return distances
    .slice(0, MAX_CANDIDATE_COUNT)
    .flatMap((distance) =>
      durations
        .slice(0, MAX_CANDIDATE_COUNT)
        .filter((duration) => duration.figure !== distance.figure)
        .map((duration) => createCombination(distance, duration, topRates, defaultUnit)),
    )
    .sort((first, second) => second.score - first.score);
}
