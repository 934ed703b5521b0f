// An error that the API answers with `{code, message}`.
import type { ApiErrorCode } from "@kilosnap/core/api/errors";

const STATUS_CODES: Record<ApiErrorCode, number> = {
  invalid_request: 400,
  invalid_code: 400,
  checksum_mismatch: 400,
  unauthorized: 401,
  not_found: 404,
  conflict: 409,
  file_too_large: 413,
  quota_exceeded: 413,
  rate_limited: 429,
  too_many_jobs: 429,
  internal_error: 500,
  mail_unavailable: 503,
  service_unavailable: 503,
  storage_full: 507,
};

export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = "ApiError";
    this.statusCode = STATUS_CODES[code];
  }
}

/** Another user's resource gets the same reply as one that does not exist. */
export function createNotFoundError(resourceName: string): ApiError {
  return new ApiError("not_found", `No such ${resourceName}.`);
}

export function createUnauthorizedError(): ApiError {
  return new ApiError("unauthorized", "The bearer token is missing, expired or revoked.");
}
