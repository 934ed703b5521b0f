// Restore as a screen uses it: start, progress, stop and outcome.
import { formatCount } from "@kilosnap/core/text";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { INLINE_ERROR_META } from "../../query/queryClient";
import { runSignedIn } from "../../services/auth/sign-in-gate.service";
import { syncBackup } from "../../services/backup/backup.service";
import { restoreProjects, type RestoreResult } from "../../services/backup/restore.service";
import { describeOptionalError } from "../../services/errors";
import { useAdapters } from "../useAdapters";

function describeResult({ restoredCount, failedCount }: RestoreResult): string {
  const restored = `${formatCount(restoredCount, "project")} restored.`;
  if (failedCount > 0) {
    return `${restored} ${failedCount} couldn’t be: check that Kilosnap is up to date and your phone has space.`;
  }
  return restoredCount > 0 ? restored : "Nothing new to restore.";
}

export function useRestore() {
  const adapters = useAdapters();
  const [progress, setProgress] = useState(0);
  const {
    mutate,
    data,
    error,
    isPending,
    variables: abortController,
  } = useMutation({
    meta: INLINE_ERROR_META,
    mutationFn: ({ signal }: AbortController) =>
      runSignedIn(() => restoreProjects(adapters, { signal, onProgress: setProgress })),
    onMutate: () => setProgress(0),
    onSettled: () => void syncBackup(adapters),
  });
  const isStopped = error !== null && abortController?.signal.aborted === true;

  return {
    isPending,
    progress,
    resultMessage: isStopped ? "Stopped. Restore again to get the rest." : data && describeResult(data),
    errorMessage: isStopped ? undefined : describeOptionalError(error),
    startRestore: () => mutate(new AbortController()),
    stopRestore: () => abortController?.abort(),
  };
}
