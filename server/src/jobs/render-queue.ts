// The render queue on graphile-worker: one task per uploaded clip.
import { runTaskList } from "graphile-worker";
import { sql } from "kysely";
import { z } from "zod";
import { getDatabaseTime, type Transaction } from "../db/database";
import { createQueueLogger } from "../db/queue-logger";
import type { Resources } from "../process/resources";
import type { StopFunction } from "../process/run-service";

const TASK_NAME = "render_clip";

/** A locked task without a heartbeat for this long belongs to a dead worker. */
const HEARTBEAT_TIMEOUT_MS = 30_000;

/** How long a stopping worker lets its tasks run before it hands them back. */
const SHUTDOWN_GRACE_MS = 5000;

const renderTaskSchema = z.object({ jobId: z.uuid(), clipIndex: z.int() });
export type RenderTask = z.infer<typeof renderTaskSchema>;

/** Tasks with a lower `priority` run first. */
export async function enqueueRenderTask(transaction: Transaction, task: RenderTask, priority: number) {
  const taskKey = `${task.jobId}:${task.clipIndex}`;
  await sql`
    select graphile_worker.add_job(
      ${TASK_NAME}, ${JSON.stringify(task)}::json, job_key => ${taskKey}, priority => ${priority}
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

export function startRenderQueue(
  { pool, logger }: Resources,
  concurrency: number,
  runTask: (task: RenderTask, shutdownSignal: AbortSignal) => Promise<void>,
): StopFunction {
  const workerPool = runTaskList(
    {
      concurrency,
      logger: createQueueLogger(logger),
      noHandleSignals: true,
      gracefulShutdownAbortTimeout: SHUTDOWN_GRACE_MS,
      // Only batched releases are retried after a lost connection and awaited at shutdown.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    },
    { [TASK_NAME]: (payload, { abortSignal }) => runTask(renderTaskSchema.parse(payload), abortSignal) },
    pool,
  );
  return async () => workerPool.gracefulShutdown();
}
