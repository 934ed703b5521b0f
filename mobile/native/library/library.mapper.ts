// Maps the replies of expo-media-library and expo-image-picker to the app's media types.
import type { ImagePickerAsset } from "expo-image-picker";
import type { AssetMetadata } from "expo-media-library";
import type { MediaAsset, MediaFile, MediaType } from "../../src/services/adapters/library.types";

export function mapLibraryAsset(metadata: AssetMetadata, mediaType: MediaType): MediaAsset {
  return {
    id: metadata.id,
    // The id is a ph:// or content:// URI, from which expo-image draws a still without the original.
    previewUri: metadata.id,
    mediaType,
    width: metadata.width ?? 0,
    height: metadata.height ?? 0,
    capturedAtMs: metadata.creationTime ?? null,
    durationMs: metadata.duration ?? 0,
  };
}

/** EXIF writes "2027:01:03 07:10:00". Without an offset tag, it is read in the phone's time zone. */
function parseExifTime(exif: ImagePickerAsset["exif"]): number | null {
  const match = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/.exec(String(exif?.DateTimeOriginal));
  if (match === null) return null;
  const [, year, month, day, time] = match;
  const timeMs = Date.parse(`${year}-${month}-${day}T${time}${exif?.OffsetTimeOriginal ?? ""}`);
  return Number.isNaN(timeMs) ? null : timeMs;
}

export function mapPickedFile(asset: ImagePickerAsset, mediaType: MediaType): MediaFile {
  const { uri, width, height, duration, exif } = asset;
  return { uri, mediaType, width, height, capturedAtMs: parseExifTime(exif), durationMs: duration ?? 0 };
}
