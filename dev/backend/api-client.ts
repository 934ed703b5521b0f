// A Node client of the HTTP API, for tests and benchmarks. Replies are parsed with core's schemas.
import { randomUUID } from "node:crypto";
import { createWriteStream, openAsBlob } from "node:fs";
import { Writable } from "node:stream";
import { sessionSchema, type Session } from "@kilosnap/core/api/auth";
import { backupReplySchema, remoteProjectSchema, type BackupRequest } from "@kilosnap/core/api/backup";
import { suggestionSchema, type BestCutsPhoto } from "@kilosnap/core/api/best-cuts";
import { errorReplySchema } from "@kilosnap/core/api/errors";
import { jobCreatedSchema, jobStatusSchema, type jobRequestSchema } from "@kilosnap/core/api/jobs";
import { z } from "zod";
import type { Mailbox } from "../mailbox/mailbox";

export interface BackendAddress {
  url: string;
  mailbox: Pick<Mailbox, "listMessages">;
}

/** A job request as a client writes it: fields with a default, and `projectId`, may be left out. */
export type JobInput = Omit<z.input<typeof jobRequestSchema>, "projectId"> & { projectId?: string };

/** A file's path, or its content. */
export type FileSource = string | Uint8Array;

export interface RequestOptions {
  json?: unknown;
  body?: Blob | FormData | string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** A reply with a status outside 200–299. */
export class ApiClientError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(`${status} ${code}: ${message}`);
    this.name = "ApiClientError";
  }
}

async function openFileSource(source: FileSource): Promise<Blob> {
  return typeof source === "string" ? openAsBlob(source) : new Blob([new Uint8Array(source)]);
}

/** Rejects with `ApiClientError` unless the reply is a success. */
export async function sendRequest(
  baseUrl: string,
  method: string,
  route: string,
  options: RequestOptions = {},
) {
  const { json, body, headers, signal } = options;
  const response = await fetch(new URL(route, baseUrl), {
    method,
    signal,
    headers: json === undefined ? headers : { "content-type": "application/json", ...headers },
    body: json === undefined ? body : JSON.stringify(json),
  });
  if (response.ok) return response;
  const { code, message } = errorReplySchema.parse(await response.json());
  throw new ApiClientError(response.status, code, message);
}

export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly session: Session,
  ) {}

  sendRequest(method: string, route: string, options: RequestOptions = {}): Promise<Response> {
    const headers = { authorization: `Bearer ${this.session.token}`, ...options.headers };
    return sendRequest(this.baseUrl, method, route, { ...options, headers });
  }

  private async requestJson<Reply>(
    schema: z.ZodType<Reply>,
    method: string,
    route: string,
    options?: RequestOptions,
  ) {
    const response = await this.sendRequest(method, route, options);
    return schema.parse(await response.json());
  }

  /** Resolves to the job's id. */
  async createJob(request: JobInput): Promise<string> {
    const json = { projectId: randomUUID(), ...request };
    return (await this.requestJson(jobCreatedSchema, "POST", "/jobs", { json })).id;
  }

  async uploadJobMedia(jobId: string, assetId: string, source: FileSource): Promise<void> {
    const route = `/jobs/${jobId}/media?assetId=${encodeURIComponent(assetId)}`;
    await this.sendRequest("PUT", route, { body: await openFileSource(source) });
  }

  getJob(jobId: string) {
    return this.requestJson(jobStatusSchema, "GET", `/jobs/${jobId}`);
  }

  waitForJob(jobId: string, waitSeconds = 1800) {
    return this.requestJson(jobStatusSchema, "GET", `/jobs/${jobId}?wait=${waitSeconds}`);
  }

  async downloadResult(jobId: string, outputPath: string): Promise<void> {
    const response = await this.sendRequest("GET", `/jobs/${jobId}/result`);
    await response.body?.pipeTo(Writable.toWeb(createWriteStream(outputPath)));
  }

  /** Creates the job and uploads `files`, keyed by asset id, one after another. Resolves to the job's id. */
  async submitJob(request: JobInput, files: Record<string, FileSource>): Promise<string> {
    const jobId = await this.createJob(request);
    for (const [assetId, source] of Object.entries(files)) await this.uploadJobMedia(jobId, assetId, source);
    return jobId;
  }

  /** Submits the job, waits for it and downloads the reel. Rejects unless the job ends as `done`. */
  async renderReel(request: JobInput, files: Record<string, FileSource>, outputPath: string) {
    const status = await this.waitForJob(await this.submitJob(request, files));
    if (status.state !== "done") {
      throw new Error(
        `Job is ${status.state}: errorCode ${status.errorCode}, assetId ${status.errorAssetId}`,
      );
    }
    await this.downloadResult(status.id, outputPath);
    return status;
  }

  async findBestCuts(photos: (BestCutsPhoto & { source: FileSource })[]) {
    const body = new FormData();
    body.append("photos", JSON.stringify(photos.map(({ assetId, takenAt }) => ({ assetId, takenAt }))));
    for (const { source } of photos) body.append("file", await openFileSource(source), "photo.jpg");
    return this.requestJson(z.array(suggestionSchema), "POST", "/bestcuts", { body });
  }

  /** Resolves to the checksums that the server lacks. */
  async putProject(remoteId: string, json: BackupRequest): Promise<string[]> {
    return (await this.requestJson(backupReplySchema, "PUT", `/projects/${remoteId}`, { json })).missing;
  }

  async uploadProjectMedia(remoteId: string, sha256: string, source: FileSource): Promise<void> {
    await this.sendRequest("PUT", `/projects/${remoteId}/media/${sha256}`, {
      body: await openFileSource(source),
    });
  }

  async downloadProjectMedia(remoteId: string, sha256: string): Promise<Buffer> {
    const response = await this.sendRequest("GET", `/projects/${remoteId}/media/${sha256}`);
    return Buffer.from(await response.arrayBuffer());
  }

  listProjects() {
    return this.requestJson(z.array(remoteProjectSchema), "GET", "/projects");
  }
}

export function createTestEmail(): string {
  return `runner-${randomUUID()}@example.com`;
}

/** Asks for a sign-in code and reads it from the mailbox. */
export async function requestCode({ url, mailbox }: BackendAddress, email: string): Promise<string> {
  await sendRequest(url, "POST", "/auth/code", { json: { email } });
  const message = mailbox.listMessages().findLast(({ to }) => to === email);
  const code = message?.text.match(/\b\d{6}\b/)?.[0];
  if (code === undefined) throw new Error(`The mailbox holds no sign-in code for ${email}`);
  return code;
}

export async function verifyCode({ url }: Pick<BackendAddress, "url">, email: string, code: string) {
  const response = await sendRequest(url, "POST", "/auth/verify", { json: { email, code } });
  return new ApiClient(url, sessionSchema.parse(await response.json()));
}

/** Without `email`, signs in a new user. */
export async function signIn(backend: BackendAddress, email = createTestEmail()): Promise<ApiClient> {
  return verifyCode(backend, email, await requestCode(backend, email));
}
