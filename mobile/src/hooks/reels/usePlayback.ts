// Playback state that a player and its timeline share.
import { FRAME_DURATION_MS, isInRange, type TrimRange } from "@kilosnap/core/reels/trim-range";
import { useEffect, useState } from "react";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { useAppNavigation } from "../../navigation/routes";
import { useAdapters } from "../useAdapters";

/** Each new object makes the player seek, and then play or pause. */
export interface PlaybackCommand {
  timeMs: number;
  isPlaying: boolean;
}

export interface Playback {
  command: PlaybackCommand;
  /** Follows the player without rendering. */
  playheadMs: SharedValue<number>;
  playFrom: (timeMs: number) => void;
  pauseAt: (timeMs: number) => void;
  /** Starts again from the beginning of `range` when the playhead is outside it or on its last frame. */
  togglePlayback: (range: TrimRange) => void;
}

export function usePlayback(initialTimeMs: number, initialState = { isPlaying: false }): Playback {
  const navigation = useAppNavigation();
  const [command, setCommand] = useState({ ...initialState, timeMs: initialTimeMs });
  const playheadMs = useSharedValue(initialTimeMs);
  const { isForeground } = useAdapters().system;

  useEffect(() => {
    const pausePlayback = () => setCommand({ timeMs: playheadMs.get(), isPlaying: false });
    const unsubscribers = [
      navigation.addListener("blur", pausePlayback),
      isForeground.subscribe(pausePlayback),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [navigation, isForeground, playheadMs]);

  function sendCommand(timeMs: number, isPlaying: boolean): void {
    playheadMs.set(timeMs);
    setCommand({ timeMs, isPlaying });
  }

  return {
    command,
    playheadMs,
    playFrom: (timeMs) => sendCommand(timeMs, true),
    pauseAt: (timeMs) => sendCommand(timeMs, false),
    togglePlayback({ startMs, endMs }) {
      const timeMs = playheadMs.get();
      const canResume = isInRange(timeMs, { startMs, endMs: endMs - 2 * FRAME_DURATION_MS });
      sendCommand(canResume ? timeMs : startMs, !command.isPlaying);
    },
  };
}
