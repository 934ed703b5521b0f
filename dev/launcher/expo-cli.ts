// Runs the Expo CLI, without any network access of its own, in the web or the mobile project.
import path from "node:path";
import { execa } from "execa";

const ROOT_DIRECTORY = path.join(import.meta.dirname, "../..");

export const WEB_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/dist");

const runOffline = execa({
  preferLocal: true,
  env: {
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
  },
});

export const runInWebProject = runOffline({ cwd: path.join(ROOT_DIRECTORY, "dev") });
export const runInMobileProject = runOffline({ cwd: path.join(ROOT_DIRECTORY, "mobile") });

/** Writes the optimised web build that browser tests and benchmarks run. */
export async function buildWebApp(): Promise<void> {
  await runInWebProject`expo export --platform web --output-dir ${WEB_BUILD_DIRECTORY}`;
}
