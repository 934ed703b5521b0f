// Finds the totals of a week or a month, which agree with their average pace just as one run does.
import { MONTH_HEADING_PATTERN } from "./date-patterns";
import {
  findMinimum,
  getCenterX,
  isEvenlySpaced,
  isSameRow,
  measureHeightMismatch,
  measureVerticalGap,
} from "./geometry";
import type { LabelledToken } from "./labels";
import type { PageLine } from "./page-line";
import { listDurationReadings } from "./readings";
import type { TextFrame } from "./text-line";
import { PERIOD_PATTERN } from "./vocabulary";

/** A longer line that mentions a week is a caption. */
const MAX_HEADING_LENGTH = 32;
/** The headings of a lap table are short and evenly spaced too. */
const TABLE_HEADING_PATTERN = /^(km|[bs]pm)$/;
const MIN_WEEKDAY_COUNT = 5;
const WEEKDAY_SPACING_TOLERANCE = 0.35;
const MAX_COUNT_HEIGHT_MISMATCH = 1.4;
/** With less time per run, the "count" is another figure, such as an elevation that has lost its unit. */
const MIN_MEAN_RUN_DURATION_S = 15 * 60;
/** Multiplies the gap to a distance on the less usual side of a marker. */
const WRONG_SIDE_FACTOR = 8;

interface PeriodMarker {
  frame: TextFrame;
  totalsPosition: "above" | "below";
}

/** In any language, the axis of a weekly chart is a row of short words. Misread text is not evenly spaced. */
function listWeekdayAxes(lines: readonly PageLine[]): PageLine[] {
  const shortWordLines = lines.filter(
    ({ text }) =>
      /^(?:[a-z\u0100-\u1fff\u3040-\ud7ff]\S{0,2}\.?(?: |$))+$/.test(text) &&
      !TABLE_HEADING_PATTERN.test(text),
  );
  return shortWordLines.filter(({ text, frame }) => {
    const centers = shortWordLines
      .filter((other) => isSameRow(frame, other.frame))
      .map((other) => getCenterX(other.frame))
      .sort((first, second) => first - second);
    const isWholeWeek = text.split(" ").length === 7;
    return (
      isWholeWeek ||
      (centers.length >= MIN_WEEKDAY_COUNT && isEvenlySpaced(centers, WEEKDAY_SPACING_TOLERANCE))
    );
  });
}

/** Without a readable label, a count of runs is a small bare number at one end of the row of a time in hours. */
function isRunCount({ role, line, unit, frame }: LabelledToken, tokens: readonly LabelledToken[]): boolean {
  if (unit || !/^\D*\d\d?\D*$/.test(line.text)) return false;
  if (role !== undefined) return role === "run-count";
  const row = tokens.filter((token) => isSameRow(token.frame, frame));
  const startsRow = row.every((token) => token.frame.left >= frame.left);
  // After a pace it would be a count of achievements, but a run's row rarely has only a distance and a time.
  const endsShortRow =
    line.text.length === 1 && row.length === 3 && row.every((token) => token.frame.left <= frame.left);
  return (
    /^\d+$/.test(line.text) &&
    (startsRow || endsShortRow) &&
    row.every((token) => measureHeightMismatch(token.frame, frame) <= MAX_COUNT_HEIGHT_MISMATCH) &&
    row
      .filter(({ shape }) => shape.startsWith("hours"))
      .flatMap(listDurationReadings)
      .some(({ value }) => value >= Number(line.text) * MIN_MEAN_RUN_DURATION_S)
  );
}

function listMarkers(tokens: readonly LabelledToken[], lines: readonly PageLine[]): PeriodMarker[] {
  const headings = lines.filter(
    ({ text }) =>
      text.length <= MAX_HEADING_LENGTH && (PERIOD_PATTERN.test(text) || MONTH_HEADING_PATTERN.test(text)),
  );
  const runCounts = tokens.filter((token) => isRunCount(token, tokens));
  return [
    ...headings.map(({ frame }): PeriodMarker => ({ frame, totalsPosition: "below" })),
    ...[...runCounts, ...listWeekdayAxes(lines)].map(({ frame }): PeriodMarker => ({
      frame,
      totalsPosition: "above",
    })),
  ];
}

/** The distance nearest to each marker of a period, with the figures in its row. */
export function listPeriodTotals(
  tokens: readonly LabelledToken[],
  lines: readonly PageLine[],
): LabelledToken[] {
  const distances = tokens.filter(({ parts, shape, unit }) => {
    if (unit === undefined) return shape === "decimal";
    return (unit === "km" || unit === "mi") && parts.join("").length > 1;
  });
  return listMarkers(tokens, lines).flatMap((marker) => {
    const total = findMinimum(distances, ({ frame }) => {
      const position = frame.top < marker.frame.top ? "above" : "below";
      return (
        measureVerticalGap(frame, marker.frame) * (position === marker.totalsPosition ? 1 : WRONG_SIDE_FACTOR)
      );
    });
    return total ? tokens.filter((token) => isSameRow(token.frame, total.frame)) : [];
  });
}
