// Free Edit: a player, the timeline, and the trim controls of the selected clip.
import { getPlayedRange } from "@kilosnap/core/reels/trim-range";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { FittedFrame } from "../../../components/FittedFrame";
import { usePlayback } from "../../../hooks/reels/usePlayback";
import type { ReelDraft } from "../../../hooks/reels/useReelDraft";
import type { Clip } from "../../../store/reel-edit.types";
import { ClipPickerSheet } from "../../reels/components/ClipPickerSheet";
import { ClipPlayer } from "../../reels/components/ClipPlayer";
import { DraftScreen } from "../../reels/components/DraftScreen";
import { LastSceneCard } from "../../reels/components/LastSceneCard";
import { ReelStats } from "../../reels/components/LastScenePreview";
import { SubmitFooter } from "../../reels/components/SubmitFooter";
import { TrimControls } from "../../reels/components/TrimControls";
import { ClipToolbar } from "./ClipToolbar";
import { Timeline } from "./Timeline";

export function FreeEditor({ draft, firstClip }: { draft: ReelDraft; firstClip: Clip }) {
  const { project } = draft;
  const { clips } = project.edit;
  const playback = usePlayback(getPlayedRange(firstClip).startMs);
  const [selectedId, setSelectedId] = useState(firstClip.id);
  const [isPicking, setIsPicking] = useState(false);
  const clip = clips.find(({ id }) => id === selectedId) ?? firstClip;
  const nextClip = clips[clips.indexOf(clip) + 1];

  function selectClip(target: Clip, startPlayback = playback.pauseAt): void {
    setSelectedId(target.id);
    startPlayback(getPlayedRange(target).startMs);
  }

  const playNextClip = () => (nextClip ? selectClip(nextClip, playback.playFrom) : selectClip(firstClip));

  return (
    <DraftScreen project={project} footer={<SubmitFooter project={project} />}>
      <View style={styles.stage}>
        <FittedFrame>
          <ClipPlayer
            key={clip.id}
            draft={draft}
            clip={clip}
            playback={playback}
            contentFit="cover"
            onEnd={playNextClip}
          />
          {!nextClip && <ReelStats project={project} />}
        </FittedFrame>
      </View>
      <Timeline
        draft={draft}
        selectedIndex={clips.indexOf(clip)}
        onSelect={selectClip}
        onAdd={() => setIsPicking(true)}
      />
      <TrimControls key={clip.id} draft={draft} clip={clip} playback={playback} />
      <ClipToolbar draft={draft} clip={clip} playback={playback} onSelect={selectClip} />
      <LastSceneCard draft={draft} />
      {isPicking && <ClipPickerSheet draft={draft} onClose={() => setIsPicking(false)} />}
    </DraftScreen>
  );
}

const styles = StyleSheet.create({ stage: { flexGrow: 1, minHeight: 180 } });
