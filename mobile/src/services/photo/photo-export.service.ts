// Produces the file that a photo project exports: the finished JPEG or the transparent sticker.
import type { Size } from "@kilosnap/core/math";
import { getExportSize, MAX_PHOTO_LONG_SIDE } from "@kilosnap/core/photo/frame";
import { measureRegion, WHOLE_AREA } from "@kilosnap/core/photo/sample";
import { format } from "date-fns/format";
import type { PhotoEdit } from "../../store/photo-edit.types";
import type { FileStore } from "../adapters/files.types";
import type { MediaMimeType } from "../adapters/library.types";
import { UserFacingError } from "../errors";
import { readPhotoSample } from "./photo-sample.service";

export type ExportKind = "photo" | "sticker";

export type CaptureRequest = { kind: "photo"; path: string; size: Size } | { kind: "sticker"; path: string };

/** Mounts the requested picture and resolves once it has been written to `request.path`. */
export type CaptureImage = (request: CaptureRequest) => Promise<void>;

export interface ExportedFile {
  uri: string;
  mimeType: MediaMimeType;
  /** True when the phone could not draw the full size. */
  isReduced: boolean;
}

const EXPORT_DIRECTORY = "exports";
const FILE_FORMATS = {
  photo: { extension: "jpg", mimeType: "image/jpeg" },
  sticker: { extension: "png", mimeType: "image/png" },
} as const;

const LONG_SIDE_ATTEMPTS = [MAX_PHOTO_LONG_SIDE, 2048];
/** A single-colour JPEG takes at most 14 bits per 8×8 block (0.027 bytes per pixel) plus its headers. */
const BLANK_JPEG_LIMITS = { bytesPerPixel: 0.03, headerByteCount: 8192 };
const MAX_BLANK_LUMA_DEVIATION = 0.5;
const EXPORT_FAILED_MESSAGE =
  "The picture couldn’t be made. Your draft is safe. Free up some space and try again.";

async function isBlankJpeg(files: FileStore, path: string, { width, height }: Size): Promise<boolean> {
  const maxBlankByteCount =
    BLANK_JPEG_LIMITS.headerByteCount + width * height * BLANK_JPEG_LIMITS.bytesPerPixel;
  if ((await files.getByteCount(path)) > maxBlankByteCount) return false;
  const sample = await readPhotoSample(files, files.getUri(path));
  return measureRegion(sample.luma, WHOLE_AREA).deviation <= MAX_BLANK_LUMA_DEVIATION;
}

/** Resolves to the long-side limit at which the capture succeeded. */
async function capturePhoto(
  files: FileStore,
  edit: PhotoEdit,
  path: string,
  captureImage: CaptureImage,
): Promise<number> {
  for (const maxLongSide of LONG_SIDE_ATTEMPTS) {
    const size = getExportSize(edit.photo, edit.frame, edit.crop, maxLongSide);
    await captureImage({ kind: "photo", path, size });
    if (!(await isBlankJpeg(files, path, size))) return maxLongSide;
    await files.deletePath(path);
  }
  throw new Error(`capturePhoto: the capture was blank at maxLongSide=${LONG_SIDE_ATTEMPTS.join(" and ")}`);
}

export async function createExportFile(
  files: FileStore,
  edit: PhotoEdit,
  kind: ExportKind,
  captureImage: CaptureImage,
): Promise<ExportedFile> {
  const { extension, mimeType } = FILE_FORMATS[kind];
  const path = `${EXPORT_DIRECTORY}/Kilosnap-${format(Date.now(), "yyyyMMdd-HHmmss")}.${extension}`;
  try {
    // An app that was shared to may read the file after the share sheet closes, so it stays until the next export.
    await files.deletePath(EXPORT_DIRECTORY);
    if (kind === "sticker") {
      await captureImage({ kind, path });
      return { uri: files.getUri(path), mimeType, isReduced: false };
    }
    const maxLongSide = await capturePhoto(files, edit, path, captureImage);
    return { uri: files.getUri(path), mimeType, isReduced: maxLongSide < MAX_PHOTO_LONG_SIDE };
  } catch (cause) {
    throw new UserFacingError(`Failed to export kind=${kind}`, EXPORT_FAILED_MESSAGE, { cause });
  }
}
