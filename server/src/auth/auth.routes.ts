// The sign-in and sign-out routes.
import { codeRequestSchema, sessionSchema, verifyRequestSchema } from "@kilosnap/core/api/auth";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { EMPTY_REPLIES, ERROR_REPLIES } from "../http/openapi";
import type { AuthService } from "./auth.service";
import { getBearerToken } from "./require-session";

const MAX_SIGN_IN_BODY_BYTES = 4096;

export const signInRoutes: FastifyPluginAsyncZod<{ auth: AuthService; requestsPerHour: number }> = async (
  api,
  { auth, requestsPerHour },
) => {
  const limits = { bodyLimit: MAX_SIGN_IN_BODY_BYTES, config: { rateLimit: { max: requestsPerHour } } };

  api.route({
    method: "POST",
    url: "/auth/code",
    ...limits,
    schema: {
      summary: "Mail a sign-in code",
      security: [],
      body: codeRequestSchema,
      response: EMPTY_REPLIES,
    },
    async handler({ body }, reply) {
      await auth.sendCode(body.email);
      return reply.code(204).send();
    },
  });

  api.route({
    method: "POST",
    url: "/auth/verify",
    ...limits,
    schema: {
      summary: "Exchange a sign-in code for a session token",
      security: [],
      body: verifyRequestSchema,
      response: { 200: sessionSchema, ...ERROR_REPLIES },
    },
    handler: ({ body }) => auth.verifyCode(body.email, body.code),
  });
};

export const signOutRoutes: FastifyPluginAsyncZod<{ auth: AuthService }> = async (api, { auth }) => {
  api.route({
    method: "DELETE",
    url: "/auth/token",
    schema: { summary: "Revoke the bearer token", response: EMPTY_REPLIES },
    async handler(request, reply) {
      await auth.revokeToken(getBearerToken(request));
      return reply.code(204).send();
    },
  });
};
