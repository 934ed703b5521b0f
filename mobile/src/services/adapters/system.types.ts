// Small operating system services: secure storage, sharing, view capture, connectivity, app state and date input.
import type { ComponentType } from "react";
import type { View } from "react-native";
import type { MediaMimeType } from "./library.types";

export interface TokenStore {
  /** Null when no token is stored. Rejects when the store is unreadable, which is not a sign-out. */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface ShareSheet {
  /** Shares one file without a caption. Resolves on cancel too. */
  shareFile(uri: string, mimeType: MediaMimeType): Promise<void>;
}

export interface ViewCapture {
  /**
   * Writes a mounted view to `path` of the `FileStore`, at the screen's pixel density. `quality` is from 0 to 1.
   * A capture is new pixels, so it has no location metadata.
   */
  writeJpeg(view: View, path: string, quality: number): Promise<void>;
}

/** An observable boolean in the shape that `useSyncExternalStore` takes. */
export interface ObservableFlag {
  getValue: () => boolean;
  subscribe: (listener: () => void) => () => void;
}

export interface DeviceSystem {
  /** True while connectivity is unknown. */
  isOnline: ObservableFlag;
  isForeground: ObservableFlag;
  openAppSettings(): Promise<void>;
}

export interface DateTimeDialogProps {
  value: Date;
  maximumDate: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** Asks for a date and a time while it is mounted. */
export type DateTimeDialog = ComponentType<DateTimeDialogProps>;
