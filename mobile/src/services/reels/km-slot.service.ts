// Fills and rearranges the kilometre slots of a KM Splits draft.
import { isClipTooLong } from "@kilosnap/core/reels/limits";
import { getSlotWindow, listKmSlots, matchClipsToSlots, type KmSlot } from "@kilosnap/core/runs/km-slots";
import type { Run } from "@kilosnap/core/runs/run";
import type { Clip } from "../../store/reel-edit.types";
import type { MediaAsset } from "../adapters/library.types";
import { createClipFromAsset } from "../clips/clip.service";

function sortBySlot(clips: Clip[]): Clip[] {
  return clips.sort((first, second) => (first.kmSlot ?? 0) - (second.kmSlot ?? 0));
}

function isInReel(clips: readonly Clip[], video: MediaAsset): boolean {
  return clips.some((clip) => clip.libraryAssetId === video.id);
}

/** Videos that are too long to upload are skipped. */
export function matchVideosToSlots(run: Run, videos: readonly MediaAsset[]): Map<number, MediaAsset> {
  const usableVideos = videos.filter((video) => !isClipTooLong(video.durationMs));
  return matchClipsToSlots(run, usableVideos);
}

/** Keeps the clips already chosen, except those beyond the distance of a run that was corrected since. */
export function fillEmptySlots(run: Run, clips: readonly Clip[], videos: readonly MediaAsset[]): Clip[] {
  const slotCount = listKmSlots(run).length;
  const keptClips = clips.filter(({ kmSlot = Infinity }) => kmSlot <= slotCount);
  const addedClips = [...matchVideosToSlots(run, videos)]
    .filter(([km, video]) => !keptClips.some((clip) => clip.kmSlot === km) && !isInReel(keptClips, video))
    .map(([kmSlot, video]) => ({ ...createClipFromAsset(video), kmSlot }));
  return sortBySlot([...keptClips, ...addedClips]);
}

export function assignSlot(clips: readonly Clip[], kmSlot: number, clip: Clip): Clip[] {
  return sortBySlot([...clips.filter((other) => other.kmSlot !== kmSlot), { ...clip, kmSlot }]);
}

/** Either slot may be empty. Trims move with their clips. */
export function swapSlots(clips: readonly Clip[], firstKm: number, secondKm: number): Clip[] {
  return sortBySlot(
    clips.map((clip) => {
      if (clip.kmSlot === firstKm) return { ...clip, kmSlot: secondKm };
      return clip.kmSlot === secondKm ? { ...clip, kmSlot: firstKm } : clip;
    }),
  );
}

/** Videos filmed near `slot` that the reel does not use. */
export function listSpareVideos(
  slot: KmSlot,
  clips: readonly Clip[],
  videos: readonly MediaAsset[],
): MediaAsset[] {
  const { fromMs, toMs } = getSlotWindow(slot);
  return videos
    .filter(({ capturedAtMs }) => capturedAtMs !== null && capturedAtMs >= fromMs && capturedAtMs <= toMs)
    .filter((video) => !isInReel(clips, video));
}
