// Gives each figure the role and the unit of the words beside, above or below it.
import { findMinimum, getCenterX, isSameRow, measureHorizontalGap, measureVerticalGap } from "./geometry";
import type { PageLine } from "./page-line";
import type { Token } from "./tokens";
import { findUnit, type FigureUnit } from "./units";
import { findLabelRole, type LabelRole } from "./vocabulary";

const MAX_LABEL_LENGTH = 36;
/** Gaps and costs are in multiples of the label's height. */
const MAX_GAP = 2.2;
/** A list puts its value at the far end of the label's row. */
const LIST_ROW_COST = 0.6;

export interface LabelledToken extends Token {
  role?: LabelRole;
}

interface Label {
  line: PageLine;
  role?: LabelRole;
  unit?: FigureUnit;
}

function measureLabelCost({ line: { frame }, role }: Label, token: Token): number {
  const horizontalGap = measureHorizontalGap(frame, token.frame) / frame.height;
  if (isSameRow(frame, token.frame)) {
    const isBeforeFigure = frame.left < token.frame.left;
    if (isBeforeFigure) return role === undefined ? Infinity : LIST_ROW_COST + horizontalGap / 1000;
    // A unit follows its figure; a name that follows one more often starts the next cell.
    return horizontalGap > MAX_GAP ? Infinity : role === undefined ? -1 + horizontalGap / 10 : MAX_GAP;
  }
  const verticalGap = measureVerticalGap(frame, token.frame) / frame.height;
  if (horizontalGap > 0 || verticalGap > MAX_GAP) return Infinity;
  return verticalGap + Math.abs(getCenterX(frame) - getCenterX(token.frame)) / frame.height / 50;
}

/** A bare "km" above a whole number heads a column of lap numbers. */
function isUnitOf({ line, role, unit }: Label, { frame, shape }: Token): boolean {
  const isColumnHeading = !role && shape === "integer" && line.frame.top + line.frame.height <= frame.top;
  return unit !== undefined && !isColumnHeading;
}

export function attachLabels(tokens: readonly Token[], lines: readonly PageLine[]): LabelledToken[] {
  const assignments = lines
    .filter(({ text }) => text.length <= MAX_LABEL_LENGTH && !/^\W*\d|\d\d|\d[.,:]\d/.test(text))
    .map((line): Label => ({ line, role: findLabelRole(line.text), unit: findUnit(line.text) }))
    .filter((label) => label.role ?? label.unit)
    .map((label) => ({
      label,
      token: findMinimum(tokens, (token) =>
        token.line === label.line ? Infinity : measureLabelCost(label, token),
      ),
    }));

  return tokens.map((token) => {
    const labels = assignments
      .filter((assignment) => assignment.token === token)
      .map(({ label }) => label)
      .sort((first, second) => measureLabelCost(first, token) - measureLabelCost(second, token));
    // One qualifier covers a whole sentence, as in "fastest 5 km 24:30".
    const lineRole = findLabelRole(token.line.text) === "partial" ? "partial" : undefined;
    const inlineRole = findLabelRole(token.prefix.trim()) ?? findLabelRole(token.suffix) ?? lineRole;
    return {
      ...token,
      role: inlineRole ?? labels.find((label) => label.role)?.role,
      unit:
        token.unit ??
        labels.find((label) => isUnitOf(label, token))?.unit ??
        (inlineRole && findUnit(token.prefix)),
    };
  });
}
