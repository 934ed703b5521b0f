// Sets a line of text as kerned glyph outlines, on a straight baseline or along a circle.
import type { Point } from "../math";
import { CAP_HEIGHT, getGlyph, getKerning, type FontName } from "./font";
import { mapOutline, type Outline } from "./outline";
import type { Layer, Paint } from "./scene";

export interface TextStyle {
  font: FontName;
  size: number;
  /** Extra space between characters, in em. */
  tracking?: number;
}

export interface TextSpan extends TextStyle {
  text: string;
  /** The value that `text` is counting up to. The span keeps this value's width, so nothing around it moves. */
  finalText?: string;
}

interface LinePosition extends Point {
  /** Which part of the line is at `x`; `y` is the baseline. */
  align?: keyof typeof ALIGN_FRACTIONS;
}

interface ArcPosition {
  center: Point;
  /** Distance from `center` to the middle of the capitals. */
  radius: number;
  side: "top" | "bottom";
}

interface GlyphCell {
  character: string;
  style: TextStyle;
  width: number;
  /** Kerning and tracking before the next cell. */
  gap: number;
}

const ALIGN_FRACTIONS = { left: 0, center: 0.5, right: 1 };

function isDigit({ character }: GlyphCell): boolean {
  return /\d/.test(character);
}

function createCells(text: string, style: TextStyle): GlyphCell[] {
  const { font, size, tracking = 0 } = style;
  return [...text].map((character, index) => {
    const isLast = index === text.length - 1;
    const gap = isLast ? 0 : (getKerning(font, text.slice(index, index + 2)) + tracking) * size;
    return { character, style, width: getGlyph(font, character).advance * size, gap };
  });
}

/** A counting span is an odometer: the digits of `text`, zero-padded, fill equal cells of `finalText`. */
function layOutSpan({ text, finalText = text, ...style }: TextSpan): GlyphCell[] {
  const cells = createCells(finalText, style);
  if (text === finalText) return cells;

  const digitCells = cells.filter(isDigit);
  const meanWidth = digitCells.reduce((sum, cell) => sum + cell.width, 0) / digitCells.length;
  const digits = text.replace(/\D/g, "").padStart(digitCells.length, "0");
  return cells.map((cell) =>
    isDigit(cell) ? { ...cell, character: digits.charAt(digitCells.indexOf(cell)), width: meanWidth } : cell,
  );
}

export function measureText(spans: TextSpan[]): number {
  const cells = spans.flatMap((span) => createCells(span.finalText ?? span.text, span));
  return cells.reduce((sum, { width, gap }) => sum + width + gap, 0);
}

/** Reduces the font sizes in proportion until the line is at most `maxWidth` wide. */
export function fitText(spans: TextSpan[], maxWidth: number): TextSpan[] {
  const scale = Math.min(1, maxWidth / measureText(spans));
  return spans.map((span) => ({ ...span, size: span.size * scale }));
}

/** `placePoint` receives each point relative to its glyph's centre, and that centre's offset along the line. */
function drawGlyphs(
  spans: TextSpan[],
  paint: Paint,
  placePoint: (point: Point, offset: number) => Point,
): Layer {
  const cells = spans.flatMap(layOutSpan);
  const outline: Outline = [];
  let cursor = 0;
  for (const { character, style, width, gap } of cells) {
    const glyph = getGlyph(style.font, character);
    const scaleX = Math.min(style.size, width / glyph.advance);
    const offset = cursor + width / 2;
    const mapPoint = ({ x, y }: Point) =>
      placePoint({ x: (x - glyph.advance / 2) * scaleX, y: y * style.size }, offset);
    outline.push(...mapOutline(glyph.outline, mapPoint));
    cursor += width + gap;
  }
  return { ...paint, outline, text: cells.map(({ character }) => character).join("") };
}

export function drawText(spans: TextSpan[], { x, y, align = "left", ...paint }: LinePosition & Paint): Layer {
  const left = x - measureText(spans) * ALIGN_FRACTIONS[align];
  return drawGlyphs(spans, paint, (point, offset) => ({ x: left + offset + point.x, y: y + point.y }));
}

/** Centres the line on the top or bottom of a circle, upright in both cases. */
export function drawArcText(
  spans: TextSpan[],
  { center, radius, side, ...paint }: ArcPosition & Paint,
): Layer {
  const halfWidth = measureText(spans) / 2;
  const halfCapHeight = (Math.max(...spans.map(({ size }) => size)) * CAP_HEIGHT) / 2;
  const signedRadius = side === "top" ? radius : -radius;
  return drawGlyphs(spans, paint, (point, offset) => {
    const angle = (offset - halfWidth) / signedRadius;
    const y = point.y + halfCapHeight - signedRadius;
    return {
      x: center.x + point.x * Math.cos(angle) - y * Math.sin(angle),
      y: center.y + point.x * Math.sin(angle) + y * Math.cos(angle),
    };
  });
}
