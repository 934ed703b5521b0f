// Which part of an untrimmed clip is shown.
import { choosePart } from "@kilosnap/server/templates/analysis/choose-part";
import { expect, test } from "vitest";
import { type ClipOptions, writeClip } from "../support/clips";
import { createTestDirectory } from "../support/directory";
import { type Condition, createFootagePainter } from "../support/footage";
import { createClipContext } from "../support/reels";

const directory = createTestDirectory();

async function choosePartOf(getCondition: (timeMs: number) => Condition, options: ClipOptions = {}) {
  const drawFrame = createFootagePainter(getCondition);
  const path = await writeClip(directory, { durationMs: 11_000, framesPerSecond: 4, drawFrame, ...options });
  return choosePart(await createClipContext({ kind: "kmsplits", clips: [{ path }] }), 3000);
}

test.each(["blurred", "dark", "shaking"] as const)("leaves out %s footage", async (fault) => {
  const { startMs } = await choosePartOf((timeMs) => (timeMs < 5700 ? fault : "still"));
  expect(startMs).toBeGreaterThanOrEqual(5700);
});

test("finds the sharp part of a clip with a single keyframe", async () => {
  const outputArguments = ["-g", "999", "-sc_threshold", "0"];
  const { endMs } = await choosePartOf((timeMs) => (timeMs < 4500 ? "still" : "blurred"), {
    outputArguments,
  });
  expect(endMs).toBeLessThanOrEqual(4500);
});

test("takes the middle of uniform footage, clear of both ends", async () => {
  expect(await choosePartOf(() => "still")).toMatchObject({ startMs: 4000, endMs: 7000 });
});

test("centres the part in a clip that is barely longer", async () => {
  expect(await choosePartOf(() => "still", { durationMs: 3200, framesPerSecond: 10 })).toMatchObject({
    startMs: 100,
  });
});

test("keeps a shorter clip whole", async () => {
  expect(await choosePartOf(() => "blurred", { durationMs: 1500 })).toEqual({ startMs: 0, endMs: 1500 });
});
