// Text spans that the styles share: labels, a value with its unit, and a row of values.
import type { Stat } from "./content";
import type { FontName } from "./font";
import type { TextSpan, TextStyle } from "./text";

const LABEL_TRACKING = 0.12;
const VALUE_SUFFIX_SCALE = 0.6;

export function createLabel(text: string, size = 11): TextSpan[] {
  return [{ text: text.toUpperCase(), font: "label", size, tracking: LABEL_TRACKING }];
}

/** "10.00 KM", with the unit at `suffixSize`. */
export function createHeadline(stat: Stat, font: FontName, size: number, suffixSize: number): TextSpan[] {
  const suffix = stat.suffix === "" ? "" : ` ${stat.suffix.toUpperCase()}`;
  return [
    { text: stat.text, finalText: stat.finalText, font, size },
    { text: suffix, font, size: suffixSize },
  ];
}

/** "5:15/km", with a smaller unit. */
export function createValue({ text, finalText, suffix }: Stat, size: number): TextSpan[] {
  return [
    { text, finalText, font: "figure", size },
    { text: suffix, font: "figure", size: size * VALUE_SUFFIX_SCALE },
  ];
}

/** "52:30 · 5:15/km". */
export function joinStats(stats: Stat[], separator: string, style: TextStyle): TextSpan[] {
  return stats.flatMap(({ text, finalText, suffix }, index) => [
    { ...style, text: index === 0 ? "" : separator },
    { ...style, text: text + suffix, finalText: finalText + suffix },
  ]);
}
