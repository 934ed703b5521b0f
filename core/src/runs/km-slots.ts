// A run's kilometre slots, and the assignment of clips to them by capture time.
import { REEL_LIMITS } from "../reels/limits";
import type { TimeWindow } from "./media-window";
import { countCompletedKm, METERS_PER_KM, type Run } from "./run";

export type SlottedRun = Pick<Run, "startAt" | "endAt" | "distanceM" | "durationS" | "splits">;

export interface KmSlot {
  km: number;
  /** Clock time at which this kilometre began. */
  startMs: number;
  /** Clock time at which it was completed. An even-pace estimate when `splitS` is null. */
  markerMs: number;
  /** The measured split; null when the run has none for this kilometre. */
  splitS: number | null;
}

export interface TimedClip {
  capturedAtMs: number | null;
  durationMs: number;
}

// Offsets are in kilometres from a slot's marker; negative is before it.
/** An earlier clip belongs to the previous marker, or to the start line. */
const MIN_OFFSET_KM = -0.75;
const MAX_OFFSET_KM = 0.4;
/** Score of a clip filmed during the kilometre but far from its marker. One at the marker scores 1. */
const MID_KM_SCORE = 0.3;
/** Share of a clip's offset that is attributed to the error of an estimated marker. */
const DRIFT_GAIN = 0.4;
/** Bounds the search: no clip is assigned to a marker further away than this. */
const MAX_DRIFT_KM = 1.5;

export function listKmSlots(run: SlottedRun): KmSlot[] {
  const slotCount = Math.min(countCompletedKm(run.distanceM), REEL_LIMITS.maxKmSlots);
  const finishMs = Date.parse(run.endAt);
  const slots: KmSlot[] = [];
  let startMs = Date.parse(run.startAt);

  for (let km = 1; km <= slotCount; km++) {
    const split = run.splits.find((candidate) => candidate.km === km);
    const remainingKm = Math.max(1, run.distanceM / METERS_PER_KM - (km - 1));
    const markerMs = split ? Date.parse(split.endAt) : startMs + (finishMs - startMs) / remainingKm;
    slots.push({ km, startMs, markerMs, splitS: split?.durationS ?? null });
    startMs = markerMs;
  }
  return slots;
}

/** The window of capture times that count as near `slot`. It reaches a little past the marker. */
export function getSlotWindow({ startMs, markerMs }: KmSlot): TimeWindow {
  const marginMs = (1 + MIN_OFFSET_KM) * (markerMs - startMs);
  return { fromMs: Math.round(startMs + marginMs), toMs: Math.round(markerMs + marginMs) };
}

/** Kilometres covered at `timeMs`. Past the last marker it extrapolates at `paceMs` per kilometre. */
function getPositionKm(slots: readonly KmSlot[], paceMs: number, timeMs: number): number {
  const slot = slots.find(({ markerMs }) => timeMs <= markerMs);
  if (slot) return slot.km - (slot.markerMs - timeMs) / (slot.markerMs - slot.startMs);
  return slots.length + (timeMs - (slots.at(-1)?.markerMs ?? 0)) / paceMs;
}

/** From 1 at the marker down to 0 for a clip that cannot belong to the slot. */
function scoreOffset(offsetKm: number): number {
  if (offsetKm < MIN_OFFSET_KM) return 0;
  const proximity = 1 - Math.abs(offsetKm) / MAX_OFFSET_KM;
  return Math.max(proximity, offsetKm < 0 ? MID_KM_SCORE + proximity / 10 : 0);
}

/** A linked list of clip-to-slot pairs, latest first. */
interface Assignment<Clip> {
  clip: Clip | null;
  km: number;
  totalScore: number;
  /** How far the true markers are estimated to lie from the even-pace ones at this point. */
  driftKm: number;
  previous: Assignment<Clip> | null;
}

function selectBest<Clip>(first: Assignment<Clip>, second: Assignment<Clip>): Assignment<Clip> {
  return second.totalScore > first.totalScore ? second : first;
}

/** Dynamic programming over pairs in time order: each pair extends the best assignment that can precede it. */
function findBestAssignment<Clip>(
  slots: readonly KmSlot[],
  clips: readonly { clip: Clip; positionKm: number }[],
): Assignment<Clip> {
  const assignments: Assignment<Clip>[] = [{ clip: null, km: 0, totalScore: 0, driftKm: 0, previous: null }];

  for (const { clip, positionKm } of clips) {
    const earlierAssignments = [...assignments];
    for (const { km, splitS } of slots) {
      if (Math.abs(positionKm - km) > MAX_DRIFT_KM) continue;
      const extensions = earlierAssignments.flatMap((previous): Assignment<Clip>[] => {
        if (previous.km >= km) return [];
        // The finish time is known, so the drift shrinks to zero towards the last slot.
        const decay = (slots.length + 1 - km) / (slots.length + 1 - previous.km);
        const expectedDriftKm = previous.driftKm * decay;
        const offsetKm = positionKm - km - expectedDriftKm;
        const score = scoreOffset(offsetKm);
        const driftKm = splitS === null ? expectedDriftKm + DRIFT_GAIN * score * offsetKm : 0;
        return score > 0 ? [{ clip, km, totalScore: previous.totalScore + score, driftKm, previous }] : [];
      });
      if (extensions.length > 0) assignments.push(extensions.reduce(selectBest));
    }
  }
  return assignments.reduce(selectBest);
}

/**
 * The best one-to-one assignment of `clips` to the run's slots that keeps time order, keyed by kilometre.
 * A kilometre with no clip near it is absent from the result.
 */
export function matchClipsToSlots<Clip extends TimedClip>(
  run: SlottedRun,
  clips: readonly Clip[],
): Map<number, Clip> {
  const slots = listKmSlots(run);
  const paceMs = (run.durationS * 1000 * METERS_PER_KM) / run.distanceM;

  function assignByMidpoint(midpointFraction: number): Assignment<Clip> {
    const positionedClips = clips.flatMap((clip) => {
      if (clip.capturedAtMs === null) return [];
      const midpointMs = clip.capturedAtMs + midpointFraction * clip.durationMs;
      return { clip, positionKm: getPositionKm(slots, paceMs, midpointMs) };
    });
    positionedClips.sort((first, second) => first.positionKm - second.positionKm);
    return findBestAssignment(slots, positionedClips);
  }

  // A phone stamps all of its videos at their start or all at their end; keep the reading that fits better.
  const best = selectBest(assignByMidpoint(0.5), assignByMidpoint(-0.5));
  const entries: [number, Clip][] = [];
  for (let pair: Assignment<Clip> | null = best; pair?.clip; pair = pair.previous) {
    entries.unshift([pair.km, pair.clip]);
  }
  return new Map(entries);
}
