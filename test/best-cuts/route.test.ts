// POST /bestcuts on the real server.
import { readdir } from "node:fs/promises";
import { BEST_CUTS_LIMITS } from "@kilosnap/core/api/best-cuts";
import { UPLOAD_LIMITS } from "@kilosnap/server/bestcuts/limits";
import sharp from "sharp";
import { afterAll, expect, test } from "vitest";
import { sendRequest, signIn } from "../../dev/backend/api-client";
import { startTemporaryBackend } from "../../dev/backend/temporary-backend";
import { createShot, drawParkPicture } from "../../dev/samples/burst-photos";

const backend = await startTemporaryBackend({ settings: { WORKER_CONCURRENCY: "0" } });
afterAll(() => backend.stop());
const client = await signIn(backend);
const picture = drawParkPicture({ seed: 1 });

function createPhoto(assetId: string, source: Uint8Array, takenAtMs = 0) {
  return { assetId, takenAt: new Date(takenAtMs).toISOString(), source };
}

function createForm(photosField: string | undefined, fileCount: number): FormData {
  const form = new FormData();
  if (photosField !== undefined) form.append("photos", photosField);
  for (let index = 0; index < fileCount; index++)
    form.append("file", new Blob([new Uint8Array(picture)]), "a.jpg");
  return form;
}

test("acceptance 5: 10 burst photos and 3 distinct ones give 4 suggestions, one per group", async () => {
  const burst = await Promise.all(
    Array.from({ length: 10 }, async (_, index) => {
      const view = { x: 0.005 * index, y: 0, width: 0.9, height: 0.9 };
      const shot = await createShot(picture, { view, defocusSigma: index === 6 ? undefined : 1.5 });
      return createPhoto(`burst-${index}`, shot, 400 * index);
    }),
  );
  const distinct = [2, 3, 4].map((seed) =>
    createPhoto(`distinct-${seed}`, drawParkPicture({ seed }), 60_000 * seed),
  );

  const suggestions = await client.findBestCuts([...distinct, ...burst]);

  expect(suggestions.map(({ assetId }) => assetId).toSorted()).toEqual([
    "burst-6",
    "distinct-2",
    "distinct-3",
    "distinct-4",
  ]);
  expect(new Set(suggestions.map(({ groupId }) => groupId)).size).toBe(4);
});

test("acceptance 6: a 21:9 photo is eligible", async () => {
  const widePicture = drawParkPicture({ seed: 1, size: { width: 840, height: 360 } });

  expect(await client.findBestCuts([createPhoto("wide", widePicture)])).toMatchObject([{ assetId: "wide" }]);
});

test("unreadable photos do not fail the rest", async () => {
  const suggestions = await client.findBestCuts([
    createPhoto("text", Buffer.from("not a photo")),
    createPhoto("empty", Buffer.alloc(0), 10_000),
    createPhoto("truncated", picture.subarray(0, picture.length / 2), 20_000),
    createPhoto("intact", picture, 30_000),
  ]);

  expect(suggestions).toMatchObject([{ assetId: "intact" }]);
});

test("no photo is stored", async () => {
  await client.findBestCuts([createPhoto("a", picture)]);

  const entries = await readdir(backend.mediaDirectory, { recursive: true, withFileTypes: true });
  expect(entries.filter((entry) => entry.isFile())).toEqual([]);
});

test("a guest is refused", async () => {
  const reply = sendRequest(backend.url, "POST", "/bestcuts", { body: createForm("[]", 0) });

  await expect(reply).rejects.toMatchObject({ status: 401 });
});

test("more photos than the limit are refused", async () => {
  const photos = Array.from({ length: BEST_CUTS_LIMITS.maxPhotoCount + 1 }, (_, index) =>
    createPhoto(String(index), Buffer.alloc(1)),
  );

  await expect(client.findBestCuts(photos)).rejects.toMatchObject({ status: 400, code: "invalid_request" });
});

test("a photo with too many bytes is refused", async () => {
  const photo = createPhoto("a", Buffer.alloc(UPLOAD_LIMITS.maxPhotoBytes + 1));

  await expect(client.findBestCuts([photo])).rejects.toThrow(
    "413 file_too_large: Photo a is larger than 8 MB.",
  );
});

test("a photo with too many pixels is refused", async () => {
  const jpeg = await sharp({ create: { width: 4097, height: 3072, channels: 3, background: "grey" } })
    .jpeg()
    .toBuffer();

  await expect(client.findBestCuts([createPhoto("a", jpeg)])).rejects.toThrow(
    "413 file_too_large: A 4097x3072 photo",
  );
});

test("a request with too many bytes is refused", async () => {
  const source = Buffer.alloc(UPLOAD_LIMITS.maxPhotoBytes);
  const photos = Array.from({ length: UPLOAD_LIMITS.maxTotalBytes / source.length + 1 }, (_, index) =>
    createPhoto(String(index), source),
  );

  await expect(client.findBestCuts(photos)).rejects.toThrow(
    "413 file_too_large: The request is larger than 80 MB.",
  );
});

const ONE_PHOTO = JSON.stringify([{ assetId: "a", takenAt: "2027-01-03T07:00:00Z" }]);

test.each([
  ["no photos field", { body: createForm(undefined, 1) }],
  ["a photos field that is not JSON", { body: createForm("[{", 1) }],
  ["fewer files than photos", { body: createForm(ONE_PHOTO, 0) }],
  ["more files than photos", { body: createForm(ONE_PHOTO, 2) }],
  ["a JSON body", { json: { photos: [] } }],
])("a request with %s is invalid", async (_description, options) => {
  await expect(client.sendRequest("POST", "/bestcuts", options)).rejects.toMatchObject({
    status: 400,
    code: "invalid_request",
  });
});
