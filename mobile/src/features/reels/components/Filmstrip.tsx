// A clip's frames in a row, with a playhead. It reports taps and horizontal drags as times in the clip.
import { clamp } from "@kilosnap/core/math";
import { snapToFrame } from "@kilosnap/core/reels/trim-range";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import type { Playback } from "../../../hooks/reels/usePlayback";
import { useLayoutSize } from "../../../hooks/useLayoutSize";
import type { Clip } from "../../../store/reel-edit.types";
import { fixedColors, radii, sizes } from "../../../theme/tokens";
import { ClipThumbnail } from "./ClipThumbnail";

const FRAME_COUNT = 7;
/** Room at each end for a trim handle. */
export const HANDLE_WIDTH = 16;

interface FilmstripProps {
  projectId: string;
  clip: Clip;
  playback: Playback;
  /** `reachMs` is the time that half a touch target covers. */
  onTouch?: (timeMs: number, reachMs: number) => void;
  /** `timeMs` lies outside the clip when the finger has left the strip. Default: moves the playhead. */
  onDrag?: (timeMs: number) => void;
  onDragEnd?: (timeMs: number) => void;
  /** Drawn over the frames; percentages are fractions of the clip. */
  children?: ReactNode;
}

export function Filmstrip({
  projectId,
  clip,
  playback,
  onTouch,
  onDrag,
  onDragEnd,
  children,
}: FilmstripProps) {
  const { size, handleLayout } = useLayoutSize();
  const width = size?.width ?? 1;
  const { playheadMs } = playback;
  const msPerPoint = Math.max(1, clip.durationMs) / width;
  const getTime = (event: { x: number }) => (event.x - HANDLE_WIDTH) * msPerPoint;
  const movePlayhead = (timeMs: number) => playback.pauseAt(snapToFrame(timeMs, clip.durationMs));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-3, 3])
    .failOffsetY([-12, 12])
    .onBegin((event) => onTouch?.(getTime(event), (sizes.touchTarget / 2) * msPerPoint))
    .onUpdate((event) => (onDrag ?? movePlayhead)(getTime(event)))
    .onEnd((event) => (onDragEnd ?? movePlayhead)(getTime(event)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd((event) => movePlayhead(getTime(event)));

  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(playheadMs.get() / msPerPoint, 0, width) }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View collapsable={false} style={styles.touchArea}>
        <View onLayout={handleLayout}>
          <View style={styles.frames}>
            {Array.from({ length: FRAME_COUNT }, (_, index) => (
              <ClipThumbnail
                key={index}
                projectId={projectId}
                clip={clip}
                timeMs={Math.round(((index + 0.5) * clip.durationMs) / FRAME_COUNT)}
                style={styles.frame}
              />
            ))}
          </View>
          {children}
          <Animated.View style={[styles.playhead, playheadStyle]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: { paddingHorizontal: HANDLE_WIDTH, paddingVertical: 4 },
  frames: { height: sizes.row, flexDirection: "row", borderRadius: 4, overflow: "hidden" },
  frame: { flex: 1 },
  playhead: {
    position: "absolute",
    top: -4,
    bottom: -4,
    left: -2,
    width: 5,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: fixedColors.ink,
    backgroundColor: fixedColors.white,
  },
});
