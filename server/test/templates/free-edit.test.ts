// Free Edit keeps the runner's order and trims.
import { assertReelDuration } from "@kilosnap/server/templates/reel-renderer";
import { expect, test } from "vitest";
import { readFrameNumber, writeClip } from "../support/clips";
import { decodeFrames } from "../support/decode";
import { createTestDirectory } from "../support/directory";
import { renderReel } from "../support/reels";

const path = await writeClip(createTestDirectory(), { durationMs: 2000 });

async function renderFrameNumbers(
  ...trims: { trimStartMs?: number; trimEndMs?: number }[]
): Promise<number[]> {
  const reel = await renderReel({ kind: "free", clips: trims.map((trim) => ({ path, ...trim })) });
  return (await decodeFrames(reel.path)).map(readFrameNumber);
}

test("trims are exact to the frame, also across a keyframe", async () => {
  const frameNumbers = await renderFrameNumbers({ trimStartMs: 933, trimEndMs: 1067 }, { trimEndMs: 67 });
  expect(frameNumbers).toEqual([28, 29, 30, 31, 0, 1]);
});

test("a trim that ends slightly after the clip stops at its last frame", async () => {
  expect(await renderFrameNumbers({ trimStartMs: 1900, trimEndMs: 2100 })).toEqual([57, 58, 59]);
});

test.each([{ trimStartMs: 2100 }, { trimEndMs: 4000 }])(
  "%o is trim_out_of_range in a 2 s clip",
  async (trim) => {
    await expect(renderFrameNumbers(trim)).rejects.toMatchObject({ code: "trim_out_of_range" });
  },
);

test("clips that add up to more than 90 s are reel_too_long", () => {
  expect(() => assertReelDuration([60_000, 30_100])).toThrow(
    expect.objectContaining({ code: "reel_too_long" }),
  );
});
