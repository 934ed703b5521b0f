// Creates databases on the developer's PostgreSQL: the one at DATABASE_URL, or else the local server.
import { randomUUID } from "node:crypto";
import { addDefaultUser } from "@kilosnap/server/db/database-url";
import { Client, escapeIdentifier, type QueryResultRow } from "pg";

function getServerUrl(): string {
  return addDefaultUser(process.env.DATABASE_URL || "postgres://localhost/postgres");
}

/** Runs one statement on a connection of its own. */
export async function runQuery<Row extends QueryResultRow>(
  databaseUrl: string,
  statement: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

export function runAdminQuery(statement: string, values?: unknown[]): Promise<QueryResultRow[]> {
  return runQuery(getServerUrl(), statement, values);
}

/** Creates the database unless it exists, and resolves to its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  const matches = await runAdminQuery("select from pg_database where datname = $1", [name]);
  if (matches.length === 0) {
    await runAdminQuery(`create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`);
  }
  const url = new URL(getServerUrl());
  url.pathname = `/${name}`;
  return url.href;
}

export async function createTemporaryDatabase() {
  const name = `kilosnap_test_${randomUUID().replaceAll("-", "")}`;
  return {
    name,
    url: await ensureDatabase(name),
    drop: () => runAdminQuery(`drop database if exists ${escapeIdentifier(name)} with (force)`),
  };
}
