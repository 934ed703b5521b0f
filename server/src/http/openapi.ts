// The OpenAPI document, generated from the routes' zod schemas, and the reply schemas that routes share.
import swagger from "@fastify/swagger";
import { errorReplySchema } from "@kilosnap/core/api/errors";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { z } from "zod";

const binarySchema = z.unknown().meta({ type: "string", format: "binary" });

export const ERROR_REPLIES = {
  default: { description: "Error", content: { "application/json": { schema: errorReplySchema } } },
};
export const EMPTY_REPLIES = { 204: z.undefined().describe("Success"), ...ERROR_REPLIES };
export const FILE_REPLIES = { 200: binarySchema.describe("The file"), ...ERROR_REPLIES };
export const FILE_UPLOAD = {
  consumes: ["application/octet-stream"],
  body: binarySchema,
  response: EMPTY_REPLIES,
};

export async function registerOpenApi(api: FastifyInstance): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Kilosnap API", version: "1.0.0" },
      components: { securitySchemes: { bearerToken: { type: "http", scheme: "bearer" } } },
      security: [{ bearerToken: [] }],
    },
    transform: jsonSchemaTransform,
  });
  api.get("/openapi.json", { schema: { hide: true } }, () => api.swagger());
}
