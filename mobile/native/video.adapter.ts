// `VideoProcessor` on react-native-compressor and expo-video-thumbnails.
import { getThumbnailAsync } from "expo-video-thumbnails";
import { Video } from "react-native-compressor";
import type { VideoProcessor } from "../src/services/adapters/video.types";
import { createStallMonitor } from "./stall-monitor";

/** The library's defaults are 640 pixels and under 2 Mbit/s. These give about 60 MB a minute. */
const COMPRESSION_OPTIONS = {
  compressionMethod: "manual",
  maxSize: 1920,
  bitrate: 8_000_000,
  progressDivider: 1,
} as const;

const FRAME_QUALITY = 0.7;

function getFileName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.lastIndexOf("/") + 1));
}

export const videoProcessor: VideoProcessor = {
  async compressVideo(uri, { signal, onProgress }) {
    const stallMonitor = createStallMonitor();
    let cancellationId = "";
    const options = { ...COMPRESSION_OPTIONS, getCancellationId: (id: string) => (cancellationId = id) };
    const start = () =>
      Video.compress(uri, options, (fraction) => {
        stallMonitor.recordProgress();
        onProgress?.(fraction);
      });
    const cancel = () => Video.cancelCompression(cancellationId);

    const outputUri = await stallMonitor.runTask({ start, cancel }, signal);
    // On iOS a failed export resolves with its input, which the caller would then delete as temporary.
    if (getFileName(outputUri) === getFileName(uri)) throw new Error(`Compression failed for uri=${uri}`);
    return outputUri;
  },

  // The native option is an integer.
  extractFrame: (uri, timeMs) => getThumbnailAsync(uri, { time: Math.round(timeMs), quality: FRAME_QUALITY }),
};
