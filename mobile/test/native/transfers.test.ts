// The transfer adapter, on the replies of expo-file-system's Swift and Kotlin modules.
import { afterEach, beforeEach, describe, expect, jest, test } from "@jest/globals";
import axios from "axios";
import { File } from "expo-file-system";
import { files } from "../../native/files.adapter";
import { STALL_TIMEOUT_MS } from "../../native/stall-monitor";
import { transfers } from "../../native/transfers.adapter";
import { neverSettle, writeTemporaryFile } from "../jobs/support/job-fixtures";

type ProgressCallback = (progress: Record<string, number>) => void;

const mockUpload =
  jest.fn<(url: string, uri: string, options: object, onProgress: ProgressCallback) => Promise<unknown>>();
const mockDownload =
  jest.fn<(url: string, uri: string, options: object, onProgress?: ProgressCallback) => Promise<unknown>>();
const mockCancel = jest.fn(async () => undefined);

jest.mock("expo-file-system/legacy", () => ({
  createUploadTask: (...parameters: Parameters<typeof mockUpload>) => ({
    uploadAsync: () => mockUpload(...parameters),
    cancelAsync: mockCancel,
  }),
  createDownloadResumable: (...parameters: Parameters<typeof mockDownload>) => ({
    downloadAsync: () => mockDownload(...parameters),
    cancelAsync: mockCancel,
  }),
}));

const REQUEST = { url: "https://api.example.com/jobs/1/media", headers: { Authorization: "Bearer token" } };
const ERROR_BODY = '{"code":"unauthorized","message":"Token expired"}';
const uploadClip = (options = {}) => transfers.uploadFile({ ...REQUEST, ...options }, "clip.mp4");

function replyToDownload(status: number, body: string): void {
  mockDownload.mockImplementation(async (_url, uri, _options, onProgress) => {
    new File(uri).write(body);
    onProgress?.({ totalBytesWritten: body.length, totalBytesExpectedToWrite: -1 });
    return { uri, status, headers: {}, mimeType: null };
  });
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  await files.importFile(writeTemporaryFile("clip"), "clip.mp4");
  await files.deletePath("reel.mp4");
});

afterEach(() => {
  jest.useRealTimers();
});

describe("an upload", () => {
  test("is a PUT of the file with the bearer token", async () => {
    mockUpload.mockResolvedValue({ status: 204, headers: {}, body: null });
    expect(await uploadClip()).toEqual({ status: 204, body: "" });
    expect(mockUpload.mock.lastCall?.slice(1, 3)).toMatchObject([
      files.getUri("clip.mp4"),
      { httpMethod: "PUT", headers: REQUEST.headers },
    ]);
  });

  test("resolves with an error reply", async () => {
    mockUpload.mockResolvedValue({ status: 401, headers: {}, body: ERROR_BODY });
    expect(await uploadClip()).toEqual({ status: 401, body: ERROR_BODY });
  });

  test("reports bytes as a fraction", async () => {
    mockUpload.mockImplementation(async (_url, _uri, _options, reportBytes) => {
      reportBytes({ totalBytesSent: 250, totalBytesExpectedToSend: 1000 });
      return { status: 204, body: "" };
    });
    const onProgress = jest.fn();
    await uploadClip({ onProgress });
    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  test("of a missing file never reaches the native module, which would crash", async () => {
    await expect(transfers.uploadFile(REQUEST, "missing.mp4")).rejects.toThrow("No file");
    expect(mockUpload).not.toHaveBeenCalled();
  });

  test("rejects when Android resolves a cancelled task with null", async () => {
    mockUpload.mockResolvedValue(null);
    await expect(uploadClip()).rejects.toThrow("cancelled");
  });

  test("is cancelled by its signal", async () => {
    mockUpload.mockImplementation(neverSettle);
    const controller = new AbortController();
    const upload = uploadClip({ signal: controller.signal });
    controller.abort();
    await expect(upload).rejects.toThrow("aborted");
    expect(mockCancel).toHaveBeenCalledTimes(1);
  });

  test("is cancelled when it stalls", async () => {
    mockUpload.mockImplementation(neverSettle);
    const rejection = expect(uploadClip()).rejects.toThrow("no progress");
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
    await rejection;
    expect(mockCancel).toHaveBeenCalledTimes(1);
  });

  test("that is queued behind a progressing one has not stalled", async () => {
    mockUpload.mockImplementation(neverSettle).mockImplementationOnce((_url, _uri, _options, reportBytes) => {
      setInterval(() => reportBytes({ totalBytesSent: 1, totalBytesExpectedToSend: 1000 }), 10_000);
      return neverSettle();
    });
    void Promise.all([uploadClip(), uploadClip()]);
    await jest.advanceTimersByTimeAsync(3 * STALL_TIMEOUT_MS);
    expect(mockCancel).not.toHaveBeenCalled();
  });
});

describe("a download", () => {
  test("appears at its path after a complete reply", async () => {
    replyToDownload(200, "reel");
    await transfers.downloadFile(REQUEST, "reel.mp4");
    expect(await files.getByteCount("reel.mp4")).toBe(4);
  });

  test("gives an error reply as its body and not as the file", async () => {
    replyToDownload(401, ERROR_BODY);
    expect(await transfers.downloadFile(REQUEST, "reel.mp4")).toEqual({ status: 401, body: ERROR_BODY });
    expect(await files.hasFile("reel.mp4")).toBe(false);
  });

  test("leaves no partial file when the connection drops", async () => {
    mockDownload.mockImplementation(async (_url, uri) => {
      new File(uri).write("par");
      throw new Error("unexpected end of stream");
    });
    await expect(transfers.downloadFile(REQUEST, "reel.mp4")).rejects.toThrow("end of stream");
    expect(new File(mockDownload.mock.calls[0][1]).exists).toBe(false);
  });

  test("of unknown length reports no fraction", async () => {
    replyToDownload(200, "reel");
    const onProgress = jest.fn();
    await transfers.downloadFile({ ...REQUEST, onProgress }, "reel.mp4");
    expect(onProgress).not.toHaveBeenCalled();
  });
});

describe("a held request", () => {
  test("resolves with the reply that follows the keep-alive whitespace", async () => {
    replyToDownload(200, '\n\n{"state":"done"}');
    expect(JSON.parse((await transfers.holdRequest(REQUEST)).body)).toEqual({ state: "done" });
  });

  test("outlasts the stall timeout", async () => {
    mockDownload.mockImplementation(neverSettle);
    void transfers.holdRequest(REQUEST);
    await jest.advanceTimersByTimeAsync(10 * STALL_TIMEOUT_MS);
    expect(mockCancel).not.toHaveBeenCalled();
  });
});

test("a form sends its fields before its files", async () => {
  const appendPart = jest.spyOn(FormData.prototype, "append");
  jest.spyOn(axios, "postForm").mockResolvedValue({ status: 200, data: "[]" });

  await transfers.uploadForm(REQUEST, { fields: { photos: "[]" }, jpegUris: ["file:///a.jpg"] });

  expect(appendPart.mock.calls).toEqual([
    ["photos", "[]"],
    ["file", { uri: "file:///a.jpg", name: "photo.jpg", type: "image/jpeg" }],
  ]);
});
