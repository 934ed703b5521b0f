// One worker's attempt at one clip: its claim, its heartbeat and the saving of its scenes.
// A later claim replaces `attempt_id`, which locks out an earlier attempt that was presumed dead.
import { randomUUID } from "node:crypto";
import { readdir, rename } from "node:fs/promises";
import path from "node:path";
import type { JobRequest } from "@kilosnap/core/api/jobs";
import { sql } from "kysely";
import { getDatabaseTime, type Database } from "../db/database";
import type { Resources } from "../process/resources";
import { storageKeys } from "../storage/media-storage";
import type { RenderedClip } from "../templates/reel-renderer";
import { buildClipUpdate, lockOpenJob, refreshOpenState, selectClips } from "./jobs.queries";
import type { RenderTask } from "./render-queue";

export interface RenderAttempt extends RenderTask {
  attemptId: string;
  /** Counts from 1. */
  attemptNumber: number;
  request: JobRequest;
  assetId: string;
  /** An earlier attempt saved the clip's scenes, and ended before the reel was assembled. */
  isClipRendered: boolean;
}

function buildAttemptUpdate(database: Database, attempt: RenderAttempt) {
  return buildClipUpdate(database, attempt).where("attempt_id", "=", attempt.attemptId);
}

/** Undefined when the job has ended. */
export function claimClip({ database }: Resources, task: RenderTask): Promise<RenderAttempt | undefined> {
  return database.transaction().execute(async (transaction) => {
    const request = await lockOpenJob(transaction, task.jobId);
    if (!request) return undefined;

    const attemptId = randomUUID();
    const clip = await buildClipUpdate(transaction, task)
      .set((row) => ({
        attempt_id: attemptId,
        attempt_count: row("attempt_count", "+", 1),
        heartbeat_at: getDatabaseTime(),
      }))
      .returning(["asset_id", "attempt_count", "rendered_clip"])
      .executeTakeFirstOrThrow();
    await refreshOpenState(transaction, task.jobId);
    return {
      ...task,
      attemptId,
      attemptNumber: clip.attempt_count,
      request,
      assetId: clip.asset_id,
      isClipRendered: clip.rendered_clip !== null,
    };
  });
}

/** Resolves to false when the job has ended or another attempt has claimed the clip. */
export async function sendHeartbeat({ database }: Resources, attempt: RenderAttempt, progress: number) {
  const { numUpdatedRows } = await buildAttemptUpdate(database, attempt)
    .set({ heartbeat_at: getDatabaseTime(), progress: sql`greatest(progress, ${progress})` })
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

/** Resolves to the planned durations of all the job's clips, this one included. */
export async function savePlannedDuration(database: Database, attempt: RenderAttempt, durationMs: number) {
  await buildAttemptUpdate(database, attempt).set({ planned_duration_ms: durationMs }).execute();
  const clips = await selectClips(database, attempt.jobId).select("planned_duration_ms").execute();
  return clips.map((clip) => clip.planned_duration_ms);
}

/** Excludes an attempt from the limit when neither the clip nor the renderer caused its end. */
export async function refundAttempt({ database }: Resources, attempt: RenderAttempt): Promise<void> {
  await buildAttemptUpdate(database, attempt)
    .set({ attempt_count: attempt.attemptNumber - 1 })
    .execute();
}

/** Undefined while a clip remains to be rendered. */
export async function findAllRenderedClips(database: Database, jobId: string) {
  const clips = await selectClips(database, jobId).select("rendered_clip").execute();
  const renderedClips = clips.map((clip) => clip.rendered_clip);
  return renderedClips.length > 0 && renderedClips.every((clip) => clip !== null) ? renderedClips : undefined;
}

/**
 * Moves the attempt's files into the job's directory and records them. Resolves to all of the job's
 * rendered clips if this was the last one; the job's lock makes that true for exactly one attempt.
 */
export function saveRenderedClip(
  { database, storage }: Resources,
  attempt: RenderAttempt,
  renderedClip: RenderedClip,
): Promise<RenderedClip[] | undefined> {
  const { jobId, attemptId } = attempt;
  return database.transaction().execute(async (transaction) => {
    if (!(await lockOpenJob(transaction, jobId))) return undefined;
    const { numUpdatedRows } = await buildAttemptUpdate(transaction, attempt)
      .set({ rendered_clip: JSON.stringify(renderedClip), progress: 1 })
      .executeTakeFirst();
    if (numUpdatedRows === 0n) return undefined;

    const attemptDirectory = storage.getPath(storageKeys.getAttemptDirectory(jobId, attemptId));
    const jobDirectory = storage.getPath(storageKeys.getJobDirectory(jobId));
    for (const fileName of await readdir(attemptDirectory)) {
      await rename(path.join(attemptDirectory, fileName), path.join(jobDirectory, fileName));
    }
    return findAllRenderedClips(transaction, jobId);
  });
}
