// Runs the throw tracker on a worker thread.
import { JobError } from "../../jobs/job-error";
import { createTaskRunner } from "../pool";
import type trackThrow from "./track-throw.task";
import type { ThrowQuery, TrackedThrow } from "./tracked-throw";

const runTrackThrow = createTaskRunner<typeof trackThrow>(new URL("./track-throw.task.ts", import.meta.url));

/** Throws `JobError` with the code `no_throw_found` when the range holds no throw. */
export async function findThrow(query: ThrowQuery, signal?: AbortSignal): Promise<TrackedThrow> {
  const trackedThrow = await runTrackThrow(query, signal);
  if (!trackedThrow) {
    throw new JobError(
      "no_throw_found",
      `no ballistic object between ${query.startMs} and ${query.endMs} ms`,
    );
  }
  return trackedThrow;
}
