// Chooses the clip of one kilometre. A clip that another kilometre uses can be swapped or shared.
import { getSlotWindow, type KmSlot } from "@kilosnap/core/runs/km-slots";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Row";
import { Sheet } from "../../../components/Sheet";
import type { ReelDraft } from "../../../hooks/reels/useReelDraft";
import type { MediaAsset } from "../../../services/adapters/library.types";
import { createClipFromAsset } from "../../../services/clips/clip.service";
import { assignSlot, swapSlots } from "../../../services/reels/km-slot.service";
import type { Clip } from "../../../store/reel-edit.types";
import { spacing } from "../../../theme/tokens";
import { VideoGrid } from "./VideoGrid";

interface KmClipSheetProps {
  draft: ReelDraft;
  slot: KmSlot;
  hasSpareVideos: boolean;
  onClose: () => void;
}

export function KmClipSheet({ draft, slot, hasSpareVideos, onClose }: KmClipSheetProps) {
  const { clips } = draft.project.edit;
  const [conflict, setConflict] = useState<{ video: MediaAsset; km: number }>();
  const isEmpty = !clips.some((clip) => clip.kmSlot === slot.km);

  function listKms(video: MediaAsset): number[] {
    return clips.filter((clip) => clip.libraryAssetId === video.id).flatMap((clip) => clip.kmSlot ?? []);
  }

  function applyAndClose(change: (current: Clip[]) => Clip[]): void {
    draft.updateClips(change);
    onClose();
  }

  const assignClip = (clip: Clip) => applyAndClose((current) => assignSlot(current, slot.km, clip));

  function chooseVideo(video: MediaAsset): void {
    const kms = listKms(video);
    if (kms.includes(slot.km)) onClose();
    else if (kms[0] === undefined) assignClip(createClipFromAsset(video));
    else setConflict({ video, km: kms[0] });
  }

  function getTileState(video: MediaAsset) {
    const kms = listKms(video);
    return { badge: kms.length > 0 ? `Km ${kms.join(", ")}` : undefined };
  }

  return (
    <Sheet title={`Clip for km ${slot.km}`} layout="fill" onClose={onClose}>
      <VideoGrid
        project={draft.project}
        narrowScope={
          hasSpareVideos ? { label: `Near km ${slot.km}`, window: getSlotWindow(slot) } : undefined
        }
        getTileState={getTileState}
        onPressVideo={chooseVideo}
        fileLimit={1}
        onPickFile={assignClip}
      />
      {conflict && (
        <View style={styles.question}>
          <AppText role="alert" variant="strong">
            That clip is already in km {conflict.km}.
          </AppText>
          <Row wrap>
            <Button
              grow
              variant="secondary"
              label="Use for both"
              onPress={() => assignClip(createClipFromAsset(conflict.video))}
            />
            <Button
              grow
              label={isEmpty ? "Move it here" : "Swap them"}
              onPress={() => applyAndClose((current) => swapSlots(current, slot.km, conflict.km))}
            />
          </Row>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ question: { gap: spacing.sm, padding: spacing.lg } });
