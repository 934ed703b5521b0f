// Runs Metro for the web project.
import { setTimeout as sleep } from "node:timers/promises";
import { runInWebProject } from "./expo-cli";

const POLL_INTERVAL_MS = 250;

async function isResponding(url: string): Promise<boolean> {
  try {
    return (await fetch(url)).ok;
  } catch {
    return false;
  }
}

export function startBundler(port: number) {
  const url = `http://localhost:${port}`;
  const subprocess = runInWebProject({
    stdin: "ignore",
    stdout: "ignore",
    stderr: "inherit",
    reject: false,
  })`expo start --localhost --port ${port}`;

  return {
    url,
    /** Rejects when Metro fails; resolves when it was asked to stop. */
    exited: subprocess.then((result) => {
      if (result.failed && !result.isTerminated) throw new Error(result.shortMessage);
    }),
    async waitUntilReady(): Promise<void> {
      while (!(await isResponding(`${url}/status`))) await sleep(POLL_INTERVAL_MS);
      // Requesting the page's script builds the bundle, so the first visit does not wait for it.
      const html = await (await fetch(url)).text();
      const scriptPath = /<script src="([^"]+)"/.exec(html)?.[1];
      if (scriptPath) await (await fetch(new URL(scriptPath, url))).arrayBuffer();
    },
    async stop(): Promise<void> {
      subprocess.kill();
      await subprocess;
    },
  };
}
