// HealthReader on Android, through react-native-health-connect.
import { subDays } from "date-fns/subDays";
import { openURL } from "expo-linking";
import * as HealthConnect from "react-native-health-connect";
import type { HealthAvailability, HealthReader, HealthRun } from "../../src/services/adapters/health.types";
import type { PermissionState } from "../../src/services/adapters/permission.types";
import { getIdentity, mapSession, type ExerciseSession, type SessionDistance } from "./health-connect.mapper";
import { promptStore } from "./prompt.store";

const { ExerciseType, SdkAvailabilityStatus } = HealthConnect;
const RUN_TYPES: number[] = [ExerciseType.RUNNING, ExerciseType.RUNNING_TREADMILL];
const REQUIRED_RECORD_TYPES = ["ExerciseSession", "Distance"] as const;
const PROVIDER_STORE_URL = "market://details?id=com.google.android.apps.healthdata";
const NO_DISTANCE: SessionDistance = { totalM: 0, records: [] };

async function getAvailability(): Promise<HealthAvailability> {
  const status = await HealthConnect.getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_AVAILABLE) return "available";
  // The update status also covers a provider that is not installed.
  return status === SdkAvailabilityStatus.SDK_UNAVAILABLE ? "unavailable" : "update-required";
}

/** History and background access are optional, and history never appears in the granted list. */
async function getPermission(): Promise<PermissionState> {
  if ((await getAvailability()) !== "available") return "denied";
  await HealthConnect.initialize();
  const grantedTypes = (await HealthConnect.getGrantedPermissions()).map(({ recordType }) => recordType);
  if (REQUIRED_RECORD_TYPES.every((recordType) => grantedTypes.includes(recordType))) return "granted";
  return promptStore.getValue().wasShown ? "denied" : "undetermined";
}

async function requestPermission(): Promise<PermissionState> {
  if ((await getAvailability()) !== "available") return "denied";
  await HealthConnect.initialize();
  await HealthConnect.requestPermission([
    ...REQUIRED_RECORD_TYPES.map((recordType) => ({ accessType: "read", recordType }) as const),
    { accessType: "read", recordType: "ReadHealthDataHistory" },
    { accessType: "read", recordType: "BackgroundAccessPermission" },
  ]);
  await promptStore.saveValue({ wasShown: true });
  return getPermission();
}

async function readAllPages<Type extends HealthConnect.RecordType>(
  recordType: Type,
  options: HealthConnect.ReadRecordsOptions,
): Promise<HealthConnect.RecordResult<Type>[]> {
  const records: HealthConnect.RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await HealthConnect.readRecords(recordType, { ...options, pageToken });
    records.push(...page.records);
    // The last page's token is null, or "" before Android 14.
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

async function readDistance(session: ExerciseSession): Promise<SessionDistance> {
  const filter = {
    timeRangeFilter: { operator: "between", startTime: session.startTime, endTime: session.endTime } as const,
    dataOriginFilter: [getIdentity(session).dataOrigin],
  };
  const aggregate = await HealthConnect.aggregateRecord({ recordType: "Distance", ...filter });
  return { totalM: aggregate.DISTANCE.inMeters, records: await readAllPages("Distance", filter) };
}

export function createHealthConnectReader(): HealthReader {
  return {
    getAvailability,
    getPermission,
    requestPermission,
    async readRuns(days, needsDistance = () => true) {
      await HealthConnect.initialize();
      const now = new Date();
      const sessions = await readAllPages("ExerciseSession", {
        timeRangeFilter: {
          operator: "between",
          startTime: subDays(now, days).toISOString(),
          endTime: now.toISOString(),
        },
      });
      const runs: HealthRun[] = [];
      for (const session of sessions.filter(({ exerciseType }) => RUN_TYPES.includes(exerciseType))) {
        const distance = needsDistance(getIdentity(session).id) ? await readDistance(session) : NO_DISTANCE;
        runs.push(mapSession(session, distance));
      }
      return runs;
    },
    async openSettings() {
      if ((await getAvailability()) === "available") HealthConnect.openHealthConnectSettings();
      else await openURL(PROVIDER_STORE_URL);
    },
  };
}
