// The only module that starts ffmpeg and ffprobe: input whitelists, cancellation, stall timeout, errors.
import { spawn } from "node:child_process";
import { once } from "node:events";
import type { Duplex } from "node:stream";
import { buffer } from "node:stream/consumers";
import { JobError } from "../jobs/job-error";

/** Bytes that ffmpeg reads from `getPipeUrl(index)`. */
export type PipeInput = Iterable<Uint8Array> | AsyncIterable<Uint8Array>;

export interface FfmpegOptions {
  signal?: AbortSignal;
  pipeInputs?: readonly PipeInput[];
  /** For a process that is started ahead of its input: the stall timeout begins when this settles. */
  inputReady?: Promise<unknown>;
}

type Program = "ffmpeg" | "ffprobe";

const STDOUT_FD = 1;
const STDERR_FD = 2;
const CONTROL_FD = 3;
const FIRST_INPUT_FD = 4;
const MAX_STDERR_LENGTH = 4000;

// Kills the program when descriptor 3 closes. The kernel also closes it when this process gets
// SIGKILL, which no exit handler could cover.
const SUPERVISOR_SCRIPT = `
"$@" & program=$!
(read -r _ <&${CONTROL_FD}; kill -KILL $program) & watcher=$!
wait $program; status=$?
kill -KILL $watcher 2>/dev/null; wait
exit $status`;

let stallTimeoutMs = 60_000;

/** Sets how long ffmpeg may produce no output before it is killed. Call once at start-up. */
export function setFfmpegStallTimeout(timeoutMs: number): void {
  stallTimeoutMs = timeoutMs;
}

/** Arguments that open an untrusted file. Without the whitelists, a playlist named `.mp4` is followed. */
export function buildInputArguments(filePath: string): string[] {
  return ["-protocol_whitelist", "file", "-format_whitelist", "mov,matroska", "-i", `file:${filePath}`];
}

export function getPipeUrl(pipeInputIndex: number): string {
  return `pipe:${FIRST_INPUT_FD + pipeInputIndex}`;
}

/** Stops without an error when the program closes the pipe, as it does once it has enough frames. */
async function writePipeInput(input: PipeInput, pipe: Duplex): Promise<void> {
  for await (const chunk of input) {
    const writeError = await new Promise((resolve) => pipe.write(chunk, resolve));
    if (writeError) return;
  }
  pipe.end();
}

function createExitError(program: Program, exitCode: number | null, stderr: string): Error {
  const message = `${program} exited with status ${exitCode}: ${stderr.trim()}`;
  // ffprobe only reads its input, so its ordinary failure status always means a bad file.
  const isInputInvalid = program === "ffprobe" ? exitCode === 1 : stderr.includes("Invalid data found");
  return isInputInvalid ? new JobError("clip_unreadable", message) : new Error(message);
}

