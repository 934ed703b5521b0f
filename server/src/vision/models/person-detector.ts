// Finds people with MediaPipe's SSD MobileNetV2 object detector.
import { clamp, getIntersectionArea, lerp, type Rectangle } from "@kilosnap/core/math";
import type { RgbImage } from "../image";
import { sampleRegion } from "./region";
import { applySigmoid, createModelRunner } from "./runtime";

/** In fractions of the image; `score` is the model's confidence, from 0 to 1. */
export interface PersonBox extends Rectangle {
  score: number;
}

interface Anchor {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
}

const INPUT_SIDE = 300;
const CLASS_COUNT = 24;
const PERSON_CLASS_INDEX = 4;
const GRID_SIDES = [19, 10, 5, 3, 2, 1];
const MIN_SCORE = 0.3;
const MAX_OVERLAP = 0.5;

const runModel = createModelRunner({
  specifier: "@mediapipe/objectron/objectron_solution_packed_assets.data",
  byteOffset: 184,
  inputSide: INPUT_SIDE,
});

function getLayerScale(layerIndex: number): number {
  return Math.min(1, lerp(0.2, 0.95, layerIndex / (GRID_SIDES.length - 1)));
}

function getAnchorShapes(layerIndex: number): { scale: number; aspectRatio: number }[] {
  const scale = getLayerScale(layerIndex);
  if (layerIndex === 0) {
    return [{ scale: 0.1, aspectRatio: 1 }, ...[2, 1 / 2].map((aspectRatio) => ({ scale, aspectRatio }))];
  }
  return [
    ...[1, 2, 1 / 2, 3, 1 / 3].map((aspectRatio) => ({ scale, aspectRatio })),
    { scale: Math.sqrt(scale * getLayerScale(layerIndex + 1)), aspectRatio: 1 },
  ];
}

const ANCHORS: Anchor[] = GRID_SIDES.flatMap((gridSide, layerIndex) =>
  Array.from({ length: gridSide * gridSide }, (_, cellIndex) =>
    getAnchorShapes(layerIndex).map(({ scale, aspectRatio }) => ({
      centerX: ((cellIndex % gridSide) + 0.5) / gridSide,
      centerY: (Math.floor(cellIndex / gridSide) + 0.5) / gridSide,
      width: scale * Math.sqrt(aspectRatio),
      height: scale / Math.sqrt(aspectRatio),
    })),
  ).flat(),
);

function decodeBox(anchor: Anchor, encoding: Float32Array): Rectangle {
  const [offsetY = 0, offsetX = 0, logHeight = 0, logWidth = 0] = encoding;
  const centerX = anchor.centerX + (offsetX / 10) * anchor.width;
  const centerY = anchor.centerY + (offsetY / 10) * anchor.height;
  const halfWidth = (Math.exp(logWidth / 5) * anchor.width) / 2;
  const halfHeight = (Math.exp(logHeight / 5) * anchor.height) / 2;
  const x = clamp(centerX - halfWidth, 0, 1);
  const y = clamp(centerY - halfHeight, 0, 1);
  return { x, y, width: clamp(centerX + halfWidth, 0, 1) - x, height: clamp(centerY + halfHeight, 0, 1) - y };
}

/** The intersection as a fraction of the smaller box, so that a torso inside a whole body counts as 1. */
function measureOverlap(first: Rectangle, second: Rectangle): number {
  const smallerArea = Math.min(first.width * first.height, second.width * second.height);
  return getIntersectionArea(first, second) / smallerArea;
}

/** Resolves to one box per person, highest score first. */
export async function findPersonBoxes(image: RgbImage): Promise<PersonBox[]> {
  const { width, height } = image;
  const wholeImage = { center: { x: width / 2, y: height / 2 }, width, height, rotation: 0 };
  const [encodings, logits] = await runModel(sampleRegion(image, wholeImage, INPUT_SIDE, [-1, 1]));
  if (!encodings || !logits) throw new Error("The object detector returned fewer than 2 outputs");

  const candidates = ANCHORS.flatMap((anchor, index) => {
    const score = applySigmoid(logits[index * CLASS_COUNT + PERSON_CLASS_INDEX] ?? -Infinity);
    if (score < MIN_SCORE) return [];
    return { ...decodeBox(anchor, encodings.subarray(index * 4, index * 4 + 4)), score };
  });

  const boxes: PersonBox[] = [];
  for (const candidate of candidates.toSorted((first, second) => second.score - first.score)) {
    if (boxes.every((box) => measureOverlap(box, candidate) < MAX_OVERLAP)) boxes.push(candidate);
  }
  return boxes;
}
