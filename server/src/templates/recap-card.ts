// The Monthly Recap's card: the month, its distance, time and run count so far, and a progress bar.
import { lerp } from "@kilosnap/core/math";
import { createRectangle } from "@kilosnap/core/overlay/outline";
import { type AccentPalette, OVERLAY_COLORS } from "@kilosnap/core/overlay/palette";
import { createScene, type Scene } from "@kilosnap/core/overlay/scene";
import { createHeadline, createLabel } from "@kilosnap/core/overlay/spans";
import { drawColumns, getColumnHeight, measureColumns } from "@kilosnap/core/overlay/stat-columns";
import { drawText, measureText } from "@kilosnap/core/overlay/text";
import { formatDistance, formatDuration } from "@kilosnap/core/runs/format";
import type { RunTotals, Unit } from "@kilosnap/core/runs/run";

export interface RecapTotals extends RunTotals {
  runCount: number;
}

export interface RecapCard {
  title: string;
  /** The scene counts from `from` to `to`; `month` fixes the layout for the whole reel. */
  from: RecapTotals;
  to: RecapTotals;
  month: RecapTotals;
  unit: Unit;
  accent: AccentPalette;
}

const PADDING = 16;
const MIN_CONTENT_WIDTH = 250;
const TITLE_BASELINE = PADDING + 9;
const FIGURE_BASELINE = TITLE_BASELINE + 44;
const BAR = { y: FIGURE_BASELINE + 14, height: 5 };
const COLUMNS = { valueSize: 22, columnGap: 18 };
const { ink, white } = OVERLAY_COLORS;

function formatFigures(from: RecapTotals, to: RecapTotals, unit: Unit, progress: number) {
  const createStat = (
    label: string,
    key: keyof RecapTotals,
    format: (value: number) => string,
    suffix = "",
  ) => ({
    label,
    suffix,
    text: format(progress === 1 ? to[key] : lerp(from[key], to[key], progress)),
    finalText: format(to[key]),
  });
  const distance = createStat("Distance", "distanceM", (value) => formatDistance(value, unit), unit);
  return {
    headline: createHeadline(distance, "display", 48, 17),
    columns: [
      createStat("Time", "durationS", formatDuration),
      createStat("Runs", "runCount", (value) => value.toFixed(0)),
    ],
  };
}

export function buildRecapScene(
  { title, from, to, month, unit, accent }: RecapCard,
  progress: number,
): Scene {
  const { headline, columns } = formatFigures(from, to, unit, progress);
  const widest = formatFigures(month, month, unit, 1);
  const columnsWidth = measureColumns(widest.columns, COLUMNS);
  const width = Math.max(
    MIN_CONTENT_WIDTH,
    measureText(widest.headline) + 2 * COLUMNS.columnGap + columnsWidth,
  );
  const size = { width: width + 2 * PADDING, height: BAR.y + BAR.height + PADDING };
  const columnsCorner = { x: PADDING + width - columnsWidth, y: FIGURE_BASELINE - getColumnHeight(COLUMNS) };
  const monthFraction = lerp(from.distanceM, to.distanceM, progress) / Math.max(1, month.distanceM);
  const createBar = (fraction: number) =>
    createRectangle({ ...BAR, x: PADDING, width: Math.max(BAR.height, width * fraction) }, BAR.height / 2);

  return createScene(size, [
    { outline: createRectangle({ x: 0, y: 0, ...size }, 18), color: ink, opacity: 0.88 },
    drawText(createLabel(title), { x: PADDING, y: TITLE_BASELINE, color: accent.onDark }),
    drawText(headline, { x: PADDING, y: FIGURE_BASELINE, color: white }),
    ...drawColumns(columns, COLUMNS, columnsCorner, white),
    { outline: createBar(1), color: white, opacity: 0.2 },
    { outline: createBar(monthFraction), color: accent.onDark },
  ]);
}
