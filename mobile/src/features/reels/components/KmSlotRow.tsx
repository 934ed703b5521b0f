// One kilometre of KM Splits: its split, its clip and how that clip will be used.
import { isClipTooLong } from "@kilosnap/core/reels/limits";
import { formatLength, getPlayedRange } from "@kilosnap/core/reels/trim-range";
import { formatDuration } from "@kilosnap/core/runs/format";
import type { KmSlot } from "@kilosnap/core/runs/km-slots";
import { formatCount } from "@kilosnap/core/text";
import { format } from "date-fns/format";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { IconButton } from "../../../components/IconButton";
import type { MediaAsset } from "../../../services/adapters/library.types";
import type { ReelProject } from "../../../store/project.types";
import type { Clip } from "../../../store/reel-edit.types";
import { fonts } from "../../../theme/tokens";
import { describeCapture } from "../reel-text";
import { ClipRow } from "./ClipRow";

interface KmSlotRowProps {
  project: ReelProject;
  slot: KmSlot;
  clip: Clip | undefined;
  sceneLengthMs: number;
  spareVideos: MediaAsset[];
  showsStats: boolean;
  onChoose: () => void;
  onTrim: () => void;
}

function describeUse(clip: Clip, { sceneLengthMs, spareVideos }: KmSlotRowProps): string {
  if (clip.trim) return "trimmed by you";
  const spareCount = spareVideos.filter((video) => !isClipTooLong(video.durationMs)).length;
  if (spareCount > 0) return formatCount(spareCount, "other clip");
  return sceneLengthMs >= getPlayedRange(clip).endMs ? "whole clip" : `best ${formatLength(sceneLengthMs)}`;
}

/** Only a measured split is shown as a time; an estimated marker is "around" a time of day. */
function describeSlot(props: KmSlotRowProps): { title: string; subtitle: string } {
  const { project, slot, clip, spareVideos } = props;
  const markerTime = format(slot.markerMs, "HH:mm");
  const title = slot.splitS === null ? `Around ${markerTime}` : formatDuration(slot.splitS);
  if (clip) {
    const unbreakableUse = describeUse(clip, props).replaceAll(" ", "\u00a0");
    return { title, subtitle: `${describeCapture(clip, project.runs[0])} · ${unbreakableUse}` };
  }

  if (spareVideos.length === 0) return { title, subtitle: `No clip near ${markerTime}. Choose one` };
  const isTooLong = spareVideos.every((video) => isClipTooLong(video.durationMs));
  return { title, subtitle: isTooLong ? "The clip here is too long. Choose another" : "Choose a clip" };
}

export function KmSlotRow(props: KmSlotRowProps) {
  const { project, slot, clip, showsStats, onChoose, onTrim } = props;
  return (
    <ClipRow
      projectId={project.id}
      clip={clip}
      actionLabel={clip ? `Trim km ${slot.km}` : `Choose a clip for km ${slot.km}`}
      {...describeSlot(props)}
      showsStats={showsStats}
      onPress={clip ? onTrim : onChoose}
      leading={
        <View style={styles.number}>
          <AppText variant="label" color="muted" style={styles.unit}>
            KM
          </AppText>
          <AppText variant="figure" maxFontSizeMultiplier={1.2} style={styles.figure}>
            {slot.km}
          </AppText>
        </View>
      }
      trailing={
        clip && (
          <IconButton
            icon="swap-horizontal"
            color="muted"
            label={`Change the clip for km ${slot.km}`}
            onPress={onChoose}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 34, alignItems: "center" },
  unit: { fontFamily: fonts.figure, letterSpacing: 1 },
  figure: { lineHeight: 32 },
});
