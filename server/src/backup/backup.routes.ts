// The project backup routes.
import {
  backupReplySchema,
  backupRequestSchema,
  MAX_BACKUP_FILE_BYTES,
  remoteIdSchema,
  remoteProjectSchema,
  sha256Schema,
} from "@kilosnap/core/api/backup";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { EMPTY_REPLIES, ERROR_REPLIES, FILE_REPLIES, FILE_UPLOAD } from "../http/openapi";
import { acceptRawBodies, discardBody, getRawBody } from "../http/raw-body";
import type { BackupService } from "./backup.service";
import { verifyChecksum } from "./checksum";

type BackupPlugin = FastifyPluginAsyncZod<{ backup: BackupService }>;

const projectParams = z.object({ remoteId: remoteIdSchema });
const mediaParams = projectParams.extend({ sha256: sha256Schema });

const mediaRoutes: BackupPlugin = async (api, { backup }) => {
  acceptRawBodies(api);

  api.route({
    method: "PUT",
    url: "/projects/:remoteId/media/:sha256",
    schema: {
      summary: "Upload a file that a version of the project lists",
      params: mediaParams,
      ...FILE_UPLOAD,
    },
    async handler(request, reply) {
      const body = verifyChecksum(getRawBody(request, MAX_BACKUP_FILE_BYTES), request.params.sha256);
      await backup.receiveMedia(request.userId, request.params, body);
      await discardBody(body);
      return reply.code(204).send();
    },
  });

  api.route({
    method: "GET",
    url: "/projects/:remoteId/media/:sha256",
    schema: {
      summary: "Download one of the project's files",
      params: mediaParams,
      produces: ["application/octet-stream"],
      response: FILE_REPLIES,
    },
    async handler({ userId, params }, reply) {
      const { stream, sizeBytes } = await backup.openMedia(userId, params);
      return reply.type("application/octet-stream").header("content-length", sizeBytes).send(stream);
    },
  });
};

export const backupRoutes: BackupPlugin = async (api, { backup }) => {
  await api.register(mediaRoutes, { backup });

  api.route({
    method: "PUT",
    url: "/projects/:remoteId",
    schema: {
      summary: "Store a version of a project; it counts once the files in `missing` have arrived",
      params: projectParams,
      body: backupRequestSchema,
      response: { 200: backupReplySchema, ...ERROR_REPLIES },
    },
    async handler({ userId, params, body }) {
      const missing = await backup.putProject(userId, params.remoteId, body);
      return { missing: [...new Set(missing)] };
    },
  });

  api.route({
    method: "GET",
    url: "/projects",
    schema: {
      summary: "List each project's newest complete version",
      response: { 200: z.array(remoteProjectSchema), ...ERROR_REPLIES },
    },
    handler: ({ userId }) => backup.listProjects(userId),
  });

  api.route({
    method: "DELETE",
    url: "/projects/:remoteId",
    schema: { summary: "Delete one project's backup", params: projectParams, response: EMPTY_REPLIES },
    async handler({ userId, params }, reply) {
      await backup.deleteProject(userId, params.remoteId);
      return reply.code(204).send();
    },
  });

  api.route({
    method: "DELETE",
    url: "/projects",
    schema: { summary: "Delete every backup of the account", response: EMPTY_REPLIES },
    async handler({ userId }, reply) {
      await backup.deleteAllProjects(userId);
      return reply.code(204).send();
    },
  });
};
