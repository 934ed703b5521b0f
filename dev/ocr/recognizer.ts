// Offline text recognition with tesseract.js, returning lines in the shape that ML Kit gives.
import { createRequire } from "node:module";
import path from "node:path";
import {
  getCenterX,
  isSameRow,
  measureHeightMismatch,
  measureHorizontalGap,
} from "@kilosnap/core/screenshot/geometry";
import type { TextFrame, TextLine } from "@kilosnap/core/screenshot/text-line";
import { createWorker, OEM, PSM, type Worker } from "tesseract.js";
import type { GreyImage } from "./components";
import { detectText, detectWhiteText, getBoundingFrame, type TextRegion } from "./detect-text";
import { decodePicture, drawRegion } from "./prepare-picture";

const DATA_PACKAGE_PATH = createRequire(import.meta.url).resolve("@tesseract.js-data/eng/package.json");
/** An icon is readily read as a short number, whereas the parser checks a figure against the pace. */
const MIN_CONFIDENCE = { shortNumber: 85, figure: 10, other: 40 };
/** A line with digits and a lower confidence is read again at another threshold. */
const FINAL_CONFIDENCE = 85;
/** One horizontal scale per attempt, so that a retry does not repeat the same misreading. */
const ATTEMPT_STRETCHES = [1, 0.8, 1.25];
const MAX_REGION_COUNT = 90;
const MAX_WHITE_REGION_COUNT = 16;
const FIGURE_PATTERN = /\d[:.,']\d\d/;
/** Figures with at most a short unit each. Such a reading outweighs a wider one with misread glyphs. */
const CLEAN_FIGURE_PATTERN = /^(?:\d+(?:[:.,']\d\d?)+(?!\d)\D{0,5})+$/;
const CLEAN_FIGURE_WEIGHT = 1.5;
/** In multiples of the text height: a wider gap separates two cells. */
const MAX_WORD_GAP = 1;

interface ScoredLine extends TextLine {
  /** From 0 to 100. */
  confidence: number;
}

export type Recognizer = Awaited<ReturnType<typeof createRecognizer>>;

/** A ring or a card around a line is not the same text. */
function isSameText(first: TextFrame, second: TextFrame): boolean {
  const overlap = -measureHorizontalGap(first, second) / Math.min(first.width, second.width);
  return isSameRow(first, second) && overlap > 0.4 && measureHeightMismatch(first, second) < 5;
}

function joinWords(words: readonly ScoredLine[], textHeight: number): ScoredLine[] {
  const cells: ScoredLine[][] = [];
  for (const word of words) {
    const cell = cells.at(-1);
    if (cell?.some(({ frame }) => measureHorizontalGap(frame, word.frame) <= textHeight * MAX_WORD_GAP))
      cell.push(word);
    else cells.push([word]);
  }
  return cells.map((cell) => ({
    text: cell.map(({ text }) => text).join(" "),
    frame: getBoundingFrame(cell.map(({ frame }) => frame)),
    confidence: cell.reduce((sum, { confidence }) => sum + confidence, 0) / cell.length,
  }));
}

async function readRegion(worker: Worker, region: TextRegion, stretch: number): Promise<ScoredLine[]> {
  const { png, getImageX } = await drawRegion(region, stretch);
  const { data } = await worker.recognize(png, {}, { blocks: true, text: false });
  const words = (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words)
    .flatMap(({ text, confidence, bbox }) => {
      const components = region.components.filter(
        (component) =>
          getCenterX(component) >= getImageX(bbox.x0) && getCenterX(component) <= getImageX(bbox.x1),
      );
      return components.length > 0 ? { text, confidence, frame: getBoundingFrame(components) } : [];
    });
  return joinWords(words, region.textHeight);
}

async function readRegions(worker: Worker, regions: readonly TextRegion[]): Promise<ScoredLine[]> {
  const attempts: { frame: TextFrame; lines: ScoredLine[]; isFinal: boolean }[] = [];
  for (const region of regions) {
    const earlierAttempts = attempts.filter(({ frame }) => isSameText(frame, region.frame));
    const stretch = ATTEMPT_STRETCHES[earlierAttempts.length];
    if (stretch === undefined || earlierAttempts.some(({ isFinal }) => isFinal)) continue;
    const lines = await readRegion(worker, region, stretch);
    const isFinal =
      lines.length > 0 &&
      lines.every(
        ({ text, confidence }) => confidence >= (/\d/.test(text) ? FINAL_CONFIDENCE : MIN_CONFIDENCE.other),
      );
    attempts.push({ frame: region.frame, lines, isFinal });
    if (attempts.length === MAX_REGION_COUNT) break;
  }
  return attempts.flatMap(({ lines }) => lines);
}

function isConfident({ text, confidence }: ScoredLine): boolean {
  if (FIGURE_PATTERN.test(text)) return confidence >= MIN_CONFIDENCE.figure;
  return confidence >= MIN_CONFIDENCE[text.length <= 2 && /\d/.test(text) ? "shortNumber" : "other"];
}

/** Where attempts overlap, keeps the reading that is the most confident over the most width. */
function mergeAttempts(lines: readonly ScoredLine[]): TextLine[] {
  const getWeight = ({ text, confidence, frame }: ScoredLine) =>
    confidence * Math.sqrt(frame.width) * (CLEAN_FIGURE_PATTERN.test(text) ? CLEAN_FIGURE_WEIGHT : 1);
  const merged: TextLine[] = [];
  for (const line of lines.toSorted((first, second) => getWeight(second) - getWeight(first))) {
    const isCovered = merged.some(({ frame }) => isSameText(frame, line.frame));
    if (!isCovered && isConfident(line)) merged.push(line);
  }
  return merged;
}

/** Share cards draw pure white on a photo, whose pale parts join the glyphs at the thresholds that are tried first. */
async function readImage(worker: Worker, image: GreyImage): Promise<TextLine[]> {
  const lines = await readRegions(worker, detectText(image));
  const finalLines = lines.filter(
    ({ text, confidence }) => FIGURE_PATTERN.test(text) && confidence >= FINAL_CONFIDENCE,
  );
  const isUnread = ({ frame }: { frame: TextFrame }) =>
    !finalLines.some((line) => isSameText(line.frame, frame));
  const whiteLines = await readRegions(worker, detectWhiteText(image).slice(0, MAX_WHITE_REGION_COUNT));
  return mergeAttempts([...lines, ...whiteLines.filter((line) => /\d/.test(line.text) && isUnread(line))]);
}

function scaleLine({ text, frame: { left, top, width, height } }: TextLine, scale: number): TextLine {
  return {
    text,
    frame: { left: left * scale, top: top * scale, width: width * scale, height: height * scale },
  };
}

export async function createRecognizer() {
  const worker = await createWorker("eng", OEM.LSTM_ONLY, {
    langPath: path.join(path.dirname(DATA_PACKAGE_PATH), "4.0.0_best_int"),
    cacheMethod: "none",
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.RAW_LINE,
    tessedit_do_invert: "0",
    user_defined_dpi: "300",
    debug_file: "/dev/null",
  });

  return {
    async readPicture(picture: Buffer) {
      const { size, image } = await decodePicture(picture);
      const lines = await readImage(worker, image);
      return { ...size, lines: lines.map((line) => scaleLine(line, size.width / image.width)) };
    },
    terminate: () => worker.terminate(),
  };
}
