// The body of `GET /jobs/{id}?wait=`: whitespace while the job runs, then its status as JSON.
import { isFinalState } from "@kilosnap/core/api/jobs";
import type { JobService } from "./jobs.service";

/** Phones and proxies close a connection that is silent for about a minute. */
const KEEP_ALIVE_INTERVAL_MS = 20_000;

interface HeldRequest {
  userId: string;
  jobId: string;
  waitMs: number;
  /** Ends the wait early, with the job's current status. */
  signal: AbortSignal;
}

export async function* streamHeldStatus(
  jobs: Pick<JobService, "waitForEnd" | "getStatus">,
  { userId, jobId, waitMs, signal }: HeldRequest,
): AsyncGenerator<string> {
  const deadline = Date.now() + waitMs;
  while (true) {
    const remainingMs = Math.max(deadline - Date.now(), 0);
    await jobs.waitForEnd(userId, jobId, Math.min(remainingMs, KEEP_ALIVE_INTERVAL_MS), signal);
    const status = await jobs.getStatus(userId, jobId);
    if (isFinalState(status.state) || signal.aborted || Date.now() >= deadline) {
      yield JSON.stringify(status);
      return;
    }
    yield "\n";
  }
}
