// Parses a screenshot that is written as rows of text.
import { parseScreenshot, type ParseOptions } from "../../src/screenshot/parse-screenshot";

export const NOW_MS = new Date(2027, 0, 8, 12).getTime();

/** " | " separates the cells of a row. A row that starts with "# " is large; one without digits is small. */
export function parseRows(rows: readonly string[], options: Partial<ParseOptions> = {}, firstTop = 300) {
  let nextTop = firstTop;
  const lines = rows.flatMap((row) => {
    const isLabelRow = !/\d/.test(row);
    const height = row.startsWith("# ") ? 120 : isLabelRow ? 30 : 50;
    const top = nextTop;
    nextTop += height + (isLabelRow ? 8 : 50);
    return row
      .replace(/^# /, "")
      .split(" | ")
      .map((text, index, cells) => ({
        text,
        frame: { left: 40 + (index * 1000) / cells.length, top, width: text.length * height * 0.45, height },
      }));
  });
  return parseScreenshot(
    { width: 1080, height: 2340, lines },
    { capturedAtMs: null, nowMs: NOW_MS, preferredUnit: "km", ...options },
  );
}
