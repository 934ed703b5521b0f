// Best cuts without looking at the pictures: bursts are grouped by time, and the largest file wins.
import multipart from "@fastify/multipart";
import type { Suggestion } from "@kilosnap/core/api/best-cuts";
import { readUploads } from "@kilosnap/server/bestcuts/read-uploads";
import type { ApiServices } from "@kilosnap/server/http/api";

const MAX_BURST_GAP_MS = 3000;

interface PhotoSummary {
  assetId: string;
  takenAtMs: number;
  sizeBytes: number;
}

function suggestPhotos(photos: PhotoSummary[]): Suggestion[] {
  const bursts: PhotoSummary[][] = [];
  let previousTimeMs = -Infinity;
  for (const photo of photos.toSorted((first, second) => first.takenAtMs - second.takenAtMs)) {
    if (photo.takenAtMs - previousTimeMs > MAX_BURST_GAP_MS) bursts.push([]);
    bursts.at(-1)?.push(photo);
    previousTimeMs = photo.takenAtMs;
  }

  const largestBytes = Math.max(1, ...photos.map((photo) => photo.sizeBytes));
  const suggestions = bursts.map((burst, index) => {
    const winner = burst.reduce((best, photo) => (photo.sizeBytes > best.sizeBytes ? photo : best));
    return { assetId: winner.assetId, score: winner.sizeBytes / largestBytes, groupId: `group-${index + 1}` };
  });
  return suggestions.sort((first, second) => second.score - first.score);
}

export const fakeBestCutsRoutes: ApiServices["bestCutsRoutes"] = async (api) => {
  await api.register(multipart);
  api.post("/bestcuts", async (request) => {
    const photos: PhotoSummary[] = [];
    for await (const { assetId, takenAt, jpeg } of readUploads(request)) {
      photos.push({ assetId, takenAtMs: Date.parse(takenAt), sizeBytes: jpeg.length });
    }
    return suggestPhotos(photos);
  });
};
