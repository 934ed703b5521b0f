// Joint positions over time of a drawn athlete who runs, jumps, stands or acts out the Web Shooter guide.
import { clamp, lerp, type Point, type Size } from "@kilosnap/core/math";

export type AthleteMotion = "run" | "jump" | "stand" | "web-shooter";

export interface AthleteScene {
  motion: AthleteMotion;
  size: Size;
  durationMs: number;
  /** When the stride is widest, the jump is highest, or the outstretched arm starts to drop. */
  keyTimeMs: number;
}

export type AthleteSide = Record<
  "shoulder" | "elbow" | "wrist" | "fingertip" | "hip" | "knee" | "ankle" | "toe",
  Point
>;

/** In pixels. Side-on, the athlete faces right; from the front, `near` is the side on the right of the frame. */
export interface AthleteSkeleton {
  view: "side" | "front";
  stature: number;
  groundY: number;
  head: Point;
  neck: Point;
  pelvis: Point;
  near: AthleteSide;
  far: AthleteSide;
}

/** Degrees from straight down; positive is forwards when side-on and outwards from the front. */
type LimbAngles = Record<"upperArm" | "forearm" | "thigh" | "shin", number>;

interface Posture {
  view: AthleteSkeleton["view"];
  /** The pelvis, in fractions of the frame's width. */
  x: number;
  /** Height of the lower foot above the ground, in statures. */
  lift: number;
  leanDegrees: number;
  near: LimbAngles;
  far: LimbAngles;
}

export const STEP_DURATION_MS = 400;
const FLIGHT_DURATION_MS = 640;
const ARM_DROP_DURATION_MS = 400;

function smoothStep(value: number): number {
  const fraction = clamp(value, 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

function getGaitAngles(phase: number, effort: number): LimbAngles {
  const thigh = effort * (8 + 38 * Math.cos(phase));
  const kneeBend = effort * (22 + 70 * Math.max(0, -Math.sin(phase + 0.25)));
  const upperArm = effort * (-8 - 42 * Math.cos(phase));
  return { thigh, shin: thigh - kneeBend, upperArm, forearm: upperArm + 90 * effort };
}

function getRunPosture({ durationMs, keyTimeMs }: AthleteScene, timeMs: number): Posture {
  const phase = (Math.PI * (timeMs - keyTimeMs)) / STEP_DURATION_MS;
  const effort = lerp(1, 0.6, smoothStep(Math.abs(timeMs - keyTimeMs) / 700));
  return {
    view: "side",
    x: lerp(0.36, 0.64, timeMs / durationMs),
    lift: 0.07 * (effort * Math.cos(phase)) ** 2,
    leanDegrees: 9,
    near: getGaitAngles(phase, effort),
    far: getGaitAngles(phase + Math.PI, effort),
  };
}

function getFrontPosture(lift: number, spread: number): Posture {
  const angles = {
    upperArm: lerp(12, 128, spread),
    forearm: lerp(8, 140, spread),
    thigh: lerp(4, 24, spread),
    shin: lerp(1, 16, spread),
  };
  return { view: "front", x: 0.5, lift, leanDegrees: 0, near: angles, far: angles };
}

function getJumpPosture({ keyTimeMs }: AthleteScene, timeMs: number): Posture {
  const flightOffset = Math.abs(timeMs - keyTimeMs) / (FLIGHT_DURATION_MS / 2);
  return getFrontPosture(0.32 * Math.max(0, 1 - flightOffset ** 2), smoothStep(1.3 - flightOffset));
}

function getWebShooterPosture({ keyTimeMs }: AthleteScene, timeMs: number): Posture {
  const phase = (-Math.PI * timeMs) / STEP_DURATION_MS;
  const reach = 1 - smoothStep((timeMs - keyTimeMs) / ARM_DROP_DURATION_MS);
  const effort = lerp(0.12, 0.5, reach);
  const stepPhase = Math.max(phase, (-Math.PI * (keyTimeMs + ARM_DROP_DURATION_MS)) / STEP_DURATION_MS);
  return {
    view: "side",
    x: lerp(0.55, 0.25, Math.min(1, timeMs / keyTimeMs)),
    lift: 0,
    leanDegrees: 5 * reach,
    near: {
      ...getGaitAngles(stepPhase, effort),
      upperArm: lerp(2, 112, reach),
      forearm: lerp(10, 115, reach),
    },
    far: getGaitAngles(stepPhase + Math.PI, effort),
  };
}

const POSTURES: Record<AthleteMotion, (scene: AthleteScene, timeMs: number) => Posture> = {
  run: getRunPosture,
  jump: getJumpPosture,
  stand: () => getFrontPosture(0, 0),
  "web-shooter": getWebShooterPosture,
};

const LENGTHS = {
  torso: 0.3,
  head: 0.105,
  upperArm: 0.165,
  forearm: 0.145,
  hand: 0.09,
  thigh: 0.245,
  shin: 0.24,
};

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

function measureLegHeight({ thigh, shin }: LimbAngles): number {
  return LENGTHS.thigh * Math.cos(toRadians(thigh)) + LENGTHS.shin * Math.cos(toRadians(shin)) + 0.04;
}

export function getAthleteSkeleton(scene: AthleteScene, timeMs: number): AthleteSkeleton {
  const { view, x, lift, leanDegrees, near, far } = POSTURES[scene.motion](scene, timeMs);
  const { width, height } = scene.size;
  const stature = Math.min(0.56 * height, 0.76 * width);
  const groundY = height * (width > height ? 0.93 : 0.8);
  const extendLimb = (from: Point, degrees: number, length: number): Point => ({
    x: from.x + Math.sin(toRadians(degrees)) * length * stature,
    y: from.y + Math.cos(toRadians(degrees)) * length * stature,
  });

  const pelvisHeight = lift + Math.max(measureLegHeight(near), measureLegHeight(far));
  const pelvis = { x: x * width, y: groundY - pelvisHeight * stature };
  const neck = extendLimb(pelvis, 180 - leanDegrees, LENGTHS.torso);

  function buildSide(angles: LimbAngles, outwardSign: 1 | -1): AthleteSide {
    const isFront = view === "front";
    const sign = isFront ? outwardSign : 1;
    const shoulder = extendLimb(
      extendLimb(neck, -leanDegrees, 0.025),
      90 * outwardSign,
      isFront ? 0.098 : -0.012,
    );
    const elbow = extendLimb(shoulder, sign * angles.upperArm, LENGTHS.upperArm);
    const wrist = extendLimb(elbow, sign * angles.forearm, LENGTHS.forearm);
    const hip = extendLimb(pelvis, 90 * outwardSign, isFront ? 0.048 : -0.005);
    const knee = extendLimb(hip, sign * angles.thigh, LENGTHS.thigh);
    const ankle = extendLimb(knee, sign * angles.shin, LENGTHS.shin);
    const toe = isFront
      ? extendLimb(ankle, sign * (angles.shin + 35), 0.05)
      : extendLimb(ankle, angles.shin + 75, 0.1);
    return {
      shoulder,
      elbow,
      wrist,
      fingertip: extendLimb(wrist, sign * angles.forearm, LENGTHS.hand),
      hip,
      knee,
      ankle,
      toe,
    };
  }

  const head = extendLimb(neck, 180 - leanDegrees, LENGTHS.head);
  return { view, stature, groundY, head, neck, pelvis, near: buildSide(near, 1), far: buildSide(far, -1) };
}
