// Backups on the real server: the quota, and the files in MEDIA_DIR.
import { beforeEach, expect, it } from "vitest";
import { signIn, type ApiClient } from "../../dev/backend/api-client";
import { runQuery } from "../../dev/backend/postgres";
import { listFilesOf, startSharedBackend, waitUntil, WITHOUT_WORKER } from "./support/backend";
import {
  backUpProject,
  createMediaFile,
  createVersion,
  getOutcome,
  getOutcomes,
  listRevisions,
} from "./support/fixtures";

const QUOTA_BYTES = 10_000;
const backend = await startSharedBackend({ ...WITHOUT_WORKER, BACKUP_QUOTA_BYTES: String(QUOTA_BYTES) });

let client: ApiClient;
beforeEach(async () => {
  client = await signIn(backend);
});

async function countStoredFiles(): Promise<number> {
  return (await listFilesOf(backend, client.session.userId)).length;
}

function backUpFileOfSize(remoteId: string, sizeBytes: number): Promise<void> {
  return backUpProject(client, remoteId, 1, [createMediaFile(sizeBytes)]);
}

it("stores a file once, however many projects list it", async () => {
  const photo = createMediaFile();
  const outcomes = await getOutcomes(3, (index) => backUpProject(client, `project-${index}`, 1, [photo]));
  expect(outcomes).toEqual(["ok", "ok", "ok"]);
  expect(await countStoredFiles()).toBe(1);
});

it("removes the files of a replaced version", async () => {
  await backUpProject(client, "project", 1, [createMediaFile(), createMediaFile()]);
  await backUpProject(client, "project", 2, [createMediaFile()]);
  expect(await countStoredFiles()).toBe(1);
});

it("removes every file when all backups are deleted", async () => {
  await backUpFileOfSize("project", 100);
  await client.sendRequest("DELETE", "/projects");
  expect(await countStoredFiles()).toBe(0);
});

it("refuses the first byte past the quota", async () => {
  await backUpFileOfSize("first", QUOTA_BYTES);
  expect(await getOutcome(backUpFileOfSize("second", 1))).toBe("413 quota_exceeded");
});

it("holds the quota when uploads arrive at once", async () => {
  await getOutcomes(4, (index) => backUpFileOfSize(`project-${index}`, QUOTA_BYTES / 2));
  expect(await countStoredFiles()).toBe(2);
});

it("accepts an edit without new media when the quota is used up", async () => {
  const photo = createMediaFile(QUOTA_BYTES);
  await backUpProject(client, "project", 1, [photo]);
  await backUpProject(client, "project", 2, [photo]);
  expect(await listRevisions(client)).toEqual([2]);
});

it("frees the quota of a deleted project", async () => {
  await backUpFileOfSize("first", QUOTA_BYTES);
  await client.sendRequest("DELETE", "/projects/first");
  expect(await getOutcome(backUpFileOfSize("second", QUOTA_BYTES))).toBe("ok");
});

it("discards a version left incomplete for a week, and keeps the complete one", async () => {
  const uploadedFile = createMediaFile();
  await backUpFileOfSize("project", 100);
  await client.putProject("project", createVersion(2, [uploadedFile, createMediaFile()]));
  await client.uploadProjectMedia("project", uploadedFile.sha256, uploadedFile.content);

  await runQuery(backend.databaseUrl, "update backup_versions set created_at = now() - interval '8 days'");
  await waitUntil(async () => expect(await countStoredFiles()).toBe(1));
  expect(await listRevisions(client)).toEqual([1]);
});
