// Fitting a ballistic path in perspective.
import { getDistance } from "@kilosnap/core/math";
import {
  fitTrajectory,
  getGravity,
  type Observation,
  predictObservation,
} from "@kilosnap/server/vision/throw/trajectory";
import fc from "fast-check";
import { expect, test } from "vitest";

const SHOE_LENGTH = 20;
const FRAME_TIMES_MS = Array.from({ length: 24 }, (_, index) => (index * 1000) / 30);

interface Launch {
  speedX: number;
  speedY: number;
  depthRate: number;
  gravity: number;
}

function observeShoe({ speedX, speedY, depthRate, gravity }: Launch, timeMs: number): Observation {
  const timeS = timeMs / 1000;
  const depth = 1 + depthRate * timeS;
  return {
    timeMs,
    x: 192 + (-100 + speedX * timeS) / depth,
    y: 108 + (speedY * timeS + (gravity * SHOE_LENGTH * timeS ** 2) / 2) / depth,
    length: SHOE_LENGTH / depth,
  };
}

test("predicts any throw five frames past its last observation to within half a shoe length", () => {
  const launches = fc.record({
    speedX: fc.integer({ min: -300, max: 300 }),
    speedY: fc.integer({ min: -400, max: 0 }),
    depthRate: fc.integer({ min: -20, max: 150 }).map((percent) => percent / 100),
    gravity: fc.integer({ min: 25, max: 45 }),
  });

  fc.assert(
    fc.property(launches, (launch) => {
      const trajectory = fitTrajectory(FRAME_TIMES_MS.map((timeMs) => observeShoe(launch, timeMs)));
      const expected = observeShoe(launch, 933);

      expect(getDistance(predictObservation(trajectory, 933), expected)).toBeLessThan(expected.length / 2);
    }),
    { seed: 1 },
  );
});

test("measures no gravity on a mover at constant speed", () => {
  const launch = { speedX: 200, speedY: 0, depthRate: 0, gravity: 0 };

  const trajectory = fitTrajectory(FRAME_TIMES_MS.map((timeMs) => observeShoe(launch, timeMs)));

  expect(getGravity(trajectory)).toBeCloseTo(0, 0);
});
