// What a template asks the renderer for: source ranges, speed, direction, framing and layers.
import type { Point, Rectangle, Size } from "@kilosnap/core/math";
import type { SKRSContext2D } from "@napi-rs/canvas";

/** Maps output frames to source time. */
export type SceneTiming =
  /** Normal speed; plays in reverse when `startMs > endMs`. `holdMs` then repeats the last frame. */
  | { type: "play"; startMs: number; endMs: number; holdMs?: number }
  /** One source frame, or a photo. */
  | { type: "freeze"; atMs: number; durationMs: number }
  /** One source time per output frame, monotonic in either direction; used for speed ramps. */
  | { type: "remap"; sourceTimesMs: readonly number[] };

/** An RGBA canvas composited over the scene. Sizes and positions are in output pixels. */
export interface SceneLayer {
  /** Rendering cost grows with this area, so keep it close to what is drawn. */
  size: Size;
  /** Draws at this fraction (1/N) of the resolution, for soft effects. `drawFrame` still uses output pixels. */
  downscale?: number;
  /** Top-left corner of the canvas in the output frame; rounded down to even pixels (4:2:0 chroma). */
  getPosition(frameIndex: number): Point;
  /** Draws on a cleared canvas. Frames may be asked for in any order. */
  drawFrame(context: SKRSContext2D, frameIndex: number): void;
  /** From this frame on, the picture and position no longer change and `drawFrame` is not called again. */
  staticFromFrameIndex?: number;
}

/** Multipliers; 1 leaves the footage unchanged. */
export interface Grade {
  brightness: number;
  saturation: number;
}

export interface ScenePlan {
  timing: SceneTiming;
  /** Centre of the 9:16 crop, in fractions of the upright source frame. Default: the frame's centre. */
  getCropCenter?(frameIndex: number): Point;
  /** Magnification at the first and last frame; 1 is the full 9:16 crop. */
  zoom?: { from: number; to: number };
  /** Applies to the footage under the layers. */
  getGrade?(frameIndex: number): Grade;
  /** What the stats must not cover, such as the runner's face, in output pixels. */
  subjectAreas?: readonly Rectangle[];
  /** The clip's own sound, none, or synthesised mono samples at 48 kHz. */
  audio: "source" | "silent" | Float32Array;
  layers: readonly SceneLayer[];
}
