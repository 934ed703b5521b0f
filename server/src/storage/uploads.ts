// Streams an upload to a temporary file, so that a partial upload never appears under its final name.
import { randomUUID } from "node:crypto";
import { readdir, rm, stat, writeFile } from "node:fs/promises";
import path from "node:path";
import { millisecondsInHour } from "date-fns/constants";
import type { Resources } from "../process/resources";
import { UPLOADS_KEY } from "./media-storage";

interface UploadOptions {
  directory: string;
  /** Whether the data must be on the disk, not only in the page cache, before `keepFile` runs. */
  flush: boolean;
}

/** Calls `keepFile` once all of `chunks` is written. The temporary file is removed unless `keepFile` moves it. */
export async function receiveUpload(
  chunks: AsyncIterable<Buffer>,
  { directory, flush }: UploadOptions,
  keepFile: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const temporaryPath = path.join(directory, `${randomUUID()}.partial`);
  try {
    await writeFile(temporaryPath, chunks, { flush });
    await keepFile(temporaryPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Removes the partial backup uploads that a killed API process left behind. */
export async function removeAbandonedUploads({ storage }: Resources): Promise<void> {
  for (const fileName of await readdir(storage.getPath(UPLOADS_KEY))) {
    const storageKey = `${UPLOADS_KEY}/${fileName}`;
    // An upload may complete between the listing and this call.
    const stats = await stat(storage.getPath(storageKey)).catch(() => undefined);
    if (stats && Date.now() - stats.mtimeMs > millisecondsInHour) await storage.remove(storageKey);
  }
}
