// The render queue on graphile-worker: one task per uploaded clip.
import { sql } from "kysely";
import { z } from "zod";
import { getDatabaseTime, type Transaction } from "../db/database";
import type { Resources } from "../process/resources";

export const RENDER_TASK_NAME = "render_clip";

/** A locked task without a heartbeat for this long belongs to a dead worker. */
const HEARTBEAT_TIMEOUT_MS = 30_000;

export const renderTaskSchema = z.object({ jobId: z.uuid(), clipIndex: z.int() });
export type RenderTask = z.infer<typeof renderTaskSchema>;

/** Tasks with a lower `priority` run first. */
export async function enqueueRenderTask(transaction: Transaction, task: RenderTask, priority: number) {
  const taskKey = `${task.jobId}:${task.clipIndex}`;
  await sql`
    select graphile_worker.add_job(
      ${RENDER_TASK_NAME}, ${JSON.stringify(task)}::json, job_key => ${taskKey}, priority => ${priority}
    )`.execute(transaction);
}

/** Removes the jobs' waiting tasks. A running task ends by itself at its next heartbeat. */
export async function removeRenderTasks(transaction: Transaction, jobIds: string[]): Promise<void> {
  await sql`
    select graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where split_part(key, ':', 1) = any(${jobIds}))
    )`.execute(transaction);
}

/** Unlocks the tasks of dead workers, which graphile-worker would keep locked for four hours. */
export async function recoverAbandonedTasks({ database, logger }: Resources): Promise<void> {
  const deadline = getDatabaseTime(-HEARTBEAT_TIMEOUT_MS);
  const { rows } = await sql<{ locked_by: string }>`
    select distinct locked_by from graphile_worker.jobs task
    where locked_at < ${deadline} and not exists (
      select from job_clips where task.key = job_id || ':' || clip_index and heartbeat_at >= ${deadline}
    )`.execute(database);
  if (rows.length === 0) return;

  const workerIds = rows.map((row) => row.locked_by);
  logger.warn({ workerIds }, "Unlocking the tasks of unresponsive workers");
  await sql`select graphile_worker.force_unlock_workers(${workerIds})`.execute(database);
}
