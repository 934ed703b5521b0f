// Effects that run for as long as the app does. Stores are loaded and `navigationRef` is ready.
import { useSignInPrompt } from "../hooks/auth/useSignInPrompt";
import { useBackupSync } from "../hooks/backup/useBackupSync";
import { usePrivacyLink } from "../hooks/usePrivacyLink";
import { useJobMonitor } from "../hooks/jobs/useJobMonitor";
import { useHealthSync } from "../hooks/run-import/useHealthSync";
import { useNotificationTaps } from "../hooks/useNotificationTaps";
import { useQueryInvalidation } from "../hooks/useQueryInvalidation";

export function AppEffects() {
  useQueryInvalidation();
  useSignInPrompt();
  usePrivacyLink();
  useBackupSync();
  useHealthSync();
  useJobMonitor();
  useNotificationTaps();
  return null;
}
