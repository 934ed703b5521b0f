// Starts, retries, cancels and reconciles render jobs.
import { findJobRuleViolation } from "@kilosnap/core/reels/job-rules";
import { jobStore, type Job } from "../../store/jobs.store";
import { getReelProject } from "../../store/projects.store";
import type { Backend } from "../adapters/backend.types";
import { UserFacingError } from "../errors";
import { abortAttempt, saveProjectStatus, type JobAdapters } from "./job-attempt";
import { cancelJobNotification } from "./job-notification.service";
import { createJobRequest } from "./job-request.mapper";
import { syncJob } from "./job-sync.service";

/** Never rejects: without a connection, the server's own expiry deletes the job's files. */
async function deleteRemoteJob(backend: Backend, job: Job | undefined): Promise<void> {
  if (job?.remoteId === undefined) return;
  try {
    await backend.deleteJob(job.remoteId);
    await backend.deleteJobResult(job.remoteId);
  } catch (error) {
    console.warn(error);
  }
}

/**
 * Resolves once the job is stored; it then advances by itself. Also serves as Retry: while the edit is
 * unchanged, the server's job is kept, so only what it lacks is sent.
 */
export async function startJob(adapters: JobAdapters, projectId: string): Promise<void> {
  const project = getReelProject(projectId);
  if (project === undefined) {
    throw new UserFacingError(`No reel project with id=${projectId}`, "This project has been deleted.");
  }
  const request = createJobRequest(project);
  const violation = findJobRuleViolation(request);
  if (violation) throw new UserFacingError(`Job request breaks rule=${violation.code}`, violation.message);

  const previousJob = jobStore.getRecord(projectId);
  const isSameRequest = JSON.stringify(previousJob?.request) === JSON.stringify(request);
  const remoteId = isSameRequest && previousJob?.stage.name !== "saved" ? previousJob?.remoteId : undefined;

  abortAttempt(projectId);
  if (remoteId === undefined) void deleteRemoteJob(adapters.backend, previousJob);
  await Promise.all([
    jobStore.saveRecord(projectId, { request, remoteId, stage: { name: "preparing" }, isAnnounced: false }),
    saveProjectStatus(projectId, "rendering"),
    cancelJobNotification(adapters.notifier, projectId),
  ]);
  void syncJob(adapters, projectId);
}

/** Stops the project's job, if it has one, and keeps the project as a draft. Does not wait for the server. */
export async function cancelJob(
  { backend, notifier }: Pick<JobAdapters, "backend" | "notifier">,
  projectId: string,
): Promise<void> {
  const job = jobStore.getRecord(projectId);
  abortAttempt(projectId);
  void deleteRemoteJob(backend, job);
  await Promise.all([
    jobStore.deleteRecord(projectId),
    job && job.stage.name !== "saved" && saveProjectStatus(projectId, "draft"),
    cancelJobNotification(notifier, projectId),
  ]);
}

/** Brings every job up to date with the server. Never rejects. */
export async function reconcileJobs(adapters: JobAdapters): Promise<void> {
  await Promise.all(jobStore.listRecords().map((job) => syncJob(adapters, job.request.projectId)));
}
