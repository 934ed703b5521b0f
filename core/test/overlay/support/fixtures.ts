// Runs and overlay options for the overlay and photo tests.
import fc from "fast-check";
import {
  overlayAccentSchema,
  overlayOptionsSchema,
  type OverlayOptions,
  type OverlayStyle,
} from "../../../src/overlay/options";
import type { Scene } from "../../../src/overlay/scene";
import { RUN_LIMITS, type RunStats } from "../../../src/runs/run";

export const PROPERTY_OPTIONS = { seed: 20270103, numRuns: 40 };

/** The splits vary by up to 4% around the mean pace, and the first kilometre is the fastest. */
export function createRunStats(
  distanceM = 10_000,
  durationS = 3150,
  startAt = "2027-01-03T07:00:00Z",
): RunStats {
  const endAt = new Date(Date.parse(startAt) + durationS * 1000).toISOString();
  const splits = Array.from({ length: Math.floor(distanceM / 1000) }, (_, index) => ({
    km: index + 1,
    durationS: (durationS / distanceM) * (960 + (index % 5) * 20),
    endAt,
  }));
  return { startAt, endAt, distanceM, durationS, splits };
}

export function createOptions(style: OverlayStyle, overrides: Partial<OverlayOptions> = {}): OverlayOptions {
  return overlayOptionsSchema.parse({ style, ...overrides });
}

export function getSceneText({ shapes }: Scene): string {
  return shapes.flatMap(({ text }) => text ?? []).join("\n");
}

const { minDistanceM, maxDistanceM, minDurationS, maxDurationS } = RUN_LIMITS;

export const EXTREME_RUNS = [0, minDistanceM, maxDistanceM].flatMap((distanceM) =>
  [minDurationS, maxDurationS].map((durationS) =>
    createRunStats(distanceM, durationS, "2026-09-30T20:08:00Z"),
  ),
);

export const runArbitrary = fc
  .tuple(
    fc.oneof(
      { weight: 1, arbitrary: fc.constant(0) },
      { weight: 6, arbitrary: fc.integer({ min: minDistanceM, max: 43_000 }) },
      { weight: 2, arbitrary: fc.integer({ min: minDistanceM, max: maxDistanceM }) },
    ),
    fc.integer({ min: minDurationS, max: maxDurationS }),
    fc.date({ min: new Date("2020-01-01"), max: new Date("2040-01-01"), noInvalidDate: true }),
  )
  .map(([distanceM, durationS, start]) => createRunStats(distanceM, durationS, start.toISOString()));

export function createOptionsArbitrary(style: OverlayStyle): fc.Arbitrary<OverlayOptions> {
  return fc.record({
    style: fc.constant(style),
    unit: fc.constantFrom("km", "mi"),
    accent: fc.constantFrom(...overlayAccentSchema.options),
    fields: fc.record({ distance: fc.boolean(), time: fc.boolean(), pace: fc.boolean(), date: fc.boolean() }),
  });
}
