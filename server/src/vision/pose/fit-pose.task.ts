// Fits a pose to the body near a region. Runs on a worker thread.
import { getDistance } from "@kilosnap/core/math";
import type { RgbImage } from "../image";
import { estimatePose, type Pose, type PoseModelVariant } from "../models/pose-landmarker";
import type { Region } from "../models/region";

interface FitPoseInput {
  image: RgbImage;
  region: Region;
  variant: PoseModelVariant;
}

const MAX_SHIFT_PER_SIDE = 0.15;
const MAX_LOG_SCALE_CHANGE = 0.25;
const MAX_ROTATION_CHANGE = 0.6;

function isRegionAligned(region: Region, bodyRegion: Region): boolean {
  return (
    getDistance(region.center, bodyRegion.center) < MAX_SHIFT_PER_SIDE * region.width &&
    Math.abs(Math.log(bodyRegion.width / region.width)) < MAX_LOG_SCALE_CHANGE &&
    Math.cos(bodyRegion.rotation - region.rotation) > Math.cos(MAX_ROTATION_CHANGE)
  );
}

/**
 * The model is accurate only for a body that is centred and upright in its region, so a misaligned estimate is
 * repeated once from its own region. One that moves again has not converged and is discarded.
 */
export default async function fitPose({ image, region, variant }: FitPoseInput): Promise<Pose | undefined> {
  const first = await estimatePose(image, region, variant);
  if (!first || isRegionAligned(region, first.region)) return first;
  const second = await estimatePose(image, first.region, variant);
  return second && isRegionAligned(first.region, second.region) ? second : undefined;
}
