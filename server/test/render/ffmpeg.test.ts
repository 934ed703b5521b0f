// The life of an ffmpeg process: cancellation, stalls, a killed parent and a full disk.
import { existsSync } from "node:fs";
import path from "node:path";
import {
  assertFfmpegAvailable,
  runFfmpeg,
  setFfmpegStallTimeout,
  streamFfmpeg,
} from "@kilosnap/server/render/ffmpeg";
import { execa } from "execa";
import { afterEach, expect, test, vi } from "vitest";
import { createTestDirectory } from "../support/directory";

const ENDLESS_INPUT = ["-f", "lavfi", "-i", "testsrc=size=64x64"];
const POLL_OPTIONS = { timeout: 60_000, interval: 200 };

const directory = createTestDirectory();

afterEach(() => {
  setFfmpegStallTimeout(60_000);
  vi.unstubAllEnvs();
});

/** ffmpeg blocks for ever when it opens a FIFO that has no writer. */
async function createHangingCommand(name: string) {
  const fifoPath = path.join(directory, name);
  await execa("mkfifo", [fifoPath]);
  return { fifoPath, ffmpegArguments: ["-i", fifoPath, "-f", "null", "-"] };
}

async function isFfmpegRunning(argument: string): Promise<boolean> {
  const { stdout } = await execa("ps", ["-A", "-ww", "-o", "args="], { lines: true });
  return stdout.some((command) => command.startsWith("ffmpeg") && command.includes(argument));
}

test("aborting kills ffmpeg and rejects with the signal's reason", async () => {
  const { fifoPath, ffmpegArguments } = await createHangingCommand("aborted");
  const controller = new AbortController();
  const result = runFfmpeg(ffmpegArguments, { signal: controller.signal });
  await expect.poll(() => isFfmpegRunning(fifoPath), POLL_OPTIONS).toBe(true);

  controller.abort(new Error("job cancelled"));

  await expect(result).rejects.toThrow("job cancelled");
  expect(await isFfmpegRunning(fifoPath)).toBe(false);
});

test("a stalled ffmpeg is killed", async () => {
  const { fifoPath, ffmpegArguments } = await createHangingCommand("stalled");
  setFfmpegStallTimeout(300);
  await expect(runFfmpeg(ffmpegArguments)).rejects.toThrow("ffmpeg stalled for 300 ms");
  expect(await isFfmpegRunning(fifoPath)).toBe(false);
});

test("ffmpeg does not outlive a parent that gets SIGKILL", async () => {
  const { fifoPath, ffmpegArguments } = await createHangingCommand("orphaned");
  const script = `import("@kilosnap/server/render/ffmpeg").then((module) => module.runFfmpeg(${JSON.stringify(ffmpegArguments)}))`;
  const parent = execa(process.execPath, ["--import", "tsx", "--eval", script], { reject: false });
  await expect.poll(() => isFfmpegRunning(fifoPath), POLL_OPTIONS).toBe(true);

  parent.kill("SIGKILL");

  await expect.poll(() => isFfmpegRunning(fifoPath), POLL_OPTIONS).toBe(false);
});

test("leaving an output stream early kills ffmpeg", async () => {
  const marker = `title=${directory}`;
  const output = streamFfmpeg([...ENDLESS_INPUT, "-metadata", marker, "-f", "rawvideo", "pipe:1"]);
  await output.next();
  await output.return(undefined);
  expect(await isFfmpegRunning(marker)).toBe(false);
});

test.skipIf(!existsSync("/dev/full"))("a full disk is storage_full", async () => {
  const result = runFfmpeg([...ENDLESS_INPUT, "-frames:v", "1", "-f", "rawvideo", "/dev/full"]);
  await expect(result).rejects.toMatchObject({ code: "storage_full" });
});

test("a missing ffmpeg is named in one line", async () => {
  vi.stubEnv("PATH", directory);
  await expect(assertFfmpegAvailable()).rejects.toThrow(/^ffmpeg and ffprobe must be on PATH.*$/);
});
