// Numeric helpers and geometry types shared by the app and the server.
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

export function clamp(value: number, minimum: number, maximum: number): number {
  "worklet";
  return Math.min(Math.max(value, minimum), maximum);
}

export function lerp(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Avoids `Math.hypot`, which is several times slower in the tracker's inner loops. */
export function getDistance(from: Point, to: Point): number {
  "worklet";
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

export function getIntersectionArea(first: Rectangle, second: Rectangle): number {
  const width = Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height = Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return Math.max(0, width) * Math.max(0, height);
}
