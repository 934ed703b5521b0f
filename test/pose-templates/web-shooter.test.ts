// Web Shooter, checked on the decoded frames of its reel.
import type { Frame } from "@kilosnap/server/render/frames";
import { convertToFrames, getSourceRange } from "@kilosnap/server/render/timing";
import { planWebShooterClip } from "@kilosnap/server/templates/web-shooter";
import { beforeAll, expect, test } from "vitest";
import { getAthleteSkeleton } from "../../dev/samples/athlete-motion";
import { getItem, measureDifference } from "../../server/test/support/decode";
import { createTestDirectory } from "../../server/test/support/directory";
import { createClipContext, renderReel } from "../../server/test/support/reels";
import {
  createClip,
  decodeReel,
  findPixels,
  getCentroid,
  isShirtRed,
  isWhite,
  measureNearestDistance,
  STATS_REGION,
  STATS_REQUEST,
} from "./support";

const clip = await createClip(createTestDirectory(), {
  motion: "web-shooter",
  durationMs: 2100,
  keyTimeMs: 1400,
});
let frames: Frame[];

beforeAll(async () => {
  const reel = await renderReel({ kind: "webshooter", clips: [clip], ...STATS_REQUEST });
  frames = await decodeReel(reel.path);
});

/** The reel's frame that shows `sourceTimeMs`, if the whole clip is reversed. */
function getReversedFrame(sourceTimeMs: number): Frame {
  return getItem(frames, convertToFrames(clip.scene.durationMs - sourceTimeMs) - 1);
}

test.each([1900, 1000, 100])("the reel shows source time %i ms in reverse order", (sourceTimeMs) => {
  const { pelvis, stature } = getAthleteSkeleton(clip.scene, sourceTimeMs);

  const shirt = getCentroid(findPixels(getReversedFrame(sourceTimeMs), isShirtRed));

  expect(Math.abs(shirt.x - pelvis.x)).toBeLessThan(0.04 * stature);
});

test("there is no web before the arm is raised", () => {
  expect(findPixels(getReversedFrame(1900), isWhite).length).toBeLessThan(20);
});

test.each([1233, 967, 733, 467])(
  "the web runs from the hand to the edge at source time %i ms",
  (sourceTimeMs) => {
    const { near, stature } = getAthleteSkeleton(clip.scene, sourceTimeMs);
    const frame = getReversedFrame(sourceTimeMs);

    const webPixels = findPixels(frame, isWhite);

    expect(measureNearestDistance(near.fingertip, webPixels)).toBeLessThan(0.03 * stature);
    expect(measureNearestDistance(near.elbow, webPixels)).toBeGreaterThan(0.1 * stature);
    expect(Math.max(...webPixels.map(({ x }) => x))).toBeGreaterThan(frame.width - 5);
  },
);

test("draws the stats at the end only", () => {
  const firstFrame = getItem(frames, 0);

  expect(measureDifference(firstFrame, getReversedFrame(500), STATS_REGION)).toBeLessThan(2);
  expect(measureDifference(firstFrame, getItem(frames, -1), STATS_REGION)).toBeGreaterThan(10);
});

test("reverses only the trimmed part", async () => {
  const clips = [{ ...clip, trimStartMs: 300, trimEndMs: 1000 }];

  const { scenes } = await planWebShooterClip(await createClipContext({ kind: "webshooter", clips }));

  expect(scenes.map((scene) => getSourceRange(scene.timing))).toEqual([
    { startMs: expect.closeTo(967, 0), endMs: expect.closeTo(300) },
  ]);
});
