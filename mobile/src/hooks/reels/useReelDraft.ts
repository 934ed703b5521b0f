// A reel draft and the actions that change it. Every change is saved at once.
import { useCallback } from "react";
import { changeReelDraft, type EditChange } from "../../services/reels/reel-draft.service";
import { showError } from "../../services/toast.service";
import type { ReelProject } from "../../store/project.types";
import { useReelProject } from "../../store/projects.store";
import type { Clip, ReelEdit } from "../../store/reel-edit.types";
import { useAdapters } from "../useAdapters";

export interface ReelDraft {
  project: ReelProject;
  updateEdit: (changes: Partial<ReelEdit>) => void;
  /** `change` receives the stored clips, which may be newer than those of the last render. */
  updateClips: (change: (clips: Clip[]) => Clip[]) => void;
}

/** `initialProject` stands in until the draft's first change stores it. */
export function useReelDraft(initialProject: ReelProject): ReelDraft {
  const adapters = useAdapters();
  const project = useReelProject(initialProject.id) ?? initialProject;
  const applyChange = useCallback(
    (change: EditChange) => void changeReelDraft(adapters, initialProject, change).catch(showError),
    [adapters, initialProject],
  );
  const updateClips = useCallback<ReelDraft["updateClips"]>(
    (change) => applyChange((edit) => ({ clips: change(edit.clips) })),
    [applyChange],
  );
  return { project, updateClips, updateEdit: (changes) => applyChange(() => changes) };
}
