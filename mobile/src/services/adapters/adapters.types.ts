// Everything outside the app's own source. An entry point builds these and hands them to <App>.
import type { Backend } from "./backend.types";
import type { FileStore } from "./files.types";
import type { HealthReader } from "./health.types";
import type { MediaLibrary } from "./library.types";
import type { Notifier } from "./notifications.types";
import type { OcrReader } from "./ocr.types";
import type { DateTimeDialog, DeviceSystem, ShareSheet, TokenStore, ViewCapture } from "./system.types";
import type { Camera, VideoProcessor } from "./video.types";

export interface Adapters {
  backend: Backend;
  camera: Camera;
  files: FileStore;
  health: HealthReader;
  library: MediaLibrary;
  notifier: Notifier;
  ocr: OcrReader;
  shareSheet: ShareSheet;
  system: DeviceSystem;
  tokenStore: TokenStore;
  videoProcessor: VideoProcessor;
  viewCapture: ViewCapture;
  DateTimeDialog: DateTimeDialog;
}
