// Finds a run's photos and clips, and turns them into a submitted Auto Edit in one action.
import { getMediaWindow } from "@kilosnap/core/runs/media-window";
import type { Run } from "@kilosnap/core/runs/run";
import { useMutation } from "@tanstack/react-query";
import { useAppNavigation } from "../../navigation/routes";
import { pickAutoEditClips, selectAutoEditVideos } from "../../services/reels/auto-edit.service";
import { changeReelDraft } from "../../services/reels/reel-draft.service";
import type { ReelProject } from "../../store/project.types";
import { useSubmitReel } from "../jobs/useSubmitReel";
import { useAllAssets } from "../library/useLibraryAssets";
import { useAdapters } from "../useAdapters";

export function useAutoEdit(project: ReelProject, run: Run) {
  const adapters = useAdapters();
  const navigation = useAppNavigation();
  const submitReel = useSubmitReel();
  const photoQuery = useAllAssets("photo", getMediaWindow(run));
  const videoQuery = useAllAssets("video", getMediaWindow(run));
  const photos = photoQuery.data ?? [];
  const videos = selectAutoEditVideos(run, videoQuery.data ?? []);

  const pickClips = useMutation({
    async mutationFn() {
      const clips = await pickAutoEditClips(adapters, photos, videos);
      await changeReelDraft(adapters, project, () => ({ clips }));
    },
    onSuccess() {
      // A runner who has left the screen meanwhile finds the picks as a draft.
      if (navigation.isFocused()) submitReel.mutate(project.id);
    },
  });

  return {
    photos,
    videos,
    queries: [photoQuery, videoQuery],
    makeReel: () => pickClips.mutate(),
    isBusy: pickClips.isPending || submitReel.isPending,
  };
}
