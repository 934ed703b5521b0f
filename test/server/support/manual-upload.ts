// An upload whose body the test writes by hand, to stop half-way or to exceed a limit.
import { once } from "node:events";
import { request as createRequest, type IncomingMessage } from "node:http";
import { json } from "node:stream/consumers";
import { errorReplySchema } from "@kilosnap/core/api/errors";
import { ApiClientError, type ApiClient } from "../../../dev/backend/api-client";

const ZERO_BLOCK = Buffer.alloc(1024 * 1024);

/** Without `declaredBytes`, the body is chunked. */
export function startManualUpload(client: ApiClient, route: string, declaredBytes?: number) {
  const request = createRequest(new URL(route, client.baseUrl), {
    method: "PUT",
    headers: { authorization: `Bearer ${client.session.token}` },
  });
  if (declaredBytes !== undefined) request.setHeader("content-length", declaredBytes);
  const closed = new Promise((resolve) => request.once("close", resolve));
  // Resolves with a socket error, since a test that cuts the connection never asks for the reply.
  const response = new Promise<IncomingMessage | Error>((resolve) => {
    request.once("response", resolve).on("error", resolve);
  });
  request.flushHeaders();

  return {
    closed,
    async writeZeros(byteCount: number): Promise<void> {
      for (let remainingBytes = byteCount; remainingBytes > 0; remainingBytes -= ZERO_BLOCK.length) {
        if (!request.write(ZERO_BLOCK.subarray(0, remainingBytes))) await once(request, "drain");
      }
    },
    endBody: (lastChunk?: Buffer) => request.end(lastChunk),
    cutConnection: () => request.destroy(),
    /** Rejects with `ApiClientError` on a refusal, and closes the connection. */
    async waitForReply(): Promise<void> {
      const reply = await response;
      if (reply instanceof Error) throw reply;
      const refusal = reply.statusCode === 204 ? undefined : errorReplySchema.parse(await json(reply));
      request.destroy();
      if (refusal) throw new ApiClientError(reply.statusCode ?? 0, refusal.code, refusal.message);
    },
  };
}

export function getClipRoute(jobId: string, assetId = "clip"): string {
  return `/jobs/${jobId}/media?assetId=${assetId}`;
}
