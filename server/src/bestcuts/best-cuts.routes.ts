// The best cuts route. Photos are held in memory for the request only and never reach the disk.
import multipart from "@fastify/multipart";
import type { RateLimitOptions } from "@fastify/rate-limit";
import { suggestionSchema } from "@kilosnap/core/api/best-cuts";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { ERROR_REPLIES } from "../http/openapi";
import { findBestCuts } from "./best-cuts.service";
import { readUploads } from "./read-uploads";

export const bestCutsRoutes: FastifyPluginAsyncZod<{ rateLimit: RateLimitOptions }> = async (
  api,
  { rateLimit },
) => {
  await api.register(multipart);
  api.route({
    method: "POST",
    url: "/bestcuts",
    config: { rateLimit },
    schema: {
      summary: "Pick the best photo of each group of near-identical shots",
      description:
        "multipart/form-data: the field `photos`, a JSON array of `{assetId, takenAt}`, " +
        "then one JPEG `file` part for each entry, in order.",
      response: { 200: z.array(suggestionSchema).describe("One per group, best first"), ...ERROR_REPLIES },
    },
    handler: (request) => findBestCuts(readUploads(request)),
  });
};
