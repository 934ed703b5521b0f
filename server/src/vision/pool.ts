// Worker threads for CPU-bound vision work, which would otherwise block the event loop.
import { setMaxListeners } from "node:events";
import { availableParallelism } from "node:os";
import { Piscina } from "piscina";

/** Each thread holds its own copy of the models, about 200 MB. */
export const VISION_THREAD_COUNT = Math.min(availableParallelism(), 4);

/** A thread outlives its task, so that the next job does not load the models again. */
const IDLE_TIMEOUT_MS = 10 * 60 * 1000;

/** The default export of a task module. Input and result must be structured-cloneable. */
type TaskHandler = (input: never) => unknown;

export type TaskRunner<Handler extends TaskHandler> = (
  input: Parameters<Handler>[0],
  signal?: AbortSignal,
) => Promise<Awaited<ReturnType<Handler>>>;

let pool: Piscina | undefined;

function getPool(): Piscina {
  pool ??= new Piscina({
    minThreads: 0,
    maxThreads: VISION_THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
    execArgv: ["--import", new URL("./register-typescript.js", import.meta.url).href],
  });
  return pool;
}

/**
 * Returns a function that calls the default export of `moduleUrl` on a worker thread:
 *
 *     import type findEdges from "./edges.task";
 *     const runFindEdges = createTaskRunner<typeof findEdges>(new URL("./edges.task.ts", import.meta.url));
 *
 * Aborting `signal` terminates the task's thread. An error loses its subclass on the way back, so a task
 * reports an expected failure in its result.
 */
export function createTaskRunner<Handler extends TaskHandler>(moduleUrl: URL): TaskRunner<Handler> {
  return (input, signal) => {
    // Every pending task of a job listens to its signal.
    if (signal) setMaxListeners(Infinity, signal);
    return getPool().run(input, { filename: moduleUrl.href, signal });
  };
}
