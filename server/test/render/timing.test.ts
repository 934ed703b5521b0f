// Each timing shows exactly the source frames that it names.
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import type { SceneTiming } from "@kilosnap/server/render/plan";
import { probeMedia } from "@kilosnap/server/render/probe";
import { splitIntoSegments } from "@kilosnap/server/render/segments";
import { describe, expect, test } from "vitest";
import { readFrameNumber, writeClip } from "../support/clips";
import { decodeFrames, getItem } from "../support/decode";
import { createTestDirectory } from "../support/directory";
import { renderPlan } from "../support/reels";

const directory = createTestDirectory();
const clipPath = await writeClip(directory, { durationMs: 10_000 });
const fullSizePath = await writeClip(directory, { durationMs: 2100, size: REEL_FORMAT });

function createPlay(startFrame: number, endFrame: number): SceneTiming {
  return { type: "play", startMs: (startFrame * 1000) / 30, endMs: (endFrame * 1000) / 30 };
}

async function listSegments(timings: SceneTiming[], sourcePath = clipPath) {
  const scenes = timings.map((timing) => ({ timing, audio: "silent", layers: [] }) as const);
  return splitIntoSegments(await probeMedia(sourcePath), scenes);
}

async function renderFrameNumbers(timing: SceneTiming, sourcePath = clipPath): Promise<number[]> {
  return (await decodeFrames(await renderPlan(sourcePath, [{ timing }]))).map(readFrameNumber);
}

test("play starts between keyframes, excludes its end and then holds", async () => {
  const frameNumbers = await renderFrameNumbers({ type: "play", startMs: 1500, endMs: 1633, holdMs: 67 });
  expect(frameNumbers).toEqual([45, 46, 47, 48, 48, 48]);
});

test("reversed play runs backwards across its segments", async () => {
  const timing = { type: "play", startMs: 2000, endMs: 300, holdMs: 33 } as const;
  const frameNumbers = await renderFrameNumbers(timing, fullSizePath);
  expect(frameNumbers).toEqual([...Array.from({ length: 51 }, (_, index) => 60 - index), 10]);
});

test("a long reversal buffers at most 36 full-size pictures at a time", async () => {
  const segments = await listSegments([{ type: "play", startMs: 2000, endMs: 0 }], fullSizePath);
  expect(segments.map((segment) => segment.pictures.length)).toEqual([36, 24]);
});

describe.each([
  {
    name: "scenes that play on around a freeze",
    timings: [createPlay(3, 6), { type: "freeze", atMs: 200, durationMs: 67 }, createPlay(6, 8)],
    expected: { segmentCount: 1, frameNumbers: [3, 4, 5, 6, 6, 6, 7] },
  },
  {
    name: "reversed scenes with a short gap",
    timings: [createPlay(20, 18), createPlay(15, 13)],
    expected: { segmentCount: 1, frameNumbers: [20, 19, 15, 14] },
  },
  {
    name: "scenes that change direction",
    timings: [createPlay(3, 5), createPlay(5, 3)],
    expected: { segmentCount: 2, frameNumbers: [3, 4, 5, 4] },
  },
  {
    name: "scenes that jump back and then far ahead",
    timings: [createPlay(9, 11), createPlay(3, 5), createPlay(200, 202)],
    expected: { segmentCount: 3, frameNumbers: [9, 10, 3, 4, 200, 201] },
  },
])("$name", ({ timings, expected }) => {
  test(`take ${expected.segmentCount} ffmpeg processes`, async () => {
    expect(await listSegments(timings)).toHaveLength(expected.segmentCount);
  });

  test("show the frames that they name", async () => {
    const reelPath = await renderPlan(
      clipPath,
      timings.map((timing) => ({ timing })),
    );
    expect((await decodeFrames(reelPath)).map(readFrameNumber)).toEqual(expected.frameNumbers);
  });
});

test.each([
  ["forwards", [3, 3, 3, 4, 6, 40]],
  ["backwards", [40, 6, 4, 3, 3, 3]],
])("remap repeats and skips frames %s", async (_direction, expected) => {
  const sourceTimesMs = expected.map((frameNumber) => (frameNumber * 1000) / 30);
  expect(await renderFrameNumbers({ type: "remap", sourceTimesMs })).toEqual(expected);
});

test.each([24, 60])(
  "a freeze at an analysed frame's time shows that frame at %i fps",
  async (framesPerSecond) => {
    const sourcePath = await writeClip(directory, { framesPerSecond });
    const analysed = getItem(await decodeFrames(sourcePath, { framesPerSecond: 7 }), 4);
    const frameNumbers = await renderFrameNumbers(
      { type: "freeze", atMs: analysed.timeMs, durationMs: 67 },
      sourcePath,
    );
    expect(frameNumbers).toEqual([readFrameNumber(analysed), readFrameNumber(analysed)]);
  },
);

test.each([
  ["one tick per frame", ["-video_track_timescale", "30"]],
  ["ticks shorter than a microsecond", ["-video_track_timescale", "10000000"]],
  ["a start time above zero", ["-output_ts_offset", "1.25"]],
])("frames are addressed exactly in a clip with %s", async (_name, outputArguments) => {
  const expected = [8, 9, 14, 29];
  const timesMs = expected.map((frameNumber) => (frameNumber * 1000) / 30);
  const frames = await decodeFrames(await writeClip(directory, { outputArguments }), { timesMs });
  expect(frames.map(readFrameNumber)).toEqual(expected);
});
