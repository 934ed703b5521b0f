// Builds the adapters that the app uses on a phone.
import { Platform } from "react-native";
import type { Adapters } from "../src/services/adapters/adapters.types";
import { createBackend } from "../src/services/http/backend.service";
import { camera } from "./camera.adapter";
import { AndroidDateTimeDialog } from "./date-time/AndroidDateTimeDialog";
import { IosDateTimeDialog } from "./date-time/IosDateTimeDialog";
import { files } from "./files.adapter";
import { createHealthReader } from "./health/health.adapter";
import { library } from "./library/library.adapter";
import { createNotifier } from "./notifier.adapter";
import { createOcrReader } from "./ocr.adapter";
import { shareSheet } from "./share-sheet.adapter";
import { createSystem } from "./system.adapter";
import { tokenStore } from "./token-store.adapter";
import { transfers } from "./transfers.adapter";
import { videoProcessor } from "./video.adapter";
import { viewCapture } from "./view-capture.adapter";

export function createNativeAdapters(apiUrl: string): Adapters {
  const baseUrl = apiUrl.trim().replace(/\/+$/, "");
  return {
    backend: createBackend({ baseUrl, tokenStore, transfers }),
    camera,
    files,
    health: createHealthReader(),
    library,
    notifier: createNotifier(),
    ocr: createOcrReader(),
    shareSheet,
    system: createSystem(baseUrl),
    tokenStore,
    videoProcessor,
    viewCapture,
    DateTimeDialog: Platform.OS === "android" ? AndroidDateTimeDialog : IosDateTimeDialog,
  };
}
