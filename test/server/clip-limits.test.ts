// A clip past its duration or pixel limit fails its job on a real server that has no worker.
import sharp from "sharp";
import { beforeEach, expect, it, onTestFinished } from "vitest";
import { signIn, type ApiClient } from "../../dev/backend/api-client";
import type { ClipOptions } from "../../server/test/support/clips";
import { listFilesOf, startSharedBackend, waitUntil, WITHOUT_WORKER } from "./support/backend";
import { createJobInput } from "./support/fixtures";
import { generateClip, testClip } from "./support/test-clip";

const OVERSIZED_FRAME = { width: 4096, height: 3088 };

const backend = await startSharedBackend(WITHOUT_WORKER);

let client: ApiClient;
beforeEach(async () => {
  client = await signIn(backend);
});

it.each<[string, ClipOptions, string]>([
  ["over 60 s", { durationMs: 62_000 }, "clip_too_long"],
  ["over the pixel limit", { size: OVERSIZED_FRAME }, "clip_too_large"],
])("names a clip %s and leaves no files", async (_name, clipOptions, errorCode) => {
  const jobId = await client.submitJob(createJobInput(["good", "bad", "missing"]), {
    good: testClip,
    bad: await generateClip(clipOptions),
  });
  expect(await client.waitForJob(jobId)).toMatchObject({ state: "failed", errorCode, errorAssetId: "bad" });
  await waitUntil(async () => expect(await listFilesOf(backend, jobId)).toEqual([]));
});

it("names a photo over the pixel limit", async () => {
  const image = sharp({ create: { ...OVERSIZED_FRAME, channels: 3, background: "grey" } });
  const jobId = await client.submitJob(
    { kind: "autoedit", clips: [{ assetId: "photo", order: 0, mediaType: "photo" }] },
    { photo: await image.jpeg().toBuffer() },
  );
  expect(await client.waitForJob(jobId)).toMatchObject({
    errorCode: "clip_too_large",
    errorAssetId: "photo",
  });
});

it("keeps a clip of exactly 60 s for a worker that starts later", async () => {
  const jobId = await client.submitJob(createJobInput(), {
    clip: await generateClip({ durationMs: 60_000 }),
  });
  const worker = await backend.startWorker();
  onTestFinished(async () => {
    await worker.stop();
  });
  expect((await client.waitForJob(jobId)).state).toBe("done");
});
