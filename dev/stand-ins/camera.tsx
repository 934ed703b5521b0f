// The camera: it shows, and "records", the library video chosen in the phone panel.
import type { Camera, ViewfinderProps } from "@kilosnap/mobile/src/services/adapters/video.types";
import { useEffect, useImperativeHandle, useRef } from "react";
import { View } from "react-native";
import { getBlob, getBlobUrl } from "../phone/blob-store";
import { usePhoneStore } from "../phone/phone.store";
import { createPermissionGate } from "./permissions";

function Viewfinder({ ref, style, onReady }: ViewfinderProps) {
  const entry = usePhoneStore((state) => state.libraryEntries.find(({ id }) => id === state.cameraEntryId));
  const finishRecording = useRef<() => void>(undefined);

  useEffect(() => onReady(), [onReady]);

  useImperativeHandle(ref, () => ({
    async recordVideo(maxDurationS) {
      if (!entry) throw new Error("cameraEntryId names no library video; choose one in the phone panel");
      const { width, height, durationMs, blobKey } = entry;
      const capturedAtMs = Date.now();
      await new Promise<void>((resolve) => {
        finishRecording.current = resolve;
        setTimeout(resolve, Math.min(maxDurationS * 1000, durationMs));
      });
      const uri = URL.createObjectURL(getBlob(blobKey));
      return { uri, mediaType: "video", width, height, durationMs, capturedAtMs };
    },
    stopRecording: () => finishRecording.current?.(),
  }));

  return (
    <View aria-hidden style={style}>
      {entry && <video className="phone-viewfinder" src={getBlobUrl(entry.blobKey)} autoPlay loop muted />}
    </View>
  );
}

export const camera: Camera = { ...createPermissionGate("camera"), Viewfinder };
