// The account deletion route.
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { EMPTY_REPLIES } from "../http/openapi";
import type { AccountService } from "./account.service";

export const accountRoutes: FastifyPluginAsyncZod<{ account: AccountService }> = async (api, { account }) => {
  api.route({
    method: "DELETE",
    url: "/account",
    schema: { summary: "Delete the account with all its jobs, backups and tokens", response: EMPTY_REPLIES },
    async handler({ userId }, reply) {
      await account.deleteAccount(userId);
      return reply.code(204).send();
    },
  });
};
