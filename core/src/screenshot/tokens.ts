// Splits a line into figures. It needs no spaces, because recognition often joins neighbouring cells.
import { HOUR_WORDS, MINUTE_WORDS, SECOND_WORDS } from "../runs/unit-words";
import { sliceFrame } from "./geometry";
import type { PageLine } from "./page-line";
import type { TextFrame } from "./text-line";
import { matchLeadingUnit, type FigureUnit } from "./units";

export type TokenShape =
  /** `1:02:03`, `4:34'24`, `1h 2m 3s`. */
  | "hours-minutes-seconds"
  /** `1h 2m`. */
  | "hours-minutes"
  /** `52:30.45`, which may also be `1:02:03` with a misread colon. */
  | "stopwatch"
  /** `52:30`, `52m 30s`. */
  | "minutes-seconds"
  /** `5'15"`. */
  | "primed"
  /** `45 min`. */
  | "minutes"
  | "decimal"
  | "integer";

export interface Token {
  shape: TokenShape;
  /** The digit groups, most significant first. */
  parts: string[];
  /** True for `52m 30s`, as opposed to `52:30`. */
  isWorded: boolean;
  unit?: FigureUnit;
  /** The text between the previous figure and this one. */
  prefix: string;
  /** The text after the line's last figure and its unit; empty for the other figures. */
  suffix: string;
  /** Covers the figure and its unit. */
  frame: TextFrame;
  line: PageLine;
}

const HOURS = `(\\d{1,3}) ?(?:${HOUR_WORDS})[.:]? ?`;
const MINUTE_UNIT = ` ?(?:${MINUTE_WORDS})[.:]? ?`;
const SIXTY = "([0-5]\\d)";
/** Rejects digits that begin the next cell. */
const CELL_END = "(?![\\d:']|[.,]\\d)";
const FRACTION = `(?:[.,]\\d{1,2}${CELL_END})?`;

const SHAPE_SOURCES: [TokenShape, string][] = [
  ["hours-minutes-seconds", `${HOURS}(\\d{1,2})${MINUTE_UNIT}(\\d{1,2}) ?(?:${SECOND_WORDS})(?![a-z])`],
  ["hours-minutes-seconds", `(\\d{1,3})(?:[:'°]|h ?)${SIXTY}[:'](\\d\\d)${FRACTION}"?`],
  ["hours-minutes-seconds", `(\\d{1,2})[.,]${SIXTY}[.:']${SIXTY}(?:\\.\\d)?${CELL_END}`],
  ["hours-minutes", `${HOURS}([0-5]?\\d)(?: ?(?:${MINUTE_WORDS})(?![a-z])|$)`],
  ["minutes-seconds", `(\\d{1,3})${MINUTE_UNIT}(\\d\\d?)(?: ?(?:${SECOND_WORDS})(?![a-z])|$)`],
  ["stopwatch", `(\\d{1,2}):${SIXTY}[.,]?(\\d\\d)${CELL_END}`],
  ["minutes-seconds", `(\\d{1,4}):${SIXTY}${FRACTION}`],
  ["primed", `(\\d{1,3})(?: ?['"] ?|°)${SIXTY}${FRACTION}["']*`],
  ["primed", `(\\d{1,2})[°*., ]?${SIXTY}["']+(?!\\d\\d")`],
  ["decimal", "(\\d{1,3})[.,](\\d\\d)(?=\\d{1,2}[:'h]|\\d{1,2}m ?\\d|\\d\\d)"],
  ["decimal", "(\\d+(?:[.,]\\d{3}(?=[.,]\\d))?)[.,](\\d{1,3})"],
  ["minutes", `(\\d{1,3}) ?(?![mм](?![a-zа-я]))(?:${MINUTE_WORDS})(?![a-z/])`],
  ["integer", "(\\d+)"],
];
const SHAPE_PATTERNS = SHAPE_SOURCES.map(([shape, source]) => [shape, new RegExp(`^${source}`)] as const);

function matchFigure(text: string): { shape: TokenShape; parts: string[]; length: number } | undefined {
  for (const [shape, pattern] of SHAPE_PATTERNS) {
    const match = pattern.exec(text);
    if (match) return { shape, parts: match.slice(1), length: match[0].length };
  }
  return undefined;
}

/** True for `5:15` and `5'15"`, which write both paces and short times. */
export function hasPaceNotation({ shape, isWorded }: Token): boolean {
  return shape === "primed" || (shape === "minutes-seconds" && !isWorded);
}

export function scanTokens(line: PageLine): Token[] {
  const text = line.figureText;
  const tokens: Token[] = [];
  let previousEnd = 0;
  for (const { index: start } of text.matchAll(/\d/g)) {
    const figure = start >= previousEnd ? matchFigure(text.slice(start)) : undefined;
    if (!figure) continue;
    const unitMatch = matchLeadingUnit(text.slice(start + figure.length));
    const end = start + figure.length + (unitMatch?.length ?? 0);
    const remainder = text.slice(end);
    tokens.push({
      shape: figure.shape,
      parts: figure.parts.map((part) => part.replace(/\D/g, "")),
      isWorded: /[^\d:.,'"°* ]/.test(text.slice(start, start + figure.length)),
      unit: unitMatch?.unit,
      prefix: text.slice(previousEnd, start),
      suffix: /\d/.test(remainder) ? "" : remainder.trim(),
      frame: sliceFrame(line.frame, start / text.length, end / text.length),
      line,
    });
    previousEnd = end;
  }
  return tokens;
}
