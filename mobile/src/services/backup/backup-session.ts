// Runs backup operations one at a time, each bound to the account that started it.
import pLimit from "p-limit";
import { accountStore, getSignedInAccount, type Account } from "../../store/auth.store";
import type { Adapters } from "../adapters/adapters.types";
import { BackendError } from "../http/backend-error";

export interface BackupSession {
  adapters: Adapters;
  account: Account;
  /** Aborted when the account changes. */
  abortController: AbortController;
}

const runExclusively = pLimit(1);

/** Call before each request that sends project data: the request uses whichever token is current. */
export function assertSessionActive({ account, abortController }: BackupSession): void {
  if (abortController.signal.aborted)
    throw new Error(`Backup session of userId=${account.userId} was aborted`);
}

export function runBackupSession<Result>(
  adapters: Adapters,
  operation: (session: BackupSession) => Promise<Result>,
): Promise<Result> {
  return runExclusively(async () => {
    const account = getSignedInAccount();
    if (!account) throw new BackendError("unauthorized", "Backup needs a signed-in account");

    const abortController = new AbortController();
    const unsubscribe = accountStore.subscribe(() => {
      if (getSignedInAccount() !== account) abortController.abort();
    });
    try {
      return await operation({ adapters, account, abortController });
    } finally {
      unsubscribe();
    }
  });
}
