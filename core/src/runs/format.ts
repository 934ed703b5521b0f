// Display formats for distance, time, pace and dates, shared by screens and overlays.
import { UTCDate } from "@date-fns/utc";
import { format } from "date-fns/format";
import { calculatePace, METERS_PER_UNIT, type RunTotals, type Unit } from "./run";

export const NO_PACE = "–";

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** "10.00", without the unit. */
export function formatDistance(distanceM: number, unit: Unit): string {
  const hundredths = Math.round((distanceM * 100) / METERS_PER_UNIT[unit]);
  return (hundredths / 100).toFixed(2);
}

/** "10.00 km". */
export function formatDistanceWithUnit(distanceM: number, unit: Unit): string {
  return `${formatDistance(distanceM, unit)} ${unit}`;
}

/** "52:30" or "1:02:03". Rounds the total first, so 299.6 s is "5:00". */
export function formatDuration(durationS: number): string {
  const totalSeconds = Math.round(durationS);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "5:15" (m:ss, also above 60 minutes), or "–" when `distanceM` is 0. */
export function formatPace(run: RunTotals, unit: Unit): string {
  const paceS = calculatePace(run, unit);
  if (paceS === null) return NO_PACE;
  const totalSeconds = Math.round(paceS);
  return `${Math.floor(totalSeconds / 60)}:${padTwoDigits(totalSeconds % 60)}`;
}

/** "5:15/km", or "–" when `distanceM` is 0. */
export function formatPaceWithUnit(run: RunTotals, unit: Unit): string {
  const pace = formatPace(run, unit);
  return pace === NO_PACE ? pace : `${pace}/${unit}`;
}

/** Formats `timestamp` with a date-fns `pattern` in the timestamp's own offset, whatever the host's zone. */
export function formatTimestamp(timestamp: string, pattern: string): string {
  const wallClockAsUtc = timestamp.replace(/(Z|[+-]\d\d:\d\d)$/, "Z");
  return format(new UTCDate(wallClockAsUtc), pattern);
}

/** "Sun 3 Jan · 07:00". */
export function formatRunStart(startAt: string): string {
  return formatTimestamp(startAt, "EEE d MMM · HH:mm");
}
