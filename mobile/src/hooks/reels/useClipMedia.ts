// The playable file and the still frames of a clip.
import { useQuery } from "@tanstack/react-query";
import { queryKeys } from "../../query/queryKeys";
import { getClipUri } from "../../services/clips/clip.service";
import { extractClipFrame, getPosterTime } from "../../services/reels/clip-frame.service";
import type { Clip } from "../../store/reel-edit.types";
import { useAllAssets } from "../library/useLibraryAssets";
import { useAdapters } from "../useAdapters";

/** Stays the same while mounted, so that playback is not interrupted when the clip's own copy is finished. */
export function useClipUri(projectId: string, clip: Clip) {
  const adapters = useAdapters();
  return useQuery({
    queryKey: queryKeys.clipUri(clip.id),
    queryFn: () => getClipUri(adapters, projectId, clip),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** The library's own still of `clip`. It is ready at once, while a frame may need a download and a decode. */
export function useLibraryPreview({ mediaType, capturedAtMs, libraryAssetId }: Clip): string | undefined {
  const timeMs = Math.round(capturedAtMs ?? 0);
  const { data: assets } = useAllAssets(mediaType, { fromMs: timeMs - 1000, toMs: timeMs + 1000 });
  return assets?.find((asset) => asset.id === libraryAssetId)?.previewUri;
}

export function useClipFrame(projectId: string, clip: Clip, timeMs = getPosterTime(clip)) {
  const adapters = useAdapters();
  return useQuery({
    queryKey: queryKeys.clipFrame(clip.id, timeMs),
    queryFn: () => extractClipFrame(adapters, projectId, clip, timeMs),
    staleTime: Infinity,
  });
}
