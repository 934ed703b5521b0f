// Moves the throwing arm and the shoe. The shoe leaves the hand with the hand's own velocity.
import { clamp, lerp } from "@kilosnap/core/math";
import type { WorldPoint } from "./camera";
import { isThrowAction, type Scenario } from "./scenario";

export const SHOULDER_HEIGHT_M = 1.42;
export const ARM_LENGTH_M = 0.62;

const SHOE_RADIUS_M = ARM_LENGTH_M + 0.13;
const GRAVITY = 9.81;
/** Linear air drag per second, so that the path is not the exact parabola that the tracker fits. */
const DRAG = 0.12;
const RESTING_HEIGHT_M = 0.07;
const WIND_UP_S = 0.55;
const FOLLOW_THROUGH_S = 0.09;
const BOUNCE_S = 0.28;

export interface ShoePose {
  position: WorldPoint;
  /** Same convention as the arm angle. */
  angle: number;
  isInFlight: boolean;
}

function getReleaseAngle({ launch }: Scenario): number {
  return launch.elevation + (launch.isOverarm ? -Math.PI : 0);
}

/** 0 hangs straight down; positive swings forward. */
export function getArmAngle(scenario: Scenario, timeS: number): number {
  if (scenario.action === "stand") return 0.5 + 0.35 * Math.sin(timeS * 3);
  const { launch } = scenario;
  const swingAngle = launch.isOverarm ? -1 : launch.elevation + 0.7;
  const angularSpeed = (Math.sign(swingAngle) * launch.speed) / SHOE_RADIUS_M;
  const swingS = (2 * swingAngle) / angularSpeed;
  const backAngle = getReleaseAngle(scenario) - swingAngle;
  const elapsedS = timeS - scenario.releaseS;
  if (elapsedS >= 0) {
    const decayS = FOLLOW_THROUGH_S * (launch.isOverarm ? 2.4 : 1);
    return getReleaseAngle(scenario) + angularSpeed * decayS * (1 - Math.exp(-elapsedS / decayS));
  }
  if (elapsedS >= -swingS) return backAngle + swingAngle * (1 + elapsedS / swingS) ** 2;
  const progress = clamp(1 + (elapsedS + swingS) / WIND_UP_S, 0, 1);
  return lerp(0.15, backAngle, (1 - Math.cos(progress * Math.PI)) / 2);
}

/** Converts a position in the vertical plane of the throw to world coordinates. */
function toWorldPoint(scenario: Scenario, forward: number, height: number): WorldPoint {
  const { azimuth } = scenario.launch;
  return {
    x: scenario.throwerX + scenario.direction * forward * Math.cos(azimuth),
    y: height,
    z: forward * Math.sin(azimuth),
  };
}

export function getArmPoint(scenario: Scenario, angle: number, radius: number): WorldPoint {
  return toWorldPoint(scenario, radius * Math.sin(angle), SHOULDER_HEIGHT_M - radius * Math.cos(angle));
}

function getFlightOffset(scenario: Scenario, elapsedS: number): { forward: number; height: number } {
  const { speed, elevation } = scenario.launch;
  const releaseAngle = getReleaseAngle(scenario);
  const dampedS = (1 - Math.exp(-DRAG * elapsedS)) / DRAG;
  const rise = speed * Math.sin(elevation) * dampedS - (GRAVITY / DRAG) * (elapsedS - dampedS);
  return {
    forward: SHOE_RADIUS_M * Math.sin(releaseAngle) + speed * Math.cos(elevation) * dampedS,
    height: SHOULDER_HEIGHT_M - SHOE_RADIUS_M * Math.cos(releaseAngle) + rise,
  };
}

function getFlightDuration(scenario: Scenario): number {
  let elapsedS = 0;
  while (getFlightOffset(scenario, elapsedS).height > RESTING_HEIGHT_M) elapsedS += 0.004;
  return elapsedS;
}

export function getShoePose(scenario: Scenario, timeS: number): ShoePose {
  const elapsedS = timeS - scenario.releaseS;
  if (elapsedS < 0 || !isThrowAction(scenario.action)) {
    const angle = getArmAngle(scenario, timeS);
    return { position: getArmPoint(scenario, angle, SHOE_RADIUS_M), angle, isInFlight: false };
  }
  const flightS = getFlightDuration(scenario);
  const airborneS = Math.min(elapsedS, flightS);
  const { forward, height } = getFlightOffset(scenario, airborneS);
  const angle = getReleaseAngle(scenario) + scenario.launch.spin * airborneS;
  const bounce = clamp((elapsedS - flightS) / BOUNCE_S, 0, 1);
  const restingAngle = (Math.floor(angle / Math.PI) + 0.5) * Math.PI;
  const slideM = 0.06 * scenario.launch.speed * Math.cos(scenario.launch.elevation) * bounce;
  return {
    position: toWorldPoint(scenario, forward + slideM, height + 0.38 * bounce * (1 - bounce)),
    angle: lerp(angle, restingAngle, bounce),
    isInFlight: elapsedS <= flightS,
  };
}
