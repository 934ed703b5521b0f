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
