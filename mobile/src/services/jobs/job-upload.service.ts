// Uploads the clips that the server does not have yet.
import pLimit from "p-limit";
import { getReelProject } from "../../store/projects.store";
import type { Adapters } from "../adapters/adapters.types";
import type { ObservableFlag } from "../adapters/system.types";
import { ClipError } from "../clips/clip-error";
import { hasErrorCode } from "../http/backend-error";
import { getProjectFilePath } from "../project.service";
import { enterStage, reportProgress, type JobAttempt } from "./job-attempt";

interface Upload {
  clipId: string;
  path: string;
  byteCount: number;
  sentFraction: number;
}

function getSentFraction(uploads: readonly Upload[]): number {
  const totalBytes = uploads.reduce((sum, upload) => sum + upload.byteCount, 0);
  return uploads.reduce((sum, upload) => sum + upload.byteCount * upload.sentFraction, 0) / totalBytes;
}

/**
 * In the foreground clips go one at a time, so that the server renders each while the next uploads. When the
 * app leaves it, the rest are enqueued at once, because a suspended app cannot start a transfer.
 */
async function runUploads(
  isForeground: ObservableFlag,
  clipIds: readonly string[],
  uploadClip: (clipId: string) => Promise<void>,
): Promise<void> {
  const getConcurrency = () => (isForeground.getValue() ? 1 : Infinity);
  const limit = pLimit(getConcurrency());
  const unsubscribe = isForeground.subscribe(() => {
    limit.concurrency = getConcurrency();
  });

  // After a failure no further upload starts, but those under way finish, so that Retry has less to send.
  const errors: unknown[] = [];
  await limit.map(clipIds, async (clipId) => {
    if (errors.length === 0) await uploadClip(clipId).catch((error: unknown) => errors.push(error));
  });
  unsubscribe();
  if (errors.length > 0) throw errors[0];
}

export async function uploadMissingClips(
  { backend, files, system }: Pick<Adapters, "backend" | "files" | "system">,
  attempt: JobAttempt,
  remoteId: string,
  missingClipIds: readonly string[],
): Promise<void> {
  const clips = getReelProject(attempt.projectId)?.edit.clips ?? [];
  const uploads: Upload[] = [];
  for (const { id: clipId, fileName } of clips) {
    if (fileName === undefined) continue;
    const path = getProjectFilePath(attempt.projectId, fileName);
    const sentFraction = missingClipIds.includes(clipId) ? 0 : 1;
    uploads.push({ clipId, path, byteCount: await files.getByteCount(path), sentFraction });
  }

  async function uploadClip(clipId: string): Promise<void> {
    const upload = uploads.find((other) => other.clipId === clipId);
    if (upload === undefined) throw new ClipError("clip_missing", clips, clipId);
    const onProgress = (fraction: number) => {
      upload.sentFraction = fraction;
      reportProgress(attempt, getSentFraction(uploads));
    };
    try {
      const { signal } = attempt.controller;
      await backend.uploadJobMedia(remoteId, clipId, upload.path, { signal, onProgress });
    } catch (error) {
      throw hasErrorCode(error, "file_too_large") ? new ClipError("clip_too_large", clips, clipId) : error;
    }
  }

  await enterStage(attempt, "uploading", getSentFraction(uploads));
  // The last scene has the stats and takes the longest to render, so its clip goes first.
  await runUploads(system.isForeground, [...missingClipIds].reverse(), uploadClip);
}
