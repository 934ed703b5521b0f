// The automatic health check: new runs, duplicates, repairs and reminders.
import { beforeEach, describe, expect, jest, test } from "@jest/globals";
import { correctRun } from "@kilosnap/core/runs/edit-run";
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { HealthRun } from "../../src/services/adapters/health.types";
import {
  importSelectedRuns,
  readHealthListing,
  readImportCandidates,
} from "../../src/services/health/health-import.service";
import { mapHealthRun } from "../../src/services/health/health-run.mapper";
import { syncHealthRuns } from "../../src/services/health/health-sync.service";
import { deleteRun } from "../../src/services/run-import/delete-run.service";
import { saveRun } from "../../src/services/run.service";
import { loadStores } from "../../src/store/record-store";
import { runStore } from "../../src/store/runs.store";
import { updateSettings } from "../../src/store/settings.store";

const health = {
  getAvailability: jest.fn(async () => "available"),
  getPermission: jest.fn(async () => "granted"),
  requestPermission: jest.fn(),
  readRuns: jest.fn(),
};
const notifier = {
  getPermission: async () => "granted",
  scheduleNotification: jest.fn(),
  cancelNotification: jest.fn(),
};

function createHealthRun(healthUuid: string, hoursAgo = 1, totalDistanceM = 8000): HealthRun {
  const startMs = Date.now() - hoursAgo * 3600_000;
  const [startAt, endAt] = [startMs, startMs + 2400_000].map((timeMs) => new Date(timeMs).toISOString());
  return {
    healthUuid,
    sourceId: "watch",
    startAt,
    endAt,
    durationS: 2400,
    totalDistanceM,
    distanceSamples: [],
    pauses: [],
  };
}

function syncRuns(...healthRuns: HealthRun[]): Promise<void> {
  health.readRuns.mockResolvedValue(healthRuns);
  return syncHealthRuns({ health, notifier });
}

function listStoredUuids() {
  return runStore.listRecords().map((run) => run.healthUuid);
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  await loadStores();
  await updateSettings({ remindersOn: true });
});

test("the check neither prompts nor reads before access is granted", async () => {
  health.getPermission.mockResolvedValueOnce("undetermined");
  await syncRuns(createHealthRun("a"));
  expect([health.requestPermission.mock.calls, health.readRuns.mock.calls]).toEqual([[], []]);
});

test("the import screen prompts if there has been no prompt, and reports a refusal", async () => {
  health.getPermission.mockResolvedValueOnce("undetermined");
  health.requestPermission.mockResolvedValueOnce("denied");
  expect(await readHealthListing(health)).toEqual({ status: "denied" });
  expect(health.requestPermission).toHaveBeenCalledTimes(1);
});

test("the import screen reports an outdated Health Connect", async () => {
  health.getAvailability.mockResolvedValueOnce("update-required");
  expect(await readHealthListing(health)).toEqual({ status: "update-required" });
});

test("the runs of the first read wait for the runner's choice", async () => {
  await syncRuns(createHealthRun("a"));
  await syncRuns(createHealthRun("a"));
  expect(await readImportCandidates(health)).toMatchObject([{ status: "available" }]);
});

test("the first import sets no reminder", async () => {
  const run = mapHealthRun(createHealthRun("a"));
  await importSelectedRuns([run], [run]);
  await syncRuns(createHealthRun("a"));
  expect(notifier.scheduleNotification).not.toHaveBeenCalled();
});

describe("after the first read", () => {
  beforeEach(() => syncRuns());

  test("a new run is imported once and gets one reminder, also under concurrent checks", async () => {
    await Promise.all([syncRuns(createHealthRun("a")), syncRuns(createHealthRun("a"))]);
    const [run] = runStore.listRecords();
    expect(listStoredUuids()).toEqual(["a"]);
    expect(notifier.scheduleNotification.mock.calls).toMatchObject([
      [{ delayS: 1800, target: { type: "run-photos", runId: run.id } }],
    ]);
  });

  test("a new run gets no reminder while reminders are off", async () => {
    await updateSettings({ remindersOn: false });
    await syncRuns(createHealthRun("a"));
    expect([listStoredUuids(), notifier.scheduleNotification.mock.calls]).toEqual([["a"], []]);
  });

  test("history that appears when iOS access is turned on is not new", async () => {
    await syncRuns(createHealthRun("today"), createHealthRun("last week", 170));
    expect(listStoredUuids()).toEqual([]);
  });

  test("of a run that two apps wrote, the one with a distance is imported and the other is marked", async () => {
    await syncRuns(createHealthRun("empty", 1, 0), createHealthRun("complete", 1.02));
    const candidates = await readImportCandidates(health);
    expect(candidates.map(({ run, status }) => [run.healthUuid, status])).toEqual([
      ["empty", "duplicate"],
      ["complete", "imported"],
    ]);
  });

  test("a deleted run does not come back after a restart, nor does another app's copy", async () => {
    await syncRuns(createHealthRun("a"));
    await deleteRun(notifier, runStore.listRecords()[0]);
    await loadStores();
    await syncRuns(createHealthRun("copy"), createHealthRun("a"));
    expect(listStoredUuids()).toEqual([]);
  });

  test("deleting a run cancels its reminder", async () => {
    await syncRuns(createHealthRun("a"));
    await deleteRun(notifier, runStore.listRecords()[0]);
    expect(notifier.cancelNotification).toHaveBeenCalledWith(
      notifier.scheduleNotification.mock.calls[0][0].id,
    );
  });

  test("a run that was left unticked does not come back", async () => {
    await importSelectedRuns([], [mapHealthRun(createHealthRun("a"))]);
    await syncRuns(createHealthRun("a"));
    expect(await readImportCandidates(health)).toMatchObject([{ status: "declined" }]);
  });

  test("a restored run and the same run read from the health store are one record", async () => {
    const restoredRun = mapHealthRun(createHealthRun("a"));
    await syncRuns(createHealthRun("a"));
    await runStore.saveRecord(restoredRun.id, restoredRun);
    expect(listStoredUuids()).toEqual(["a"]);
  });

  test("a later read repairs a stored 0 km run", async () => {
    await syncRuns(createHealthRun("a", 1, 0));
    await syncRuns(createHealthRun("a", 1, 8000));
    expect(runStore.listRecords()).toMatchObject([{ distanceM: 8000 }]);
  });

  test("a read never undoes the runner's correction", async () => {
    await syncRuns(createHealthRun("a", 1, 0));
    const [run] = runStore.listRecords();
    await saveRun(correctRun(run, { startAt: run.startAt, durationS: 2300, distanceM: 7500 }, new Date()));
    await syncRuns(createHealthRun("a", 1, 8000));
    expect(runStore.listRecords()).toMatchObject([{ distanceM: 7500, durationS: 2300 }]);
  });

  test("distance is requested only for unseen and 0 km runs", async () => {
    await syncRuns(createHealthRun("complete"), createHealthRun("empty", 3, 0));
    await syncRuns();
    const [, needsDistance] = health.readRuns.mock.lastCall;
    expect(["complete", "empty", "unseen"].filter(needsDistance)).toEqual(["empty", "unseen"]);
  });
});
