// Reads sizes, durations and frames with the browser's own decoders.
import type { Size } from "@kilosnap/core/math";

const PREVIEW_LONG_SIDE = 960;

export interface DecodedMedia extends Size {
  durationMs: number;
  preview: Blob;
}

function waitForVideoEvent(video: HTMLVideoElement, eventName: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, resolve, { once: true });
    video.addEventListener("error", () => reject(new Error(`Video decode failed: ${video.error?.message}`)));
  });
}

function encodePreview(source: CanvasImageSource, { width, height }: Size): Promise<Blob> {
  const scale = Math.min(1, PREVIEW_LONG_SIDE / Math.max(width, height));
  const canvas = new OffscreenCanvas(Math.round(width * scale), Math.round(height * scale));
  canvas.getContext("2d")?.drawImage(source, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: "image/jpeg", quality: 0.9 });
}

export async function decodeVideo(url: string, timeMs: number): Promise<DecodedMedia> {
  const video = Object.assign(document.createElement("video"), { src: url, muted: true, preload: "auto" });
  try {
    await waitForVideoEvent(video, "loadeddata");
    video.currentTime = timeMs / 1000;
    await waitForVideoEvent(video, "seeked");
    const size = { width: video.videoWidth, height: video.videoHeight };
    const preview = await encodePreview(video, size);
    // A MediaRecorder file states no duration until its end has been reached.
    if (video.duration === Infinity) {
      video.currentTime = Number.MAX_SAFE_INTEGER;
      await waitForVideoEvent(video, "seeked");
    }
    return { ...size, durationMs: Math.round(video.duration * 1000), preview };
  } finally {
    video.removeAttribute("src");
    video.load();
  }
}

export async function decodePhoto(blob: Blob): Promise<DecodedMedia> {
  const bitmap = await createImageBitmap(blob);
  const size = { width: bitmap.width, height: bitmap.height };
  const preview = await encodePreview(bitmap, size);
  bitmap.close();
  return { ...size, durationMs: 0, preview };
}
