// Uploads the clips that the server does not have yet.
import { getReelProject } from "../../store/projects.store";
import type { Adapters } from "../adapters/adapters.types";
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

export async function uploadMissingClips(
  { backend, files }: Pick<Adapters, "backend" | "files">,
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
  // All are enqueued together, because iOS delays transfers that start while the app is in the background.
  // One failure does not stop the others, so that Retry has less to send.
  const results = await Promise.allSettled(missingClipIds.map(uploadClip));
  const rejection = results.find((result) => result.status === "rejected");
  if (rejection) throw rejection.reason;
}
