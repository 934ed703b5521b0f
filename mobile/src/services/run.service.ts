// Saves runs and keeps the copies inside projects in step with them.
import type { Run } from "@kilosnap/core/runs/run";
import type { Project } from "../store/project.types";
import { projectStore } from "../store/projects.store";
import { runStore } from "../store/runs.store";
import { saveProject } from "./project.service";

function replaceRun(project: Project, run: Run): Project {
  if (project.type === "photo") return { ...project, runs: [run] };
  return { ...project, runs: project.runs.map((other) => (other.id === run.id ? run : other)) };
}

export async function saveRun(run: Run): Promise<void> {
  const projects = projectStore
    .listRecords()
    .filter((project) => project.runs.some(({ id }) => id === run.id));
  await Promise.all([
    ...projects.map((project) => saveProject(replaceRun(project, run))),
    runStore.saveRecord(run.id, run),
  ]);
}
