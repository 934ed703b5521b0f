// Crop, zoom, grade and layers land on the frame and the pixels that the plan names.
import type { Frame } from "@kilosnap/server/render/frames";
import type { SceneLayer } from "@kilosnap/server/render/plan";
import { expect, test } from "vitest";
import { writeClip } from "../support/clips";
import { decodeFrames, getItem, getPixel } from "../support/decode";
import { createTestDirectory } from "../support/directory";
import { expectColour } from "../support/expect-colour";
import { renderPlan } from "../support/reels";

const CENTER = { x: 0.5, y: 0.5 };
const THREE_STILL_FRAMES = { type: "freeze", atMs: 0, durationMs: 100 } as const;

const directory = createTestDirectory();
// Three panels, each exactly one 9:16 crop wide, with a white band across the top eighth.
const clipPath = await writeClip(directory, {
  size: { width: 432, height: 256 },
  drawFrame(context) {
    for (const [index, colour] of ["#C82828", "#28C828", "#2828C8"].entries()) {
      context.fillStyle = colour;
      context.fillRect(index * 144, 0, 144, 256);
    }
    context.fillStyle = "#FFFFFF";
    context.fillRect(0, 0, 432, 32);
  },
});

function getPanelIndex(frame: Frame): number {
  return getPixel(frame, CENTER).findIndex((level) => level > 128);
}

test.each([
  ["a still", THREE_STILL_FRAMES],
  ["reversed play", { type: "play", startMs: 500, endMs: 400 } as const],
])("the crop moves with each frame of %s", async (_name, timing) => {
  const getCropCenter = (frameIndex: number) => ({ x: frameIndex / 2, y: 0.5 });
  const frames = await decodeFrames(await renderPlan(clipPath, [{ timing, getCropCenter }]));
  expect(frames.map(getPanelIndex)).toEqual([0, 1, 2]);
});

test("zoom magnifies about the centre from the first frame to the last", async () => {
  const videoPath = await renderPlan(clipPath, [{ timing: THREE_STILL_FRAMES, zoom: { from: 1, to: 1.25 } }]);
  const countWhiteRows = (frame: Frame) =>
    Array.from({ length: 96 }, (_, row) => getPixel(frame, { x: 0.5, y: (row + 0.5) / 192 })).filter(
      ([red]) => red > 150,
    ).length;
  expect((await decodeFrames(videoPath)).map(countWhiteRows)).toEqual([24, 15, 6]);
});

test("the grade dims and desaturates the frames that it names", async () => {
  const grades = [
    { brightness: 0.5, saturation: 1 },
    { brightness: 1, saturation: 1 },
    { brightness: 1, saturation: 0 },
  ];
  const getGrade = (frameIndex: number) => getItem(grades, frameIndex);
  const frames = await decodeFrames(await renderPlan(clipPath, [{ timing: THREE_STILL_FRAMES, getGrade }]));
  expectColour(getItem(frames, 0), CENTER, [20, 100, 20]);
  expectColour(getItem(frames, 1), CENTER, [40, 200, 40]);
  expectColour(getItem(frames, 2), CENTER, [154, 154, 154]);
});

test("a layer keeps its colour, moves with its frame and stays once it is static", async () => {
  const layer: SceneLayer = {
    size: { width: 199, height: 199 },
    staticFromFrameIndex: 1,
    getPosition: (frameIndex) => ({ x: 440, y: 400 + frameIndex * 460 }),
    drawFrame(context) {
      context.fillStyle = "#FF7A1A";
      context.fillRect(0, 0, 199, 199);
    },
  };
  const frames = await decodeFrames(
    await renderPlan(clipPath, [{ timing: THREE_STILL_FRAMES, layers: [layer] }]),
  );
  expectColour(getItem(frames, 0), CENTER, [40, 200, 40]);
  expectColour(getItem(frames, 1), CENTER, [255, 122, 26]);
  expectColour(getItem(frames, 2), CENTER, [255, 122, 26]);
});

test("an error thrown by a layer ends the render", async () => {
  const layer: SceneLayer = {
    size: { width: 2, height: 2 },
    getPosition: () => CENTER,
    drawFrame() {
      throw new Error("drawFrame failed");
    },
  };
  await expect(renderPlan(clipPath, [{ timing: THREE_STILL_FRAMES, layers: [layer] }])).rejects.toThrow(
    "drawFrame failed",
  );
});

test("a scene's layer and grade leave its neighbours in the same segment untouched", async () => {
  const layer: SceneLayer = {
    size: { width: 200, height: 200 },
    staticFromFrameIndex: 0,
    getPosition: () => ({ x: 440, y: 860 }),
    drawFrame(context) {
      context.fillStyle = "#FF7A1A";
      context.fillRect(0, 0, 200, 200);
    },
  };
  const plain = { timing: THREE_STILL_FRAMES };
  const decorated = { ...plain, layers: [layer], getGrade: () => ({ brightness: 0.5, saturation: 1 }) };

  const frames = await decodeFrames(await renderPlan(clipPath, [plain, decorated, plain]));

  for (const [index, frame] of frames.entries()) {
    const isDecorated = index >= 3 && index < 6;
    expectColour(frame, CENTER, isDecorated ? [255, 122, 26] : [40, 200, 40]);
    expectColour(frame, { x: 0.5, y: 0.9 }, isDecorated ? [20, 100, 20] : [40, 200, 40]);
  }
});
