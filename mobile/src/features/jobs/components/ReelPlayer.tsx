// Plays a finished reel in the largest 9:16 frame that fits. A tap pauses it.
import { clamp } from "@kilosnap/core/math";
import { VideoView } from "expo-video";
import { Pressable, StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { FittedFrame } from "../../../components/FittedFrame";
import { Icon } from "../../../components/Icon";
import { useReelPlayer } from "../../../hooks/jobs/useReelPlayer";
import { fixedColors, radii, spacing } from "../../../theme/tokens";

export function ReelPlayer({ uri, isMuted }: { uri: string; isMuted: boolean }) {
  const { player, isPaused, hasFailed, playedFraction, togglePause, handleFirstFrame } = useReelPlayer(
    uri,
    isMuted,
  );

  return (
    <View style={styles.area}>
      <FittedFrame>
        <VideoView
          player={player}
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          playsInline
          // Android's default surface ignores its parent's rounded corners.
          surfaceType="textureView"
          onFirstFrameRender={handleFirstFrame}
          style={styles.video}
        />
        <Pressable
          role="button"
          aria-label={isPaused ? "Play" : "Pause"}
          disabled={hasFailed}
          onPress={togglePause}
          style={[StyleSheet.absoluteFill, styles.controls]}
        >
          {isPaused && (
            <View style={styles.playButton}>
              <Icon name="play" size={40} fixedColor={fixedColors.white} />
            </View>
          )}
        </Pressable>
        {hasFailed && (
          <View style={[StyleSheet.absoluteFill, styles.controls]}>
            <AppText role="alert" align="center" style={styles.errorText}>
              This reel can’t be played. Tap the pencil to make it again.
            </AppText>
          </View>
        )}
        <View style={styles.track}>
          <View style={[styles.played, { width: `${clamp(playedFraction, 0, 1) * 100}%` }]} />
        </View>
      </FittedFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, marginHorizontal: spacing.lg },
  video: { width: "100%", height: "100%" },
  controls: { alignItems: "center", justifyContent: "center", padding: spacing.lg },
  playButton: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: fixedColors.scrim },
  errorText: { color: fixedColors.white },
  track: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.scrim,
    pointerEvents: "none",
  },
  played: { height: "100%", borderRadius: radii.pill, backgroundColor: fixedColors.white },
});
