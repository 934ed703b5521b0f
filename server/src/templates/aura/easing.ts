// The easing curve of every ramp and fade in the Shoe Aura reel.
import { clamp } from "@kilosnap/core/math";

/** Rises from 0 at `start` to 1 at `end`, with zero slope at both. */
export function smoothstep(start: number, end: number, value: number): number {
  const fraction = clamp((value - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}
