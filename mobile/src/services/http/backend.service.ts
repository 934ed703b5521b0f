// The `Backend` interface over the HTTP API.
import { sessionSchema } from "@kilosnap/core/api/auth";
import { backupReplySchema, remoteProjectSchema } from "@kilosnap/core/api/backup";
import { suggestionSchema } from "@kilosnap/core/api/best-cuts";
import { JOB_EXPIRY_MS, jobCreatedSchema, jobStatusSchema } from "@kilosnap/core/api/jobs";
import type { z } from "zod";
import type { Backend, TransferOptions } from "../adapters/backend.types";
import type { TokenStore } from "../adapters/system.types";
import type { FileTransfers } from "../adapters/transfers.types";
import { BackendError } from "./backend-error";
import { createHttpClient } from "./http.client";

interface BackendDependencies {
  baseUrl: string;
  tokenStore: TokenStore;
  transfers: FileTransfers;
}

function parseReply<Reply>(schema: z.ZodType<Reply>, body: string): Reply {
  try {
    return schema.parse(JSON.parse(body));
  } catch (error) {
    throw new BackendError("service_unavailable", `Reply does not match its schema: ${String(error)}`);
  }
}

export function createBackend({ baseUrl, tokenStore, transfers }: BackendDependencies): Backend {
  const { sendJson, sendRequest } = createHttpClient(baseUrl, tokenStore);

  async function deleteResource(url: string): Promise<void> {
    await sendJson("DELETE", url);
  }

  async function uploadFile(url: string, path: string, options?: TransferOptions): Promise<void> {
    await sendRequest(url, (request) => transfers.uploadFile(request, path), options);
  }

  async function downloadFile(url: string, path: string, options?: TransferOptions): Promise<void> {
    await sendRequest(url, (request) => transfers.downloadFile(request, path), options);
  }

  return {
    async requestCode(email) {
      await sendJson("POST", "/auth/code", { email });
    },
    async verifyCode(email, code) {
      return parseReply(sessionSchema, await sendJson("POST", "/auth/verify", { email, code }));
    },
    revokeToken: () => deleteResource("/auth/token"),
    deleteAccount: () => deleteResource("/account"),

    async createJob(request) {
      return parseReply(jobCreatedSchema, await sendJson("POST", "/jobs", request)).id;
    },
    uploadJobMedia(jobId, assetId, path, options) {
      return uploadFile(`/jobs/${jobId}/media?assetId=${encodeURIComponent(assetId)}`, path, options);
    },
    async getJob(jobId) {
      return parseReply(jobStatusSchema, await sendJson("GET", `/jobs/${jobId}`));
    },
    async waitForJob(jobId, options) {
      const url = `/jobs/${jobId}?wait=${JOB_EXPIRY_MS / 1000}`;
      const body = await sendRequest(url, (request) => transfers.holdRequest(request), options);
      return parseReply(jobStatusSchema, body);
    },
    downloadResult: downloadFile,
    deleteJob: (jobId) => deleteResource(`/jobs/${jobId}`),
    deleteJobResult: (jobId) => deleteResource(`/jobs/${jobId}/result`),

    async findBestCuts(photos, options) {
      const form = {
        fields: { photos: JSON.stringify(photos.map(({ assetId, takenAt }) => ({ assetId, takenAt }))) },
        jpegUris: photos.map((photo) => photo.jpegUri),
      };
      const body = await sendRequest("/bestcuts", (request) => transfers.uploadForm(request, form), options);
      return parseReply(suggestionSchema.array(), body);
    },

    async putProject(remoteId, request) {
      return parseReply(backupReplySchema, await sendJson("PUT", `/projects/${remoteId}`, request)).missing;
    },
    uploadProjectMedia(remoteId, sha256, path, options) {
      return uploadFile(`/projects/${remoteId}/media/${sha256}`, path, options);
    },
    downloadProjectMedia(remoteId, sha256, path, options) {
      return downloadFile(`/projects/${remoteId}/media/${sha256}`, path, options);
    },
    async listProjects() {
      return parseReply(remoteProjectSchema.array(), await sendJson("GET", "/projects"));
    },
    deleteProject: (remoteId) => deleteResource(`/projects/${remoteId}`),
    deleteAllProjects: () => deleteResource("/projects"),
  };
}
