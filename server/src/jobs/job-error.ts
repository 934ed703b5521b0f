// A failure caused by a job's input. It ends the job with `code` and is not retried.
import type { JobErrorCode } from "@kilosnap/core/api/errors";

export class JobError extends Error {
  constructor(
    readonly code: JobErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = "JobError";
  }
}
