// Lists the health store's runs for the import screen and imports the ticked ones.
import { formatCount } from "@kilosnap/core/text";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { queryKeys } from "../../query/queryKeys";
import { toggleCandidate, type ImportCandidate } from "../../services/health/health-candidates";
import { importSelectedRuns, readHealthListing } from "../../services/health/health-import.service";
import { showSuccess } from "../../services/toast.service";
import { useAdapters } from "../useAdapters";

/** Reads again when the app returns from Settings or from the store. */
export function useHealthListing() {
  const { health } = useAdapters();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.healthRuns,
    async queryFn() {
      const listing = await readHealthListing(health);
      void queryClient.invalidateQueries({ queryKey: queryKeys.permission("health") });
      return listing;
    },
    gcTime: 0,
    refetchOnWindowFocus: "always",
  });
}

export function useOpenHealthSettings() {
  const { health } = useAdapters();
  return useMutation({ mutationFn: () => health.openSettings() }).mutate;
}

export function useRunSelection(candidates: readonly ImportCandidate[]) {
  const [chosenIds, setChosenIds] = useState<readonly string[]>();
  const listRuns = (...statuses: ImportCandidate["status"][]) =>
    candidates.filter(({ status }) => statuses.includes(status)).map(({ run }) => run);
  const offeredRuns = listRuns("available", "declined", "duplicate");
  const selectedIds = chosenIds ?? listRuns("available").map(({ id }) => id);
  const selectedRuns = offeredRuns.filter(({ id }) => selectedIds.includes(id));

  const importRuns = useMutation({
    mutationFn: async () => {
      await importSelectedRuns(selectedRuns, offeredRuns);
      if (selectedRuns.length > 0) showSuccess(`${formatCount(selectedRuns.length, "run")} imported`);
    },
  });

  return {
    selectedIds,
    selectedCount: selectedRuns.length,
    offeredCount: offeredRuns.length,
    toggleRun: (candidate: ImportCandidate) => setChosenIds(toggleCandidate(selectedRuns, candidate)),
    selectAll: () => setChosenIds(listRuns("available", "declined").map(({ id }) => id)),
    clearSelection: () => setChosenIds([]),
    importRuns,
  };
}
