// Reads the size and duration that an MP4 or QuickTime file states, without starting a process.
import { type FileHandle, open } from "node:fs/promises";
import type { Size } from "@kilosnap/core/math";
import { CustomSource, Input, Logging, LogLevel, MP4, QTFF } from "mediabunny";

export interface ClipHeader extends Size {
  durationMs: number;
}

// These bound the API's memory and CPU time on an untrusted file.
const MAX_READ_COUNT = 16;
const MAX_READ_BYTES = 2 ** 20;

// mediabunny would print each unusual or malformed box to the console, outside the JSON log.
Logging.level = LogLevel.Silent;

function createBoundedSource(file: FileHandle): CustomSource {
  let readCount = 0;
  return new CustomSource({
    getSize: async () => (await file.stat()).size,
    async read(start, end) {
      const byteCount = end - start;
      readCount++;
      if (readCount > MAX_READ_COUNT) throw new Error(`readCount ${readCount} exceeds ${MAX_READ_COUNT}`);
      if (byteCount > MAX_READ_BYTES) throw new Error(`byteCount ${byteCount} exceeds ${MAX_READ_BYTES}`);
      const { buffer } = await file.read(new Uint8Array(byteCount), 0, byteCount, start);
      return buffer;
    },
    // By default, the failure of a read that nothing awaits would end the process.
    handleUnhandledError: () => undefined,
  });
}

/** Undefined when the file has another format, is malformed, exceeds the read limits or states no duration. */
export async function readClipHeader(filePath: string): Promise<ClipHeader | undefined> {
  const file = await open(filePath);
  const input = new Input({ source: createBoundedSource(file), formats: [MP4, QTFF] });
  try {
    const [track] = await input.getVideoTracks();
    const durationS = await track?.getDurationFromMetadata();
    if (!track || !durationS) return undefined;
    return {
      width: await track.getCodedWidth(),
      height: await track.getCodedHeight(),
      durationMs: durationS * 1000,
    };
  } catch {
    return undefined;
  } finally {
    input.dispose();
    await file.close();
  }
}
