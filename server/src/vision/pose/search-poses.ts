// Finds the people in one frame. Each model run is a task of its own, so that tiles and frames run in parallel.
import { getDistance, lerp } from "@kilosnap/core/math";
import type { RgbImage } from "../image";
import type { Pose } from "../models/pose-landmarker";
import type { Region } from "../models/region";
import { detectPeople } from "../people";
import { createTaskRunner } from "../pool";
import type findBody from "./find-body.task";
import type fitPose from "./fit-pose.task";

const runFindBody = createTaskRunner<typeof findBody>(new URL("./find-body.task.ts", import.meta.url));
export const runFitPose = createTaskRunner<typeof fitPose>(new URL("./fit-pose.task.ts", import.meta.url));

export const SEARCH_VARIANT = "lite";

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
async function listPersonSquares(image: RgbImage, signal: AbortSignal): Promise<Region[]> {
  const boxes = await detectPeople(image, signal);
  return boxes.slice(0, MAX_PERSON_COUNT).map((box) => {
    const center = { x: (box.x + box.width / 2) * image.width, y: (box.y + box.height / 2) * image.height };
    const side = Math.max(box.width * image.width, box.height * image.height) * SEARCH_SIDE_PER_BOX_SIDE;
    return { center, width: side, height: side, rotation: 0 };
  });
}

function isSameBody(first: Region, second: Region): boolean {
  return getDistance(first.center, second.center) <= SAME_BODY_DISTANCE_PER_SIDE * first.width;
}

async function fitDistinctPoses(image: RgbImage, regions: readonly Region[], signal: AbortSignal) {
  const poses: Pose[] = [];
  const isNewBody = (region: Region) => poses.every((pose) => !isSameBody(pose.region, region));
  for (const region of regions) {
    if (poses.length === MAX_PERSON_COUNT || !isNewBody(region)) continue;
    const pose = await runFitPose({ image, region, variant: SEARCH_VARIANT }, signal);
    if (pose && isNewBody(pose.region)) poses.push(pose);
  }
  return poses;
}

async function detectPoses(image: RgbImage, searchRegions: readonly Region[], signal: AbortSignal) {
  const regions = await Promise.all(searchRegions.map((region) => runFindBody({ image, region }, signal)));
  const bodyRegions = regions.flatMap((region) =>
    region && region.height <= MAX_REGION_PER_IMAGE_HEIGHT * image.height ? [region] : [],
  );
  return fitDistinctPoses(image, bodyRegions, signal);
}

/** Tracks `previousPoses`, and runs the detectors only when that finds nobody. Without them, it searches anew. */
export async function searchPoses(
  image: RgbImage,
  previousPoses: readonly Pose[] | undefined,
  signal: AbortSignal,
): Promise<Pose[]> {
  let poses = await fitDistinctPoses(image, previousPoses?.map((pose) => pose.region) ?? [], signal);
  if (poses.length === 0) poses = await detectPoses(image, listTiles(image), signal);
  if (poses.length > 0 || previousPoses) return poses;
  return detectPoses(image, await listPersonSquares(image, signal), signal);
}
