// Separates a line's date and time of day from the text that can hold the run's figures.
import { matchClock, matchDate, type ClockMatch, type DateMatch } from "./date-patterns";
import { normalizeLine } from "./normalize-line";
import type { TextFrame, TextLine } from "./text-line";

/** Longer lines are prose, and the limit bounds the cost of matching. */
const MAX_LINE_LENGTH = 160;
/** Dates whose words were misread, lost or are in an unknown language: `2025%9h26h`, `5. brezna 2026 v`. */
const GARBLED_YEAR_FIRST = "\\W*20[1-3]\\d\\D{0,8}\\d\\d?\\D{0,3}\\d[^:]{0,12}";
const GARBLED_YEAR_LAST = "\\D*\\d\\d?[^\\d:']{1,16}20[1-3]\\d\\D{1,8}\\d?";
const GARBLED_START_PATTERN = new RegExp(
  `^(?:${GARBLED_YEAR_FIRST}|${GARBLED_YEAR_LAST})\\d:[0-5]\\d(?::[0-5]\\d)?`,
);

export interface PageLine {
  /** Normalised and lower-cased. */
  text: string;
  /** `text` with the date, and a time that is certainly a time of day, replaced by spaces. */
  figureText: string;
  frame: TextFrame;
  date?: DateMatch;
  clock?: ClockMatch;
  /** True when the line certainly holds a time of day, even one whose date is illegible. */
  hasTimeOfDay: boolean;
}

function maskText(text: string, part: string): string {
  return text.replace(part, " ".repeat(part.length));
}

export function createPageLine(line: TextLine): PageLine {
  const text = normalizeLine(line.text.slice(0, MAX_LINE_LENGTH));
  const date = matchDate(text);
  const textWithoutDate = maskText(text, date?.text ?? "");
  // Beside a date, "06.30" and "6h30" are times of day too.
  const clockText = date ? textWithoutDate.replace(/\b(\d\d?)[.h](\d\d)\b(?! ?(km|mi))/g, "$1:$2") : text;
  const clock = matchClock(clockText);
  const isTimeOfDay = clock !== undefined && (clock.isUnmistakable || date !== undefined);
  const garbledStart = date ? undefined : GARBLED_START_PATTERN.exec(text)?.[0];
  const timeOfDayText = garbledStart ?? (isTimeOfDay ? clock.text : undefined);
  const figureText = timeOfDayText ? maskText(clockText, timeOfDayText) : textWithoutDate;
  return { text, figureText, frame: line.frame, date, clock, hasTimeOfDay: timeOfDayText !== undefined };
}
