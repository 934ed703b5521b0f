// Video compression, frame thumbnails and recording.
import type { ComponentType, Ref } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import type { MediaFile } from "./library.types";
import type { PermissionGate } from "./permission.types";

export interface CompressionOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

export interface VideoFrame {
  uri: string;
  /** Upright size in pixels. */
  width: number;
  height: number;
}

export interface VideoProcessor {
  /** Resolves to a temporary MP4 of at most 1080p, never to `uri` itself. Location tags may survive. */
  compressVideo(uri: string, options: CompressionOptions): Promise<string>;
  /** Resolves to a temporary JPEG. */
  extractFrame(uri: string, timeMs: number): Promise<VideoFrame>;
}

export interface RecorderHandle {
  /** Resolves when `maxDurationS` has passed or `stopRecording` is called. */
  recordVideo(maxDurationS: number): Promise<MediaFile>;
  stopRecording(): void;
}

export interface ViewfinderProps {
  ref: Ref<RecorderHandle>;
  facing: "front" | "back";
  style: StyleProp<ViewStyle>;
  onReady: () => void;
  onError: (error: Error) => void;
}

/** The permission is the camera's; a recording is silent when only the microphone is refused. */
export interface Camera extends PermissionGate {
  Viewfinder: ComponentType<ViewfinderProps>;
}
