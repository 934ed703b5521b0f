// Two workers share 20 jobs from 5 users. The first job in the queue is a marathon of 42 clips.
import { beforeAll, expect, it } from "vitest";
import { signIn, type ApiClient } from "../../dev/backend/api-client";
import type { LogRecord } from "../../dev/backend/server-process";
import { listMediaFiles, startSharedBackend, waitUntil, WITHOUT_WORKER } from "../server/support/backend";
import { createKmSplitsInput } from "../server/support/fixtures";
import { submitTestJob, testClip } from "../server/support/test-clip";

const USER_COUNT = 5;
const JOBS_PER_USER = 4;
const MARATHON_KM = 42;
const RENDER_TIMEOUT_MS = 900_000;

const backend = await startSharedBackend(WITHOUT_WORKER);
const jobs: { client: ApiClient; jobId: string }[] = [];
/** Both workers' log records of ended jobs, in time order. */
let endRecords: LogRecord[];

function submitMarathon(client: ApiClient): Promise<string> {
  const request = createKmSplitsInput(MARATHON_KM);
  return client.submitJob(
    request,
    Object.fromEntries(request.clips.map(({ assetId }) => [assetId, testClip])),
  );
}

beforeAll(async () => {
  for (let userIndex = 0; userIndex < USER_COUNT; userIndex++) {
    const client = await signIn(backend);
    for (let jobIndex = 0; jobIndex < JOBS_PER_USER; jobIndex++) {
      const submitJob = jobs.length === 0 ? submitMarathon : submitTestJob;
      jobs.push({ client, jobId: await submitJob(client) });
    }
  }

  const startWorker = () => backend.startWorker({ WORKER_CONCURRENCY: "2" });
  const workers = await Promise.all([startWorker(), startWorker()]);
  await Promise.all(jobs.map(({ client, jobId }) => client.waitForJob(jobId)));
  await Promise.all(workers.map((worker) => worker.stop()));
  await waitUntil(() => {
    endRecords = workers.flatMap((worker) => worker.findLogRecords("Job ended"));
    expect(endRecords.length).toBeGreaterThanOrEqual(jobs.length);
  });
  endRecords.sort((first, second) => Number(first.time) - Number(second.time));
}, RENDER_TIMEOUT_MS);

it("ends each job once, as done", () => {
  const endings = endRecords.map(({ jobId, state }) => `${jobId} ${state}`);
  expect(endings.sort()).toEqual(jobs.map(({ jobId }) => `${jobId} done`).sort());
});

it("uses both workers", () => {
  expect(new Set(endRecords.map((record) => record.pid)).size).toBe(2);
});

it("finishes every other user's jobs before the marathon", () => {
  const endedJobIds = endRecords.map((record) => record.jobId);
  const jobIdsBeforeMarathon = endedJobIds.slice(0, endedJobIds.indexOf(jobs[0]?.jobId));
  const otherUsersJobIds = jobs.slice(JOBS_PER_USER).map((job) => job.jobId);
  expect(jobIdsBeforeMarathon).toEqual(expect.arrayContaining(otherUsersJobIds));
});

it("leaves one result per job and nothing else", async () => {
  expect((await listMediaFiles(backend)).sort()).toEqual(
    jobs.map(({ jobId }) => `results/${jobId}.mp4`).sort(),
  );
});
