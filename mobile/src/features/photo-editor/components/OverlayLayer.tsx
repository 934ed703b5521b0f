// The overlay on the canvas with its selection outline and corner handle, moved on the UI thread.
import type { Scene } from "@kilosnap/core/overlay/scene";
import type { CanvasTransform } from "@kilosnap/core/photo/gesture";
import { getHandlePosition, HANDLE_RADIUS, type CanvasGeometry } from "@kilosnap/core/photo/hit-test";
import { getOverlayCenter, getSceneScale, type Placement } from "@kilosnap/core/photo/placement";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import Svg from "react-native-svg";
import { Icon } from "../../../components/Icon";
import { fixedColors, radii } from "../../../theme/tokens";
import { SceneShapes } from "../../overlay/components/SceneShapes";
import { getRectangleStyle } from "../getRectangleStyle";

interface OverlayLayerProps {
  scene: Scene;
  /** The saved placement; `transform` holds the one under the fingers. */
  placement: Placement;
  geometry: CanvasGeometry;
  transform: SharedValue<CanvasTransform>;
  isSelected: SharedValue<boolean>;
}

export function OverlayLayer({ scene, placement, geometry, transform, isSelected }: OverlayLayerProps) {
  const { frameSize } = geometry;
  const width = scene.width * getSceneScale(placement, frameSize);
  const height = scene.height * getSceneScale(placement, frameSize);

  // The SVG is rasterised at its saved size to stay sharp, and scaled back to 1 in the same React commit.
  // The animated transform therefore never depends on that size, and nothing jumps when a gesture ends.
  const drawingStyle = [
    getRectangleStyle({
      x: (frameSize.width - width) / 2,
      y: (frameSize.height - height) / 2,
      width,
      height,
    }),
    { transform: [{ scale: 1 / placement.scale }] },
  ];
  const placementStyle = useAnimatedStyle(() => {
    const current = transform.get().placement;
    const center = getOverlayCenter(current, frameSize);
    return {
      transform: [
        { translateX: center.x - frameSize.width / 2 },
        { translateY: center.y - frameSize.height / 2 },
        { rotate: `${current.rotation.toFixed(3)}deg` },
        { scale: current.scale },
      ],
    };
  });
  const outlineStyle = useAnimatedStyle(() => ({ opacity: isSelected.get() ? 1 : 0 }));
  const handleStyle = useAnimatedStyle(() => {
    const { x, y } = getHandlePosition(transform.get().placement, geometry);
    return { opacity: isSelected.get() ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, placementStyle]}>
        <View testID="overlay" style={drawingStyle}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${scene.width} ${scene.height}`}>
            <SceneShapes shapes={scene.shapes} />
          </Svg>
          <Animated.View style={[StyleSheet.absoluteFill, styles.outline, outlineStyle]} />
        </View>
      </Animated.View>
      <Animated.View testID="overlay-handle" style={[styles.handle, handleStyle]}>
        <Icon name="arrow-top-left-bottom-right" size={16} fixedColor={fixedColors.ink} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  outline: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: fixedColors.white,
    boxShadow: `0 0 1px ${fixedColors.scrim}`,
  },
  handle: {
    ...getRectangleStyle({
      x: -HANDLE_RADIUS,
      y: -HANDLE_RADIUS,
      width: 2 * HANDLE_RADIUS,
      height: 2 * HANDLE_RADIUS,
    }),
    alignItems: "center",
    justifyContent: "center",
    borderRadius: HANDLE_RADIUS,
    backgroundColor: fixedColors.white,
    boxShadow: `0 1px 3px ${fixedColors.scrim}`,
  },
});
