// Brings our tables and the queue's schema up to date.
import { runMigrations } from "graphile-worker";
import { Migrator, sql, type Migration } from "kysely";
import type { Pool } from "pg";
import type { Logger } from "pino";
import type { Database } from "./database";
import * as accounts from "./migrations/001-accounts";
import * as jobs from "./migrations/002-jobs";
import * as backups from "./migrations/003-backups";
import { createQueueLogger } from "./queue-logger";

const MIGRATIONS: Record<string, Migration> = {
  "001-accounts": accounts,
  "002-jobs": jobs,
  "003-backups": backups,
};

export async function migrateDatabase(database: Database, pool: Pool, logger: Logger): Promise<void> {
  // The lock serialises processes that start at once; graphile-worker takes none to create its schema.
  await database.transaction().execute(async (lockHolder) => {
    await sql`select pg_advisory_xact_lock(hashtext('kilosnap migrations'))`.execute(lockHolder);
    await runMigrations({ pgPool: pool, logger: createQueueLogger(logger) });
    const migrator = new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  });
}
