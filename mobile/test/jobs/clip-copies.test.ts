// Copying clips into their project.
import { beforeEach, expect, jest, test } from "@jest/globals";
import { Directory, Paths } from "expo-file-system";
import { REEL_LIMITS } from "@kilosnap/core/reels/limits";
import { createClipFromFile, ensureClipCopies, getClipUri } from "../../src/services/clips/clip.service";
import { saveProject } from "../../src/services/project.service";
import { getReelProject, projectStore } from "../../src/store/projects.store";
import type { Clip } from "../../src/store/reel-edit.types";
import { createJobFixture, writeTemporaryFile, type JobFixture } from "./support/job-fixtures";

const PICKED_FILE = {
  uri: "file:///picked.mov",
  mediaType: "video",
  width: 1080,
  height: 1920,
  capturedAtMs: null,
  durationMs: 4000,
} as const;

let fixture: JobFixture;
beforeEach(async () => {
  fixture = await createJobFixture();
});

const copyClips = (options = {}) => ensureClipCopies(fixture.adapters, fixture.project.id, options);
const getClips = () => getReelProject(fixture.project.id)?.edit.clips ?? [];

function listProjectFiles(): string[] {
  const directory = new Directory(Paths.document, "projects", fixture.project.id);
  return directory.exists ? directory.list().map((file) => file.name) : [];
}
const saveClips = (clips: Clip[]) =>
  saveProject({ ...fixture.project, edit: { ...fixture.project.edit, clips } });

function runDuringFirstCompression(action: () => unknown): void {
  fixture.videoProcessor.compressVideo.mockImplementationOnce(async () => {
    await action();
    return writeTemporaryFile();
  });
}

test("concurrent calls compress each clip once", async () => {
  await Promise.all([copyClips(), copyClips()]);
  expect(fixture.videoProcessor.compressVideo).toHaveBeenCalledTimes(3);
});

test("a caller hears the progress of a copy that another caller started", async () => {
  fixture.videoProcessor.compressVideo.mockImplementationOnce(async (_uri, options) => {
    options.onProgress?.(0.75);
    return writeTemporaryFile();
  });
  const onProgress = jest.fn();
  await Promise.all([copyClips(), copyClips({ onProgress })]);
  expect(onProgress.mock.calls.flat()).toEqual([0.25, 1 / 3, 2 / 3, 1]);
});

test("a copied clip no longer needs the library", async () => {
  await copyClips();
  fixture.library.getFileUri.mockRejectedValue(new Error("Asset not found"));
  const [clip] = getClips();
  expect(await getClipUri(fixture.adapters, fixture.project.id, clip)).toContain(clip.fileName);
});

test("a trim that is made during compression is kept", async () => {
  const trim = { startMs: 1000, endMs: 2000 };
  runDuringFirstCompression(() => saveClips(getClips().map((clip) => ({ ...clip, trim }))));
  await copyClips();
  expect(getClips()[0]).toMatchObject({ trim, fileName: expect.any(String) });
});

test("the copy of a clip that is removed during compression is deleted", async () => {
  runDuringFirstCompression(() => saveClips(getClips().slice(1)));
  await copyClips();
  expect(listProjectFiles()).toHaveLength(2);
});

test("a project that is deleted during compression stays deleted", async () => {
  runDuringFirstCompression(() => projectStore.deleteRecord(fixture.project.id));
  await copyClips();
  expect([getReelProject(fixture.project.id), listProjectFiles()]).toEqual([undefined, []]);
});

test("an abort stops before the next clip", async () => {
  const controller = new AbortController();
  runDuringFirstCompression(() => controller.abort());
  await expect(copyClips({ signal: controller.signal })).rejects.toThrow("aborted");
  expect(fixture.videoProcessor.compressVideo).toHaveBeenCalledTimes(1);
});

test("a video that the library cannot supply fails by name, and a retry continues from it", async () => {
  fixture.library.getFileUri
    .mockResolvedValueOnce("file:///1.mov")
    .mockRejectedValueOnce(new Error("iCloud"));
  await expect(copyClips()).rejects.toMatchObject({
    userMessage: expect.stringMatching(/^The clip for km 2 /),
  });
  await copyClips();
  expect(fixture.videoProcessor.compressVideo).toHaveBeenCalledTimes(3);
});

test("a copy whose metadata cannot be blanked is deleted", async () => {
  fixture.videoProcessor.compressVideo.mockResolvedValueOnce(writeTemporaryFile("not a video"));
  await expect(copyClips()).rejects.toMatchObject({ code: "clip_unreadable" });
  expect(listProjectFiles()).toEqual([]);
});

test("a copy over 200 MB is refused", async () => {
  jest.spyOn(fixture.files, "getByteCount").mockResolvedValue(REEL_LIMITS.maxClipBytes + 1);
  await expect(copyClips()).rejects.toMatchObject({ userMessage: expect.stringContaining("200 MB") });
});

test("a full phone is named as the cause", async () => {
  jest.spyOn(fixture.files, "importFile").mockRejectedValue(new Error("ENOSPC"));
  await expect(copyClips()).rejects.toMatchObject({
    userMessage: expect.stringContaining("Free up some space"),
  });
});

test("a clip over 60 s is refused before compression", async () => {
  const creation = createClipFromFile(fixture.adapters, fixture.project.id, {
    ...PICKED_FILE,
    durationMs: 61_000,
  });
  await expect(creation).rejects.toMatchObject({ userMessage: expect.stringContaining("60 seconds") });
  expect(fixture.videoProcessor.compressVideo).not.toHaveBeenCalled();
});

test("a picked file is copied at once", async () => {
  const clip = await createClipFromFile(fixture.adapters, fixture.project.id, PICKED_FILE);
  expect(listProjectFiles()).toEqual([clip.fileName]);
});
