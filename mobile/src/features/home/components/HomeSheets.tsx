// Home's action sheets: what to do with a run, and where to import one from.
import { formatDistanceWithUnit, formatTimestamp } from "@kilosnap/core/runs/format";
import type { Run } from "@kilosnap/core/runs/run";
import { ActionSheet } from "../../../components/ActionSheet";
import { useIsOnline } from "../../../hooks/useSystemState";
import { useAppNavigation } from "../../../navigation/routes";
import { useSetting } from "../../../store/settings.store";

export function RunSheet({ run, onClose }: { run: Run; onClose: () => void }) {
  const navigation = useAppNavigation();
  const unit = useSetting("unit");
  const isOnline = useIsOnline();
  const runId = run.id;

  return (
    <ActionSheet
      title={`${formatDistanceWithUnit(run.distanceM, unit)} · ${formatTimestamp(run.startAt, "EEE d MMM")}`}
      onClose={onClose}
      actions={[
        {
          icon: "image-plus",
          title: "Photo with stats",
          onPress: () => navigation.navigate("PhotoPicker", { runId }),
        },
        {
          icon: "movie-open-outline",
          title: "Make a reel",
          onPress: () => navigation.navigate("Tabs", { screen: "Reels", params: { runId } }),
        },
        {
          icon: "auto-fix",
          title: "Auto Edit",
          subtitle: isOnline ? "A reel from this run’s best photos and clips" : "Offline",
          disabled: !isOnline,
          onPress: () => navigation.navigate("ReelEditor", { templateId: "autoedit", runId }),
        },
        {
          icon: "pencil-outline",
          title: "Edit or delete run",
          onPress: () => navigation.navigate("RunEdit", { runId }),
        },
      ]}
    />
  );
}

export function ImportSheet({ onClose }: { onClose: () => void }) {
  const navigation = useAppNavigation();
  return (
    <ActionSheet
      title="Import a run"
      onClose={onClose}
      actions={[
        {
          icon: "heart-pulse",
          title: "Import from Health",
          onPress: () => navigation.navigate("HealthImport"),
        },
        {
          icon: "cellphone-screenshot",
          title: "Import screenshot",
          onPress: () => navigation.navigate("ScreenshotImport"),
        },
      ]}
    />
  );
}
