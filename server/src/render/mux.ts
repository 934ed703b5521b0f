// Joins rendered scenes into one MP4 by copying their packets, without starting a process.
import { type FileHandle, open } from "node:fs/promises";
import path from "node:path";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import {
  EncodedAudioPacketSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  FilePathSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  type StreamTargetChunk,
} from "mediabunny";
import { JobError } from "../jobs/job-error";
import { countAacPackets, spliceAacPackets } from "./aac";
import type { RenderedScenes } from "./render-scenes";

/** Yields the packets of all segments in decoding order, with timestamps on the reel's timeline. */
async function* readVideoPackets(segmentPaths: readonly string[]) {
  let frameCount = 0;
  for (const segmentPath of segmentPaths) {
    const offsetS = frameCount / REEL_FORMAT.framesPerSecond;
    const input = new Input({ source: new FilePathSource(segmentPath), formats: [MP4] });
    try {
      const track = await input.getPrimaryVideoTrack();
      const decoderConfig = await track?.getDecoderConfig();
      if (!track || !decoderConfig) throw new Error(`${segmentPath} has no video track`);
      for await (const packet of new EncodedPacketSink(track).packets()) {
        const timing = { timestamp: offsetS + packet.timestamp, duration: 1 / REEL_FORMAT.framesPerSecond };
        frameCount++;
        yield { packet: packet.clone(timing), decoderConfig };
      }
    } finally {
      input.dispose();
    }
  }
}

/** mediabunny's own file target ignores short writes, which is how a full disk first shows. */
function createFileTarget(file: FileHandle): StreamTarget {
  const writable = new WritableStream<StreamTargetChunk>({
    async write({ data, position }) {
      const { bytesWritten } = await file.write(data, 0, data.length, position);
      if (bytesWritten < data.length)
        throw new JobError("storage_full", `wrote ${bytesWritten} of ${data.length} bytes`);
    },
  });
  return new StreamTarget(writable, { chunked: true, chunkSize: 2 ** 20 });
}

/** Writes the index first, and no edit list or metadata. */
export async function muxReel(
  clips: readonly RenderedScenes[],
  { workDirectory, outputPath, signal }: { workDirectory: string; outputPath: string; signal: AbortSignal },
): Promise<void> {
  const resolveFile = (fileName: string) => path.join(workDirectory, fileName);
  const audioPackets = spliceAacPackets(
    clips.map(({ audioFile, frameCount }) => ({ audioPath: resolveFile(audioFile), frameCount })),
  );
  const videoPaths = clips.flatMap((clip) => clip.videoFiles.map(resolveFile));

  const file = await open(outputPath, "w");
  try {
    const output = new Output({
      format: new Mp4OutputFormat({ fastStart: "reserve" }),
      target: createFileTarget(file),
    });
    const videoSource = new EncodedVideoPacketSource("avc");
    const audioSource = new EncodedAudioPacketSource("aac");
    const frameCount = clips.reduce((sum, clip) => sum + clip.frameCount, 0);
    output.addVideoTrack(videoSource, {
      frameRate: REEL_FORMAT.framesPerSecond,
      maximumPacketCount: frameCount,
    });
    output.addAudioTrack(audioSource, { maximumPacketCount: countAacPackets(frameCount) });
    await output.start();

    let nextAudio = await audioPackets.next();
    const addAudioUntil = async (timeS: number) => {
      while (!nextAudio.done && nextAudio.value.packet.timestamp <= timeS) {
        await audioSource.add(nextAudio.value.packet, { decoderConfig: nextAudio.value.decoderConfig });
        nextAudio = await audioPackets.next();
      }
    };
    for await (const { packet, decoderConfig } of readVideoPackets(videoPaths)) {
      signal.throwIfAborted();
      await videoSource.add(packet, { decoderConfig });
      await addAudioUntil(packet.timestamp);
    }
    await addAudioUntil(Infinity);
    await output.finalize();
  } finally {
    await file.close();
  }
}
