// MEDIA_DIR runs out of space. Skipped where the system does not allow user namespaces.
import { rm, statfs, writeFile } from "node:fs/promises";
import path from "node:path";
import { beforeAll, describe, expect, it } from "vitest";
import { signIn, type ApiClient } from "../../dev/backend/api-client";
import { startTemporaryBackend, type TemporaryBackend } from "../../dev/backend/temporary-backend";
import { createTestDirectory } from "../../server/test/support/directory";
import { listFilesOf, WITHOUT_WORKER } from "../server/support/backend";
import {
  backUpProject,
  createJobInput,
  createMediaFile,
  getOutcome,
  listRevisions,
} from "../server/support/fixtures";
import { renderTestJob, submitTestJob, testClip } from "../server/support/test-clip";
import { canMountSmallDisk, mountSmallDisk } from "./support/small-disk";

const mountPoint = createTestDirectory();

describe.runIf(await canMountSmallDisk(mountPoint))("with a full disk", () => {
  let mediaDirectory: string;
  let backend: TemporaryBackend;
  let client: ApiClient;

  beforeAll(async () => {
    const disk = await mountSmallDisk(mountPoint);
    mediaDirectory = disk.directory;
    backend = await startTemporaryBackend({ settings: { ...WITHOUT_WORKER, MEDIA_DIR: mediaDirectory } });
    client = await signIn(backend);
    return async () => {
      await backend.stop();
      await disk.unmount();
    };
  });

  async function runWithFullDisk<Result>(action: () => Promise<Result>): Promise<Result> {
    const fillerPath = path.join(mediaDirectory, "filler");
    const { bavail, bsize } = await statfs(mediaDirectory);
    await writeFile(fillerPath, Buffer.alloc(bavail * bsize));
    return action().finally(() => rm(fillerPath));
  }

  it("refuses a clip with storage_full, and takes it once there is space", async () => {
    const jobId = await client.createJob(createJobInput());
    const uploadClip = () => getOutcome(client.uploadJobMedia(jobId, "clip", testClip));
    expect(await runWithFullDisk(uploadClip)).toBe("507 storage_full");
    expect(await uploadClip()).toBe("ok");
    await client.sendRequest("DELETE", `/jobs/${jobId}`);
  });

  it("refuses backup media with storage_full, and keeps the previous version", async () => {
    await backUpProject(client, "project", 1, [createMediaFile()]);
    const backUpNewVersion = () =>
      getOutcome(backUpProject(client, "project", 2, [createMediaFile(1_000_000)]));
    expect(await runWithFullDisk(backUpNewVersion)).toBe("507 storage_full");
    expect(await listRevisions(client)).toEqual([1]);
  });

  it("fails a render with storage_full, and renders again once there is space", async () => {
    const jobId = await submitTestJob(client);
    const status = await runWithFullDisk(async () => {
      await backend.startWorker();
      return client.waitForJob(jobId);
    });
    expect(status).toMatchObject({ state: "failed", errorCode: "storage_full", errorAssetId: null });
    expect((await renderTestJob(client)).state).toBe("done");
    expect(await listFilesOf({ mediaDirectory }, jobId)).toEqual([]);
  });
});
