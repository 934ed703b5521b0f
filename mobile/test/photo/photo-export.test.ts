// A blank capture, which only a phone produces.
import { describe, expect, jest, test } from "@jest/globals";
import { CENTERED_CROP } from "@kilosnap/core/photo/frame";
import { createPhotoSample } from "@kilosnap/core/photo/sample";
import type { FileStore } from "../../src/services/adapters/files.types";
import { readPhotoSample } from "../../src/services/photo/photo-sample.service";
import { createExportFile, type CaptureImage } from "../../src/services/photo/photo-export.service";
import type { PhotoEdit } from "../../src/store/photo-edit.types";

jest.mock("../../src/services/photo/photo-sample.service", () => ({ readPhotoSample: jest.fn() }));

const EDIT = { photo: { width: 3024, height: 4032 }, frame: "original", crop: CENTERED_CROP } as PhotoEdit;
const BLANK_SAMPLE = createPhotoSample(new Uint8Array(8).fill(255), { width: 2, height: 1 });
const DRAWN_SAMPLE = createPhotoSample(new Uint8Array(8).fill(255, 4), { width: 2, height: 1 });
const SMALL_BYTE_COUNT = 50_000;

function createFiles(byteCount = SMALL_BYTE_COUNT): FileStore {
  return {
    getUri: (path: string) => `file:///documents/${path}`,
    getByteCount: async () => byteCount,
    deletePath: jest.fn(),
  } as Partial<FileStore> as FileStore;
}

describe("createExportFile", () => {
  test("captures again at a smaller size after a blank capture", async () => {
    jest.mocked(readPhotoSample).mockResolvedValueOnce(BLANK_SAMPLE).mockResolvedValueOnce(DRAWN_SAMPLE);
    const captureImage = jest.fn<CaptureImage>();

    const { isReduced } = await createExportFile(createFiles(), EDIT, "photo", captureImage);

    expect(isReduced).toBe(true);
    expect(captureImage.mock.calls).toMatchObject([
      [{ size: { width: 3024, height: 4032 } }],
      [{ size: { width: 1536, height: 2048 } }],
    ]);
  });

  test("fails with a message when every capture is blank", async () => {
    jest.mocked(readPhotoSample).mockResolvedValue(BLANK_SAMPLE);
    await expect(
      createExportFile(createFiles(), EDIT, "photo", jest.fn<CaptureImage>()),
    ).rejects.toMatchObject({
      userMessage: expect.stringContaining("Your draft is safe"),
    });
  });

  test("accepts a small file that is not blank", async () => {
    jest.mocked(readPhotoSample).mockResolvedValue(DRAWN_SAMPLE);
    const file = await createExportFile(createFiles(), EDIT, "photo", jest.fn<CaptureImage>());
    expect(file).toEqual({ uri: expect.stringMatching(/\.jpg$/), mimeType: "image/jpeg", isReduced: false });
  });
});
