// Text recognition on drawn pictures of the kinds that page layout analysis loses.
import sharp from "sharp";
import { afterAll, expect, test } from "vitest";
import { createRecognizer } from "../../dev/ocr/recognizer";

const recognizer = await createRecognizer();
afterAll(() => recognizer.terminate());

const WHITE_TIME = '<text x="200" y="320" font-size="56" fill="white">52:30</text>';

function drawPicture(content: string) {
  const attributes =
    'width="600" height="900" font-family="Liberation Sans, Arial, sans-serif" font-weight="bold"';
  return sharp(Buffer.from(`<svg ${attributes}>${content}</svg>`));
}

function drawBackground(colour: string): string {
  return `<rect width="600" height="900" fill="${colour}"/>`;
}

async function readTexts(picture: Buffer): Promise<string[]> {
  return (await recognizer.readPicture(picture)).lines.map(({ text }) => text);
}

test.each([
  ["on a pale sky", drawBackground("#C4CCD6")],
  ["across an edge in a photo", `${drawBackground("#9DB4D0")}<path d="M0 0L560 600H0Z" fill="#7A1F1F"/>`],
  [
    "inside a ring",
    `${drawBackground("black")}<circle cx="272" cy="300" r="100" fill="none" stroke="white" stroke-width="6"/>`,
  ],
  [
    "over a pale watermark",
    `${drawBackground("#303030")}<text x="150" y="308" font-size="26" fill="#E2E2E2">Shot on a phone camera</text>`,
  ],
  ["on a transparent sticker", ""],
])("reads white text %s", async (_description, background) => {
  expect(
    await readTexts(
      await drawPicture(background + WHITE_TIME)
        .png()
        .toBuffer(),
    ),
  ).toContain("52:30");
});

test("reads a very large figure with its decimal comma", async () => {
  const picture = drawPicture(`${drawBackground("white")}<text x="40" y="400" font-size="190">12,48</text>`);
  expect(await readTexts(await picture.png().toBuffer())).toContain("12,48");
});

test("gives frames in the upright picture when EXIF rotates it", async () => {
  const upright = await drawPicture(drawBackground("black") + WHITE_TIME)
    .png()
    .toBuffer();
  const picture = await sharp(upright).rotate(270).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  expect(await recognizer.readPicture(picture)).toMatchObject({
    width: 600,
    height: 900,
    lines: [{ text: "52:30", frame: { left: expect.closeTo(202, -1), top: expect.closeTo(280, -1) } }],
  });
});

test("reads a JPEG whose end is missing", async () => {
  const picture = await drawPicture(drawBackground("black") + WHITE_TIME)
    .jpeg()
    .toBuffer();
  expect(await readTexts(picture.subarray(0, -100))).toContain("52:30");
});
