// Plays and trims one clip of a template that otherwise picks the best part itself.
import { formatLength } from "@kilosnap/core/reels/trim-range";
import { ScrollView, StyleSheet } from "react-native";
import { Button } from "../../../components/Button";
import { Notice } from "../../../components/Notice";
import { Sheet } from "../../../components/Sheet";
import type { ReelDraft } from "../../../hooks/reels/useReelDraft";
import { patchClip } from "../../../services/reels/clip-list.service";
import type { Clip } from "../../../store/reel-edit.types";
import { spacing } from "../../../theme/tokens";
import { ClipTrimmer } from "./ClipTrimmer";

export function TrimSheet({ draft, clip, onClose }: { draft: ReelDraft; clip: Clip; onClose: () => void }) {
  const clearTrim = () => draft.updateClips((clips) => patchClip(clips, clip.id, { trim: undefined }));
  return (
    <Sheet
      title={clip.kmSlot === undefined ? "Trim clip" : `Trim km ${clip.kmSlot}`}
      layout="fill"
      onClose={onClose}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <ClipTrimmer key={clip.id} draft={draft} clip={clip} />
        {clip.trim ? (
          <Notice
            icon="content-cut"
            message={`Trimmed to ${formatLength(clip.trim.endMs - clip.trim.startMs)}`}
            action={{ label: "Pick for me", onPress: clearTrim }}
          />
        ) : (
          <Notice icon="auto-fix" message="We pick the best part unless you trim." />
        )}
        <Button label="Done" onPress={onClose} />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
});
