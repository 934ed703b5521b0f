// Node tests: core, server, dev tooling, and the tests that span several workspaces.
import { defineConfig } from "vitest/config";

const INTEGRATION_TIMEOUT_MS = 300_000;

export default defineConfig({
  test: {
    include: ["{core,server,dev}/test/**/*.test.ts", "test/**/*.test.ts"],
    testTimeout: INTEGRATION_TIMEOUT_MS,
    hookTimeout: INTEGRATION_TIMEOUT_MS,
  },
});
