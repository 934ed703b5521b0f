// The real server, as a real process, with a database, MEDIA_DIR and mailbox that last until `stop`.
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { startMailbox, type Mailbox } from "../mailbox/mailbox";
import { createTemporaryDatabase } from "./postgres";
import {
  createLocalSettings,
  getApiUrl,
  startServerProcess,
  type ServerProcess,
  type ServerSettings,
} from "./server-process";

export interface TemporaryBackendOptions {
  /** Overrides of the server's environment. `WORKER_CONCURRENCY: "0"` starts no worker. */
  settings?: ServerSettings;
}

export interface TemporaryBackend {
  url: string;
  databaseUrl: string;
  mediaDirectory: string;
  mailbox: Mailbox;
  /** The API's process; its worker is a child of it. */
  readonly processId: number;
  readonly server: ServerProcess;
  /** Starts the server again on the same port, after `server.stop()`. */
  restartServer(settings?: ServerSettings): Promise<void>;
  /** Starts a further worker, which `stop` also ends. */
  startWorker(settings?: ServerSettings): Promise<ServerProcess>;
  stop(): Promise<void>;
}

export async function startTemporaryBackend(
  options: TemporaryBackendOptions = {},
): Promise<TemporaryBackend> {
  const database = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "kilosnap-media-"));
  const mailbox = await startMailbox();
  const baseSettings: ServerSettings = {
    ...createLocalSettings(mailbox.smtpUrl),
    DATABASE_URL: database.url,
    MEDIA_DIR: mediaDirectory,
    JOBS_PER_HOUR: "100000",
    BEST_CUTS_PER_HOUR: "100000",
    // Many backends run at once, and share PostgreSQL's connection limit and the CPU with other tests.
    DATABASE_POOL_SIZE: "4",
    WORKER_NICENESS: "0",
    ...options.settings,
  };

  const processes: ServerProcess[] = [];
  const startProcess = async (entryPoint: "main" | "worker", settings?: ServerSettings) => {
    const serverProcess = await startServerProcess(entryPoint, { ...baseSettings, ...settings });
    processes.push(serverProcess);
    return serverProcess;
  };
  const stop = async () => {
    await Promise.all(processes.map((serverProcess) => serverProcess.stop()));
    await Promise.all([
      database.drop(),
      mailbox.stop(),
      rm(mediaDirectory, { recursive: true, force: true }),
    ]);
  };

  let server = await startProcess("main").catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  const url = getApiUrl(server);

  return {
    url,
    databaseUrl: database.url,
    mediaDirectory,
    mailbox,
    get processId() {
      return server.processId;
    },
    get server() {
      return server;
    },
    async restartServer(settings) {
      server = await startProcess("main", { PORT: new URL(url).port, ...settings });
    },
    startWorker: (settings) => startProcess("worker", { WORKER_CONCURRENCY: "", ...settings }),
    stop,
  };
}
