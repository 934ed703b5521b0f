// The server or a worker is killed or terminated in mid-render.
import { getPriority } from "node:os";
import { expect, it } from "vitest";
import { signIn } from "../../dev/backend/api-client";
import { runQuery } from "../../dev/backend/postgres";
import { startSharedBackend, WITHOUT_WORKER } from "../server/support/backend";
import { createFfmpegShim } from "../server/support/ffmpeg-shim";
import { submitTestJob } from "../server/support/test-clip";
import { expectRecovery } from "./support/expect-recovery";

const WORKER_NICENESS = 1;

const ffmpeg = await createFfmpegShim();
const backend = await startSharedBackend({ ...ffmpeg.settings, WORKER_NICENESS: String(WORKER_NICENESS) });
const client = await signIn(backend);

function getSupervisedWorkerId(): number {
  const readyRecord = backend.server.findLogRecords("Worker ready").at(-1);
  if (!readyRecord) throw new Error("The server has started no worker");
  return readyRecord.pid;
}

it("runs its own worker at a lower CPU priority than the API", () => {
  const expectedNiceness = Math.min(getPriority(backend.processId) + WORKER_NICENESS, 19);
  expect(getPriority(getSupervisedWorkerId())).toBe(expectedNiceness);
});

it("restarts its own worker when that is killed while joining the scenes", async () => {
  const job = await ffmpeg.startHungJob(() => submitTestJob(client), "hang-on-join");
  process.kill(getSupervisedWorkerId(), "SIGKILL");
  expect((await client.getJob(job.jobId)).state).toBe("processing");
  await expectRecovery(backend, client, job);
});

it("finishes the job after the server is killed and restarted", async () => {
  const job = await ffmpeg.startHungJob(() => submitTestJob(client));
  await backend.server.stop("SIGKILL");
  await backend.restartServer();
  await expectRecovery(backend, client, job);
});

it("hands its task back on SIGTERM, without using up an attempt", async () => {
  const job = await ffmpeg.startHungJob(() => submitTestJob(client));
  expect(await backend.server.stop("SIGTERM")).toBe(0);
  const tasks = await runQuery(
    backend.databaseUrl,
    "select locked_by, attempt_count from graphile_worker.jobs, job_clips",
  );
  await backend.restartServer();
  expect(tasks).toEqual([{ locked_by: null, attempt_count: 0 }]);
  await expectRecovery(backend, client, job);
});

it("lets another worker finish the job of a killed one", async () => {
  await backend.server.stop();
  const [firstWorker] = await Promise.all([backend.startWorker(), backend.restartServer(WITHOUT_WORKER)]);
  const job = await ffmpeg.startHungJob(() => submitTestJob(client));
  await firstWorker.stop("SIGKILL");
  await backend.startWorker();
  await expectRecovery(backend, client, job);
});
