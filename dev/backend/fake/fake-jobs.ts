// In-memory jobs: uploads are discarded, and each job moves through queued and processing to a sample reel.
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { isFinalState, JOB_EXPIRY_MS } from "@kilosnap/core/api/jobs";
import { createNotFoundError } from "@kilosnap/server/http/api-error";
import { discardBody } from "@kilosnap/server/http/raw-body";
import { describeJob } from "@kilosnap/server/jobs/job-status";
import type { OwnedJob } from "@kilosnap/server/jobs/jobs.queries";
import { assertBelowOpenJobLimit, type JobService } from "@kilosnap/server/jobs/jobs.service";
import { sleepUnlessAborted } from "@kilosnap/server/process/repeat";
import { SAMPLE_REEL_DURATION_MS } from "./sample-reel";

const STEP_DURATION_MS = 400;
const PROGRESS_STEPS = [0.25, 0.5, 0.75];

interface FakeJob extends OwnedJob {
  userId: string;
  ended: AbortController;
}

function endJob(job: FakeJob, outcome: Partial<OwnedJob>): void {
  if (isFinalState(job.state)) return;
  Object.assign(job, outcome, { clips: [] });
  job.ended.abort();
}

async function simulateRender(job: FakeJob): Promise<void> {
  job.state = "queued";
  for (const progress of PROGRESS_STEPS) {
    await sleep(STEP_DURATION_MS);
    if (isFinalState(job.state)) return;
    job.state = "processing";
    for (const clip of job.clips) clip.progress = progress;
  }
  await sleep(STEP_DURATION_MS);

  const sceneDurationMs = SAMPLE_REEL_DURATION_MS / job.clips.length;
  const scenes = job.clips.map((clip, index) => ({
    assetId: clip.asset_id,
    startMs: index * sceneDurationMs,
    endMs: (index + 1) * sceneDurationMs,
    sourceStartMs: 0,
    sourceEndMs: sceneDurationMs,
  }));
  endJob(job, { state: "done", reel: { scenes }, has_result: true });
}

export function createFakeJobService(
  sampleReelPath: string,
): JobService & { deleteAllJobs(userId: string): void } {
  let jobs: FakeJob[] = [];

  function getJob(userId: string, jobId: string): FakeJob {
    const job = jobs.find((candidate) => candidate.id === jobId && candidate.userId === userId);
    if (!job) throw createNotFoundError("job");
    return job;
  }

  return {
    async createJob(userId, { kind, clips }) {
      assertBelowOpenJobLimit(jobs.filter((job) => job.userId === userId && !isFinalState(job.state)).length);
      const job: FakeJob = {
        id: randomUUID(),
        userId,
        kind,
        state: "uploading",
        error_code: null,
        error_asset_id: null,
        reel: null,
        has_result: false,
        clips: clips.map(({ assetId }, index) => ({
          clip_index: index,
          asset_id: assetId,
          is_uploaded: false,
          progress: 0,
        })),
        ended: new AbortController(),
      };
      jobs.push(job);
      void sleep(JOB_EXPIRY_MS, undefined, { ref: false }).then(() => endJob(job, { state: "expired" }));
      return job.id;
    },

    async receiveMedia(userId, jobId, assetId, body) {
      const job = getJob(userId, jobId);
      if (isFinalState(job.state)) return;
      const clip = job.clips.find(({ asset_id }) => asset_id === assetId);
      if (!clip) throw createNotFoundError("assetId in this job");
      await discardBody(body);
      clip.is_uploaded = true;
      if (job.state === "uploading" && job.clips.every(({ is_uploaded }) => is_uploaded))
        void simulateRender(job);
    },

    async getStatus(userId, jobId) {
      return describeJob(getJob(userId, jobId));
    },

    async waitForEnd(userId, jobId, timeoutMs, signal) {
      await sleepUnlessAborted(timeoutMs, AbortSignal.any([signal, getJob(userId, jobId).ended.signal]));
    },

    async cancelJob(userId, jobId) {
      endJob(getJob(userId, jobId), { state: "failed", error_code: "cancelled" });
    },

    async getResultPath(userId, jobId) {
      if (!getJob(userId, jobId).has_result) throw createNotFoundError("result");
      return sampleReelPath;
    },

    async deleteResult(userId, jobId) {
      getJob(userId, jobId).has_result = false;
    },

    deleteAllJobs(userId) {
      jobs = jobs.filter((job) => job.userId !== userId);
    },
  };
}
