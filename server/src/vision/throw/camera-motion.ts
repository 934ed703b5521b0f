// Estimates the camera's motion between two frames, ignoring corners on whatever moves in the scene.
import { getDistance } from "@kilosnap/core/math";
import { createRandom } from "@kilosnap/core/random";
import { matchCorners, type Pyramid } from "./optical-flow";
import { fitSimilarity, IDENTITY, type PointMatch, type Similarity, transformPoint } from "./similarity";

const RANSAC_TRIAL_COUNT = 24;
const INLIER_DISTANCE = 0.35;
const MIN_INLIER_COUNT = 5;

function listInliers(matches: readonly PointMatch[], transform: Similarity): PointMatch[] {
  return matches.filter(({ from, to }) => getDistance(transformPoint(transform, from), to) < INLIER_DISTANCE);
}

/** Maps pixels of `from` to pixels of `to`. A scene without texture counts as still. */
export function estimateCameraMotion(from: Pyramid, to: Pyramid): Similarity {
  const matches = matchCorners(from, to);
  const random = createRandom(matches.length);
  let bestInliers: PointMatch[] = [];
  for (let trial = 0; trial < RANSAC_TRIAL_COUNT; trial++) {
    const first = matches[Math.floor(random() * matches.length)];
    const second = matches[Math.floor(random() * matches.length)];
    if (!first || !second || first === second) continue;
    const inliers = listInliers(matches, fitSimilarity([first, second]));
    if (inliers.length > bestInliers.length) bestInliers = inliers;
  }
  if (bestInliers.length < MIN_INLIER_COUNT) return IDENTITY;
  const refinedInliers = listInliers(matches, fitSimilarity(bestInliers));
  return fitSimilarity(refinedInliers.length < MIN_INLIER_COUNT ? bestInliers : refinedInliers);
}
