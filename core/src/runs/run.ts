// The run record and the figures derived from it.
import { z } from "zod";

export const METERS_PER_KM = 1000;
export const METERS_PER_MILE = 1609.344;

/** Bounds on what a runner can type or import from a screenshot. */
export const RUN_LIMITS = {
  minDistanceM: 100,
  maxDistanceM: 500_000,
  minDurationS: 60,
  maxDurationS: 48 * 3600,
} as const;

export const unitSchema = z.enum(["km", "mi"]);
export type Unit = z.infer<typeof unitSchema>;

export const METERS_PER_UNIT: Record<Unit, number> = { km: METERS_PER_KM, mi: METERS_PER_MILE };

/** ISO 8601 with `Z` or a UTC offset. Dates are displayed in the offset that the value carries. */
export const timestampSchema = z.iso.datetime({ offset: true });

export const splitSchema = z.object({
  km: z.int().positive(),
  durationS: z.number().positive(),
  endAt: timestampSchema,
});
export type Split = z.infer<typeof splitSchema>;

/** The part of a run that an overlay draws and the server receives. */
export const runStatsSchema = z.object({
  startAt: timestampSchema,
  /** Clock time of the finish, pauses included. */
  endAt: timestampSchema.optional(),
  distanceM: z.number().nonnegative(),
  /** Active time, pauses excluded. */
  durationS: z.number().nonnegative(),
  /** Measured splits of the completed kilometres; empty when the source has no distance samples. */
  splits: z.array(splitSchema).default([]),
});
export type RunStats = z.infer<typeof runStatsSchema>;

export const runSchema = runStatsSchema.extend({
  id: z.uuid(),
  source: z.enum(["health", "screenshot"]),
  healthUuid: z.string().optional(),
  endAt: timestampSchema,
  createdAt: timestampSchema,
  /** Set when the runner edits the figures; a health read never overwrites such a run. */
  correctedAt: timestampSchema.optional(),
});
export type Run = z.infer<typeof runSchema>;

export type RunTotals = Pick<RunStats, "distanceM" | "durationS">;

/** Seconds per `unit`, or null when `distanceM` is 0. */
export function calculatePace({ distanceM, durationS }: RunTotals, unit: Unit): number | null {
  return distanceM > 0 ? durationS / (distanceM / METERS_PER_UNIT[unit]) : null;
}

/** Counts kilometres as displayed: 4,999.6 m reads "5.00 km" and so completes five. */
export function countCompletedKm(distanceM: number): number {
  const hundredthsOfKm = Math.round(distanceM / 10);
  return Math.floor(hundredthsOfKm / 100);
}

export function sumRunTotals(runs: readonly RunTotals[]): RunTotals {
  return {
    distanceM: runs.reduce((sum, run) => sum + run.distanceM, 0),
    durationS: runs.reduce((sum, run) => sum + run.durationS, 0),
  };
}
