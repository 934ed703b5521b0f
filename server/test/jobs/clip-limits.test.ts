// The API's check of an uploaded clip: what the header yields, and that only the probe refuses.
import { readFile, writeFile } from "node:fs/promises";
import { readClipHeader } from "@kilosnap/server/jobs/clip-header";
import { findLimitViolation } from "@kilosnap/server/jobs/clip-limits";
import { afterEach, describe, expect, test, vi } from "vitest";
import { CLIP_SIZE, convertClip, writeClip } from "../support/clips";
import { createTestDirectory } from "../support/directory";

const BOX_HEADER_BYTES = 8;

const directory = createTestDirectory();
const validPath = await writeClip(directory, { audioSource: "sine=440" });
const longPath = await writeClip(directory, { durationMs: 62_000, framesPerSecond: 1 });

/** Writes a copy of the valid clip whose `moov` box, the last in the file, is replaced. */
async function replaceMovieBox(getReplacement: (movieBox: Buffer) => Buffer[]): Promise<string> {
  const copyPath = await convertClip(validPath, ["-c", "copy"]);
  const bytes = await readFile(copyPath);
  const offset = bytes.lastIndexOf("moov") - 4;
  await writeFile(copyPath, [bytes.subarray(0, offset), ...getReplacement(bytes.subarray(offset))]);
  return copyPath;
}

function createBox(type: string, content = Buffer.alloc(0)): Buffer {
  const header = Buffer.alloc(BOX_HEADER_BYTES);
  header.writeUInt32BE(BOX_HEADER_BYTES + content.length);
  header.write(type, 4);
  return Buffer.concat([header, content]);
}

afterEach(() => vi.unstubAllEnvs());

describe("readClipHeader", () => {
  test.each(["mp4", "mov"])("reads the size and duration from %s", async (extension) => {
    const clipPath = await convertClip(validPath, ["-c", "copy"], extension);
    expect(await readClipHeader(clipPath)).toEqual({ ...CLIP_SIZE, durationMs: 1000 });
  });

  test("does not load a header of over 1 MB", async () => {
    const padding = createBox("free", Buffer.alloc(2 ** 21));
    const clipPath = await replaceMovieBox((movieBox) => [
      createBox("moov", Buffer.concat([movieBox.subarray(BOX_HEADER_BYTES), padding])),
    ]);
    expect(await readClipHeader(clipPath)).toBeUndefined();
  });

  test("does not search 100 boxes for the header", async () => {
    const emptyBoxes = Array.from({ length: 100 }, () => createBox("free"));
    expect(
      await readClipHeader(await replaceMovieBox((movieBox) => [...emptyBoxes, movieBox])),
    ).toBeUndefined();
  });
});

describe("findLimitViolation", () => {
  test("starts no ffprobe for a clip whose header is within the limits", async () => {
    vi.stubEnv("PATH", directory);
    expect(await findLimitViolation(validPath, "video")).toBeUndefined();
  });

  test("reports no violation from the header alone when ffprobe is missing", async () => {
    vi.stubEnv("PATH", directory);
    await expect(findLimitViolation(longPath, "video")).rejects.toThrow("ffprobe exited with status 127");
  });

  test("accepts 62 s of frames that an edit list cuts to 30 s", async () => {
    const clipPath = await convertClip(longPath, ["-c", "copy"]);
    const bytes = await readFile(clipPath);
    const segmentDurationOffset = bytes.lastIndexOf("elst") + 12;
    bytes.writeUInt32BE(30_000, segmentDurationOffset);
    await writeFile(clipPath, bytes);

    expect(await readClipHeader(clipPath)).toMatchObject({ durationMs: 62_000 });
    expect(await findLimitViolation(clipPath, "video")).toBeUndefined();
  });

  test.each([
    ["a fragmented MP4", ["-movflags", "frag_keyframe+empty_moov"], "mp4"],
    ["a Matroska file", [], "mkv"],
  ])("probes %s, for which no header is read", async (_name, outputArguments, extension) => {
    const clipPath = await convertClip(longPath, ["-c", "copy", ...outputArguments], extension);
    expect(await findLimitViolation(clipPath, "video")).toBe("clip_too_long");
  });

  test("leaves an unreadable file to the worker", async () => {
    expect(await findLimitViolation(await replaceMovieBox(() => []), "video")).toBeUndefined();
  });
});
