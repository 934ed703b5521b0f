// Encodes each clip's sound as it is rendered, and splices the packets so that joining needs no encoder.
import { readFile } from "node:fs/promises";
import { ADTS, BufferSource, EncodedPacketSink, Input } from "mediabunny";
import { PCM_ARGUMENTS, SAMPLE_RATE, SAMPLES_PER_FRAME } from "./audio";
import { getPipeUrl, runFfmpeg } from "./ffmpeg";

const AAC_ARGUMENTS = ["-c:a", "aac", "-aac_coder", "fast", "-b:a", "128k", "-f", "adts"];
const SAMPLES_PER_PACKET = 1024;
const PRIMING_PACKET_COUNT = 1;

/** Starts ffmpeg while `samples` is pending: loading its libraries takes longer than encoding a scene's sound. */
export async function encodeAac(
  samples: Promise<Float32Array>,
  outputPath: string,
  signal: AbortSignal,
): Promise<void> {
  async function* readSamples() {
    const { buffer, byteOffset, byteLength } = await samples;
    yield new Uint8Array(buffer, byteOffset, byteLength);
  }
  const outputArguments = [...AAC_ARGUMENTS, `file:${outputPath}`];
  await runFfmpeg([...PCM_ARGUMENTS, "-i", getPipeUrl(0), ...outputArguments], {
    signal,
    pipeInputs: [readSamples()],
    inputReady: samples,
  });
}

/** The nearest whole number of AAC packets to `frameCount` video frames. */
export function countAacPackets(frameCount: number): number {
  return Math.round((frameCount * SAMPLES_PER_FRAME) / SAMPLES_PER_PACKET);
}

/**
 * Yields the reel's packets. Each clip starts on the packet boundary nearest to its first frame, so its sound
 * is within 11 ms of its picture however many clips precede it. Whole streams would drift by their padding.
 */
export async function* spliceAacPackets(clips: readonly { audioPath: string; frameCount: number }[]) {
  const duration = SAMPLES_PER_PACKET / SAMPLE_RATE;
  let elapsedFrameCount = 0;
  for (const { audioPath, frameCount } of clips) {
    const input = new Input({ source: new BufferSource(await readFile(audioPath)), formats: [ADTS] });
    const track = await input.getPrimaryAudioTrack();
    const decoderConfig = await track?.getDecoderConfig();
    if (!track || !decoderConfig) throw new Error(`${audioPath} has no audio track`);

    const startIndex = countAacPackets(elapsedFrameCount);
    elapsedFrameCount += frameCount;
    let index = startIndex - PRIMING_PACKET_COUNT;
    for await (const packet of new EncodedPacketSink(track).packets()) {
      if (index === countAacPackets(elapsedFrameCount)) break;
      if (index >= startIndex)
        yield { packet: packet.clone({ timestamp: index * duration, duration }), decoderConfig };
      index++;
    }
  }
}
