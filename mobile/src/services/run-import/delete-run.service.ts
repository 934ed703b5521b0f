// Deletes a run. Its projects keep their own copies of it.
import type { Run } from "@kilosnap/core/runs/run";
import { markRunsHandled } from "../../store/health-sync.store";
import { runStore } from "../../store/runs.store";
import type { Notifier } from "../adapters/notifications.types";
import { cancelRunReminder } from "../health/run-reminder.service";

export async function deleteRun(notifier: Notifier, run: Run): Promise<void> {
  if (run.source === "health") {
    // Written before the deletion, so that no health read in between takes the run for a new one.
    await markRunsHandled([run]);
    await cancelRunReminder(notifier, run.id);
  }
  await runStore.deleteRecord(run.id);
}
