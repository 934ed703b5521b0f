// Turns a run and the runner's options into the values that every style lays out.
import { formatDistance, formatDuration, formatPace, NO_PACE } from "../runs/format";
import type { RunStats, Unit } from "../runs/run";
import type { OverlayInk, OverlayOptions } from "./options";
import { ACCENT_PALETTES, type AccentPalette } from "./palette";

export interface Stat {
  label: string;
  /** The value at the current progress. */
  text: string;
  finalText: string;
  /** "km", "/km", their mile forms, or "". */
  suffix: string;
}

export interface OverlayContent {
  run: RunStats;
  /** The first enabled of distance, time and pace. */
  headline: Stat;
  /** The other enabled stats: none, one or two. */
  details: Stat[];
  hasDate: boolean;
  unit: Unit;
  accent: AccentPalette;
  ink: OverlayInk;
  progress: number;
}

const HEADLINE_WITHOUT_STATS: Stat = { label: "", text: "DONE", finalText: "DONE", suffix: "" };

function listStats(run: RunStats, { fields, unit }: OverlayOptions, progress: number): Stat[] {
  const { distanceM, durationS } = run;
  const stats: Stat[] = [];
  const addStat = (label: string, suffix: string, formatAt: (fraction: number) => string) =>
    stats.push({ label, suffix, text: formatAt(progress), finalText: formatAt(1) });

  if (fields.distance) addStat("DISTANCE", unit, (fraction) => formatDistance(distanceM * fraction, unit));
  if (fields.time) addStat("TIME", "", (fraction) => formatDuration(durationS * fraction));
  if (fields.pace) {
    const suffix = formatPace(run, unit) === NO_PACE ? "" : `/${unit}`;
    addStat("PACE", suffix, (fraction) => formatPace({ distanceM, durationS: durationS * fraction }, unit));
  }
  return stats;
}

export function getOverlayContent(run: RunStats, options: OverlayOptions, progress: number): OverlayContent {
  const [headline = HEADLINE_WITHOUT_STATS, ...details] = listStats(run, options, progress);
  return {
    run,
    headline,
    details,
    hasDate: options.fields.date,
    unit: options.unit,
    accent: ACCENT_PALETTES[options.accent],
    ink: options.ink ?? "light",
    progress,
  };
}
