// HTTP transfers that stream between the disk and the network.
export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface TransferResponse {
  status: number;
  body: string;
}

export interface MultipartForm {
  /** Sent before the files. */
  fields: Record<string, string>;
  /** Sent in order, each as a part named `file`. */
  jpegUris: string[];
}

/** Each method resolves for any HTTP status, and rejects on a network error, a stall or an abort. */
export interface FileTransfers {
  /** PUTs the `FileStore` file at `path` as the raw body. */
  uploadFile(request: TransferRequest, path: string): Promise<TransferResponse>;
  /** GETs into the `FileStore` file at `path`, which appears only after a complete 2xx reply. */
  downloadFile(request: TransferRequest, path: string): Promise<TransferResponse>;
  /** POSTs `form` as multipart/form-data. */
  uploadForm(request: TransferRequest, form: MultipartForm): Promise<TransferResponse>;
  /** A long-lived GET that continues while the app is suspended, where the system allows it. */
  holdRequest(request: TransferRequest): Promise<TransferResponse>;
}
