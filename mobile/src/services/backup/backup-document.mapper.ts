// The versioned document that the server stores for a project.
import { z } from "zod";
import { checksumsSchema, type Checksums } from "../../store/backup.store";
import { projectSchema, type Project } from "../../store/project.types";

export const backupDocumentSchema = z.object({
  version: z.literal(1),
  project: projectSchema,
  checksums: checksumsSchema,
});
export type BackupDocument = z.infer<typeof backupDocumentSchema>;

/** Removes what only this phone can resolve: library asset ids and the state of a job. */
function createPortableProject(project: Project): Project {
  if (project.type === "photo") return project;
  const clips = project.edit.clips.map(({ libraryAssetId, ...clip }) => clip);
  return {
    ...project,
    status: project.status === "ready" ? "ready" : "draft",
    edit: { ...project.edit, clips },
  };
}

export function createBackupDocument(project: Project, checksums: Checksums): BackupDocument {
  return { version: 1, project: createPortableProject(project), checksums };
}
