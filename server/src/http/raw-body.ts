// Reads a file sent as the raw request body, in bounded memory.
import type { FastifyInstance, FastifyRequest } from "fastify";
import { ApiError } from "./api-error";

export interface RawBody {
  /** Content-Length, or 0 for a chunked body. */
  declaredBytes: number;
  chunks: AsyncIterable<Buffer>;
}

/** Leaves request bodies of any content type unread within the scope of `instance`. */
export function acceptRawBodies(instance: FastifyInstance): void {
  instance.removeAllContentTypeParsers();
  instance.addContentTypeParser("*", (_request, _payload, done) => done(null));
}

/** Throws `createError()` at once if the declared size exceeds `maxBytes`, or later when the chunks do. */
export function limitBodySize(body: RawBody, maxBytes: number, createError: () => Error): RawBody {
  if (body.declaredBytes > maxBytes) throw createError();
  async function* readChunks() {
    let receivedBytes = 0;
    for await (const chunk of body.chunks) {
      receivedBytes += chunk.length;
      if (receivedBytes > maxBytes) throw createError();
      yield chunk;
    }
  }
  return { ...body, chunks: readChunks() };
}

export function getRawBody(request: FastifyRequest, maxBytes: number): RawBody {
  const body = {
    declaredBytes: Number(request.headers["content-length"] ?? 0),
    // The socket must outlive a failed read, so that the error can still be sent.
    chunks: request.raw.iterator({ destroyOnReturn: false }),
  };
  const message = `The file is larger than ${maxBytes / 1024 ** 2} MB.`;
  return limitBodySize(body, maxBytes, () => new ApiError("file_too_large", message));
}

/** Reads what is left of `body`, since HTTP clients treat a success sent in mid-upload as a failure. */
export async function discardBody({ chunks }: RawBody): Promise<void> {
  const iterator = chunks[Symbol.asyncIterator]();
  while (!(await iterator.next()).done);
}
