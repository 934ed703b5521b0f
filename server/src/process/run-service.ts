// Process lifecycle shared by the API and the worker: start-up errors and graceful shutdown.
import { once } from "node:events";

export type StopFunction = () => Promise<void>;

function describeError(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  return message.replace(/\s+/g, " ");
}

/** Runs the service that `start` creates until a signal arrives or the parent process disconnects. */
export async function runService(name: string, start: () => Promise<StopFunction>): Promise<never> {
  const shutdown = new AbortController();
  const shutdownRequested = once(shutdown.signal, "abort");
  // The listeners stay: Ctrl-C signals the whole process group, and the parent then signals again.
  for (const event of ["SIGTERM", "SIGINT", "disconnect"]) process.on(event, () => shutdown.abort());

  const stop = await start().catch((error: unknown) => {
    console.error(`${name} cannot start: ${describeError(error)}`);
    return process.exit(1);
  });
  await shutdownRequested;
  await stop();
  return process.exit(0);
}
