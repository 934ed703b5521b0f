// Draws a run's overlay, level and scaled to fit its parent.
import type { OverlayOptions } from "@kilosnap/core/overlay/options";
import type { RunStats } from "@kilosnap/core/runs/run";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { useOverlayScene } from "../../../hooks/photo/useOverlayScene";
import { SceneShapes } from "./SceneShapes";

const ALIGNMENTS = { center: "xMidYMid meet", "top-left": "xMinYMin meet" };

interface OverlayViewProps {
  run: RunStats;
  options: OverlayOptions;
  align?: keyof typeof ALIGNMENTS;
  /** Leaves out the soft shadow, which is most of the drawing cost and invisible at a small size. */
  isThumbnail?: boolean;
}

export function OverlayView({ run, options, align = "center", isThumbnail }: OverlayViewProps) {
  const { width, height, shapes } = useOverlayScene(run, options, { isThumbnail });
  return (
    <View aria-hidden style={styles.container}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio={ALIGNMENTS[align]}
      >
        <SceneShapes shapes={shapes} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: "100%", height: "100%", pointerEvents: "none" },
});
