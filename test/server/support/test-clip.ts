// A tiny generated clip, and one-clip jobs that render it.
import { readFile } from "node:fs/promises";
import type { ApiClient } from "../../../dev/backend/api-client";
import { writeClip } from "../../../server/test/support/clips";
import { createTestDirectory } from "../../../server/test/support/directory";
import { createJobInput } from "./fixtures";

export const testClip = await readFile(await writeClip(createTestDirectory()));

/** Resolves to the job's id. */
export function submitTestJob(client: ApiClient): Promise<string> {
  return client.submitJob(createJobInput(), { clip: testClip });
}

/** Resolves to the job's final status. */
export async function renderTestJob(client: ApiClient) {
  return client.waitForJob(await submitTestJob(client));
}
