// The best cuts of a set of photos. Nothing is sent until the runner is signed in and has agreed to it.
import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { queryKeys } from "../../query/queryKeys";
import type { MediaAsset } from "../../services/adapters/library.types";
import { requireSignIn } from "../../services/auth/sign-in-gate.service";
import { findBestCuts } from "../../services/best-cuts/best-cuts.service";
import { useSignedInAccount } from "../../store/auth.store";
import { updateSettings, useSetting } from "../../store/settings.store";
import { useAdapters } from "../useAdapters";
import { useIsOnline } from "../useSystemState";

export function useBestCuts(photos: readonly MediaAsset[]) {
  const adapters = useAdapters();
  const isOnline = useIsOnline();
  const isSignedIn = useSignedInAccount() !== null;
  const hasAcceptedUpload = useSetting("hasAcceptedBestCutsUpload");
  const [progress, setProgress] = useState(0);

  const suggestions = useQuery({
    queryKey: queryKeys.bestCuts(photos.map((photo) => photo.id)),
    queryFn: ({ signal }) => findBestCuts(adapters, photos, { signal, onProgress: setProgress }),
    enabled: photos.length > 0 && isOnline && isSignedIn && hasAcceptedUpload,
    staleTime: Infinity,
  });

  /** Call it only from a button beside the text that says that photos will be sent. */
  const acceptUpload = useMutation({
    async mutationFn() {
      if (await requireSignIn()) await updateSettings({ hasAcceptedBestCutsUpload: true });
    },
  });

  return { suggestions, progress, isSignedIn, acceptUpload };
}
