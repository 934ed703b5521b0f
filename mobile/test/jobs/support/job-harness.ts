// Gives each test of a file a fresh job fixture under fake timers.
import { afterEach, beforeEach, jest } from "@jest/globals";
import { startJob } from "../../../src/services/jobs/job.service";
import { jobStore } from "../../../src/store/jobs.store";
import { getReelProject } from "../../../src/store/projects.store";
import { createJobFixture, flushPromises, type JobFixture } from "./job-fixtures";

export let fixture: JobFixture;

beforeEach(async () => {
  fixture = await createJobFixture();
  jest.useFakeTimers();
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
});

afterEach(() => {
  jest.useRealTimers();
});

export async function submitJob(): Promise<void> {
  await startJob(fixture.adapters, fixture.project.id);
  await flushPromises();
}

export const advanceToNextPoll = () => jest.advanceTimersByTimeAsync(3000);
export const getStage = () => jobStore.getRecord(fixture.project.id)?.stage;
export const getProject = () => getReelProject(fixture.project.id);
