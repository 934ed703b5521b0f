// The render job routes.
import path from "node:path";
import { Readable } from "node:stream";
import type { RateLimitOptions } from "@fastify/rate-limit";
import {
  assetIdSchema,
  JOB_EXPIRY_MS,
  jobCreatedSchema,
  jobRequestSchema,
  jobStatusSchema,
  type JobStatus,
} from "@kilosnap/core/api/jobs";
import { findJobRuleViolation, sortClipsForPlayback } from "@kilosnap/core/reels/job-rules";
import { REEL_LIMITS } from "@kilosnap/core/reels/limits";
import type { FastifyReply } from "fastify";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { ApiError } from "../http/api-error";
import { EMPTY_REPLIES, ERROR_REPLIES, FILE_REPLIES, FILE_UPLOAD } from "../http/openapi";
import { acceptRawBodies, discardBody, getRawBody } from "../http/raw-body";
import { streamHeldStatus } from "./held-status";
import type { JobService } from "./jobs.service";

interface JobRouteOptions {
  jobs: JobService;
  /** Applies to job creation. */
  rateLimit: RateLimitOptions;
  /** Aborts when the server starts to shut down. */
  closingSignal: AbortSignal;
}

const params = z.object({ id: z.string() });

/**
 * A job that failed on an earlier clip still answers 204, so that an upload's reply never depends on
 * how fast the other clips were rendered.
 */
function assertUploadExpected({ state, errorCode }: JobStatus): void {
  if (state === "expired" || errorCode === "cancelled") {
    throw new ApiError("conflict", "The job was cancelled or has expired. Create a new one.");
  }
}

const mediaRoutes: FastifyPluginAsyncZod<{ jobs: JobService }> = async (api, { jobs }) => {
  acceptRawBodies(api);
  api.route({
    method: "PUT",
    url: "/jobs/:id/media",
    schema: {
      summary: "Upload one of the job's files",
      params,
      querystring: z.object({ assetId: assetIdSchema }),
      ...FILE_UPLOAD,
    },
    async handler(request, reply) {
      const body = getRawBody(request, REEL_LIMITS.maxClipBytes);
      await jobs.receiveMedia(request.userId, request.params.id, request.query.assetId, body);
      assertUploadExpected(await jobs.getStatus(request.userId, request.params.id));
      await discardBody(body);
      return reply.code(204).send();
    },
  });
};

export const jobRoutes: FastifyPluginAsyncZod<JobRouteOptions> = async (api, options) => {
  const { jobs, rateLimit, closingSignal } = options;
  await api.register(mediaRoutes, { jobs });

  function sendHeldStatus(reply: FastifyReply, userId: string, jobId: string, waitMs: number) {
    const hold = new AbortController();
    closingSignal.addEventListener("abort", () => hold.abort(), { signal: hold.signal });
    reply.raw.once("close", () => hold.abort());
    const chunks = streamHeldStatus(jobs, { userId, jobId, waitMs, signal: hold.signal });
    // The header stops nginx from buffering the whitespace.
    return reply.type("application/json").header("x-accel-buffering", "no").send(Readable.from(chunks));
  }

  api.route({
    method: "POST",
    url: "/jobs",
    config: { rateLimit },
    schema: {
      summary: "Create a render job",
      body: jobRequestSchema,
      response: { 201: jobCreatedSchema, ...ERROR_REPLIES },
    },
    async handler({ userId, body }, reply) {
      const violation = findJobRuleViolation(body);
      if (violation) throw new ApiError("invalid_request", violation.message);
      const id = await jobs.createJob(userId, { ...body, clips: sortClipsForPlayback(body) });
      return reply.code(201).send({ id });
    },
  });

  api.route({
    method: "GET",
    url: "/jobs/:id",
    schema: {
      summary: "Get a job's status; `wait` holds the reply for that many seconds or until the job ends",
      params,
      querystring: z.object({ wait: z.coerce.number().nonnegative().default(0) }),
      response: { 200: jobStatusSchema, ...ERROR_REPLIES },
    },
    async handler({ userId, params: { id }, query }, reply) {
      if (query.wait === 0) return jobs.getStatus(userId, id);
      return sendHeldStatus(reply, userId, id, Math.min(query.wait * 1000, JOB_EXPIRY_MS));
    },
  });

  api.route({
    method: "DELETE",
    url: "/jobs/:id",
    schema: { summary: "Stop unfinished work and remove the job's inputs", params, response: EMPTY_REPLIES },
    async handler({ userId, params: { id } }, reply) {
      await jobs.cancelJob(userId, id);
      return reply.code(204).send();
    },
  });

  api.route({
    method: "GET",
    url: "/jobs/:id/result",
    schema: { summary: "Download the reel", params, produces: ["video/mp4"], response: FILE_REPLIES },
    async handler({ userId, params: { id } }, reply) {
      const { dir, base } = path.parse(await jobs.getResultPath(userId, id));
      return reply.sendFile(base, dir, { cacheControl: false });
    },
  });

  api.route({
    method: "DELETE",
    url: "/jobs/:id/result",
    schema: { summary: "Delete the reel from the server", params, response: EMPTY_REPLIES },
    async handler({ userId, params: { id } }, reply) {
      await jobs.deleteResult(userId, id);
      return reply.code(204).send();
    },
  });
};
