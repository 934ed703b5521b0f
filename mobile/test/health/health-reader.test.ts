// One contract for both health adapters, on replies in the libraries' real shapes.
import { beforeEach, describe, expect, jest, test } from "@jest/globals";
import { formatDistanceWithUnit, formatDuration } from "@kilosnap/core/runs/format";
import { runSchema } from "@kilosnap/core/runs/run";
import { openURL } from "expo-linking";
import { readFileSync } from "node:fs";
import { NativeModules } from "react-native";
import { createHealthConnectReader } from "../../native/health/health-connect.bridge";
import { createHealthKitReader } from "../../native/health/health-kit.bridge";
import { promptStore } from "../../native/health/prompt.store";
import type { HealthReader } from "../../src/services/adapters/health.types";
import { mapHealthRun } from "../../src/services/health/health-run.mapper";
import {
  createHealthKitEvent,
  healthConnect,
  healthKit,
  phone,
  WATCH_SOURCE,
  type Workout,
} from "./support/native-stores";

jest.mock("expo-linking", () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock("react-native-health-connect", () => ({
  ...jest.requireActual<object>("react-native-health-connect"),
  ...jest.requireActual("./support/native-stores").healthConnect,
}));

const START_MS = Date.parse("2027-01-03T07:00:00+09:00");
const DAY_MS = 24 * 3600_000;

// A TurboModule has its methods on its prototype.
NativeModules.AppleHealthKit = Object.create(healthKit);
const healthKitReader = createHealthKitReader();
const healthConnectReader = createHealthConnectReader();

function createWorkout(overrides: Partial<Workout> = {}): Workout {
  const defaults = { id: "run", source: WATCH_SOURCE, startMs: START_MS, elapsedS: 660, totalM: 2000 };
  return { ...defaults, sport: "run", pauses: [], samples: [], ...overrides };
}

function createSamples(source: string): Workout["samples"] {
  return [
    { fromS: 0, toS: 150, meters: 500, source },
    { fromS: 150, toS: 300, meters: 500, source },
    { fromS: 300, toS: 660, meters: 1000, source },
  ];
}

async function readRuns(reader: HealthReader, ...workouts: Workout[]) {
  phone.workouts = workouts;
  return (await reader.readRuns(90)).map((healthRun) => runSchema.parse(mapHealthRun(healthRun)));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: START_MS + DAY_MS, advanceTimers: true });
  jest.clearAllMocks();
  Object.assign(phone, { sdkStatus: 3, grantsAccess: true, grantedPermissions: [], lastPageToken: "" });
  await promptStore.saveValue({ wasShown: false });
});

describe.each([
  ["HealthKit", healthKitReader, healthKit.initHealthKit],
  ["Health Connect", healthConnectReader, healthConnect.requestPermission],
])("%s", (_name, reader, showPrompt) => {
  test("returns outdoor and treadmill runs and no other sport", async () => {
    const sports = ["run", "walk", "treadmill", "ride"] as const;
    const workouts = sports.map((sport, index) =>
      createWorkout({ id: sport, sport, startMs: START_MS - index * DAY_MS }),
    );
    expect((await readRuns(reader, ...workouts)).map((run) => run.healthUuid)).toEqual(["run", "treadmill"]);
  });

  test("returns every run of the last 90 days and none older", async () => {
    const workouts = [0, 20, 40, 60, 88, 90].map((age) =>
      createWorkout({ id: `${age}`, startMs: START_MS - age * DAY_MS }),
    );
    expect((await readRuns(reader, ...workouts)).map((run) => run.healthUuid)).toEqual([
      "0",
      "20",
      "40",
      "60",
      "88",
    ]);
  });

  test("leaves pauses out of the time but not out of the clock span, also one that is never resumed", async () => {
    const pauses = [
      { fromS: 600, toS: 660 },
      { fromS: 1912, toS: 3953 },
    ];
    const [run] = await readRuns(reader, createWorkout({ totalM: 6300, elapsedS: 3953, pauses }));
    expect([formatDuration(run.durationS), run.startAt, run.endAt]).toEqual([
      "30:52",
      "2027-01-03T07:00:00.000+09:00",
      "2027-01-03T08:05:53.000+09:00",
    ]);
  });

  test("counts the distance of the workout's own source only", async () => {
    const samples = [...createSamples(WATCH_SOURCE), ...createSamples("com.example.phone")];
    const [run] = await readRuns(reader, createWorkout({ totalM: 0, samples }));
    expect(run.distanceM).toBeCloseTo(2000);
  });

  test("measures splits from the samples", async () => {
    const [run] = await readRuns(reader, createWorkout({ samples: createSamples(WATCH_SOURCE) }));
    expect(run.splits).toEqual([
      { km: 1, durationS: 300, endAt: "2027-01-02T22:05:00.000Z" },
      { km: 2, durationS: 360, endAt: "2027-01-02T22:11:00.000Z" },
    ]);
  });

  test("uses the total, without splits, when the source saved nothing else", async () => {
    const [run] = await readRuns(reader, createWorkout({ totalM: 8000, elapsedS: 2520 }));
    expect(run).toMatchObject({ distanceM: expect.closeTo(8000), splits: [] });
  });

  test("reads no samples for a run whose distance is not needed", async () => {
    phone.workouts = [createWorkout({ samples: createSamples(WATCH_SOURCE) })];
    expect(await reader.readRuns(90, () => false)).toMatchObject([
      { healthUuid: "run", distanceSamples: [] },
    ]);
  });

  test("shows the prompt only on request", async () => {
    await readRuns(reader);
    expect([await reader.getPermission(), showPrompt.mock.calls.length]).toEqual(["undetermined", 0]);
    await reader.requestPermission();
    expect([await reader.getPermission(), showPrompt.mock.calls.length]).toEqual(["granted", 1]);
  });
});

