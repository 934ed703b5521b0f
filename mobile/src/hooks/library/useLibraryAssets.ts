// Queries over the photo library. They stay pending until access is allowed.
import { getMediaWindow, type TimeWindow } from "@kilosnap/core/runs/media-window";
import type { Run } from "@kilosnap/core/runs/run";
import { useInfiniteQuery, useQuery, type InfiniteData } from "@tanstack/react-query";
import { queryKeys } from "../../query/queryKeys";
import type { AssetQuery, MediaAsset, MediaType } from "../../services/adapters/library.types";
import { listAllAssets } from "../../services/library.service";
import { useAdapters } from "../useAdapters";
import { usePermission } from "../usePermission";

const PAGE_SIZE = 90;

export type LibraryFilter = Pick<AssetQuery, "mediaType" | "window" | "order">;

function flattenPages(data: InfiniteData<MediaAsset[]>): MediaAsset[] {
  return data.pages.flat();
}

/** Loads page by page, for grids. */
export function useLibraryAssets(filter: LibraryFilter) {
  const { library } = useAdapters();
  return useInfiniteQuery({
    queryKey: queryKeys.library.assets(filter),
    queryFn: ({ pageParam }) => library.listAssets({ ...filter, offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) => (lastPage.length < PAGE_SIZE ? null : pages.length * PAGE_SIZE),
    select: flattenPages,
    enabled: usePermission("library").isAllowed,
  });
}

/** Loads every asset in `window`, oldest first, for matching and automatic picks. */
export function useAllAssets(mediaType: MediaType, window: TimeWindow) {
  const { library } = useAdapters();
  return useQuery({
    queryKey: queryKeys.library.allAssets({ mediaType, window }),
    queryFn: () => listAllAssets(library, mediaType, window),
    enabled: usePermission("library").isAllowed,
  });
}

/** The first photo taken on `run`, or null. */
export function useRunCover(run: Run): MediaAsset | null {
  const { library } = useAdapters();
  const { isAllowed } = usePermission("library");
  const window = getMediaWindow(run);
  const { data: assets } = useQuery({
    queryKey: queryKeys.library.cover(window),
    queryFn: () =>
      library.listAssets({ mediaType: "photo", window, order: "oldest-first", offset: 0, limit: 1 }),
    staleTime: Infinity,
    enabled: isAllowed,
  });
  return isAllowed ? (assets?.[0] ?? null) : null;
}
