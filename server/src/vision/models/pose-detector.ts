// Locates a body with MediaPipe's BlazePose detector, as the region that the landmark model expects.
import type { Point } from "@kilosnap/core/math";
import type { RgbImage } from "../image";
import { mapRegionToImage, type Region, sampleRegion } from "./region";
import { applySigmoid, createModelRunner } from "./runtime";

const INPUT_SIDE = 224;
const VALUES_PER_ANCHOR = 12;
const KEYPOINTS_OFFSET = 4;
const MIN_SCORE = 0.5;
/** The diameter of the circle that encloses the body, plus a quarter. */
const REGION_SIDE_PER_RADIUS = 2.5;

const ANCHOR_GRIDS = [
  { gridSide: 28, anchorsPerCell: 2 },
  { gridSide: 14, anchorsPerCell: 2 },
  { gridSide: 7, anchorsPerCell: 6 },
];

const ANCHORS: Point[] = ANCHOR_GRIDS.flatMap(({ gridSide, anchorsPerCell }) =>
  Array.from({ length: gridSide * gridSide * anchorsPerCell }, (_, anchorIndex) => {
    const cellIndex = Math.floor(anchorIndex / anchorsPerCell);
    return {
      x: ((cellIndex % gridSide) + 0.5) / gridSide,
      y: (Math.floor(cellIndex / gridSide) + 0.5) / gridSide,
    };
  }),
);

const runModel = createModelRunner({
  specifier: "@mediapipe/pose/pose_solution_packed_assets.data",
  inputSide: INPUT_SIDE,
});

/** A square about `hipCenter`, turned so that `topPoint`, on the body's enclosing circle, is straight up. */
export function createBodyRegion(hipCenter: Point, topPoint: Point): Region {
  const offsetX = topPoint.x - hipCenter.x;
  const offsetY = topPoint.y - hipCenter.y;
  const side = Math.hypot(offsetX, offsetY) * REGION_SIDE_PER_RADIUS;
  return { center: hipCenter, width: side, height: side, rotation: Math.atan2(offsetX, -offsetY) };
}

/** The model misses a person who is less than about a quarter of `searchRegion` tall. */
export async function findBodyRegion(image: RgbImage, searchRegion: Region): Promise<Region | undefined> {
  const [encodings, logits] = await runModel(sampleRegion(image, searchRegion, INPUT_SIDE, [-1, 1]));
  if (!encodings || !logits) throw new Error("The pose detector returned fewer than 2 outputs");

  const bestLogit = Math.max(...logits);
  const bestIndex = logits.indexOf(bestLogit);
  const anchor = ANCHORS[bestIndex];
  if (!anchor || applySigmoid(bestLogit) < MIN_SCORE) return undefined;

  const decodeKeypoint = (keypointIndex: number): Point => {
    const start = bestIndex * VALUES_PER_ANCHOR + KEYPOINTS_OFFSET + keypointIndex * 2;
    const [offsetX = 0, offsetY = 0] = encodings.subarray(start, start + 2);
    const position = { x: anchor.x + offsetX / INPUT_SIDE, y: anchor.y + offsetY / INPUT_SIDE };
    return mapRegionToImage(searchRegion, position);
  };
  return createBodyRegion(decodeKeypoint(0), decodeKeypoint(1));
}
