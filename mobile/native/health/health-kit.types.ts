// The part of react-native-health's native module that the app calls, typed from its Objective-C source.
export type NativeCallback<Result> = (error: { message: string } | null, result: Result) => void;

export interface HealthKitEvent {
  eventType: string;
  startDate: string;
}

/** Dates carry the phone's offset without a colon: `2027-01-03T07:00:00.000+0900`. */
interface HealthKitRecord {
  sourceId: string;
  start: string;
  end: string;
}

export interface HealthKitWorkout extends HealthKitRecord {
  id: string;
  activityName: string;
  /** Miles; 0 when missing. */
  distance: number;
  /** Seconds, pauses excluded. */
  duration: number;
  workoutEvents: HealthKitEvent[];
}

/** Miles. The key depends on a pointer comparison of two HKUnit objects, so either can arrive. */
export type HealthKitSample = HealthKitRecord & ({ distance: number } | { quantity: number });

/** Both dates need milliseconds, or the module parses them as nil. */
interface DateRange {
  startDate: string;
  endDate: string;
}

export interface HealthKitModule {
  isAvailable(callback: NativeCallback<boolean>): void;
  initHealthKit(
    options: { permissions: { read: string[]; write: never[] } },
    callback: NativeCallback<boolean>,
  ): void;
  getAnchoredWorkouts(options: DateRange, callback: NativeCallback<{ data: HealthKitWorkout[] }>): void;
  getSamples(
    options: DateRange & { type: "Running"; ascending: boolean },
    callback: NativeCallback<HealthKitSample[]>,
  ): void;
}
