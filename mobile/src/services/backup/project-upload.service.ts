// Uploads one project: its document, then the media that the server lacks.
import { bytesToHex } from "@noble/hashes/utils.js";
import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import { backupRecordStore, updateBackupRecord, type Checksums } from "../../store/backup.store";
import { listProjectFileNames, type Project } from "../../store/project.types";
import { getReelProject, projectStore } from "../../store/projects.store";
import type { FileStore } from "../adapters/files.types";
import { ensureClipCopies } from "../clips/clip.service";
import { getProjectFilePath } from "../project.service";
import { createBackupDocument } from "./backup-document.mapper";
import { assertSessionActive, type BackupSession } from "./backup-session";

// The native digest takes the whole file at once; hashing a clip in JavaScript would block for seconds.
async function hashFile(files: FileStore, path: string): Promise<string> {
  const bytes = await files.readBytes(path, 0, await files.getByteCount(path));
  return bytesToHex(
    new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)),
  );
}

async function computeChecksums(files: FileStore, project: Project): Promise<Checksums> {
  const knownChecksums = backupRecordStore.getRecord(project.id)?.checksums ?? {};
  const checksums: Checksums = {};
  for (const fileName of listProjectFileNames(project)) {
    checksums[fileName] =
      knownChecksums[fileName] ?? (await hashFile(files, getProjectFilePath(project.id, fileName)));
  }
  return checksums;
}

function hasUncopiedClips(projectId: string): boolean {
  return getReelProject(projectId)?.edit.clips.some((clip) => clip.fileName === undefined) ?? false;
}

/** Rejects with the code `conflict` when the server's version is newer. */
export async function uploadProject(session: BackupSession, projectId: string): Promise<void> {
  const { adapters, account } = session;
  const { signal } = session.abortController;

  // The runner can add a clip while others are being copied.
  while (hasUncopiedClips(projectId)) await ensureClipCopies(adapters, projectId, { signal });
  const project = projectStore.getRecord(projectId);
  if (!project) return;

  // The record must exist before any await, so that deleting the project meanwhile leaves a tombstone.
  await updateBackupRecord(account, projectId, {});
  const checksums = await computeChecksums(adapters.files, project);
  await updateBackupRecord(account, projectId, { checksums });

  const fileNamesByChecksum = new Map(
    Object.entries(checksums).map(([fileName, sha256]) => [sha256, fileName]),
  );
  const request = {
    updatedAt: project.updatedAt,
    document: createBackupDocument(project, checksums),
    media: [...fileNamesByChecksum.keys()],
  };
  function putProject(): Promise<string[]> {
    assertSessionActive(session);
    return adapters.backend.putProject(projectId, request);
  }

  const missingChecksums = await putProject();
  for (const [sha256, fileName] of fileNamesByChecksum) {
    if (!missingChecksums.includes(sha256)) continue;
    assertSessionActive(session);
    await adapters.backend.uploadProjectMedia(projectId, sha256, getProjectFilePath(projectId, fileName), {
      signal,
    });
  }
  if (missingChecksums.length > 0 && (await putProject()).length > 0) {
    throw new Error(`The server still lacks media of projectId=${projectId}`);
  }

  const versionMs = Date.parse(project.updatedAt);
  await updateBackupRecord(account, projectId, { remoteVersionMs: versionMs, syncedVersionMs: versionMs });
}
