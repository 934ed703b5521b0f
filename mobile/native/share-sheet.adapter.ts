// `ShareSheet` on expo-sharing. It sends the file alone: a caption removes Instagram from the iOS sheet.
import { shareAsync } from "expo-sharing";
import type { MediaMimeType } from "../src/services/adapters/library.types";
import type { ShareSheet } from "../src/services/adapters/system.types";

const UNIFORM_TYPE_IDENTIFIERS: Record<MediaMimeType, string> = {
  "image/jpeg": "public.jpeg",
  "image/png": "public.png",
  "video/mp4": "public.mpeg-4",
};

export const shareSheet: ShareSheet = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] }),
};
