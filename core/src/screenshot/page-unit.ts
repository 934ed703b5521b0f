// Decides whether a distance without a unit of its own is in kilometres or miles.
import type { Unit } from "../runs/run";
import type { Combination } from "./combinations";
import type { PageLine } from "./page-line";
import { findUnit } from "./units";
import { ENGLISH_PATTERN } from "./vocabulary";

/** Paces that few runners hold over a mile: any of them, and those whose app is not in English. */
const MIN_MILE_PACE_S = { english: 300, otherLanguage: 435 };
/** No locale that uses miles writes `2025/9/19` or `2025.9.19`. */
const METRIC_LOCALE_DATE_PATTERN = /^20\d\d ?[/.年년]/;
/** An app that is set to miles gives elevation in feet. Three digits may be a stride that lost its separator. */
const METRIC_ELEVATION_PATTERN = /^[1-9]\d ?m$/;

/** The one unit that the page names anywhere, as in a map marker or a table heading. */
export function findPageUnit(lines: readonly PageLine[]): Unit | undefined {
  const units = lines.map(({ text }) => findUnit(text));
  const hasKm = units.some((unit) => unit?.includes("km"));
  const hasMiles = units.some((unit) => unit?.includes("mi") || unit === "mph");
  if (hasKm === hasMiles) return undefined;
  return hasKm ? "km" : "mi";
}

function isMetricLine({ text, date }: PageLine): boolean {
  return METRIC_LOCALE_DATE_PATTERN.test(date?.text ?? "") || METRIC_ELEVATION_PATTERN.test(text);
}

export function isUnitEvident(
  { distance, duration, rate, unit }: Combination,
  lines: readonly PageLine[],
): boolean {
  if (distance.unit ?? rate?.unit ?? findPageUnit(lines)) return true;
  if (unit !== "km") return false;
  const language = lines.some(({ text }) => ENGLISH_PATTERN.test(text)) ? "english" : "otherLanguage";
  return duration.value / distance.value < MIN_MILE_PACE_S[language] || lines.some(isMetricLine);
}
