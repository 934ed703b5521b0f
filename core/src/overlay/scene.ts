// The scene model: flat SVG paths that the app and the server paint in order.
import type { Size } from "../math";
import { formatPathData, translateOutline, type Outline } from "./outline";

export interface Paint {
  /** "#RRGGBB". */
  color: string;
  /** 0 to 1; absent means opaque. */
  opacity?: number;
  /** When set, the path is stroked with round joins and is not filled. Fills use the non-zero rule. */
  strokeWidth?: number;
}

/** A shape under construction, with the origin at the top left of the overlay's content. */
export interface Layer extends Paint {
  outline: Outline;
  /** The characters, when the outline is text. */
  text?: string;
  /** Marks a stroke of a soft shadow, which a thumbnail can leave out. */
  isShadow?: boolean;
}

export interface Shape extends Omit<Layer, "outline"> {
  /** SVG path data with absolute M, L, Q, C and Z commands. */
  path: string;
}

/** All shapes, shadows included, lie between (0, 0) and (`width`, `height`). */
export interface Scene extends Size {
  shapes: Shape[];
}

/** Styles are drawn at their natural size for a frame whose short side measures this many scene units. */
export const REFERENCE_FRAME_SIDE = 360;

/** Transparent border around a scene's content, which holds its shadow. */
export const SCENE_MARGIN = 12;

export function createScene(contentSize: Size, layers: Layer[]): Scene {
  // The strokes of a shadow share one outline, which is formatted once.
  const pathCache = new Map<Outline, string>();
  const shapes = layers.map(({ outline, ...attributes }) => {
    const path =
      pathCache.get(outline) ?? formatPathData(translateOutline(outline, SCENE_MARGIN, SCENE_MARGIN));
    pathCache.set(outline, path);
    return { ...attributes, path };
  });
  return {
    width: contentSize.width + 2 * SCENE_MARGIN,
    height: contentSize.height + 2 * SCENE_MARGIN,
    shapes: shapes.filter(({ path }) => path !== ""),
  };
}

/** Joins all text of one paint into one shape. The picture is the same, since no shape covers a text. */
export function mergeTextShapes(shapes: Shape[]): Shape[] {
  const textByPaint = new Map<string, Shape>();
  for (const { path, color, opacity } of shapes.filter(({ text }) => text)) {
    const paintKey = `${color} ${opacity}`;
    textByPaint.set(paintKey, { color, opacity, path: (textByPaint.get(paintKey)?.path ?? "") + path });
  }
  return [...shapes.filter(({ text }) => !text), ...textByPaint.values()];
}
