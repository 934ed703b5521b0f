// The catalogue of overlay styles and the entry point that turns a run into a scene.
import { clamp } from "../math";
import type { RunStats } from "../runs/run";
import { getOverlayContent, type OverlayContent } from "./content";
import { overlayStyleSchema, type OverlayOptions, type OverlayStyle } from "./options";
import type { Scene } from "./scene";
import { buildBadgeScene } from "./styles/badge";
import { buildBibScene } from "./styles/bib";
import { buildBubbleScene } from "./styles/bubble";
import { buildNumbersScene } from "./styles/numbers";
import { buildSplitsScene } from "./styles/splits";
import { buildTicketScene } from "./styles/ticket";

interface StyleDefinition {
  name: string;
  /** Clockwise rotation at which the style is first placed on a photo. Scenes themselves are level. */
  tiltDegrees: number;
  buildScene: (content: OverlayContent) => Scene;
}

export const OVERLAY_STYLES: Record<OverlayStyle, StyleDefinition> = {
  numbers: { name: "Numbers", tiltDegrees: 0, buildScene: buildNumbersScene },
  bubble: { name: "Bubble", tiltDegrees: -4, buildScene: buildBubbleScene },
  ticket: { name: "Ticket", tiltDegrees: -3, buildScene: buildTicketScene },
  badge: { name: "Badge", tiltDegrees: 0, buildScene: buildBadgeScene },
  bib: { name: "Bib", tiltDegrees: 3, buildScene: buildBibScene },
  splits: { name: "Splits", tiltDegrees: 0, buildScene: buildSplitsScene },
};

export function listAvailableStyles(run: RunStats): OverlayStyle[] {
  return overlayStyleSchema.options.filter((style) => style !== "splits" || run.splits.length > 0);
}

/** Returns `style`, or "numbers" when `run` lacks the data for it. */
export function resolveStyle(run: RunStats, style: OverlayStyle): OverlayStyle {
  return listAvailableStyles(run).includes(style) ? style : "numbers";
}

/** `progress` (0 to 1, linear) counts the figures up and grows the bars; it never changes the scene's size. */
export function buildOverlayScene(run: RunStats, options: OverlayOptions, progress = 1): Scene {
  const content = getOverlayContent(run, options, clamp(progress, 0, 1));
  return OVERLAY_STYLES[resolveStyle(run, options.style)].buildScene(content);
}
