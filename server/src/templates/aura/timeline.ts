// The source time of every output frame: the throw, the slow-down, the return and the hold.
import { clamp, lerp } from "@kilosnap/core/math";
import { convertToFrames, FRAME_DURATION_MS } from "../../render/timing";
import { smoothstep } from "./easing";

/** Each phase runs from its own start index to the next one's. The throw at normal speed starts at 0. */
export interface Timeline {
  sourceTimesMs: number[];
  ignitionIndex: number;
  returnIndex: number;
  catchIndex: number;
}

const WIND_UP_MS = 1100;
/** The source time over which the footage slows to a stop, when the flight is long enough. */
const SLOW_DOWN_SOURCE_MS = 230;
const MAX_SLOW_DOWN_SHARE = 0.6;
const IGNITION_FRAME_COUNT = 26;
const RETURN_STRETCH = 1.9;
const MIN_RETURN_MS = 800;
const MAX_RETURN_MS = 2200;
const HOLD_MS = 2000;
/** The mean of `getSlowDownSpeed`. */
const MEAN_SLOW_DOWN_SPEED = 13 / 35;

function getSlowDownSpeed(progress: number): number {
  return (1 - smoothstep(0, 1, progress)) ** 2;
}

/** Gathers speed for most of the way, then brakes in the hand. */
function getReturnSpeed(progress: number): number {
  return smoothstep(-0.05, 0.55, progress) * (1 - smoothstep(0.86, 1.04, progress));
}

/** Integrates the relative speed `getSpeed`. The result excludes `fromMs` and ends on `toMs`. */
function buildRamp(
  fromMs: number,
  toMs: number,
  frameCount: number,
  getSpeed: (progress: number) => number,
): number[] {
  let total = 0;
  const distances = Array.from(
    { length: frameCount },
    (_, index) => (total += getSpeed((index + 0.5) / frameCount)),
  );
  return distances.map((distance) => lerp(toMs, fromMs, 1 - distance / total));
}

/** `earliestMs` is where the trimmed clip starts. */
export function buildTimeline(earliestMs: number, catchMs: number, turnMs: number): Timeline {
  const flightMs = turnMs - catchMs;
  const windUpFrameCount = Math.floor(Math.min(WIND_UP_MS, catchMs - earliestMs) / FRAME_DURATION_MS);
  const startMs = catchMs - Math.max(0, windUpFrameCount) * FRAME_DURATION_MS;
  const slowDownMs = Math.min(SLOW_DOWN_SOURCE_MS, MAX_SLOW_DOWN_SHARE * flightMs);
  const throwFrameCount = convertToFrames(turnMs - slowDownMs - startMs) + 1;
  const throwTimes = Array.from(
    { length: throwFrameCount },
    (_, index) => startMs + index * FRAME_DURATION_MS,
  );

  const slowFromMs = throwTimes.at(-1) ?? startMs;
  const slowFrameCount = convertToFrames((turnMs - slowFromMs) / MEAN_SLOW_DOWN_SPEED);
  const slowTimes = buildRamp(slowFromMs, turnMs, slowFrameCount, getSlowDownSpeed);
  const ignitionTimes = Array.from(
    { length: IGNITION_FRAME_COUNT },
    (_, index) => slowTimes[index] ?? turnMs,
  );

  const returnFrameCount = convertToFrames(clamp(RETURN_STRETCH * flightMs, MIN_RETURN_MS, MAX_RETURN_MS));
  const returnTimes = buildRamp(turnMs, catchMs, returnFrameCount, getReturnSpeed);
  const holdTimes = Array.from({ length: convertToFrames(HOLD_MS) }, () => catchMs);
  return {
    sourceTimesMs: [...throwTimes, ...ignitionTimes, ...returnTimes, ...holdTimes],
    ignitionIndex: throwFrameCount,
    returnIndex: throwFrameCount + IGNITION_FRAME_COUNT,
    catchIndex: throwFrameCount + IGNITION_FRAME_COUNT + returnFrameCount,
  };
}
