// The stand-ins that the development entry hands to <App>. The backend client is the app's real one.
import type { Adapters } from "@kilosnap/mobile/src/services/adapters/adapters.types";
import type { Backend } from "@kilosnap/mobile/src/services/adapters/backend.types";
import { BackendError } from "@kilosnap/mobile/src/services/http/backend-error";
import { createBackend } from "@kilosnap/mobile/src/services/http/backend.service";
import { getPhoneState } from "../phone/phone.store";
import { camera } from "./camera";
import { DateTimeDialog } from "./DateTimeDialog";
import { files } from "./files";
import { health } from "./health";
import { library } from "./library";
import { notifier } from "./notifier";
import { ocr } from "./ocr";
import { shareSheet, system, tokenStore } from "./system";
import { transfers } from "./transfers";
import { videoProcessor } from "./video";
import { viewCapture } from "./view-capture";

function rejectOfflineCall(): Promise<never> {
  return Promise.reject(new BackendError("network", "The phone panel has isOffline=true"));
}

const backend = new Proxy(createBackend({ baseUrl: `${location.origin}/api`, tokenStore, transfers }), {
  get: (target, methodName: keyof Backend) =>
    getPhoneState().isOffline ? rejectOfflineCall : target[methodName],
});

export const adapters: Adapters = {
  backend,
  camera,
  files,
  health,
  library,
  notifier,
  ocr,
  shareSheet,
  system,
  tokenStore,
  videoProcessor,
  viewCapture,
  DateTimeDialog,
};
