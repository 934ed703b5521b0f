// Video processing: frames come from the browser's decoder, and compression is a plain copy.
import type { VideoProcessor } from "@kilosnap/mobile/src/services/adapters/video.types";
import { fetchBlob } from "../phone/blob-store";
import { decodeVideo } from "../phone/media-decoder";

export const videoProcessor: VideoProcessor = {
  async compressVideo(uri, { onProgress }) {
    const blob = await fetchBlob(uri);
    onProgress?.(1);
    return URL.createObjectURL(blob);
  },
  async extractFrame(uri, timeMs) {
    const { preview, width, height } = await decodeVideo(uri, timeMs);
    return { uri: URL.createObjectURL(preview), width, height };
  },
};
