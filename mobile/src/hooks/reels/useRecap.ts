// The months that have runs, and the action that makes one month's recap.
import { REEL_LIMITS } from "@kilosnap/core/reels/limits";
import { listRecapScenes } from "@kilosnap/core/reels/recap-scenes";
import { formatMonthTitle, groupRunsByMonth } from "@kilosnap/core/runs/months";
import type { Run } from "@kilosnap/core/runs/run";
import { useMutation } from "@tanstack/react-query";
import { useMemo } from "react";
import { requireSignIn } from "../../services/auth/sign-in-gate.service";
import { saveRecapDraft, type RecapMonth } from "../../services/reels/recap.service";
import { useSubmitReel } from "../jobs/useSubmitReel";
import { useAllAssets } from "../library/useLibraryAssets";
import { useAdapters } from "../useAdapters";

/** `runs` must not be empty. It and the months are sorted newest first. */
export function useRecapMonths(runs: readonly Run[]) {
  const videoQuery = useAllAssets("video", {
    fromMs: Math.min(...runs.map((run) => Date.parse(run.startAt))) - REEL_LIMITS.maxClipDurationMs,
    toMs: Math.max(...runs.map((run) => Date.parse(run.endAt))) + REEL_LIMITS.maxClipDurationMs,
  });
  const videos = videoQuery.data;

  const months = useMemo(
    () =>
      groupRunsByMonth(runs).map((month): RecapMonth => ({
        month: month.key,
        name: formatMonthTitle(month),
        runs: month.runs,
        scenes: listRecapScenes(month.runs, videos ?? []),
      })),
    [runs, videos],
  );
  return { months, videoQuery };
}

export function useMakeRecap() {
  const adapters = useAdapters();
  const submitReel = useSubmitReel();
  const saveDraft = useMutation({
    async mutationFn(month: RecapMonth) {
      // Sign-in comes first, so that cancelling it leaves no draft behind.
      if (await requireSignIn()) submitReel.mutate(await saveRecapDraft(adapters, month));
    },
  });
  return { makeRecap: saveDraft.mutate, isBusy: saveDraft.isPending || submitReel.isPending };
}
