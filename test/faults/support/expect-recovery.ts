// What must hold after any fault that strikes in mid-render.
import { expect } from "vitest";
import type { ApiClient } from "../../../dev/backend/api-client";
import type { TemporaryBackend } from "../../../dev/backend/temporary-backend";
import { listFilesOf, waitUntil } from "../../server/support/backend";
import { waitForExit, type HungJob } from "../../server/support/ffmpeg-shim";

/** The job is done, only its result is left in MEDIA_DIR, and the interrupted ffmpeg is gone. */
export async function expectRecovery(
  backend: TemporaryBackend,
  client: ApiClient,
  job: HungJob,
): Promise<void> {
  expect(await client.waitForJob(job.jobId)).toMatchObject({ state: "done" });
  await waitUntil(async () =>
    expect(await listFilesOf(backend, job.jobId)).toEqual([`results/${job.jobId}.mp4`]),
  );
  await waitForExit(job.ffmpegProcessIds);
}
