// Connectivity and foreground state as React values.
import { useSyncExternalStore } from "react";
import { useAdapters } from "./useAdapters";

export function useIsOnline(): boolean {
  const { isOnline } = useAdapters().system;
  return useSyncExternalStore(isOnline.subscribe, isOnline.getValue);
}

export function useIsForeground(): boolean {
  const { isForeground } = useAdapters().system;
  return useSyncExternalStore(isForeground.subscribe, isForeground.getValue);
}
