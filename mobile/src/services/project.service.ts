// Saves projects and manages their files. A file is never rewritten once a project refers to it.
import { listProjectFileNames, type Project } from "../store/project.types";
import { projectStore } from "../store/projects.store";
import type { FileStore } from "./adapters/files.types";
import { createId } from "./id.service";

function getProjectDirectory(projectId: string): string {
  return `projects/${projectId}`;
}

export function getProjectFilePath(projectId: string, fileName: string): string {
  return `${getProjectDirectory(projectId)}/${fileName}`;
}

export function createFileName(extension: "jpg" | "mp4"): string {
  return `${createId()}.${extension}`;
}

/** Moves the temporary file at `uri` into the project's directory and resolves to its file name. */
export async function moveFileIntoProject(
  files: FileStore,
  projectId: string,
  uri: string,
  extension: "jpg" | "mp4",
): Promise<string> {
  const fileName = createFileName(extension);
  try {
    await files.importFile(uri, getProjectFilePath(projectId, fileName));
  } finally {
    await files.deleteTemporaryFile(uri);
  }
  return fileName;
}

/** The fields that every new draft starts with. */
export function createDraftFields(title: string) {
  const now = new Date().toISOString();
  return { id: createId(), title, status: "draft", createdAt: now, updatedAt: now } as const;
}

/** Stamps `updatedAt`, strictly increasing even if the clock goes back, because backups compare it. */
export function saveProject(project: Project): Promise<void> {
  const storedProject = projectStore.getRecord(project.id) ?? project;
  const updatedAtMs = Math.max(Date.now(), Date.parse(storedProject.updatedAt) + 1);
  return projectStore.saveRecord(project.id, { ...project, updatedAt: new Date(updatedAtMs).toISOString() });
}

/** Deletes those of `fileNames` that the saved project no longer refers to. */
export async function deleteReplacedFiles(
  files: FileStore,
  projectId: string,
  fileNames: readonly (string | undefined)[],
): Promise<void> {
  const project = projectStore.getRecord(projectId);
  const referencedNames = project ? listProjectFileNames(project) : [];
  for (const fileName of fileNames) {
    if (fileName === undefined || referencedNames.includes(fileName)) continue;
    await files.deletePath(getProjectFilePath(projectId, fileName));
  }
}

export async function deleteLocalProject(files: FileStore, projectId: string): Promise<void> {
  await projectStore.deleteRecord(projectId);
  await files.deletePath(getProjectDirectory(projectId));
}
