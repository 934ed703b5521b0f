// Asserts the colour of a decoded pixel.
import type { Point } from "@kilosnap/core/math";
import type { Frame } from "@kilosnap/server/render/frames";
import { expect } from "vitest";
import { getPixel, type Rgb } from "./decode";

/** The default `tolerance` covers rounding in two encodes; a wrong matrix or range errs by 15 or more. */
export function expectColour(frame: Frame, point: Point, expected: Rgb, tolerance = 7): void {
  const actual = getPixel(frame, point);
  const error = Math.max(...actual.map((level, channel) => Math.abs(level - (expected[channel] ?? 0))));
  expect(error, `rgb(${actual}) at ${point.x}, ${point.y}; expected rgb(${expected})`).toBeLessThanOrEqual(
    tolerance,
  );
}
