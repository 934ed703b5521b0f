// How jobs end on the real server, and what each ending leaves behind.
import { beforeEach, describe, expect, it } from "vitest";
import { signIn, type ApiClient } from "../../dev/backend/api-client";
import { dumpRows, listFilesOf, setJobAge, startSharedBackend, waitUntil } from "./support/backend";
import { createFfmpegShim, waitForExit } from "./support/ffmpeg-shim";
import { createJobInput, getOutcome } from "./support/fixtures";
import { generateClip, renderTestJob, submitTestJob, testClip } from "./support/test-clip";

const ffmpeg = await createFfmpegShim();
const backend = await startSharedBackend(ffmpeg.settings);

let client: ApiClient;
beforeEach(async () => {
  client = await signIn(backend);
});

function waitForFiles(jobId: string, expectedFiles: string[]): Promise<void> {
  return waitUntil(async () => expect(await listFilesOf(backend, jobId)).toEqual(expectedFiles));
}

it("renders a clip while the job's other clips are still missing", async () => {
  const jobId = await client.submitJob(createJobInput(["a", "b"]), { a: testClip });
  await waitUntil(async () =>
    expect(await client.getJob(jobId)).toMatchObject({ state: "uploading", progress: 47 }),
  );
});

describe("a finished job", () => {
  it("leaves only its result", async () => {
    const { id } = await renderTestJob(client);
    await waitForFiles(id, [`results/${id}.mp4`]);
  });

  it("leaves none of the run's figures in the database", async () => {
    const run = { startAt: "2027-01-03T07:00:00+09:00", distanceM: 5000, durationS: 1500 };
    await client.waitForJob(await client.submitJob({ ...createJobInput(), run }, { clip: testClip }));
    expect((await dumpRows(backend)).join()).not.toContain("distanceM");
  });

  it("loses its result when the app deletes it", async () => {
    const { id } = await renderTestJob(client);
    await client.sendRequest("DELETE", `/jobs/${id}/result`);
    expect(await listFilesOf(backend, id)).toEqual([]);
  });

  it("keeps its result past the 30-minute expiry, and loses it after 7 days", async () => {
    const [recentJob, oldJob] = await Promise.all([renderTestJob(client), renderTestJob(client)]);
    await setJobAge(backend, recentJob.id, "167 hours");
    await setJobAge(backend, oldJob.id, "168 hours");
    await waitForFiles(oldJob.id, []);
    expect(await getOutcome(client.getJob(oldJob.id))).toBe("404 not_found");
    expect(await client.getJob(recentJob.id)).toEqual(recentJob);
  });
});

describe("a job with a bad clip", () => {
  it.each<[string, () => Promise<Buffer>, string]>([
    ["a text file", async () => Buffer.from("not a video"), "clip_unreadable"],
    ["an empty file", async () => Buffer.alloc(0), "clip_unreadable"],
    ["a truncated file", async () => testClip.subarray(0, testClip.length / 2), "clip_unreadable"],
    ["a clip over 60 s", () => generateClip({ durationMs: 62_000 }), "clip_too_long"],
    [
      "a clip over the pixel limit",
      () => generateClip({ size: { width: 4096, height: 3088 } }),
      "clip_too_large",
    ],
  ])("names %s and leaves no files", async (_name, createFile, errorCode) => {
    const jobId = await client.submitJob(createJobInput(["good", "bad"]), {
      good: testClip,
      bad: await createFile(),
    });
    expect(await client.waitForJob(jobId)).toMatchObject({ state: "failed", errorCode, errorAssetId: "bad" });
    await waitForFiles(jobId, []);
  });

  it("accepts and discards the uploads that follow", async () => {
    const jobId = await client.submitJob(createJobInput(["bad", "good"]), { bad: Buffer.alloc(10) });
    await client.waitForJob(jobId);
    expect(await getOutcome(client.uploadJobMedia(jobId, "good", testClip))).toBe("ok");
    await waitForFiles(jobId, []);
  });
});

it("fails untrimmed clips that add up to over 90 s, blaming no single clip", async () => {
  const longClip = await generateClip({ durationMs: 50_000 });
  const clips = ["a", "b"].map((assetId, order) => ({ assetId, order }));
  const jobId = await client.submitJob({ kind: "free", clips }, { a: longClip, b: longClip });
  expect(await client.waitForJob(jobId)).toMatchObject({ errorCode: "reel_too_long", errorAssetId: null });
});

it("stops ffmpeg and leaves no files when a job is cancelled in mid-render", async () => {
  const { jobId, ffmpegProcessIds } = await ffmpeg.startHungJob(() => submitTestJob(client));
  await client.sendRequest("DELETE", `/jobs/${jobId}`);
  expect(await listFilesOf(backend, jobId)).toEqual([]);
  await waitForExit(ffmpegProcessIds);
});

it("expires a job after 30 minutes without a result, and leaves no files", async () => {
  const recentJobId = await client.createJob(createJobInput());
  const overdueJobId = await client.submitJob(createJobInput(["a", "b"]), { a: testClip });
  await setJobAge(backend, recentJobId, "25 minutes");
  await setJobAge(backend, overdueJobId, "30 minutes");
  expect((await client.waitForJob(overdueJobId)).state).toBe("expired");
  expect((await client.getJob(recentJobId)).state).toBe("uploading");
  await waitForFiles(overdueJobId, []);
});
