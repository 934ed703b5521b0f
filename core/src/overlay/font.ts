// Reads glyph outlines and kerning from the generated table, in em units.
import { FONT_TABLES } from "./glyphs.generated";
import type { Outline, PathCommand } from "./outline";

/** Barlow Condensed: `label` is SemiBold, `figure` is Bold and `display` is ExtraBold Italic. */
export type FontName = "label" | "figure" | "display";

export interface FontTable {
  glyphs: Record<string, { advance: number; outline: string }>;
  kerning: Record<string, number>;
}

export interface Glyph {
  advance: number;
  /** The origin is the left end of the baseline, and y points down. */
  outline: Outline;
}

const UNITS_PER_EM = 1000;

/** Height of capitals and digits, as a fraction of the font size. */
export const CAP_HEIGHT = 0.7;

const glyphCache = new Map<string, Glyph>();

function decodeCommand(encoded: string): PathCommand {
  const points = [...encoded.matchAll(/(-?\d+) (-?\d+)/g)].map(([, x, y]) => ({
    x: Number(x) / UNITS_PER_EM,
    y: Number(y) / UNITS_PER_EM,
  }));
  return { type: encoded.charAt(0) as PathCommand["type"], points };
}

export function getGlyph(font: FontName, character: string): Glyph {
  const cachedGlyph = glyphCache.get(font + character);
  if (cachedGlyph) return cachedGlyph;

  const entry = FONT_TABLES[font].glyphs[character];
  if (!entry) throw new Error(`getGlyph: character "${character}" is not in the table of font "${font}"`);
  const outline = entry.outline.split(",").filter(Boolean).map(decodeCommand);
  const glyph = { advance: entry.advance / UNITS_PER_EM, outline };
  glyphCache.set(font + character, glyph);
  return glyph;
}

export function getKerning(font: FontName, characterPair: string): number {
  return (FONT_TABLES[font].kerning[characterPair] ?? 0) / UNITS_PER_EM;
}
