// Bib: a race number with a band above and below, and four pin holes.
import { formatTimestamp } from "../../runs/format";
import type { OverlayContent } from "../content";
import { CAP_HEIGHT } from "../font";
import { createCircle, createRectangle, type Outline } from "../outline";
import { OVERLAY_COLORS } from "../palette";
import { createScene, type Scene } from "../scene";
import { drawCardShadow } from "../shadow";
import { createHeadline, createLabel, joinStats } from "../spans";
import { drawText, measureText, type TextSpan } from "../text";

const HEIGHT = 160;
const MIN_WIDTH = 228;
const PADDING = 26;
const BAND_HEIGHT = 34;
const CORNER_RADIUS = 10;
const PIN_HOLE = { inset: 15, radius: 4.5 };
const TEXT_SIZES = { header: 14, headline: 84, footer: 20 };
const { ink, white } = OVERLAY_COLORS;

function createPinHoles(width: number, y: number): Outline {
  return [PIN_HOLE.inset, width - PIN_HOLE.inset].flatMap((x) => createCircle({ x, y }, PIN_HOLE.radius));
}

export function buildBibScene({ run, headline, details, hasDate, accent }: OverlayContent): Scene {
  const headerText = hasDate ? `Finisher · ${formatTimestamp(run.startAt, "d MMM yyyy")}` : "Finisher";
  const header = createLabel(headerText, TEXT_SIZES.header);
  const title = createHeadline(headline, "figure", TEXT_SIZES.headline, 21);
  const footer = joinStats(details, "  |  ", { font: "figure", size: TEXT_SIZES.footer });

  const width = Math.max(
    MIN_WIDTH,
    measureText(title) + 2 * PADDING,
    measureText(footer) + 4 * PIN_HOLE.inset,
  );
  const band = { x: 0, width, height: BAND_HEIGHT };
  // The field reaches one unit under each band, so that anti-aliasing leaves no seam.
  const field = { x: 0, y: BAND_HEIGHT - 1, width, height: HEIGHT - 2 * BAND_HEIGHT + 2 };
  const headerMiddle = BAND_HEIGHT / 2;
  const footerMiddle = HEIGHT - BAND_HEIGHT / 2;
  const drawCentered = (spans: TextSpan[], size: number, middle: number, color: string) =>
    drawText(spans, { x: width / 2, y: middle + (size * CAP_HEIGHT) / 2, align: "center", color });

  return createScene({ width, height: HEIGHT }, [
    ...drawCardShadow(createRectangle({ x: 0, y: 0, width, height: HEIGHT }, CORNER_RADIUS)),
    { outline: createRectangle(field), color: white },
    { outline: createRectangle({ ...band, y: 0 }, [CORNER_RADIUS, CORNER_RADIUS, 0, 0]), color: accent.fill },
    {
      outline: createRectangle({ ...band, y: HEIGHT - BAND_HEIGHT }, [0, 0, CORNER_RADIUS, CORNER_RADIUS]),
      color: ink,
    },
    { outline: createPinHoles(width, headerMiddle), color: accent.onFill },
    { outline: createPinHoles(width, footerMiddle), color: white },
    drawCentered(header, TEXT_SIZES.header, headerMiddle, accent.onFill),
    drawCentered(title, TEXT_SIZES.headline, HEIGHT / 2, ink),
    drawCentered(footer, TEXT_SIZES.footer, footerMiddle, white),
  ]);
}
