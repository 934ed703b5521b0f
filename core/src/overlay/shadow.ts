// Soft shadows made of stacked translucent strokes, since blur filters differ between painters.
import { getDistance } from "../math";
import { translateOutline, type Outline } from "./outline";
import { OVERLAY_COLORS } from "./palette";
import type { Layer } from "./scene";

interface ShadowOptions {
  color: string;
  radius: number;
  strokeCount: number;
  strokeOpacity: number;
}

/** Above 1 the strokes are denser near the outline, which approximates a Gaussian falloff. */
const FALLOFF_EXPONENT = 1.25;

/** In scene units. A soft shadow shows neither a shorter edge nor the bend of a shorter curve. */
const MIN_EDGE_LENGTH = 1.2;
const MIN_CURVE_LENGTH = 3;

/** Removes over half of a text outline's path data, which each stroke of a shadow repeats. */
function simplifyOutline(outline: Outline): Outline {
  const simplified: Outline = [];
  let start = { x: 0, y: 0 };
  for (const command of outline) {
    const end = command.points.at(-1) ?? start;
    const length = getDistance(start, end);
    const isEdge = command.type !== "M" && command.type !== "Z";
    if (isEdge && length < MIN_EDGE_LENGTH) continue;
    simplified.push(isEdge && length < MIN_CURVE_LENGTH ? { type: "L", points: [end] } : command);
    start = end;
  }
  return simplified;
}

function drawShadow(outline: Outline, { color, radius, strokeCount, strokeOpacity }: ShadowOptions): Layer[] {
  return Array.from({ length: strokeCount }, (_, index) => ({
    outline,
    color,
    opacity: strokeOpacity * (1.5 - index / (strokeCount - 1)),
    strokeWidth: 2 * radius * ((index + 1) / strokeCount) ** FALLOFF_EXPONENT,
    isShadow: true,
  }));
}

/** Goes under an opaque card: a drop shadow for bright photos and a light rim for dark ones. */
export function drawCardShadow(outline: Outline): Layer[] {
  const options = { color: OVERLAY_COLORS.shadow, radius: 9, strokeCount: 16, strokeOpacity: 0.014 };
  const rim = { outline, color: OVERLAY_COLORS.white, opacity: 0.3, strokeWidth: 1 };
  return [...drawShadow(translateOutline(outline, 0, 2), options), rim];
}

/** Goes under `layers` that are drawn straight on the picture. */
export function drawTextShadow(layers: Layer[], color: string = OVERLAY_COLORS.shadow): Layer[] {
  const outline = simplifyOutline(layers.flatMap((layer) => layer.outline));
  return drawShadow(outline, { color, radius: 7, strokeCount: 10, strokeOpacity: 0.024 });
}
