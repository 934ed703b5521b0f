// The video adapter, on the replies of react-native-compressor and expo-video-thumbnails.
import { beforeEach, expect, jest, test } from "@jest/globals";
import { getThumbnailAsync } from "expo-video-thumbnails";
import { Video } from "react-native-compressor";
import { STALL_TIMEOUT_MS } from "../../native/stall-monitor";
import { videoProcessor } from "../../native/video.adapter";

jest.mock("react-native-compressor", () => ({
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
}));
jest.mock("expo-video-thumbnails", () => ({ getThumbnailAsync: jest.fn() }));
jest.useFakeTimers();

const SOURCE_URI = "file:///cache/My clip.mov";
const compress = jest.mocked(Video.compress);

beforeEach(() => {
  jest.clearAllMocks();
  compress.mockImplementation((_uri, options) => new Promise(() => options?.getCancellationId?.("task-1")));
});

test("compresses to 1080p and not to the library's 640 pixels", async () => {
  compress.mockResolvedValue("file:///tmp/output.mp4");
  expect(await videoProcessor.compressVideo(SOURCE_URI, {})).toBe("file:///tmp/output.mp4");
  expect(compress.mock.lastCall?.[1]).toMatchObject({
    compressionMethod: "manual",
    maxSize: 1920,
    bitrate: 8e6,
  });
});

test("rejects when iOS reports a failed export by resolving with the source", async () => {
  compress.mockResolvedValue("file:///cache/My%20clip.mov");
  await expect(videoProcessor.compressVideo(SOURCE_URI, {})).rejects.toThrow("Compression failed");
});

test("an abort cancels the native task", async () => {
  const controller = new AbortController();
  const compression = videoProcessor.compressVideo(SOURCE_URI, { signal: controller.signal });
  controller.abort();
  await expect(compression).rejects.toThrow("aborted");
  expect(Video.cancelCompression).toHaveBeenCalledWith("task-1");
});

test("a compression that never settles times out", async () => {
  const rejection = expect(videoProcessor.compressVideo(SOURCE_URI, {})).rejects.toThrow("no progress");
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
  await rejection;
});

test("asks for a frame at whole milliseconds", async () => {
  await videoProcessor.extractFrame(SOURCE_URI, 1033.3);
  expect(getThumbnailAsync).toHaveBeenCalledWith(SOURCE_URI, expect.objectContaining({ time: 1033 }));
});
