// Runs one take: a countdown, then a recording that stops by itself.
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { MediaFile } from "../../services/adapters/library.types";
import type { RecorderHandle } from "../../services/adapters/video.types";
import { UserFacingError } from "../../services/errors";
import { showError } from "../../services/toast.service";
import { useIsForeground } from "../useSystemState";

export interface TakeState {
  phase: "idle" | "countdown" | "recording";
  remainingS: number;
}

const IDLE_STATE: TakeState = { phase: "idle", remainingS: 0 };

export function useRecorder(durationS: number, onRecorded: (file: MediaFile) => void) {
  const recorderRef = useRef<RecorderHandle>(null);
  const [take, setTake] = useState(IDLE_STATE);
  const isForeground = useIsForeground();

  async function recordVideo(): Promise<void> {
    setTake({ phase: "recording", remainingS: durationS });
    try {
      const file = await recorderRef.current?.recordVideo(durationS);
      if (file) onRecorded(file);
    } catch (cause) {
      const userMessage = "That take wasn’t recorded. Check that your phone has free space and try again.";
      showError(new UserFacingError(`Recording of durationS=${durationS} failed`, userMessage, { cause }));
    } finally {
      setTake(IDLE_STATE);
    }
  }

  const advanceClock = useEffectEvent(() => {
    if (take.phase === "countdown" && take.remainingS === 1) void recordVideo();
    else setTake({ ...take, remainingS: take.remainingS - 1 });
  });

  useEffect(() => {
    if (take.remainingS === 0 || !isForeground) return;
    const timer = setTimeout(advanceClock, 1000);
    return () => clearTimeout(timer);
  }, [take, isForeground]);

  function startTake(countdownS: number): void {
    if (countdownS === 0) void recordVideo();
    else setTake({ phase: "countdown", remainingS: countdownS });
  }

  function stopTake(): void {
    if (take.phase === "recording") recorderRef.current?.stopRecording();
    else setTake(IDLE_STATE);
  }

  return { recorderRef, take, startTake, stopTake };
}
