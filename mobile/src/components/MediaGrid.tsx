// A paged grid over the photo library, with its permission, loading, error and empty states.
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useLibraryAssets, type LibraryFilter } from "../hooks/library/useLibraryAssets";
import { useAdapters } from "../hooks/useAdapters";
import { usePermission } from "../hooks/usePermission";
import type { MediaAsset } from "../services/adapters/library.types";
import { showError } from "../services/toast.service";
import { spacing } from "../theme/tokens";
import { Button } from "./Button";
import { EmptyState, ErrorState } from "./EmptyState";
import { LoadingState } from "./LoadingState";
import { TILE_MARGIN } from "./MediaTile";
import { Notice } from "./Notice";

interface MediaGridProps {
  filter: LibraryFilter;
  renderTile: (asset: MediaAsset) => ReactElement;
  emptyState: ReactElement;
  /** Opens the system picker; offered when the library cannot be read. */
  onOpenSystemPicker: () => void;
}

function GridContent({ filter, renderTile, emptyState }: MediaGridProps) {
  const query = useLibraryAssets(filter);

  if (query.isPending) return <LoadingState message="Looking through your library…" />;
  if (query.isError) {
    return <ErrorState title="Your library didn’t load" error={query.error} onRetry={query.refetch} />;
  }
  if (query.data.length === 0) return emptyState;
  return (
    <FlashList
      data={query.data}
      numColumns={3}
      keyExtractor={(asset) => asset.id}
      renderItem={({ item }) => renderTile(item)}
      onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.grid}
    />
  );
}

export function MediaGrid(props: MediaGridProps) {
  const { library } = useAdapters();
  const permission = usePermission("library");
  const noun = props.filter.mediaType;

  if (permission.state === "denied" || permission.state === "undetermined") {
    return (
      <EmptyState
        icon="image-lock-outline"
        title="Photo access is off"
        message={`Choose a ${noun} yourself, or allow access and Kilosnap finds the ones from your run.`}
      >
        <Button label={`Choose a ${noun}`} icon="image-plus" onPress={props.onOpenSystemPicker} />
        <Button
          variant="secondary"
          label={permission.state === "denied" ? "Open Settings" : "Allow access"}
          onPress={permission.changePermission}
        />
      </EmptyState>
    );
  }

  return (
    <>
      {permission.state === "limited" && (
        <View style={styles.notice}>
          <Notice
            icon="image-lock-outline"
            message={`Only the ${noun}s you selected are shown.`}
            action={{ label: "Manage", onPress: () => void library.manageSelection().catch(showError) }}
          />
        </View>
      )}
      <GridContent {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.lg - TILE_MARGIN, paddingBottom: spacing.lg },
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
