// Recognises the unit that follows a figure or appears in its label, with its usual misreadings.
import { KM_WORDS, METER_WORDS, MILE_WORDS } from "../runs/unit-words";

/** `other` is the unit of a figure that the parser does not need, such as calories. */
export type FigureUnit = "km" | "mi" | "m" | "/km" | "/mi" | "km/h" | "mph" | "other";

const KM = `(?:${KM_WORDS}|krn|kn|k[ni]m|«m|km[a-z]|kм|кm)`;

/** The slash is often read as a stroke letter, or lost after "min". */
const PER = "(?:(?:mins?|мин|分钟|分|분|m)?\\.? ?(?:[/|[\\\\]|per |pro )|min ?[il1]?|[il]) ?";

const UNIT_SOURCES: [FigureUnit, string][] = [
  ["km/h", `${KM} ?/ ?(?:hr?|u|t|j|sa|std|ч|小?[时時]|시)|kph|km[il]?h`],
  ["mph", "mph|mi ?/ ?hr?"],
  ["/km", PER + KM],
  ["/mi", `${PER}(?:${MILE_WORDS}|ml)`],
  ["other", "k?cals?|kj|[bsrp]pm|bom|lpm|ms|[cm]m|ft|feet|yd|kg|lbs?|w|steps|m/s|/ ?min|/ ?[15]00 ?[my]d?"],
  ["other", "%|°[cf]?|[千大]卡|步|歩|걸음|ккал"],
  ["km", KM],
  ["mi", MILE_WORDS],
  ["m", METER_WORDS],
];

function compileUnits(prefix: string, suffix: string): [FigureUnit, RegExp][] {
  return UNIT_SOURCES.map(([unit, source]) => [unit, new RegExp(`${prefix}(?:${source})${suffix}`)]);
}

const LEADING_UNIT_PATTERNS = compileUnits("^[ \"'!(]*", "(?![a-zа-я])");
const TRAILING_UNIT_PATTERNS = compileUnits("(?<![a-zа-я跑])", "[ .:>)\\]]*$");

/** The unit with which `text` starts. */
export function matchLeadingUnit(text: string): { unit: FigureUnit; length: number } | undefined {
  for (const [unit, pattern] of LEADING_UNIT_PATTERNS) {
    const match = pattern.exec(text);
    if (match) return { unit, length: match[0].length };
  }
  return undefined;
}

/** The unit that ends a label such as "distance (km)". "Mi Fitness" has none. */
export function findUnit(text: string): FigureUnit | undefined {
  return TRAILING_UNIT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}
