// Monthly Recap counts up to the month's true totals.
import type { Frame } from "@kilosnap/server/render/frames";
import { createRecapCard } from "@kilosnap/server/templates/recap";
import { buildRecapScene } from "@kilosnap/server/templates/recap-card";
import { expect, test } from "vitest";
import { writeClip } from "../support/clips";
import { decodeFrames, getItem } from "../support/decode";
import { createTestDirectory } from "../support/directory";
import { createJobRequest, type ReelInput, renderReel } from "../support/reels";

function createRun(day: number, distanceKm: number) {
  return {
    startAt: `2027-01-${day}T07:00:00+09:00`,
    distanceM: distanceKm * 1000,
    durationS: distanceKm * 300,
  };
}

const path = await writeClip(createTestDirectory(), { durationMs: 100 });
const input: ReelInput = {
  kind: "recap",
  clips: [
    { path, run: createRun(12, 4) },
    { path, run: createRun(20, 10) },
  ],
  otherRuns: [createRun(28, 5), createRun(10, 1)],
};

function listFinalTexts(clipIndex: number): string[] {
  const { shapes } = buildRecapScene(createRecapCard(createJobRequest(input), clipIndex), 1);
  return shapes.flatMap((shape) => shape.text ?? []);
}

/** The longest horizontal run of accent-coloured pixels, which is the filled part of the distance bar. */
function measureBar({ data }: Frame): number {
  let longest = 0;
  for (let offset = 0, length = 0; offset < data.length; offset += 3) {
    length = data.readUint8(offset + 1) - data.readUint8(offset + 2) > 100 ? length + 1 : 0;
    longest = Math.max(longest, length);
  }
  return longest;
}

test("a scene's totals include earlier runs without video", () => {
  expect(listFinalTexts(0)).toEqual(["JANUARY 2027", "5.00 KM", "TIME", "25:00", "RUNS", "2"]);
});

test("the last scene ends on the totals of the whole month", () => {
  expect(listFinalTexts(1)).toEqual(["JANUARY 2027", "20.00 KM", "TIME", "1:40:00", "RUNS", "4"]);
});

test("the distance rises through the reel from where the previous scene left it", async () => {
  const reel = await renderReel(input);
  const frames = await decodeFrames(reel.path, {
    timesMs: [1967, 2000, 2167, 3967],
    size: { width: 540, height: 960 },
  });
  const fractions = frames.map((frame) => measureBar(frame) / measureBar(getItem(frames, -1)));
  expect(fractions).toEqual([0.25, 0.25, 0.67, 1].map((fraction) => expect.closeTo(fraction, 1)));
});
