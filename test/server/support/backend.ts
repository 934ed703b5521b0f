// Starts temporary backends for tests, and inspects their database and MEDIA_DIR.
import { readdir } from "node:fs/promises";
import path from "node:path";
import { afterAll, vi } from "vitest";
import { runQuery } from "../../../dev/backend/postgres";
import type { ServerSettings } from "../../../dev/backend/server-process";
import { startTemporaryBackend, type TemporaryBackend } from "../../../dev/backend/temporary-backend";

export const WITHOUT_WORKER: ServerSettings = { WORKER_CONCURRENCY: "0" };

/** Starts a backend that every test in the file shares. */
export async function startSharedBackend(settings?: ServerSettings): Promise<TemporaryBackend> {
  const backend = await startTemporaryBackend({ settings });
  afterAll(() => backend.stop());
  return backend;
}

/** Retries `assertion` until it passes. The timeout only bounds a failing test. */
export function waitUntil<Result>(assertion: () => Result | Promise<Result>): Promise<Result> {
  return vi.waitFor(assertion, { timeout: 120_000, interval: 200 });
}

export async function listMediaFiles({ mediaDirectory }: { mediaDirectory: string }): Promise<string[]> {
  // Retried, since the server may remove a directory while it is being listed.
  const entries = await waitUntil(() => readdir(mediaDirectory, { recursive: true, withFileTypes: true }));
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(mediaDirectory, path.join(entry.parentPath, entry.name)));
}

/** Lists the files of one job or one user. */
export async function listFilesOf(backend: { mediaDirectory: string }, ownerId: string): Promise<string[]> {
  return (await listMediaFiles(backend)).filter((filePath) => filePath.includes(ownerId));
}

/** Every row of the application's tables and of the task queue, as text. */
export async function dumpRows({ databaseUrl }: TemporaryBackend): Promise<string[]> {
  const tables = await runQuery<{ name: string }>(
    databaseUrl,
    "select tablename as name from pg_tables where schemaname = 'public' and tablename not like 'kysely%'",
  );
  const selects = [...tables, { name: "graphile_worker.jobs" }].map(
    ({ name }) => `select '${name} ' || table_row::text as text from ${name} table_row`,
  );
  const rows = await runQuery<{ text: string }>(databaseUrl, selects.join(" union all "));
  return rows.map((row) => row.text);
}

/** `age` is a PostgreSQL interval, such as "31 minutes". */
export async function setJobAge(
  { databaseUrl }: TemporaryBackend,
  jobId: string,
  age: string,
): Promise<void> {
  await runQuery(databaseUrl, "update jobs set created_at = now() - $2::interval where id = $1", [
    jobId,
    age,
  ]);
}
