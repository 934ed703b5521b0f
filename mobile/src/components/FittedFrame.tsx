// The largest rounded frame of a given aspect ratio that fits the free space, for video and the camera.
import { fitInside } from "@kilosnap/core/photo/frame";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLayoutSize } from "../hooks/useLayoutSize";
import { fixedColors, radii } from "../theme/tokens";

interface FittedFrameProps {
  /** Width over height. Default: that of a reel. */
  aspectRatio?: number;
  children: ReactNode;
}

export function FittedFrame({
  aspectRatio = REEL_FORMAT.width / REEL_FORMAT.height,
  children,
}: FittedFrameProps) {
  const { size, handleLayout } = useLayoutSize();
  return (
    <View style={styles.area} onLayout={handleLayout}>
      {size && <View style={[styles.frame, fitInside(aspectRatio, size)]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: "center", justifyContent: "center" },
  // Out of the flow, so that the frame's size never feeds back into the area's.
  frame: {
    position: "absolute",
    borderRadius: radii.card,
    overflow: "hidden",
    backgroundColor: fixedColors.ink,
  },
});
