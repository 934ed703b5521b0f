// A reel's sound: even loudness, clean cuts, muting, reversal and synthesised sound.
import { SAMPLE_RATE } from "@kilosnap/server/render/audio";
import { applyGain, measureLoudness } from "@kilosnap/server/render/loudness";
import { expect, test } from "vitest";
import { writeClip } from "../support/clips";
import { decodeAudio } from "../support/decode";
import { createTestDirectory } from "../support/directory";
import { renderPlan, renderReel } from "../support/reels";

// Not a whole number of AAC packets, so that the cuts fall at every offset within a packet.
const SEVEN_FRAMES = { type: "play", startMs: 0, endMs: 7000 / 30 } as const;

const directory = createTestDirectory();

function writeToneClip(amplitude: string): Promise<string> {
  return writeClip(directory, { audioSource: `aevalsrc='${amplitude}*cos(2*PI*200*t)':s=48000` });
}

function measurePeak(samples: Float32Array, startMs = 0, endMs = Infinity): number {
  const part = samples.subarray((startMs * SAMPLE_RATE) / 1000, (endMs * SAMPLE_RATE) / 1000);
  return part.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

// The tones are 30 dB apart.
const loudPath = await writeToneClip("0.63");
const quietPath = await writeToneClip("0.02");
const clips = [loudPath, quietPath].map((path) => ({ path, trimStartMs: 200, trimEndMs: 500 }));

test("a loud and a quiet clip come out within 1 dB of each other", async () => {
  const joinedSamples = await decodeAudio((await renderReel({ kind: "free", clips })).path);
  const ratio = measurePeak(joinedSamples, 100, 200) / measurePeak(joinedSamples, 400, 500);
  expect(Math.abs(20 * Math.log10(ratio))).toBeLessThan(1);
});

test("no cut of 42 makes the waveform jump", async () => {
  const samples = await decodeAudio(await renderPlan(loudPath, [{ timing: SEVEN_FRAMES }], 42));
  const slopes = samples.map((sample, index) => sample - (samples[index - 1] ?? 0));
  // A hard cut in this tone jumps by 1.5 times its amplitude.
  expect(measurePeak(slopes)).toBeLessThan(0.08 * measurePeak(samples, 100, 200));
});

test("the sound of the 42nd clip has not drifted from its picture", async () => {
  const clipPath = await writeToneClip("0.2*between(t,0.1,0.15)");
  const samples = await decodeAudio(await renderPlan(clipPath, [{ timing: SEVEN_FRAMES }], 42));
  const toneEndMs = (samples.findLastIndex((sample) => Math.abs(sample) > 0.1) * 1000) / SAMPLE_RATE;
  expect(Math.abs(toneEndMs - (41 * SEVEN_FRAMES.endMs + 150))).toBeLessThan(11);
});

test("a muted reel is silent", async () => {
  const reel = await renderReel({ kind: "free", clips: clips.slice(0, 1), muted: true });
  expect(measurePeak(await decodeAudio(reel.path))).toBe(0);
});

test("a reversed scene plays its sound backwards", async () => {
  const clipPath = await writeToneClip("0.2*gte(t,0.5)");
  const samples = await decodeAudio(
    await renderPlan(clipPath, [{ timing: { type: "play", startMs: 600, endMs: 300 } }]),
  );
  expect(measurePeak(samples, 40, 120)).toBeGreaterThan(20 * measurePeak(samples, 170, 300));
});

test("the sound resumes after a freeze where it stopped", async () => {
  const clipPath = await writeToneClip("0.2*between(t,0.3,0.4)");
  const samples = await decodeAudio(
    await renderPlan(clipPath, [
      { timing: { type: "play", startMs: 0, endMs: 200 } },
      { timing: { type: "freeze", atMs: 200, durationMs: 300 } },
      { timing: { type: "play", startMs: 200, endMs: 500 } },
    ]),
  );
  const toneStartMs = (samples.findIndex((sample) => Math.abs(sample) > 0.1) * 1000) / SAMPLE_RATE;
  expect(Math.abs(toneStartMs - 600)).toBeLessThan(11);
});

test("synthesised sound starts with its scene, after a clip that has no sound", async () => {
  const timing = { type: "play", startMs: 0, endMs: 200 } as const;
  const tone = new Float32Array(SAMPLE_RATE).map((_, index) => 0.3 * Math.sin(index / 10));
  const samples = await decodeAudio(
    await renderPlan(await writeClip(directory), [{ timing }, { timing, audio: tone }]),
  );
  expect([measurePeak(samples, 0, 190), measurePeak(samples, 220, 380)]).toEqual([
    expect.closeTo(0, 1),
    expect.closeTo(0.3, 1),
  ]);
});

test("a stereo 997 Hz tone at -20 dBFS measures -20 LUFS", () => {
  const tone = new Float32Array(2 * SAMPLE_RATE).map(
    (_, index) => 0.1 * Math.sin((2 * Math.PI * 997 * (index >> 1)) / SAMPLE_RATE),
  );
  expect(measureLoudness(tone)).toBeCloseTo(-20, 1);
});

test("gain never takes a peak to full scale", () => {
  expect(measurePeak(applyGain(Float32Array.of(1, -1), 30))).toBeLessThan(0.9);
});
