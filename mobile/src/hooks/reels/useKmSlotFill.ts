// Loads a run's videos and fills the empty slots of its KM Splits draft with them.
import { getMediaWindow } from "@kilosnap/core/runs/media-window";
import type { Run } from "@kilosnap/core/runs/run";
import { useLayoutEffect } from "react";
import type { MediaAsset } from "../../services/adapters/library.types";
import { fillEmptySlots } from "../../services/reels/km-slot.service";
import { getReelProject } from "../../store/projects.store";
import { useAllAssets } from "../library/useLibraryAssets";
import type { ReelDraft } from "./useReelDraft";

const NO_VIDEOS: MediaAsset[] = [];

export function useKmSlotFill({ project, updateClips }: ReelDraft, run: Run) {
  const {
    data: videos = NO_VIDEOS,
    isFetching,
    isError,
    refetch,
  } = useAllAssets("video", getMediaWindow(run));

  // A layout effect, so that the slots are never painted empty first.
  useLayoutEffect(() => {
    // A cached list may still name videos that have been deleted.
    if (isFetching) return;
    const clips = getReelProject(project.id)?.edit.clips ?? [];
    const filledClips = fillEmptySlots(run, clips, videos);
    const isUnchanged =
      filledClips.length === clips.length && filledClips.every((clip) => clips.includes(clip));
    if (!isUnchanged) updateClips(() => filledClips);
  }, [project.id, run, videos, isFetching, updateClips]);

  return { videos, isFetching, isError, refetch };
}
