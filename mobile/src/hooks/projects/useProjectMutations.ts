// Renaming and deleting a project.
import { useMutation } from "@tanstack/react-query";
import { INLINE_ERROR_META } from "../../query/queryClient";
import { UserFacingError } from "../../services/errors";
import { cancelJob } from "../../services/jobs/job.service";
import { deleteLocalProject, saveProject } from "../../services/project.service";
import { markBackupDeleted } from "../../store/backup.store";
import { projectStore } from "../../store/projects.store";
import { useAdapters } from "../useAdapters";

export function useRenameProject(projectId: string) {
  return useMutation({
    meta: INLINE_ERROR_META,
    async mutationFn(typedTitle: string) {
      const title = typedTitle.trim();
      if (title === "") throw new UserFacingError("title is empty", "Give the project a name.");
      const project = projectStore.getRecord(projectId);
      if (project) await saveProject({ ...project, title });
    },
  });
}

export function useDeleteProject(projectId: string) {
  const adapters = useAdapters();
  return useMutation({
    meta: INLINE_ERROR_META,
    async mutationFn() {
      await cancelJob(adapters, projectId);
      await markBackupDeleted(projectId);
      await deleteLocalProject(adapters.files, projectId);
    },
  });
}
