// One clip on the Free Edit timeline. Tap to select it; hold and drag to move it.
import { formatLength } from "@kilosnap/core/reels/trim-range";
import { StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { AppText } from "../../../components/AppText";
import { Touchable } from "../../../components/Touchable";
import type { Clip } from "../../../store/reel-edit.types";
import { fixedColors, radii, spacing } from "../../../theme/tokens";
import { createThemedStyles } from "../../../theme/useTheme";
import { ClipThumbnail } from "../../reels/components/ClipThumbnail";

export const TILE_SIZE = 64;
export const TILE_GAP = spacing.xs;
const LONG_PRESS_MS = 250;

interface TimelineTileProps {
  projectId: string;
  clip: Clip;
  index: number;
  lengthMs: number;
  isSelected: boolean;
  onSelect: () => void;
  onMove: (targetIndex: number) => void;
}

export function TimelineTile({
  projectId,
  clip,
  index,
  lengthMs,
  isSelected,
  onSelect,
  onMove,
}: TimelineTileProps) {
  const styles = useStyles();
  const dragX = useSharedValue<number | null>(null);

  const drag = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(() => dragX.set(0))
    .onUpdate((event) => dragX.set(event.translationX))
    .onEnd((event, isCompleted) => {
      const targetIndex = Math.max(0, index + Math.round(event.translationX / (TILE_SIZE + TILE_GAP)));
      if (isCompleted && targetIndex !== index) scheduleOnRN(onMove, targetIndex);
    })
    .onFinalize(() => dragX.set(null));

  const dragStyle = useAnimatedStyle(() => ({
    zIndex: dragX.get() === null ? 0 : 1,
    transform: [{ translateX: dragX.get() ?? 0 }, { scale: dragX.get() === null ? 1 : 1.1 }],
  }));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={dragStyle}>
        <Touchable
          role="radio"
          aria-checked={isSelected}
          aria-label={`Clip ${index + 1}, ${formatLength(lengthMs)}`}
          onPress={onSelect}
          style={[styles.tile, isSelected && styles.selected]}
        >
          <ClipThumbnail
            projectId={projectId}
            clip={clip}
            style={[StyleSheet.absoluteFill, styles.thumbnail]}
          />
          <AppText variant="label" maxFontSizeMultiplier={1.2} style={styles.length}>
            {formatLength(lengthMs)}
          </AppText>
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: "flex-start",
    justifyContent: "flex-end",
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.background,
  },
  selected: { borderColor: colors.accent },
  thumbnail: { margin: 2, borderRadius: spacing.sm },
  length: {
    paddingHorizontal: spacing.xs,
    borderRadius: 6,
    overflow: "hidden",
    color: fixedColors.white,
    backgroundColor: fixedColors.ink,
  },
}));
