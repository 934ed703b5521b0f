// How many of the account's projects the server does not hold in their current version.
import { useSyncExternalStore } from "react";
import { listPendingProjects } from "../../services/backup/backup.service";
import type { Account } from "../../store/auth.store";
import { backupRecordStore } from "../../store/backup.store";
import { projectStore } from "../../store/projects.store";

function subscribeToStores(listener: () => void): () => void {
  const unsubscribers = [
    projectStore.useStore.subscribe(listener),
    backupRecordStore.useStore.subscribe(listener),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

export function usePendingBackupCount(account: Account): number {
  return useSyncExternalStore(subscribeToStores, () => listPendingProjects(account).length);
}
