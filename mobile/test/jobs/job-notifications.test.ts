// The notification of a job's outcome, and the reminder that stands in for it.
import { expect, test } from "@jest/globals";
import type { JobStatus } from "@kilosnap/core/api/jobs";
import {
  cancelJobReminders,
  scheduleJobReminders,
  watchJob,
} from "../../src/services/jobs/job-notification.service";
import { reconcileJobs } from "../../src/services/jobs/job.service";
import { flushPromises, neverSettle, restartApp } from "./support/job-fixtures";
import { advanceToNextPoll, fixture, getProject, submitJob } from "./support/job-harness";

const READY_TITLE = "Your reel is ready";
const listNotifications = () => fixture.notifier.scheduleNotification.mock.calls.flat();
const listTitles = () => listNotifications().map((notification) => notification.title);

async function finishAndReconcile(): Promise<void> {
  fixture.finishRender();
  await reconcileJobs(fixture.adapters);
}

test("the held request announces the reel in the background, before any other request ends", async () => {
  let resolveHeldRequest: (status: JobStatus) => void = () => undefined;
  fixture.backend.waitForJob.mockReturnValue(new Promise((resolve) => (resolveHeldRequest = resolve)));
  fixture.backend.getJob.mockImplementation(neverSettle);
  await submitJob();
  fixture.system.isForeground.setValue(false);

  fixture.finishRender();
  resolveHeldRequest(fixture.getStatus());
  await flushPromises();

  const target = { type: "project", projectId: fixture.project.id };
  expect(listNotifications()).toMatchObject([{ title: READY_TITLE, target, delayS: 0 }]);
});

test("the held request starts alongside the uploads", async () => {
  fixture.backend.uploadJobMedia.mockImplementation(neverSettle);
  await submitJob();
  expect(fixture.backend.waitForJob).toHaveBeenCalledTimes(1);
});

test("a dropped held request is replaced once", async () => {
  fixture.backend.waitForJob.mockRejectedValueOnce(new Error("Connection reset"));
  await submitJob();
  await advanceToNextPoll();
  await advanceToNextPoll();
  expect(fixture.backend.waitForJob).toHaveBeenCalledTimes(2);
});

test("a job is announced once, also across a restart", async () => {
  fixture.backend.downloadResult.mockImplementationOnce(neverSettle);
  await submitJob();
  fixture.finishRender();
  await advanceToNextPoll();
  await restartApp();
  await reconcileJobs(fixture.adapters);
  expect(listTitles()).toEqual([READY_TITLE]);
});

test.each([
  [true, []],
  [false, [READY_TITLE]],
])(
  "with Job status open and isForeground=%s, the notifications are %j",
  async (isForeground, expectedTitles) => {
    await submitJob();
    const stopWatching = watchJob(fixture.project.id);
    fixture.system.isForeground.setValue(isForeground);
    await finishAndReconcile();
    stopWatching();
    expect(listTitles()).toEqual(expectedTitles);
  },
);

test("a failure is announced", async () => {
  await submitJob();
  fixture.setStatus({ state: "failed", errorCode: "render_failed" });
  await advanceToNextPoll();
  expect(listTitles()).toEqual(["Your reel couldn’t be made"]);
});

test("a notification error does not fail the job", async () => {
  fixture.notifier.scheduleNotification.mockRejectedValue(new Error("Not authorised"));
  await submitJob();
  await finishAndReconcile();
  expect(getProject()?.status).toBe("ready");
});

test("the reminder is delayed and does not claim that the reel is ready", async () => {
  await submitJob();
  await scheduleJobReminders(fixture.adapters.notifier);
  const [{ title, body, delayS }] = listNotifications();
  expect(delayS).toBeGreaterThan(60);
  expect(title + body).not.toMatch(/ready/i);
});

test("the outcome replaces the reminder", async () => {
  await submitJob();
  await scheduleJobReminders(fixture.adapters.notifier);
  await finishAndReconcile();
  const [reminder, outcome] = listNotifications();
  expect(outcome.id).toBe(reminder.id);
});

test("returning to the app cancels the reminder", async () => {
  await submitJob();
  await scheduleJobReminders(fixture.adapters.notifier);
  fixture.notifier.cancelNotification.mockClear();
  await cancelJobReminders(fixture.adapters.notifier);
  expect(fixture.notifier.cancelNotification).toHaveBeenCalledWith(listNotifications()[0].id);
});
