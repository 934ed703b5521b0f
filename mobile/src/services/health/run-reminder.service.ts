// The reminder that follows a newly detected run.
import { formatDistanceWithUnit } from "@kilosnap/core/runs/format";
import type { Run } from "@kilosnap/core/runs/run";
import { getSettings } from "../../store/settings.store";
import type { Notifier } from "../adapters/notifications.types";

const REMINDER_DELAY_S = 30 * 60;

function getReminderId(runId: string): string {
  return `run-reminder-${runId}`;
}

export async function scheduleRunReminder(notifier: Notifier, run: Run): Promise<void> {
  const { remindersOn, unit } = getSettings();
  if (!remindersOn || (await notifier.getPermission()) !== "granted") return;
  await notifier.scheduleNotification({
    id: getReminderId(run.id),
    title: run.distanceM > 0 ? `Nice ${formatDistanceWithUnit(run.distanceM, unit)}!` : "Nice run!",
    body: "Put your stats on a photo from the run.",
    target: { type: "run-photos", runId: run.id },
    delayS: REMINDER_DELAY_S,
  });
}

export function cancelRunReminder(notifier: Notifier, runId: string): Promise<void> {
  return notifier.cancelNotification(getReminderId(runId));
}
