// Restore: merges every project of the account's backup into this phone.
import type { Adapters } from "../adapters/adapters.types";
import { assertSessionActive, runBackupSession, type BackupSession } from "./backup-session";
import { interruptSync } from "./backup.service";
import { mergeRemoteProject } from "./project-merge.service";
import { fetchRemoteProjects, isConnectionError, sendDeletions } from "./remote-state.service";

export interface RestoreResult {
  restoredCount: number;
  failedCount: number;
}

interface RestoreOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

async function mergeAllProjects(
  session: BackupSession,
  { onProgress }: RestoreOptions,
): Promise<RestoreResult> {
  await sendDeletions(session);
  const remoteProjects = await fetchRemoteProjects(session);
  const result = { restoredCount: 0, failedCount: 0 };

  for (const [index, remote] of remoteProjects.entries()) {
    const reportProgress = (fraction: number) => onProgress?.((index + fraction) / remoteProjects.length);
    assertSessionActive(session);
    try {
      if (await mergeRemoteProject(session, remote, reportProgress)) result.restoredCount += 1;
    } catch (error) {
      if (isConnectionError(error)) throw error;
      result.failedCount += 1;
    }
    reportProgress(1);
  }
  return result;
}

/** Rejects when interrupted. Repeating it fetches no finished file or project again. */
export function restoreProjects(adapters: Adapters, options: RestoreOptions = {}): Promise<RestoreResult> {
  interruptSync();
  return runBackupSession(adapters, (session) => {
    const abortSession = () => session.abortController.abort();
    options.signal?.addEventListener("abort", abortSession);
    if (options.signal?.aborted) abortSession();
    return mergeAllProjects(session, options);
  });
}
