// The view capture adapter, on the replies of react-native-view-shot.
import { expect, jest, test } from "@jest/globals";
import type { View } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";
import { files } from "../../native/files.adapter";
import { viewCapture } from "../../native/view-capture.adapter";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));
jest.mock("../../native/files.adapter", () => ({ files: { importFile: jest.fn() } }));

test.each(["/tmp/capture.jpg", "file:///tmp/capture.jpg"])(
  "the result %s is imported as a file URI",
  async (result) => {
    jest.mocked(captureRef).mockResolvedValue(result);
    await viewCapture.writeJpeg({} as View, "exports/photo.jpg", 0.92);
    expect(files.importFile).toHaveBeenLastCalledWith("file:///tmp/capture.jpg", "exports/photo.jpg");
  },
);

test("the temporary file is released when its import fails", async () => {
  jest.mocked(captureRef).mockResolvedValue("/tmp/unimported.jpg");
  jest.mocked(files.importFile).mockRejectedValueOnce(new Error("ENOSPC"));
  await expect(viewCapture.writeJpeg({} as View, "exports/photo.jpg", 0.92)).rejects.toThrow("ENOSPC");
  expect(releaseCapture).toHaveBeenLastCalledWith("/tmp/unimported.jpg");
});
