// Authenticates requests by their bearer token.
import type { RateLimitOptions } from "@fastify/rate-limit";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { createUnauthorizedError } from "../http/api-error";
import type { AuthService } from "./auth.service";

declare module "fastify" {
  interface FastifyRequest {
    /** Set on every route within the scope of `requireSession`. */
    userId: string;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  if (token === undefined) throw createUnauthorizedError();
  return token;
}

/** Refuses a request without a live session before its body is read. */
export function requireSession(instance: FastifyInstance, auth: AuthService): void {
  instance.decorateRequest("userId", "");
  instance.addHook("onRequest", async (request, reply) => {
    const userId = await auth.findUserId(getBearerToken(request));
    if (userId === undefined) throw createUnauthorizedError();
    request.userId = userId;
    reply.header("cache-control", "no-store");
  });
}

export function limitPerUser(requestsPerHour: number): RateLimitOptions {
  return { max: requestsPerHour, keyGenerator: (request) => request.userId };
}
