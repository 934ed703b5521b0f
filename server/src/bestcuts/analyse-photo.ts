// The cheap analysis that every uploaded photo gets.
import { BEST_CUTS_LIMITS, type BestCutsPhoto } from "@kilosnap/core/api/best-cuts";
import { decodePhoto } from "./decode-photo";
import { createFingerprint, type Fingerprint } from "./fingerprint";
import { measurePhoto, type PhotoStatistics } from "./photo-statistics";

export interface UploadedPhoto extends BestCutsPhoto {
  jpeg: Buffer;
}

export interface AnalysedPhoto extends UploadedPhoto {
  takenAtMs: number;
  statistics: PhotoStatistics;
  fingerprint: Fingerprint;
}

/** Resolves to `undefined` for an unreadable photo. */
export async function analysePhoto(photo: UploadedPhoto): Promise<AnalysedPhoto | undefined> {
  const image = await decodePhoto(photo.jpeg, BEST_CUTS_LIMITS.uploadLongSide);
  if (!image) return undefined;
  const statistics = measurePhoto(image);
  return {
    ...photo,
    takenAtMs: Date.parse(photo.takenAt),
    statistics,
    fingerprint: createFingerprint(statistics),
  };
}
