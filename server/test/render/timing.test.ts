// Each timing shows exactly the source frames that it names.
import type { SceneTiming } from "@kilosnap/server/render/plan";
import { probeMedia } from "@kilosnap/server/render/probe";
import { splitIntoSegments } from "@kilosnap/server/render/segments";
import { expect, test } from "vitest";
import { readFrameNumber, writeClip } from "../support/clips";
import { decodeFrames, getItem } from "../support/decode";
import { createTestDirectory } from "../support/directory";
import { renderPlan } from "../support/reels";

const directory = createTestDirectory();
const clipPath = await writeClip(directory, { durationMs: 10_000 });

async function renderFrameNumbers(timing: SceneTiming, sourcePath = clipPath): Promise<number[]> {
  return (await decodeFrames(await renderPlan(sourcePath, [{ timing }]))).map(readFrameNumber);
}

test("play starts between keyframes, excludes its end and then holds", async () => {
  const frameNumbers = await renderFrameNumbers({ type: "play", startMs: 1500, endMs: 1633, holdMs: 67 });
  expect(frameNumbers).toEqual([45, 46, 47, 48, 48, 48]);
});

test("reversed play runs backwards across its segments", async () => {
  const frameNumbers = await renderFrameNumbers({ type: "play", startMs: 2000, endMs: 300, holdMs: 33 });
  expect(frameNumbers).toEqual([...Array.from({ length: 51 }, (_, index) => 60 - index), 10]);
});

test("a long reversal buffers at most 48 pictures at a time", async () => {
  const timing = { type: "play", startMs: 9900, endMs: 0 } as const;
  const segments = splitIntoSegments(await probeMedia(clipPath), { timing, audio: "silent", layers: [] });
  expect(Math.max(...segments.map((segment) => segment.pictures.length))).toBe(48);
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
