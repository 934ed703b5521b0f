// Spans of clock time, and the active time that remains when pauses are left out.
export interface Interval {
  startMs: number;
  endMs: number;
}

export function getRunInterval(run: { startAt: string; endAt: string }): Interval {
  return { startMs: Date.parse(run.startAt), endMs: Date.parse(run.endAt) };
}

function measureLength({ startMs, endMs }: Interval): number {
  return endMs - startMs;
}

function measureOverlap(first: Interval, second: Interval): number {
  return Math.max(0, Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs));
}

/** Two apps start and stop apart, so one run is assumed when over half of the shorter interval is shared. */
export function isSameActivity(first: Interval, second: Interval): boolean {
  return measureOverlap(first, second) > Math.min(measureLength(first), measureLength(second)) / 2;
}

/** Returns disjoint intervals that cover the same time, oldest first. */
function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const { startMs, endMs } of [...intervals].sort((first, second) => first.startMs - second.startMs)) {
    const previous = merged.at(-1);
    if (previous && startMs <= previous.endMs) previous.endMs = Math.max(previous.endMs, endMs);
    else merged.push({ startMs, endMs });
  }
  return merged;
}

/** Milliseconds of `interval` that are outside every pause. */
export function measureActiveTime(interval: Interval, pauses: readonly Interval[]): number {
  const pausedMs = mergeIntervals(pauses).reduce((sum, pause) => sum + measureOverlap(interval, pause), 0);
  return measureLength(interval) - pausedMs;
}

/** The clock time at which `activeMs` of active time have passed since `startMs`. */
export function addActiveTime(startMs: number, activeMs: number, pauses: readonly Interval[]): number {
  let endMs = startMs + activeMs;
  for (const pause of mergeIntervals(pauses)) {
    if (pause.endMs > startMs && pause.startMs < endMs)
      endMs += pause.endMs - Math.max(pause.startMs, startMs);
  }
  return endMs;
}
