// The queue task: renders one clip, and assembles the reel if that clip was the last one outstanding.
import { mkdir } from "node:fs/promises";
import path from "node:path";
import type { JobErrorCode } from "@kilosnap/core/api/errors";
import { clamp } from "@kilosnap/core/math";
import { isDatabaseUnavailable } from "../db/database";
import { startRepeating } from "../process/repeat";
import type { Resources } from "../process/resources";
import { isDiskFull, storageKeys } from "../storage/media-storage";
import { assembleReel, assertReelDuration, renderClip } from "../templates/reel-renderer";
import { JobError } from "./job-error";
import { endJob } from "./job-lifecycle";
import {
  claimClip,
  findAllRenderedClips,
  refundAttempt,
  savePlannedDuration,
  saveRenderedClip,
  sendHeartbeat,
  type RenderAttempt,
} from "./render-attempt";
import type { RenderTask } from "./render-queue";

const MAX_ATTEMPTS = 3;

/** Also the rate of progress updates, and the longest that a cancelled render keeps running. */
const HEARTBEAT_INTERVAL_MS = 500;

/** Failures for which no single clip is at fault. */
const REEL_ERROR_CODES: readonly JobErrorCode[] = ["reel_too_long", "storage_full", "render_failed"];

function failJob(resources: Resources, attempt: RenderAttempt, errorCode: JobErrorCode): Promise<void> {
  const errorAssetId = REEL_ERROR_CODES.includes(errorCode) ? undefined : attempt.assetId;
  return endJob(resources, attempt.jobId, { state: "failed", errorCode, errorAssetId });
}

async function renderAndAssemble(
  resources: Resources,
  attempt: RenderAttempt,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { database, storage } = resources;
  const { jobId, clipIndex, request } = attempt;
  const attemptDirectory = storage.getPath(storageKeys.getAttemptDirectory(jobId, attempt.attemptId));
  await mkdir(attemptDirectory);

  // Untrimmed clips that add up to too long a reel fail before they are encoded.
  const onPlanned = async (durationMs: number) =>
    assertReelDuration(await savePlannedDuration(database, attempt, durationMs));
  const renderAndSave = async () => {
    const inputPath = storage.getPath(storageKeys.getJobInput(jobId, clipIndex));
    const options = { request, clipIndex, inputPath, workDirectory: attemptDirectory, signal };
    return saveRenderedClip(resources, attempt, await renderClip({ ...options, onPlanned, onProgress }));
  };
  const renderedClips = await (attempt.isClipRendered
    ? findAllRenderedClips(database, jobId)
    : renderAndSave());
  if (!renderedClips) return;

  const workDirectory = storage.getPath(storageKeys.getJobDirectory(jobId));
  const outputPath = path.join(attemptDirectory, "reel.mp4");
  const reel = await assembleReel({ request, renderedClips, workDirectory, outputPath, signal });
  await endJob(resources, jobId, { state: "done", reel, outputPath });
}

/** Ends the job, or rethrows `error` so that the queue runs the task again. */
async function handleFailure(resources: Resources, attempt: RenderAttempt, error: unknown): Promise<void> {
  if (error instanceof JobError) return failJob(resources, attempt, error.code);
  if (isDiskFull(error)) return failJob(resources, attempt, "storage_full");
  if (attempt.attemptNumber < MAX_ATTEMPTS) throw error;
  resources.logger.error({ err: error, jobId: attempt.jobId }, "Last render attempt failed");
  return failJob(resources, attempt, "render_failed");
}

export async function runRenderTask(
  resources: Resources,
  task: RenderTask,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const attempt = await claimClip(resources, task);
  if (!attempt) return;
  // Reached when every earlier attempt ended with its worker's process.
  if (attempt.attemptNumber > MAX_ATTEMPTS) return failJob(resources, attempt, "render_failed");

  let progress = 0;
  const claimLost = new AbortController();
  const stopHeartbeat = startRepeating(
    HEARTBEAT_INTERVAL_MS,
    async () => {
      if (!(await sendHeartbeat(resources, attempt, progress))) claimLost.abort();
    },
    (error) => resources.logger.warn({ err: error, jobId: task.jobId }, "Heartbeat failed"),
  );

  try {
    const signal = AbortSignal.any([shutdownSignal, claimLost.signal]);
    await renderAndAssemble(resources, attempt, signal, (fraction) => (progress = clamp(fraction, 0, 1)));
  } catch (error) {
    // An ended job loses its files, so a render can fail before the periodic heartbeat notices.
    if (!(await sendHeartbeat(resources, attempt, progress))) return;
    if (shutdownSignal.aborted || isDatabaseUnavailable(error)) {
      await refundAttempt(resources, attempt);
      throw error;
    }
    await handleFailure(resources, attempt, error);
  } finally {
    await stopHeartbeat();
    await resources.storage.remove(storageKeys.getAttemptDirectory(task.jobId, attempt.attemptId));
  }
}
