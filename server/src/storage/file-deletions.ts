// Deletes files reliably: the transaction that drops a row records its files, and a flush removes them.
// If the process dies in between, the next flush of any process completes the deletion.
import { sql } from "kysely";
import type { Transaction } from "../db/database";
import type { Resources } from "../process/resources";

export async function scheduleFileDeletions(transaction: Transaction, storageKeys: string[]): Promise<void> {
  if (storageKeys.length === 0) return;
  await sql`insert into file_deletions (storage_key) select unnest(${storageKeys}::text[])`.execute(
    transaction,
  );
}

/** Never rejects: a deletion that fails stays recorded, and maintenance tries it again. */
export async function flushFileDeletions({ database, storage, logger }: Resources): Promise<void> {
  const logFailure = (error: unknown) => logger.error({ err: error }, "File deletion postponed");
  const deletions = await database.selectFrom("file_deletions").selectAll().execute().catch(logFailure);
  for (const { id, storage_key } of deletions ?? []) {
    try {
      await storage.remove(storage_key);
      await database.deleteFrom("file_deletions").where("id", "=", id).execute();
    } catch (error) {
      logFailure(error);
    }
  }
}
