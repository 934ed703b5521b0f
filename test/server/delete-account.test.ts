// Deleting an account on the real server.
import { expect, it } from "vitest";
import { createTestEmail, requestCode, signIn } from "../../dev/backend/api-client";
import { dumpRows, listMediaFiles, startSharedBackend, waitUntil } from "./support/backend";
import { createFfmpegShim, waitForExit } from "./support/ffmpeg-shim";
import { backUpProject, createJobInput, createMediaFile, createVersion } from "./support/fixtures";
import { renderTestJob, submitTestJob, testClip } from "./support/test-clip";

const ffmpeg = await createFfmpegShim();
const backend = await startSharedBackend({ ...ffmpeg.settings, WORKER_CONCURRENCY: "1" });

it("leaves an empty database and MEDIA_DIR after the only account, with a render under way", async () => {
  const email = createTestEmail();
  const client = await signIn(backend, email);
  await requestCode(backend, email);
  await backUpProject(client, "complete", 1, [createMediaFile()]);
  await client.putProject("incomplete", createVersion(1, [createMediaFile()]));
  await renderTestJob(client);
  const { ffmpegProcessIds } = await ffmpeg.startHungJob(() => submitTestJob(client));
  await client.submitJob(createJobInput(["queued", "missing"]), { queued: testClip });

  await client.sendRequest("DELETE", "/account");

  expect(await listMediaFiles(backend)).toEqual([]);
  await waitForExit(ffmpegProcessIds);
  await waitUntil(async () => expect(await dumpRows(backend)).toEqual([]));
  expect(await listMediaFiles(backend)).toEqual([]);
});

it("leaves another account's copy of the same file", async () => {
  const photo = createMediaFile();
  const [leavingUser, stayingUser] = [await signIn(backend), await signIn(backend)];
  for (const client of [leavingUser, stayingUser]) await backUpProject(client, "project", 1, [photo]);
  await leavingUser.sendRequest("DELETE", "/account");
  expect(await stayingUser.downloadProjectMedia("project", photo.sha256)).toEqual(photo.content);
});
