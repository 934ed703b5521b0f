// A job after failures, retries, restarts and an expired session.
import { describe, expect, test } from "@jest/globals";
import { useSignInGateStore } from "../../src/services/auth/sign-in-gate.service";
import { BackendError } from "../../src/services/http/backend-error";
import { reconcileJobs } from "../../src/services/jobs/job.service";
import { saveProject } from "../../src/services/project.service";
import { accountStore } from "../../src/store/auth.store";
import { ACCOUNT, neverSettle, restartApp } from "./support/job-fixtures";
import { advanceToNextPoll, fixture, getProject, getStage, submitJob } from "./support/job-harness";

const NETWORK_ERROR = new BackendError("network", "Connection reset");
const listUploadedIds = () => fixture.backend.uploadJobMedia.mock.calls.map(([, assetId]) => assetId);
const getClipId = (index: number) => fixture.project.edit.clips[index].id;

/** The first of the three clips arrives, and the second fails. */
async function submitWithFailedUpload(error = NETWORK_ERROR): Promise<void> {
  const { uploadJobMedia } = fixture.backend;
  uploadJobMedia.mockImplementationOnce(uploadJobMedia.getMockImplementation()).mockRejectedValueOnce(error);
  await submitJob();
  fixture.backend.uploadJobMedia.mockClear();
}

async function relaunchApp(): Promise<void> {
  await restartApp();
  await reconcileJobs(fixture.adapters);
}

describe("a failed upload", () => {
  test("fails the job and its project", async () => {
    await submitWithFailedUpload();
    expect([getStage(), getProject()?.status]).toEqual([
      { name: "failed", failure: { code: "network" } },
      "failed",
    ]);
  });

  test("is retried with only the missing clips", async () => {
    await submitWithFailedUpload();
    await submitJob();
    expect(listUploadedIds()).toEqual([getClipId(1), getClipId(0)]);
  });

  test("is retried with only the missing clips after a restart", async () => {
    await submitWithFailedUpload();
    await relaunchApp();
    await submitJob();
    expect(listUploadedIds()).toEqual([getClipId(1), getClipId(0)]);
  });

  test("is replaced by a new job when the edit has changed", async () => {
    await submitWithFailedUpload();
    const abandonedId = fixture.getStatus().id;
    await saveProject({ ...fixture.project, edit: { ...fixture.project.edit, muted: true } });
    await submitJob();
    expect(fixture.backend.deleteJob).toHaveBeenCalledWith(abandonedId);
    expect(fixture.backend.createJob).toHaveBeenLastCalledWith(expect.objectContaining({ muted: true }));
  });

  test("names the clip that the server finds too large", async () => {
    await submitWithFailedUpload(new BackendError("file_too_large", "HTTP 413"));
    expect(getStage()).toMatchObject({ failure: { code: "clip_too_large", clipId: getClipId(1) } });
  });

  test("is no failure when the server has the clip and only its reply was lost", async () => {
    fixture.backend.getJob.mockImplementation(async () => ({ ...fixture.getStatus(), state: "processing" }));
    await submitWithFailedUpload();
    expect(getStage()).toEqual({ name: "rendering" });
  });

  test("in the background resumes by itself in the foreground", async () => {
    fixture.system.isForeground.setValue(false);
    await submitWithFailedUpload();
    fixture.system.isForeground.setValue(true);
    await reconcileJobs(fixture.adapters);
    expect(getStage()).toEqual({ name: "queued" });
  });
});

describe("a job that the server ended", () => {
  test.each([
    [{ state: "expired" }, { code: "expired" }],
    [{ state: "done", resultUrl: null }, { code: "result_deleted" }],
    [
      { state: "failed", errorCode: "clip_unreadable", errorAssetId: "b" },
      { code: "clip_unreadable", clipId: "b" },
    ],
  ] as const)("with %j fails with %j", async (status, failure) => {
    await submitJob();
    fixture.setStatus(status);
    await advanceToNextPoll();
    expect(getStage()).toEqual({ name: "failed", failure });
  });

  test("fails when the server no longer knows it", async () => {
    await submitJob();
    fixture.backend.getJob.mockRejectedValue(new BackendError("not_found", "HTTP 404"));
    await advanceToNextPoll();
    expect(getStage()).toMatchObject({ failure: { code: "result_deleted" } });
  });

  test("is retried as a new job with the clips that were already compressed", async () => {
    await submitJob();
    fixture.setStatus({ state: "expired" });
    await advanceToNextPoll();
    await submitJob();
    expect(listUploadedIds()).toHaveLength(6);
    expect(fixture.videoProcessor.compressVideo).toHaveBeenCalledTimes(3);
  });
});

test("a failed download is retried without a second render", async () => {
  fixture.backend.downloadResult.mockRejectedValueOnce(NETWORK_ERROR);
  await submitJob();
  fixture.finishRender();
  await advanceToNextPoll();
  expect(getProject()?.status).toBe("failed");
  await submitJob();
  expect(getProject()?.status).toBe("ready");
  expect(fixture.backend.createJob).toHaveBeenCalledTimes(1);
});

test("a restart during compression resumes the job", async () => {
  fixture.videoProcessor.compressVideo.mockImplementationOnce(
    (_uri, { signal }) => new Promise((_resolve, reject) => signal?.addEventListener("abort", reject)),
  );
  await submitJob();
  await relaunchApp();
  expect(fixture.getStatus().state).toBe("queued");
});

test.each([
  ["job creation", () => fixture.backend.createJob],
  ["an upload", () => fixture.backend.uploadJobMedia],
])("a restart during %s resumes the job", async (_step, getMock) => {
  getMock().mockImplementationOnce(neverSettle);
  await submitJob();
  await relaunchApp();
  expect(fixture.getStatus().state).toBe("queued");
});

test.each([
  ["a poll", () => fixture.backend.getJob],
  ["the download", () => fixture.backend.downloadResult],
  ["the deletion of the server's copy", () => fixture.backend.deleteJobResult],
])("a restart during %s finishes the job", async (_step, getMock) => {
  getMock().mockImplementationOnce(neverSettle);
  await submitJob();
  fixture.finishRender();
  await advanceToNextPoll();
  expect(getStage()).toBeDefined();
  await relaunchApp();
  expect([getProject()?.status, getStage()]).toEqual(["ready", undefined]);
});

test("an expired token opens sign-in, after which the job resumes", async () => {
  fixture.backend.createJob.mockImplementationOnce(async () => {
    await accountStore.saveValue({ ...ACCOUNT, isExpired: true });
    throw new BackendError("unauthorized", "HTTP 401");
  });
  await submitJob();
  expect(useSignInGateStore.getState().resolvers).toHaveLength(1);

  await accountStore.saveValue(ACCOUNT);
  await reconcileJobs(fixture.adapters);
  expect(getStage()).toEqual({ name: "queued" });
});
