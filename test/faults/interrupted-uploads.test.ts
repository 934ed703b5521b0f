// Uploads that stop half-way.
import { beforeEach, expect, it } from "vitest";
import { signIn, type ApiClient } from "../../dev/backend/api-client";
import { listMediaFiles, startSharedBackend, waitUntil, WITHOUT_WORKER } from "../server/support/backend";
import {
  backUpProject,
  createJobInput,
  createMediaFile,
  createVersion,
  listRevisions,
} from "../server/support/fixtures";
import { getClipRoute, startManualUpload } from "../server/support/manual-upload";

const FILE_BYTES = 200_000;
const backend = await startSharedBackend({ ...WITHOUT_WORKER, CONNECTION_IDLE_SECONDS: "15" });

let client: ApiClient;
beforeEach(async () => {
  client = await signIn(backend);
});

function waitForPartialFileCount(expectedCount: number): Promise<void> {
  return waitUntil(async () => {
    const filePaths = await listMediaFiles(backend);
    expect(filePaths.filter((filePath) => filePath.endsWith(".partial"))).toHaveLength(expectedCount);
  });
}

async function sendFirstHalf(route: string) {
  const upload = startManualUpload(client, route, FILE_BYTES);
  await upload.writeZeros(FILE_BYTES / 2);
  await waitForPartialFileCount(1);
  return upload;
}

it("discards a clip whose connection is cut, and takes it again", async () => {
  const jobId = await client.createJob(createJobInput());
  (await sendFirstHalf(getClipRoute(jobId))).cutConnection();
  await waitForPartialFileCount(0);
  expect(await client.getJob(jobId)).toMatchObject({ state: "uploading", missing: ["clip"] });

  await client.uploadJobMedia(jobId, "clip", Buffer.alloc(FILE_BYTES));
  expect(await client.getJob(jobId)).toMatchObject({ state: "queued", missing: [] });
});

it("closes an upload that has gone silent, and discards it", async () => {
  const jobId = await client.createJob(createJobInput());
  await (
    await sendFirstHalf(getClipRoute(jobId))
  ).closed;
  await waitForPartialFileCount(0);
  expect((await client.getJob(jobId)).missing).toEqual(["clip"]);
});

it("takes a retry while the first upload still hangs", async () => {
  const jobId = await client.createJob(createJobInput());
  const hangingUpload = await sendFirstHalf(getClipRoute(jobId));
  await client.uploadJobMedia(jobId, "clip", Buffer.alloc(FILE_BYTES));
  hangingUpload.cutConnection();
  await waitForPartialFileCount(0);
  expect(await listMediaFiles(backend)).toContain(`jobs/${jobId}/input-0`);
});

it("keeps the previous backup when a connection is cut, and completes on a retry", async () => {
  const reel = createMediaFile(FILE_BYTES);
  await backUpProject(client, "project", 1, [createMediaFile()]);
  await client.putProject("project", createVersion(2, [reel]));
  (await sendFirstHalf(`/projects/project/media/${reel.sha256}`)).cutConnection();
  await waitForPartialFileCount(0);
  expect(await listRevisions(client)).toEqual([1]);

  await backUpProject(client, "project", 2, [reel]);
  expect(await listRevisions(client)).toEqual([2]);
});
