// Serves the web app, the API, the mailbox and the samples on one origin, so the server needs no CORS.
import fastifyProxy from "@fastify/http-proxy";
import fastifyStatic from "@fastify/static";
import Fastify from "fastify";
import type { Mailbox } from "../mailbox/mailbox";
import { ocrRoutes } from "../ocr/ocr.routes";
import { ensureSample, SAMPLES_DIRECTORY } from "../samples/generate";

export type WebAppSource = { bundlerUrl: string; hasHotReload: boolean } | { buildDirectory: string };

export interface GatewayOptions {
  /** 0 selects a free port. */
  port: number;
  webApp: WebAppSource;
  /** Without one, API calls fail as if the backend were down. */
  backendUrl?: string;
  mailbox?: Pick<Mailbox, "listMessages">;
}

// Held job requests and cold bundles outlast the proxy's default timeouts.
const UPSTREAM_OPTIONS = { undici: { headersTimeout: 0, bodyTimeout: 0 }, destroyAgent: true };

export async function startGateway({ port, webApp, backendUrl, mailbox }: GatewayOptions) {
  const server = Fastify({ forceCloseConnections: true });

  await server.register(fastifyStatic, { root: SAMPLES_DIRECTORY, serve: false });
  server.get<{ Params: { fileName: string } }>("/dev/samples/:fileName", async (request, reply) => {
    await ensureSample(request.params.fileName);
    return reply.sendFile(request.params.fileName);
  });
  server.get("/dev/mailbox", () => mailbox?.listMessages() ?? []);
  await server.register(ocrRoutes);

  if (backendUrl === undefined) {
    server.all("/api/*", (_request, reply) => reply.code(503).send());
  } else {
    await server.register(fastifyProxy, { prefix: "/api", upstream: backendUrl, ...UPSTREAM_OPTIONS });
  }

  if ("buildDirectory" in webApp) {
    await server.register(fastifyStatic, { root: webApp.buildDirectory, decorateReply: false });
  } else {
    const websocketOptions = webApp.hasHotReload ? { websocket: true as const } : {};
    await server.register(fastifyProxy, {
      upstream: webApp.bundlerUrl,
      ...websocketOptions,
      ...UPSTREAM_OPTIONS,
    });
  }

  const url = await server.listen({ host: "127.0.0.1", port });
  return { url, stop: () => server.close() };
}
