// Finds lines of text as rows of similar glyphs. Tesseract's own layout analysis expects a printed page, and
// loses very large figures, text inside rings and text on photos.
import { getCenterX, isSameRow, measureHorizontalGap } from "@kilosnap/core/screenshot/geometry";
import type { TextFrame } from "@kilosnap/core/screenshot/text-line";
import { listComponents, type Component, type GreyImage } from "./components";

/** Those of dark text apply to the negative. White text on a bright sky needs the highest. */
const THRESHOLDS = { light: [70, 115, 160, 200, 222, 240], dark: [50, 110, 165, 215] };
/** These separate pure white from the palest parts of a photo, and from a watermark under it. */
const WHITE_THRESHOLDS = [232, 246];
const GLYPH_HEIGHT_RANGE = { min: 14, max: 400 };
const MIN_FIGURE_COMPONENT_COUNT = 3;
const MIN_GLYPH_CONTRAST = 25;
/** Allows for glyphs that touch. */
const MAX_GLYPH_ASPECT_RATIO = 3;
/** Covers lower-case beside capitals. A unit in much smaller type is read separately, at its own scale. */
const MAX_HEIGHT_RATIO = 1.55;
/** The following are in multiples of the text height. */
const MAX_GLYPH_GAP = 1.4;
const MIN_MARK_SIZE = 0.07;
const MAX_MARK_OVERHANG = { top: 0.25, bottom: 0.4 };
const MAX_PRIME_OFFSET = 0.7;

export interface TextRegion {
  /** The picture or its negative, whichever shows the text brighter than `threshold`. */
  image: GreyImage;
  threshold: number;
  /** Glyphs and punctuation. */
  components: Component[];
  frame: TextFrame;
  textHeight: number;
  score: number;
}

export function getBoundingFrame(frames: readonly TextFrame[]): TextFrame {
  const left = Math.min(...frames.map((frame) => frame.left));
  const top = Math.min(...frames.map((frame) => frame.top));
  const width = Math.max(...frames.map((frame) => frame.left + frame.width)) - left;
  const height = Math.max(...frames.map((frame) => frame.top + frame.height)) - top;
  return { left, top, width, height };
}

function isGlyph({ width, height, contrast }: Component): boolean {
  return (
    height >= GLYPH_HEIGHT_RANGE.min &&
    height <= GLYPH_HEIGHT_RANGE.max &&
    width <= height * MAX_GLYPH_ASPECT_RATIO &&
    contrast >= MIN_GLYPH_CONTRAST
  );
}

function areNeighbours(first: Component, second: Component): boolean {
  const height = Math.max(first.height, second.height);
  return (
    isSameRow(first, second) &&
    height <= Math.min(first.height, second.height) * MAX_HEIGHT_RATIO &&
    measureHorizontalGap(first, second) <= height * MAX_GLYPH_GAP
  );
}

function groupGlyphs(glyphs: readonly Component[]): Component[][] {
  const rows: Component[][] = [];
  for (const glyph of glyphs.toSorted((first, second) => first.left - second.left)) {
    const row = rows.findLast((members) => members.slice(-2).some((member) => areNeighbours(member, glyph)));
    if (row) row.push(glyph);
    else rows.push([glyph]);
  }
  return rows;
}

/** Separators lie between the glyphs, and the primes of a pace follow them in the upper half of the line. */
function isMarkOf(line: TextFrame, mark: Component): boolean {
  const top = (mark.top - line.top) / line.height;
  const bottom = top + mark.height / line.height;
  if (top < -MAX_MARK_OVERHANG.top || bottom > 1 + MAX_MARK_OVERHANG.bottom || top > 1 || bottom < 0)
    return false;
  const right = line.left + line.width + (bottom < 0.6 ? line.height * MAX_PRIME_OFFSET : 0);
  return (
    mark.left >= line.left &&
    getCenterX(mark) <= right &&
    mark.width <= line.height * MAX_GLYPH_GAP &&
    Math.max(mark.width, mark.height) >= line.height * MIN_MARK_SIZE
  );
}

function listRegions(image: GreyImage, threshold: number): TextRegion[] {
  const allComponents = listComponents(image, threshold);
  return groupGlyphs(allComponents.filter(isGlyph)).flatMap((glyphs) => {
    const line = getBoundingFrame(glyphs);
    // A lone glyph is worth reading only if it has the proportions of a digit.
    if (glyphs.length === 1 && line.width > line.height * 0.85) return [];
    const components = [...new Set([...glyphs, ...allComponents.filter((mark) => isMarkOf(line, mark))])];
    const heights = glyphs.map(({ height }) => height).sort((first, second) => second - first);
    const textHeight = heights[Math.floor(heights.length / 4)] ?? line.height;
    // More marks than glyphs are the texture of a photo.
    const clutter = Math.max(1, components.length / glyphs.length - 1);
    const score = glyphs.reduce((sum, glyph) => sum + glyph.contrast * Math.sqrt(glyph.height), 0) / clutter;
    return [{ image, threshold, components, frame: getBoundingFrame(components), textHeight, score }];
  });
}

function sortByScore(regions: readonly TextRegion[]): TextRegion[] {
  return regions.toSorted((first, second) => second.score - first.score);
}

/** Sorted by descending score. A line is listed once for each threshold that separates it from its background. */
export function detectText(image: GreyImage): TextRegion[] {
  const negative = { ...image, pixels: image.pixels.map((value) => 255 - value) };
  return sortByScore([
    ...THRESHOLDS.light.flatMap((threshold) => listRegions(image, threshold)),
    ...THRESHOLDS.dark.flatMap((threshold) => listRegions(negative, threshold)),
  ]);
}

/** The lines of pure white that are long enough to hold a figure, sorted by descending score. */
export function detectWhiteText(image: GreyImage): TextRegion[] {
  const regions = WHITE_THRESHOLDS.flatMap((threshold) => listRegions(image, threshold));
  return sortByScore(regions.filter(({ components }) => components.length >= MIN_FIGURE_COMPONENT_COUNT));
}
