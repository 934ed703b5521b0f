// The camera adapter, on the replies of expo-camera.
import { expect, jest, test } from "@jest/globals";
import { render } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { createRef, type Ref } from "react";
import { camera } from "../../native/camera.adapter";
import type { RecorderHandle } from "../../src/services/adapters/video.types";

const mockRecord = jest.fn<() => Promise<{ uri: string } | undefined>>();

jest.mock("react-native-compressor", () => ({
  // Seconds, and the size before rotation.
  getVideoMetaData: async () => ({ duration: 4.0333, width: 1920, height: 1080, size: 1, extension: "mov" }),
}));
jest.mock("expo-camera", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  return {
    Camera: {
      requestCameraPermissionsAsync: async () => ({ status: "granted", granted: true, canAskAgain: true }),
      requestMicrophonePermissionsAsync: jest.fn(async () => ({ status: "denied", granted: false })),
    },
    useMicrophonePermissions: () => [{ status: "denied", granted: false }],
    CameraView: jest.fn(function CameraViewMock({ ref }: { ref: Ref<unknown> }) {
      useImperativeHandle(ref, () => ({ recordAsync: mockRecord }));
      return null;
    }),
  };
});

function renderViewfinder(): RecorderHandle | null {
  const ref = createRef<RecorderHandle>();
  render(<camera.Viewfinder ref={ref} facing="back" style={null} onReady={jest.fn()} onError={jest.fn()} />);
  return ref.current;
}

test("a refused microphone does not block the camera", async () => {
  expect(await camera.requestPermission()).toBe("granted");
  expect(Camera.requestMicrophonePermissionsAsync).toHaveBeenCalled();
});

test("records without sound when the microphone is refused", () => {
  renderViewfinder();
  expect(jest.mocked(CameraView).mock.lastCall?.[0]).toMatchObject({ mode: "video", mute: true });
});

test("a recording is upright, in milliseconds and stamped at its start", async () => {
  const recorder = renderViewfinder();
  const getTime = jest.spyOn(Date, "now").mockReturnValue(1000);
  mockRecord.mockImplementation(async () => {
    getTime.mockRestore();
    return { uri: "file:///cache/Camera/1.mov" };
  });
  expect(await recorder?.recordVideo(6)).toEqual({
    uri: "file:///cache/Camera/1.mov",
    mediaType: "video",
    width: 1080,
    height: 1920,
    capturedAtMs: 1000,
    durationMs: 4033,
  });
});

test("a recording without a file is an error", async () => {
  mockRecord.mockResolvedValue(undefined);
  await expect(renderViewfinder()?.recordVideo(6)).rejects.toThrow("without a file");
});
