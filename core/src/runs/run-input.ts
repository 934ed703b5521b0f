// Parses a distance and a time as people type them, and applies the limits. Messages are for the runner.
import { normalizeText } from "./normalize-text";
import { METERS_PER_KM, METERS_PER_MILE, METERS_PER_UNIT, RUN_LIMITS, type Unit } from "./run";
import { HOUR_WORDS, KM_WORDS, METER_WORDS, MILE_WORDS, MINUTE_WORDS, SECOND_WORDS } from "./unit-words";

export const MAX_INPUT_LENGTH = 40;

export type ParsedInput = { value: number; message?: undefined } | { value?: undefined; message: string };

const DISTANCE_PATTERN = new RegExp(
  `^([\\d.,]+) ?(?:(${KM_WORDS}|k)|(${MILE_WORDS})|(${METER_WORDS}))?\\.?$`,
);
const AMOUNT = "(\\d+(?:[.,]\\d+)?)";
const WORDED_DURATION_PATTERN = new RegExp(
  `^(?:${AMOUNT}(?:${HOUR_WORDS})[.,:]?)?` +
    `(?:${AMOUNT}(?:(?:${MINUTE_WORDS}|')[.,:]?|$))?` +
    `(?:${AMOUNT}(?:${SECOND_WORDS}|")?\\.?)?$`,
);
/** A fraction of a second needs a colon or a prime before it; otherwise any separator stands for a colon. */
const CLOCK_DURATION_PATTERNS = [
  /^(?:(\d+)[:h])?(\d+)[:'](\d\d(?:[.,]\d{1,3})?)"?(?: ?min)?$/,
  /^(?:(\d+)[.,; ])?(\d+)[.,; ](\d\d)$/,
];

function parseDecimal(text = "0"): number {
  return Number(text.replace(",", "."));
}

/** `unit` applies unless the text names its own. The value is in metres. */
export function parseDistanceInput(input: string, unit: Unit): ParsedInput {
  const text = normalizeText(input)
    .toLowerCase()
    .replace(/ ?([.,]) ?/g, "$1")
    .replace(/^(\d+)[., ](\d{3})(?= ?m$| ?met)/, "$1$2");
  if (text === "") return { message: "Enter the distance." };
  const [, amount, kmWord, mileWord, meterWord] = DISTANCE_PATTERN.exec(text) ?? [];
  if (amount === undefined || Number.isNaN(parseDecimal(amount))) {
    return { message: "Enter the distance as one number, like 10.5." };
  }
  const metersPerUnit = meterWord
    ? 1
    : kmWord
      ? METERS_PER_KM
      : mileWord
        ? METERS_PER_MILE
        : METERS_PER_UNIT[unit];
  const value = Math.round(parseDecimal(amount) * metersPerUnit * 1000) / 1000;
  if (value < RUN_LIMITS.minDistanceM || value > RUN_LIMITS.maxDistanceM) {
    const range = unit === "km" ? "0.1 and 500 km" : "0.1 and 500 km (0.07 and 310.68 mi)";
    return { message: `The distance must be between ${range}.` };
  }
  return { value };
}

/** Two parts are minutes and seconds, and a bare number is minutes. The value is in whole seconds. */
export function parseDurationInput(input: string): ParsedInput {
  const text = normalizeText(input)
    .toLowerCase()
    .replace(/(?<!\d) | (?!\d)/g, "");
  if (text === "") return { message: "Enter the time." };
  if (/^\d+[.,:]\d$/.test(text)) {
    return { message: `“${text}” can be read two ways. Give the seconds two digits, like 52:05 or 52:30.` };
  }
  const match = [...CLOCK_DURATION_PATTERNS, WORDED_DURATION_PATTERN]
    .map((pattern) => pattern.exec(text))
    .find((result) => result !== null);
  if (!match) return { message: "Enter the time like 52:30 or 1:02:03." };

  const [, hours, minutes, seconds] = match;
  if (hours !== undefined && parseDecimal(minutes) >= 60) return { message: "Minutes go up to 59." };
  if (minutes !== undefined && parseDecimal(seconds) >= 60) return { message: "Seconds go up to 59." };
  // Watches truncate a fraction of a second.
  const value =
    Math.round(parseDecimal(hours) * 3600 + parseDecimal(minutes) * 60) + Math.floor(parseDecimal(seconds));
  if (value < RUN_LIMITS.minDurationS || value > RUN_LIMITS.maxDurationS) {
    return { message: "The time must be between 1 minute and 48 hours." };
  }
  return { value };
}
