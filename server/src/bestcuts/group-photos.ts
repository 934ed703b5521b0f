// Groups near-identical shots: two photos are linked when close in time and content, and links chain.
import type { AnalysedPhoto } from "./analyse-photo";
import { hasSimilarContent } from "./fingerprint";

const MAX_GAP_MS = 3000;
/** Bounds the comparisons when many different photos carry one timestamp. A burst chains regardless. */
const MAX_COMPARED_PREDECESSORS = 12;

export function groupPhotos(photos: readonly AnalysedPhoto[]): AnalysedPhoto[][] {
  const sortedPhotos = photos.toSorted((first, second) => first.takenAtMs - second.takenAtMs);
  let groups: AnalysedPhoto[][] = [];

  for (const [index, photo] of sortedPhotos.entries()) {
    const predecessors = sortedPhotos.slice(Math.max(0, index - MAX_COMPARED_PREDECESSORS), index);
    const isLinked = (other: AnalysedPhoto) =>
      photo.takenAtMs - other.takenAtMs <= MAX_GAP_MS &&
      predecessors.includes(other) &&
      hasSimilarContent(photo.fingerprint, other.fingerprint);

    const linkedGroups = groups.filter((group) => group.findLast(isLinked));
    groups = [...groups.filter((group) => !linkedGroups.includes(group)), [...linkedGroups.flat(), photo]];
  }
  return groups;
}
