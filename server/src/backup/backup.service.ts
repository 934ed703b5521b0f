// Project backups: versions that count once complete, and media stored once per account.
import { randomUUID } from "node:crypto";
import { createReadStream } from "node:fs";
import { mkdir, rename, stat } from "node:fs/promises";
import type { Readable } from "node:stream";
import type { BackupRequest, RemoteProject } from "@kilosnap/core/api/backup";
import type { Transaction } from "../db/database";
import { ApiError, createNotFoundError } from "../http/api-error";
import { limitBodySize, type RawBody } from "../http/raw-body";
import type { Resources } from "../process/resources";
import { storageKeys, UPLOADS_KEY } from "../storage/media-storage";
import { receiveUpload } from "../storage/uploads";
import {
  deleteVersions,
  findListedMedia,
  findMissingMedia,
  measureVersions,
  selectVersions,
  sumMediaBytes,
  type MediaReference,
} from "./backup.queries";
import { changeBackups } from "./change-backups";

export interface BackupService {
  /** Resolves to the checksums in `request.media` that the account does not hold yet. */
  putProject(userId: string, remoteId: string, request: BackupRequest): Promise<string[]>;
  /** Leaves `body` unread when the account already holds the file. */
  receiveMedia(userId: string, reference: MediaReference, body: RawBody): Promise<void>;
  openMedia(userId: string, reference: MediaReference): Promise<{ stream: Readable; sizeBytes: number }>;
  listProjects(userId: string): Promise<RemoteProject[]>;
  deleteProject(userId: string, remoteId: string): Promise<void>;
  deleteAllProjects(userId: string): Promise<void>;
}

// These two bound the reply of `GET /projects`, which is built in memory.
const MAX_VERSION_COUNT = 10_000;
const MAX_DOCUMENT_BYTES_PER_USER = 32 * 1024 ** 2;

export function createVersionConflictError(): ApiError {
  return new ApiError("conflict", "The server holds a newer version of this project.");
}

function createQuotaError(): ApiError {
  return new ApiError("quota_exceeded", "The account's backup space is used up.");
}

async function insertVersion(
  transaction: Transaction,
  userId: string,
  remoteId: string,
  request: BackupRequest,
) {
  const updatedAt = new Date(request.updatedAt);
  const currentVersion = await selectVersions(transaction, userId)
    .select("updated_at")
    .where("remote_id", "=", remoteId)
    .where("is_complete", "=", true)
    .executeTakeFirst();
  if (currentVersion && currentVersion.updated_at > updatedAt) throw createVersionConflictError();

  // A newer incomplete version stays: another device may still be uploading it.
  await deleteVersions(transaction, userId)
    .where("is_complete", "=", false)
    .where("remote_id", "=", remoteId)
    .where("updated_at", "<=", updatedAt)
    .execute();
  const content = JSON.stringify(request);
  await transaction
    .insertInto("backup_versions")
    .values({
      user_id: userId,
      remote_id: remoteId,
      updated_at: updatedAt,
      content,
      content_bytes: Buffer.byteLength(content),
      media: request.media,
    })
    .execute();

  const { versionCount, totalBytes } = await measureVersions(transaction, userId);
  if (versionCount > MAX_VERSION_COUNT || totalBytes > MAX_DOCUMENT_BYTES_PER_USER) throw createQuotaError();
}

export function createBackupService(resources: Resources, quotaBytes: number): BackupService {
  const { database, storage } = resources;

  /** Repeats the checks under the user's lock, since other requests ran while the file arrived. */
  function keepMedia(userId: string, reference: MediaReference, temporaryPath: string): Promise<void> {
    return changeBackups(resources, userId, async (transaction) => {
      if (await findListedMedia(transaction, userId, reference)) return;
      const { size } = await stat(temporaryPath);
      if ((await sumMediaBytes(transaction, userId)) + size > quotaBytes) throw createQuotaError();

      const fileId = randomUUID();
      await transaction
        .insertInto("backup_media")
        .values({ user_id: userId, sha256: reference.sha256, file_id: fileId, size_bytes: size })
        .execute();
      await mkdir(storage.getPath(storageKeys.getBackupDirectory(userId)), { recursive: true });
      await rename(temporaryPath, storage.getPath(storageKeys.getBackupFile(userId, fileId)));
    });
  }

  return {
    putProject(userId, remoteId, request) {
      return changeBackups(resources, userId, async (transaction) => {
        await insertVersion(transaction, userId, remoteId, request);
        return findMissingMedia(transaction, userId, request.media);
      });
    },

    async receiveMedia(userId, reference, body) {
      if (await findListedMedia(database, userId, reference)) return;
      const freeBytes = quotaBytes - (await sumMediaBytes(database, userId));
      const { chunks } = limitBodySize(body, freeBytes, createQuotaError);
      await receiveUpload(chunks, { directory: storage.getPath(UPLOADS_KEY), flush: true }, (temporaryPath) =>
        keepMedia(userId, reference, temporaryPath),
      );
    },

    async openMedia(userId, reference) {
      const media = await findListedMedia(database, userId, reference);
      if (!media) throw createNotFoundError("project file");
      const stream = createReadStream(storage.getPath(storageKeys.getBackupFile(userId, media.file_id)));
      return { stream, sizeBytes: media.size_bytes };
    },

    async listProjects(userId) {
      const versions = await selectVersions(database, userId)
        .select(["remote_id", "content"])
        .where("is_complete", "=", true)
        .orderBy("updated_at", "desc")
        .execute();
      return versions.map((version) => ({ remoteId: version.remote_id, ...version.content }));
    },

    async deleteProject(userId, remoteId) {
      const { numDeletedRows } = await changeBackups(resources, userId, (transaction) =>
        deleteVersions(transaction, userId).where("remote_id", "=", remoteId).executeTakeFirst(),
      );
      if (numDeletedRows === 0n) throw createNotFoundError("project");
    },

    async deleteAllProjects(userId) {
      await changeBackups(resources, userId, (transaction) => deleteVersions(transaction, userId).execute());
    },
  };
}
