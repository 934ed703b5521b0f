// What the app sends for best cuts, and how it reads the reply.
import { beforeEach, expect, jest, test } from "@jest/globals";
import type { Backend } from "../../src/services/adapters/backend.types";
import type { MediaAsset } from "../../src/services/adapters/library.types";
import { resolveSignInRequests, SignInCancelledError } from "../../src/services/auth/sign-in-gate.service";
import { findBestCuts } from "../../src/services/best-cuts/best-cuts.service";
import { encodeJpeg } from "../../src/services/image.service";
import { accountStore } from "../../src/store/auth.store";
import { ACCOUNT } from "./support/job-fixtures";

jest.mock("../../src/services/image.service", () => ({
  encodeJpeg: jest.fn(async (uri: string) => ({ uri: `${uri}.small.jpg` })),
}));

const requestBestCuts = jest.fn<Backend["findBestCuts"]>();
const getFileUri = jest.fn<(assetId: string) => Promise<string>>();
const deleteTemporaryFile = jest.fn();
const adapters = {
  backend: { findBestCuts: requestBestCuts },
  library: { getFileUri },
  files: { deleteTemporaryFile },
} as unknown as Parameters<typeof findBestCuts>[0];

const listSentUris = () => requestBestCuts.mock.lastCall?.[0].map((photo) => photo.jpegUri) ?? [];

function createPhotos(count: number): MediaAsset[] {
  const common = { previewUri: "", mediaType: "photo", width: 4032, height: 3024, durationMs: 0 } as const;
  return Array.from({ length: count }, (_, index) => ({
    ...common,
    id: `photo-${index}`,
    capturedAtMs: index * 1000,
  }));
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
  getFileUri.mockImplementation(async (assetId) => assetId);
  requestBestCuts.mockImplementation(async (photos) =>
    photos.map(({ assetId }, score) => ({ assetId, score, groupId: assetId })).reverse(),
  );
  await accountStore.saveValue(ACCOUNT);
});

test("gives the server's top five, in its order", async () => {
  const photos = createPhotos(8);
  expect(await findBestCuts(adapters, photos)).toEqual(photos.slice(3).reverse());
});

test("sends re-encoded small JPEGs, never the originals", async () => {
  await findBestCuts(adapters, createPhotos(1));
  expect(encodeJpeg).toHaveBeenCalledWith("photo-0", expect.objectContaining({ maxLongSide: 768 }));
  expect(listSentUris()).toEqual(["photo-0.small.jpg"]);
});

test("sends a spread of 200 from a longer run", async () => {
  await findBestCuts(adapters, createPhotos(399));
  expect(listSentUris()).toEqual(Array.from({ length: 200 }, (_, index) => `photo-${index * 2}.small.jpg`));
});

test("one unreadable photo does not fail the rest", async () => {
  getFileUri.mockRejectedValueOnce(new Error("Asset not found"));
  const suggestions = await findBestCuts(adapters, createPhotos(3));
  expect(suggestions.map((asset) => asset.id)).toEqual(["photo-2", "photo-1"]);
});

test("explains when no photo can be read", async () => {
  getFileUri.mockRejectedValue(new Error("Asset not found"));
  await expect(findBestCuts(adapters, createPhotos(2))).rejects.toMatchObject({
    userMessage: expect.stringContaining("couldn’t be opened"),
  });
});

test("deletes its temporary files when the request fails", async () => {
  requestBestCuts.mockRejectedValue(new Error("Connection reset"));
  await expect(findBestCuts(adapters, createPhotos(2))).rejects.toThrow("Connection reset");
  expect(deleteTemporaryFile.mock.calls.flat()).toEqual(["photo-0.small.jpg", "photo-1.small.jpg"]);
});

test("sends nothing after an abort", async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(findBestCuts(adapters, createPhotos(9), options)).rejects.toThrow("aborted");
  expect(requestBestCuts).not.toHaveBeenCalled();
});

test("sends nothing for a guest who closes sign-in", async () => {
  await accountStore.saveValue(null);
  const request = findBestCuts(adapters, createPhotos(2));
  resolveSignInRequests();
  await expect(request).rejects.toBeInstanceOf(SignInCancelledError);
  expect(requestBestCuts).not.toHaveBeenCalled();
});
