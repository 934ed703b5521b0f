// Separates a line's date and time of day from the text that can hold the run's figures.
import { matchClock, matchDate, type ClockMatch, type DateMatch } from "./date-patterns";
import { normalizeLine } from "./normalize-line";
import type { TextFrame, TextLine } from "./text-line";

/** Longer lines are prose, and the limit bounds the cost of matching. */
const MAX_LINE_LENGTH = 160;

export interface PageLine {
  /** Normalised and lower-cased. */
  text: string;
  /** `text` with the date, and a time that is certainly a time of day, replaced by spaces. */
  figureText: string;
  frame: TextFrame;
  date?: DateMatch;
  clock?: ClockMatch;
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
  const figureText = isTimeOfDay ? maskText(clockText, clock.text) : textWithoutDate;
  return { text, figureText, frame: line.frame, date, clock };
}
