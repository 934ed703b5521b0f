// Deletes an account with every row and file that belongs to it.
import { deleteSignIn, lockUser } from "../auth/auth.queries";
import { hashEmail } from "../auth/credentials";
import { announceJobEnds } from "../jobs/job-events";
import { releaseJobResources } from "../jobs/job-lifecycle";
import type { Resources } from "../process/resources";
import { flushFileDeletions, scheduleFileDeletions } from "../storage/file-deletions";
import { storageKeys } from "../storage/media-storage";

export interface AccountService {
  deleteAccount(userId: string): Promise<void>;
}

export function createAccountService(resources: Resources, authSecret: string): AccountService {
  return {
    // A render under way stops at its next heartbeat, which finds the clip's row gone.
    async deleteAccount(userId) {
      await resources.database.transaction().execute(async (transaction) => {
        const { email } = await lockUser(transaction, userId);
        const jobs = await transaction
          .deleteFrom("jobs")
          .where("user_id", "=", userId)
          .returning("id")
          .execute();
        const jobIds = jobs.map((job) => job.id);
        await releaseJobResources(transaction, jobIds);
        await scheduleFileDeletions(transaction, [
          ...jobIds.map(storageKeys.getJobResult),
          storageKeys.getBackupDirectory(userId),
        ]);
        await announceJobEnds(transaction, jobIds);
        await deleteSignIn(transaction, hashEmail(authSecret, email));
        // Cascades to sessions and backups.
        await transaction.deleteFrom("users").where("id", "=", userId).execute();
      });
      await flushFileDeletions(resources);
    },
  };
}
