// Decides whether an error pauses a job or fails it, and records failures.
import { isJobActive, jobStore, type JobFailure } from "../../store/jobs.store";
import { requireSignIn } from "../auth/sign-in-gate.service";
import { ClipError } from "../clips/clip-error";
import { BackendError, hasErrorCode } from "../http/backend-error";
import {
  abortAttempt,
  isAborted,
  saveProjectStatus,
  updateJob,
  type JobAdapters,
  type JobAttempt,
} from "./job-attempt";
import { announceOutcome } from "./job-notification.service";

async function failJob(adapters: JobAdapters, attempt: JobAttempt, failure: JobFailure): Promise<void> {
  if (isAborted(attempt)) return;
  const writes = [
    announceOutcome(adapters, attempt, "failed"),
    updateJob(attempt, { stage: { name: "failed", failure } }),
    saveProjectStatus(attempt.projectId, "failed"),
  ];
  abortAttempt(attempt.projectId);
  await Promise.all(writes);
}

/** The server has deleted the inputs of a job that ended, so Retry must create a new one. */
export async function failEndedJob(
  adapters: JobAdapters,
  attempt: JobAttempt,
  failure: JobFailure,
): Promise<void> {
  await Promise.all([updateJob(attempt, { remoteId: undefined }), failJob(adapters, attempt, failure)]);
}

export async function handleStepError(
  adapters: JobAdapters,
  attempt: JobAttempt,
  error: unknown,
  wasInBackground: boolean,
): Promise<void> {
  const job = jobStore.getRecord(attempt.projectId);
  if (isAborted(attempt) || job === undefined || !isJobActive(job)) return;
  console.warn(error);

  // The job monitor resumes the job after sign-in.
  if (hasErrorCode(error, "unauthorized")) return void requireSignIn();
  if (hasErrorCode(error, "not_found")) return failEndedJob(adapters, attempt, { code: "result_deleted" });
  // The system takes encoders and sockets away from a background app. The step is repeated on return.
  const isInterruptible = error instanceof ClipError || hasErrorCode(error, "network", "timeout");
  if (wasInBackground && isInterruptible) return;

  if (error instanceof ClipError)
    return failJob(adapters, attempt, { code: error.code, clipId: error.clipId });
  return failJob(adapters, attempt, { code: error instanceof BackendError ? error.code : "device_error" });
}
