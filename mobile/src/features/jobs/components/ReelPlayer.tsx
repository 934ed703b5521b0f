// Plays a finished reel in the largest 9:16 frame that fits. A tap pauses it.
import { clamp, type Size } from "@kilosnap/core/math";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import { VideoView } from "expo-video";
import { useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { useReelPlayer } from "../../../hooks/jobs/useReelPlayer";
import { fixedColors, radii, spacing } from "../../../theme/tokens";

function fitReelFrame(area: Size): Size {
  const scale = Math.min(area.width / REEL_FORMAT.width, area.height / REEL_FORMAT.height);
  return { width: REEL_FORMAT.width * scale, height: REEL_FORMAT.height * scale };
}

export function ReelPlayer({ uri, isMuted }: { uri: string; isMuted: boolean }) {
  const [area, setArea] = useState<Size>({ width: 0, height: 0 });
  const { player, isPaused, hasFailed, playedFraction, togglePause, handleFirstFrame } = useReelPlayer(
    uri,
    isMuted,
  );

  return (
    <View style={styles.area} onLayout={(event) => setArea(event.nativeEvent.layout)}>
      <View style={[styles.frame, fitReelFrame(area)]}>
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
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: "center", justifyContent: "center", marginHorizontal: spacing.lg },
  frame: { borderRadius: radii.card, overflow: "hidden", backgroundColor: fixedColors.ink },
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
