// Estimates the joints and the silhouette of one body with MediaPipe's BlazePose landmark models.
import type { Point } from "@kilosnap/core/math";
import type { RgbImage } from "../image";
import { createBodyRegion } from "./pose-detector";
import { mapRegionToImage, type Region, sampleRegion } from "./region";
import { applySigmoid, createModelRunner } from "./runtime";

/** `visibility` is the probability that the joint is in the frame and not hidden. */
export interface Joint extends Point {
  visibility: number;
  /** The peak of the joint's heatmap near its position: how clearly the picture shows a joint there. */
  confidence: number;
}

export type BodySide = Record<
  "shoulder" | "elbow" | "wrist" | "knuckle" | "hip" | "knee" | "ankle" | "heel" | "toe",
  Joint
>;

/** Positions are in pixels of the analysed image. */
export interface Pose {
  nose: Joint;
  left: BodySide;
  right: BodySide;
  /** Where to look for the same body in a nearby frame. */
  region: Region;
}

export const MASK_SIDE = 256;

const INPUT_SIDE = 256;
const VALUES_PER_LANDMARK = 5;
const LANDMARK_COUNT = 39;
const HEATMAP_SIDE = 64;
const HEATMAP_RADIUS = 3;
const MIN_REFINEMENT_PEAK = 0.5;
const MIN_PRESENCE = 0.5;
/** The presence output also accepts hills and furniture; their joints average under this confidence. */
const MIN_MEAN_CONFIDENCE = 0.48;

/** The outputs are the landmarks, the presence, the mask and the heatmaps. The mask takes a quarter of the time. */
const MASK_OUTPUT_INDEX = 2;

function createLandmarkRunner(variant: string, omittedOutputIndex?: number) {
  return createModelRunner({
    specifier: `@mediapipe/pose/pose_landmark_${variant}.tflite`,
    inputSide: INPUT_SIDE,
    omittedOutputIndex,
  });
}

const MODEL_RUNNERS = {
  lite: createLandmarkRunner("lite", MASK_OUTPUT_INDEX),
  full: createLandmarkRunner("full", MASK_OUTPUT_INDEX),
};
const runMaskModel = createLandmarkRunner("heavy");

export type PoseModelVariant = keyof typeof MODEL_RUNNERS;

/** The centroid and peak of a landmark's heatmap near `position`, which is in fractions of the input. */
function readHeatmap(heatmaps: Float32Array, landmarkIndex: number, position: Point) {
  const centerColumn = Math.floor(position.x * HEATMAP_SIDE);
  const centerRow = Math.floor(position.y * HEATMAP_SIDE);
  const lastColumn = Math.min(HEATMAP_SIDE - 1, centerColumn + HEATMAP_RADIUS);
  const lastRow = Math.min(HEATMAP_SIDE - 1, centerRow + HEATMAP_RADIUS);
  const sum = { x: 0, y: 0, weight: 0 };
  let peak = 0;
  for (let row = Math.max(0, centerRow - HEATMAP_RADIUS); row <= lastRow; row++) {
    for (let column = Math.max(0, centerColumn - HEATMAP_RADIUS); column <= lastColumn; column++) {
      const logit = heatmaps[(row * HEATMAP_SIDE + column) * LANDMARK_COUNT + landmarkIndex];
      const weight = applySigmoid(logit ?? -Infinity);
      sum.x += (weight * column) / HEATMAP_SIDE;
      sum.y += (weight * row) / HEATMAP_SIDE;
      sum.weight += weight;
      peak = Math.max(peak, weight);
    }
  }
  return { centroid: { x: sum.x / sum.weight, y: sum.y / sum.weight }, peak };
}

function decodePose(landmarks: Float32Array, heatmaps: Float32Array, region: Region): Pose {
  const decodeJoint = (landmarkIndex: number): Joint => {
    const [x = 0, y = 0, , visibilityLogit = 0] = landmarks.subarray(landmarkIndex * VALUES_PER_LANDMARK);
    const regressed = { x: x / INPUT_SIDE, y: y / INPUT_SIDE };
    const { centroid, peak } = readHeatmap(heatmaps, landmarkIndex, regressed);
    const position = mapRegionToImage(region, peak >= MIN_REFINEMENT_PEAK ? centroid : regressed);
    return { ...position, visibility: applySigmoid(visibilityLogit), confidence: peak };
  };
  // Each landmark of the right side follows its counterpart on the left.
  const decodeSide = (offset: 0 | 1): BodySide => ({
    shoulder: decodeJoint(11 + offset),
    elbow: decodeJoint(13 + offset),
    wrist: decodeJoint(15 + offset),
    knuckle: decodeJoint(19 + offset),
    hip: decodeJoint(23 + offset),
    knee: decodeJoint(25 + offset),
    ankle: decodeJoint(27 + offset),
    heel: decodeJoint(29 + offset),
    toe: decodeJoint(31 + offset),
  });
  return {
    nose: decodeJoint(0),
    left: decodeSide(0),
    right: decodeSide(1),
    region: createBodyRegion(decodeJoint(33), decodeJoint(34)),
  };
}

export function listJoints(pose: Pose): Joint[] {
  return [pose.nose, ...Object.values(pose.left), ...Object.values(pose.right)];
}

export function getMeanConfidence(pose: Pose): number {
  const joints = listJoints(pose);
  return joints.reduce((sum, joint) => sum + joint.confidence, 0) / joints.length;
}

/** Resolves to `undefined` when `region` holds no body. */
export async function estimatePose(
  image: RgbImage,
  region: Region,
  variant: PoseModelVariant,
): Promise<Pose | undefined> {
  const input = sampleRegion(image, region, INPUT_SIDE, [0, 1]);
  const [landmarks, presence, heatmaps] = await MODEL_RUNNERS[variant](input);
  if (!landmarks || !presence || !heatmaps)
    throw new Error("The landmark model returned fewer than 3 outputs");
  if ((presence[0] ?? 0) < MIN_PRESENCE) return undefined;

  const pose = decodePose(landmarks, heatmaps, region);
  return getMeanConfidence(pose) >= MIN_MEAN_CONFIDENCE ? pose : undefined;
}

/** Resolves to `MASK_SIDE²` logits over `region`, positive on the body. */
export async function estimateMask(image: RgbImage, region: Region): Promise<Float32Array> {
  const outputs = await runMaskModel(sampleRegion(image, region, INPUT_SIDE, [0, 1]));
  const maskLogits = outputs[MASK_OUTPUT_INDEX];
  if (!maskLogits) throw new Error("The landmark model returned fewer than 3 outputs");
  return maskLogits;
}
