// HealthReader on iOS, through react-native-health.
import { subDays } from "date-fns/subDays";
import { openSettings } from "expo-linking";
import { NativeModules } from "react-native";
import type { HealthReader, HealthRun } from "../../src/services/adapters/health.types";
import { mapWorkout, parseInterval } from "./health-kit.mapper";
import type { HealthKitModule, HealthKitSample, HealthKitWorkout, NativeCallback } from "./health-kit.types";
import { promptStore } from "./prompt.store";

const READ_PERMISSIONS = ["Workout", "DistanceWalkingRunning"];

function callNative<Result>(invoke: (callback: NativeCallback<Result>) => void): Promise<Result> {
  return new Promise((resolve, reject) => {
    invoke((error, result) => (error ? reject(new Error(error.message, { cause: error })) : resolve(result)));
  });
}

export function createHealthKitReader(): HealthReader {
  // The package's entry point copies own properties only, which drops every method of a TurboModule.
  const healthKit: HealthKitModule = NativeModules.AppleHealthKit;

  /** Passes no anchor and no limit, so every workout is returned and 0 km runs are read again. */
  async function readWorkouts(days: number): Promise<HealthKitWorkout[]> {
    const now = new Date();
    const range = { startDate: subDays(now, days).toISOString(), endDate: now.toISOString() };
    const reply = await callNative<{ data: HealthKitWorkout[] }>((callback) =>
      healthKit.getAnchoredWorkouts(range, callback),
    );
    return reply.data.filter((workout) => workout.activityName === "Running");
  }

  function readSamples(workout: HealthKitWorkout): Promise<HealthKitSample[]> {
    const { startMs, endMs } = parseInterval(workout);
    const range = { startDate: new Date(startMs).toISOString(), endDate: new Date(endMs).toISOString() };
    return callNative((callback) =>
      healthKit.getSamples({ ...range, type: "Running", ascending: true }, callback),
    );
  }

  return {
    async getAvailability() {
      const isAvailable = await callNative<boolean>((callback) => healthKit.isAvailable(callback));
      return isAvailable ? "available" : "unavailable";
    },
    // HealthKit hides a denied read: the request succeeds and every query is empty.
    getPermission: async () => (promptStore.getValue().wasShown ? "granted" : "undetermined"),
    async requestPermission() {
      await callNative<boolean>((callback) =>
        healthKit.initHealthKit({ permissions: { read: READ_PERMISSIONS, write: [] } }, callback),
      );
      await promptStore.saveValue({ wasShown: true });
      return "granted";
    },
    async readRuns(days, needsDistance = () => true) {
      const runs: HealthRun[] = [];
      for (const workout of await readWorkouts(days)) {
        runs.push(mapWorkout(workout, needsDistance(workout.id) ? await readSamples(workout) : []));
      }
      return runs;
    },
    openSettings,
  };
}
