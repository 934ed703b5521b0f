// Creates reel drafts and saves every change to them.
import { auraOptionsSchema } from "@kilosnap/core/api/jobs";
import { resolveStyle } from "@kilosnap/core/overlay/build-scene";
import type { OverlayOptions } from "@kilosnap/core/overlay/options";
import { TEMPLATES, type TemplateId } from "@kilosnap/core/reels/templates";
import { isInRange } from "@kilosnap/core/reels/trim-range";
import { formatTimestamp } from "@kilosnap/core/runs/format";
import type { Run } from "@kilosnap/core/runs/run";
import { format } from "date-fns/format";
import { listProjectFileNames, type ReelProject } from "../../store/project.types";
import { getReelProject, projectStore } from "../../store/projects.store";
import type { ReelEdit } from "../../store/reel-edit.types";
import type { Adapters } from "../adapters/adapters.types";
import { ensureClipCopies } from "../clips/clip.service";
import { getDefaultOverlayOptions } from "../photo/photo-draft.service";
import { createDraftFields, deleteReplacedFiles, saveProject } from "../project.service";
import { updateReelThumbnail } from "./clip-frame.service";

export type DraftAdapters = Pick<Adapters, "files" | "library" | "videoProcessor">;

export type EditChange = (edit: ReelEdit) => Partial<ReelEdit>;

export function createDefaultOverlay(templateId: TemplateId, run: Run): OverlayOptions {
  const options = getDefaultOverlayOptions();
  const style = resolveStyle(run, templateId === "kmsplits" ? "splits" : options.style);
  return { ...options, style };
}

/** The draft is not stored until its first change. */
export function createReelDraft(templateId: TemplateId, run: Run | undefined): ReelProject {
  const day = run ? formatTimestamp(run.startAt, "d MMM") : format(Date.now(), "d MMM");
  const showsStats = templateId === "kmsplits" || templateId === "autoedit" || templateId === "recap";
  return {
    ...createDraftFields(`${TEMPLATES[templateId].name} · ${day}`),
    type: templateId === "recap" ? "recap" : "reel",
    runs: run ? [run] : [],
    edit: {
      templateId,
      clips: [],
      muted: false,
      overlay: run && showsStats ? createDefaultOverlay(templateId, run) : undefined,
      aura: templateId === "aura" ? auraOptionsSchema.parse({}) : undefined,
    },
  };
}

/** KM Splits fills itself on opening, so it resumes the run's draft and does not leave a new one each time. */
export function findOrCreateReelDraft(templateId: TemplateId, run: Run | undefined): ReelProject {
  const openDraft = projectStore
    .listRecords()
    .filter((project) => project.type !== "photo")
    .find(
      ({ status, edit, runs }) =>
        status === "draft" && edit.templateId === templateId && runs[0]?.id === run?.id,
    );
  return templateId === "kmsplits" && openDraft ? openDraft : createReelDraft(templateId, run);
}

/** A hint is a position in one clip's frames, so it is dropped with that clip or when trimmed away. */
function dropStaleHint(edit: ReelEdit, previousEdit: ReelEdit): ReelEdit {
  if (!edit.aura?.hint) return edit;
  const { timeMs } = edit.aura.hint;
  const [clip] = edit.clips;
  const isTrimmedAway = clip?.trim !== undefined && !isInRange(timeMs, clip.trim);
  const isStale = isTrimmedAway || clip?.id !== previousEdit.clips[0]?.id;
  return isStale ? { ...edit, aura: { colour: edit.aura.colour } } : edit;
}

/** Applies `change` to the stored copy of `draft`, which it creates if needed. The store updates synchronously. */
export async function changeReelDraft(
  adapters: DraftAdapters,
  draft: ReelProject,
  change: EditChange,
): Promise<void> {
  const previous = getReelProject(draft.id) ?? draft;
  const edit = dropStaleHint({ ...previous.edit, ...change(previous.edit) }, previous.edit);
  await saveProject({ ...previous, status: "draft", edit });

  // Neither holds up editing. Submitting copies any clip that failed here and reports the cause.
  if (edit.clips[0]?.id !== previous.edit.clips[0]?.id) {
    updateReelThumbnail(adapters, draft.id).catch(console.warn);
  }
  if (edit.clips.some((clip) => !previous.edit.clips.some(({ id }) => id === clip.id))) {
    ensureClipCopies(adapters, draft.id).catch(console.warn);
  }
  await deleteReplacedFiles(adapters.files, draft.id, listProjectFileNames(previous));
}

/** Makes `run` the one whose stats end the reel. */
export function attachRun(draft: ReelProject, run: Run): Promise<void> {
  const project = getReelProject(draft.id) ?? draft;
  const overlay = project.edit.overlay ?? createDefaultOverlay(project.edit.templateId, run);
  const edit = { ...project.edit, overlay: { ...overlay, style: resolveStyle(run, overlay.style) } };
  return saveProject({ ...project, status: "draft", runs: [run], edit });
}
