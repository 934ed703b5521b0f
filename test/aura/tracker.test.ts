// The throw tracker on small generated clips with known truth.
import { randomUUID } from "node:crypto";
import path from "node:path";
import { runFfmpeg } from "@kilosnap/server/render/ffmpeg";
import { probeMedia } from "@kilosnap/server/render/probe";
import { findThrow } from "@kilosnap/server/vision/throw/find-throw";
import type { ThrowQuery } from "@kilosnap/server/vision/throw/tracked-throw";
import { beforeAll, describe, expect, test } from "vitest";
import { type ClipScore, scoreClip } from "../../bench/aura/score";
import { type ThrowClipOptions, writeThrowClip } from "../../dev/samples/throw/throw-clip";
import { getPercentile } from "../../bench/support/report";
import { getItem } from "../../server/test/support/decode";
import { createTestDirectory } from "../../server/test/support/directory";

const NO_THROW_FOUND = { code: "no_throw_found" };
const directory = createTestDirectory();

function createClipPath(): string {
  return path.join(directory, `${randomUUID()}.mp4`);
}

async function createClip(options?: ThrowClipOptions) {
  const clipPath = createClipPath();
  return { clipPath, truth: await writeThrowClip(clipPath, { durationS: 2.3, releaseS: 0.7, ...options }) };
}

async function convertClip(inputPath: string, outputArguments: string[]): Promise<string> {
  const outputPath = createClipPath();
  await runFfmpeg(["-i", inputPath, ...outputArguments, "-an", "-preset", "ultrafast", outputPath]);
  return outputPath;
}

async function trackClip(clipPath: string, query: Partial<ThrowQuery> = {}) {
  const source = await probeMedia(clipPath);
  return findThrow({ source, startMs: 0, endMs: source.durationMs, ...query });
}

function getAccurateShare({ accurateFrameCount, matteIous }: ClipScore): number {
  return accurateFrameCount / matteIous.length;
}

let clip: Awaited<ReturnType<typeof createClip>>;
beforeAll(async () => {
  clip = await createClip();
});

describe("a throw across a steady frame", () => {
  let tracked: Awaited<ReturnType<typeof trackClip>>;
  beforeAll(async () => {
    tracked = await trackClip(clip.clipPath);
  });

  test("is followed in every frame of its flight", () => {
    expect(getAccurateShare(scoreClip(clip.truth, tracked))).toBe(1);
  });

  test("starts in the hand, just before the release", () => {
    const leadMs = clip.truth.scenario.releaseS * 1000 - getItem(tracked.frames, 0).timeMs;

    expect(leadMs).toBeGreaterThanOrEqual(0);
    expect(leadMs).toBeLessThan(250);
  });

  test("has mattes that match the shoe", () => {
    expect(getPercentile(scoreClip(clip.truth, tracked).matteIous, 0.5)).toBeGreaterThan(0.8);
  });

  test("has mattes with a soft edge", () => {
    const matte = getItem(tracked.frames, 15).cutout?.matte;

    expect(matte?.data.some((coverage) => coverage > 0.2 && coverage < 0.8)).toBe(true);
  });
});

test.each<[string, ThrowClipOptions]>([
  ["straight up and over the top of the frame", { seed: 8, action: "up" }],
  ["away from the camera", { seed: 9, action: "away" }],
  ["out of the side of a portrait frame", { seed: 24, size: { width: 360, height: 640 } }],
  ["with motion blur, a handheld phone and passers-by", { seed: 121, isHandheld: true, passerByCount: 2 }],
])("follows a throw %s", async (_, options) => {
  const { clipPath, truth } = await createClip(options);

  expect(getAccurateShare(scoreClip(truth, await trackClip(clipPath)))).toBeGreaterThanOrEqual(0.9);
});

test("follows a throw filmed at 60 frames per second", async () => {
  const clipPath = await convertClip(clip.clipPath, ["-vf", "fps=60"]);

  expect(getAccurateShare(scoreClip(clip.truth, await trackClip(clipPath)))).toBeGreaterThanOrEqual(0.9);
});

test("finds a throw late in a long clip", async () => {
  const clipPath = await convertClip(clip.clipPath, [
    "-vf",
    "tpad=start_duration=15:start_mode=clone",
    "-g",
    "30",
  ]);

  const { frames } = await trackClip(clipPath);

  expect(getItem(frames, 0).timeMs / 1000).toBeCloseTo(15 + clip.truth.scenario.releaseS, 0);
});

test.each(["feint", "emptySwing"] as const)("finds no throw in the action %s", async (action) => {
  const { clipPath } = await createClip({ action, isHandheld: true, passerByCount: 2 });

  await expect(trackClip(clipPath)).rejects.toMatchObject(NO_THROW_FOUND);
});

test("ignores a throw outside the trimmed range", async () => {
  await expect(trackClip(clip.clipPath, { endMs: 600 })).rejects.toMatchObject(NO_THROW_FOUND);
});

test.each([
  ["one frame", ["-frames:v", "1"]],
  ["4×4 pixels", ["-vf", "scale=4:4"]],
])("finds no throw in a clip of %s", async (_, outputArguments) => {
  const clipPath = await convertClip(clip.clipPath, outputArguments);

  await expect(trackClip(clipPath)).rejects.toMatchObject(NO_THROW_FOUND);
});

describe("a hint", () => {
  test("finds a shoe that is too small to be found unaided", async () => {
    const { clipPath, truth } = await createClip({ shoeFraction: 0.018 });

    await expect(trackClip(clipPath)).rejects.toMatchObject(NO_THROW_FOUND);
    const tracked = await trackClip(clipPath, { hint: getItem(truth.flight, 12) });

    expect(scoreClip(truth, tracked).isFound).toBe(true);
  });

  test("may miss the shoe by a fingertip", async () => {
    const point = getItem(clip.truth.flight, 12);

    const tracked = await trackClip(clip.clipPath, { hint: { ...point, x: point.x + 0.05 } });

    expect(scoreClip(clip.truth, tracked).isFound).toBe(true);
  });

  test("on empty ground gives no throw", async () => {
    const hint = { timeMs: 1100, x: 0.5, y: 0.95 };

    await expect(trackClip(clip.clipPath, { hint })).rejects.toMatchObject(NO_THROW_FOUND);
  });

  test("on a shoe that is swung but never released gives no throw", async () => {
    const { clipPath } = await createClip({ action: "feint" });

    await expect(trackClip(clipPath, { hint: getItem(clip.truth.flight, 0) })).rejects.toMatchObject(
      NO_THROW_FOUND,
    );
  });

  test("past the end of the clip gives no throw", async () => {
    const hint = { timeMs: 50_000, x: 0.5, y: 0.5 };

    await expect(trackClip(clip.clipPath, { hint })).rejects.toMatchObject(NO_THROW_FOUND);
  });
});
