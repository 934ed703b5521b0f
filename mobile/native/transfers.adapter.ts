// `FileTransfers` on expo-file-system's legacy tasks, which use a background session on iOS.
// SDK 57's newer tasks crash on iOS when cancelled as they complete, report progress as bigint, and
// reject a non-2xx download without its body.
import axios from "axios";
import { File } from "expo-file-system";
import {
  createDownloadResumable,
  createUploadTask,
  type DownloadProgressData,
  type FileSystemCancellableNetworkTask,
} from "expo-file-system/legacy";
import type { FileTransfers, TransferRequest } from "../src/services/adapters/transfers.types";
import { getDocumentFile, moveToDocuments, withScratchFile } from "./local-files";
import { createStallMonitor, runAbortableTask } from "./stall-monitor";

const stallMonitor = createStallMonitor();

function reportProgress({ onProgress }: TransferRequest, byteCount: number, totalByteCount = -1): void {
  stallMonitor.recordProgress();
  // The total is -1 when the reply has no Content-Length.
  if (totalByteCount > 0) onProgress?.(byteCount / totalByteCount);
}

function wrapTask<Result>(
  task: Pick<FileSystemCancellableNetworkTask<never>, "cancelAsync">,
  startTask: () => Promise<Result | null | undefined>,
) {
  return {
    async start() {
      const result = await startTask();
      // Android resolves a cancelled task with null.
      if (!result) throw new Error("The transfer was cancelled");
      return result;
    },
    cancel: () => void task.cancelAsync().catch(console.warn),
  };
}

function createDownload(
  request: TransferRequest,
  uri: string,
  onProgress?: (data: DownloadProgressData) => void,
) {
  const task = createDownloadResumable(request.url, uri, { headers: request.headers }, onProgress);
  return wrapTask(task, () => task.downloadAsync());
}

export const transfers: FileTransfers = {
  async uploadFile(request, path) {
    const file = getDocumentFile(path);
    // A background session raises a native exception for a missing file.
    if (!file.exists) throw new Error(`No file to upload at path=${path}`);

    const headers = { "Content-Type": "application/octet-stream", ...request.headers };
    const task = createUploadTask(request.url, file.uri, { httpMethod: "PUT", headers }, (progress) =>
      reportProgress(request, progress.totalBytesSent, progress.totalBytesExpectedToSend),
    );
    const upload = wrapTask(task, () => task.uploadAsync());
    const { status, body } = await stallMonitor.runTask(upload, request.signal);
    return { status, body: body ?? "" };
  },

  downloadFile: (request, path) =>
    withScratchFile(async (uri) => {
      const download = createDownload(request, uri, (progress) =>
        reportProgress(request, progress.totalBytesWritten, progress.totalBytesExpectedToWrite),
      );
      const { status } = await stallMonitor.runTask(download, request.signal);
      // The body of an error reply is written to the file too.
      if (status !== 200) return { status, body: await new File(uri).text() };
      await moveToDocuments(uri, path);
      return { status, body: "" };
    }),

  holdRequest: (request) =>
    withScratchFile(async (uri) => {
      const { status } = await runAbortableTask(createDownload(request, uri), request.signal);
      return { status, body: await new File(uri).text() };
    }),

  async uploadForm(request, { fields, jpegUris }) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    // React Native's FormData reads a part of this shape from disk.
    for (const uri of jpegUris)
      form.append("file", { uri, name: "photo.jpg", type: "image/jpeg" } as unknown as Blob);

    const controller = new AbortController();
    const start = () =>
      axios.postForm<string>(request.url, form, {
        headers: request.headers,
        signal: controller.signal,
        responseType: "text",
        validateStatus: null,
        onUploadProgress: ({ loaded, total }) => reportProgress(request, loaded, total),
      });
    const { status, data } = await stallMonitor.runTask(
      { start, cancel: () => controller.abort() },
      request.signal,
    );
    return { status, body: data };
  },
};
