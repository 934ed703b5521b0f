// Reads whole time windows of the photo library.
import type { TimeWindow } from "@kilosnap/core/runs/media-window";
import type { MediaAsset, MediaLibrary, MediaType } from "./adapters/library.types";

const PAGE_SIZE = 500;

/** Every asset of `mediaType` in `window`, oldest first. */
export async function listAllAssets(
  library: MediaLibrary,
  mediaType: MediaType,
  window: TimeWindow,
): Promise<MediaAsset[]> {
  const query = { mediaType, window, order: "oldest-first", limit: PAGE_SIZE } as const;
  const assets: MediaAsset[] = [];
  let page: MediaAsset[];
  do {
    page = await library.listAssets({ ...query, offset: assets.length });
    assets.push(...page);
  } while (page.length === PAGE_SIZE);
  return assets;
}
