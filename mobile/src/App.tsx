// The root component. An entry point hands it the adapters.
import { QueryClientProvider } from "@tanstack/react-query";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Button } from "./components/Button";
import { EmptyState } from "./components/EmptyState";
import { ToastHost } from "./components/ToastHost";
import { AdaptersContext } from "./hooks/useAdapters";
import { AppNavigation } from "./navigation/AppNavigation";
import { StartupGate } from "./providers/StartupGate";
import { queryClient } from "./query/queryClient";
import type { Adapters } from "./services/adapters/adapters.types";
import { createThemedStyles } from "./theme/useTheme";

function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Something went wrong"
      message="Your runs and projects are safe."
    >
      <Button label="Back to Home" onPress={resetErrorBoundary} />
    </EmptyState>
  );
}

export function App({ adapters }: { adapters: Adapters }) {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <AdaptersContext value={adapters}>
          <QueryClientProvider client={queryClient}>
            <StartupGate>
              <ErrorBoundary FallbackComponent={CrashFallback}>
                <AppNavigation />
              </ErrorBoundary>
              <ToastHost />
            </StartupGate>
          </QueryClientProvider>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
