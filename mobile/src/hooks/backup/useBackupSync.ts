// Starts a backup sync whenever one can make progress.
import { useEffect } from "react";
import { syncBackup } from "../../services/backup/backup.service";
import { useSignedInAccount } from "../../store/auth.store";
import { useIsBackupOn } from "../../store/backup.store";
import { projectStore } from "../../store/projects.store";
import { useAdapters } from "../useAdapters";
import { useIsForeground, useIsOnline } from "../useSystemState";

const EDIT_DEBOUNCE_MS = 2000;
const RETRY_INTERVAL_MS = 5 * 60_000;

export function useBackupSync(): void {
  const adapters = useAdapters();
  const account = useSignedInAccount();
  const isBackupOn = useIsBackupOn();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!account || !isOnline || !isForeground) return;
    const startSync = () => void syncBackup(adapters);
    void syncBackup(adapters, { checksServer: true });

    let debounceTimer: ReturnType<typeof setTimeout> | undefined;
    const retryTimer = setInterval(startSync, RETRY_INTERVAL_MS);
    const unsubscribe = projectStore.useStore.subscribe(() => {
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(startSync, EDIT_DEBOUNCE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(debounceTimer);
      clearInterval(retryTimer);
    };
  }, [adapters, account, isBackupOn, isOnline, isForeground]);
}
