// Reads the multipart body of a best cuts request: the `photos` field, then one file per photo.
import type { Multipart } from "@fastify/multipart";
import { type BestCutsPhoto, bestCutsPhotosSchema } from "@kilosnap/core/api/best-cuts";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { ApiError } from "../http/api-error";
import type { UploadedPhoto } from "./analyse-photo";
import { UPLOAD_LIMITS } from "./limits";

function parsePhotoList(part: Multipart): BestCutsPhoto[] {
  if (part.type !== "field" || part.fieldname !== "photos") {
    throw new ApiError("invalid_request", "The first part must be the field `photos`.");
  }
  // A field sent as application/json arrives parsed.
  const result = bestCutsPhotosSchema.safeParse(
    typeof part.value === "string" ? JSON.parse(part.value) : part.value,
  );
  if (result.success) return result.data;
  throw new ApiError(
    "invalid_request",
    `photos: ${z.prettifyError({ issues: result.error.issues.slice(0, 1) })}`,
  );
}

function assertByteCount(subject: string, byteCount: number, maxBytes: number): void {
  if (byteCount > maxBytes) {
    throw new ApiError("file_too_large", `${subject} is larger than ${maxBytes / 1024 ** 2} MB.`);
  }
}

/** Unlike `part.toBuffer()`, refuses an oversized file without waiting for its end. */
async function readFilePart(file: AsyncIterable<Buffer>, assetId: string): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of file) {
    byteCount += chunk.length;
    assertByteCount(`Photo ${assetId}`, byteCount, UPLOAD_LIMITS.maxPhotoBytes);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function* readParts(parts: AsyncIterable<Multipart>): AsyncGenerator<UploadedPhoto> {
  const createCountError = () =>
    new ApiError("invalid_request", "Each entry of `photos` needs exactly one file.");
  let pendingPhotos: BestCutsPhoto[] | undefined;
  let totalBytes = 0;

  for await (const part of parts) {
    if (!pendingPhotos) {
      pendingPhotos = parsePhotoList(part);
      continue;
    }
    const photo = pendingPhotos.shift();
    if (!photo || part.type !== "file") throw createCountError();
    const jpeg = await readFilePart(part.file, photo.assetId);
    totalBytes += jpeg.length;
    assertByteCount("The request", totalBytes, UPLOAD_LIMITS.maxTotalBytes);
    yield { ...photo, jpeg };
  }
  if (pendingPhotos?.length !== 0) throw createCountError();
}

/** Throws `ApiError` for a malformed body or one past a limit. */
export async function* readUploads(request: FastifyRequest): AsyncGenerator<UploadedPhoto> {
  assertByteCount("The request", Number(request.headers["content-length"] ?? 0), UPLOAD_LIMITS.maxTotalBytes);
  try {
    yield* readParts(request.parts({ limits: { fileSize: UPLOAD_LIMITS.maxTotalBytes, fields: 1 } }));
  } catch (cause) {
    if (cause instanceof ApiError) throw cause;
    const message = "The body must be multipart/form-data: the JSON field `photos`, then the files.";
    throw new ApiError("invalid_request", message, { cause });
  }
}
