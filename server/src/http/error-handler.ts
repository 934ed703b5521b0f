// Turns every error into a `{code, message}` reply that reveals no internals.
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { isDatabaseUnavailable } from "../db/database";
import { isDiskFull } from "../storage/media-storage";
import { ApiError } from "./api-error";

// A validation message lists every issue, and a 1 MB body can have thousands.
const MAX_MESSAGE_LENGTH = 500;

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError("file_too_large", error.message);
  if (error.statusCode === 429) return new ApiError("rate_limited", error.message);
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError("invalid_request", error.message.slice(0, MAX_MESSAGE_LENGTH));
  }
  if (isDiskFull(error)) return new ApiError("storage_full", "The server's disk is full. Try again later.");
  if (isDatabaseUnavailable(error)) {
    return new ApiError("service_unavailable", "The database is unavailable. Try again shortly.");
  }
  return new ApiError("internal_error", "The request failed unexpectedly.");
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  if (request.socket.destroyed) {
    request.log.info({ code: error.code }, "Connection closed before the reply");
    reply.hijack();
    return;
  }
  const { statusCode, code, message } = convertToApiError(error);
  if (statusCode >= 500) request.log.error({ err: error }, "Request failed");
  // Discards the rest of a refused upload. Android's HTTP client reads no reply until it has sent its body.
  request.raw.unpipe().resume();
  // Fastify's own 4xx statuses, such as 415 and 416, are more specific than 400.
  const replyStatusCode = code === "invalid_request" ? (error.statusCode ?? statusCode) : statusCode;
  reply.code(replyStatusCode).type("application/json").send({ code, message });
}
