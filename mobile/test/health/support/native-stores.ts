// Both health libraries over one list of workouts, replying in the shapes of their native sources.
import { jest } from "@jest/globals";

const METERS_PER_MILE = 1609.344;
const PAGE_SIZE = 2;
export const WATCH_SOURCE = "com.example.watch";

/** Times inside a workout are seconds from its start. */
export interface Workout {
  id: string;
  sport: "run" | "treadmill" | "walk" | "ride";
  source: string;
  startMs: number;
  elapsedS: number;
  /** A pause that ends with the workout was never resumed. */
  pauses: { fromS: number; toS: number }[];
  totalM: number;
  samples: { fromS: number; toS: number; meters: number; source: string }[];
  /** Replaces fields of the HealthKit reply. */
  healthKitFields?: object;
}

export const phone = {
  workouts: [] as Workout[],
  sdkStatus: 3,
  grantsAccess: true,
  grantedPermissions: [] as object[],
  lastPageToken: "" as string | null | undefined,
};

function getTimeMs(workout: Workout, offsetS: number): number {
  return workout.startMs + offsetS * 1000;
}

function isBetween(timeMs: number, start: string, end: string): boolean {
  return timeMs >= Date.parse(start) && timeMs < Date.parse(end);
}

function listSamples(workout: Workout, samples = workout.samples) {
  return samples.map(({ fromS, toS, ...sample }) => ({
    ...sample,
    startMs: getTimeMs(workout, fromS),
    endMs: getTimeMs(workout, toS),
  }));
}

/** The phone is at UTC+9. */
function formatHealthKitDate(timeMs: number): string {
  return new Date(timeMs + 9 * 3600_000).toISOString().replace("Z", "+0900");
}

export function createHealthKitEvent(eventType: string, startMs: number, endMs = startMs) {
  return { eventType, startDate: formatHealthKitDate(startMs), endDate: formatHealthKitDate(endMs) };
}

function createHealthKitRecord(source: string, startMs: number, endMs: number) {
  const [start, end] = [startMs, endMs].map(formatHealthKitDate);
  return { tracked: true, sourceName: "Watch", sourceId: source, device: "Watch6,1", start, end };
}

function createHealthKitWorkout(workout: Workout) {
  return {
    ...createHealthKitRecord(workout.source, workout.startMs, getTimeMs(workout, workout.elapsedS)),
    id: workout.id,
    activityName: { run: "Running", treadmill: "Running", walk: "Walking", ride: "Cycling" }[workout.sport],
    calories: 400,
    metadata: { HKIndoorWorkout: workout.sport === "treadmill" ? 1 : 0 },
    distance: workout.totalM / METERS_PER_MILE,
    duration: workout.pauses.reduce((activeS, { fromS, toS }) => activeS - (toS - fromS), workout.elapsedS),
    workoutEvents: workout.pauses.flatMap(({ fromS, toS }) => [
      createHealthKitEvent("pause", getTimeMs(workout, fromS)),
      ...(toS < workout.elapsedS ? [createHealthKitEvent("resume", getTimeMs(workout, toS))] : []),
    ]),
    ...workout.healthKitFields,
  };
}

export const healthKit = {
  isAvailable: (callback) => callback(null, true),
  initHealthKit: jest.fn((_options, callback) => callback(null, true)),
  getAnchoredWorkouts: jest.fn(({ startDate, endDate }, callback) => {
    const workouts = phone.workouts.filter(({ startMs }) => isBetween(startMs, startDate, endDate));
    callback(null, {
      anchor: "YnBsaXN0",
      data: phone.grantsAccess ? workouts.map(createHealthKitWorkout) : [],
    });
  }),
  getSamples({ startDate, endDate }, callback) {
    const samples = phone.workouts
      .flatMap((workout) => listSamples(workout))
      .filter(({ startMs }) => isBetween(startMs, startDate, endDate))
      .map(({ source, startMs, endMs, meters }, index) => ({
        ...createHealthKitRecord(source, startMs, endMs),
        [index % 2 === 0 ? "distance" : "quantity"]: meters / METERS_PER_MILE,
      }));
    callback(null, samples);
  },
};

function createHealthConnectRecord(id: string, dataOrigin: string, startMs: number, endMs: number) {
  const [startTime, endTime] = [startMs, endMs].map((timeMs) =>
    new Date(timeMs).toISOString().replace(".000", ""),
  );
  const startZoneOffset = { id: "+09:00", totalSeconds: 32_400 };
  return { startTime, endTime, startZoneOffset, endZoneOffset: null, metadata: { id, dataOrigin } };
}

function createSession(workout: Workout) {
  return {
    ...createHealthConnectRecord(
      workout.id,
      workout.source,
      workout.startMs,
      getTimeMs(workout, workout.elapsedS),
    ),
    exerciseType: { run: 56, treadmill: 57, walk: 79, ride: 8 }[workout.sport],
    title: null,
    laps: [],
    segments: workout.pauses.map(({ fromS, toS }) => ({
      startTime: new Date(getTimeMs(workout, fromS)).toISOString(),
      endTime: new Date(getTimeMs(workout, toS)).toISOString(),
      segmentType: 39,
      repetitions: 0,
    })),
  };
}

/** Health Connect has no workout total: an app without samples writes one record for the whole session. */
function createDistanceRecords(workout: Workout) {
  const total = { fromS: 0, toS: workout.elapsedS, meters: workout.totalM, source: workout.source };
  return listSamples(
    workout,
    workout.samples.length === 0 && total.meters > 0 ? [total] : workout.samples,
  ).map(({ source, startMs, endMs, meters }) => ({
    ...createHealthConnectRecord(`${source}-${startMs}`, source, startMs, endMs),
    distance: { inMeters: meters, inKilometers: meters / 1000 },
  }));
}

function queryRecords(recordType: string, { timeRangeFilter, dataOriginFilter }) {
  return phone.workouts
    .flatMap(recordType === "Distance" ? createDistanceRecords : createSession)
    .filter(({ startTime }) =>
      isBetween(Date.parse(startTime), timeRangeFilter.startTime, timeRangeFilter.endTime),
    )
    .filter(({ metadata }) => dataOriginFilter?.includes(metadata.dataOrigin) ?? true);
}

export const healthConnect = {
  getSdkStatus: async () => phone.sdkStatus,
  async initialize() {
    if (phone.sdkStatus !== 3)
      throw Object.assign(new Error("Service not available"), { code: "SERVICE_UNAVAILABLE" });
    return true;
  },
  getGrantedPermissions: async () => phone.grantedPermissions,
  requestPermission: jest.fn(async (permissions) => {
    const reported = permissions.filter(({ recordType }) => recordType !== "ReadHealthDataHistory");
    phone.grantedPermissions = phone.grantsAccess ? reported : [];
    return phone.grantedPermissions;
  }),
  readRecords: jest.fn(async (recordType, options) => {
    const records = queryRecords(recordType, options);
    const endIndex = Number(options.pageToken ?? 0) + PAGE_SIZE;
    const pageToken = endIndex < records.length ? String(endIndex) : phone.lastPageToken;
    return { records: records.slice(endIndex - PAGE_SIZE, endIndex), pageToken };
  }),
  async aggregateRecord({ recordType, ...filter }) {
    const inMeters = queryRecords(recordType, filter).reduce(
      (sum, { distance }) => sum + distance.inMeters,
      0,
    );
    return { DISTANCE: { inMeters, inKilometers: inMeters / 1000 }, dataOrigins: filter.dataOriginFilter };
  },
  openHealthConnectSettings: jest.fn(),
};
