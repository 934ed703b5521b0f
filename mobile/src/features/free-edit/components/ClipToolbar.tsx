// What can be done to the selected clip of a Free Edit.
import { TEMPLATES } from "@kilosnap/core/reels/templates";
import { getPlayedRange, splitTrim } from "@kilosnap/core/reels/trim-range";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Icon, type IconName } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import type { Playback } from "../../../hooks/reels/usePlayback";
import type { ReelDraft } from "../../../hooks/reels/useReelDraft";
import { UserFacingError } from "../../../services/errors";
import { createId } from "../../../services/id.service";
import { moveClip, removeClip } from "../../../services/reels/clip-list.service";
import { showError } from "../../../services/toast.service";
import type { Clip } from "../../../store/reel-edit.types";
import { sizes, spacing } from "../../../theme/tokens";

function Tool({
  icon,
  label,
  ...props
}: {
  icon: IconName;
  label: string;
  disabled: boolean;
  onPress: () => void;
}) {
  return (
    <Touchable aria-label={label} style={styles.tool} {...props}>
      <Icon name={icon} size={20} />
      <AppText variant="label" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface ClipToolbarProps {
  draft: ReelDraft;
  clip: Clip;
  playback: Playback;
  onSelect: (clip: Clip) => void;
}

export function ClipToolbar({ draft, clip, playback, onSelect }: ClipToolbarProps) {
  const { clips } = draft.project.edit;
  const index = clips.indexOf(clip);
  const neighbour = clips[index + 1] ?? clips[index - 1];
  const moveBy = (step: number) => draft.updateClips((current) => moveClip(current, clip.id, index + step));

  function splitAtPlayhead(): void {
    const parts = splitTrim(getPlayedRange(clip), playback.playheadMs.get());
    if (!parts) {
      showError(
        new UserFacingError(
          "The playhead is at an end of the clip",
          "Tap the filmstrip where you want to split.",
        ),
      );
      return;
    }
    const splitClip = (source: Clip) => [
      { ...source, trim: parts[0] },
      { ...source, id: createId(), trim: parts[1] },
    ];
    draft.updateClips((current) =>
      current.flatMap((other) => (other.id === clip.id ? splitClip(other) : other)),
    );
  }

  function removeSelectedClip(): void {
    if (neighbour) onSelect(neighbour);
    draft.updateClips((current) => removeClip(current, clip.id));
  }

  return (
    <Card style={styles.toolbar}>
      <Tool icon="arrow-left" label="Earlier" disabled={index === 0} onPress={() => moveBy(-1)} />
      <Tool
        icon="arrow-right"
        label="Later"
        disabled={index === clips.length - 1}
        onPress={() => moveBy(1)}
      />
      <Tool
        icon="content-cut"
        label="Split"
        disabled={clips.length >= TEMPLATES.free.maxClips}
        onPress={splitAtPlayhead}
      />
      <Tool icon="trash-can-outline" label="Remove" disabled={!neighbour} onPress={removeSelectedClip} />
    </Card>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", padding: spacing.xs },
  tool: { flex: 1, minHeight: sizes.touchTarget, alignItems: "center", justifyContent: "center" },
});
