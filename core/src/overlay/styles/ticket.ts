// Ticket: a boarding pass with a perforated stub.
import { lerp } from "../../math";
import { formatTimestamp } from "../../runs/format";
import type { RunStats } from "../../runs/run";
import type { OverlayContent } from "../content";
import { createCircle, createRectangle, type Outline } from "../outline";
import { OVERLAY_COLORS } from "../palette";
import { createScene, type Layer, type Scene } from "../scene";
import { drawCardShadow } from "../shadow";
import { createHeadline, createLabel } from "../spans";
import { drawColumns, getColumnHeight, measureColumns } from "../stat-columns";
import { drawText, measureText } from "../text";

const HEIGHT = 124;
const PADDING = 16;
const CORNER_RADIUS = 10;
const NOTCH_RADIUS = 9;
const MIN_BODY_WIDTH = 184;
const BASELINES = { header: 24, headline: 85, footer: 109 };
const STUB_COLUMN = { valueSize: 27, columnGap: 0 };
const STUB_ROW_GAP = 17;
const DOT_SPACING = 4.5;
const DASH = { width: 1.4, height: 4.5, count: 12 };
const BARCODE = {
  width: 30,
  gap: 2,
  barHeights: [3, 1, 1, 4, 2, 1, 3, 1, 2, 4, 1, 1, 3, 2, 1, 4, 1, 2, 1, 3, 1, 3],
};
const { ink, paper } = OVERLAY_COLORS;

function createDottedLine(left: number, right: number, y: number): Outline {
  const gapCount = Math.round((right - left) / DOT_SPACING);
  return Array.from({ length: gapCount + 1 }, (_, index) =>
    createCircle({ x: lerp(left, right, index / gapCount), y }, 0.95),
  ).flat();
}

function createPerforation(x: number): Outline {
  const inset = NOTCH_RADIUS + 4;
  return Array.from({ length: DASH.count }, (_, index) => {
    const y = lerp(inset, HEIGHT - inset - DASH.height, index / (DASH.count - 1));
    return createRectangle({ ...DASH, x: x - DASH.width / 2, y });
  }).flat();
}

function createBarcode(x: number): Outline {
  const totalHeight = BARCODE.barHeights.reduce((sum, height) => sum + height + BARCODE.gap, -BARCODE.gap);
  const outline: Outline = [];
  let y = (HEIGHT - totalHeight) / 2;
  for (const height of BARCODE.barHeights) {
    outline.push(...createRectangle({ x, y, width: BARCODE.width, height }));
    y += height + BARCODE.gap;
  }
  return outline;
}

function drawFooter({ startAt, endAt }: RunStats, hasDate: boolean, right: number): Layer[] {
  const start = createLabel(hasDate ? formatTimestamp(startAt, "HH:mm") : "Start");
  const finish = createLabel(hasDate && endAt ? formatTimestamp(endAt, "HH:mm") : "Finish");
  const y = BASELINES.footer;
  return [
    drawText(start, { x: PADDING, y, color: ink }),
    {
      outline: createDottedLine(PADDING + measureText(start) + 9, right - measureText(finish) - 9, y - 4),
      color: ink,
    },
    drawText(finish, { x: right, y, align: "right", color: ink }),
  ];
}

function drawStubContent({ details, accent }: OverlayContent, x: number): Layer[] {
  if (details.length === 0) return [{ outline: createBarcode(x), color: accent.onFill }];
  const rowPitch = getColumnHeight(STUB_COLUMN) + STUB_ROW_GAP;
  const top = (HEIGHT - details.length * rowPitch + STUB_ROW_GAP) / 2;
  return details.flatMap((stat, index) =>
    drawColumns([stat], STUB_COLUMN, { x, y: top + index * rowPitch }, accent.onFill),
  );
}

export function buildTicketScene(content: OverlayContent): Scene {
  const { run, headline, details, hasDate, accent } = content;
  const title = createHeadline(headline, "figure", 66, 23);
  const date = hasDate ? createLabel(formatTimestamp(run.startAt, "dd MMM yyyy")) : [];

  const bodyWidth = Math.max(MIN_BODY_WIDTH, measureText(title) + 2 * PADDING + 4);
  const columnWidths = details.map((stat) => measureColumns([stat], STUB_COLUMN));
  const stubWidth = Math.max(BARCODE.width, ...columnWidths) + 2 * PADDING;
  const [corner, notch] = [CORNER_RADIUS, -NOTCH_RADIUS];
  const body = createRectangle({ x: 0, y: 0, width: bodyWidth, height: HEIGHT }, [
    corner,
    notch,
    notch,
    corner,
  ]);
  const stub = createRectangle({ x: bodyWidth, y: 0, width: stubWidth, height: HEIGHT }, [
    notch,
    corner,
    corner,
    notch,
  ]);
  const card = [...body, ...stub];

  return createScene({ width: bodyWidth + stubWidth, height: HEIGHT }, [
    ...drawCardShadow(card),
    { outline: card, color: paper },
    { outline: stub, color: accent.fill },
    { outline: createPerforation(bodyWidth), color: ink, opacity: 0.35 },
    drawText(createLabel("Run pass"), { x: PADDING, y: BASELINES.header, color: ink }),
    drawText(date, { x: bodyWidth - PADDING, y: BASELINES.header, align: "right", color: ink }),
    drawText(title, { x: PADDING, y: BASELINES.headline, color: ink }),
    ...drawFooter(run, hasDate, bodyWidth - PADDING),
    ...drawStubContent(content, bodyWidth + PADDING),
  ]);
}
