// Lists every value that a figure could stand for as a distance, a time, a pace or a speed.
import type { Unit } from "../runs/run";
import type { Token } from "./tokens";

/** `repaired` restores a lost or misread separator; `guessed` adds or removes a digit. */
export type Fidelity = "literal" | "repaired" | "guessed";

export interface Reading {
  /** In `unit` for a distance, seconds for a time, seconds per `unit` for a pace, `unit` per hour for a speed. */
  value: number;
  /** The step of the last displayed digit. */
  resolution: number;
  /** Absent when the figure names none. */
  unit?: Unit;
  fidelity: Fidelity;
}

const HIDDEN_HOURS = [1, 2, 3, 4, 5];
/** "52m 30s" in a script that the recogniser lacks: each word becomes a few arbitrary characters. */
const GARBLED_WORDED_TIME = /^(\d\d?)(?:[^\d:.,']\D{0,4}|\d\D{0,2} )([0-5]\d) ?\S{1,3}$/;

function readSeconds(parts: readonly (string | number)[], fidelity: Fidelity, resolution = 1): Reading[] {
  if (parts.slice(1).some((part) => Number(part) >= 60)) return [];
  return [{ value: parts.reduce<number>((sum, part) => sum * 60 + Number(part), 0), resolution, fidelity }];
}

function readDecimal([whole, fraction = ""]: readonly string[], unit: Unit | undefined): Reading {
  return {
    value: Number(`${whole}.${fraction}`),
    resolution: 10 ** -fraction.length,
    unit,
    fidelity: "literal",
  };
}

/** "10203" becomes 1, 02, 03. */
function splitDigitPairs(digits: string): string[] {
  return digits.split(/(?=(?:\d\d)+$)/);
}

export function listDistanceReadings({ shape, parts, unit: figureUnit }: Token): Reading[] {
  if (shape !== "decimal" && shape !== "integer") return [];
  const digits = parts.join("");
  if (figureUnit === "m") {
    const isWholeMeters = shape === "integer" || parts[1]?.length === 3;
    // "3.10 m" is a truncated "mi" or "km".
    if (!isWholeMeters) return [{ ...readDecimal(parts, undefined), fidelity: "repaired" }];
    const resolution = digits.endsWith("0") ? 0.01 : 0.001;
    return [{ value: Number(digits) / 1000, resolution, unit: "km", fidelity: "literal" }];
  }
  if (figureUnit !== undefined && figureUnit !== "km" && figureUnit !== "mi") return [];
  if (shape === "decimal") {
    const [whole = "", fraction = ""] = parts;
    // Without a unit, "3,548" is more often a count of steps.
    const fidelity = fraction.length === 3 && !figureUnit ? "repaired" : "literal";
    // An icon before the figure can be read as one more digit.
    const withoutIcon: Reading = {
      ...readDecimal([whole.slice(1), fraction], figureUnit),
      fidelity: "guessed",
    };
    return [{ ...readDecimal(parts, figureUnit), fidelity }, ...(whole.length > 1 ? [withoutIcon] : [])];
  }

  // A whole number must match to the hundredth, or the map marker "4 km" would pass for 4.08 km.
  const hundredths = { resolution: 0.01, unit: figureUnit };
  const readings: Reading[] = [];
  if (figureUnit) readings.push({ ...hundredths, value: Number(digits), fidelity: "literal" });
  if (digits.length >= 3) readings.push({ ...hundredths, value: Number(digits) / 100, fidelity: "repaired" });
  return readings;
}

function listDurationValues({ shape, parts, unit, prefix }: Token): Reading[] {
  const [first = "", second = ""] = parts;
  if (unit === "m" && shape === "integer") return readSeconds([first, 0], "repaired", 60);
  const isNumber = shape === "decimal" || shape === "integer";
  // A clock-shaped figure keeps its reading when a neighbour's "km" or "bpm" was attached to it.
  if (unit === "/km" || unit === "/mi" || (unit && isNumber)) return [];
  switch (shape) {
    case "hours-minutes-seconds":
    case "primed":
      return readSeconds(parts, "literal");
    case "hours-minutes":
    case "minutes":
      return readSeconds([...parts, 0], "literal", 60);
    case "stopwatch":
      return [...readSeconds([first, second], "literal"), ...readSeconds(parts, "literal")];
    case "minutes-seconds":
      return [
        ...readSeconds(parts, "literal"),
        ...(first.length > 2
          ? readSeconds([...splitDigitPairs(first), second], "repaired")
          : readSeconds([...parts, 0], "repaired", 60)),
        ...(prefix === ":" ? HIDDEN_HOURS.flatMap((hours) => readSeconds([hours, ...parts], "guessed")) : []),
      ];
    case "decimal":
      return second.length === 2 ? readSeconds(parts, "repaired") : [];
    case "integer":
      return first.length >= 4 && first.length <= 6 ? readSeconds(splitDigitPairs(first), "repaired") : [];
  }
}

export function listDurationReadings(token: Token): Reading[] {
  const worded = token.prefix === "" ? GARBLED_WORDED_TIME.exec(token.line.text) : null;
  return [...listDurationValues(token), ...(worded ? readSeconds(worded.slice(1), "guessed") : [])];
}

function listPaceValues({ shape, parts, unit }: Token): Reading[] {
  const [first = "", second = ""] = parts;
  switch (shape) {
    case "primed":
    case "minutes-seconds":
    case "stopwatch":
      // An icon before the pace, or the prime itself, is often read as an extra "1".
      return [
        ...readSeconds([first, second], "literal"),
        ...(/^(1\d\d?|\d1)$/.test(first) ? readSeconds([first.replace("1", ""), second], "repaired") : []),
      ];
    case "hours-minutes-seconds":
      return Number(first) === 0 ? readSeconds(parts, unit ? "literal" : "repaired") : [];
    case "decimal": {
      const decimalMinutes = {
        value: Number(parts.join(".")) * 60,
        resolution: 1,
        fidelity: "repaired",
      } as const;
      return second.length === 2
        ? [...readSeconds(parts, "repaired"), ...(unit ? [decimalMinutes] : [])]
        : [];
    }
    case "integer":
      return first.length === 3 || first.length === 4 ? readSeconds(splitDigitPairs(first), "repaired") : [];
    default:
      return [];
  }
}

export function listPaceReadings(token: Token): Reading[] {
  const unit =
    token.unit === "/km" || token.unit === "km" ? "km" : token.unit?.endsWith("mi") ? "mi" : undefined;
  if (token.unit && !unit) return [];
  // "5:15 km" has lost its slash, but "5.15 km" is a distance.
  const isDistance = token.unit === unit && unit && (token.shape === "decimal" || token.shape === "integer");
  return isDistance ? [] : listPaceValues(token).map((reading) => ({ ...reading, unit }));
}

export function listSpeedReadings({ shape, parts, unit }: Token): Reading[] {
  if (shape !== "decimal") return [];
  if (unit === undefined) return [readDecimal(parts, undefined)];
  return unit === "km/h" || unit === "mph" ? [readDecimal(parts, unit === "mph" ? "mi" : "km")] : [];
}
