// `DeviceSystem` on NetInfo, AppState and expo-linking.
import NetInfo from "@react-native-community/netinfo";
import { openSettings } from "expo-linking";
import { AppState } from "react-native";
import { createStore } from "zustand";
import type { DeviceSystem } from "../src/services/adapters/system.types";

export function createSystem(apiUrl: string): DeviceSystem {
  // Must precede the first subscription: by default NetInfo probes a Google address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // Any reply proves a connection. A backend in trouble must not read as "Offline".
    reachabilityTest: async () => true,
  });
  const onlineStore = createStore(() => true);
  // Both fields are null while unknown.
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onlineStore.setState(isConnected !== false && isInternetReachable !== false),
  );

  return {
    isOnline: { getValue: onlineStore.getState, subscribe: onlineStore.subscribe },
    isForeground: {
      // iOS reports "inactive" under a system prompt or the share sheet, where the app still runs.
      getValue: () => AppState.currentState !== "background",
      subscribe(listener) {
        const subscription = AppState.addEventListener("change", listener);
        return () => subscription.remove();
      },
    },
    openAppSettings: openSettings,
  };
}
