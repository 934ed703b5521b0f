// The library's videos for picking clips, by scope. A video that is too long is labelled and cannot be picked.
import { isClipTooLong, REEL_LIMITS } from "@kilosnap/core/reels/limits";
import { getMediaWindow, type TimeWindow } from "@kilosnap/core/runs/media-window";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../../components/Badge";
import { Button } from "../../../components/Button";
import { ChipGroup } from "../../../components/ChipGroup";
import { EmptyState } from "../../../components/EmptyState";
import { ErrorText } from "../../../components/ErrorText";
import { LoadingState } from "../../../components/LoadingState";
import { MediaGrid } from "../../../components/MediaGrid";
import { MediaTile } from "../../../components/MediaTile";
import { useSystemClipPicker } from "../../../hooks/reels/useSystemClipPicker";
import { usePermission } from "../../../hooks/usePermission";
import type { MediaAsset } from "../../../services/adapters/library.types";
import { describeOptionalError } from "../../../services/errors";
import type { ReelProject } from "../../../store/project.types";
import type { Clip } from "../../../store/reel-edit.types";
import { spacing } from "../../../theme/tokens";

export interface VideoScope {
  label: string;
  window?: TimeWindow;
}

const ALL_VIDEOS: VideoScope = { label: "All videos" };

const TOO_LONG_MESSAGE = `That video is longer than ${REEL_LIMITS.maxClipDurationMs / 1000} seconds. Shorten it in Photos, or choose another.`;

interface VideoGridProps {
  project: ReelProject;
  /** Shown first, before the run's videos and all videos. */
  narrowScope?: VideoScope;
  opensOnAllVideos?: boolean;
  getTileState: (video: MediaAsset) => { badge?: string; isSelected?: boolean; disabled?: boolean };
  onPressVideo: (video: MediaAsset) => void;
  /** How many videos the system picker may return. */
  fileLimit: number;
  onPickFile: (clip: Clip) => void;
}

export function VideoGrid(props: VideoGridProps) {
  const { project, narrowScope, getTileState } = props;
  const runScopes = project.runs.map((run) => ({ label: "This run", window: getMediaWindow(run) }));
  const scopes = [...(narrowScope ? [narrowScope] : []), ...runScopes, ALL_VIDEOS];
  const [scopeLabel, setScopeLabel] = useState(props.opensOnAllVideos ? ALL_VIDEOS.label : scopes[0]?.label);
  const { label, window } = scopes.find((scope) => scope.label === scopeLabel) ?? ALL_VIDEOS;
  const [isRefused, setIsRefused] = useState(false);
  const { isAllowed } = usePermission("library");
  const systemPicker = useSystemClipPicker(project.id, props.onPickFile);

  function renderTile(video: MediaAsset) {
    const isTooLong = isClipTooLong(video.durationMs);
    const { badge, ...tileState } = isTooLong ? { badge: "Too long" } : getTileState(video);
    const handlePress = () => {
      setIsRefused(isTooLong);
      if (!isTooLong) props.onPressVideo(video);
    };
    return (
      <MediaTile asset={video} note={badge} onPress={handlePress} {...tileState}>
        {badge !== undefined && <Badge label={badge} tone={isTooLong ? "danger" : "accent"} />}
      </MediaTile>
    );
  }

  const emptyState = window ? (
    <EmptyState icon="video-off-outline" title="No videos from this run" message="Any other video works too.">
      <Button label="Show all videos" onPress={() => setScopeLabel(ALL_VIDEOS.label)} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="video-off-outline"
      title="No videos yet"
      message="Film a few seconds and it appears here."
    />
  );

  if (systemPicker.isPending) return <LoadingState message="Adding your video…" />;
  return (
    <View style={styles.container}>
      <View style={styles.header}>
        {isAllowed && scopes.length > 1 && (
          <ChipGroup
            label="Videos to show"
            options={scopes.map((scope) => ({ value: scope.label, label: scope.label }))}
            value={label}
            onChange={setScopeLabel}
          />
        )}
        <ErrorText message={isRefused ? TOO_LONG_MESSAGE : describeOptionalError(systemPicker.error)} />
      </View>
      <MediaGrid
        filter={{ mediaType: "video", window, order: window ? "oldest-first" : "newest-first" }}
        renderTile={renderTile}
        emptyState={emptyState}
        onOpenSystemPicker={() => systemPicker.mutate(props.fileLimit)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
