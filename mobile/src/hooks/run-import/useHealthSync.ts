// Checks the health store at launch and whenever the app comes to the foreground.
import { useEffect } from "react";
import { syncHealthRuns } from "../../services/health/health-sync.service";
import { useAdapters } from "../useAdapters";
import { usePermission } from "../usePermission";
import { useIsForeground } from "../useSystemState";

export function useHealthSync(): void {
  const adapters = useAdapters();
  const isForeground = useIsForeground();
  const { isAllowed } = usePermission("health");

  useEffect(() => {
    // The runner did not ask for this check, so a failure is only logged; the next check repeats it.
    if (isForeground && isAllowed) syncHealthRuns(adapters).catch(console.warn);
  }, [adapters, isForeground, isAllowed]);
}
