// Brings each clip's sound to one loudness, so that a reel does not jump in level at its cuts.
import { CHANNEL_COUNT } from "./audio";

const TARGET_LUFS = -18;
/** Near-silence is left quiet rather than raised to loud hiss. */
const MAX_GAIN_DB = 30;
const LIMITER_KNEE = 0.5;
/** -1 dBFS leaves room for the overshoot of AAC. */
const LIMITER_CEILING = 0.89;

type BiquadCoefficients = readonly [b0: number, b1: number, b2: number, a1: number, a2: number];

// K-weighting at 48 kHz (ITU-R BS.1770). It keeps wind rumble from counting as loudness.
const HIGH_SHELF: BiquadCoefficients = [1.53512486, -2.69169619, 1.19839281, -1.69065929, 0.73248077];
const HIGH_PASS: BiquadCoefficients = [1, -2, 1, -1.99004745, 0.99007225];

function applyBiquad(samples: Float32Array, [b0, b1, b2, a1, a2]: BiquadCoefficients): Float32Array {
  const filtered = new Float32Array(samples.length);
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    let firstState = 0;
    let secondState = 0;
    for (let index = channel; index < samples.length; index += CHANNEL_COUNT) {
      const input = samples[index] ?? 0;
      const output = b0 * input + firstState;
      firstState = b1 * input - a1 * output + secondState;
      secondState = b2 * input - a2 * output;
      filtered[index] = output;
    }
  }
  return filtered;
}

/** Ungated loudness in LUFS; -Infinity for silence. */
export function measureLoudness(samples: Float32Array): number {
  const weighted = applyBiquad(applyBiquad(samples, HIGH_SHELF), HIGH_PASS);
  let energy = 0;
  for (const sample of weighted) energy += sample * sample;
  return -0.691 + 10 * Math.log10((energy * CHANNEL_COUNT) / Math.max(1, samples.length));
}

/** The factor that brings `samples` to the target loudness. */
export function calculateGain(samples: Float32Array): number {
  return 10 ** (Math.min(MAX_GAIN_DB, TARGET_LUFS - measureLoudness(samples)) / 20);
}

/** Peaks above the knee are compressed smoothly instead of clipping. */
export function applyGain(samples: Float32Array, gain: number): Float32Array {
  const headroom = LIMITER_CEILING - LIMITER_KNEE;
  const result = new Float32Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    const level = (samples[index] ?? 0) * gain;
    const excess = Math.abs(level) - LIMITER_KNEE;
    result[index] =
      excess <= 0 ? level : Math.sign(level) * (LIMITER_KNEE + headroom * Math.tanh(excess / headroom));
  }
  return result;
}
