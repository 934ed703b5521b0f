// Resumes jobs at launch and whenever the app regains the foreground, a connection or a session.
import { useEffect } from "react";
import { cancelJobReminders, scheduleJobReminders } from "../../services/jobs/job-notification.service";
import { reconcileJobs } from "../../services/jobs/job.service";
import { useSignedInAccount } from "../../store/auth.store";
import { useAdapters } from "../useAdapters";
import { useIsForeground, useIsOnline } from "../useSystemState";

export function useJobMonitor(): void {
  const adapters = useAdapters();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const isSignedIn = useSignedInAccount() !== null;

  useEffect(() => {
    void (isForeground ? cancelJobReminders(adapters.notifier) : scheduleJobReminders(adapters.notifier));
  }, [adapters, isForeground]);

  useEffect(() => {
    if (isForeground && isOnline && isSignedIn) void reconcileJobs(adapters);
  }, [adapters, isForeground, isOnline, isSignedIn]);
}
