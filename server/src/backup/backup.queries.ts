// Queries on backup versions and media.
import { sql } from "kysely";
import type { Database, Transaction } from "../db/database";
import { createNotFoundError } from "../http/api-error";

export interface MediaReference {
  remoteId: string;
  sha256: string;
}

export function selectVersions(database: Database, userId: string) {
  return database.selectFrom("backup_versions").where("user_id", "=", userId);
}

export function deleteVersions(database: Database, userId: string) {
  return database.deleteFrom("backup_versions").where("user_id", "=", userId);
}

export function selectMedia(database: Database, userId: string) {
  return database.selectFrom("backup_media").where("user_id", "=", userId);
}

/** Throws `not_found` unless a version of the project lists the file. Undefined until the file has arrived. */
export async function findListedMedia(
  database: Database,
  userId: string,
  { remoteId, sha256 }: MediaReference,
) {
  await selectVersions(database, userId)
    .select("id")
    .where("remote_id", "=", remoteId)
    .where(sql<boolean>`${sha256} = any(media)`)
    .executeTakeFirstOrThrow(() => createNotFoundError("project file"));
  return selectMedia(database, userId).selectAll().where("sha256", "=", sha256).executeTakeFirst();
}

export async function findMissingMedia(database: Database, userId: string, checksums: string[]) {
  const storedMedia = await selectMedia(database, userId)
    .select("sha256")
    .where(sql<boolean>`sha256 = any(${checksums})`)
    .execute();
  const storedChecksums = new Set(storedMedia.map((media) => media.sha256));
  return checksums.filter((checksum) => !storedChecksums.has(checksum));
}

export async function sumMediaBytes(database: Database, userId: string): Promise<number> {
  const query = selectMedia(database, userId).select(({ fn }) => fn.sum("size_bytes").as("total"));
  return Number((await query.executeTakeFirstOrThrow()).total);
}

export function measureVersions(database: Database, userId: string) {
  return selectVersions(database, userId)
    .select([
      sql<number>`count(*)::int`.as("versionCount"),
      sql<number>`sum(content_bytes)::int`.as("totalBytes"),
    ])
    .executeTakeFirstOrThrow();
}

/** Makes each version whose media has all arrived the project's complete one, and drops those it replaces. */
export async function promoteVersions(transaction: Transaction, userId: string): Promise<void> {
  const readyVersions = await selectVersions(transaction, userId)
    .select(["id", "remote_id", "updated_at"])
    .where("is_complete", "=", false)
    .where(sql<boolean>`media <@ array(${selectMedia(transaction, userId).select("sha256")})`)
    .orderBy("updated_at")
    .execute();
  for (const { id, remote_id, updated_at } of readyVersions) {
    await deleteVersions(transaction, userId)
      .where("remote_id", "=", remote_id)
      .where("updated_at", "<=", updated_at)
      .where("id", "!=", id)
      .execute();
    await transaction
      .updateTable("backup_versions")
      .set({ is_complete: true })
      .where("id", "=", id)
      .execute();
  }
}

/** Deletes the rows of media that no version lists, and resolves to their file ids. */
export async function deleteUnlistedMedia(transaction: Transaction, userId: string): Promise<string[]> {
  const listedChecksums = selectVersions(transaction, userId).select(sql<string>`unnest(media)`.as("sha256"));
  const deletedMedia = await transaction
    .deleteFrom("backup_media")
    .where("user_id", "=", userId)
    .where("sha256", "not in", listedChecksums)
    .returning("file_id")
    .execute();
  return deletedMedia.map((media) => media.file_id);
}
