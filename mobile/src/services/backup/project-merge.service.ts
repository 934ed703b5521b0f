// Merges one project from the server into this phone. The newest version wins and no local work is lost.
import type { RemoteProject } from "@kilosnap/core/api/backup";
import { v5 as createNameBasedId } from "uuid";
import { backupRecordStore, updateBackupRecord, type Checksums } from "../../store/backup.store";
import { listProjectFileNames, MAX_TITLE_LENGTH, type Project } from "../../store/project.types";
import { projectStore } from "../../store/projects.store";
import { UserFacingError } from "../errors";
import { deleteLocalProject, deleteReplacedFiles, getProjectFilePath } from "../project.service";
import { backupDocumentSchema, type BackupDocument } from "./backup-document.mapper";
import type { BackupSession } from "./backup-session";
import { addMissingRuns, linkToLocalRuns } from "./run-merge.service";

const COPY_SUFFIX = " (copy)";

type ProgressListener = (fraction: number) => void;

function parseDocument({ remoteId, document }: RemoteProject): BackupDocument {
  const result = backupDocumentSchema.safeParse(document);
  if (result.success && result.data.project.id === remoteId) return result.data;
  throw new UserFacingError(
    `Unreadable document for remoteId=${remoteId}`,
    "Update Kilosnap to open this backup.",
  );
}

function isDeleted(projectId: string): boolean {
  return backupRecordStore.getRecord(projectId)?.isDeleted ?? false;
}

function shouldReplaceLocalProject({ remoteId, updatedAt }: RemoteProject): boolean {
  if (isDeleted(remoteId)) return false;
  const localProject = projectStore.getRecord(remoteId);
  if (!localProject) return true;
  // A render under way is about to produce a newer version.
  return localProject.status !== "rendering" && Date.parse(updatedAt) > Date.parse(localProject.updatedAt);
}

async function downloadMissingFiles(
  { adapters, abortController }: BackupSession,
  projectId: string,
  checksums: Checksums,
  onProgress?: ProgressListener,
): Promise<void> {
  const entries = Object.entries(checksums);
  for (const [index, [fileName, sha256]] of entries.entries()) {
    const path = getProjectFilePath(projectId, fileName);
    if (await adapters.files.hasFile(path)) continue;
    await adapters.backend.downloadProjectMedia(projectId, sha256, path, {
      signal: abortController.signal,
      onProgress: (fraction) => onProgress?.((index + fraction) / entries.length),
    });
  }
}

async function saveConflictCopy({ adapters: { files } }: BackupSession, project: Project): Promise<void> {
  // The id derives from the version, so repeating an interrupted merge makes no second copy.
  const copyId = createNameBasedId(project.updatedAt, project.id);
  if (projectStore.getRecord(copyId)) return;

  for (const fileName of listProjectFileNames(project)) {
    await files.importFile(
      files.getUri(getProjectFilePath(project.id, fileName)),
      getProjectFilePath(copyId, fileName),
    );
  }
  const title = project.title.slice(0, MAX_TITLE_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
  const status = project.status === "ready" ? "ready" : "draft";
  await projectStore.saveRecord(copyId, { ...project, id: copyId, title, status });
}

/** Resolves to whether the server's version replaced the local one or was added. */
export async function mergeRemoteProject(
  session: BackupSession,
  remote: RemoteProject,
  onProgress?: ProgressListener,
): Promise<boolean> {
  if (!shouldReplaceLocalProject(remote)) return false;
  const { files } = session.adapters;
  const { project, checksums } = parseDocument(remote);
  const localProject = projectStore.getRecord(project.id);
  await downloadMissingFiles(session, project.id, checksums, onProgress);

  if (!localProject) {
    await addMissingRuns(project.runs);
  } else if (
    backupRecordStore.getRecord(project.id)?.syncedVersionMs !== Date.parse(localProject.updatedAt)
  ) {
    if (shouldReplaceLocalProject(remote)) await saveConflictCopy(session, localProject);
  }

  // The runner may have edited or deleted the project during the steps above.
  if (isDeleted(project.id)) await deleteLocalProject(files, project.id);
  if (!shouldReplaceLocalProject(remote)) return false;

  const versionMs = Date.parse(project.updatedAt);
  await Promise.all([
    projectStore.saveRecord(project.id, linkToLocalRuns(project)),
    updateBackupRecord(session.account, project.id, {
      checksums,
      remoteVersionMs: versionMs,
      syncedVersionMs: versionMs,
    }),
  ]);
  if (localProject) await deleteReplacedFiles(files, project.id, listProjectFileNames(localProject));
  return true;
}
