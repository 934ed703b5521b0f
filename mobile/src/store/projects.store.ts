// Photo, reel and recap projects.
import { useMemo } from "react";
import { projectSchema, type PhotoProject, type Project, type ReelProject } from "./project.types";
import { createRecordStore } from "./record-store";
import { sortNewestFirst } from "./sort";

export const projectStore = createRecordStore({ name: "project", version: 1, schema: projectSchema });

function selectReelProject(project: Project | undefined): ReelProject | undefined {
  return project?.type === "photo" ? undefined : project;
}

function selectPhotoProject(project: Project | undefined): PhotoProject | undefined {
  return project?.type === "photo" ? project : undefined;
}

export function getReelProject(projectId: string): ReelProject | undefined {
  return selectReelProject(projectStore.getRecord(projectId));
}

export function getPhotoProject(projectId: string): PhotoProject | undefined {
  return selectPhotoProject(projectStore.getRecord(projectId));
}

export function useReelProject(projectId: string): ReelProject | undefined {
  return projectStore.useStore((state) => selectReelProject(state.records.get(projectId)));
}

export function usePhotoProject(projectId: string): PhotoProject | undefined {
  return projectStore.useStore((state) => selectPhotoProject(state.records.get(projectId)));
}

/** All projects, most recently updated first. */
export function useProjects(): Project[] {
  const records = projectStore.useStore((state) => state.records);
  return useMemo(() => sortNewestFirst(records.values(), (project) => project.updatedAt), [records]);
}
