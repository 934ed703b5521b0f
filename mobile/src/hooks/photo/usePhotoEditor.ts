// Applies the editor's changes to a project, saving each one, with undo and redo.
import {
  compositionSchema,
  updateComposition,
  type Composition,
  type CompositionChanges,
} from "@kilosnap/core/photo/composition";
import type { PhotoSample } from "@kilosnap/core/photo/sample";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { saveComposition } from "../../services/photo/photo-draft.service";
import type { PhotoProject } from "../../store/project.types";
import { projectStore } from "../../store/projects.store";

export type SaveState = "saving" | "saved" | "failed";

interface EditHistory {
  undoStack: Composition[];
  redoStack: Composition[];
}

/** Parsing puts the keys in the schema's order, which makes the JSON comparable. */
function serializeComposition(composition: Composition): string {
  return JSON.stringify(compositionSchema.parse(composition));
}

export function usePhotoEditor({ id, edit, runs: [run] }: PhotoProject, sample: PhotoSample) {
  const [{ undoStack, redoStack }, setHistory] = useState<EditHistory>({ undoStack: [], redoStack: [] });
  const hasFailedWrite = projectStore.useStore(({ unsavedIds }) => unsavedIds.includes(id));
  const save = useMutation({ mutationFn: (composition: Composition) => saveComposition(id, composition) });
  const retry = useMutation({ mutationFn: projectStore.retryUnsavedRecords });

  function applyChanges(changes: CompositionChanges): void {
    const next = updateComposition({ run, photo: edit.photo, sample }, edit, changes);
    if (serializeComposition(next) === serializeComposition(edit)) return;
    setHistory({ undoStack: [edit, ...undoStack], redoStack: [] });
    save.mutate(next);
  }

  function undoChange(): void {
    const [previous, ...earlier] = undoStack;
    if (!previous) return;
    setHistory({ undoStack: earlier, redoStack: [edit, ...redoStack] });
    save.mutate(previous);
  }

  function redoChange(): void {
    const [next, ...later] = redoStack;
    if (!next) return;
    setHistory({ undoStack: [edit, ...undoStack], redoStack: later });
    save.mutate(next);
  }

  const settledState: SaveState = hasFailedWrite ? "failed" : "saved";
  const saveState: SaveState = save.isPending || retry.isPending ? "saving" : settledState;

  return {
    applyChanges,
    undoChange,
    redoChange,
    canUndo: undoStack.length > 0,
    canRedo: redoStack.length > 0,
    saveState,
    /** Repeats any failed write, then calls `onSaved`. */
    ensureSaved: (onSaved?: () => void) => retry.mutate(undefined, { onSuccess: onSaved }),
  };
}
