// Reads and validates the server's settings from environment variables.
import { availableParallelism } from "node:os";
import path from "node:path";
import { BACKUP_QUOTA_BYTES } from "@kilosnap/core/api/backup";
import { z } from "zod";
import { addDefaultUser } from "./db/database-url";

// One clip more than there are cores covers the single-threaded phases of a render. Each encoder has
// threads of its own, so further clips would add memory and no speed.
const MAX_DEFAULT_CONCURRENCY = 6;
const DEFAULT_CONCURRENCY = Math.min(availableParallelism() + 1, MAX_DEFAULT_CONCURRENCY);

function defineInteger(minimum: number, maximum = Number.MAX_SAFE_INTEGER) {
  const range =
    maximum === Number.MAX_SAFE_INTEGER ? `of at least ${minimum}` : `from ${minimum} to ${maximum}`;
  return z.coerce.number(`must be an integer ${range}`).int().min(minimum).max(maximum);
}

const workerConfigSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
    .transform(addDefaultUser),
  MEDIA_DIR: z.string().transform((directory) => path.resolve(directory)),
  DATABASE_POOL_SIZE: defineInteger(3).default(10),
  WORKER_CONCURRENCY: defineInteger(1).default(DEFAULT_CONCURRENCY),
  FFMPEG_STALL_SECONDS: defineInteger(1, 3600).default(60),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error"], "must be debug, info, warn or error").default("info"),
});
export type WorkerConfig = z.infer<typeof workerConfigSchema>;

const httpConfigSchema = z.object({
  PORT: defineInteger(0, 65_535).default(8080),
  HOST: z.string().default("127.0.0.1"),
  TRUSTED_PROXIES: z.string().optional(),
  CONNECTION_IDLE_SECONDS: defineInteger(1, 3600).default(120),
  SIGN_IN_REQUESTS_PER_HOUR: defineInteger(1).default(100),
  JOBS_PER_HOUR: defineInteger(1).default(120),
  BEST_CUTS_PER_HOUR: defineInteger(1).default(120),
});
export type HttpConfig = z.infer<typeof httpConfigSchema>;

const serverConfigSchema = z.object({
  ...workerConfigSchema.shape,
  ...httpConfigSchema.shape,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// URL" }),
  MAIL_FROM: z.string().includes("@", "must contain an e-mail address"),
  AUTH_SECRET: z.string().min(16, "must have at least 16 characters"),
  /** 0 runs the API without a worker of its own. */
  WORKER_CONCURRENCY: defineInteger(0).default(DEFAULT_CONCURRENCY),
  WORKER_NICENESS: defineInteger(0, 19).default(10),
  BACKUP_QUOTA_BYTES: defineInteger(1).default(BACKUP_QUOTA_BYTES),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;

type Environment = Record<string, string | undefined>;

/** Throws one line that names every invalid setting. It quotes no value, since values hold secrets. */
function parseEnvironment<Config>(schema: z.ZodType<Config>, environment: Environment): Config {
  const settings = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(settings);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return `${name} ${settings[name] === undefined ? "is not set" : issue.message}`;
  });
  throw new Error(`${problems.join("; ")}. See docs/server.md.`);
}

export const readServerConfig = (environment: Environment) =>
  parseEnvironment(serverConfigSchema, environment);
export const readWorkerConfig = (environment: Environment) =>
  parseEnvironment(workerConfigSchema, environment);
export const readHttpConfig = (environment: Environment) => parseEnvironment(httpConfigSchema, environment);
