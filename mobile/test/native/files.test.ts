// The file adapter, on expo-file-system's own in-memory module.
import { afterEach, expect, jest, test } from "@jest/globals";
import { Directory, File, Paths } from "expo-file-system";
import { files } from "../../native/files.adapter";
import { deleteScratchFiles } from "../../native/local-files";
import { writeTemporaryFile } from "../jobs/support/job-fixtures";

const importText = (text: string, path: string) => files.importFile(writeTemporaryFile(text), path);
const readText = (path: string) => new File(files.getUri(path)).text();

afterEach(async () => {
  jest.restoreAllMocks();
  await files.deletePath("projects");
});

test("imports into directories that do not exist yet", async () => {
  await importText("photo", "projects/a/photo.jpg");
  expect(await readText("projects/a/photo.jpg")).toBe("photo");
});

test("an import leaves its source in place", async () => {
  const sourceUri = writeTemporaryFile("photo");
  await files.importFile(sourceUri, "projects/a/photo.jpg");
  expect(new File(sourceUri).exists).toBe(true);
});

test("a failed import leaves the earlier file intact", async () => {
  await importText("earlier", "projects/a/photo.jpg");
  await expect(files.importFile("file:///missing.jpg", "projects/a/photo.jpg")).rejects.toThrow();
  expect(await readText("projects/a/photo.jpg")).toBe("earlier");
});

test("a stored path follows the documents directory when an update moves it", () => {
  jest.spyOn(Paths, "document", "get").mockReturnValue(new Directory("file:///new-container/Documents/"));
  expect(files.getUri("projects/a/photo.jpg")).toBe("file:///new-container/Documents/projects/a/photo.jpg");
});

test("overwrites bytes in place", async () => {
  await importText("abcdef", "projects/a/clip.mp4");
  await files.overwriteBytes("projects/a/clip.mp4", 2, Uint8Array.from([88, 89]));
  expect(await readText("projects/a/clip.mp4")).toBe("abXYef");
});

test("reads fewer bytes at the end of a file", async () => {
  await importText("abc", "projects/a/clip.mp4");
  expect([...(await files.readBytes("projects/a/clip.mp4", 2, 16))]).toEqual([99]);
});

test("the size of a missing file is an error, although the library reports 0", async () => {
  await expect(files.getByteCount("projects/a/missing.mp4")).rejects.toThrow("No file");
});

test.each(["projects/a/1.jpg", "projects/a"])("deletes %s, and tolerates a repeat", async (path) => {
  await importText("1", "projects/a/1.jpg");
  await files.deletePath(path);
  await files.deletePath(path);
  expect(await files.hasFile("projects/a/1.jpg")).toBe(false);
});

test("deleting scratch files removes what an interrupted launch left", () => {
  const uri = writeTemporaryFile("partial download");
  deleteScratchFiles();
  expect(new File(uri).exists).toBe(false);
});
