// Moves a finished reel from the server into its project.
import type { JobStatus } from "@kilosnap/core/api/jobs";
import { getReelProject } from "../../store/projects.store";
import type { Adapters } from "../adapters/adapters.types";
import {
  createFileName,
  deleteReplacedFiles,
  getProjectFilePath,
  moveFileIntoProject,
  saveProject,
} from "../project.service";
import { enterStage, isAborted, reportProgress, updateJob, type JobAttempt } from "./job-attempt";

type ResultAdapters = Pick<Adapters, "backend" | "files" | "videoProcessor">;

/** The final stats hold for longer than this, so the thumbnail shows them. */
const THUMBNAIL_OFFSET_FROM_END_MS = 500;

async function saveThumbnail(
  { files, videoProcessor }: ResultAdapters,
  projectId: string,
  reelPath: string,
  { scenes }: JobStatus,
): Promise<string | undefined> {
  const timeMs = Math.max(0, (scenes.at(-1)?.endMs ?? 0) - THUMBNAIL_OFFSET_FROM_END_MS);
  try {
    const frame = await videoProcessor.extractFrame(files.getUri(reelPath), timeMs);
    return await moveFileIntoProject(files, projectId, frame.uri, "jpg");
  } catch (error) {
    // The draft's thumbnail stays; the reel itself is intact.
    console.warn(error);
    return undefined;
  }
}

/** Ends in the `saved` stage, after which the server's copy may be deleted. */
export async function downloadResult(
  adapters: ResultAdapters,
  attempt: JobAttempt,
  resultUrl: string,
  status: JobStatus,
): Promise<void> {
  const { projectId, controller } = attempt;
  const outputFileName = createFileName("mp4");
  const path = getProjectFilePath(projectId, outputFileName);

  await enterStage(attempt, "downloading");
  const onProgress = (fraction: number) => reportProgress(attempt, fraction);
  await adapters.backend.downloadResult(resultUrl, path, { signal: controller.signal, onProgress });
  const newThumbnailFileName = await saveThumbnail(adapters, projectId, path, status);

  const project = getReelProject(projectId);
  if (project && !isAborted(attempt)) {
    const thumbnailFileName = newThumbnailFileName ?? project.thumbnailFileName;
    await saveProject({ ...project, status: "ready", outputFileName, thumbnailFileName });
  }
  // Deletes the earlier version, or the new one when the job was cancelled meanwhile.
  await deleteReplacedFiles(adapters.files, projectId, [
    project?.outputFileName,
    project?.thumbnailFileName,
    outputFileName,
    newThumbnailFileName,
  ]);
  await updateJob(attempt, { stage: { name: "saved" } });
}
