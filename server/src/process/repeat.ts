// Runs an asynchronous action periodically, without overlap.
import { setTimeout as sleep } from "node:timers/promises";
import type { StopFunction } from "./run-service";

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export async function sleepUnlessAborted(durationMs: number, signal: AbortSignal): Promise<void> {
  await sleep(durationMs, undefined, { signal }).catch(() => undefined);
}

/** Runs `action` now and `intervalMs` after each run. Stopping waits for a run under way. */
export function startRepeating(
  intervalMs: number,
  action: (stopSignal: AbortSignal) => Promise<void>,
  onError: (error: unknown) => void,
): StopFunction {
  const controller = new AbortController();
  const runLoop = async () => {
    while (!controller.signal.aborted) {
      await action(controller.signal).catch(onError);
      await sleepUnlessAborted(intervalMs, controller.signal);
    }
  };
  const loop = runLoop();
  return () => {
    controller.abort();
    return loop;
  };
}
