// Converts Health Connect records to the neutral HealthRun.
import { measureActiveTime, type Interval } from "@kilosnap/core/runs/interval";
import { formatISO } from "date-fns/formatISO";
import { ExerciseSegmentType, type RecordResult } from "react-native-health-connect";
import type { HealthRun } from "../../src/services/adapters/health.types";

/** The segments that Health Connect's own duration aggregate leaves out. */
const INACTIVE_SEGMENT_TYPES: number[] = [ExerciseSegmentType.PAUSE, ExerciseSegmentType.REST];

/** `id` is "Z" or "+09:00". */
type ZoneOffset = { id: string; totalSeconds: number } | null;

/** The native module sends both offsets, although the library's types omit them. */
export type ExerciseSession = RecordResult<"ExerciseSession"> & {
  startZoneOffset?: ZoneOffset;
  endZoneOffset?: ZoneOffset;
};

export interface SessionDistance {
  totalM: number;
  records: RecordResult<"Distance">[];
}

function parseInterval({ startTime, endTime }: { startTime: string; endTime: string }): Interval {
  return { startMs: Date.parse(startTime), endMs: Date.parse(endTime) };
}

/** Restates a UTC instant in the offset that its writer recorded, or else in the phone's. */
function applyOffset(instant: string, offset: ZoneOffset | undefined): string {
  if (!offset) return formatISO(instant);
  const wallClock = new Date(Date.parse(instant) + offset.totalSeconds * 1000);
  return wallClock.toISOString().replace("Z", offset.id);
}

export function mapSession(session: ExerciseSession, distance: SessionDistance): HealthRun {
  const { id, dataOrigin } = getIdentity(session);
  const pauses = (session.segments ?? [])
    .filter((segment) => INACTIVE_SEGMENT_TYPES.includes(segment.segmentType))
    .map(parseInterval);
  return {
    healthUuid: id,
    sourceId: dataOrigin,
    startAt: applyOffset(session.startTime, session.startZoneOffset),
    endAt: applyOffset(session.endTime, session.endZoneOffset ?? session.startZoneOffset),
    durationS: measureActiveTime(parseInterval(session), pauses) / 1000,
    totalDistanceM: distance.totalM,
    distanceSamples: distance.records.map((record) => ({
      ...parseInterval(record),
      distanceM: record.distance.inMeters,
    })),
    pauses,
  };
}

/** The library types metadata as optional because inserts share the type; reads always carry it. */
export function getIdentity({ metadata, startTime }: ExerciseSession): { id: string; dataOrigin: string } {
  if (metadata?.id === undefined || metadata.dataOrigin === undefined) {
    throw new Error(`ExerciseSession at startTime=${startTime} lacks metadata.id or metadata.dataOrigin`);
  }
  return { id: metadata.id, dataOrigin: metadata.dataOrigin };
}
