// The layout of MEDIA_DIR. A storage key is a path relative to it, built from server-generated ids only.
import { access, constants, mkdir, rm } from "node:fs/promises";
import path from "node:path";

export const storageKeys = {
  /** Holds all of a job's inputs and intermediate files. */
  getJobDirectory: (jobId: string) => `jobs/${jobId}`,
  getJobInput: (jobId: string, clipIndex: number) => `jobs/${jobId}/input-${clipIndex}`,
  getAttemptDirectory: (jobId: string, attemptId: string) => `jobs/${jobId}/attempt-${attemptId}`,
  getJobResult: (jobId: string) => `results/${jobId}.mp4`,
  getBackupDirectory: (userId: string) => `backups/${userId}`,
  getBackupFile: (userId: string, fileId: string) => `backups/${userId}/${fileId}`,
};

/** Holds backup media while it arrives. */
export const UPLOADS_KEY = "uploads";

const TOP_LEVEL_KEYS = ["jobs", "results", "backups", UPLOADS_KEY];
const OWNER_ONLY_MODE = 0o700;

export interface MediaStorage {
  getPath(storageKey: string): string;
  /** Removes a file or a directory tree; a missing one is not an error. */
  remove(storageKey: string): Promise<void>;
}

export async function openMediaStorage(mediaDirectory: string): Promise<MediaStorage> {
  const getPath = (storageKey: string) => path.join(mediaDirectory, storageKey);
  try {
    for (const storageKey of TOP_LEVEL_KEYS) {
      await mkdir(getPath(storageKey), { recursive: true, mode: OWNER_ONLY_MODE });
      await access(getPath(storageKey), constants.W_OK);
    }
  } catch (cause) {
    throw new Error(`MEDIA_DIR (${mediaDirectory}) is not a writable directory.`, { cause });
  }
  // The retries cover a render that is still creating files in a directory under removal.
  return { getPath, remove: (key) => rm(getPath(key), { recursive: true, force: true, maxRetries: 3 }) };
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && "code" in error && codes.includes(String(error.code));
}

export function isDiskFull(error: unknown): boolean {
  return hasErrorCode(error, "ENOSPC", "EDQUOT");
}
