// Poses of the illustrated runner for template covers and filming guides.
import type { FigurePose } from "./figure";

type LimbPairAngles = [firstUpper: number, firstLower: number, secondUpper: number, secondLower: number];

function splitLimbs([firstUpper, firstLower, ...second]: LimbPairAngles): FigurePose["arms"] {
  return [[firstUpper, firstLower], second];
}

function createPose(lean: number, arms: LimbPairAngles, legs: LimbPairAngles): FigurePose {
  return { lean, arms: splitLimbs(arms), legs: splitLimbs(legs) };
}

export const POSES = {
  stand: createPose(0, [18, 14, -18, -10], [9, 5, -8, -7]),
  windUp: createPose(-8, [-70, -100, 55, 85], [26, 12, -14, -24]),
  throw: createPose(10, [115, 120, -45, -10], [32, 6, -20, -30]),
  crouch: createPose(32, [-35, -20, -50, -35], [70, -28, 58, -36]),
  jump: createPose(0, [122, 128, -122, -128], [72, -12, -52, -8]),
  reach: createPose(0, [104, 106, -16, -6], [12, 4, -12, -14]),
  hopBack: createPose(-8, [104, 106, -40, 10], [36, 8, -6, -52]),
  swing: createPose(30, [122, 124, -62, -40], [14, -52, -34, -74]),
  filmWhileRunning: createPose(10, [78, 118, -52, 30], [54, 0, -28, -84]),
} satisfies Record<string, FigurePose>;
