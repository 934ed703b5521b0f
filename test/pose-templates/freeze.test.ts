// Running Man Freeze, checked on the decoded frames of its reel.
import type { ReelScene } from "@kilosnap/core/api/jobs";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import type { Frame } from "@kilosnap/server/render/frames";
import { getCropRectangle } from "@kilosnap/server/render/framing";
import { convertToFrames, getSourceRange } from "@kilosnap/server/render/timing";
import { planFreezeClip } from "@kilosnap/server/templates/freeze";
import { containsPoint, lerpPoint } from "@kilosnap/server/vision/pose/body";
import { beforeAll, expect, test } from "vitest";
import { getAthleteSkeleton } from "../../dev/samples/athlete-motion";
import { getItem, getPixel, measureDifference } from "../../server/test/support/decode";
import { createTestDirectory } from "../../server/test/support/directory";
import { createClipContext, renderReel } from "../../server/test/support/reels";
import {
  createClip,
  decodeReel,
  findPixels,
  isShirtRed,
  isWhite,
  measureNearestDistance,
  STATS_REGION,
  STATS_REQUEST,
} from "./support";

const directory = createTestDirectory();
const clip = await createClip(directory, { motion: "run", durationMs: 1200, keyTimeMs: 633 });
let frames: Frame[];
let frozenScene: ReelScene;
let frozenFrames: Frame[];

beforeAll(async () => {
  const reel = await renderReel({ kind: "freeze", clips: [clip], ...STATS_REQUEST });
  frames = await decodeReel(reel.path);
  frozenScene = getItem(reel.scenes, 1);
  frozenFrames = frames.slice(convertToFrames(frozenScene.startMs), convertToFrames(frozenScene.endMs));
});

test("freezes on the widest stride", () => {
  expect(Math.abs(frozenScene.sourceStartMs - clip.scene.keyTimeMs)).toBeLessThan(70);
});

test("the freeze is still", () => {
  expect(measureDifference(getItem(frozenFrames, 10), getItem(frozenFrames, -1))).toBeLessThan(0.5);
});

test("plays on after the freeze", () => {
  const resumedIndex = convertToFrames(frozenScene.endMs);
  const legs = { x: 0.25, y: 0.6, width: 0.5, height: 0.2 };

  const difference = measureDifference(
    getItem(frames, resumedIndex),
    getItem(frames, resumedIndex + 6),
    legs,
  );

  expect(difference).toBeGreaterThan(5);
});

test("mutes the background", () => {
  const measureSkyChroma = (frame: Frame) => {
    const [red, , blue] = getPixel(frame, { x: 0.1, y: 0.1 });
    return blue - red;
  };

  expect(measureSkyChroma(getItem(frozenFrames, -1))).toBeLessThan(
    0.2 * measureSkyChroma(getItem(frames, 0)),
  );
});

test("keeps the runner in colour", () => {
  const unfrozenFrame = getItem(frames, convertToFrames(frozenScene.endMs));

  const shirtPixels = findPixels(getItem(frozenFrames, -1), isShirtRed);

  expect(shirtPixels.length).toBeGreaterThan(0.9 * findPixels(unfrozenFrame, isShirtRed).length);
});

test("the outline passes every extremity", () => {
  const { stature, head, near, far } = getAthleteSkeleton(clip.scene, frozenScene.sourceStartMs);

  const outline = findPixels(getItem(frozenFrames, -1), isWhite);

  for (const joint of [head, near.elbow, far.wrist, near.toe, far.toe]) {
    expect(measureNearestDistance(joint, outline)).toBeLessThan(0.06 * stature);
  }
});

test("the outline stays close to the body", () => {
  const { stature, head, pelvis, near, far } = getAthleteSkeleton(clip.scene, frozenScene.sourceStartMs);
  const chains = [near, far].flatMap((side) => [
    [side.shoulder, side.elbow, side.fingertip],
    [head, pelvis, side.knee, side.ankle, side.toe],
  ]);
  const bonePoints = chains.flatMap((chain) =>
    chain
      .slice(1)
      .flatMap((joint, index) =>
        [0, 0.2, 0.4, 0.6, 0.8, 1].map((fraction) => lerpPoint(getItem(chain, index), joint, fraction)),
      ),
  );

  const outline = findPixels(getItem(frozenFrames, -1), isWhite);

  const strayPixels = outline.filter((point) => measureNearestDistance(point, bonePoints) > 0.1 * stature);
  expect(strayPixels.length / outline.length).toBeLessThan(0.02);
});

test("draws the stats at the end", () => {
  expect(measureDifference(getItem(frames, 0), getItem(frames, -1), STATS_REGION)).toBeGreaterThan(10);
});

test("the last scene locates the face, so that the stats keep clear of it", async () => {
  const context = await createClipContext({ kind: "freeze", clips: [clip] });
  const { head } = getAthleteSkeleton(clip.scene, clip.scene.durationMs);

  const [face] = getItem((await planFreezeClip(context)).scenes, -1).subjectAreas;

  expect((face.y + face.height / 2) / REEL_FORMAT.height).toBeCloseTo(head.y / context.source.height, 1);
});

test("plays exactly the trimmed part and freezes inside it", async () => {
  const context = await createClipContext({
    kind: "freeze",
    clips: [{ ...clip, trimStartMs: 100, trimEndMs: 400 }],
  });

  const ranges = (await planFreezeClip(context)).scenes.map((scene) => getSourceRange(scene.timing));

  const timesMs = ranges.flatMap(({ startMs, endMs }) => [startMs, endMs]).map(Math.round);
  expect([Math.min(...timesMs), Math.max(...timesMs)]).toEqual([100, 400]);
});

test("the crop of a landscape clip follows the runner", async () => {
  const wideClip = await createClip(directory, {
    motion: "run",
    size: { width: 840, height: 360 },
    durationMs: 1200,
  });

  const { scenes } = await planFreezeClip(await createClipContext({ kind: "freeze", clips: [wideClip] }));

  for (const scene of scenes) {
    const crop = getCropRectangle(wideClip.scene.size, scene.getCropCenter?.(0));
    const { pelvis } = getAthleteSkeleton(wideClip.scene, getSourceRange(scene.timing).startMs);
    expect(containsPoint(crop, pelvis)).toBe(true);
  }
});
