// A task for the pool's tests: reports its thread, or blocks it for ever.
import { threadId } from "node:worker_threads";

export default function reportThreadId({ shouldBlock }: { shouldBlock: boolean }): number {
  if (shouldBlock) Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  return threadId;
}
