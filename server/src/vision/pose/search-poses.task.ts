// Finds the people in a batch of consecutive frames. Runs on a worker thread.
import { getDistance, lerp } from "@kilosnap/core/math";
import type { RgbImage } from "../image";
import { findPersonBoxes } from "../models/person-detector";
import { findBodyRegion } from "../models/pose-detector";
import type { Pose } from "../models/pose-landmarker";
import type { Region } from "../models/region";
import fitPose from "./fit-pose.task";

const MAX_PERSON_COUNT = 2;
const SAME_BODY_DISTANCE_PER_SIDE = 0.25;
/** A larger body would be mostly outside the frame; such a detection is usually scenery. */
const MAX_REGION_PER_IMAGE_HEIGHT = 2;
const TILE_STEP_PER_SIDE = 0.6;
const SEARCH_SIDE_PER_BOX_SIDE = 1.6;

/** Overlapping squares of the image's height, so that a wide frame does not shrink the people in it. */
function listTiles({ width, height }: RgbImage): Region[] {
  const stepCount = Math.max(0, Math.ceil((width - height) / (height * TILE_STEP_PER_SIDE)));
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const x = stepCount === 0 ? width / 2 : lerp(height / 2, width - height / 2, index / stepCount);
    return { center: { x, y: height / 2 }, width: height, height, rotation: 0 };
  });
}

/** The object detector costs as much as three tiles, but finds people who are too small for them. */
async function listPersonSquares(image: RgbImage): Promise<Region[]> {
  const boxes = await findPersonBoxes(image);
  return boxes.slice(0, MAX_PERSON_COUNT).map((box) => {
    const center = { x: (box.x + box.width / 2) * image.width, y: (box.y + box.height / 2) * image.height };
    const side = Math.max(box.width * image.width, box.height * image.height) * SEARCH_SIDE_PER_BOX_SIDE;
    return { center, width: side, height: side, rotation: 0 };
  });
}

async function fitDistinctPoses(image: RgbImage, regions: readonly Region[]): Promise<Pose[]> {
  const poses: Pose[] = [];
  const isNewBody = ({ center }: Region) =>
    poses.every(
      ({ region }) => getDistance(region.center, center) > SAME_BODY_DISTANCE_PER_SIDE * region.width,
    );

  for (const region of regions) {
    if (poses.length === MAX_PERSON_COUNT || !isNewBody(region)) continue;
    const pose = await fitPose({ image, region, variant: "lite" });
    if (pose && isNewBody(pose.region)) poses.push(pose);
  }
  return poses;
}

async function detectPoses(image: RgbImage, searchRegions: readonly Region[]): Promise<Pose[]> {
  const regions: Region[] = [];
  for (const searchRegion of searchRegions) {
    const region = await findBodyRegion(image, searchRegion);
    if (region && region.height <= MAX_REGION_PER_IMAGE_HEIGHT * image.height) regions.push(region);
  }
  return fitDistinctPoses(image, regions);
}

/** Resolves to the poses in each of `images`. The detectors run only while nobody is being tracked. */
export default async function searchPoses(images: readonly RgbImage[]): Promise<Pose[][]> {
  const posesByImage: Pose[][] = [];
  for (const [index, image] of images.entries()) {
    const previousRegions = (posesByImage.at(-1) ?? []).map((pose) => pose.region);
    let poses = await fitDistinctPoses(image, previousRegions);
    if (poses.length === 0) poses = await detectPoses(image, listTiles(image));
    if (poses.length === 0 && index === 0) poses = await detectPoses(image, await listPersonSquares(image));
    posesByImage.push(poses);
  }
  return posesByImage;
}
