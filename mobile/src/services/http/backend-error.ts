// The one error type of all backend calls, with the runner's wording for each code.
import { errorReplySchema, type ApiErrorCode } from "@kilosnap/core/api/errors";
import { UserFacingError } from "../errors";

export type BackendErrorCode = ApiErrorCode | "network" | "timeout";

const DEFAULT_USER_MESSAGE = "Kilosnap is having trouble right now. Please try again in a moment.";

const USER_MESSAGES: Partial<Record<string, string>> = {
  network: "Kilosnap can’t be reached. Check your connection and try again.",
  timeout: "That took too long. Check your connection and try again.",
  invalid_code: "That code is wrong or has expired. Check it, or send a new one.",
  unauthorized: "You’ve been signed out. Sign in to continue.",
  rate_limited: "Too many tries. Please wait a while and try again.",
  too_many_jobs: "You have several reels in the making. Try again when one is ready.",
  file_too_large: "That file is too big to send.",
  quota_exceeded: "Your backup is full. Delete a few projects to make room.",
  mail_unavailable: "We couldn’t send the e-mail. Please try again in a moment.",
} satisfies Partial<Record<BackendErrorCode, string>>;

export function describeBackendErrorCode(code: string): string {
  return USER_MESSAGES[code] ?? DEFAULT_USER_MESSAGE;
}

export class BackendError extends UserFacingError {
  /** A `BackendErrorCode`, or a code that only a later server knows. */
  readonly code: string;

  constructor(code: string, message: string) {
    super(message, describeBackendErrorCode(code));
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: BackendErrorCode[]): boolean {
  return error instanceof BackendError && codes.some((code) => code === error.code);
}

/** A `body` that is not the API's error shape comes from a proxy or a captive portal. */
export function createReplyError(status: number, body: string): BackendError {
  try {
    const { code, message } = errorReplySchema.parse(JSON.parse(body));
    return new BackendError(code, `HTTP ${status}: ${message}`);
  } catch {
    return new BackendError("service_unavailable", `HTTP ${status} without an API error body`);
  }
}
