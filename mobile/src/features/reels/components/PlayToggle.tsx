// Covers a video; a tap anywhere on it plays or pauses.
import type { TrimRange } from "@kilosnap/core/reels/trim-range";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import type { Playback } from "../../../hooks/reels/usePlayback";
import { fixedColors, radii, spacing } from "../../../theme/tokens";

export function PlayToggle({ playback, range }: { playback: Playback; range: TrimRange }) {
  const { isPlaying } = playback.command;
  return (
    <Touchable
      aria-label={isPlaying ? "Pause" : "Play"}
      onPress={() => playback.togglePlayback(range)}
      style={[StyleSheet.absoluteFill, styles.area]}
    >
      <View style={styles.button}>
        <Icon name={isPlaying ? "pause" : "play"} size={26} fixedColor={fixedColors.white} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: "flex-start", justifyContent: "flex-end", padding: spacing.sm },
  button: { padding: spacing.sm, borderRadius: radii.pill, backgroundColor: fixedColors.scrim },
});
