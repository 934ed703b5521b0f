// Which screen opens a project in its current state.
import type { Project } from "../store/project.types";

const REEL_SCREEN_NAMES = {
  draft: "ReelEditor",
  rendering: "JobStatus",
  failed: "JobStatus",
  ready: "Preview",
} as const;

export function getProjectScreenName(project: Project) {
  return project.type === "photo" ? "PhotoEditor" : REEL_SCREEN_NAMES[project.status];
}
