// Render jobs by project id. A record lasts from submit until the server has deleted its copy of the result.
import { jobRequestSchema } from "@kilosnap/core/api/jobs";
import { z } from "zod";
import { create } from "zustand";
import { createRecordStore } from "./record-store";

const jobFailureSchema = z.object({
  /** A job, clip or backend error code, or `expired`. */
  code: z.string(),
  clipId: z.string().optional(),
});
export type JobFailure = z.infer<typeof jobFailureSchema>;

export const ACTIVE_STAGE_NAMES = ["preparing", "uploading", "queued", "rendering", "downloading"] as const;
export type ActiveStageName = (typeof ACTIVE_STAGE_NAMES)[number];

const jobStageSchema = z.discriminatedUnion("name", [
  z.object({ name: z.enum(ACTIVE_STAGE_NAMES) }),
  /** The project has the result; only the server's copy remains to be deleted. */
  z.object({ name: z.literal("saved") }),
  z.object({ name: z.literal("failed"), failure: jobFailureSchema }),
]);

const jobSchema = z.object({
  request: jobRequestSchema,
  stage: jobStageSchema,
  /** The server's id; absent until the server has accepted `request`. */
  remoteId: z.string().optional(),
  /** Set once the outcome has been announced, so that it is announced once. */
  isAnnounced: z.boolean(),
});
export type Job = z.infer<typeof jobSchema>;

export const jobStore = createRecordStore({ name: "job", version: 1, schema: jobSchema });

export function isJobActive({ stage }: Job): boolean {
  return stage.name !== "saved" && stage.name !== "failed";
}

export function useJob(projectId: string): Job | undefined {
  return jobStore.useStore((state) => state.records.get(projectId));
}

export interface JobProgress {
  /** Progress within the current stage, from 0 to 1. */
  fraction: number;
  /** True while polls fail. The job itself may be progressing. */
  isUnreachable: boolean;
}

export const INITIAL_JOB_PROGRESS: JobProgress = { fraction: 0, isUnreachable: false };

/** Changes many times a second, so it is kept in memory only. */
const useProgressStore = create<Partial<Record<string, JobProgress>>>(() => ({}));

export function updateJobProgress(projectId: string, changes: Partial<JobProgress>): void {
  useProgressStore.setState((state) => ({
    [projectId]: { ...INITIAL_JOB_PROGRESS, ...state[projectId], ...changes },
  }));
}

export function useJobProgress(projectId: string): JobProgress {
  return useProgressStore((state) => state[projectId] ?? INITIAL_JOB_PROGRESS);
}
