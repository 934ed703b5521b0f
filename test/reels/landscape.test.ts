// A landscape clip fills the 9:16 frame without losing a runner who crosses it.
import path from "node:path";
import { detectPeople, selectMainPerson } from "@kilosnap/server/vision/people";
import { expect, test } from "vitest";
import { writeAthleteClip } from "../../dev/samples/athlete-clip";
import { decodeFrames } from "../../server/test/support/decode";
import { createTestDirectory } from "../../server/test/support/directory";
import { renderReel } from "../../server/test/support/reels";

const clipPath = path.join(createTestDirectory(), "landscape.mp4");

test("the runner stays near the middle of the reel", async () => {
  await writeAthleteClip(clipPath, { motion: "run", size: { width: 640, height: 360 }, durationMs: 2000 });
  const reel = await renderReel({ kind: "kmsplits", clips: [{ path: clipPath }] });

  const frames = await decodeFrames(reel.path, {
    timesMs: [200, 1000, 1800],
    size: { width: 216, height: 384 },
  });
  const offsets = [];
  for (const frame of frames) {
    const runner = selectMainPerson(await detectPeople(frame));
    offsets.push(runner ? Math.abs(runner.x + runner.width / 2 - 0.5) : Infinity);
  }
  expect(offsets.map((offset) => offset < 0.2)).toEqual([true, true, true]);
});
