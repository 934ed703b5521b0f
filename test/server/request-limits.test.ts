// Limits on bytes and rates, and the API's memory while large files arrive.
import { readFile } from "node:fs/promises";
import { MAX_BACKUP_FILE_BYTES } from "@kilosnap/core/api/backup";
import { REEL_LIMITS } from "@kilosnap/core/reels/limits";
import { beforeEach, expect, it } from "vitest";
import { createTestEmail, sendRequest, signIn, type ApiClient } from "../../dev/backend/api-client";
import { listFilesOf, startSharedBackend, WITHOUT_WORKER } from "./support/backend";
import { createJobInput, createMediaFile, createVersion, getOutcome, getOutcomes } from "./support/fixtures";
import { getClipRoute, startManualUpload } from "./support/manual-upload";

const SIGN_IN_LIMIT = 15;
const JOB_LIMIT = 3;
const backend = await startSharedBackend({
  ...WITHOUT_WORKER,
  TRUSTED_PROXIES: "loopback",
  SIGN_IN_REQUESTS_PER_HOUR: String(SIGN_IN_LIMIT),
  JOBS_PER_HOUR: String(JOB_LIMIT),
  BEST_CUTS_PER_HOUR: "1",
});

let client: ApiClient;
beforeEach(async () => {
  client = await signIn(backend);
});

async function readMemoryBytes(field: "VmRSS" | "VmHWM"): Promise<number> {
  const status = await readFile(`/proc/${backend.processId}/status`, "utf8");
  return Number(new RegExp(`${field}:\\s+(\\d+) kB`).exec(status)?.[1]) * 1024;
}

it.runIf(process.platform === "linux")(
  "grows by under 100 MB during ten 200 MB uploads at once",
  async ({ annotate }) => {
    const assetIds = Array.from({ length: 10 }, (_, index) => `clip-${index}`);
    const jobId = await client.createJob(createJobInput(assetIds));
    const residentBytesBefore = await readMemoryBytes("VmRSS");

    const uploadLargestClip = async (assetId: string) => {
      const upload = startManualUpload(client, getClipRoute(jobId, assetId), REEL_LIMITS.maxClipBytes);
      await upload.writeZeros(REEL_LIMITS.maxClipBytes - 1);
      upload.endBody(Buffer.alloc(1));
      await upload.waitForReply();
    };
    await Promise.all(assetIds.map(uploadLargestClip));
    const growthMegabytes = ((await readMemoryBytes("VmHWM")) - residentBytesBefore) / 1e6;
    await annotate(`Peak growth: ${growthMegabytes.toFixed(0)} MB`);

    expect(await listFilesOf(backend, jobId)).toHaveLength(assetIds.length);
    await client.sendRequest("DELETE", `/jobs/${jobId}`);
    expect(growthMegabytes).toBeLessThan(100);
  },
);

it("refuses a clip by its declared size, before any of its body is sent", async () => {
  const route = getClipRoute(await client.createJob(createJobInput()));
  const upload = startManualUpload(client, route, REEL_LIMITS.maxClipBytes + 1);
  expect(await getOutcome(upload.waitForReply())).toBe("413 file_too_large");
});

it("refuses a chunked clip at the first byte past the limit, and keeps none of it", async () => {
  const jobId = await client.createJob(createJobInput());
  const upload = startManualUpload(client, getClipRoute(jobId));
  await upload.writeZeros(REEL_LIMITS.maxClipBytes);
  upload.endBody(Buffer.alloc(1));
  expect(await getOutcome(upload.waitForReply())).toBe("413 file_too_large");
  expect(await listFilesOf(backend, jobId)).toEqual([]);
});

it("refuses a backup file by its declared size", async () => {
  const route = `/projects/project/media/${createMediaFile().sha256}`;
  const upload = startManualUpload(client, route, MAX_BACKUP_FILE_BYTES + 1);
  expect(await getOutcome(upload.waitForReply())).toBe("413 file_too_large");
});

it("refuses a JSON body over 1 MB", async () => {
  const version = { ...createVersion(1), document: { title: "x".repeat(1024 ** 2) } };
  expect(await getOutcome(client.putProject("project", version))).toBe("413 file_too_large");
});

it.each(["/auth/code", "/auth/verify"])("limits %s per client, across addresses", async (route) => {
  const sendFrom = (clientAddress: string) =>
    sendRequest(backend.url, "POST", route, {
      json: { email: createTestEmail(), code: "000000" },
      headers: { "x-forwarded-for": clientAddress },
    });
  expect(await getOutcomes(SIGN_IN_LIMIT, () => sendFrom("192.0.2.1"))).not.toContain("429 rate_limited");
  expect(await getOutcome(sendFrom("192.0.2.1"))).toBe("429 rate_limited");
  expect(await getOutcome(sendFrom("192.0.2.2"))).not.toBe("429 rate_limited");
});

it("limits the rate of new jobs per user", async () => {
  const otherUser = await signIn(backend);
  await getOutcomes(JOB_LIMIT, () => client.createJob(createJobInput()));
  expect(await getOutcome(client.createJob(createJobInput()))).toBe("429 rate_limited");
  expect(await getOutcome(otherUser.createJob(createJobInput()))).toBe("ok");
});

it("limits the rate of best cuts requests per user", async () => {
  expect(await getOutcome(client.findBestCuts([]))).toBe("400 invalid_request");
  expect(await getOutcome(client.findBestCuts([]))).toBe("429 rate_limited");
});
