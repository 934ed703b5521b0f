// Opens the screen that a tapped notification refers to, also when the tap launched the app.
import { useEffect } from "react";
import { openOverTabs } from "../navigation/openOverTabs";
import { navigationRef } from "../navigation/routes";
import type { NotificationTarget } from "../services/adapters/notifications.types";
import { getReelProject } from "../store/projects.store";
import { useSetting } from "../store/settings.store";
import { useAdapters } from "./useAdapters";

function openTarget(target: NotificationTarget): void {
  if (target.type === "run-photos") return navigationRef.navigate("PhotoPicker", { runId: target.runId });
  // Job status leads to Preview as soon as the result is on the phone.
  const isReady = getReelProject(target.projectId)?.status === "ready";
  openOverTabs(isReady ? "Preview" : "JobStatus", target.projectId);
}

export function useNotificationTaps(): void {
  const { notifier } = useAdapters();
  const hasCompletedOnboarding = useSetting("hasCompletedOnboarding");
  useEffect(() => {
    if (hasCompletedOnboarding) return notifier.subscribeToTaps(openTarget);
  }, [notifier, hasCompletedOnboarding]);
}
