// Offline text recognition with tesseract.js, returning lines in the shape that ML Kit gives.
import { createRequire } from "node:module";
import path from "node:path";
import { isSameRow, measureHorizontalGap } from "@kilosnap/core/screenshot/geometry";
import type { TextLine } from "@kilosnap/core/screenshot/text-line";
import sharp from "sharp";
import { createWorker, OEM, PSM, type Word } from "tesseract.js";
import { preparePicture } from "./prepare-picture";

const DATA_PACKAGE_PATH = createRequire(import.meta.url).resolve("@tesseract.js-data/eng/package.json");
const MIN_CONFIDENCE = 25;
/** In multiples of the text height: a wider gap separates two cells. */
const MAX_WORD_GAP = 1;

interface ScoredLine extends TextLine {
  /** From 0 to 100. */
  confidence: number;
}

export type Recognizer = Awaited<ReturnType<typeof createRecognizer>>;

function splitIntoCells(words: readonly Word[]): Word[][] {
  const cells: Word[][] = [];
  for (const word of words) {
    const cell = cells.at(-1);
    const previous = cell?.at(-1)?.bbox;
    const isAdjacent = previous && word.bbox.x0 - previous.x1 <= (previous.y1 - previous.y0) * MAX_WORD_GAP;
    if (cell && isAdjacent) cell.push(word);
    else cells.push([word]);
  }
  return cells;
}

function createLine(words: readonly Word[], scale: number): ScoredLine {
  const left = Math.min(...words.map(({ bbox }) => bbox.x0)) * scale;
  const top = Math.min(...words.map(({ bbox }) => bbox.y0)) * scale;
  const width = Math.max(...words.map(({ bbox }) => bbox.x1)) * scale - left;
  const height = Math.max(...words.map(({ bbox }) => bbox.y1)) * scale - top;
  return {
    text: words.map((word) => word.text).join(" "),
    frame: { left, top, width, height },
    confidence: words.reduce((sum, word) => sum + word.confidence, 0) / words.length,
  };
}

/** Where passes overlap, keeps the reading that is the most confident over the most width. */
function mergePasses(lines: readonly ScoredLine[]): TextLine[] {
  const getWeight = ({ confidence, frame }: ScoredLine) => confidence * Math.sqrt(frame.width);
  const merged: TextLine[] = [];
  for (const { text, frame, confidence } of lines.toSorted(
    (first, second) => getWeight(second) - getWeight(first),
  )) {
    const isCovered = merged.some(
      (other) => isSameRow(frame, other.frame) && measureHorizontalGap(frame, other.frame) < 0,
    );
    if (!isCovered && confidence >= MIN_CONFIDENCE) merged.push({ text, frame });
  }
  return merged;
}

export async function createRecognizer() {
  const worker = await createWorker("eng", OEM.LSTM_ONLY, {
    langPath: path.join(path.dirname(DATA_PACKAGE_PATH), "4.0.0_best_int"),
    cacheMethod: "none",
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    user_defined_dpi: "300",
    debug_file: "/dev/null",
  });

  return {
    async readPicture(picture: Buffer) {
      const { width, height } = (await sharp(picture).metadata()).autoOrient;
      const lines: ScoredLine[] = [];
      for (const prepared of await preparePicture(picture)) {
        const { data } = await worker.recognize(prepared.png, {}, { blocks: true, text: false });
        const cells = (data.blocks ?? [])
          .flatMap((block) => block.paragraphs)
          .flatMap((paragraph) => paragraph.lines)
          .flatMap((line) => splitIntoCells(line.words));
        lines.push(...cells.map((words) => createLine(words, width / prepared.width)));
      }
      return { width, height, lines: mergePasses(lines) };
    },
    terminate: () => worker.terminate(),
  };
}
