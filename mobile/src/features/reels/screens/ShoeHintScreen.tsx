// After no throw was found: scrub to a frame, tap the flying shoe and retry with that hint.
import type { AuraOptions } from "@kilosnap/core/api/jobs";
import type { Point } from "@kilosnap/core/math";
import { isInRange, snapToFrame } from "@kilosnap/core/reels/trim-range";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Notice } from "../../../components/Notice";
import { OnlineButton } from "../../../components/OnlineButton";
import { Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { useSubmitReel } from "../../../hooks/jobs/useSubmitReel";
import { usePlayback } from "../../../hooks/reels/usePlayback";
import { useReelDraft } from "../../../hooks/reels/useReelDraft";
import { useAppNavigation, type ScreenProps } from "../../../navigation/routes";
import { patchClip } from "../../../services/reels/clip-list.service";
import type { ReelProject } from "../../../store/project.types";
import { useReelProject } from "../../../store/projects.store";
import type { Clip } from "../../../store/reel-edit.types";
import { MissingReelView } from "../../jobs/components/MissingReelView";
import { ClipPlayer } from "../components/ClipPlayer";
import { ClipStage } from "../components/ClipStage";
import { Filmstrip } from "../components/Filmstrip";
import { FrameStepper } from "../components/FrameStepper";
import { ShoeMarker } from "../components/ShoeMarker";

function ShoeHintEditor({ project, clip, aura }: { project: ReelProject; clip: Clip; aura: AuraOptions }) {
  const navigation = useAppNavigation();
  const draft = useReelDraft(project);
  const submitReel = useSubmitReel();
  const playback = usePlayback(aura.hint?.timeMs ?? snapToFrame(clip.durationMs / 2, clip.durationMs));
  const { timeMs } = playback.command;
  // The shoe is elsewhere in every other frame, so a mark counts only while its own frame is shown.
  const hint = aura.hint?.timeMs === timeMs ? aura.hint : undefined;

  function markShoe(position: Point): void {
    const isTrimmedAway = clip.trim !== undefined && !isInRange(timeMs, clip.trim);
    if (isTrimmedAway) draft.updateClips((clips) => patchClip(clips, clip.id, { trim: undefined }));
    draft.updateEdit({ aura: { ...aura, hint: { timeMs, ...position } } });
  }

  const footer = (
    <OnlineButton
      label={hint ? "Retry" : "Tap the shoe to retry"}
      icon={hint ? "refresh" : "gesture-tap"}
      disabled={!hint}
      isBusy={submitReel.isPending}
      onPress={() => submitReel.mutate(project.id)}
    />
  );

  return (
    <Screen title="Show us the shoe" footer={footer}>
      <AppText color="muted">Slide to a moment when the shoe is in the air, then tap it.</AppText>
      <ClipStage projectId={project.id} clip={clip}>
        <ClipPlayer draft={draft} clip={clip} playback={playback}>
          <ShoeMarker position={hint} onMark={markShoe} />
        </ClipPlayer>
      </ClipStage>
      <View>
        <Filmstrip projectId={project.id} clip={clip} playback={playback} />
        <Row justify="center">
          <FrameStepper
            label="Time"
            timeMs={timeMs}
            onStep={(deltaMs) => playback.pauseAt(snapToFrame(timeMs + deltaMs, clip.durationMs))}
          />
        </Row>
      </View>
      <Notice
        icon="video-outline"
        message="Hard to see? Film side-on, 3–4 m away, with the phone still."
        action={{
          label: "Film again",
          onPress: () => navigation.navigate("Recorder", { templateId: "aura", projectId: project.id }),
        }}
      />
    </Screen>
  );
}

export function ShoeHintScreen({ route }: ScreenProps<"ShoeHint">) {
  const project = useReelProject(route.params.projectId);
  const clip = project?.edit.clips[0];
  if (!project?.edit.aura || !clip) return <MissingReelView />;
  return <ShoeHintEditor key={clip.id} project={project} clip={clip} aura={project.edit.aura} />;
}
