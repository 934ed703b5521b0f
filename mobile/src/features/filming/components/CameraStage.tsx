// The live viewfinder with its framing outline, countdown and controls.
import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Badge } from "../../../components/Badge";
import { Button } from "../../../components/Button";
import { Chip } from "../../../components/Chip";
import { EmptyState } from "../../../components/EmptyState";
import { FittedFrame } from "../../../components/FittedFrame";
import { IconButton } from "../../../components/IconButton";
import { Row } from "../../../components/Row";
import { useRecorder } from "../../../hooks/reels/useRecorder";
import { useAdapters } from "../../../hooks/useAdapters";
import type { MediaFile } from "../../../services/adapters/library.types";
import type { ViewfinderProps } from "../../../services/adapters/video.types";
import { fixedColors, spacing } from "../../../theme/tokens";
import type { FilmingGuide } from "../filming-guides";
import { FramingOutline } from "./FramingOutline";
import { ShutterButton } from "./ShutterButton";

const COUNTDOWN_CHOICES_S = [3, 5, 10];

export interface CameraSettings {
  facing: ViewfinderProps["facing"];
  /** 0 records at once. */
  countdownS: number;
}

interface CameraStageProps {
  guide: FilmingGuide;
  settings: CameraSettings;
  onChangeSettings: (settings: CameraSettings) => void;
  onRecorded: (file: MediaFile) => void;
}

export function CameraStage({ guide, settings, onChangeSettings, onRecorded }: CameraStageProps) {
  const { Viewfinder } = useAdapters().camera;
  const { facing, countdownS } = settings;
  const [status, setStatus] = useState<"starting" | "ready" | "failed">("starting");
  const markReady = useCallback(() => setStatus("ready"), []);
  const { recorderRef, take, startTake, stopTake } = useRecorder(guide.recordingS, onRecorded);
  const isActive = take.phase !== "idle";

  if (status === "failed") {
    return (
      <EmptyState
        icon="camera-off-outline"
        title="The camera didn’t start"
        message="Close any other app that is using it."
      >
        <Button label="Retry" icon="refresh" onPress={() => setStatus("starting")} />
      </EmptyState>
    );
  }

  return (
    <View style={styles.stage}>
      <FittedFrame>
        <Viewfinder
          ref={recorderRef}
          facing={facing}
          style={StyleSheet.absoluteFill}
          onReady={markReady}
          onError={() => setStatus("failed")}
        />
        {take.phase !== "recording" && <FramingOutline framing={guide.framing} />}
        {take.phase === "countdown" && (
          <AppText
            role="timer"
            aria-live="assertive"
            variant="display"
            align="center"
            allowFontScaling={false}
            style={styles.countdown}
          >
            {take.remainingS}
          </AppText>
        )}
        {take.phase === "recording" && (
          <View aria-live="polite" style={styles.recordingBadge}>
            <Badge tone="danger" icon="record" label={`Recording · ${take.remainingS} s left`} />
          </View>
        )}
      </FittedFrame>
      <AppText variant="strong" align="center">
        {guide.cue}
      </AppText>
      <Row>
        <View style={styles.sideControl}>
          <Chip
            icon="timer-outline"
            label={countdownS === 0 ? "Off" : `${countdownS} s`}
            accessibilityLabel={`Countdown, ${countdownS === 0 ? "Off" : `${countdownS} s`}`}
            disabled={isActive}
            onPress={() =>
              onChangeSettings({
                facing,
                countdownS: COUNTDOWN_CHOICES_S.find((choiceS) => choiceS > countdownS) ?? 0,
              })
            }
          />
        </View>
        <ShutterButton
          isActive={isActive}
          disabled={status !== "ready"}
          onPress={isActive ? stopTake : () => startTake(countdownS)}
        />
        <View style={styles.sideControl}>
          <IconButton
            icon="camera-flip-outline"
            label="Switch camera"
            disabled={isActive}
            onPress={() => onChangeSettings({ countdownS, facing: facing === "front" ? "back" : "front" })}
          />
        </View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  // Large enough to read from where the runner stands.
  countdown: {
    fontSize: 180,
    lineHeight: 200,
    color: fixedColors.white,
    textShadowColor: fixedColors.scrim,
    textShadowRadius: 16,
  },
  recordingBadge: { alignSelf: "center", marginTop: spacing.lg },
  sideControl: { flex: 1, alignItems: "center" },
});
