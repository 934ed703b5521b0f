// `npm run dev`: starts the mailbox, the backend, the bundler and the gateway, and stops them on Ctrl-C.
import { once } from "node:events";
import { parseArgs } from "node:util";
import getPort from "get-port";
import open from "open";
import { startDevelopmentBackend } from "../backend/development-backend";
import { startGateway } from "../gateway/gateway";
import { startMailbox } from "../mailbox/mailbox";
import { ensureAllSamples } from "../samples/generate";
import { startBundler } from "./bundler";

const DEFAULT_PORT = 8081;

const { values: flags } = parseArgs({ options: { "fake-backend": { type: "boolean", default: false } } });
const stopRequested = Promise.race(["SIGINT", "SIGTERM", "SIGHUP"].map((signal) => once(process, signal)));
// npm forwards the terminal's signal as well; the second copy must not end the process during shutdown.
process.on("SIGINT", () => undefined);

console.log("Starting Kilosnap. The first start draws the sample media and builds the app.");
const mailbox = await startMailbox();
const bundler = startBundler(await getPort());
const backendStart = startDevelopmentBackend({ mailbox, isFake: flags["fake-backend"] });

async function serveApp(): Promise<void> {
  const [backend] = await Promise.all([backendStart, ensureAllSamples(), bundler.waitUntilReady()]);
  const { url } = await startGateway({
    port: await getPort({ port: DEFAULT_PORT }),
    webApp: { bundlerUrl: bundler.url, hasHotReload: true },
    backendUrl: backend?.url,
    mailbox,
  });
  console.log(`\nKilosnap is running at ${url}`);
  if (backend) console.log(`Its API is at ${url}/api`);
  console.log("Press Ctrl-C to stop.");
  if (process.stdout.isTTY) await open(url);
  await stopRequested;
}

let exitCode = 0;
try {
  await Promise.race([serveApp(), bundler.exited, stopRequested]);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  exitCode = 1;
}
await Promise.all([bundler.stop(), backendStart.then((backend) => backend?.stop())]);
process.exit(exitCode);
