// A job from submit to its result: uploads, polling, download and cancellation.
import { describe, expect, jest, test } from "@jest/globals";
import { BackendError } from "../../src/services/http/backend-error";
import { cancelJob, reconcileJobs } from "../../src/services/jobs/job.service";
import { getProjectFilePath, saveProject } from "../../src/services/project.service";
import { flushPromises, neverSettle } from "./support/job-fixtures";
import { advanceToNextPoll, fixture, getProject, getStage, submitJob } from "./support/job-harness";

const hasProjectFile = (fileName = "none") =>
  fixture.files.hasFile(getProjectFilePath(fixture.project.id, fileName));

async function renderReel(): Promise<void> {
  await submitJob();
  fixture.finishRender();
  await advanceToNextPoll();
}

describe("submitting", () => {
  test("uploads one clip at a time in the foreground", async () => {
    fixture.backend.uploadJobMedia.mockImplementation(neverSettle);
    await submitJob();
    expect(fixture.backend.uploadJobMedia).toHaveBeenCalledTimes(1);
  });

  test("uploads the last scene's clip first", async () => {
    await submitJob();
    const uploadedIds = fixture.backend.uploadJobMedia.mock.calls.map(([, clipId]) => clipId);
    expect(uploadedIds).toEqual(fixture.project.edit.clips.map((clip) => clip.id).reverse());
  });

  test("enqueues the remaining uploads when the app leaves the foreground", async () => {
    fixture.backend.uploadJobMedia.mockImplementation(neverSettle);
    await submitJob();
    fixture.system.isForeground.setValue(false);
    await flushPromises();
    expect(fixture.backend.uploadJobMedia).toHaveBeenCalledTimes(3);
  });

  test("refuses a reel over 90 s before any work", async () => {
    const { project } = fixture;
    const clips = project.edit.clips.map((clip) => ({ ...clip, trim: { startMs: 0, endMs: 31_000 } }));
    await saveProject({ ...project, edit: { ...project.edit, clips } });

    await expect(submitJob()).rejects.toMatchObject({ userMessage: expect.stringContaining("90 seconds") });
    expect(fixture.videoProcessor.compressVideo).not.toHaveBeenCalled();
  });
});

describe("polling", () => {
  test("runs every 3 s, then every 10 s after a minute", async () => {
    await submitJob();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(fixture.backend.getJob).toHaveBeenCalledTimes(20);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(fixture.backend.getJob).toHaveBeenCalledTimes(26);
  });

  test("keeps one timer however often jobs are reconciled", async () => {
    await submitJob();
    await Promise.all([reconcileJobs(fixture.adapters), reconcileJobs(fixture.adapters)]);
    fixture.backend.getJob.mockClear();
    await advanceToNextPoll();
    expect(fixture.backend.getJob).toHaveBeenCalledTimes(1);
  });

  test.each(["isForeground", "isOnline"] as const)("stops while %s is false", async (flagName) => {
    await submitJob();
    fixture.system[flagName].setValue(false);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(fixture.backend.getJob).not.toHaveBeenCalled();
  });

  test.each(["network", "timeout", "service_unavailable"])(
    "continues after a poll fails with %s",
    async (code) => {
      fixture.backend.getJob.mockRejectedValueOnce(new BackendError(code, "Poll failed"));
      await renderReel();
      expect(getStage()).toEqual({ name: "queued" });
      await advanceToNextPoll();
      expect(getProject()?.status).toBe("ready");
    },
  );
});

describe("the result", () => {
  test("is in the project before the server's copy is deleted", async () => {
    let hadOutputFile = false;
    fixture.backend.deleteJobResult.mockImplementation(async () => {
      hadOutputFile = await hasProjectFile(getProject()?.outputFileName);
    });
    await renderReel();
    expect(hadOutputFile).toBe(true);
  });

  test("ends the job", async () => {
    await renderReel();
    expect([getProject()?.status, getStage(), jest.getTimerCount()]).toEqual(["ready", undefined, 0]);
  });

  test("is kept when its thumbnail fails", async () => {
    fixture.videoProcessor.extractFrame.mockRejectedValue(new Error("No decoder"));
    await renderReel();
    expect(getProject()?.status).toBe("ready");
  });

  test("replaces the earlier version only once it has arrived", async () => {
    await renderReel();
    const earlierFileName = getProject()?.outputFileName;
    await submitJob();
    expect(await hasProjectFile(earlierFileName)).toBe(true);
    fixture.finishRender();
    await advanceToNextPoll();
    expect(await hasProjectFile(earlierFileName)).toBe(false);
  });
});

describe("cancelling", () => {
  const cancelReel = () => cancelJob(fixture.adapters, fixture.project.id);

  test("aborts the uploads and deletes the server's job", async () => {
    fixture.backend.uploadJobMedia.mockImplementation(neverSettle);
    await submitJob();
    await cancelReel();
    expect(fixture.backend.uploadJobMedia.mock.lastCall?.[3]?.signal?.aborted).toBe(true);
    expect(fixture.backend.deleteJob).toHaveBeenCalledWith(fixture.getStatus().id);
  });

  test("keeps the draft without waiting for the server", async () => {
    fixture.backend.deleteJob.mockImplementation(neverSettle);
    await submitJob();
    await cancelReel();
    expect([getProject()?.status, getStage()]).toEqual(["draft", undefined]);
  });

  test("deletes a job that the server creates after the cancellation", async () => {
    fixture.backend.createJob.mockImplementation(() => cancelReel().then(() => "late-id"));
    await submitJob();
    expect(fixture.backend.deleteJob).toHaveBeenCalledWith("late-id");
    expect(fixture.backend.uploadJobMedia).not.toHaveBeenCalled();
  });

  test("ignores a status that arrives afterwards", async () => {
    fixture.backend.getJob.mockImplementation(() => cancelReel().then(fixture.getStatus));
    await renderReel();
    expect([getProject()?.status, getStage()]).toEqual(["draft", undefined]);
    expect(fixture.notifier.scheduleNotification).not.toHaveBeenCalled();
  });
});
