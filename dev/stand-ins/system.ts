// Connectivity, app state, the keychain and the share sheet.
import type {
  DeviceSystem,
  ShareSheet,
  TokenStore,
} from "@kilosnap/mobile/src/services/adapters/system.types";
import { fetchBlob, writeBlob } from "../phone/blob-store";
import { getPhoneState, updatePhoneState, usePhoneStore } from "../phone/phone.store";
import { openSettings } from "./permissions";

export const system: DeviceSystem = {
  isOnline: {
    getValue: () => navigator.onLine && !getPhoneState().isOffline,
    subscribe(listener) {
      const abortController = new AbortController();
      window.addEventListener("online", listener, { signal: abortController.signal });
      window.addEventListener("offline", listener, { signal: abortController.signal });
      const unsubscribe = usePhoneStore.subscribe((state, previousState) => {
        if (state.isOffline !== previousState.isOffline) listener();
      });
      return () => {
        abortController.abort();
        unsubscribe();
      };
    },
  },
  isForeground: {
    getValue: () => !getPhoneState().isInBackground,
    subscribe: (listener) =>
      usePhoneStore.subscribe((state, previousState) => {
        if (state.isInBackground !== previousState.isInBackground) listener();
      }),
  },
  openAppSettings: openSettings,
};

export const tokenStore: TokenStore = {
  readToken: async () => getPhoneState().keychainToken,
  writeToken: (keychainToken) => updatePhoneState({ keychainToken }),
  deleteToken: () => updatePhoneState({ keychainToken: null }),
};

export const shareSheet: ShareSheet = {
  async shareFile(uri, mimeType) {
    const blobKey = `shared/${crypto.randomUUID()}`;
    await writeBlob(blobKey, new Blob([await fetchBlob(uri)], { type: mimeType }));
    await updatePhoneState({ sharedFiles: [...getPhoneState().sharedFiles, { blobKey, mimeType }] });
  },
};
