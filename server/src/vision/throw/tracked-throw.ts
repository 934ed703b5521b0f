// The tracker's input and result. Both cross a thread boundary, so they hold plain data only.
import type { TrackPoint } from "@kilosnap/core/api/jobs";
import type { Point, Size } from "@kilosnap/core/math";
import type { MediaSource } from "../../render/probe";
import type { Patch } from "./patch";
import type { Plane } from "./plane";

export interface ThrowQuery {
  source: MediaSource;
  startMs: number;
  endMs: number;
  /** Where the runner tapped the flying shoe. */
  hint?: TrackPoint;
}

export interface ShoeCutout {
  patch: Patch;
  /** The RGB pixels of `patch` without the shoe. */
  background: Uint8Array;
  /** The shoe's coverage of each pixel of `patch`, from 0 to 1. */
  matte: Plane;
  /** The matte's area in pixels. */
  area: number;
  /** The direction of the matte's long axis in radians, modulo π. */
  angle: number;
}

/** `x` and `y` are the shoe's centre, which may lie outside the picture. */
export interface ShoeFrame extends Point {
  timeMs: number;
  length: number;
  /** Undefined while the shoe is hidden or out of the picture. */
  cutout?: ShoeCutout;
}

export interface TrackedThrow {
  /** The size of the upright picture in whose pixels `frames` is measured. */
  size: Size;
  /** From the hand to the end of the flight, at up to 30 frames per second. The first and last have a cutout. */
  frames: ShoeFrame[];
}

export function listTrackPoints({ size, frames }: TrackedThrow): TrackPoint[] {
  return frames.map(({ timeMs, x, y }) => ({ timeMs, x: x / size.width, y: y / size.height }));
}
