// File transfers over the browser's XMLHttpRequest.
import type {
  FileTransfers,
  TransferRequest,
  TransferResponse,
} from "@kilosnap/mobile/src/services/adapters/transfers.types";
import axios, { type AxiosProgressEvent, type AxiosResponse, type Method } from "axios";
import { fetchBlob, getBlob, writeBlob } from "../phone/blob-store";
import { getDocumentKey } from "./files";

function sendRequest(method: Method, request: TransferRequest, data?: Blob | FormData) {
  const { url, signal, onProgress } = request;
  const reportProgress = (event: AxiosProgressEvent) => onProgress?.(event.progress ?? 0);
  const contentType = data instanceof Blob ? { "Content-Type": "application/octet-stream" } : {};
  return axios.request<Blob>({
    method,
    url,
    data,
    signal,
    headers: { ...contentType, ...request.headers },
    responseType: "blob",
    validateStatus: null,
    ...(data ? { onUploadProgress: reportProgress } : { onDownloadProgress: reportProgress }),
  });
}

async function readResponse({ status, data }: AxiosResponse<Blob>): Promise<TransferResponse> {
  return { status, body: await data.text() };
}

export const transfers: FileTransfers = {
  uploadFile: async (request, path) =>
    readResponse(await sendRequest("PUT", request, getBlob(getDocumentKey(path)))),
  holdRequest: async (request) => readResponse(await sendRequest("GET", request)),

  async downloadFile(request, path) {
    const response = await sendRequest("GET", request);
    if (response.status !== 200) return readResponse(response);
    await writeBlob(getDocumentKey(path), response.data);
    return { status: response.status, body: "" };
  },

  async uploadForm(request, { fields, jpegUris }) {
    const formData = new FormData();
    for (const [name, value] of Object.entries(fields)) formData.append(name, value);
    for (const uri of jpegUris) formData.append("file", await fetchBlob(uri), "photo.jpg");
    return readResponse(await sendRequest("POST", request, formData));
  },
};
