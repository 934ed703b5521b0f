// A job's notifications. They share one identifier, so each replaces the one before it.
import { isJobActive, jobStore, type Job } from "../../store/jobs.store";
import { getReelProject } from "../../store/projects.store";
import type { Adapters } from "../adapters/adapters.types";
import type { Notifier } from "../adapters/notifications.types";
import { getAttemptJob, updateJob, type JobAttempt } from "./job-attempt";

const NOTIFICATION_TEXTS = {
  ready: { title: "Your reel is ready", action: "Tap to watch and share it." },
  failed: { title: "Your reel couldn’t be made", action: "Tap to see what to do." },
  /** Sent without knowing the outcome, so it must not say "ready". */
  reminder: { title: "Check on your reel", action: "Tap to see how it’s going." },
};

/** A generous estimate of upload and render time, so that the reminder rarely precedes the outcome. */
const REMINDER_DELAY_S = { base: 120, perClip: 15 };

let watchedProjectId: string | undefined;

/** Marks the job as on screen, where it needs no notification. Returns the function that undoes it. */
export function watchJob(projectId: string): () => void {
  watchedProjectId = projectId;
  return () => {
    if (watchedProjectId === projectId) watchedProjectId = undefined;
  };
}

function getNotificationId(projectId: string): string {
  return `job-${projectId}`;
}

/** Never rejects: a job must not fail because of its notification. */
async function scheduleJobNotification(
  notifier: Notifier,
  projectId: string,
  kind: keyof typeof NOTIFICATION_TEXTS,
  delayS: number,
): Promise<void> {
  const project = getReelProject(projectId);
  if (project === undefined) return;
  const { title, action } = NOTIFICATION_TEXTS[kind];
  const body = `${project.title}. ${action}`;
  const target = { type: "project", projectId } as const;
  await notifier
    .scheduleNotification({ id: getNotificationId(projectId), title, body, target, delayS })
    .catch(console.warn);
}

export function cancelJobNotification(notifier: Notifier, projectId: string): Promise<void> {
  return notifier.cancelNotification(getNotificationId(projectId)).catch(console.warn);
}

/** Announces `outcome` once per job, however many polls, held requests and launches observe it. */
export async function announceOutcome(
  { notifier, system }: Pick<Adapters, "notifier" | "system">,
  attempt: JobAttempt,
  outcome: "ready" | "failed",
): Promise<void> {
  if (getAttemptJob(attempt).isAnnounced) return;
  const { projectId } = attempt;
  const isOnScreen = watchedProjectId === projectId && system.isForeground.getValue();
  await Promise.all([
    updateJob(attempt, { isAnnounced: true }),
    isOnScreen
      ? cancelJobNotification(notifier, projectId)
      : scheduleJobNotification(notifier, projectId, outcome, 0),
  ]);
}

function listUnannouncedJobs(): Job[] {
  return jobStore.listRecords().filter((job) => isJobActive(job) && !job.isAnnounced);
}

/** Covers the case in which the system never wakes the app for the held request. */
export async function scheduleJobReminders(notifier: Notifier): Promise<void> {
  await Promise.all(
    listUnannouncedJobs().map(({ request }) => {
      const delayS = REMINDER_DELAY_S.base + REMINDER_DELAY_S.perClip * request.clips.length;
      return scheduleJobNotification(notifier, request.projectId, "reminder", delayS);
    }),
  );
}

export async function cancelJobReminders(notifier: Notifier): Promise<void> {
  await Promise.all(
    listUnannouncedJobs().map((job) => cancelJobNotification(notifier, job.request.projectId)),
  );
}
