// Advances a job as far as it can go now. Each step starts from the stored job and the server's status,
// so the same code serves a first run, a poll, a retry, a restart and the background task.
import { isFinalState, type JobStatus } from "@kilosnap/core/api/jobs";
import { isJobActive, jobStore, updateJobProgress } from "../../store/jobs.store";
import { getSignedInAccount } from "../../store/auth.store";
import { ensureClipCopies } from "../clips/clip.service";
import { hasErrorCode } from "../http/backend-error";
import {
  abortAttempt,
  enterStage,
  getAttempt,
  getAttemptJob,
  isAborted,
  reportProgress,
  updateJob,
  type JobAdapters,
  type JobAttempt,
} from "./job-attempt";
import { failEndedJob, handleStepError } from "./job-failure.service";
import { announceOutcome } from "./job-notification.service";
import { downloadResult } from "./job-result.service";
import { uploadMissingClips } from "./job-upload.service";

const POLLING = { fastIntervalMs: 3000, fastDurationMs: 60_000, slowIntervalMs: 10_000 };

async function createRemoteJob(adapters: JobAdapters, attempt: JobAttempt): Promise<string> {
  await ensureClipCopies(adapters, attempt.projectId, {
    signal: attempt.controller.signal,
    onProgress: (fraction) => reportProgress(attempt, fraction),
  });
  const remoteId = await adapters.backend.createJob(getAttemptJob(attempt).request);
  // A job cancelled during the request would otherwise count against the open-job limit until it expires.
  if (isAborted(attempt)) await adapters.backend.deleteJob(remoteId);
  await updateJob(attempt, { remoteId });
  return remoteId;
}

/** Timers stop in the background; the reply to this request is what wakes the app. */
function holdStatusRequest(adapters: JobAdapters, attempt: JobAttempt, remoteId: string): void {
  if (attempt.hasHeldRequest) return;
  attempt.hasHeldRequest = true;
  adapters.backend
    .waitForJob(remoteId, { signal: attempt.controller.signal })
    .then(async ({ state }) => {
      // A woken app may have only moments to run, so the notification precedes any other request.
      if (state === "done") await announceOutcome(adapters, attempt, "ready");
      if (isFinalState(state)) await syncJob(adapters, attempt.projectId);
    })
    // Polling does not depend on this request, and the next successful poll starts another.
    .catch(() => undefined)
    .finally(() => (attempt.hasHeldRequest = false));
}

async function deleteRemoteResult({ backend }: JobAdapters, attempt: JobAttempt, remoteId: string) {
  await backend.deleteJobResult(remoteId).catch((error: unknown) => {
    if (!hasErrorCode(error, "not_found")) throw error;
  });
  if (isAborted(attempt)) return;
  abortAttempt(attempt.projectId);
  await jobStore.deleteRecord(attempt.projectId);
}

async function applyStatus(adapters: JobAdapters, attempt: JobAttempt, status: JobStatus): Promise<void> {
  if (!isFinalState(status.state)) holdStatusRequest(adapters, attempt, status.id);
  switch (status.state) {
    case "uploading":
      return uploadClips(adapters, attempt, status.id, status.missing);
    case "queued":
      return enterStage(attempt, "queued");
    case "processing":
      return enterStage(attempt, "rendering", status.progress / 100);
    case "done":
      if (status.resultUrl === null) return failEndedJob(adapters, attempt, { code: "result_deleted" });
      await announceOutcome(adapters, attempt, "ready");
      await downloadResult(adapters, attempt, status.resultUrl, status);
      return deleteRemoteResult(adapters, attempt, status.id);
    case "failed":
    case "expired":
      return failEndedJob(adapters, attempt, {
        code: status.state === "expired" ? "expired" : (status.errorCode ?? "render_failed"),
        clipId: status.errorAssetId ?? undefined,
      });
  }
}

/** Resolves to null when the server cannot be asked: a failed poll is not a failed job. */
async function fetchStatus({ backend }: JobAdapters, attempt: JobAttempt, remoteId: string) {
  try {
    return await backend.getJob(remoteId);
  } catch (error) {
    if (hasErrorCode(error, "not_found", "unauthorized") || isAborted(attempt)) throw error;
    updateJobProgress(attempt.projectId, { isUnreachable: true });
    return null;
  }
}

async function uploadClips(
  adapters: JobAdapters,
  attempt: JobAttempt,
  remoteId: string,
  clipIds: readonly string[],
): Promise<void> {
  try {
    await uploadMissingClips(adapters, attempt, remoteId, clipIds);
  } catch (error) {
    // A job that fails on its first clip refuses the later ones; its status then holds the real cause.
    const status = isAborted(attempt) ? null : await fetchStatus(adapters, attempt, remoteId);
    if (status === null || status.state === "uploading") throw error;
    return applyStatus(adapters, attempt, status);
  }
  await enterStage(attempt, "queued");
}

async function advanceJob(adapters: JobAdapters, attempt: JobAttempt): Promise<void> {
  const { remoteId, request, stage } = getAttemptJob(attempt);
  if (stage.name === "failed" || getSignedInAccount() === null) return;

  if (remoteId === undefined) {
    const createdId = await createRemoteJob(adapters, attempt);
    holdStatusRequest(adapters, attempt, createdId);
    const clipIds = request.clips.map((clip) => clip.assetId);
    await uploadClips(adapters, attempt, createdId, clipIds);
  } else if (stage.name === "saved") {
    await deleteRemoteResult(adapters, attempt, remoteId);
  } else {
    const status = await fetchStatus(adapters, attempt, remoteId);
    if (status !== null) await applyStatus(adapters, attempt, status);
  }
}

function schedulePoll(adapters: JobAdapters, attempt: JobAttempt): void {
  const job = jobStore.getRecord(attempt.projectId);
  if (isAborted(attempt) || job === undefined || !isJobActive(job)) return;

  attempt.firstPollAtMs ??= Date.now();
  const isFast = Date.now() - attempt.firstPollAtMs < POLLING.fastDurationMs;
  attempt.pollTimer = setTimeout(
    () => {
      const { isForeground, isOnline } = adapters.system;
      const canPoll = isForeground.getValue() && isOnline.getValue() && getSignedInAccount() !== null;
      // Otherwise the job monitor starts polling again when all three hold.
      if (canPoll) void syncJob(adapters, attempt.projectId);
    },
    isFast ? POLLING.fastIntervalMs : POLLING.slowIntervalMs,
  );
}

/** Resolves when the job has ended or waits for the server, and schedules the next poll. Never rejects. */
export function syncJob(adapters: JobAdapters, projectId: string): Promise<void> {
  const attempt = getAttempt(projectId);
  return attempt.runExclusively(async () => {
    const { isForeground } = adapters.system;
    let wasInBackground = !isForeground.getValue();
    const unsubscribe = isForeground.subscribe(() => (wasInBackground ||= !isForeground.getValue()));
    clearTimeout(attempt.pollTimer);

    await advanceJob(adapters, attempt)
      .catch((error: unknown) => handleStepError(adapters, attempt, error, wasInBackground))
      .catch(console.warn);
    unsubscribe();
    schedulePoll(adapters, attempt);
  });
}
