// Decodes an uploaded JPEG to upright pixels.
import sharp from "sharp";
import { ApiError } from "../http/api-error";
import type { RgbImage } from "../vision/image";
import { UPLOAD_LIMITS } from "./limits";

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

// libvips' operation cache would keep recent photos in memory after the reply.
sharp.cache(false);

/** Resolves to `undefined` for a file that is not a readable JPEG. Throws for one with too many pixels. */
export async function decodePhoto(jpeg: Buffer, maxSide: number): Promise<RgbImage | undefined> {
  if (!jpeg.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) return undefined;
  const image = sharp(jpeg, { autoOrient: true, failOn: "truncated", limitInputPixels: false });
  const metadata = await image.metadata().catch(() => undefined);
  if (!metadata) return undefined;

  const { width, height } = metadata;
  if (width * height > UPLOAD_LIMITS.maxPhotoPixels) {
    throw new ApiError(
      "file_too_large",
      `A ${width}x${height} photo exceeds ${UPLOAD_LIMITS.maxPhotoPixels} pixels.`,
    );
  }

  const decoded = await image
    .resize(maxSide, maxSide, { fit: "inside", withoutEnlargement: true })
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => undefined);
  return decoded && { data: decoded.data, width: decoded.info.width, height: decoded.info.height };
}
