// Adds workouts to the simulated health store.
import type { DistanceSample } from "@kilosnap/core/runs/splits";
import type { HealthRun } from "@kilosnap/mobile/src/services/adapters/health.types";
import { formatISO } from "date-fns/formatISO";
import { getPhoneState, updatePhoneState } from "./phone.store";

const SAMPLE_COUNT = 100;

export interface HealthRunOptions {
  /** An existing id replaces that workout. */
  healthUuid?: string;
  sourceId?: string;
  startMs: number;
  distanceM: number;
  durationS: number;
  /** False stores only the total, as some running apps do. Default: true. */
  hasSamples?: boolean;
}

/** Samples of equal distance whose pace varies and rises towards the finish. */
function createSamples({ startMs, distanceM, durationS }: HealthRunOptions): DistanceSample[] {
  function getTimeMs(sampleIndex: number): number {
    const fraction = sampleIndex / SAMPLE_COUNT;
    const paceDrift = 0.014 * Math.sin(Math.PI * fraction) + 0.0012 * Math.sin(7 * Math.PI * fraction);
    return Math.round(startMs + (fraction + paceDrift) * durationS * 1000);
  }
  return Array.from({ length: SAMPLE_COUNT }, (_, index) => ({
    startMs: getTimeMs(index),
    endMs: getTimeMs(index + 1),
    distanceM: distanceM / SAMPLE_COUNT,
  }));
}

export function addHealthRun(options: HealthRunOptions): Promise<void> {
  const healthRun: HealthRun = {
    healthUuid: options.healthUuid ?? crypto.randomUUID(),
    sourceId: options.sourceId ?? "com.example.watch",
    startAt: formatISO(options.startMs),
    endAt: formatISO(options.startMs + options.durationS * 1000),
    durationS: options.durationS,
    totalDistanceM: options.distanceM,
    distanceSamples: options.hasSamples === false ? [] : createSamples(options),
    pauses: [],
  };
  const otherRuns = getPhoneState().healthRuns.filter((run) => run.healthUuid !== healthRun.healthUuid);
  return updatePhoneState({ healthRuns: [...otherRuns, healthRun] });
}
