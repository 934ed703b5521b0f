// Brings the server and this phone's backup records into agreement before projects are transferred.
import type { RemoteProject } from "@kilosnap/core/api/backup";
import type { Account } from "../../store/auth.store";
import { backupRecordStore, listBackupRecords, updateBackupRecord } from "../../store/backup.store";
import { hasErrorCode } from "../http/backend-error";
import { assertSessionActive, type BackupSession } from "./backup-session";

export async function sendDeletions(session: BackupSession): Promise<void> {
  const tombstones = listBackupRecords(session.account).filter((record) => record.isDeleted);
  for (const { projectId } of tombstones) {
    assertSessionActive(session);
    try {
      await session.adapters.backend.deleteProject(projectId);
    } catch (error) {
      if (!hasErrorCode(error, "not_found")) throw error;
    }
    await backupRecordStore.deleteRecord(projectId);
  }
}

/** `remoteProjects` is everything that the server holds for `account`. */
export async function recordRemoteVersions(
  account: Account,
  remoteProjects: readonly RemoteProject[],
): Promise<void> {
  const versionsById = new Map(
    remoteProjects.map(({ remoteId, updatedAt }) => [remoteId, Date.parse(updatedAt)]),
  );
  for (const record of listBackupRecords(account)) {
    const remoteVersionMs = versionsById.get(record.projectId) ?? null;
    if (remoteVersionMs !== record.remoteVersionMs)
      await updateBackupRecord(account, record.projectId, { remoteVersionMs });
  }
}

/** Another phone may have changed or deleted the server's copies. */
export async function fetchRemoteProjects(session: BackupSession): Promise<RemoteProject[]> {
  assertSessionActive(session);
  const remoteProjects = await session.adapters.backend.listProjects();
  await recordRemoteVersions(session.account, remoteProjects);
  return remoteProjects;
}

/** An error that would fail every other project too. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, "network", "timeout", "unauthorized", "service_unavailable", "rate_limited");
}
