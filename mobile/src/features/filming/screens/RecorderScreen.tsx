// Records a clip to a template's filming guide.
import { TEMPLATES } from "@kilosnap/core/reels/templates";
import { useState } from "react";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { LoadingState } from "../../../components/LoadingState";
import { Screen } from "../../../components/Screen";
import { useRecordedTake } from "../../../hooks/reels/useRecordedTake";
import { usePermission } from "../../../hooks/usePermission";
import type { ScreenProps } from "../../../navigation/routes";
import { CameraStage, type CameraSettings } from "../components/CameraStage";
import { TakeReview } from "../components/TakeReview";
import { getFilmingGuide } from "../filming-guides";

const HANDS_FREE_COUNTDOWN_S = 5;

export function RecorderScreen({ route }: ScreenProps<"Recorder">) {
  const { templateId } = route.params;
  const guide = getFilmingGuide(templateId);
  const permission = usePermission("camera");
  const take = useRecordedTake(route.params);
  // The front camera lets someone filming alone see the outline and the countdown.
  const [settings, setSettings] = useState<CameraSettings>({
    facing: "front",
    countdownS: guide.isHandsFree ? HANDS_FREE_COUNTDOWN_S : 0,
  });

  function renderContent() {
    if (take.file)
      return <TakeReview file={take.file} take={take} isForLibraryOnly={templateId === "kmsplits"} />;
    if (permission.state === undefined) return <LoadingState message="Opening the camera…" />;
    if (permission.isAllowed) {
      return (
        <CameraStage
          guide={guide}
          settings={settings}
          onChangeSettings={setSettings}
          onRecorded={take.saveToLibrary.mutate}
        />
      );
    }
    const isDenied = permission.state === "denied";
    return (
      <EmptyState
        icon={isDenied ? "camera-off-outline" : "camera-outline"}
        title={isDenied ? "Camera access is off" : "Film it right here"}
        message="Kilosnap uses the camera and microphone only while you record. A clip from any camera app works too."
      >
        <Button label={isDenied ? "Open Settings" : "Allow camera"} onPress={permission.changePermission} />
      </EmptyState>
    );
  }

  return (
    <Screen title={TEMPLATES[templateId].name} layout="fill">
      {renderContent()}
    </Screen>
  );
}
