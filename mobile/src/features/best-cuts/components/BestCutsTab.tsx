// The Photo picker's "Best cuts" tab: sign-in, consent to the upload, progress and suggestions.
import { getMediaWindow } from "@kilosnap/core/runs/media-window";
import type { Run } from "@kilosnap/core/runs/run";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { OnlineButton } from "../../../components/OnlineButton";
import { ProgressBar } from "../../../components/ProgressBar";
import { useBestCuts } from "../../../hooks/best-cuts/useBestCuts";
import { useAllAssets } from "../../../hooks/library/useLibraryAssets";
import { usePermission } from "../../../hooks/usePermission";
import type { MediaAsset } from "../../../services/adapters/library.types";
import { describeError } from "../../../services/errors";
import { LibraryGate } from "../../reels/components/LibraryGate";
import { SuggestionGrid } from "./SuggestionGrid";

const UPLOAD_EXPLANATION =
  "Kilosnap picks the sharpest shots of your run. Small copies of its photos are sent to our server, without their location, and deleted straight afterwards.";

interface BestCutsTabProps {
  run: Run;
  onPick: (asset: MediaAsset) => void;
  onChooseManually: () => void;
}

export function BestCutsTab({ run, onPick, onChooseManually }: BestCutsTabProps) {
  const permission = usePermission("library");
  const photosQuery = useAllAssets("photo", getMediaWindow(run));
  const photos = (permission.isAllowed && photosQuery.data) || [];
  const { suggestions, progress, isSignedIn, acceptUpload } = useBestCuts(photos);

  const manualButton = <Button variant="secondary" label="Choose one myself" onPress={onChooseManually} />;
  const renderPrompt = (title: string, buttonLabel: string) => (
    <EmptyState icon="creation" title={title} message={UPLOAD_EXPLANATION}>
      <OnlineButton label={buttonLabel} onPress={acceptUpload.mutate} />
      {manualButton}
    </EmptyState>
  );

  function renderSuggestions() {
    if (photos.length === 0 || suggestions.data?.length === 0) {
      return (
        <EmptyState
          icon="image-search-outline"
          title="Nothing to suggest"
          message="Best cuts picks from photos taken on this run, or up to 2 hours after it."
        >
          {manualButton}
        </EmptyState>
      );
    }
    if (suggestions.data) {
      return (
        <SuggestionGrid
          suggestions={suggestions.data}
          photoCount={photos.length}
          onPick={onPick}
          onChooseManually={onChooseManually}
        />
      );
    }
    if (suggestions.isFetching) {
      return (
        <EmptyState
          icon="creation"
          title="Finding your best cuts"
          message="Comparing focus, light and framing…"
        >
          <ProgressBar label="Finding your best cuts" fraction={progress} />
          <Button variant="plain" label="Choose one myself" onPress={onChooseManually} />
        </EmptyState>
      );
    }
    if (suggestions.isError) {
      return (
        <EmptyState
          icon="alert-circle-outline"
          title="Best cuts didn’t finish"
          message={describeError(suggestions.error)}
        >
          <OnlineButton label="Retry" icon="refresh" onPress={suggestions.refetch} />
          {manualButton}
        </EmptyState>
      );
    }
    return renderPrompt("Find your best cuts", "Find best cuts");
  }

  if (!isSignedIn) return renderPrompt("Sign in for best cuts", "Sign in");
  return <LibraryGate queries={[photosQuery]}>{renderSuggestions()}</LibraryGate>;
}
