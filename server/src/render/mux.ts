// Joins rendered scenes into one MP4: video packets are copied, and the sound is encoded once.
import { type FileHandle, open, readFile } from "node:fs/promises";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import {
  ADTS,
  BufferSource,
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
import { PCM_ARGUMENTS } from "./audio";
import { getPipeUrl, streamFfmpeg } from "./ffmpeg";
import type { RenderedScenes } from "./render-scenes";

const AAC_PRIMING_SAMPLE_COUNT = 1024;

async function* readFiles(filePaths: readonly string[]): AsyncGenerator<Buffer> {
  for (const filePath of filePaths) yield await readFile(filePath);
}

/** Encodes all the sound as one stream; joined AAC streams drift by their padding at every cut. */
async function encodeAudio(pcmPaths: readonly string[], signal: AbortSignal) {
  const ffmpegArguments = [
    ...[...PCM_ARGUMENTS, "-i", getPipeUrl(0)],
    // Instagram refuses edit lists, so the encoder's priming replaces the first samples to keep sync.
    ...["-af", `atrim=start_sample=${AAC_PRIMING_SAMPLE_COUNT},asetpts=N,afade=d=0.01`],
    ...["-c:a", "aac", "-aac_coder", "fast", "-b:a", "128k", "-f", "adts", "-flush_packets", "0", "pipe:1"],
  ];
  const adts = await buffer(streamFfmpeg(ffmpegArguments, { signal, pipeInputs: [readFiles(pcmPaths)] }));
  const track = await new Input({ source: new BufferSource(adts), formats: [ADTS] }).getPrimaryAudioTrack();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !decoderConfig) throw new Error("the AAC encoder wrote no audio track");
  const packets = [];
  for await (const packet of new EncodedPacketSink(track).packets()) packets.push(packet);
  return { packets, decoderConfig };
}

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
  const audio = await encodeAudio(
    clips.map((clip) => resolveFile(clip.audioFile)),
    signal,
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
    output.addAudioTrack(audioSource, { maximumPacketCount: audio.packets.length });
    await output.start();

    const addAudioUntil = async (timeS: number) => {
      while (audio.packets[0] && audio.packets[0].timestamp <= timeS) {
        await audioSource.add(audio.packets[0], { decoderConfig: audio.decoderConfig });
        audio.packets.shift();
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
