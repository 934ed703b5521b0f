// In-memory project backups.
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import type { RemoteProject } from "@kilosnap/core/api/backup";
import type { MediaReference } from "@kilosnap/server/backup/backup.queries";
import { createVersionConflictError, type BackupService } from "@kilosnap/server/backup/backup.service";
import { createNotFoundError } from "@kilosnap/server/http/api-error";

interface FakeAccount {
  /** Newest first, complete or not. */
  versions: RemoteProject[];
  filesByChecksum: Map<string, Buffer>;
}

function findCompleteVersion({ versions, filesByChecksum }: FakeAccount, remoteId: string) {
  return versions.find(
    (version) =>
      version.remoteId === remoteId && version.media.every((sha256) => filesByChecksum.has(sha256)),
  );
}

function assertMediaListed({ versions }: FakeAccount, { remoteId, sha256 }: MediaReference): void {
  const isListed = versions.some(
    (version) => version.remoteId === remoteId && version.media.includes(sha256),
  );
  if (!isListed) throw createNotFoundError("project file");
}

/** Drops the versions behind each project's complete one, and the files that no version lists. */
function pruneAccount(account: FakeAccount): void {
  account.versions = account.versions.filter((version, index, versions) => {
    const completeVersion = findCompleteVersion(account, version.remoteId);
    return !completeVersion || index <= versions.indexOf(completeVersion);
  });
  const listedChecksums = new Set(account.versions.flatMap((version) => version.media));
  for (const sha256 of account.filesByChecksum.keys()) {
    if (!listedChecksums.has(sha256)) account.filesByChecksum.delete(sha256);
  }
}

export function createFakeBackupService(): BackupService {
  const accountsByUserId = new Map<string, FakeAccount>();

  function getAccount(userId: string): FakeAccount {
    const account = accountsByUserId.get(userId) ?? { versions: [], filesByChecksum: new Map() };
    accountsByUserId.set(userId, account);
    return account;
  }

  return {
    async putProject(userId, remoteId, request) {
      const account = getAccount(userId);
      const currentVersion = findCompleteVersion(account, remoteId);
      if (currentVersion && Date.parse(currentVersion.updatedAt) > Date.parse(request.updatedAt)) {
        throw createVersionConflictError();
      }
      account.versions.unshift({ remoteId, ...request });
      account.versions.sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
      pruneAccount(account);
      return request.media.filter((sha256) => !account.filesByChecksum.has(sha256));
    },

    async receiveMedia(userId, reference, body) {
      const account = getAccount(userId);
      assertMediaListed(account, reference);
      account.filesByChecksum.set(reference.sha256, await buffer(body.chunks));
      pruneAccount(account);
    },

    async openMedia(userId, reference) {
      const account = getAccount(userId);
      assertMediaListed(account, reference);
      const content = account.filesByChecksum.get(reference.sha256);
      if (!content) throw createNotFoundError("project file");
      return { stream: Readable.from(content), sizeBytes: content.length };
    },

    async listProjects(userId) {
      const account = getAccount(userId);
      return account.versions.filter((version) => version === findCompleteVersion(account, version.remoteId));
    },

    async deleteProject(userId, remoteId) {
      const account = getAccount(userId);
      const otherVersions = account.versions.filter((version) => version.remoteId !== remoteId);
      if (otherVersions.length === account.versions.length) throw createNotFoundError("project");
      account.versions = otherVersions;
      pruneAccount(account);
    },

    async deleteAllProjects(userId) {
      accountsByUserId.delete(userId);
    },
  };
}