/** Yields the program's standard output. Ending the iteration early kills the program. */
async function* streamProgram(
  program: Program,
  programArguments: readonly string[],
  { signal, pipeInputs = [], inputReady }: FfmpegOptions,
  readOutput: (stdout: Duplex) => AsyncIterable<Buffer> = (stdout) => stdout,
): AsyncGenerator<Buffer> {
  signal?.throwIfAborted();
  const child = spawn(
    "/bin/sh",
    ["-c", SUPERVISOR_SCRIPT, "sh", program, "-v", "error", ...programArguments],
    {
      stdio: ["ignore", "pipe", "pipe", "pipe", ...pipeInputs.map(() => "pipe" as const)],
    },
  );
  await once(child, "spawn");
  const closed = new Promise<number | null>((resolve) => child.once("close", resolve));
  const getPipe = (descriptor: number) => child.stdio[descriptor] as Duplex;
  // EPIPE and ECONNRESET only mean that the program ended; its exit status says why.
  for (const pipe of child.stdio) pipe?.on("error", () => undefined);

  let failure: { reason: unknown } | undefined;
  const killProgram = (reason: unknown) => {
    failure ??= { reason };
    getPipe(CONTROL_FD).destroy();
  };
  const handleAbort = () => killProgram(signal?.reason);
  const startStallTimer = () =>
    setTimeout(() => killProgram(new Error(`${program} stalled for ${stallTimeoutMs} ms`)), stallTimeoutMs);

  let stderr = "";
  getPipe(STDERR_FD).on("data", (chunk: Buffer) => {
    stderr = (stderr + chunk.toString()).slice(-MAX_STDERR_LENGTH);
  });
  signal?.addEventListener("abort", handleAbort);
  if (signal?.aborted) handleAbort();
  const writes = pipeInputs.map((input, index) =>
    writePipeInput(input, getPipe(FIRST_INPUT_FD + index)).catch(killProgram),
  );

  let stallTimer: ReturnType<typeof startStallTimer> | undefined;
  try {
    await inputReady;
    stallTimer = startStallTimer();
    for await (const chunk of readOutput(getPipe(STDOUT_FD))) {
      // A slow consumer is not a stall.
      clearTimeout(stallTimer);
      yield chunk;
      stallTimer = startStallTimer();
    }
    const exitCode = await closed;
    if (failure) throw failure.reason;
    // Checked before the status: ffmpeg 5 exits with 0 when only closing the output file fails.
    if (stderr.includes("No space left on device")) throw new JobError("storage_full", stderr.trim());
    if (exitCode !== 0) throw createExitError(program, exitCode, stderr);
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener("abort", handleAbort);
    getPipe(CONTROL_FD).destroy();
    await Promise.all([closed, ...writes]);
  }
}

/** Yields what ffmpeg writes to `pipe:1`, with backpressure. */
export function streamFfmpeg(
  ffmpegArguments: readonly string[],
  options: FfmpegOptions = {},
): AsyncGenerator<Buffer> {
  return streamProgram("ffmpeg", ["-nostdin", "-y", ...ffmpegArguments], options);
}

export function streamFfprobe(
  probeArguments: readonly string[],
  signal?: AbortSignal,
): AsyncGenerator<Buffer> {
  return streamProgram("ffprobe", probeArguments, { signal });
}

/** Yields the lines of `-progress` reports that show an advance; ffmpeg 7 keeps reporting while stalled. */
async function* readProgressLines(stdout: Duplex): AsyncGenerator<Buffer> {
  const seenLines = new Set<string>();
  let partialLine = "";
  for await (const chunk of stdout) {
    const lines = `${partialLine}${chunk}`.split("\n");
    partialLine = lines.pop() ?? "";
    for (const line of lines) {
      if (!/^(frame|out_time_us)=/.test(line) || seenLines.has(line)) continue;
      seenLines.add(line);
      yield Buffer.from(line);
    }
  }
}

/** Runs a command that writes files, and resolves to the number of video frames written. */
export async function runFfmpeg(
  ffmpegArguments: readonly string[],
  options: FfmpegOptions & { onProgress?(frameCount: number): void } = {},
): Promise<number> {
  const allArguments = ["-nostdin", "-y", "-progress", "pipe:1", ...ffmpegArguments];
  let frameCount = 0;
  for await (const line of streamProgram("ffmpeg", allArguments, options, readProgressLines)) {
    const [key, value] = line.toString().split("=");
    if (key !== "frame") continue;
    frameCount = Number(value);
    options.onProgress?.(frameCount);
  }
  return frameCount;
}

const REQUIRED_BUILD_FLAGS = ["--enable-libx264", "--enable-libzimg"];

/** Rejects with a one-line message unless ffmpeg and ffprobe are on PATH with the libraries in use. */
export async function assertFfmpegAvailable(): Promise<void> {
  const checks = (["ffmpeg", "ffprobe"] as const).map(async (program) => {
    const version = await buffer(streamProgram(program, ["-version"], {})).catch((cause: unknown) => {
      throw new Error("ffmpeg and ffprobe must be on PATH: install ffmpeg 5.1 or later.", { cause });
    });
    const missingFlag = REQUIRED_BUILD_FLAGS.find((flag) => !version.includes(flag));
    if (missingFlag) throw new Error(`${program} must be built with ${missingFlag}.`);
  });
  await Promise.all(checks);
}
