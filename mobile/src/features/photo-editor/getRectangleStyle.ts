// Positions a view at a rectangle inside its parent.
import type { Rectangle } from "@kilosnap/core/math";

export function getRectangleStyle({ x, y, width, height }: Rectangle) {
  return { position: "absolute", left: x, top: y, width, height } as const;
}
