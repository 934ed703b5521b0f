// Generates the video that the in-memory backend returns for every job.
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import { runFfmpeg } from "@kilosnap/server/render/ffmpeg";

export const SAMPLE_REEL_DURATION_MS = 3000;

export async function generateSampleReel(outputPath: string): Promise<void> {
  const { width, height, framesPerSecond } = REEL_FORMAT;
  const picture = `gradients=size=108x192:rate=${framesPerSecond}:c0=0xD4FF3A:c1=0x111318:speed=0.05:seed=1`;
  await runFfmpeg([
    ...["-f", "lavfi", "-i", `${picture},format=yuv420p,scale=${width}:${height}`],
    ...["-f", "lavfi", "-i", "anullsrc=sample_rate=48000"],
    ...["-t", `${SAMPLE_REEL_DURATION_MS}ms`, "-c:v", "libx264", "-preset", "ultrafast", "-c:a", "aac"],
    ...["-movflags", "+faststart", outputPath],
  ]);
}
