// Shows its children once the photo library has been read, and otherwise what stands in the way.
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { EmptyState, ErrorState } from "../../../components/EmptyState";
import { LoadingState } from "../../../components/LoadingState";
import { usePermission } from "../../../hooks/usePermission";

export function LibraryGate({ queries, children }: { queries: UseQueryResult[]; children: ReactNode }) {
  const permission = usePermission("library");
  const failedQuery = queries.find((query) => query.isError);

  if (permission.state !== undefined && !permission.isAllowed) {
    return (
      <EmptyState
        icon="image-lock-outline"
        title="Photo access is off"
        message="Kilosnap needs it to find the photos and clips from your runs."
      >
        <Button
          label={permission.state === "denied" ? "Open Settings" : "Allow access"}
          onPress={permission.changePermission}
        />
      </EmptyState>
    );
  }
  if (failedQuery)
    return (
      <ErrorState title="Your library didn’t load" error={failedQuery.error} onRetry={failedQuery.refetch} />
    );
  if (queries.some((query) => query.isPending))
    return <LoadingState message="Looking through your library…" />;
  return children;
}
