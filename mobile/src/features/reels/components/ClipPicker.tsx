// Picks a draft's clips from the library. Every tap changes the draft at once.
import { TEMPLATES } from "@kilosnap/core/reels/templates";
import { formatCount } from "@kilosnap/core/text";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import type { ReelDraft } from "../../../hooks/reels/useReelDraft";
import type { MediaAsset } from "../../../services/adapters/library.types";
import { createClipFromAsset } from "../../../services/clips/clip.service";
import { sortByCaptureTime } from "../../../services/reels/clip-list.service";
import type { Clip } from "../../../store/reel-edit.types";
import { spacing } from "../../../theme/tokens";
import { VideoGrid } from "./VideoGrid";

interface ClipPickerProps {
  draft: ReelDraft;
  onDone: () => void;
}

function SingleClipPicker({ draft, onDone }: ClipPickerProps) {
  const isCurrent = (video: MediaAsset) => draft.project.edit.clips[0]?.libraryAssetId === video.id;

  function replaceClip(clip: Clip): void {
    draft.updateClips(() => [clip]);
    onDone();
  }

  return (
    <VideoGrid
      project={draft.project}
      opensOnAllVideos
      getTileState={(video) => ({ badge: isCurrent(video) ? "In use" : undefined })}
      onPressVideo={(video) => (isCurrent(video) ? onDone() : replaceClip(createClipFromAsset(video)))}
      fileLimit={1}
      onPickFile={replaceClip}
    />
  );
}

function MultipleClipPicker({ draft, onDone }: ClipPickerProps) {
  const { templateId, clips } = draft.project.edit;
  const { maxClips } = TEMPLATES[templateId];
  const findIndex = (video: MediaAsset) => clips.findIndex((clip) => clip.libraryAssetId === video.id);

  function addClip(clip: Clip): void {
    draft.updateClips((current) =>
      templateId === "free" ? [...current, clip] : sortByCaptureTime([...current, clip]),
    );
  }

  function toggleVideo(video: MediaAsset): void {
    if (findIndex(video) < 0) addClip(createClipFromAsset(video));
    else draft.updateClips((current) => current.filter((clip) => clip.libraryAssetId !== video.id));
  }

  function getTileState(video: MediaAsset) {
    const index = findIndex(video);
    if (index < 0) return { isSelected: false, disabled: clips.length >= maxClips };
    return { isSelected: true, badge: String(index + 1) };
  }

  return (
    <>
      <VideoGrid
        project={draft.project}
        getTileState={getTileState}
        onPressVideo={toggleVideo}
        fileLimit={Math.max(1, maxClips - clips.length)}
        onPickFile={addClip}
      />
      <View style={styles.footer}>
        <Button
          label={
            clips.length === 0 ? `Choose up to ${maxClips} clips` : `Use ${formatCount(clips.length, "clip")}`
          }
          disabled={clips.length === 0}
          onPress={onDone}
        />
      </View>
    </>
  );
}

export function ClipPicker(props: ClipPickerProps) {
  const { maxClips } = TEMPLATES[props.draft.project.edit.templateId];
  return maxClips === 1 ? <SingleClipPicker {...props} /> : <MultipleClipPicker {...props} />;
}

const styles = StyleSheet.create({ footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md } });
