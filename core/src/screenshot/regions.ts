// Finds, by position alone where possible, the figures that belong to something other than the run's summary.
import type { Size } from "../math";
import {
  isEvenlySpaced,
  isSameColumn,
  isSameRow,
  measureHeightMismatch,
  measureVerticalGap,
} from "./geometry";
import type { LabelledToken } from "./labels";
import type { PageLine } from "./page-line";
import { listPeriodTotals } from "./period-totals";
import type { TextFrame } from "./text-line";

/** As fractions of the width, so that they also hold for a long, scrolled screenshot. */
const STATUS_BAR_HEIGHT = 0.12;
const MAX_STATUS_TEXT_HEIGHT = 0.065;
const MAX_SIMILAR_HEIGHT_RATIO = 1.3;
/** In multiples of the text height; it spans one unrecognised row. */
const MAX_TABLE_ROW_GAP = 5;
const MAX_ADJACENT_ROW_GAP = 2;
const MAX_CELL_HEIGHT_RATIO = 1.5;
const MIN_SERIES_LENGTH = 3;

export type Region = "status-bar" | "table" | "axis" | "map" | "period-totals";

export interface Figure extends LabelledToken {
  region?: Region;
}

export function isInStatusBar(frame: TextFrame, { width, height }: Size): boolean {
  const isAtTop = frame.top + frame.height <= width * STATUS_BAR_HEIGHT;
  return height > width && isAtTop && frame.height <= width * MAX_STATUS_TEXT_HEIGHT;
}

function isSimilar(first: LabelledToken, second: LabelledToken): boolean {
  return (
    first.shape === second.shape &&
    (first.unit === second.unit || !first.unit || !second.unit) &&
    measureHeightMismatch(first.frame, second.frame) <= MAX_SIMILAR_HEIGHT_RATIO
  );
}

/** Chains of similar figures, each directly under the previous one. */
function listColumns(tokens: readonly LabelledToken[]): LabelledToken[][] {
  const columns: LabelledToken[][] = [];
  for (const token of [...tokens].sort((first, second) => first.frame.top - second.frame.top)) {
    const column = columns.find((cells) => {
      const last = cells.at(-1);
      if (!last || !isSimilar(last, token) || !isSameColumn(last.frame, token.frame)) return false;
      return measureVerticalGap(last.frame, token.frame) <= token.frame.height * MAX_TABLE_ROW_GAP;
    });
    // Only a table's first cell has a label, so a labelled figure starts a new column.
    if (column && !token.role) column.push(token);
    else columns.unshift([token]);
  }
  return columns;
}

/** A list of statistics can stack three times or paces too, but it has one figure per row. */
function listTableCells(tokens: readonly LabelledToken[]): LabelledToken[] {
  const columns = listColumns(tokens).filter((column) => column.length >= MIN_SERIES_LENGTH);
  const areParallel = (first: LabelledToken[], second: LabelledToken[]) =>
    first.filter((cell) => second.some((other) => isSameRow(cell.frame, other.frame))).length >=
    MIN_SERIES_LENGTH;
  return columns
    .filter(
      (column) =>
        column.length > MIN_SERIES_LENGTH ||
        columns.some((other) => other !== column && areParallel(column, other)),
    )
    .flat();
}

/** A table of one or two laps is too short to show as columns, but its rows start with the lap's number. */
function listNumberedRowCells(tokens: readonly LabelledToken[]): LabelledToken[] {
  return tokens
    .filter(
      ({ line, role, unit }) => /^\W*[123]\W*$/.test(line.text) && !unit && (role ?? "partial") === "partial",
    )
    .flatMap(({ frame }) => {
      const row = tokens.filter((token) => isSameRow(token.frame, frame));
      const isLapRow = row.every(
        (cell) => cell.frame.left >= frame.left && cell.frame.height < frame.height * 2,
      );
      return isLapRow && row.length >= MIN_SERIES_LENGTH ? row : [];
    });
}

