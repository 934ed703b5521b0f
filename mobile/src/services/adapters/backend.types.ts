// The Kilosnap backend as the app sees it. Every method rejects with `BackendError`.
import type { Session } from "@kilosnap/core/api/auth";
import type { BackupRequest, RemoteProject } from "@kilosnap/core/api/backup";
import type { BestCutsPhoto, Suggestion } from "@kilosnap/core/api/best-cuts";
import type { JobRequest, JobStatus } from "@kilosnap/core/api/jobs";
import type { TransferRequest } from "./transfers.types";

export type TransferOptions = Pick<TransferRequest, "signal" | "onProgress">;

export interface BestCutsUpload extends BestCutsPhoto {
  jpegUri: string;
}

/** Each `path` names a `FileStore` file. */
export interface Backend {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<Session>;
  revokeToken(): Promise<void>;
  deleteAccount(): Promise<void>;

  /** Resolves to the job id. */
  createJob(request: JobRequest): Promise<string>;
  uploadJobMedia(jobId: string, assetId: string, path: string, options?: TransferOptions): Promise<void>;
  getJob(jobId: string): Promise<JobStatus>;
  /** Resolves when the job ends, also while the app is suspended where the system allows it. */
  waitForJob(jobId: string, options?: TransferOptions): Promise<JobStatus>;
  downloadResult(resultUrl: string, path: string, options?: TransferOptions): Promise<void>;
  deleteJob(jobId: string): Promise<void>;
  deleteJobResult(jobId: string): Promise<void>;

  findBestCuts(photos: BestCutsUpload[], options?: TransferOptions): Promise<Suggestion[]>;

  /** Resolves to the checksums that the server does not hold yet. */
  putProject(remoteId: string, request: BackupRequest): Promise<string[]>;
  uploadProjectMedia(
    remoteId: string,
    sha256: string,
    path: string,
    options?: TransferOptions,
  ): Promise<void>;
  downloadProjectMedia(
    remoteId: string,
    sha256: string,
    path: string,
    options?: TransferOptions,
  ): Promise<void>;
  listProjects(): Promise<RemoteProject[]>;
  deleteProject(remoteId: string): Promise<void>;
  deleteAllProjects(): Promise<void>;
}
