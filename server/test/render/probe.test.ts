// What the probe reports, and which files it refuses.
import { copyFile, readFile, truncate, writeFile } from "node:fs/promises";
import path from "node:path";
import { REEL_LIMITS } from "@kilosnap/core/reels/limits";
import { probeMedia } from "@kilosnap/server/render/probe";
import sharp from "sharp";
import { expect, test } from "vitest";
import { convertClip, writeClip } from "../support/clips";
import { createTestDirectory } from "../support/directory";
import { renderReel } from "../support/reels";

const directory = createTestDirectory();
const clipPath = await writeClip(directory, { durationMs: 3000, audioSource: "anoisesrc" });

async function writeTestFile(fileName: string, content: string | Uint8Array): Promise<string> {
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return filePath;
}

async function writeFirstHalf(sourcePath: string): Promise<string> {
  const bytes = await readFile(sourcePath);
  return writeTestFile(`half-${path.basename(sourcePath)}`, bytes.subarray(0, bytes.length / 2));
}

function writeLongClip(durationMs: number): Promise<string> {
  return writeClip(directory, { durationMs, framesPerSecond: 1 });
}

test("reports size, length, keyframes and sound", async () => {
  expect(await probeMedia(clipPath)).toMatchObject({
    width: 144,
    height: 256,
    durationMs: expect.closeTo(3000),
    framesPerSecond: expect.closeTo(30),
    keyframeTimesMs: [0, 1000, 2000],
    hasAudio: true,
  });
});

test("reports a photo's upright size", async () => {
  const photo = sharp({ create: { width: 40, height: 30, channels: 3, background: "grey" } });
  const photoPath = await writeTestFile(
    "photo",
    await photo.withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  expect(await probeMedia(photoPath, { mediaType: "photo" })).toMatchObject({ width: 30, height: 40 });
});

test.each([
  ["an empty file", () => writeTestFile("empty.mp4", "")],
  ["text", () => writeTestFile("text.mp4", "not a video")],
  [
    "a playlist of another clip",
    () => writeTestFile("list.mp4", `ffconcat version 1.0\nfile ${path.basename(clipPath)}\n`),
  ],
  ["sound alone", () => convertClip(clipPath, ["-vn", "-c", "copy"])],
  ["a truncated clip with its index last", () => writeFirstHalf(clipPath)],
  [
    "a truncated clip with its index first",
    async () => writeFirstHalf(await convertClip(clipPath, ["-c", "copy", "-movflags", "faststart"])),
  ],
])("%s is clip_unreadable", async (_name, createFile) => {
  await expect(probeMedia(await createFile())).rejects.toMatchObject({ code: "clip_unreadable" });
});

test("a video sent as a photo is clip_unreadable", async () => {
  await expect(probeMedia(clipPath, { mediaType: "photo" })).rejects.toMatchObject({
    code: "clip_unreadable",
  });
});

test("a clip with an intact index but no decodable frame is clip_unreadable", async () => {
  const bytes = await readFile(clipPath);
  const corruptPath = await writeTestFile(
    "corrupt.mp4",
    bytes.fill(0, bytes.indexOf("mdat") + 4, bytes.lastIndexOf("moov") - 4),
  );
  await expect(renderReel({ kind: "free", clips: [{ path: corruptPath }] })).rejects.toMatchObject({
    code: "clip_unreadable",
  });
});

test("a clip of 60 s is accepted", async () => {
  expect(await probeMedia(await writeLongClip(60_000))).toMatchObject({ durationMs: 60_000 });
});

test.each([61_000, 300_000])("a clip of %i ms is clip_too_long", async (durationMs) => {
  await expect(probeMedia(await writeLongClip(durationMs))).rejects.toMatchObject({ code: "clip_too_long" });
});

test("a clip past the pixel limit is clip_too_large", async () => {
  const largePath = await convertClip(clipPath, [
    "-an",
    "-frames:v",
    "1",
    "-s",
    "4098x3072",
    "-preset",
    "ultrafast",
  ]);
  await expect(probeMedia(largePath)).rejects.toMatchObject({ code: "clip_too_large" });
});

test("a clip past the byte limit is clip_too_large", async () => {
  const sparsePath = path.join(directory, "sparse.mp4");
  await copyFile(clipPath, sparsePath);
  await truncate(sparsePath, REEL_LIMITS.maxClipBytes + 1);
  await expect(probeMedia(sparsePath)).rejects.toMatchObject({ code: "clip_too_large" });
});
