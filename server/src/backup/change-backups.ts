// The one way to change an account's backups, which keeps versions and media consistent.
import { lockUser } from "../auth/auth.queries";
import type { Transaction } from "../db/database";
import type { Resources } from "../process/resources";
import { flushFileDeletions, scheduleFileDeletions } from "../storage/file-deletions";
import { storageKeys } from "../storage/media-storage";
import { deleteUnlistedMedia, promoteVersions } from "./backup.queries";

/** Runs `applyChange` under the user's lock, then promotes completed versions and deletes unlisted media. */
export async function changeBackups<Result>(
  resources: Resources,
  userId: string,
  applyChange: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const result = await resources.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const changeResult = await applyChange(transaction);
    await promoteVersions(transaction, userId);
    const fileIds = await deleteUnlistedMedia(transaction, userId);
    await scheduleFileDeletions(
      transaction,
      fileIds.map((fileId) => storageKeys.getBackupFile(userId, fileId)),
    );
    return changeResult;
  });
  await flushFileDeletions(resources);
  return result;
}
