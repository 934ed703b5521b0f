// A ballistic path seen in perspective: a parabola divided by a depth that changes linearly with time.
import type { Point } from "@kilosnap/core/math";

export interface Observation extends Point {
  timeMs: number;
  length: number;
}

/** Coefficients of 1, t and t², with t in seconds. */
type Quadratic = readonly [number, number, number];

export interface Trajectory {
  originMs: number;
  x: Quadratic;
  y: Quadratic;
  /** Change of depth per second, relative to the depth at `originMs`. */
  depthRate: number;
  /** The object's length at `originMs`. */
  length: number;
}

/** 9.81 m/s² for a shoe of 0.3 m. */
export const SHOE_LENGTHS_PER_S2 = 33;

const DEPTH_RATES = [-0.5, -0.35, -0.2, -0.1, -0.05, 0, 0.05, 0.1, 0.2, 0.35, 0.5, 0.7, 0.9, 1.2, 1.6, 2.2];
const MIN_DEPTH = 0.25;
const MIN_DEPTH_OBSERVATION_COUNT = 6;
// Weak priors, as weights relative to one position residual. They decide only while observations are few.
const GRAVITY_PRIOR_WEIGHT = 6e-5;
const SIDEWAYS_PRIOR_WEIGHT = 0.01;
const DEPTH_PRIOR_WEIGHT = 0.05;
const LENGTH_RESIDUAL_WEIGHT = 0.1;

function getDepth(depthRate: number, elapsedS: number): number {
  return Math.max(MIN_DEPTH, 1 + depthRate * elapsedS);
}

export function predictObservation(trajectory: Trajectory, timeMs: number): Observation {
  const { x, y } = trajectory;
  const elapsedS = (timeMs - trajectory.originMs) / 1000;
  const depth = getDepth(trajectory.depthRate, elapsedS);
  return {
    timeMs,
    x: (x[0] + (x[1] + x[2] * elapsedS) * elapsedS) / depth,
    y: (y[0] + (y[1] + y[2] * elapsedS) * elapsedS) / depth,
    length: trajectory.length / depth,
  };
}

/** Downward acceleration in object lengths per second squared. */
export function getGravity(trajectory: Trajectory): number {
  return (2 * trajectory.y[2]) / trajectory.length;
}

function getDeterminant(first: Quadratic, second: Quadratic, third: Quadratic): number {
  return (
    first[0] * (second[1] * third[2] - second[2] * third[1]) -
    first[1] * (second[0] * third[2] - second[2] * third[0]) +
    first[2] * (second[0] * third[1] - second[1] * third[0])
  );
}

/** Least squares on one axis, with a prior on the t² coefficient; solved by Cramer's rule. */
function fitAxis(
  observations: readonly Observation[],
  axis: keyof Point,
  depthRate: number,
  prior: { value: number; weight: number },
): Quadratic {
  const originMs = observations[0]?.timeMs ?? 0;
  const moments: [number, number, number, number, number] = [0, 0, 0, 0, prior.weight];
  const targets: [number, number, number] = [0, 0, prior.weight * prior.value];
  for (const observation of observations) {
    const elapsedS = (observation.timeMs - originMs) / 1000;
    const constantTerm = 1 / getDepth(depthRate, elapsedS);
    const linearTerm = constantTerm * elapsedS;
    const squareTerm = linearTerm * elapsedS;
    moments[0] += constantTerm * constantTerm;
    moments[1] += constantTerm * linearTerm;
    moments[2] += linearTerm * linearTerm;
    moments[3] += linearTerm * squareTerm;
    moments[4] += squareTerm * squareTerm;
    const value = observation[axis];
    targets[0] += constantTerm * value;
    targets[1] += linearTerm * value;
    targets[2] += squareTerm * value;
  }
  const first = [moments[0], moments[1], moments[2]] as const;
  const second = [moments[1], moments[2], moments[3]] as const;
  const third = [moments[2], moments[3], moments[4]] as const;
  const determinant = getDeterminant(first, second, third);
  return [
    getDeterminant(targets, second, third) / determinant,
    getDeterminant(first, targets, third) / determinant,
    getDeterminant(first, second, targets) / determinant,
  ];
}

function fitAtDepthRate(observations: readonly Observation[], depthRate: number) {
  const originMs = observations[0]?.timeMs ?? 0;
  const lengthSum = observations.reduce(
    (sum, { timeMs, length }) => sum + length * getDepth(depthRate, (timeMs - originMs) / 1000),
    0,
  );
  const length = lengthSum / observations.length;
  const gravityPrior = { value: (SHOE_LENGTHS_PER_S2 * length) / 2, weight: GRAVITY_PRIOR_WEIGHT };
  const trajectory: Trajectory = {
    originMs,
    x: fitAxis(observations, "x", depthRate, { value: 0, weight: SIDEWAYS_PRIOR_WEIGHT }),
    y: fitAxis(observations, "y", depthRate, gravityPrior),
    depthRate,
    length,
  };
  let cost = DEPTH_PRIOR_WEIGHT * (depthRate * length) ** 2;
  for (const observed of observations) {
    const predicted = predictObservation(trajectory, observed.timeMs);
    cost += (predicted.x - observed.x) ** 2 + (predicted.y - observed.y) ** 2;
    cost += LENGTH_RESIDUAL_WEIGHT * (predicted.length - observed.length) ** 2;
  }
  return { trajectory, cost };
}

function listDepthRates(previous?: Trajectory): readonly number[] {
  if (!previous) return DEPTH_RATES;
  const index = DEPTH_RATES.indexOf(previous.depthRate);
  return DEPTH_RATES.slice(Math.max(0, index - 1), index + 2);
}

/** `observations` holds at least two, in ascending time. `previous` limits the search to depth rates near its own. */
export function fitTrajectory(observations: readonly Observation[], previous?: Trajectory): Trajectory {
  const depthRates = observations.length < MIN_DEPTH_OBSERVATION_COUNT ? [0] : listDepthRates(previous);
  const fits = depthRates.map((depthRate) => fitAtDepthRate(observations, depthRate));
  return fits.reduce((best, fit) => (fit.cost < best.cost ? fit : best)).trajectory;
}
