// Generated clips as upload bodies, and one-clip jobs that render the smallest.
import { readFile } from "node:fs/promises";
import type { ApiClient } from "../../../dev/backend/api-client";
import { writeClip, type ClipOptions } from "../../../server/test/support/clips";
import { createTestDirectory } from "../../../server/test/support/directory";
import { createJobInput } from "./fixtures";

const directory = createTestDirectory();

export const testClip = await readFile(await writeClip(directory));

/** One frame a second by default, which keeps a long or large clip cheap to encode. */
export async function generateClip(options: ClipOptions): Promise<Buffer> {
  return readFile(await writeClip(directory, { framesPerSecond: 1, ...options }));
}

/** Resolves to the job's id. */
export function submitTestJob(client: ApiClient): Promise<string> {
  return client.submitJob(createJobInput(), { clip: testClip });
}

/** Resolves to the job's final status. */
export async function renderTestJob(client: ApiClient) {
  return client.waitForJob(await submitTestJob(client));
}
