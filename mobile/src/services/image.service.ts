// Re-encodes pictures. The output is upright and has no metadata, so it has no location.
// Each result is a temporary file; remove it with `FileStore.deleteTemporaryFile`.
import type { Size } from "@kilosnap/core/math";
import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
  type ImageResult,
  type SaveOptions,
} from "expo-image-manipulator";

interface JpegOptions {
  /** Smaller pictures are not enlarged. */
  maxLongSide: number;
  /** From 0 to 1. */
  quality: number;
  includeBase64?: boolean;
}

async function renderImage(source: string | ImageRef, size?: Size): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

/** Takes ownership of `image`: it is either returned or released. */
async function limitLongSide(image: ImageRef, maxLongSide: number): Promise<ImageRef> {
  const scale = maxLongSide / Math.max(image.width, image.height);
  if (scale >= 1) return image;
  try {
    const width = Math.max(1, Math.round(image.width * scale));
    const height = Math.max(1, Math.round(image.height * scale));
    return await renderImage(image, { width, height });
  } finally {
    image.release();
  }
}

async function encodeImage(
  sourceUri: string,
  maxLongSide: number,
  options: SaveOptions,
): Promise<ImageResult> {
  const image = await limitLongSide(await renderImage(sourceUri), maxLongSide);
  try {
    return await image.saveAsync(options);
  } finally {
    image.release();
  }
}

export function encodeJpeg(sourceUri: string, options: JpegOptions): Promise<ImageResult> {
  const { maxLongSide, quality, includeBase64 = false } = options;
  return encodeImage(sourceUri, maxLongSide, {
    format: SaveFormat.JPEG,
    compress: quality,
    base64: includeBase64,
  });
}

export function encodePng(sourceUri: string, maxLongSide: number): Promise<ImageResult> {
  return encodeImage(sourceUri, maxLongSide, { format: SaveFormat.PNG });
}
