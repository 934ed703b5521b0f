// Runs the Expo CLI on the web project in dev/.
import path from "node:path";
import { execa } from "execa";

const PROJECT_DIRECTORY = path.join(import.meta.dirname, "..");

export const WEB_BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, "dist");

export const runInWebProject = execa({
  cwd: PROJECT_DIRECTORY,
  preferLocal: true,
  env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_TYPESCRIPT_SETUP: "1", EXPO_UNSTABLE_HEADLESS: "1" },
});

/** Writes the optimised web build that browser tests and benchmarks run. */
export async function buildWebApp(): Promise<void> {
  await runInWebProject`expo export --platform web --output-dir ${WEB_BUILD_DIRECTORY}`;
}
