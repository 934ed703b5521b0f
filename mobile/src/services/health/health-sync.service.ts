// The automatic check for new runs, shared by the foreground hook and the background task.
import { hoursToMilliseconds } from "date-fns/hoursToMilliseconds";
import pLimit from "p-limit";
import { healthSyncStore, replacePendingRuns, type HealthSyncState } from "../../store/health-sync.store";
import type { Adapters } from "../adapters/adapters.types";
import { importSelectedRuns, readImportCandidates } from "./health-import.service";
import type { ImportedRun } from "./health-run.mapper";
import { scheduleRunReminder } from "./run-reminder.service";

/** A watch can hand a run to the health store this long after the run ended. */
const MAX_SYNC_DELAY_MS = hoursToMilliseconds(24);

type SyncAdapters = Pick<Adapters, "health" | "notifier">;

const runExclusively = pLimit(1);

/** Runs from before the app first read the store are history, which the runner imports by ticking. */
function selectNewRuns(runs: ImportedRun[], { firstReadAtMs, seenRuns }: HealthSyncState): ImportedRun[] {
  if (firstReadAtMs === undefined) return [];
  const isRecent = (run: ImportedRun) => Date.parse(run.endAt) >= firstReadAtMs - MAX_SYNC_DELAY_MS;
  // iOS reads are empty while access is off, so history can first appear in a later read.
  const isFirstHistoryRead = Object.keys(seenRuns).length === 0 && !runs.every(isRecent);
  return isFirstHistoryRead ? [] : runs.filter((run) => isRecent(run) && !(run.healthUuid in seenRuns));
}

async function checkForNewRuns({ health, notifier }: SyncAdapters): Promise<void> {
  if ((await health.getAvailability()) !== "available") return;
  if ((await health.getPermission()) !== "granted") return;

  const state = healthSyncStore.getValue();
  const canBeNew = (healthUuid: string) =>
    state.firstReadAtMs !== undefined && !(healthUuid in state.seenRuns);
  const candidates = await readImportCandidates(health, canBeNew);
  const availableRuns = candidates.filter(({ status }) => status === "available").map(({ run }) => run);
  const importedRuns = candidates.filter(({ status }) => status === "imported").map(({ run }) => run);
  const newRuns = selectNewRuns(availableRuns, state);

  await importSelectedRuns(newRuns, [...newRuns, ...importedRuns]);
  await replacePendingRuns(availableRuns.filter((run) => !newRuns.includes(run)));
  for (const run of newRuns) await scheduleRunReminder(notifier, run);
}

/** Imports new runs, repairs 0 km runs and sets reminders. Never shows a permission prompt. */
export function syncHealthRuns(adapters: SyncAdapters): Promise<void> {
  return runExclusively(() => checkForNewRuns(adapters));
}
