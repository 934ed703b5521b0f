// Frees the quota held by versions whose upload was never finished.
import { millisecondsInWeek } from "date-fns/constants";
import { sql } from "kysely";
import { getDatabaseTime } from "../db/database";
import type { Resources } from "../process/resources";
import { deleteVersions } from "./backup.queries";
import { changeBackups } from "./change-backups";

export async function discardAbandonedVersions(resources: Resources): Promise<void> {
  const isAbandoned = sql<boolean>`not is_complete and created_at < ${getDatabaseTime(-millisecondsInWeek)}`;
  const owners = await resources.database
    .selectFrom("backup_versions")
    .select("user_id as userId")
    .distinct()
    .where(isAbandoned)
    .execute();
  for (const { userId } of owners) {
    await changeBackups(resources, userId, (transaction) =>
      deleteVersions(transaction, userId).where(isAbandoned).execute(),
    );
  }
}
