// Assembles the HTTP API from its routes and the services behind them.
import { setMaxListeners } from "node:events";
import rateLimit, { type RateLimitOptions } from "@fastify/rate-limit";
import fastifyStatic from "@fastify/static";
import { JOB_EXPIRY_MS } from "@kilosnap/core/api/jobs";
import { millisecondsInHour } from "date-fns/constants";
import Fastify, { type FastifyBaseLogger, type FastifyInstance, type FastifyPluginAsync } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import { accountRoutes } from "../account/account.routes";
import type { AccountService } from "../account/account.service";
import { signInRoutes, signOutRoutes } from "../auth/auth.routes";
import type { AuthService } from "../auth/auth.service";
import { limitPerUser, requireSession } from "../auth/require-session";
import { backupRoutes } from "../backup/backup.routes";
import type { BackupService } from "../backup/backup.service";
import type { HttpConfig } from "../config";
import { jobRoutes } from "../jobs/jobs.routes";
import type { JobService } from "../jobs/jobs.service";
import { ApiError, createNotFoundError } from "./api-error";
import { handleError } from "./error-handler";
import { EMPTY_REPLIES, registerOpenApi } from "./openapi";

export interface ApiServices {
  auth: AuthService;
  account: AccountService;
  jobs: JobService;
  backup: BackupService;
  bestCutsRoutes: FastifyPluginAsync<{ rateLimit: RateLimitOptions }>;
  /** Rejects when the API cannot serve. */
  checkHealth(): Promise<void>;
}

const SHUTDOWN_GRACE_MS = 5000;

/** Gives requests under way `SHUTDOWN_GRACE_MS` to finish. The returned signal aborts when closing starts. */
function configureShutdown(api: FastifyInstance): AbortSignal {
  const closing = new AbortController();
  setMaxListeners(0, closing.signal);
  api.addHook("preClose", async () => {
    closing.abort();
    setTimeout(() => api.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
  });
  api.addHook("onRequest", async () => {
    if (closing.signal.aborted) throw new ApiError("service_unavailable", "The server is shutting down.");
  });
  api.addHook("onResponse", async (request) => {
    if (closing.signal.aborted) request.socket.end();
  });
  return closing.signal;
}

export async function createApi(
  config: HttpConfig,
  logger: FastifyBaseLogger,
  services: ApiServices,
): Promise<FastifyInstance> {
  const { auth, account, jobs, backup, bestCutsRoutes } = services;
  const api = Fastify({
    loggerInstance: logger,
    trustProxy: config.TRUSTED_PROXIES,
    connectionTimeout: config.CONNECTION_IDLE_SECONDS * 1000,
    requestTimeout: JOB_EXPIRY_MS,
    frameworkErrors: handleError,
    return503OnClosing: false,
  });
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(handleError);
  api.setNotFoundHandler(() => {
    throw createNotFoundError("route");
  });
  // Some clients send `Content-Type: application/json` with every request, body or not.
  api.addHttpMethod("DELETE", { hasBody: false, overrideExisting: true });
  const closingSignal = configureShutdown(api);

  await registerOpenApi(api);
  await api.register(rateLimit, { global: false, timeWindow: millisecondsInHour });
  await api.register(fastifyStatic, { serve: false });

  api.get(
    "/health",
    { schema: { summary: "Check that the API can serve", security: [], response: EMPTY_REPLIES } },
    async (_request, reply) => {
      await services.checkHealth();
      return reply.code(204).send();
    },
  );
  await api.register(signInRoutes, { auth, requestsPerHour: config.SIGN_IN_REQUESTS_PER_HOUR });

  await api.register(async (signedIn) => {
    requireSession(signedIn, auth);
    await signedIn.register(signOutRoutes, { auth });
    await signedIn.register(accountRoutes, { account });
    await signedIn.register(backupRoutes, { backup });
    await signedIn.register(bestCutsRoutes, { rateLimit: limitPerUser(config.BEST_CUTS_PER_HOUR) });
    await signedIn.register(jobRoutes, {
      jobs,
      closingSignal,
      rateLimit: limitPerUser(config.JOBS_PER_HOUR),
    });
  });
  return api;
}
