// A time in a clip, with buttons that move it by one frame.
import { formatFrameTime, FRAME_DURATION_MS } from "@kilosnap/core/reels/trim-range";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { IconButton } from "../../../components/IconButton";
import { Row } from "../../../components/Row";

interface FrameStepperProps {
  label: string;
  timeMs: number;
  onStep: (deltaMs: number) => void;
}

export function FrameStepper({ label, timeMs, onStep }: FrameStepperProps) {
  return (
    <Row style={styles.stepper}>
      <IconButton
        icon="menu-left"
        label={`${label} one frame earlier`}
        onPress={() => onStep(-FRAME_DURATION_MS)}
      />
      <View style={styles.value}>
        <AppText variant="label" color="muted" align="center">
          {label}
        </AppText>
        <AppText variant="caption" align="center">
          {formatFrameTime(timeMs)}
        </AppText>
      </View>
      <IconButton
        icon="menu-right"
        label={`${label} one frame later`}
        onPress={() => onStep(FRAME_DURATION_MS)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ stepper: { gap: 0 }, value: { minWidth: 48 } });
