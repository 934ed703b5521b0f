// Numbers: large italic figures straight on the picture.
import { formatRunStart } from "../../runs/format";
import type { OverlayContent } from "../content";
import { CAP_HEIGHT } from "../font";
import { createRectangle } from "../outline";
import { OVERLAY_COLORS } from "../palette";
import { createScene, type Scene } from "../scene";
import { drawTextShadow } from "../shadow";
import { createHeadline, createLabel } from "../spans";
import { drawColumns, getColumnHeight, measureColumns } from "../stat-columns";
import { drawText, measureText } from "../text";

const HEADLINE_SIZE = 88;
/** How far an italic 7 leans past its advance width. */
const ITALIC_OVERHANG = 0.06 * HEADLINE_SIZE;
const DATE_SIZE = 12;
const DATE_ROW_HEIGHT = 22;
const RULE = { width: 44, height: 3, gap: 13 };
const COLUMNS = { valueSize: 29, columnGap: 26 };

export function buildNumbersScene({ run, headline, details, hasDate, accent, ink }: OverlayContent): Scene {
  const { color, ruleColor, shadowColor } =
    ink === "light"
      ? { color: OVERLAY_COLORS.white, ruleColor: accent.onDark, shadowColor: OVERLAY_COLORS.shadow }
      : { color: OVERLAY_COLORS.ink, ruleColor: accent.onLight, shadowColor: OVERLAY_COLORS.white };
  const date = hasDate ? createLabel(formatRunStart(run.startAt), DATE_SIZE) : [];
  const title = createHeadline(headline, "display", HEADLINE_SIZE, 30);

  const baseline = (hasDate ? DATE_ROW_HEIGHT : 0) + HEADLINE_SIZE * CAP_HEIGHT;
  const ruleBottom = baseline + RULE.gap + RULE.height;
  const columnsTop = ruleBottom + RULE.gap;
  const size = {
    width: Math.max(
      measureText(date),
      measureText(title) + ITALIC_OVERHANG,
      measureColumns(details, COLUMNS),
      RULE.width,
    ),
    height: details.length > 0 ? columnsTop + getColumnHeight(COLUMNS) : ruleBottom,
  };

  const layers = [
    drawText(date, { x: 0, y: DATE_SIZE * CAP_HEIGHT, color }),
    drawText(title, { x: 0, y: baseline, color }),
    { outline: createRectangle({ ...RULE, x: 0, y: baseline + RULE.gap }), color: ruleColor },
    ...drawColumns(details, COLUMNS, { x: 0, y: columnsTop }, color),
  ];
  return createScene(size, [...drawTextShadow(layers, shadowColor), ...layers]);
}
