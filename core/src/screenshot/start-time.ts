// Reads when the run started, or estimates it from when the picture was taken.
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { isExists } from "date-fns/isExists";
import { startOfMinute } from "date-fns/startOfMinute";
import { subDays } from "date-fns/subDays";
import type { CalendarDay, DateMatch } from "./date-patterns";
import { findMinimum, isSameRow, measureGap } from "./geometry";
import type { PageLine } from "./page-line";
import type { TextFrame } from "./text-line";
import { WEEKDAY_PATTERNS } from "./vocabulary";

/** In multiples of the date's height. */
const MAX_CLOCK_GAP = 2;
/** An older date may have a misread year or, if it has none, belong to any year. */
const MAX_AGE_DAYS = { withYear: 365, withoutYear: 21 };
/** The day of "8/121:24" is 1 or 12, and the letters in "uml5:29", "jeudil7sept" and "7/1s" may be digits. */
const AMBIGUOUS_DIGITS_PATTERN = /(\D[1-3][0-2]|[il])\d:\d\d|[-/.]\d[bsz]\b|^\D{4,}[il]\d\.?[a-z]{3}/;

/** `estimated`: the text has no date. `uncertain`: it has only part of the start, or several readings. */
export type StartFlag = "estimated" | "uncertain";

export interface StartReading {
  /** ISO 8601 in the phone's offset. */
  value: string;
  flag: StartFlag | null;
  frame: TextFrame | null;
}

export interface PictureTime {
  /** Null when the picture does not say when it was taken. */
  capturedAtMs: number | null;
  nowMs: number;
}

/** A day without a year is its latest occurrence up to `reference`. */
function resolveDay({ year, month, day }: CalendarDay, reference: Date): Date[] {
  const isAhead = new Date(reference.getFullYear(), month - 1, day) > reference;
  const fullYear = year ?? reference.getFullYear() - (isAhead ? 1 : 0);
  return isExists(fullYear, month - 1, day) ? [new Date(fullYear, month - 1, day)] : [];
}

/** The past days that `date` can mean, latest first. */
function listPossibleDays(date: DateMatch, reference: Date, nowMs: number): Date[] {
  if (date.format === "relative") return [subDays(reference, date.daysAgo)];
  return date.days
    .flatMap((day) => resolveDay(day, reference))
    .filter((day) => day.getTime() <= nowMs)
    .sort((first, second) => second.getTime() - first.getTime());
}

function findClockLine(dateLine: PageLine | undefined, lines: readonly PageLine[]): PageLine | undefined {
  if (dateLine?.clock) return dateLine;
  return findMinimum(lines, ({ clock, frame }) => {
    if (!clock) return Infinity;
    if (!dateLine) return clock.isUnmistakable ? frame.top : Infinity;
    const gap = measureGap(frame, dateLine.frame) / dateLine.frame.height;
    return clock.isUnmistakable || gap <= MAX_CLOCK_GAP || isSameRow(frame, dateLine.frame) ? gap : Infinity;
  });
}

function isDayCertain({ text }: PageLine, date: DateMatch, day: Date, time: PictureTime): boolean {
  if (date.format === "relative") return time.capturedAtMs !== null;
  if (WEEKDAY_PATTERNS.some((pattern, weekday) => pattern.test(text) && weekday !== day.getDay()))
    return false;
  if (AMBIGUOUS_DIGITS_PATTERN.test(text)) return false;
  const hasYear = date.days.every(({ year }) => year !== undefined);
  const ageDays = differenceInCalendarDays(time.capturedAtMs ?? time.nowMs, day);
  return ageDays <= MAX_AGE_DAYS[hasYear ? "withYear" : "withoutYear"];
}

/** `lines` must not include the status bar or the run's own time and pace, which look like times of day. */
export function readStartTime(
  lines: readonly PageLine[],
  durationS: number,
  time: PictureTime,
): StartReading {
  const reference = new Date(time.capturedAtMs ?? time.nowMs);
  const estimate = startOfMinute(reference.getTime() - durationS * 1000);
  const dates = lines.flatMap((line) => {
    const { date } = line;
    return date ? listPossibleDays(date, reference, time.nowMs).map((day) => ({ line, date, day })) : [];
  });
  const selected = dates.find(({ line }) => line.clock) ?? dates[0];
  const clockLine = findClockLine(selected?.line, lines);
  const clock = clockLine?.clock;
  const frame = (selected?.line ?? clockLine)?.frame;
  if (!frame) return { value: formatISO(estimate), flag: "estimated", frame: null };

  const day = selected?.day ?? reference;
  const secondOfDay = clock?.secondOfDay ?? estimate.getHours() * 3600 + estimate.getMinutes() * 60;
  const start = new Date(day.getFullYear(), day.getMonth(), day.getDate(), 0, 0, secondOfDay);
  if (
    start.getTime() > (selected && selected.date.format !== "relative" ? time.nowMs : reference.getTime())
  ) {
    return { value: formatISO(subDays(start, 1)), flag: "uncertain", frame };
  }
  const isCertain =
    selected !== undefined &&
    clock !== undefined &&
    !clock.contradictsPeriod &&
    dates.every((other) => differenceInCalendarDays(other.day, day) === 0) &&
    isDayCertain(selected.line, selected.date, day, time) &&
    // Beside a date without words, a "pm" in an unrecognised script may have been lost.
    !(clock.dependsOnPeriod && selected.date.format === "numeric") &&
    (clockLine === selected.line || clock.isUnmistakable);
  return { value: formatISO(start), flag: isCertain ? null : "uncertain", frame };
}
