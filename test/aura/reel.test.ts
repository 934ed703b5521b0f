// Renders one Shoe Aura reel from a generated throw and checks its decoded frames and sound.
import path from "node:path";
import { getDistance, type Point } from "@kilosnap/core/math";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import { SAMPLE_RATE } from "@kilosnap/server/render/audio";
import type { Frame } from "@kilosnap/server/render/frames";
import { getCropRectangle, mapToOutput } from "@kilosnap/server/render/framing";
import { countSceneFrames, getSourceTime } from "@kilosnap/server/render/timing";
import { planAuraClip } from "@kilosnap/server/templates/aura/aura";
import { beforeAll, expect, test } from "vitest";
import { locateShoe } from "../../dev/samples/throw/draw-shoe";
import { writeThrowClip } from "../../dev/samples/throw/throw-clip";
import { decodeAudio, decodeFrames, getItem, getPixel, type Rgb } from "../../server/test/support/decode";
import { createTestDirectory } from "../../server/test/support/directory";
import { createClipContext, createRunStats, renderPlan } from "../../server/test/support/reels";

const [THROW_SCENE, IGNITION_SCENE, RETURN_SCENE, HOLD_SCENE] = [0, 1, 2, 3];
const clipPath = path.join(createTestDirectory(), "throw.mp4");

/** Pairs each decoded frame with the true position of the shoe in it, in output pixels. */
async function renderAuraReel() {
  const truth = await writeThrowClip(clipPath);
  const context = await createClipContext({
    kind: "aura",
    clips: [{ path: clipPath }],
    aura: { colour: "violet" },
  });
  const plan = await planAuraClip(context);
  const reelPath = await renderPlan(clipPath, plan.scenes);
  const pictures = await decodeFrames(reelPath);
  const frames = plan.scenes
    .flatMap((scene, sceneIndex) =>
      Array.from({ length: countSceneFrames(scene.timing) }, (_, frameIndex) => {
        const crop = getCropRectangle(context.source, scene.getCropCenter?.(frameIndex));
        const { center, length } = locateShoe(truth.scenario, getSourceTime(scene.timing, frameIndex) / 1000);
        return {
          sceneIndex,
          shoe: mapToOutput(center, crop),
          shoeLength: (length * REEL_FORMAT.width) / crop.width,
        };
      }),
    )
    .map((frame, index) => ({ ...frame, picture: getItem(pictures, index) }));
  return { truth, plan, frames, samples: await decodeAudio(reelPath) };
}

let reel: Awaited<ReturnType<typeof renderAuraReel>>;
beforeAll(async () => {
  reel = await renderAuraReel();
});

function listSceneFrames(sceneIndex: number) {
  return reel.frames.filter((frame) => frame.sceneIndex === sceneIndex);
}

/** Bright, saturated violet. The white sole blurred against the dusk sky is only pale violet. */
function isGlow([red, green, blue]: Rgb): boolean {
  return blue > 200 && blue > green + 80 && red > green + 20;
}

function isShoeUpper([red, green, blue]: Rgb): boolean {
  return red > 200 && green < 150 && blue < 130;
}

/** In output pixels. */
function findPixels(picture: Frame, isMatch: (colour: Rgb) => boolean): Point[] {
  return Array.from({ length: picture.width * picture.height }, (_, index) => ({
    x: ((index % picture.width) + 0.5) / picture.width,
    y: (Math.floor(index / picture.width) + 0.5) / picture.height,
  }))
    .filter((point) => isMatch(getPixel(picture, point)))
    .map(({ x, y }) => ({ x: x * REEL_FORMAT.width, y: y * REEL_FORMAT.height }));
}

