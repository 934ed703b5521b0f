// Chooses the photo for a run's stats: from the run, from the best cuts, or from the whole library.
import { getMediaWindow } from "@kilosnap/core/runs/media-window";
import type { Run } from "@kilosnap/core/runs/run";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { IconButton } from "../../../components/IconButton";
import { LoadingState } from "../../../components/LoadingState";
import { MediaGrid } from "../../../components/MediaGrid";
import { MediaTile } from "../../../components/MediaTile";
import { Screen } from "../../../components/Screen";
import { useStartPhotoDraft } from "../../../hooks/projects/useStartPhotoDraft";
import type { ScreenProps } from "../../../navigation/routes";
import type { MediaAsset } from "../../../services/adapters/library.types";
import { useRun } from "../../../store/runs.store";
import { createThemedStyles } from "../../../theme/useTheme";
import { BestCutsTab } from "../../best-cuts/components/BestCutsTab";
import { PickerTabs, type PickerTab } from "../components/PickerTabs";

const TITLE = "Choose a photo";

function PhotoPicker({ run }: { run: Run }) {
  const styles = useStyles();
  const [tab, setTab] = useState<PickerTab>("run");
  const startDraft = useStartPhotoDraft(run);
  const openSystemPicker = () => startDraft.mutate("system-picker");
  const gridProps = {
    renderTile: (asset: MediaAsset) => <MediaTile asset={asset} onPress={() => startDraft.mutate(asset)} />,
    onOpenSystemPicker: openSystemPicker,
  };

  return (
    <Screen
      title={TITLE}
      layout="fill"
      actions={<IconButton icon="folder-image" label="Browse albums" onPress={openSystemPicker} />}
    >
      <PickerTabs tab={tab} onChange={setTab} />
      {tab === "run" && (
        <MediaGrid
          {...gridProps}
          filter={{ mediaType: "photo", window: getMediaWindow(run), order: "oldest-first" }}
          emptyState={
            <EmptyState
              icon="image-search-outline"
              title="No photos from this run"
              message="None were taken between the start and two hours after the finish."
            >
              <Button label="Show all photos" onPress={() => setTab("all")} />
            </EmptyState>
          }
        />
      )}
      {tab === "best" && (
        <BestCutsTab
          run={run}
          onPick={(asset) => startDraft.mutate(asset)}
          onChooseManually={() => setTab("run")}
        />
      )}
      {tab === "all" && (
        <MediaGrid
          {...gridProps}
          filter={{ mediaType: "photo", order: "newest-first" }}
          emptyState={
            <EmptyState
              icon="image-outline"
              title="No photos yet"
              message="Take one on your next run, or look in your albums."
            >
              <Button label="Choose a photo" onPress={openSystemPicker} />
            </EmptyState>
          }
        />
      )}
      {startDraft.isPending && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <LoadingState message="Getting your photo ready…" />
        </View>
      )}
    </Screen>
  );
}

export function PhotoPickerScreen({ route, navigation }: ScreenProps<"PhotoPicker">) {
  const run = useRun(route.params.runId);
  if (run) return <PhotoPicker run={run} />;
  return (
    <Screen title={TITLE} layout="fill">
      <EmptyState icon="run" title="This run is gone" message="It was deleted. Choose another one on Home.">
        <Button label="Back to Home" onPress={() => navigation.popTo("Tabs", { screen: "Home" })} />
      </EmptyState>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { opacity: 0.92, backgroundColor: colors.background },
}));
