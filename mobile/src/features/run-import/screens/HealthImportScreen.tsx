// Lets the runner tick the health store's recent runs for import.
import { LoadingState } from "../../../components/LoadingState";
import { Screen } from "../../../components/Screen";
import { useHealthListing } from "../../../hooks/run-import/useHealthImport";
import { HealthBlockedView } from "../components/HealthBlockedView";
import { HealthRunList } from "../components/HealthRunList";

const TITLE = "Import from Health";

export function HealthImportScreen() {
  const { data: listing, isLoading, refetch } = useHealthListing();
  if (listing?.status === "ready") return <HealthRunList title={TITLE} candidates={listing.candidates} />;

  return (
    <Screen title={TITLE} layout="fill">
      {isLoading ? (
        <LoadingState message="Looking for your runs…" />
      ) : (
        <HealthBlockedView cause={listing?.status ?? "failed"} onRetry={refetch} />
      )}
    </Screen>
  );
}
