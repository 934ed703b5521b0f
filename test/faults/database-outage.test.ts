// The test's own database drops every connection and refuses new ones for a while.
import { escapeIdentifier } from "pg";
import { expect, it } from "vitest";
import { sendRequest, signIn } from "../../dev/backend/api-client";
import { runAdminQuery } from "../../dev/backend/postgres";
import { startSharedBackend, waitUntil } from "../server/support/backend";
import { createFfmpegShim, waitForExit } from "../server/support/ffmpeg-shim";
import { createJobInput, getOutcome } from "../server/support/fixtures";
import { submitTestJob, testClip } from "../server/support/test-clip";
import { expectRecovery } from "./support/expect-recovery";

const ffmpeg = await createFfmpegShim();
const backend = await startSharedBackend(ffmpeg.settings);
const client = await signIn(backend);
const databaseName = new URL(backend.databaseUrl).pathname.slice(1);

async function runDuringOutage(action: () => Promise<void>): Promise<void> {
  const setConnectionsAllowed = (isAllowed: boolean) =>
    runAdminQuery(`alter database ${escapeIdentifier(databaseName)} allow_connections ${isAllowed}`);
  const terminateConnections =
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user";

  await setConnectionsAllowed(false);
  try {
    await waitUntil(async () =>
      expect(await runAdminQuery(terminateConnections, [databaseName])).toEqual([]),
    );
    await action();
  } finally {
    await setConnectionsAllowed(true);
  }
}

it("fails the health check during the outage only", async () => {
  const checkHealth = () => getOutcome(sendRequest(backend.url, "GET", "/health"));
  await runDuringOutage(async () => expect(await checkHealth()).toBe("503 service_unavailable"));
  expect(await checkHealth()).toBe("ok");
});

it("refuses an upload during the outage, and renders it when repeated", async () => {
  const jobId = await client.createJob(createJobInput());
  const uploadClip = () => getOutcome(client.uploadJobMedia(jobId, "clip", testClip));
  await runDuringOutage(async () => expect(await uploadClip()).toBe("503 service_unavailable"));
  expect(await uploadClip()).toBe("ok");
  expect((await client.waitForJob(jobId)).state).toBe("done");
});

it("finishes a job whose attempt ends during the outage, without a worker restart", async () => {
  const job = await ffmpeg.startHungJob(() => submitTestJob(client));
  await runDuringOutage(async () => {
    for (const processId of job.ffmpegProcessIds) process.kill(processId);
    await waitForExit(job.ffmpegProcessIds);
    await waitUntil(() => expect(backend.server.getOutput()).toContain("Failed task"));
  });
  await expectRecovery(backend, client, job);
  expect(backend.server.findLogRecords("Worker ready")).toHaveLength(1);
});

it("listens for finished jobs again after the outage", async () => {
  await runDuringOutage(() => Promise.resolve());
  const findListeners = "select from pg_stat_activity where datname = $1 and query = 'listen job_ended'";
  await waitUntil(async () => expect(await runAdminQuery(findListeners, [databaseName])).toHaveLength(1));
});
