// Turns a picture into the dark-on-white versions that Tesseract reads best.
import sharp from "sharp";

/** Tesseract loses very large digits, so it also reads a reduced copy. */
const PASS_WIDTHS = [1300, 560];
/** As a fraction of the width: wider than a stroke, so that text barely affects the background estimate. */
const BACKGROUND_WINDOW = 0.11;
const BACKGROUND_WIDTH = 100;
/** Differences from the background, of 255: below the first is noise, and the second is full ink. */
const CONTRAST_RANGE = { min: 16, max: 120 };
const MAX_ASPECT_RATIO = 8;

export interface PreparedPicture {
  png: Buffer;
  width: number;
}

/** Ink is the distance from the local background colour, which covers light, dark and coloured text at once. */
async function extractInk(picture: Buffer, maxWidth: number): Promise<PreparedPicture> {
  const { data, info } = await sharp(picture)
    .autoOrient()
    .flatten({ background: "#606060" })
    .toColourspace("srgb")
    .resize(maxWidth, maxWidth * MAX_ASPECT_RATIO, { fit: "inside" })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const thumbnail = await sharp(data, { raw: { width, height, channels } })
    .resize(BACKGROUND_WIDTH)
    .png()
    .toBuffer();
  const smoothed = await sharp(thumbnail)
    .median(Math.round(BACKGROUND_WIDTH * BACKGROUND_WINDOW))
    .toBuffer();
  const background = await sharp(smoothed).resize(width, height, { fit: "fill" }).raw().toBuffer();

  const pixels = new Uint8ClampedArray(width * height);
  for (let index = 0; index < pixels.length; index++) {
    let contrast = 0;
    for (let offset = index * channels; offset < (index + 1) * channels; offset++) {
      contrast = Math.max(contrast, Math.abs((data[offset] ?? 0) - (background[offset] ?? 0)));
    }
    pixels[index] = (255 * (CONTRAST_RANGE.max - contrast)) / (CONTRAST_RANGE.max - CONTRAST_RANGE.min);
  }
  return {
    png: await sharp(pixels, { raw: { width, height, channels: 1 } })
      .png()
      .toBuffer(),
    width,
  };
}

export function preparePicture(picture: Buffer): Promise<PreparedPicture[]> {
  return Promise.all(PASS_WIDTHS.map((width) => extractInk(picture, width)));
}
