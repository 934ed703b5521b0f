// A looping player that plays only while its screen is visible.
import { useIsFocused } from "@react-navigation/native";
import { useEvent } from "expo";
import { useVideoPlayer, type VideoPlayer } from "expo-video";
import { useEffect, useState } from "react";
import { useIsForeground } from "../useSystemState";

const TIME_UPDATE_INTERVAL_S = 0.1;

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_S;
}

function setMuted(player: VideoPlayer, isMuted: boolean): void {
  player.muted = isMuted;
}

export function useReelPlayer(uri: string, isMuted: boolean) {
  const player = useVideoPlayer(uri, configurePlayer);
  const [isPaused, setIsPaused] = useState(false);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { status } = useEvent(player, "statusChange", { status: player.status });
  const currentTimeS = useEvent(player, "timeUpdate")?.currentTime ?? 0;
  const [hasFirstFrame, setHasFirstFrame] = useState(false);
  const shouldPlay = (hasFirstFrame || status === "readyToPlay") && isFocused && isForeground && !isPaused;

  useEffect(() => setMuted(player, isMuted), [player, isMuted]);
  useEffect(() => {
    if (shouldPlay) player.play();
    else player.pause();
  }, [player, shouldPlay]);

  return {
    player,
    isPaused,
    hasFailed: status === "error",
    playedFraction: currentTimeS > 0 ? currentTimeS / player.duration : 0,
    togglePause: () => setIsPaused(!isPaused),
    handleFirstFrame: () => setHasFirstFrame(true),
  };
}
