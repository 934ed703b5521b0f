// Error codes of HTTP replies and of failed jobs.
import { z } from "zod";

export const apiErrorCodeSchema = z.enum([
  "invalid_request",
  "invalid_code",
  "unauthorized",
  "not_found",
  "conflict",
  "rate_limited",
  "too_many_jobs",
  "file_too_large",
  "checksum_mismatch",
  "quota_exceeded",
  "mail_unavailable",
  "storage_full",
  "service_unavailable",
  "internal_error",
]);
export type ApiErrorCode = z.infer<typeof apiErrorCodeSchema>;

/** `code` is an open string, so that an installed app can parse the codes of a later server. */
export const errorReplySchema = z.object({ code: z.string(), message: z.string() });

export const jobErrorCodeSchema = z.enum([
  "clip_unreadable",
  "clip_too_long",
  "clip_too_large",
  "trim_out_of_range",
  "reel_too_long",
  "no_throw_found",
  "no_person_found",
  "no_jump_found",
  "storage_full",
  "render_failed",
  "cancelled",
]);
export type JobErrorCode = z.infer<typeof jobErrorCodeSchema>;
