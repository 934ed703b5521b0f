// Reads a tiny copy of a picture, on the device.
import { createPhotoSample, type PhotoSample } from "@kilosnap/core/photo/sample";
import { decode } from "jpeg-js";
import { toUint8Array } from "js-base64";
import type { FileStore } from "../adapters/files.types";
import { encodeJpeg } from "../image.service";

const SAMPLE_OPTIONS = { maxLongSide: 48, quality: 0.95, includeBase64: true };

export async function readPhotoSample(files: FileStore, imageUri: string): Promise<PhotoSample> {
  const { uri, base64 } = await encodeJpeg(imageUri, SAMPLE_OPTIONS);
  await files.deleteTemporaryFile(uri);
  if (!base64) throw new Error(`readPhotoSample: encodeJpeg returned no base64 for imageUri=${imageUri}`);
  const image = decode(toUint8Array(base64), { useTArray: true });
  return createPhotoSample(image.data, image);
}
