// Reads one run's distance, time, pace and start from recognised lines. It has no per-app templates.
import type { Size } from "../math";
import { METERS_PER_UNIT, type RunTotals, type Unit } from "../runs/run";
import { listCandidates } from "./candidates";
import { getDistanceM, isDoubtful, rankCombinations } from "./combinations";
import { findFlag, type FigureFlag } from "./flags";
import { attachLabels } from "./labels";
import { createPageLine } from "./page-line";
import { findPageUnit, isUnitEvident } from "./page-unit";
import { assignRegions, isInStatusBar } from "./regions";
import { selectFigures } from "./selection";
import { readStartTime, type PictureTime, type StartReading } from "./start-time";
import type { TextFrame, TextLine } from "./text-line";
import { scanTokens } from "./tokens";

/** Bounds the work on a picture of a dense document. */
const MAX_LINE_COUNT = 600;
const MAX_TOKEN_COUNT = 600;

export interface Screenshot extends Size {
  lines: readonly TextLine[];
}

export interface ParseOptions extends PictureTime {
  /** Applies when the picture names no unit. */
  preferredUnit: Unit;
}

export interface FigureReading {
  value: number | null;
  flag: FigureFlag | null;
  frame: TextFrame | null;
}

export interface ScreenshotReading {
  distanceM: FigureReading;
  durationS: FigureReading;
  startAt: StartReading;
  /** The unit in which the picture shows the distance. */
  unit: Unit;
  /** The picture's own average pace, as the time for one kilometre or mile. */
  pace: (RunTotals & { frame: TextFrame }) | null;
}

const UNREADABLE: FigureReading = { value: null, flag: "unreadable", frame: null };

export function parseScreenshot(screenshot: Screenshot, options: ParseOptions): ScreenshotReading {
  const lines = screenshot.lines
    .filter(({ frame }) => frame.width > 0 && frame.height > 0)
    .sort((first, second) => first.frame.top - second.frame.top || first.frame.left - second.frame.left)
    .slice(0, MAX_LINE_COUNT)
    .map(createPageLine);
  const tokens = lines.flatMap(scanTokens).slice(0, MAX_TOKEN_COUNT);
  const figures = assignRegions(attachLabels(tokens, lines), lines, screenshot);
  const candidates = listCandidates(figures);
  const defaultUnit = findPageUnit(lines) ?? options.preferredUnit;
  const combinations = rankCombinations(candidates, defaultUnit);

  const selection = selectFigures(candidates, combinations);
  const { distance, duration } = selection;
  const combination = selection.unit === undefined ? undefined : selection;
  const unit = selection.unit ?? distance?.unit ?? defaultUnit;
  const flag = combination
    ? findFlag(combination, { lines, figures, candidates, combinations })
    : "unconfirmed";
  const unitFlag = combination && !isUnitEvident(combination, lines) ? "unit-unknown" : null;

  const pace = [
    combination?.rate,
    ...candidates.rates.filter((rate) => rate.isIdentified && !isDoubtful(rate)),
  ].find((rate) => rate?.quantity === "pace");
  const usedFigures = [distance, duration, pace].map((candidate) => candidate?.figure);
  const excludedLines = figures
    .filter((figure) => figure.region !== undefined || usedFigures.includes(figure))
    .map(({ line }) => line);
  const startLines = lines.filter(
    (line) => line.date ?? !(excludedLines.includes(line) || isInStatusBar(line.frame, screenshot)),
  );

  return {
    distanceM: distance
      ? {
          value: Math.round(getDistanceM({ distance, unit }) * 1000) / 1000,
          flag: flag ?? unitFlag,
          frame: distance.figure.frame,
        }
      : UNREADABLE,
    durationS: duration ? { value: duration.value, flag, frame: duration.figure.frame } : UNREADABLE,
    startAt: readStartTime(startLines, duration?.value ?? 0, options),
    unit,
    pace: pace
      ? { distanceM: METERS_PER_UNIT[pace.unit ?? unit], durationS: pace.value, frame: pace.figure.frame }
      : null,
  };
}
