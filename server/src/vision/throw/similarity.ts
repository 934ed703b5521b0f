// Similarity transforms (rotation, uniform scale, translation), the model of camera motion between frames.
import type { Point } from "@kilosnap/core/math";

/** `cos` and `sin` include the scale; `x` and `y` are the translation. */
export interface Similarity extends Point {
  cos: number;
  sin: number;
}

export interface PointMatch {
  from: Point;
  to: Point;
}

export const IDENTITY: Similarity = { cos: 1, sin: 0, x: 0, y: 0 };

export function transformPoint({ cos, sin, x, y }: Similarity, point: Point): Point {
  return { x: cos * point.x - sin * point.y + x, y: sin * point.x + cos * point.y + y };
}

/** Applies `inner` first, then `outer`. */
export function composeTransforms(outer: Similarity, inner: Similarity): Similarity {
  const { x, y } = transformPoint(outer, inner);
  return {
    cos: outer.cos * inner.cos - outer.sin * inner.sin,
    sin: outer.sin * inner.cos + outer.cos * inner.sin,
    x,
    y,
  };
}

function invertTransform(transform: Similarity): Similarity {
  const squaredScale = transform.cos ** 2 + transform.sin ** 2;
  const rotation = { cos: transform.cos / squaredScale, sin: -transform.sin / squaredScale, x: 0, y: 0 };
  const { x, y } = transformPoint(rotation, transform);
  return { cos: rotation.cos, sin: rotation.sin, x: -x, y: -y };
}

/** Maps one frame's pixels to another's, given the transform of each into a common frame. */
export function getRelativeTransform(from: Similarity, to: Similarity): Similarity {
  return composeTransforms(invertTransform(to), from);
}

function getCentroid(points: readonly Point[]): Point {
  return {
    x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
    y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
  };
}

/** Least-squares fit; needs two matches with distinct `from` points. */
export function fitSimilarity(matches: readonly PointMatch[]): Similarity {
  const fromCentroid = getCentroid(matches.map((match) => match.from));
  const toCentroid = getCentroid(matches.map((match) => match.to));
  let dotSum = 0;
  let crossSum = 0;
  let squaredSum = 0;
  for (const { from, to } of matches) {
    const fromX = from.x - fromCentroid.x;
    const fromY = from.y - fromCentroid.y;
    dotSum += fromX * (to.x - toCentroid.x) + fromY * (to.y - toCentroid.y);
    crossSum += fromX * (to.y - toCentroid.y) - fromY * (to.x - toCentroid.x);
    squaredSum += fromX ** 2 + fromY ** 2;
  }
  const cos = dotSum / squaredSum;
  const sin = crossSum / squaredSum;
  const rotated = transformPoint({ cos, sin, x: 0, y: 0 }, fromCentroid);
  return { cos, sin, x: toCentroid.x - rotated.x, y: toCentroid.y - rotated.y };
}
