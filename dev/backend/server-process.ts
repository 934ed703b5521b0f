// Runs the real server or a further worker as a child process, as `npm start` and `npm run worker` do.
import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { createInterface } from "node:readline";
import type { ServerConfig } from "@kilosnap/server/config";
import { z } from "zod";
import rootPackage from "../../package.json" with { type: "json" };

export type ServerSettings = Partial<Record<keyof ServerConfig | "PATH" | "NODE_OPTIONS", string>>;

const logRecordSchema = z.looseObject({ pid: z.number(), level: z.number(), msg: z.string().optional() });
export type LogRecord = z.infer<typeof logRecordSchema>;

export interface ServerProcess {
  processId: number;
  /** Everything written so far to standard output and standard error, a supervised worker's included. */
  getOutput(): string;
  findLogRecords(message: string): LogRecord[];
  /** Sends `signal` and resolves to the exit code, which is null if the signal ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

const REPOSITORY_ROOT = new URL("../..", import.meta.url);
const COMMANDS = { main: rootPackage.scripts.start, worker: rootPackage.scripts.worker };
const READY_MESSAGES = { main: "API ready", worker: "Worker ready" };
const WARNING_LEVEL = 40;

/** Settings for a server on a free loopback port, where every user arrives from the same address. */
export function createLocalSettings(smtpUrl: string) {
  return {
    SMTP_URL: smtpUrl,
    MAIL_FROM: "Kilosnap <sign-in@kilosnap.test>",
    AUTH_SECRET: randomBytes(32).toString("hex"),
    HOST: "127.0.0.1",
    PORT: "0",
    LOG_LEVEL: "info",
    SIGN_IN_REQUESTS_PER_HOUR: "100000",
  } satisfies ServerSettings;
}

/**
 * Resolves once the process is ready; rejects with its output if it exits first.
 * `onProblem` receives warnings, errors and every line that is not a log record.
 */
export async function startServerProcess(
  entryPoint: keyof typeof READY_MESSAGES,
  settings: ServerSettings,
  onProblem?: (line: string) => void,
): Promise<ServerProcess> {
  const [, ...nodeArguments] = COMMANDS[entryPoint].split(" ");
  const child = spawn(process.execPath, nodeArguments, {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...settings },
    // The server stops when the IPC channel closes, so it cannot outlive a killed test runner.
    stdio: ["ignore", "pipe", "pipe", "ipc"],
  });
  await once(child, "spawn");
  const exited = new Promise<number | null>((resolve) => child.once("exit", resolve));
  const lines: string[] = [];
  const records: LogRecord[] = [];

  const readyRecord = await new Promise<LogRecord>((resolve, reject) => {
    const handleLine = (line: string) => {
      lines.push(line);
      const isRecord = line.startsWith('{"level"') && line.endsWith("}");
      const record = isRecord ? logRecordSchema.parse(JSON.parse(line)) : undefined;
      if (record) records.push(record);
      if (record?.msg === READY_MESSAGES[entryPoint]) resolve(record);
      if (!record || record.level >= WARNING_LEVEL) onProblem?.(line);
    };
    for (const input of [child.stdout, child.stderr]) {
      if (input) createInterface({ input }).on("line", handleLine);
    }
    child.once("close", () => reject(new Error(lines.join("\n"))));
  });

  return {
    processId: readyRecord.pid,
    getOutput: () => lines.join("\n"),
    findLogRecords: (message) => records.filter((record) => record.msg === message),
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return exited;
    },
  };
}

export function getApiUrl(server: ServerProcess): string {
  return z.url().parse(server.findLogRecords(READY_MESSAGES.main)[0]?.url);
}
