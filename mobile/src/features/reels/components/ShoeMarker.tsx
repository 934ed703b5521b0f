// Covers a video frame, reports a tap as fractions of that frame, and rings the marked position.
import { clamp, type Point } from "@kilosnap/core/math";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useLayoutSize } from "../../../hooks/useLayoutSize";
import { fixedColors, radii, sizes } from "../../../theme/tokens";

export function ShoeMarker({
  position,
  onMark,
}: {
  position: Point | undefined;
  onMark: (position: Point) => void;
}) {
  const { size, handleLayout } = useLayoutSize();
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x, y }) => size && onMark({ x: clamp(x / size.width, 0, 1), y: clamp(y / size.height, 0, 1) }));

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="img"
        aria-label="Video frame"
        onLayout={handleLayout}
        style={StyleSheet.absoluteFill}
      >
        {position && size && (
          <View style={[styles.ring, { left: position.x * size.width, top: position.y * size.height }]} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: "absolute",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: fixedColors.volt,
    boxShadow: `0 0 0 2px ${fixedColors.ink}`,
    pointerEvents: "none",
  },
});
