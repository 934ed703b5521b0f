// Auto Edit zooms slowly into photos and ends on the stats.
import path from "node:path";
import type { Frame } from "@kilosnap/server/render/frames";
import { planAutoEditClip } from "@kilosnap/server/templates/auto-edit";
import sharp from "sharp";
import { expect, test } from "vitest";
import { readFrameNumber, writeClip } from "../support/clips";
import { decodeFrames, getItem, getPixel } from "../support/decode";
import { createTestDirectory } from "../support/directory";
import { expectColour } from "../support/expect-colour";
import { createClipContext, createRunStats, renderReel } from "../support/reels";

// Stored sideways: upright, the white band is the top quarter.
const PHOTO_SVG = `<svg width="320" height="180"><path d="M0 0h320v180H0z" fill="#2896C8"/><path d="M0 0h80v180H0z" fill="#FFF"/></svg>`;

const directory = createTestDirectory();
const photo = { path: path.join(directory, "photo.jpg"), mediaType: "photo" } as const;
await sharp(Buffer.from(PHOTO_SVG)).withMetadata({ orientation: 6 }).toFile(photo.path);
const clip = { path: await writeClip(directory, { durationMs: 100 }) };
const frames = await decodeFrames((await renderReel({ kind: "autoedit", clips: [photo, clip] })).path);

test("a photo is upright and in its own colours", () => {
  expectColour(getItem(frames, 0), { x: 0.5, y: 0.1 }, [255, 255, 255]);
  expectColour(getItem(frames, 0), { x: 0.1, y: 0.9 }, [40, 150, 200]);
});

test("a photo zooms in, which moves its band towards the edge", () => {
  const isInBand = (frame: Frame) => getPixel(frame, { x: 0.5, y: 0.24 })[0] > 150;
  expect([getItem(frames, 0), getItem(frames, 59)].map(isInBand)).toEqual([true, false]);
});

test("the clip follows the photo's two seconds", () => {
  expect(frames.slice(60).map(readFrameNumber)).toEqual([0, 1, 2]);
});

test("with only photos, the stats are on the last", async () => {
  const layerCounts = [0, 1].map(async (clipIndex) => {
    const stats = { run: createRunStats(5), overlay: { style: "numbers" } } as const;
    const context = await createClipContext({ kind: "autoedit", clips: [photo, photo], ...stats }, clipIndex);
    return getItem((await planAutoEditClip(context)).scenes, 0).layers.length;
  });
  expect(await Promise.all(layerCounts)).toEqual([0, 1]);
});
