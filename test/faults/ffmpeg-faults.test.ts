// ffmpeg hangs or crashes.
import { expect, it } from "vitest";
import { signIn } from "../../dev/backend/api-client";
import { listFilesOf, startSharedBackend } from "../server/support/backend";
import { createFfmpegShim } from "../server/support/ffmpeg-shim";
import { renderTestJob, submitTestJob } from "../server/support/test-clip";
import { expectRecovery } from "./support/expect-recovery";

const ffmpeg = await createFfmpegShim();
const backend = await startSharedBackend({ ...ffmpeg.settings, FFMPEG_STALL_SECONDS: "20" });
const client = await signIn(backend);

it("kills a hung ffmpeg and renders the clip again", async () => {
  await expectRecovery(backend, client, await ffmpeg.startHungJob(() => submitTestJob(client)));
});

it("fails a job on which ffmpeg keeps crashing, and carries on with the next", async () => {
  await ffmpeg.setMode("crash");
  const failedJob = await renderTestJob(client);
  await ffmpeg.setMode("run");
  expect(failedJob).toMatchObject({ state: "failed", errorCode: "render_failed" });
  expect((await renderTestJob(client)).state).toBe("done");
  expect(await listFilesOf(backend, failedJob.id)).toEqual([]);
});
