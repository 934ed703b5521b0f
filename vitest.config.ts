// Node tests: core, server, dev tooling, and the tests that span several workspaces.
import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

const INTEGRATION_TIMEOUT_MS = 300_000;

export default defineConfig({
  test: {
    include: ["{core,server,dev}/test/**/*.test.ts", "test/**/*.test.ts"],
    // Each worker may run a backend; more would exhaust PostgreSQL's default 100 connections.
    maxWorkers: Math.min(availableParallelism(), 6),
    testTimeout: INTEGRATION_TIMEOUT_MS,
    hookTimeout: INTEGRATION_TIMEOUT_MS,
  },
});
