// The in-memory side of one attempt at a job. Events of an aborted attempt change nothing.
import pLimit, { type LimitFunction } from "p-limit";
import {
  INITIAL_JOB_PROGRESS,
  jobStore,
  updateJobProgress,
  type ActiveStageName,
  type Job,
} from "../../store/jobs.store";
import type { ReelProject } from "../../store/project.types";
import { getReelProject } from "../../store/projects.store";
import type { Adapters } from "../adapters/adapters.types";
import { saveProject } from "../project.service";

export type JobAdapters = Pick<
  Adapters,
  "backend" | "files" | "library" | "notifier" | "system" | "videoProcessor"
>;

export interface JobAttempt {
  projectId: string;
  controller: AbortController;
  /** Serialises the attempt's steps. */
  runExclusively: LimitFunction;
  hasHeldRequest: boolean;
  firstPollAtMs?: number;
  pollTimer?: ReturnType<typeof setTimeout>;
}

const attemptsByProjectId = new Map<string, JobAttempt>();

/** The project's current attempt; after a restart or an abort, a new one. */
export function getAttempt(projectId: string): JobAttempt {
  const attempt = attemptsByProjectId.get(projectId) ?? {
    projectId,
    controller: new AbortController(),
    runExclusively: pLimit(1),
    hasHeldRequest: false,
  };
  attemptsByProjectId.set(projectId, attempt);
  return attempt;
}

/** Stops the attempt's compression, transfers and polling. */
export function abortAttempt(projectId: string): void {
  const attempt = attemptsByProjectId.get(projectId);
  attemptsByProjectId.delete(projectId);
  clearTimeout(attempt?.pollTimer);
  attempt?.controller.abort();
  updateJobProgress(projectId, INITIAL_JOB_PROGRESS);
}

export function isAborted(attempt: JobAttempt): boolean {
  return attempt.controller.signal.aborted;
}

/** Throws when `attempt` was aborted, which ends the step that is still running for it. */
export function getAttemptJob(attempt: JobAttempt): Job {
  const job = jobStore.getRecord(attempt.projectId);
  if (job === undefined || isAborted(attempt)) {
    throw new Error(`The job attempt for projectId=${attempt.projectId} was aborted`);
  }
  return job;
}

export async function updateJob(attempt: JobAttempt, changes: Partial<Job>): Promise<void> {
  await jobStore.saveRecord(attempt.projectId, { ...getAttemptJob(attempt), ...changes });
}

export function reportProgress(attempt: JobAttempt, fraction: number): void {
  if (!isAborted(attempt)) updateJobProgress(attempt.projectId, { fraction, isUnreachable: false });
}

export async function enterStage(attempt: JobAttempt, name: ActiveStageName, fraction = 0): Promise<void> {
  reportProgress(attempt, fraction);
  if (getAttemptJob(attempt).stage.name !== name) await updateJob(attempt, { stage: { name } });
}

export async function saveProjectStatus(projectId: string, status: ReelProject["status"]): Promise<void> {
  const project = getReelProject(projectId);
  if (project && project.status !== status) await saveProject({ ...project, status });
}