test("neither adapter asks for write access", async () => {
  await healthKitReader.requestPermission();
  await healthConnectReader.requestPermission();

  expect(healthKit.initHealthKit.mock.calls[0][0]).toEqual({
    permissions: { read: ["Workout", "DistanceWalkingRunning"], write: [] },
  });
  const recordTypes = ["ExerciseSession", "Distance", "ReadHealthDataHistory", "BackgroundAccessPermission"];
  expect(healthConnect.requestPermission).toHaveBeenCalledWith(
    recordTypes.map((recordType) => ({ accessType: "read", recordType })),
  );
});

describe("HealthKit only", () => {
  test("imports a workout without metadata", async () => {
    expect(
      await readRuns(healthKitReader, createWorkout({ healthKitFields: { metadata: null, device: "" } })),
    ).toHaveLength(1);
  });

  test("the patched library puts no nil metadata or device in a reply, which would drop the workout", () => {
    const source = readFileSync(
      require.resolve("react-native-health/RCTAppleHealthKit/RCTAppleHealthKit+Queries.m"),
      "utf8",
    );
    const [anchoredQuery] = source
      .split("- (void)")
      .filter((method) => method.startsWith("fetchAnchoredWorkouts"));
    expect(anchoredQuery).toContain("[sample metadata] ?: [NSNull null]");
    expect(anchoredQuery).toContain('device ?: @""');
  });

  test("converts miles and does not take a Watch's overlapping segments for kilometres", async () => {
    const workoutEvents = [380, 610].map((endS) =>
      createHealthKitEvent("segment", START_MS, START_MS + endS * 1000),
    );
    const workout = createWorkout({ sport: "treadmill", healthKitFields: { distance: 1.92, workoutEvents } });
    const [run] = await readRuns(healthKitReader, workout);
    expect([formatDistanceWithUnit(run.distanceM, "km"), run.splits]).toEqual(["3.09 km", []]);
  });

  test.each([
    [600, 240],
    [660, 300],
  ])("with a 60 s motion pause, a duration of %i s gives a split of %i s", async (duration, splitS) => {
    const workoutEvents = [
      createHealthKitEvent("motion paused", START_MS),
      createHealthKitEvent("motion resumed", START_MS + 60_000),
    ];
    const workout = createWorkout({
      samples: createSamples(WATCH_SOURCE),
      healthKitFields: { duration, workoutEvents },
    });
    const [run] = await readRuns(healthKitReader, workout);
    expect(run.splits[0].durationS).toBe(splitS);
  });

  test("rejects when a locked phone refuses the read", async () => {
    healthKit.getAnchoredWorkouts.mockImplementationOnce((_options, callback) =>
      callback({ message: "error getting samples" }),
    );
    await expect(healthKitReader.readRuns(90)).rejects.toThrow("error getting samples");
  });
});

describe("Health Connect only", () => {
  test.each(["", null, undefined])("stops paging at the token %j", async (lastPageToken) => {
    phone.lastPageToken = lastPageToken;
    await readRuns(healthConnectReader, ...["a", "b", "c"].map((id) => createWorkout({ id, sport: "walk" })));
    expect(healthConnect.readRecords).toHaveBeenCalledTimes(2);
  });

  test("reports a refusal as denied", async () => {
    phone.grantsAccess = false;
    expect(await healthConnectReader.requestPermission()).toBe("denied");
  });

  test.each([
    [1, "unavailable"],
    [2, "update-required"],
  ])("reports SDK status %i as %s, without access", async (sdkStatus, availability) => {
    phone.sdkStatus = sdkStatus;
    expect([
      await healthConnectReader.getAvailability(),
      await healthConnectReader.requestPermission(),
    ]).toEqual([availability, "denied"]);
  });

  test("opens the store page while an update is required", async () => {
    phone.sdkStatus = 2;
    await healthConnectReader.openSettings();
    expect(openURL).toHaveBeenCalledWith("market://details?id=com.google.android.apps.healthdata");
  });
});
