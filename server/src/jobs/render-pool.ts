// Takes tasks from the render queue, and keeps doing so after a database outage.
import { EventEmitter } from "node:events";
import { runTaskList, type Task } from "graphile-worker";
import { pingDatabase } from "../db/database";
import { createQueueLogger } from "../db/queue-logger";
import { startRepeating } from "../process/repeat";
import type { Resources } from "../process/resources";
import type { StopFunction } from "../process/run-service";
import { RENDER_TASK_NAME, renderTaskSchema } from "./render-queue";
import { runRenderTask } from "./render-task";

/** How long a stopping pool lets its tasks run before it hands them back. */
const SHUTDOWN_GRACE_MS = 5000;
const RESTART_DELAY_MS = 1000;

/** Settles when `stopSignal` aborts, or when the pool stops itself because it could not release a task. */
async function runPool(resources: Resources, concurrency: number, stopSignal: AbortSignal): Promise<void> {
  await pingDatabase(resources.database);
  if (stopSignal.aborted) return;

  const events = new EventEmitter();
  const renderClipTask: Task = (payload, { abortSignal }) =>
    runRenderTask(resources, renderTaskSchema.parse(payload), abortSignal);
  const workerPool = runTaskList(
    {
      concurrency,
      events,
      logger: createQueueLogger(resources.logger),
      noHandleSignals: true,
      gracefulShutdownAbortTimeout: SHUTDOWN_GRACE_MS,
      // Unbatched, the release of a task is not awaited at shutdown and its failure crashes the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    },
    { [RENDER_TASK_NAME]: renderClipTask },
    resources.pool,
  );

  const stopPool = () => void workerPool.gracefulShutdown();
  // graphile-worker caches the outcome of a pool's first query, so a pool never recovers from its failure.
  events.once("worker:getJob:error", stopPool);
  for (const successEvent of ["worker:getJob:empty", "job:start"]) {
    events.once(successEvent, () => events.off("worker:getJob:error", stopPool));
  }
  stopSignal.addEventListener("abort", stopPool);
  await workerPool.promise.finally(() => stopSignal.removeEventListener("abort", stopPool));
}

export function startRenderPool(resources: Resources, concurrency: number): StopFunction {
  return startRepeating(
    RESTART_DELAY_MS,
    (stopSignal) => runPool(resources, concurrency, stopSignal),
    (error) => resources.logger.warn({ err: error }, "Render pool stopped"),
  );
}
