// The phone's photo library and the system picker.
import type { TimeWindow } from "@kilosnap/core/runs/media-window";
import type { PermissionGate } from "./permission.types";

export type MediaType = "photo" | "video";

export type MediaMimeType = "image/jpeg" | "image/png" | "video/mp4";

interface MediaMetadata {
  mediaType: MediaType;
  width: number;
  height: number;
  /** Null when the library has no capture time. Some phones stamp a video at its end. */
  capturedAtMs: number | null;
  /** 0 for photos. */
  durationMs: number;
}

export interface MediaAsset extends MediaMetadata {
  id: string;
  /** A still that expo-image can draw, for videos too, without downloading the original. */
  previewUri: string;
}

/** A temporary file from the system picker or the camera. It has no library id, so it must be copied. */
export interface MediaFile extends MediaMetadata {
  uri: string;
}

export interface AssetQuery {
  mediaType: MediaType;
  /** Inclusive bounds on the capture time; absent lists the whole library. */
  window?: TimeWindow;
  order: "oldest-first" | "newest-first";
  offset: number;
  limit: number;
}

export interface MediaLibrary extends PermissionGate {
  listAssets(query: AssetQuery): Promise<MediaAsset[]>;
  /** A readable file of the original; may download it. Rejects when the asset no longer exists. */
  getFileUri(assetId: string): Promise<string>;
  /** Opens the system picker, which needs no permission. Resolves to [] on cancel. */
  pickFiles(mediaType: MediaType, limit: number): Promise<MediaFile[]>;
  /** Asks for add-only access if needed. `uri` must end in the extension of `mimeType`. */
  saveFile(uri: string, mimeType: MediaMimeType): Promise<"saved" | "denied">;
  /** Under limited access, lets the runner change the selection; the result arrives through `subscribe`. */
  manageSelection(): Promise<void>;
  /** Calls `listener` when the library's visible content changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
