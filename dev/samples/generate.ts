// Generates each sample file on first use and caches it.
import { existsSync } from "node:fs";
import { mkdir, rename, writeFile } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { writeAthleteClip } from "./athlete-clip";
import { LANDSCAPE_NAMES, SCREENSHOT_LINES, SCREENSHOT_SIZE } from "./catalogue";
import { renderRunnerPhoto, writeRunnerClip } from "./runner-media";
import { writeThrowClip } from "./throw/throw-clip";

export const SAMPLES_DIRECTORY = path.join(import.meta.dirname, "../.cache/samples");

type SampleWriter = (outputPath: string) => Promise<unknown>;

function writeScreenshot(outputPath: string): Promise<unknown> {
  const textElements = SCREENSHOT_LINES.map(({ text, frame }) => {
    const position = `x="${frame.left}" y="${frame.top + frame.height * 0.82}"`;
    return `<text ${position} font-size="${frame.height * 0.85}" font-family="sans-serif">${text}</text>`;
  });
  const { width, height } = SCREENSHOT_SIZE;
  const document = `<svg width="${width}" height="${height}">${textElements.join("")}</svg>`;
  return sharp(Buffer.from(document)).flatten({ background: "white" }).toFile(outputPath);
}

const sampleWriters = new Map<string, SampleWriter>([
  ["screenshot.png", writeScreenshot],
  [
    "throw.mp4",
    (outputPath) => writeThrowClip(outputPath, { size: { width: 1280, height: 720 }, durationS: 4 }),
  ],
]);
for (const motion of ["run", "jump", "web-shooter"] as const) {
  sampleWriters.set(`${motion}.mp4`, (outputPath) =>
    writeAthleteClip(outputPath, { motion, size: { width: 540, height: 960 } }),
  );
}
for (const landscape of LANDSCAPE_NAMES) {
  const clipOptions = { landscape, durationS: 6, size: { width: 720, height: 1280 } };
  sampleWriters.set(`${landscape}.mp4`, (outputPath) => writeRunnerClip(outputPath, clipOptions));
  sampleWriters.set(`${landscape}.jpg`, async (outputPath) =>
    writeFile(outputPath, await renderRunnerPhoto(landscape)),
  );
}

/** Resolves to the path of the sample named `fileName`. */
export async function ensureSample(fileName: string): Promise<string> {
  const writeSample = sampleWriters.get(fileName);
  if (!writeSample) throw new Error(`No sample with fileName=${fileName}`);

  const samplePath = path.join(SAMPLES_DIRECTORY, fileName);
  if (!existsSync(samplePath)) {
    const partialPath = path.join(SAMPLES_DIRECTORY, `${crypto.randomUUID()}-${fileName}`);
    await mkdir(SAMPLES_DIRECTORY, { recursive: true });
    await writeSample(partialPath);
    await rename(partialPath, samplePath);
  }
  return samplePath;
}

export async function ensureAllSamples(): Promise<void> {
  for (const fileName of sampleWriters.keys()) await ensureSample(fileName);
}
