// Ends native tasks that are aborted or make no progress. Some never settle their promise by themselves.
interface NativeTask<Result> {
  start: () => Promise<Result>;
  cancel: () => void;
}

const CHECK_INTERVAL_MS = 5000;
export const STALL_TIMEOUT_MS = 60_000;

/** Tasks of one monitor share their progress, because the system queues some of them behind the others. */
export function createStallMonitor() {
  let progressEventCount = 0;

  function recordProgress(): void {
    progressEventCount += 1;
  }

  /** Counts checks, not clock time, so that time for which the app was suspended is not a stall. */
  function watchForStall(onStall: () => void): () => void {
    let lastEventCount = progressEventCount;
    let idleMs = 0;
    const timer = setInterval(() => {
      idleMs = progressEventCount === lastEventCount ? idleMs + CHECK_INTERVAL_MS : 0;
      lastEventCount = progressEventCount;
      if (idleMs >= STALL_TIMEOUT_MS) onStall();
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  async function runTask<Result>(task: NativeTask<Result>, signal?: AbortSignal): Promise<Result> {
    let stopWatching: (() => void) | undefined;
    const stall = new Promise<never>((_resolve, reject) => {
      stopWatching = watchForStall(() => {
        reject(new Error(`Native task made no progress for ${STALL_TIMEOUT_MS} ms`));
        task.cancel();
      });
    });
    return Promise.race([stall, runAbortableTask(task, signal)]).finally(stopWatching);
  }

  return { recordProgress, runTask };
}

export function runAbortableTask<Result>(task: NativeTask<Result>, signal?: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    if (signal?.aborted) throw new Error("Native task was aborted before it started");
    function abortTask(): void {
      reject(new Error("Native task was aborted"));
      task.cancel();
    }
    signal?.addEventListener("abort", abortTask);
    void task
      .start()
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener("abort", abortTask));
  });
}
