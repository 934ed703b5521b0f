// Shows a guide line, with a haptic tick, while the moving overlay is centred or level.
import type { Size } from "@kilosnap/core/math";
import {
  getGuides,
  type CanvasTransform,
  type GestureAnchor,
  type Guides,
} from "@kilosnap/core/photo/gesture";
import { selectionAsync } from "expo-haptics";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { fixedColors } from "../../../theme/tokens";

const LINE_WIDTH = 1;

interface SnapGuidesProps {
  frameSize: Size;
  transform: SharedValue<CanvasTransform>;
  activeAnchor: DerivedValue<GestureAnchor | null>;
}

function playHapticTick(): void {
  selectionAsync().catch(console.warn);
}

function useGuideStyle(guides: DerivedValue<Guides>, name: keyof Guides) {
  useAnimatedReaction(
    () => guides.get()[name],
    (isVisible, wasVisible) => {
      if (isVisible && !wasVisible) scheduleOnRN(playHapticTick);
    },
  );
  return useAnimatedStyle(() => ({ opacity: guides.get()[name] ? 1 : 0 }));
}

export function SnapGuides({ frameSize, transform, activeAnchor }: SnapGuidesProps) {
  const guides = useDerivedValue(() => getGuides(activeAnchor.get(), transform.get().placement));
  const verticalStyle = useGuideStyle(guides, "isCenteredX");
  const horizontalStyle = useGuideStyle(guides, "isCenteredY");
  const levelStyle = useGuideStyle(guides, "isLevel");
  const levelPositionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (transform.get().placement.y - 0.5) * frameSize.height }],
  }));

  return (
    <>
      <Animated.View testID="vertical-guide" style={[styles.line, styles.vertical, verticalStyle]} />
      <Animated.View style={[styles.line, styles.horizontal, horizontalStyle]} />
      <Animated.View style={[styles.line, styles.horizontal, levelStyle, levelPositionStyle]} />
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    position: "absolute",
    backgroundColor: fixedColors.volt,
    boxShadow: `0 0 1px ${fixedColors.scrim}`,
  },
  vertical: { top: 0, bottom: 0, left: "50%", width: LINE_WIDTH },
  horizontal: { left: 0, right: 0, top: "50%", height: LINE_WIDTH },
});
