// Undoes the usual recognition slips in one line and lower-cases it.
import { normalizeText } from "../runs/normalize-text";

const DIGITS_BY_LOOKALIKE: Record<string, string> = {
  O: "0",
  o: "0",
  I: "1",
  l: "1",
  Z: "2",
  S: "5",
  B: "8",
};

const DIGIT = "[\\dOoIlZSB]";
/** Digits and lookalikes around separators (`1O.O2`, `5:l5`), unless the last letter starts a word. */
const SEPARATED_FIGURE = new RegExp(
  `(?<![A-Za-z])${DIGIT}{1,3}(?:[:.,'] ?${DIGIT}{1,2})+(?:(?<=\\d)|(?![A-Za-z])|(?=[kK][mMn]|[mM][iI]))`,
  "g",
);
/** Lookalikes in a worded time (`lh 2m`, `5Om 3Os`). */
const WORDED_FIGURE = new RegExp(
  `(?<![A-Za-z])${DIGIT}{1,2} ?(?:min|[hm])(?: ?${DIGIT}{1,2} ?(?:min|[ms])){1,2}\\b`,
  "g",
);

/** Lookalikes in a whole number (`l5 May 2O26`). */
const WHOLE_FIGURE = /\b[\dOIl]{2,4}\b/g;
/** A leading 1 in a date that has lost its spaces (`l5May2026atl8:17`). */
const JOINED_LEADING_ONE = /(?<=\b|\dat)[Il](?=\d)/g;
/** A zero inside a run of joined digits (`17May2O2607:15`). */
const JOINED_INNER_ZERO = /(?<=\d)O(?=\d)/g;
/** An italic 1 at the end of a distance (`8.0Tkm`). In `8.1Tkm` one glyph may have been read twice. */
const ITALIC_FINAL_ONE = /(?<=\d[.,][02-9])T(?= ?(?:[kK][mM]|[mM][iI]|$))/g;

function replaceLookalikes(figure: string): string {
  if (!/\d/.test(figure)) return figure;
  return figure.replace(/./g, (character) => DIGITS_BY_LOOKALIKE[character] ?? character);
}

export function normalizeLine(text: string): string {
  return normalizeText(text)
    .replace(/(?<=\d) ?[:;] ?(?=\d\d)/g, ":")
    .replace(SEPARATED_FIGURE, replaceLookalikes)
    .replace(WORDED_FIGURE, replaceLookalikes)
    .replace(WHOLE_FIGURE, replaceLookalikes)
    .replace(JOINED_LEADING_ONE, "1")
    .replace(JOINED_INNER_ZERO, "0")
    .replace(ITALIC_FINAL_ONE, "1")
    .toLowerCase()
    .replace(/(?<=\d[:']\d) (?=\d(?![\d:.,']))/g, "")
    .replace(/^(\W*\d{1,3}) ?([.,·]) ?(?=\d{1,2} ?(?:k|mi|公里|км|$))/, "$1.");
}
