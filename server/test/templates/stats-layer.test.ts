// Where the stats are drawn and in which ink.
import { overlayStyleSchema } from "@kilosnap/core/overlay/options";
import { getFaceBand } from "@kilosnap/core/reels/stats-placement";
import type { ScenePlan } from "@kilosnap/server/render/plan";
import { addStatsOverlay } from "@kilosnap/server/templates/stats-layer";
import { createCanvas } from "@napi-rs/canvas";
import { expect, test } from "vitest";
import { writeClip } from "../support/clips";
import { getItem } from "../support/decode";
import { createTestDirectory } from "../support/directory";
import { createClipContext, createJobRequest, createRunStats, type ReelInput } from "../support/reels";

const SCENE: ScenePlan = { timing: { type: "play", startMs: 0, endMs: 100 }, audio: "silent", layers: [] };

const directory = createTestDirectory();

async function createSkyContext(skyColour: string, skyFraction = 0.5) {
  const path = await writeClip(directory, {
    durationMs: 100,
    drawFrame(context) {
      context.fillStyle = skyColour;
      context.fillRect(0, 0, context.canvas.width, context.canvas.height * skyFraction);
    },
  });
  return createClipContext({ kind: "free", clips: [{ path }] });
}

const contexts = { bright: await createSkyContext("#F0F4FA"), dark: await createSkyContext("#101830") };

async function createLayer(overlay: ReelInput["overlay"], context = contexts.dark, scene = SCENE) {
  const request = createJobRequest({ kind: "free", clips: [], run: createRunStats(420), overlay });
  return getItem((await addStatsOverlay(scene, { ...context, request })).layers, 0);
}

test.each(overlayStyleSchema.options)(
  "%s stays inside Instagram's safe zone while it enters",
  async (style) => {
    for (const subjectAreas of [[], [getFaceBand(300)]]) {
      const { size, getPosition } = await createLayer({ style, ink: "light" }, contexts.dark, {
        ...SCENE,
        subjectAreas,
      });
      for (const { x, y } of [getPosition(0), getPosition(60)]) {
        expect(
          Math.min(x - 65, y - 269, 1015 - (x + size.width), 1248 - (y + size.height)),
        ).toBeGreaterThanOrEqual(0);
      }
    }
  },
);

test("the stats move below a face that they would cover", async () => {
  const layer = await createLayer({ style: "ticket" }, contexts.dark, {
    ...SCENE,
    subjectAreas: [getFaceBand(450)],
  });
  expect(layer.getPosition(60).y).toBeGreaterThan(450);
});

test.each([
  { sky: "bright", ink: undefined, hasWhiteText: false },
  { sky: "dark", ink: undefined, hasWhiteText: true },
  { sky: "bright", ink: "light", hasWhiteText: true },
] as const)(
  "on a $sky sky with ink $ink, white text is $hasWhiteText",
  async ({ sky, ink, hasWhiteText }) => {
    const layer = await createLayer({ style: "numbers", ink }, contexts[sky]);
    const context = createCanvas(400, 400).getContext("2d");
    layer.drawFrame(context, 60);
    expect(new Uint32Array(context.getImageData(0, 0, 400, 400).data.buffer).includes(0xffffffff)).toBe(
      hasWhiteText,
    );
  },
);

test.each([
  ["partly bright", 0.28, true],
  ["wholly bright", 0.5, false],
])("whether numbers on a %s background get a scrim", async (_name, skyFraction, hasScrim) => {
  const layer = await createLayer({ style: "numbers" }, await createSkyContext("#F0F4FA", skyFraction));
  const context = createCanvas(200, 200).getContext("2d");
  layer.drawFrame(context, 60);
  const [, , , marginAlpha = 0] = context.getImageData(2, 100, 1, 1).data;
  expect(marginAlpha > 100).toBe(hasScrim);
});
