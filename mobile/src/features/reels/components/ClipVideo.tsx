// The video surface of an editor. It follows the commands of a `Playback`.
import { useEventListener } from "expo";
import { useVideoPlayer, VideoView, type VideoPlayer } from "expo-video";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import type { Playback, PlaybackCommand } from "../../../hooks/reels/usePlayback";

const TIME_UPDATE_INTERVAL_S = 1 / 30;
/** Frame times are rounded to milliseconds; without this a seek could land on the frame before. */
const SEEK_BIAS_MS = 1;

interface ClipVideoProps {
  uri: string;
  playback: Playback;
  endMs: number;
  isMuted: boolean;
  contentFit: "cover" | "contain";
  onEnd: () => void;
  onLoad?: (durationMs: number) => void;
  onError?: () => void;
}

function applyCommand(player: VideoPlayer, { timeMs, isPlaying }: PlaybackCommand): void {
  player.currentTime = (timeMs + SEEK_BIAS_MS) / 1000;
  if (isPlaying) player.play();
  else player.pause();
  player.timeUpdateEventInterval = isPlaying ? TIME_UPDATE_INTERVAL_S : 0;
}

function setMuted(player: VideoPlayer, isMuted: boolean): void {
  player.muted = isMuted;
}

export function ClipVideo({
  uri,
  playback,
  endMs,
  isMuted,
  contentFit,
  onEnd,
  onLoad,
  onError,
}: ClipVideoProps) {
  const player = useVideoPlayer(uri);
  const { command, playheadMs } = playback;

  useEffect(() => setMuted(player, isMuted), [player, isMuted]);
  useEffect(() => applyCommand(player, command), [player, command]);

  useEventListener(player, "timeUpdate", ({ currentTime }) => {
    if (!command.isPlaying) return;
    if (currentTime * 1000 >= endMs) onEnd();
    else playheadMs.set(currentTime * 1000);
  });
  useEventListener(player, "playToEnd", () => {
    if (command.isPlaying) onEnd();
  });
  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "readyToPlay") onLoad?.(Math.round(player.duration * 1000));
    if (status === "error") onError?.();
  });

  return (
    <VideoView
      player={player}
      contentFit={contentFit}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      playsInline
      // Android's default surface ignores its parent's rounded corners.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { position: "absolute", width: "100%", height: "100%" } });
