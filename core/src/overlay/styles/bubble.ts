// Bubble: a comic speech balloon with a hard shadow.
import { formatRunStart } from "../../runs/format";
import type { OverlayContent } from "../content";
import { CAP_HEIGHT } from "../font";
import { createPolygon, createRectangle, translateOutline, type Outline } from "../outline";
import { OVERLAY_COLORS } from "../palette";
import { createScene, type Layer, type Scene } from "../scene";
import { createHeadline, createLabel, joinStats } from "../spans";
import { drawText, measureText, type TextSpan } from "../text";

const HEADLINE_SIZE = 52;
const PADDING = { x: 24, y: 21 };
const DATE_ROW_HEIGHT = 16;
const PILL = { height: 30, paddingX: 13, gap: 11, textSize: 21 };
const CORNER_RADIUS = 32;
const TAIL_HEIGHT = 34;
const MIN_WIDTH = 150;
const BORDER_WIDTH = 3.5;
const SHADOW_OFFSET = 4;

function createBalloon(width: number, height: number): Outline {
  const tailRight = width - CORNER_RADIUS - 14;
  return createPolygon([
    { x: 0, y: 0, radius: CORNER_RADIUS },
    { x: width, y: 0, radius: CORNER_RADIUS },
    { x: width, y: height, radius: CORNER_RADIUS },
    { x: tailRight, y: height },
    { x: tailRight + 12, y: height + TAIL_HEIGHT },
    { x: tailRight - 34, y: height },
    { x: 0, y: height, radius: CORNER_RADIUS },
  ]);
}

function drawBalloon(width: number, height: number): Layer[] {
  const balloon = createBalloon(width, height);
  const shadow = translateOutline(balloon, SHADOW_OFFSET, SHADOW_OFFSET);
  return [
    { outline: shadow, color: OVERLAY_COLORS.ink },
    { outline: shadow, color: OVERLAY_COLORS.ink, strokeWidth: BORDER_WIDTH },
    { outline: balloon, color: OVERLAY_COLORS.white },
    { outline: balloon, color: OVERLAY_COLORS.ink, strokeWidth: BORDER_WIDTH },
  ];
}

export function buildBubbleScene({ run, headline, details, hasDate, accent }: OverlayContent): Scene {
  const date = hasDate ? createLabel(formatRunStart(run.startAt)) : [];
  const title: TextSpan[] = [
    ...createHeadline(headline, "display", HEADLINE_SIZE, HEADLINE_SIZE),
    { text: "!", font: "display", size: HEADLINE_SIZE },
  ];
  const summary = joinStats(details, " · ", { font: "figure", size: PILL.textSize });

  const pillWidth = measureText(summary) + 2 * PILL.paddingX;
  const width = Math.max(
    MIN_WIDTH,
    Math.max(measureText(date), measureText(title), pillWidth) + 2 * PADDING.x,
  );
  const baseline = PADDING.y + (hasDate ? DATE_ROW_HEIGHT : 0) + HEADLINE_SIZE * CAP_HEIGHT;
  const pill = { x: (width - pillWidth) / 2, y: baseline + PILL.gap, width: pillWidth, height: PILL.height };
  const height = details.length > 0 ? pill.y + pill.height + 16 : baseline + PADDING.y;

  const centered = { x: width / 2, align: "center", color: OVERLAY_COLORS.ink } as const;
  const layers = [
    ...drawBalloon(width, height),
    drawText(date, { ...centered, y: PADDING.y + 5 }),
    drawText(title, { ...centered, y: baseline }),
  ];
  if (details.length > 0) {
    const pillBaseline = pill.y + (pill.height + PILL.textSize * CAP_HEIGHT) / 2;
    layers.push(
      { outline: createRectangle(pill, pill.height / 2), color: accent.fill },
      drawText(summary, { ...centered, y: pillBaseline, color: accent.onFill }),
    );
  }
  return createScene({ width: width + SHADOW_OFFSET, height: height + TAIL_HEIGHT + SHADOW_OFFSET }, layers);
}
