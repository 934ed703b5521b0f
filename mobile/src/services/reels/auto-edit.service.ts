// Picks the photos and clips of an Auto Edit.
import type { Run } from "@kilosnap/core/runs/run";
import { selectSpread } from "@kilosnap/core/spread";
import { isClipTooLong } from "@kilosnap/core/reels/limits";
import type { Clip } from "../../store/reel-edit.types";
import type { Adapters } from "../adapters/adapters.types";
import type { MediaAsset } from "../adapters/library.types";
import { findBestCuts } from "../best-cuts/best-cuts.service";
import { createClipFromAsset } from "../clips/clip.service";
import { sortByCaptureTime } from "./clip-list.service";
import { matchVideosToSlots } from "./km-slot.service";

const MAX_UNMATCHED_VIDEO_COUNT = 5;

/** One video per kilometre. When none matches a kilometre, such as after a short run, a few of the others. */
export function selectAutoEditVideos(run: Run, videos: readonly MediaAsset[]): MediaAsset[] {
  const matchedVideos = [...matchVideosToSlots(run, videos).values()];
  if (matchedVideos.length > 0) return matchedVideos;
  return selectSpread(
    videos.filter((video) => !isClipTooLong(video.durationMs)),
    MAX_UNMATCHED_VIDEO_COUNT,
  );
}

/** The best cuts of `photos` and all of `videos`, in time order. */
export async function pickAutoEditClips(
  adapters: Pick<Adapters, "backend" | "files" | "library">,
  photos: readonly MediaAsset[],
  videos: readonly MediaAsset[],
): Promise<Clip[]> {
  const bestPhotos = await findBestCuts(adapters, photos);
  return sortByCaptureTime([...bestPhotos, ...videos].map(createClipFromAsset));
}
