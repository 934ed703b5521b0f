// Keeps the server's copies current while backup is on, and removes them when it is turned off.
import { getSignedInAccount, type Account } from "../../store/auth.store";
import {
  backupRecordStore,
  isBackupOn,
  listBackupRecords,
  setBackupOn,
  useBackupActivity,
} from "../../store/backup.store";
import type { Project } from "../../store/project.types";
import { projectStore } from "../../store/projects.store";
import type { Adapters } from "../adapters/adapters.types";
import { hasErrorCode } from "../http/backend-error";
import { runBackupSession, type BackupSession } from "./backup-session";
import { mergeRemoteProject } from "./project-merge.service";
import { uploadProject } from "./project-upload.service";
import {
  fetchRemoteProjects,
  isConnectionError,
  recordRemoteVersions,
  sendDeletions,
} from "./remote-state.service";

let syncAbortController: AbortController | undefined;

export function listPendingProjects(account: Account): Project[] {
  return projectStore.listRecords().filter((project) => {
    const record = backupRecordStore.getRecord(project.id);
    if (!record) return true;
    return (
      record.ownerEmail === account.email &&
      !record.isDeleted &&
      record.remoteVersionMs !== Date.parse(project.updatedAt)
    );
  });
}

async function syncProject(session: BackupSession, projectId: string): Promise<void> {
  try {
    await uploadProject(session, projectId);
  } catch (error) {
    if (!hasErrorCode(error, "conflict")) throw error;
    const remote = (await fetchRemoteProjects(session)).find(({ remoteId }) => remoteId === projectId);
    if (remote) await mergeRemoteProject(session, remote);
  }
}

async function syncPendingProjects(session: BackupSession): Promise<void> {
  for (const project of listPendingProjects(session.account)) {
    if (!isBackupOn(session.account)) return;
    // Its clips are being uploaded for the render; the finished reel is backed up afterwards.
    if (project.status === "rendering") continue;
    try {
      await syncProject(session, project.id);
    } catch (error) {
      if (isConnectionError(error) || session.abortController.signal.aborted) throw error;
      if (projectStore.getRecord(project.id))
        useBackupActivity.setState({ failure: { error, projectTitle: project.title } });
    }
  }
}

/**
 * Sends deletions and, if backup is on, new and changed projects. With `checksServer` it first asks which
 * versions the server holds. Never rejects: a failure is published in `useBackupActivity`.
 */
export async function syncBackup(adapters: Adapters, { checksServer = false } = {}): Promise<void> {
  if (!getSignedInAccount()) return;
  await runBackupSession(adapters, async (session) => {
    syncAbortController = session.abortController;
    useBackupActivity.setState({ failure: null });
    try {
      await sendDeletions(session);
      const hasRemoteCopies = listBackupRecords(session.account).some(
        (record) => record.remoteVersionMs !== null,
      );
      if (checksServer && hasRemoteCopies) await fetchRemoteProjects(session);
      await syncPendingProjects(session);
    } catch (error) {
      if (!session.abortController.signal.aborted) useBackupActivity.setState({ failure: { error } });
    }
  }).catch(console.warn);
}

/** Stops the sync under way, so that an action of the runner need not wait for it. */
export function interruptSync(): void {
  syncAbortController?.abort();
}

/** Backup stays on if the server's copies cannot be deleted. */
export async function turnBackupOff(adapters: Adapters, account: Account): Promise<void> {
  await setBackupOn(account, false);
  interruptSync();
  try {
    await runBackupSession(adapters, async (session) => {
      if (session.account.userId !== account.userId)
        throw new Error(`userId=${account.userId} is not signed in`);
      await adapters.backend.deleteAllProjects();
      await recordRemoteVersions(account, []);
    });
  } catch (error) {
    await setBackupOn(account, true);
    throw error;
  }
}

/** Projects that turning backup off would destroy, because this phone has no copy of them. */
export async function countServerOnlyProjects({ backend }: Adapters): Promise<number> {
  const remoteProjects = await backend.listProjects();
  return remoteProjects.filter(
    ({ remoteId }) => !projectStore.getRecord(remoteId) && !backupRecordStore.getRecord(remoteId)?.isDeleted,
  ).length;
}
