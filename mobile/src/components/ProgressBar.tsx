// A determinate progress bar.
import { clamp } from "@kilosnap/core/math";
import { View } from "react-native";
import { radii } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { alignSelf: "stretch", height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: "100%", borderRadius: radii.pill, backgroundColor: colors.accent },
}));
