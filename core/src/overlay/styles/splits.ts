// Splits: the totals above one bar per measured kilometre; a taller bar is a faster kilometre.
import { clamp, lerp, type Rectangle } from "../../math";
import { formatDuration, formatRunStart } from "../../runs/format";
import type { Split } from "../../runs/run";
import type { OverlayContent } from "../content";
import { createRectangle, type Outline } from "../outline";
import { OVERLAY_COLORS } from "../palette";
import { createScene, type Scene } from "../scene";
import { createHeadline, createLabel } from "../spans";
import { drawColumns, getColumnHeight, measureColumns } from "../stat-columns";
import { drawText, measureText } from "../text";

const PADDING = 16;
const MIN_CHART_WIDTH = 240;
const CHART_HEIGHT = 58;
const ROW_GAP = 14;
const LABEL_ROW_HEIGHT = 19;
const COLUMNS = { valueSize: 22, columnGap: 20 };
const BAR = { maxGap: 5, gapFraction: 0.22, radius: 3.5, minHeightFraction: 0.38 };
/** The chart spans at least this range of split times, so that an even run looks even. */
const MIN_DURATION_RANGE_S = 20;
/** The part of the animation that each bar takes to grow; the starts are staggered over the rest. */
const BAR_GROWTH_FRACTION = 0.4;
const { ink, white } = OVERLAY_COLORS;

function createBars(splits: Split[], fastest: Split, chart: Rectangle, progress: number): Outline[] {
  const slowestS = Math.max(...splits.map(({ durationS }) => durationS));
  const rangeS = Math.max(MIN_DURATION_RANGE_S, slowestS - fastest.durationS);
  const gap = Math.min(BAR.maxGap, (chart.width / splits.length) * BAR.gapFraction);
  const pitch = (chart.width + gap) / splits.length;

  return splits.map(({ durationS }, index) => {
    const startProgress = (index / splits.length) * (1 - BAR_GROWTH_FRACTION);
    const growth = clamp((progress - startProgress) / BAR_GROWTH_FRACTION, 0, 1);
    const finalHeight =
      chart.height * lerp(1, BAR.minHeightFraction, (durationS - fastest.durationS) / rangeS);
    const height = lerp(BAR.radius, finalHeight, growth);
    const bar = {
      x: chart.x + index * pitch,
      y: chart.y + chart.height - height,
      width: pitch - gap,
      height,
    };
    return createRectangle(bar, BAR.radius);
  });
}

/** `content.run.splits` must not be empty. */
export function buildSplitsScene(content: OverlayContent): Scene {
  const { run, headline, details, hasDate, unit, accent, progress } = content;
  const fastest = run.splits.reduce((best, split) => (split.durationS < best.durationS ? split : best));
  const date = hasDate ? createLabel(formatRunStart(run.startAt)) : [];
  const title = createHeadline(headline, "display", 44, 16);
  const axisLabel = createLabel(unit === "km" ? "Km 1" : "Splits per km");
  const fastestLabel = createLabel(`Fastest km ${fastest.km} · ${formatDuration(fastest.durationS)}`);

  const columnsWidth = measureColumns(details, COLUMNS);
  const totalsTop = PADDING + (hasDate ? LABEL_ROW_HEIGHT : 0) + 2;
  const baseline = totalsTop + getColumnHeight(COLUMNS);
  const chartWidth = Math.max(MIN_CHART_WIDTH, measureText(title) + COLUMNS.columnGap + columnsWidth);
  const chart = { x: PADDING, y: baseline + ROW_GAP, width: chartWidth, height: CHART_HEIGHT };
  const right = chart.x + chart.width;
  const footerBaseline = chart.y + chart.height + LABEL_ROW_HEIGHT;
  const size = { width: right + PADDING, height: footerBaseline + PADDING };

  const panel = createRectangle({ x: 0, y: 0, ...size }, 18);
  const bars = createBars(run.splits, fastest, chart, progress);
  const fastestIndex = run.splits.indexOf(fastest);
  return createScene(size, [
    { outline: panel, color: ink, opacity: 0.88 },
    { outline: panel, color: white, opacity: 0.16, strokeWidth: 0.75 },
    drawText(date, { x: PADDING, y: PADDING + 9, color: white }),
    drawText(title, { x: PADDING, y: baseline, color: white }),
    ...drawColumns(details, COLUMNS, { x: right - columnsWidth, y: totalsTop }, white),
    { outline: bars.filter((_, index) => index !== fastestIndex).flat(), color: white, opacity: 0.42 },
    { outline: bars[fastestIndex] ?? [], color: accent.onDark },
    drawText(axisLabel, { x: PADDING, y: footerBaseline, color: white }),
    drawText(fastestLabel, { x: right, y: footerBaseline, align: "right", color: accent.onDark }),
  ]);
}
