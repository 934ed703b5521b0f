// The body of a held status request, on a simulated clock.
import type { JobStatus } from "@kilosnap/core/api/jobs";
import { afterEach, expect, it, vi } from "vitest";
import { streamHeldStatus } from "../../src/jobs/held-status";

const PROCESSING: JobStatus = {
  id: "job",
  kind: "free",
  state: "processing",
  progress: 50,
  errorCode: null,
  resultUrl: null,
  missing: [],
  scenes: [],
};
const DONE: JobStatus = { ...PROCESSING, state: "done" };

afterEach(() => vi.useRealTimers());

/** Resolves to each chunk of the body, with the second at which it was sent. */
async function recordChunks(jobEndMs: number, waitMs: number): Promise<[number, string][]> {
  vi.setSystemTime(0);
  const chunks = streamHeldStatus(
    {
      async waitForEnd(_userId, _jobId, timeoutMs) {
        vi.setSystemTime(Math.min(Date.now() + timeoutMs, jobEndMs));
      },
      getStatus: async () => (Date.now() >= jobEndMs ? DONE : PROCESSING),
    },
    { userId: "user", jobId: "job", waitMs, signal: new AbortController().signal },
  );
  const records: [number, string][] = [];
  for await (const chunk of chunks) records.push([Date.now() / 1000, chunk]);
  return records;
}

it("sends whitespace every 20 s, then the status when the job ends", async () => {
  expect(await recordChunks(45_000, 600_000)).toEqual([
    [20, "\n"],
    [40, "\n"],
    [45, JSON.stringify(DONE)],
  ]);
});

it("sends the current status when the wait runs out", async () => {
  expect((await recordChunks(45_000, 30_000)).at(-1)).toEqual([30, JSON.stringify(PROCESSING)]);
});
