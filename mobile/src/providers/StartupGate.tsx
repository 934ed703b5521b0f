// Holds the splash screen until the fonts and the stored data are loaded.
import { useQuery } from "@tanstack/react-query";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { ErrorState } from "../components/EmptyState";
import { useAdapters } from "../hooks/useAdapters";
import { queryKeys } from "../query/queryKeys";
import { initializeApp } from "../services/startup.service";
import { loadFonts } from "../theme/fonts";

export function StartupGate({ children }: { children: ReactNode }) {
  const adapters = useAdapters();
  const { isPending, error, refetch } = useQuery({
    queryKey: queryKeys.startup,
    queryFn: () => Promise.all([loadFonts(), initializeApp(adapters)]),
    staleTime: Infinity,
  });

  useEffect(() => {
    if (!isPending) hideSplashScreen();
  }, [isPending]);

  if (isPending) return null;
  if (error) return <ErrorState title="Kilosnap couldn’t start" error={error} onRetry={refetch} />;
  return children;
}
