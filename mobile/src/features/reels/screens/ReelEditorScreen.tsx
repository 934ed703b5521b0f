// Resumes a reel or recap draft, or starts a new one from a template.
import { useState } from "react";
import type { ScreenProps, StackParams } from "../../../navigation/routes";
import { findOrCreateReelDraft } from "../../../services/reels/reel-draft.service";
import type { ReelProject } from "../../../store/project.types";
import { getReelProject } from "../../../store/projects.store";
import { runStore } from "../../../store/runs.store";
import { MissingReelView } from "../../jobs/components/MissingReelView";
import { TemplateEditor } from "../components/TemplateEditor";

function resolveProject(params: StackParams["ReelEditor"]): ReelProject | undefined {
  if ("projectId" in params) return getReelProject(params.projectId);
  const run = params.runId === undefined ? undefined : runStore.getRecord(params.runId);
  return findOrCreateReelDraft(params.templateId, run);
}

export function ReelEditorScreen({ route }: ScreenProps<"ReelEditor">) {
  const [project] = useState(() => resolveProject(route.params));
  return project ? <TemplateEditor initialProject={project} /> : <MissingReelView />;
}
