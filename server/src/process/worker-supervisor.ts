// Keeps a worker running as a child process, so that rendering never shares a thread with HTTP.
import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { constants, getPriority, setPriority } from "node:os";
import type { Logger } from "pino";
import { sleepUnlessAborted } from "./repeat";
import type { StopFunction } from "./run-service";

const WORKER_ENTRY = new URL("../worker.ts", import.meta.url);
const RESTART_DELAY_MS = 1000;

interface WorkerProcess {
  child: ChildProcess;
  exited: Promise<unknown[]>;
}

function forkWorker(niceness: number): WorkerProcess {
  const child = fork(WORKER_ENTRY);
  if (child.pid !== undefined) {
    setPriority(child.pid, Math.min(getPriority() + niceness, constants.priority.PRIORITY_LOW));
  }
  return { child, exited: once(child, "exit") };
}

/** Resolves once the worker takes tasks. A worker that exits after that is restarted. */
export async function startSupervisedWorker(niceness: number, logger: Logger): Promise<StopFunction> {
  let worker = forkWorker(niceness);
  const isReady = await Promise.race([
    once(worker.child, "message").then(() => true),
    worker.exited.then(() => false),
  ]);
  if (!isReady) throw new Error("the worker process exited during start-up.");

  const shutdown = new AbortController();
  const restartOnExit = async () => {
    while (true) {
      const [exitCode, signal] = await worker.exited;
      if (shutdown.signal.aborted) return;
      logger.warn({ exitCode, signal }, "Worker process exited; restarting it");
      await sleepUnlessAborted(RESTART_DELAY_MS, shutdown.signal);
      if (shutdown.signal.aborted) return;
      worker = forkWorker(niceness);
    }
  };
  const supervision = restartOnExit();

  return () => {
    shutdown.abort();
    worker.child.kill("SIGTERM");
    return supervision;
  };
}
