// The worker-thread pool: TypeScript tasks, aborting, and process exit.
import { threadId } from "node:worker_threads";
import { execa } from "execa";
import { expect, test } from "vitest";
import { createTaskRunner } from "../../src/vision/pool";
import type reportThreadId from "./thread-id.task";

const runTask = createTaskRunner<typeof reportThreadId>(new URL("./thread-id.task.ts", import.meta.url));

test("runs a TypeScript task on another thread", async () => {
  const taskThreadId = await runTask({ shouldBlock: false });

  expect(taskThreadId).toBeGreaterThan(threadId);
});

test("an abort signal stops a task that never returns", async () => {
  await runTask({ shouldBlock: false });

  const result = runTask({ shouldBlock: true }, AbortSignal.timeout(50));

  await expect(result).rejects.toMatchObject({ name: "AbortError" });
});

test("a process that has run a model exits without output", async () => {
  const script = `
    import { detectPeople } from "@kilosnap/server/vision/people";
    await detectPeople({ width: 8, height: 8, data: new Uint8Array(8 * 8 * 3) });`;

  const result = await execa("node", ["--import", "tsx", "--input-type=module", "--eval", script]);

  expect(result).toMatchObject({ exitCode: 0, stdout: "", stderr: "" });
});
