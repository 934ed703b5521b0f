// Tells TanStack Query when the app returns to the foreground and when the photo library changes.
import { focusManager, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { queryKeys } from "../query/queryKeys";
import { useAdapters } from "./useAdapters";
import { usePermission } from "./usePermission";
import { useIsForeground } from "./useSystemState";

export function useQueryInvalidation(): void {
  const { library } = useAdapters();
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const { isAllowed } = usePermission("library");

  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);

  useEffect(() => {
    // On iOS, observing the library before access is granted would show the permission prompt.
    if (!isAllowed || !isForeground) return;
    const invalidateLibrary = () => void queryClient.invalidateQueries({ queryKey: queryKeys.library.root });
    invalidateLibrary();
    return library.subscribe(invalidateLibrary);
  }, [library, queryClient, isAllowed, isForeground]);
}
