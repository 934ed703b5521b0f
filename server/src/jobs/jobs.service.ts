// What the job routes do: create, upload, report, cancel and hand out results.
import { mkdir, rename } from "node:fs/promises";
import {
  isFinalState,
  MAX_OPEN_JOBS_PER_USER,
  type JobRequest,
  type JobStatus,
} from "@kilosnap/core/api/jobs";
import { lockUser } from "../auth/auth.queries";
import { ApiError, createNotFoundError } from "../http/api-error";
import type { RawBody } from "../http/raw-body";
import { sleepUnlessAborted } from "../process/repeat";
import type { Resources } from "../process/resources";
import { flushFileDeletions, scheduleFileDeletions } from "../storage/file-deletions";
import { hasErrorCode, storageKeys } from "../storage/media-storage";
import { receiveUpload } from "../storage/uploads";
import { enforceClipLimits } from "./clip-limits";
import type { JobEndListener } from "./job-events";
import { endJob } from "./job-lifecycle";
import { describeJob } from "./job-status";
import {
  buildClipUpdate,
  countOpenJobs,
  countPendingClips,
  getOwnedJob,
  insertJob,
  lockOpenJob,
  refreshOpenState,
} from "./jobs.queries";
import { enqueueRenderTask, type RenderTask } from "./render-queue";

/** Every method that takes a `jobId` throws `not_found` unless the job belongs to `userId`. */
export interface JobService {
  /** `request` meets the job rules and has its clips in playback order. Resolves to the job's id. */
  createJob(userId: string, request: JobRequest): Promise<string>;
  /** Leaves `body` unread when the job has ended or already has the file. */
  receiveMedia(userId: string, jobId: string, assetId: string, body: RawBody): Promise<void>;
  getStatus(userId: string, jobId: string): Promise<JobStatus>;
  /** Resolves no later than when the job ends, `timeoutMs` passes or `signal` aborts. */
  waitForEnd(userId: string, jobId: string, timeoutMs: number, signal: AbortSignal): Promise<void>;
  cancelJob(userId: string, jobId: string): Promise<void>;
  getResultPath(userId: string, jobId: string): Promise<string>;
  deleteResult(userId: string, jobId: string): Promise<void>;
}

export function assertBelowOpenJobLimit(openJobCount: number): void {
  if (openJobCount < MAX_OPEN_JOBS_PER_USER) return;
  throw new ApiError(
    "too_many_jobs",
    `An account can have ${MAX_OPEN_JOBS_PER_USER} unfinished jobs at a time.`,
  );
}

export function createJobService(resources: Resources, jobEnds: JobEndListener): JobService {
  const { database, storage } = resources;

  /** Keeps the first complete upload of a clip and queues its render in the same transaction. */
  async function acceptInput(userId: string, task: RenderTask, temporaryPath: string): Promise<void> {
    const acceptedClip = await database.transaction().execute(async (transaction) => {
      const request = await lockOpenJob(transaction, task.jobId);
      if (!request) return undefined;
      // A user's nth waiting clip gets priority n, so that the queue alternates between users.
      const priority = await countPendingClips(transaction, userId);
      const { numUpdatedRows } = await buildClipUpdate(transaction, task)
        .set({ is_uploaded: true })
        .where("is_uploaded", "=", false)
        .executeTakeFirst();
      if (numUpdatedRows === 0n) return undefined;

      await rename(temporaryPath, storage.getPath(storageKeys.getJobInput(task.jobId, task.clipIndex)));
      await enqueueRenderTask(transaction, task, priority);
      await refreshOpenState(transaction, task.jobId);
      return request.clips[task.clipIndex];
    });
    // Not awaited, so that neither the upload's reply nor the render waits for it.
    if (acceptedClip) void enforceClipLimits(resources, task, acceptedClip);
  }

  return {
    createJob(userId, request) {
      return database.transaction().execute(async (transaction) => {
        await lockUser(transaction, userId);
        assertBelowOpenJobLimit(await countOpenJobs(transaction, userId));
        const jobId = await insertJob(transaction, userId, request);
        await mkdir(storage.getPath(storageKeys.getJobDirectory(jobId)));
        return jobId;
      });
    },

    async receiveMedia(userId, jobId, assetId, body) {
      const job = await getOwnedJob(database, userId, jobId);
      if (isFinalState(job.state)) return;
      const clip = job.clips.find((candidate) => candidate.asset_id === assetId);
      if (!clip) throw createNotFoundError("assetId in this job");
      if (clip.is_uploaded) return;

      const directory = storage.getPath(storageKeys.getJobDirectory(jobId));
      try {
        await receiveUpload(body.chunks, { directory, flush: false }, (temporaryPath) =>
          acceptInput(userId, { jobId, clipIndex: clip.clip_index }, temporaryPath),
        );
      } catch (error) {
        // The directory is gone when the job has ended since it was read above.
        if (!hasErrorCode(error, "ENOENT")) throw error;
        if (!isFinalState((await getOwnedJob(database, userId, jobId)).state)) throw error;
      }
    },

    async getStatus(userId, jobId) {
      return describeJob(await getOwnedJob(database, userId, jobId));
    },

    async waitForEnd(userId, jobId, timeoutMs, signal) {
      // Subscribing before reading leaves no gap in which a notification could be missed.
      const notified = new AbortController();
      const unsubscribe = jobEnds.subscribe(jobId, () => notified.abort());
      try {
        const { state } = await getOwnedJob(database, userId, jobId);
        if (!isFinalState(state))
          await sleepUnlessAborted(timeoutMs, AbortSignal.any([signal, notified.signal]));
      } finally {
        unsubscribe();
      }
    },

    async cancelJob(userId, jobId) {
      await getOwnedJob(database, userId, jobId);
      await endJob(resources, jobId, { state: "failed", errorCode: "cancelled" });
    },

    async getResultPath(userId, jobId) {
      const job = await getOwnedJob(database, userId, jobId);
      if (!job.has_result) throw createNotFoundError("result");
      return storage.getPath(storageKeys.getJobResult(jobId));
    },

    async deleteResult(userId, jobId) {
      const job = await getOwnedJob(database, userId, jobId);
      if (!job.has_result) return;
      await database.transaction().execute(async (transaction) => {
        await transaction.updateTable("jobs").set({ has_result: false }).where("id", "=", jobId).execute();
        await scheduleFileDeletions(transaction, [storageKeys.getJobResult(jobId)]);
      });
      await flushFileDeletions(resources);
    },
  };
}