/** A misread cell no longer resembles its column, but it still stands between or beside the cells of its row. */
function listMisreadCells(
  tokens: readonly LabelledToken[],
  cells: readonly LabelledToken[],
): LabelledToken[] {
  return tokens.filter(({ frame }) => {
    const row = cells.filter(
      (cell) => isSameRow(cell.frame, frame) && frame.height < cell.frame.height * MAX_CELL_HEIGHT_RATIO,
    );
    return row.length >= MIN_SERIES_LENGTH;
  });
}

/** A lap that has lost its number repeats the columns of the row above. */
function listUnnumberedRowCells(
  tokens: readonly LabelledToken[],
  cells: readonly LabelledToken[],
): LabelledToken[] {
  const alignedTokens = tokens.filter(
    (token) =>
      !token.role &&
      !token.unit &&
      cells.some(
        (cell) =>
          cell.frame.top < token.frame.top &&
          isSimilar(cell, token) &&
          isSameColumn(cell.frame, token.frame) &&
          measureVerticalGap(cell.frame, token.frame) <= token.frame.height * MAX_ADJACENT_ROW_GAP,
      ),
  );
  return alignedTokens.filter(
    ({ frame }) => alignedTokens.filter((other) => isSameRow(other.frame, frame)).length >= MIN_SERIES_LENGTH,
  );
}

function getOrdinalValue({ shape, parts }: LabelledToken): number {
  return shape === "decimal"
    ? Number(parts.join("."))
    : parts.reduce((sum, part) => sum * 60 + Number(part), 0);
}

/** A chart's horizontal axis is a row of similar figures that rise in equal steps. */
function isAxisTick(token: LabelledToken, tokens: readonly LabelledToken[]): boolean {
  const values = tokens
    .filter((other) => isSimilar(token, other) && isSameRow(token.frame, other.frame))
    .sort((first, second) => first.frame.left - second.frame.left)
    .map(getOrdinalValue);
  // Rounded ticks are irregular, but a summary rarely has more than three figures in a row.
  const tolerance = values.length > MIN_SERIES_LENGTH ? Infinity : 0.1;
  return values.length >= MIN_SERIES_LENGTH && isEvenlySpaced(values, tolerance);
}

/** A pace chart's vertical axis is a column of whole minutes. */
function isPaceTick(token: LabelledToken, tokens: readonly LabelledToken[]): boolean {
  const ticks = tokens.filter(
    ({ parts, shape, unit, frame }) =>
      shape === token.shape &&
      shape !== "decimal" &&
      !unit &&
      parts.slice(1).join() === "00" &&
      isSameColumn(frame, token.frame),
  );
  return (
    ticks.includes(token) &&
    ticks.some((tick) => Math.abs(getOrdinalValue(tick) - getOrdinalValue(token)) === 60)
  );
}

export function assignRegions(
  tokens: readonly LabelledToken[],
  lines: readonly PageLine[],
  size: Size,
): Figure[] {
  const regularCells = [...new Set([...listTableCells(tokens), ...listNumberedRowCells(tokens)])];
  const tableCells = new Set([
    ...regularCells,
    ...listMisreadCells(tokens, regularCells),
    ...listUnnumberedRowCells(tokens, regularCells),
  ]);

  const mapMarkers = tokens.filter(
    ({ line, role }) => /^\d\d? ?(km|mi)$/.test(line.text) && role !== "distance",
  );

  function findRegion(token: LabelledToken): Region | undefined {
    if (isInStatusBar(token.frame, size) && (token.unit ?? "other") === "other" && token.role !== "duration")
      return "status-bar";
    if (tableCells.has(token)) return "table";
    if (mapMarkers.length > 1 && mapMarkers.includes(token)) return "map";
    return isAxisTick(token, tokens) || isPaceTick(token, tokens) ? "axis" : undefined;
  }

  const figures = tokens.map((token): Figure => ({ ...token, region: findRegion(token) }));
  const periodTotals = listPeriodTotals(
    figures.filter(({ region }) => region === undefined),
    lines,
  );
  return figures.map((figure) =>
    periodTotals.includes(figure) ? { ...figure, region: "period-totals" } : figure,
  );
}
