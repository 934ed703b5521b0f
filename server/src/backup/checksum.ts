// Verifies an upload's SHA-256 checksum while it streams.
import { createHash } from "node:crypto";
import { ApiError } from "../http/api-error";
import type { RawBody } from "../http/raw-body";

/** Returns a body that throws `checksum_mismatch` after its last chunk unless it hashes to `expectedSha256`. */
export function verifyChecksum(body: RawBody, expectedSha256: string): RawBody {
  async function* readChunks() {
    const hash = createHash("sha256");
    for await (const chunk of body.chunks) {
      hash.update(chunk);
      yield chunk;
    }
    if (hash.digest("hex") !== expectedSha256) {
      throw new ApiError("checksum_mismatch", "The file's SHA-256 checksum differs from the one in the URL.");
    }
  }
  return { ...body, chunks: readChunks() };
}
