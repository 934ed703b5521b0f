// An `ffmpeg` for the server's PATH that hangs or crashes on demand, and otherwise runs the real program.
import { readFile, rename, writeFile } from "node:fs/promises";
import path from "node:path";
import { expect } from "vitest";
import { createTestDirectory } from "../../../server/test/support/directory";
import { waitUntil } from "./backend";

/** "hang-on-join" affects only the AAC encoder, which runs when the scenes are joined. */
type ShimMode = "run" | "hang" | "crash" | "hang-on-join";

const SHIM_SCRIPT = `#!/bin/sh
directory=\${0%/*}
read -r mode < "$directory/mode"
case "$mode $*" in
  *" -version"*) ;;
  "crash "*) kill -KILL $$ ;;
  "hang "* | "hang-on-join "*"-c:a aac"*) echo $$ >> "$directory/hung"; exec sleep 600 ;;
esac
PATH=\${PATH#*:}
exec ffmpeg "$@"
`;

function isProcessRunning(processId: number): boolean {
  try {
    return process.kill(processId, 0);
  } catch {
    return false;
  }
}

export function waitForExit(processIds: number[]): Promise<void> {
  return waitUntil(() => expect(processIds.filter(isProcessRunning)).toEqual([]));
}

/** Call at the top of a test file, and pass `settings` to the backend. */
export async function createFfmpegShim() {
  const directory = createTestDirectory();
  const modePath = path.join(directory, "mode");
  const hungListPath = path.join(directory, "hung");

  /** Applies to ffmpeg processes that start from now on. */
  async function setMode(mode: ShimMode): Promise<void> {
    await writeFile(`${modePath}.next`, `${mode}\n`);
    await rename(`${modePath}.next`, modePath);
  }

  await writeFile(path.join(directory, "ffmpeg"), SHIM_SCRIPT, { mode: 0o755 });
  await setMode("run");

  return {
    // With the default stall timeout, a hung process would end even if the code under test never stopped it.
    settings: { PATH: `${directory}:${process.env.PATH}`, FFMPEG_STALL_SECONDS: "3600" },
    setMode,
    /**
     * Runs `startJob` and resolves once one of its ffmpeg processes hangs, so that the test acts in
     * mid-render. Later processes run normally.
     */
    async startHungJob(startJob: () => Promise<string>, mode: ShimMode = "hang") {
      await writeFile(hungListPath, "");
      await setMode(mode);
      const jobId = await startJob();
      await waitUntil(async () => expect(await readFile(hungListPath, "utf8")).not.toBe(""));
      await setMode("run");
      const ffmpegProcessIds = (await readFile(hungListPath, "utf8")).trim().split("\n").map(Number);
      return { jobId, ffmpegProcessIds };
    },
  };
}

export type FfmpegShim = Awaited<ReturnType<typeof createFfmpegShim>>;
export type HungJob = Awaited<ReturnType<FfmpegShim["startHungJob"]>>;
