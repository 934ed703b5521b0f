// Requests and files that the API tests share.
import { createHash, randomBytes } from "node:crypto";
import type { BackupRequest } from "@kilosnap/core/api/backup";
import { REEL_LIMITS } from "@kilosnap/core/reels/limits";
import { ApiClientError, type ApiClient, type JobInput } from "../../../dev/backend/api-client";

/** A Free Edit job of the shortest possible scenes, the cheapest job to render. */
export function createJobInput(assetIds = ["clip"]): JobInput {
  const trims = { trimStartMs: 0, trimEndMs: REEL_LIMITS.minTrimDurationMs };
  return { kind: "free", clips: assetIds.map((assetId, order) => ({ assetId, order, ...trims })) };
}

/** Its asset ids are km1, km2 and so on. */
export function createKmSplitsInput(kmCount: number): JobInput {
  const { clips } = createJobInput(Array.from({ length: kmCount }, (_, index) => `km${index + 1}`));
  return {
    kind: "kmsplits",
    run: { startAt: "2027-01-03T07:00:00+09:00", distanceM: kmCount * 1000, durationS: kmCount * 330 },
    clips: clips.map((clip, index) => ({ ...clip, kmSlot: index + 1 })),
  };
}

export interface MediaFile {
  content: Buffer;
  sha256: string;
}

export function createMediaFile(sizeBytes = 1000): MediaFile {
  const content = randomBytes(sizeBytes);
  return { content, sha256: createHash("sha256").update(content).digest("hex") };
}

/** A higher `revision` gives a later `updatedAt`. */
export function createVersion(revision: number, files: MediaFile[] = []): BackupRequest {
  return {
    updatedAt: new Date(Date.UTC(2027, 0, 3, 7, revision)).toISOString(),
    document: { formatVersion: 1, revision },
    media: files.map((file) => file.sha256),
  };
}

/** Stores a version and uploads the files that the server asks for. */
export async function backUpProject(
  client: ApiClient,
  remoteId: string,
  revision: number,
  files: MediaFile[],
) {
  const missing = await client.putProject(remoteId, createVersion(revision, files));
  for (const { sha256, content } of files.filter((file) => missing.includes(file.sha256))) {
    await client.uploadProjectMedia(remoteId, sha256, content);
  }
}

export async function listRevisions(client: ApiClient): Promise<unknown[]> {
  return (await client.listProjects()).map((project) => project.document.revision);
}

/** Resolves to "ok", or to the refusal's status and code, such as "404 not_found". */
export async function getOutcome(request: Promise<unknown>): Promise<string> {
  try {
    await request;
    return "ok";
  } catch (error) {
    if (error instanceof ApiClientError) return `${error.status} ${error.code}`;
    throw error;
  }
}

/** Starts `count` requests at once. */
export function getOutcomes(
  count: number,
  startRequest: (index: number) => Promise<unknown>,
): Promise<string[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => getOutcome(startRequest(index))));
}

export function getWrongCode(code: string): string {
  return code === "000000" ? "000001" : "000000";
}