function measureLoudness({ timeMs }: Frame): number {
  const startIndex = Math.round((timeMs * SAMPLE_RATE) / 1000);
  const samples = reel.samples.subarray(startIndex, startIndex + SAMPLE_RATE / 10);
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

test("the glow is absent on the way out", () => {
  const glowCounts = listSceneFrames(THROW_SCENE).map(({ picture }) => findPixels(picture, isGlow).length);

  expect(Math.max(...glowCounts)).toBe(0);
});

test("the glow surrounds the shoe in every frame of the way back and the hold", () => {
  const quadrantCounts = [...listSceneFrames(RETURN_SCENE), ...listSceneFrames(HOLD_SCENE)].map(
    ({ picture, shoe, shoeLength }) => {
      const nearby = findPixels(picture, isGlow).filter(
        (pixel) => getDistance(pixel, shoe) < 0.75 * shoeLength,
      );
      return new Set(nearby.map(({ x, y }) => `${x > shoe.x},${y > shoe.y}`)).size;
    },
  );

  expect(Math.min(...quadrantCounts)).toBe(4);
});

test("the glow stays near the shoe once the burst has faded", () => {
  const { picture, shoe, shoeLength } = getItem(reel.frames, -1);

  const distances = findPixels(picture, isGlow).map((pixel) => getDistance(pixel, shoe));

  expect(Math.max(...distances)).toBeLessThan(2 * shoeLength);
});

test("the shoe keeps its own colour inside the glow", () => {
  const upperCounts = listSceneFrames(RETURN_SCENE).map(
    ({ picture, shoe, shoeLength }) =>
      findPixels(picture, isShoeUpper).filter((pixel) => getDistance(pixel, shoe) < shoeLength / 2).length,
  );

  expect(Math.min(...upperCounts)).toBeGreaterThan(10);
});

test("the scene is dimmed at the turn", () => {
  const ground = { x: 0.5, y: 0.97 };

  const [redBefore] = getPixel(getItem(listSceneFrames(THROW_SCENE), -1).picture, ground);
  const [redAtTurn] = getPixel(getItem(listSceneFrames(RETURN_SCENE), 0).picture, ground);

  expect(redAtTurn).toBeLessThan(0.8 * redBefore);
});

test("the shoe does not jump at the turn", () => {
  const before = getItem(listSceneFrames(IGNITION_SCENE), -1);
  const after = getItem(listSceneFrames(RETURN_SCENE), 0);

  const beforePixels = findPixels(before.picture, isShoeUpper);
  const shifts = findPixels(after.picture, isShoeUpper).map((pixel) =>
    Math.min(...beforePixels.map((other) => getDistance(pixel, other))),
  );

  expect(Math.max(...shifts)).toBeLessThan(0.1 * after.shoeLength);
});

test("the way out has the clip's own sound", () => {
  expect(getItem(reel.plan.scenes, THROW_SCENE).audio).toBe("source");
  expect(measureLoudness(getItem(reel.frames, 10).picture)).toBeGreaterThan(0.002);
});

test("the sound rises on the way back and peaks at the catch", () => {
  const early = measureLoudness(getItem(listSceneFrames(RETURN_SCENE), 3).picture);
  const late = measureLoudness(getItem(listSceneFrames(RETURN_SCENE), -5).picture);
  const atCatch = measureLoudness(getItem(listSceneFrames(HOLD_SCENE), 0).picture);

  expect(late).toBeGreaterThan(2 * early);
  expect(atCatch).toBeGreaterThan(late);
});

test("the track gives the shoe's centre in fractions of the source frame", () => {
  const { timeMs, x, y } = getItem(reel.truth.flight, 15);

  expect(reel.plan.track).toContainEqual({
    timeMs: expect.closeTo(timeMs, 0),
    x: expect.closeTo(x, 1.5),
    y: expect.closeTo(y, 1.5),
  });
});

test("the stats, when chosen, are added to the hold only", async () => {
  const overlay = {
    style: "numbers",
    unit: "km",
    fields: { distance: true, time: true, pace: true },
  } as const;
  const context = await createClipContext({
    kind: "aura",
    clips: [{ path: clipPath }],
    run: createRunStats(5),
    overlay,
  });

  const { scenes } = await planAuraClip(context);

  const addedCounts = scenes.map(
    (scene, index) => scene.layers.length - getItem(reel.plan.scenes, index).layers.length,
  );
  expect(addedCounts).toEqual([0, 0, 0, 1]);
});
