// The state of one permission, read again whenever the app returns from Settings.
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { queryKeys } from "../query/queryKeys";
import { useAdapters } from "./useAdapters";

export type PermissionName = "health" | "library" | "notifier" | "camera";

export function usePermission(name: PermissionName) {
  const adapters = useAdapters();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.permission(name);

  const query = useQuery({
    queryKey,
    queryFn: () => adapters[name].getPermission(),
    staleTime: Infinity,
    refetchOnWindowFocus: "always",
  });
  const request = useMutation({
    mutationFn: () => adapters[name].requestPermission(),
    onSuccess: (newState) => queryClient.setQueryData(queryKey, newState),
  });
  const openSettings = useMutation({
    mutationFn: () =>
      name === "health" ? adapters.health.openSettings() : adapters.system.openAppSettings(),
  });
  const state = query.isError ? "undetermined" : query.data;

  return {
    /** Undefined until it has been read. */
    state,
    isAllowed: state === "granted" || state === "limited",
    request,
    /** Shows the system prompt if there has been none, and otherwise opens Settings. */
    changePermission: () => (state === "undetermined" ? request.mutate() : openSettings.mutate()),
  };
}
