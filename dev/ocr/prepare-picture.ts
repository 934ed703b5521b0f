// Decodes a picture, and redraws each line of its text in the form that Tesseract reads best.
import sharp from "sharp";
import type { GreyImage } from "./components";
import type { TextRegion } from "./detect-text";

/** About one phone screen. Every picture is scaled to this area, which bounds the work. */
const PIXEL_COUNT = 3_000_000;
const TEXT_HEIGHT = 30;
const MARGIN = 10;
/** The range of brightness around the threshold that is kept as anti-aliasing. */
const RAMP_WIDTH = 60;

export async function decodePicture(picture: Buffer) {
  // Phones show a JPEG whose end is missing, so it is read too.
  const decoder = sharp(picture, { autoOrient: true, failOn: "none" });
  const size = (await decoder.metadata()).autoOrient;
  const { data, info } = await decoder
    // Grey shows both the white and the black text of a transparent sticker.
    .flatten({ background: "#808080" })
    .resize(Math.ceil(Math.sqrt((PIXEL_COUNT * size.width) / size.height)))
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const image: GreyImage = { pixels: data, width: info.width, height: info.height };
  return { size, image };
}

/** Draws the region's components alone, black on white, with its width multiplied by `stretch`. */
export async function drawRegion(
  { image, threshold, components, frame, textHeight }: TextRegion,
  stretch: number,
) {
  // One pixel around each span keeps its anti-aliased edge.
  const [left, top, width, height] = [frame.left - 1, frame.top - 1, frame.width + 2, frame.height + 2];
  const pixels = new Uint8ClampedArray(width * height).fill(255);
  for (const span of components.flatMap(({ spans }) => spans)) {
    for (let y = span.y - 1; y <= span.y + 1; y++) {
      for (let x = span.left - 1; x <= span.right; x++) {
        const brightness = image.pixels[y * image.width + x] ?? 0;
        pixels[(y - top) * width + x - left] = 255 * (0.5 - (brightness - threshold) / RAMP_WIDTH);
      }
    }
  }

  const scale = TEXT_HEIGHT / textHeight;
  const png = await sharp(pixels, { raw: { width, height, channels: 1 } })
    .resize(Math.ceil(width * scale * stretch), Math.ceil(height * scale), { fit: "fill" })
    .extend({ top: MARGIN, bottom: MARGIN, left: MARGIN, right: MARGIN, background: "white" })
    .toColourspace("b-w")
    .png()
    .toBuffer();
  return { png, getImageX: (drawnX: number) => left + (drawnX - MARGIN) / scale / stretch };
}
