// `Camera` on expo-camera.
import { Camera as ExpoCamera, CameraView, useMicrophonePermissions } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { getVideoMetaData } from "react-native-compressor";
import type { MediaFile } from "../src/services/adapters/library.types";
import type { Camera, ViewfinderProps } from "../src/services/adapters/video.types";
import { mapPermission } from "./permission.mapper";

async function recordVideo(cameraView: CameraView | null, maxDurationS: number): Promise<MediaFile> {
  // The reply holds only a URI.
  const capturedAtMs = Date.now();
  const recording = await cameraView?.recordAsync({ maxDuration: maxDurationS });
  if (!recording) throw new Error("recordAsync resolved without a file");

  // The metadata ignores rotation. The app is locked to portrait, and so are its recordings.
  const { duration: durationS, width, height } = await getVideoMetaData(recording.uri);
  return {
    uri: recording.uri,
    mediaType: "video",
    width: Math.min(width, height),
    height: Math.max(width, height),
    capturedAtMs,
    durationMs: Math.round(durationS * 1000),
  };
}

function Viewfinder({ ref, facing, style, onReady, onError }: ViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);
  const [microphonePermission] = useMicrophonePermissions();

  useImperativeHandle(ref, () => ({
    recordVideo: (maxDurationS) => recordVideo(cameraRef.current, maxDurationS),
    stopRecording: () => cameraRef.current?.stopRecording(),
  }));

  if (microphonePermission === null) return null;
  return (
    <CameraView
      ref={cameraRef}
      mode="video"
      videoQuality="1080p"
      facing={facing}
      // Without the microphone permission, a recording that is not muted is refused.
      mute={!microphonePermission.granted}
      style={style}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

export const camera: Camera = {
  Viewfinder,
  getPermission: async () => mapPermission(await ExpoCamera.getCameraPermissionsAsync()),
  async requestPermission() {
    const response = await ExpoCamera.requestCameraPermissionsAsync();
    if (response.granted) await ExpoCamera.requestMicrophonePermissionsAsync();
    return mapPermission(response);
  },
};
