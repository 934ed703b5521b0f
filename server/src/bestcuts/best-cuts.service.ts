// Picks the best photo of each group: all are scored cheaply, then the person detector runs on a few finalists.
import type { Suggestion } from "@kilosnap/core/api/best-cuts";
import pMap from "p-map";
import { detectPeople, type PersonBox, selectMainPerson } from "../vision/people";
import { VISION_THREAD_COUNT } from "../vision/pool";
import { type AnalysedPhoto, analysePhoto, type UploadedPhoto } from "./analyse-photo";
import { decodePhoto } from "./decode-photo";
import { measureSimilarity } from "./fingerprint";
import { groupPhotos } from "./group-photos";
import { scorePhoto } from "./score-photo";

const DECODE_CONCURRENCY = 6;
/** One detection costs as much as decoding 30 photos. */
const MAX_DETECTION_COUNT = 12;
const MAX_INSPECTED_GROUP_COUNT = 8;
const DETECTION_MAX_SIDE = 384;
/** A weaker detection counts only when another photo of its group reaches this score. */
const CERTAIN_PERSON_SCORE = 0.42;

interface Group {
  id: string;
  /** The best photo by its cheap score. */
  leader: AnalysedPhoto;
  others: AnalysedPhoto[];
}

/** The main person of each inspected photo, if it has one. */
type Detections = ReadonlyMap<AnalysedPhoto, PersonBox | undefined>;

/** Calls `getValue` once per item, since scores and similarities are costly. */
function sortByDescending<Item>(items: readonly Item[], getValue: (item: Item) => number): Item[] {
  const entries = items.map((item) => ({ item, value: getValue(item) }));
  return entries.toSorted((first, second) => second.value - first.value).map(({ item }) => item);
}

function rankGroups(photos: readonly AnalysedPhoto[]): Group[] {
  const groups = groupPhotos(photos).flatMap((members, index) => {
    const [leader, ...others] = sortByDescending(members, (photo) => scorePhoto(photo.statistics));
    return leader ? { id: `group-${index + 1}`, leader, others } : [];
  });
  return sortByDescending(groups, ({ leader }) => scorePhoto(leader.statistics));
}

async function inspectPhotos(photos: readonly AnalysedPhoto[]): Promise<Detections> {
  const inspectPhoto = async (photo: AnalysedPhoto) => {
    const image = await decodePhoto(photo.jpeg, DETECTION_MAX_SIDE);
    return [photo, image && selectMainPerson(await detectPeople(image))] as const;
  };
  return new Map(await pMap(photos, inspectPhoto, { concurrency: VISION_THREAD_COUNT }));
}

/**
 * The photos most likely to beat their leader, taken from each group in turn. With a person in the leader, they
 * are the sharpest in that part of the frame; without, those that differ most, since a person may be in them.
 */
function listChallengers(groups: readonly Group[], detections: Detections): AnalysedPhoto[] {
  const entries = groups.flatMap(({ leader, others }) => {
    const person = detections.get(leader);
    const ranked = sortByDescending(others, ({ statistics, fingerprint }) =>
      person ? scorePhoto(statistics, person) : -measureSimilarity(leader.fingerprint, fingerprint),
    );
    return ranked.map((photo, rank) => ({ photo, rank }));
  });
  return entries.toSorted((first, second) => first.rank - second.rank).map(({ photo }) => photo);
}

function selectWinner({ id, leader, others }: Group, detections: Detections): Suggestion {
  const finalists = [leader, ...others.filter((photo) => detections.has(photo))];
  const hasPerson = finalists.some((photo) => (detections.get(photo)?.score ?? 0) >= CERTAIN_PERSON_SCORE);
  const suggestions = finalists.map((photo) => ({
    assetId: photo.assetId,
    score: scorePhoto(photo.statistics, hasPerson ? detections.get(photo) : undefined),
    groupId: id,
  }));
  return suggestions.reduce((best, suggestion) => (suggestion.score > best.score ? suggestion : best));
}

/** Resolves to one suggestion per group, best first. Photos are analysed as they arrive; unreadable ones are skipped. */
export async function findBestCuts(
  uploads: AsyncIterable<UploadedPhoto> | Iterable<UploadedPhoto>,
): Promise<Suggestion[]> {
  const photos = await pMap(uploads, analysePhoto, { concurrency: DECODE_CONCURRENCY });
  const groups = rankGroups(photos.filter((photo) => photo !== undefined));

  const inspectedGroups = groups.slice(0, MAX_INSPECTED_GROUP_COUNT);
  const leaderDetections = await inspectPhotos(inspectedGroups.map((group) => group.leader));
  const challengers = listChallengers(inspectedGroups, leaderDetections);
  const challengerDetections = await inspectPhotos(
    challengers.slice(0, MAX_DETECTION_COUNT - inspectedGroups.length),
  );

  const detections = new Map([...leaderDetections, ...challengerDetections]);
  return sortByDescending(
    groups.map((group) => selectWinner(group, detections)),
    ({ score }) => score,
  );
}
