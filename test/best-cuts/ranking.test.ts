// How best cuts groups photos and picks the winner of each group.
import { findBestCuts } from "@kilosnap/server/bestcuts/best-cuts.service";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { createShot, drawParkPicture, type ShotOptions } from "../../dev/samples/burst-photos";

const runnerPicture = drawParkPicture({ seed: 1 });
const cleanShot = await createShot(runnerPicture);

/** Resolves to the indexes of the suggested photos, best first. */
async function suggestIndexes(jpegs: Buffer[], intervalMs = 500): Promise<number[]> {
  const photos = jpegs.map((jpeg, index) => ({
    assetId: String(index),
    takenAt: new Date(index * intervalMs).toISOString(),
    jpeg,
  }));
  return (await findBestCuts(photos)).map(({ assetId }) => Number(assetId));
}

describe("grouping", () => {
  test("a burst longer than 3 s chains into one group", async () => {
    expect(await suggestIndexes([cleanShot, cleanShot, cleanShot], 3000)).toHaveLength(1);
  });

  test("the same shot more than 3 s later is another group", async () => {
    expect(await suggestIndexes([cleanShot, cleanShot], 3001)).toHaveLength(2);
  });

  test("two different shots a second apart are two groups", async () => {
    const otherShot = drawParkPicture({ seed: 2, hasAthlete: false });

    expect(await suggestIndexes([cleanShot, otherShot], 1000)).toHaveLength(2);
  });

  test("a different shot within a burst does not split it", async () => {
    const otherShot = await sharp(cleanShot).rotate(90).toBuffer();

    expect(await suggestIndexes([cleanShot, otherShot, cleanShot])).toHaveLength(2);
  });

  test("a pan chains into one group although its ends differ", async () => {
    const pan = await Promise.all(
      [0, 0.06, 0.12, 0.18, 0.24, 0.3].map((x) =>
        createShot(runnerPicture, { view: { x, y: 0.25, width: 0.65, height: 0.65 } }),
      ),
    );

    expect(await suggestIndexes(pan.toSpliced(1, 4))).toHaveLength(2);
    expect(await suggestIndexes(pan)).toHaveLength(1);
  });

  test("a photo stored on its side is compared upright", async () => {
    const sidewaysShot = await sharp(cleanShot).rotate(-90).toBuffer();
    const taggedShot = await sharp(sidewaysShot).withMetadata({ orientation: 6 }).toBuffer();

    expect(await suggestIndexes([cleanShot, taggedShot])).toHaveLength(1);
  });
});

describe("the winner", () => {
  test.each<[string, ShotOptions]>([
    ["defocused", { defocusSigma: 1 }],
    ["motion-blurred", { motionBlur: { lengthPixels: 6, angle: 0 } }],
    ["defocused and noisy", { defocusSigma: 1.5, noiseLevel: 15 }],
    ["underexposed", { exposureStops: -1.5 }],
    ["overexposed", { exposureStops: 1.5 }],
  ])("is the clean shot, not the %s one", async (_defect, options) => {
    expect(await suggestIndexes([await createShot(runnerPicture, options), cleanShot])).toEqual([1]);
  });

  test("has a sharp runner, not a sharp background", async () => {
    const sharpBackground = drawParkPicture({ seed: 1, athleteBlurPixels: 4 });
    const sharpRunner = drawParkPicture({ seed: 1, backgroundBlurPixels: 4 });

    expect(await suggestIndexes([sharpBackground, sharpRunner])).toEqual([1]);
  });

  test("with a person ranks above the same view without one", async () => {
    const emptyShot = await createShot(drawParkPicture({ seed: 1, hasAthlete: false }));

    expect(await suggestIndexes([emptyShot, cleanShot], 60_000)).toEqual([1, 0]);
  });
});

test.each([
  ["greyscale", sharp(cleanShot).toColourspace("b-w")],
  ["CMYK", sharp(cleanShot).toColourspace("cmyk")],
  ["one-pixel", sharp(cleanShot).resize(1, 1)],
  ["black", sharp(cleanShot).linear(0)],
])("a %s JPEG gets a finite score", async (_description, image) => {
  const suggestions = await findBestCuts([
    { assetId: "a", takenAt: "2027-01-03T07:00:00Z", jpeg: await image.toBuffer() },
  ]);

  expect(suggestions.map(({ score }) => Number.isFinite(score))).toEqual([true]);
});
