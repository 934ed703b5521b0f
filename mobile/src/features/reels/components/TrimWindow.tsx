// The kept part of a filmstrip: its outline, its two handles and the dimmed frames outside it.
import { formatFrameTime, type TrimRange } from "@kilosnap/core/reels/trim-range";
import { StyleSheet, View } from "react-native";
import { fixedColors, radii } from "../../../theme/tokens";
import { createThemedStyles } from "../../../theme/useTheme";
import { HANDLE_WIDTH } from "./Filmstrip";

const SCREEN_READER_STEP_MS = 500;

interface TrimWindowProps {
  range: TrimRange;
  clipDurationMs: number;
  onStep: (edge: "start" | "end", deltaMs: number) => void;
}

export function TrimWindow({ range, clipDurationMs, onStep }: TrimWindowProps) {
  const styles = useStyles();

  function renderHandle(edge: "start" | "end", timeMs: number) {
    return (
      <View
        accessible
        role="slider"
        aria-label={`Trim ${edge}`}
        aria-valuemin={0}
        aria-valuemax={Math.round(clipDurationMs)}
        aria-valuenow={timeMs}
        aria-valuetext={formatFrameTime(timeMs)}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(
            edge,
            nativeEvent.actionName === "increment" ? SCREEN_READER_STEP_MS : -SCREEN_READER_STEP_MS,
          )
        }
        style={[styles.handle, styles[edge]]}
      >
        <View style={styles.grip} />
      </View>
    );
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.track]}>
      <View style={[styles.discarded, { flexGrow: range.startMs }]} />
      <View style={[styles.kept, { flexGrow: range.endMs - range.startMs }]}>
        {renderHandle("start", range.startMs)}
        {renderHandle("end", range.endMs)}
      </View>
      <View style={[styles.discarded, { flexGrow: Math.max(0, clipDurationMs - range.endMs) }]} />
    </View>
  );
}

const OUTLINE_WIDTH = 3;

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: "row" },
  discarded: { backgroundColor: fixedColors.scrim },
  kept: {
    zIndex: 1,
    borderTopWidth: OUTLINE_WIDTH,
    borderBottomWidth: OUTLINE_WIDTH,
    borderColor: colors.accent,
  },
  handle: {
    position: "absolute",
    top: -OUTLINE_WIDTH,
    bottom: -OUTLINE_WIDTH,
    width: HANDLE_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.accent,
  },
  start: {
    left: -HANDLE_WIDTH,
    borderTopLeftRadius: radii.thumbnail,
    borderBottomLeftRadius: radii.thumbnail,
  },
  end: {
    right: -HANDLE_WIDTH,
    borderTopRightRadius: radii.thumbnail,
    borderBottomRightRadius: radii.thumbnail,
  },
  grip: { width: 3, height: 18, borderRadius: radii.pill, backgroundColor: colors.onAccent },
}));
