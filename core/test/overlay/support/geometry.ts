// Measures a scene from its path data alone, independently of the layout code.
import { lerp, type Point } from "../../../src/math";

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const CURVE_FRACTIONS = [0.25, 0.5, 0.75, 1];

function evaluateCurve(points: Point[], fraction: number): Point {
  if (points.length === 1) return points[0];
  const reduced = points.slice(1).map((point, index) => ({
    x: lerp(points[index].x, point.x, fraction),
    y: lerp(points[index].y, point.y, fraction),
  }));
  return evaluateCurve(reduced, fraction);
}

/** One polygon per subpath. */
export function flattenPath(path: string): Point[][] {
  const polygons: Point[][] = [];
  let polygon: Point[] = [];
  for (const [, type, coordinates] of path.matchAll(/([MLQC])([^A-Z]*)/g)) {
    const points = [...coordinates.matchAll(/(\S+) (\S+)/g)].map(([, x, y]) => ({
      x: Number(x),
      y: Number(y),
    }));
    if (type === "M") {
      polygon = [];
      polygons.push(polygon);
    }
    const curve = [...polygon.slice(-1), ...points];
    polygon.push(
      ...(points.length === 1 ? points : CURVE_FRACTIONS.map((fraction) => evaluateCurve(curve, fraction))),
    );
  }
  return polygons;
}

export function getBox(points: Point[]): Box {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  return { left: Math.min(...xs), top: Math.min(...ys), right: Math.max(...xs), bottom: Math.max(...ys) };
}

export function hasOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

export function containsPoint(polygon: Point[], { x, y }: Point): boolean {
  const crossings = polygon.filter((from, index) => {
    const to = polygon[(index + 1) % polygon.length];
    return from.y > y !== to.y > y && x < lerp(from.x, to.x, (y - from.y) / (to.y - from.y));
  });
  return crossings.length % 2 === 1;
}
