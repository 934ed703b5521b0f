// Creates, corrects and deletes a run.
import { correctRun, createScreenshotRun, type RunFigures } from "@kilosnap/core/runs/edit-run";
import type { Run } from "@kilosnap/core/runs/run";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { createId } from "../../services/id.service";
import { deleteRun } from "../../services/run-import/delete-run.service";
import { saveRun } from "../../services/run.service";
import { showSuccess } from "../../services/toast.service";
import { useAdapters } from "../useAdapters";

export function useCreateRun() {
  // One id per form, so that a retry after a failed write does not add a second run.
  const [runId] = useState(createId);
  return useMutation({
    mutationFn: (figures: RunFigures) => saveRun(createScreenshotRun(runId, figures, new Date())),
    onSuccess: () => showSuccess("Run saved"),
  });
}

export function useCorrectRun(run: Run) {
  return useMutation({
    mutationFn: (figures: RunFigures) => saveRun(correctRun(run, figures, new Date())),
    onSuccess: () => showSuccess("Run updated"),
  });
}

export function useDeleteRun(run: Run) {
  const { notifier } = useAdapters();
  return useMutation({
    mutationFn: () => deleteRun(notifier, run),
    onSuccess: () => showSuccess("Run deleted"),
  });
}
