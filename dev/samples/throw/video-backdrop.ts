// Supplies the frames of a real video as the moving backdrop of a generated clip.
import { createRandom } from "@kilosnap/core/random";
import { readFrames } from "@kilosnap/server/render/frames";
import { probeMedia } from "@kilosnap/server/render/probe";
import { type Canvas, createCanvas, ImageData } from "@napi-rs/canvas";
import { FRAMES_PER_SECOND, type Scenario } from "./scenario";

/** Yields one reused canvas, from a seeded start time and crop. Ends early when the video is short. */
export async function* readVideoBackdrops(
  scenario: Scenario,
  videoPath: string,
): AsyncGenerator<Canvas, undefined> {
  const random = createRandom(scenario.seed + 104_729);
  const source = await probeMedia(videoPath);
  const { size } = scenario;
  const scale = Math.min(source.width / size.width, source.height / size.height);
  const width = Math.floor(size.width * scale);
  const height = Math.floor(size.height * scale);
  const startMs = random() * Math.max(0, source.durationMs - scenario.durationS * 1250);
  const crop = { x: random() * (source.width - width), y: (source.height - height) / 2, width, height };
  const canvas = createCanvas(size.width, size.height);
  const options = { size, crop, startMs, framesPerSecond: FRAMES_PER_SECOND, pixelFormat: "rgba" } as const;
  for await (const frame of readFrames(source, options)) {
    const pixels = new Uint8ClampedArray(frame.data.buffer);
    canvas.getContext("2d").putImageData(new ImageData(pixels, size.width, size.height), 0, 0);
    yield canvas;
  }
}
