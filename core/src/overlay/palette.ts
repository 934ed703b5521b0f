// The overlays' colours. They belong to the picture, so they do not follow the app's theme.
import type { OverlayAccent } from "./options";

export const OVERLAY_COLORS = {
  ink: "#111318",
  white: "#FFFFFF",
  paper: "#FFFBEE",
  shadow: "#000000",
} as const;

export interface AccentPalette {
  /** The accent as a surface. */
  fill: string;
  /** Text on `fill`. */
  onFill: string;
  /** The accent as text or a line on a dark background. */
  onDark: string;
  /** The accent as a line on a bright background. */
  onLight: string;
}

const { ink, white } = OVERLAY_COLORS;

export const ACCENT_PALETTES: Record<OverlayAccent, AccentPalette> = {
  volt: { fill: "#D4FF3A", onFill: ink, onDark: "#D4FF3A", onLight: ink },
  white: { fill: "#ECEEF2", onFill: ink, onDark: white, onLight: ink },
  black: { fill: ink, onFill: white, onDark: white, onLight: ink },
  red: { fill: "#E03016", onFill: white, onDark: "#FF7A5F", onLight: "#E03016" },
  blue: { fill: "#38BDF8", onFill: ink, onDark: "#38BDF8", onLight: "#0284C7" },
};
