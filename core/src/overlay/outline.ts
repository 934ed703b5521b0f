// Vector outlines: construction, transformation and conversion to SVG path data.
import type { Point, Rectangle } from "../math";

/** An absolute SVG path command. Arcs are left out so that any transform is a map over the points. */
export interface PathCommand {
  type: "M" | "L" | "Q" | "C" | "Z";
  points: Point[];
}
export type Outline = PathCommand[];

/** A polygon's corner. A positive `radius` rounds it; a negative one cuts a concave notch. */
export interface Corner extends Point {
  radius?: number;
}

type CornerRadii = readonly [topLeft: number, topRight: number, bottomRight: number, bottomLeft: number];

/** Control-point distance at which a cubic Bézier curve approximates a quarter of the unit circle. */
const QUARTER_CIRCLE_KAPPA = 0.5523;

export function mapOutline(outline: Outline, mapPoint: (point: Point) => Point): Outline {
  return outline.map(({ type, points }) => ({ type, points: points.map(mapPoint) }));
}

export function translateOutline(outline: Outline, deltaX: number, deltaY: number): Outline {
  return mapOutline(outline, ({ x, y }) => ({ x: x + deltaX, y: y + deltaY }));
}

export function formatPathData(outline: Outline): string {
  const formatPoint = ({ x, y }: Point) => `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
  return outline.map(({ type, points }) => type + points.map(formatPoint).join(" ")).join("");
}

function getOffsetTowards(from: Point, to: Point, length: number): Point {
  const fraction = length / Math.hypot(to.x - from.x, to.y - from.y);
  return { x: (to.x - from.x) * fraction, y: (to.y - from.y) * fraction };
}

function traceCorner(corner: Corner, previous: Point, next: Point, isFirst: boolean): Outline {
  const type = isFirst ? "M" : "L";
  const { x, y, radius = 0 } = corner;
  if (radius === 0) return [{ type, points: [{ x, y }] }];

  const entry = getOffsetTowards(corner, previous, Math.abs(radius));
  const exit = getOffsetTowards(corner, next, Math.abs(radius));
  const getPoint = (entryWeight: number, exitWeight: number): Point => ({
    x: x + entry.x * entryWeight + exit.x * exitWeight,
    y: y + entry.y * entryWeight + exit.y * exitWeight,
  });
  const controlPoints =
    radius > 0
      ? [getPoint(1 - QUARTER_CIRCLE_KAPPA, 0), getPoint(0, 1 - QUARTER_CIRCLE_KAPPA)]
      : [getPoint(1, QUARTER_CIRCLE_KAPPA), getPoint(QUARTER_CIRCLE_KAPPA, 1)];
  return [
    { type, points: [getPoint(1, 0)] },
    { type: "C", points: [...controlPoints, getPoint(0, 1)] },
  ];
}

export function createPolygon(corners: Corner[]): Outline {
  const getCorner = (index: number) => corners.at(index % corners.length) ?? { x: 0, y: 0 };
  const commands = corners.flatMap((corner, index) =>
    traceCorner(corner, getCorner(index - 1), getCorner(index + 1), index === 0),
  );
  return [...commands, { type: "Z", points: [] }];
}

export function createRectangle(
  { x, y, width, height }: Rectangle,
  radius: number | CornerRadii = 0,
): Outline {
  const radii = typeof radius === "number" ? [radius, radius, radius, radius] : radius;
  const [topLeft, topRight, bottomRight, bottomLeft] = radii.map((value) =>
    Math.min(value, width / 2, height / 2),
  );
  return createPolygon([
    { x, y, radius: topLeft },
    { x: x + width, y, radius: topRight },
    { x: x + width, y: y + height, radius: bottomRight },
    { x, y: y + height, radius: bottomLeft },
  ]);
}

export function createCircle({ x, y }: Point, radius: number): Outline {
  return createRectangle({ x: x - radius, y: y - radius, width: radius * 2, height: radius * 2 }, radius);
}
