// The query client. Most queries read the phone itself, so none of them pauses when offline.
import { MutationCache, QueryClient } from "@tanstack/react-query";
import { showError } from "../services/toast.service";

/** Set as a mutation's `meta` when its screen shows the error itself; otherwise a toast shows it. */
export const INLINE_ERROR_META = { hasInlineError: true };

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false, refetchOnReconnect: false },
    mutations: { networkMode: "always" },
  },
  mutationCache: new MutationCache({
    onError(error, _variables, _result, mutation) {
      if (!mutation.meta?.hasInlineError) showError(error);
    },
  }),
});
