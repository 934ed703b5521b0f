// Spider Shot, checked on the decoded frames of its reel.
import type { ReelScene } from "@kilosnap/core/api/jobs";
import { getDistance, type Point } from "@kilosnap/core/math";
import type { Frame } from "@kilosnap/server/render/frames";
import { convertToFrames } from "@kilosnap/server/render/timing";
import { measureAngle } from "@kilosnap/server/vision/pose/body";
import { beforeAll, describe, expect, test } from "vitest";
import { type AthleteSkeleton, getAthleteSkeleton } from "../../dev/samples/athlete-motion";
import { getItem, measureDifference } from "../../server/test/support/decode";
import { createTestDirectory } from "../../server/test/support/directory";
import { renderReel } from "../../server/test/support/reels";
import { createClip, decodeReel, findPixels, getCentroid, isWhite, measureNearestDistance } from "./support";

const clip = await createClip(createTestDirectory(), { motion: "jump", durationMs: 1200, keyTimeMs: 567 });
let frames: Frame[];
let frozenScene: ReelScene;
let skeleton: AthleteSkeleton;
let webPixels: Point[];

function getFrozenFrame(frameIndex: number): Frame {
  return getItem(frames, convertToFrames(frozenScene.startMs) + frameIndex);
}

beforeAll(async () => {
  const { path, scenes } = await renderReel({ kind: "spider", clips: [clip] });
  frames = await decodeReel(path);
  frozenScene = getItem(scenes, 1);
  skeleton = getAthleteSkeleton(clip.scene, frozenScene.sourceStartMs);
  webPixels = findPixels(getFrozenFrame(40), isWhite);
});

test("freezes at the top of the jump", () => {
  const apex = getAthleteSkeleton(clip.scene, clip.scene.keyTimeMs);

  expect(skeleton.pelvis.y - apex.pelvis.y).toBeLessThan(0.02 * skeleton.stature);
});

test("the jumper is still while the webs grow", () => {
  const body = { x: 0.3, y: 0.3, width: 0.4, height: 0.4 };

  expect(measureDifference(getFrozenFrame(5), getFrozenFrame(40), body)).toBeLessThan(1);
});

test("the webs grow", () => {
  const firstPixelCount = findPixels(getFrozenFrame(0), isWhite).length;

  expect(webPixels.length).toBeGreaterThan(3 * firstPixelCount);
});

describe.each(["near", "far"] as const)("the %s hand's web", (sideName) => {
  test("starts at the hand", () => {
    const { fingertip, elbow } = skeleton[sideName];

    expect(measureNearestDistance(fingertip, webPixels)).toBeLessThan(0.02 * skeleton.stature);
    expect(measureNearestDistance(elbow, webPixels)).toBeGreaterThan(0.13 * skeleton.stature);
  });

  test("points along the arm", () => {
    const { fingertip, wrist, elbow } = skeleton[sideName];
    const nearPixels = webPixels.filter((point) => getDistance(fingertip, point) < 0.2 * skeleton.stature);

    const webAngle = measureAngle(wrist, getCentroid(nearPixels));

    expect(Math.abs(webAngle - measureAngle(elbow, wrist))).toBeLessThan(0.25);
  });
});

test("the webs are gone when the clip plays on", () => {
  const resumedFrame = getItem(frames, convertToFrames(frozenScene.endMs));

  expect(findPixels(resumedFrame, isWhite).length).toBeLessThan(20);
});
