// The PostgreSQL connection pool and its query builder.
import { Kysely, PostgresDialect, sql, type Transaction as KyselyTransaction } from "kysely";
import { Pool } from "pg";
import type { Logger } from "pino";
import type { WorkerConfig } from "../config";
import type { Tables } from "./tables";

export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

const CONNECTION_TIMEOUT_MS = 10_000;

export async function connectDatabase(
  config: Pick<WorkerConfig, "DATABASE_URL" | "DATABASE_POOL_SIZE">,
  logger: Logger,
): Promise<{ database: Database; pool: Pool }> {
  const pool = new Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // Without listeners, a lost connection is an uncaught exception. The pool replaces the client itself.
  pool.on("connect", (client) => {
    client.on("error", (error) => logger.warn({ err: error }, "Database connection lost"));
  });
  pool.on("error", () => undefined);

  const database = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  await pingDatabase(database).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`no connection to PostgreSQL at DATABASE_URL (${cause.message || cause.code}).`, {
      cause,
    });
  });
  return { database, pool };
}

export async function pingDatabase(database: Database): Promise<void> {
  await sql`select 1`.execute(database);
}

/** The database's clock plus `offsetMs`, so that machines with different clocks agree on deadlines. */
export function getDatabaseTime(offsetMs = 0) {
  return sql<Date>`now() + ${offsetMs} * interval '1 millisecond'`;
}

// SQLSTATE classes 08, 53 and 57 (connection, resources, shutdown), a database closed to connections,
// and socket errors.
const UNAVAILABLE_CODE_PATTERN = /^(08...|53...|57...|55000|ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|E\w+UNREACH)$/;
// pg gives its own connection errors neither a code nor a class.
const UNAVAILABLE_MESSAGE_PATTERN = /^Connection terminated|is not queryable$|when trying to connect$/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if ("code" in error) return UNAVAILABLE_CODE_PATTERN.test(String(error.code));
  return UNAVAILABLE_MESSAGE_PATTERN.test(error.message);
}
