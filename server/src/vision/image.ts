// The pixel format that every model takes.
import type { Size } from "@kilosnap/core/math";

/** Upright 8-bit RGB, row by row, without padding. */
export interface RgbImage extends Size {
  data: Uint8Array;
}
