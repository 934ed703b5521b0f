// Synthesises the reel's sounds: the ignition, the rise during the return, and the catch.
import { createRandom } from "@kilosnap/core/random";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import { SAMPLE_RATE } from "../../render/audio";
import { smoothstep } from "./easing";

const PEAK_LEVEL = 0.7;
/** An A major chord with an added ninth, which the rise's final A leads into. */
const CHIME_FREQUENCIES = [440, 659.3, 880, 1108.7, 1975.5];

/** Returns a source of band-pass noise (a state-variable filter) whose centre frequency may change. */
function createNoiseBand(seed: number, damping: number): (frequency: number) => number {
  const random = createRandom(seed);
  let low = 0;
  let band = 0;
  return (frequency) => {
    const coefficient = (2 * Math.PI * frequency) / SAMPLE_RATE;
    low += coefficient * band;
    band += coefficient * (2 * random() - 1 - low - damping * band);
    return band;
  };
}

/** Returns a sine source whose frequency may change. */
function createOscillator(): (frequency: number) => number {
  let phase = 0;
  return (frequency) => Math.sin((phase += (2 * Math.PI * frequency) / SAMPLE_RATE));
}

function renderSamples(
  frameCount: number,
  getSample: (timeS: number, progress: number) => number,
): Float32Array {
  const samples = new Float32Array((frameCount * SAMPLE_RATE) / REEL_FORMAT.framesPerSecond);
  return samples.map(
    (_, index) => PEAK_LEVEL * Math.tanh(getSample(index / SAMPLE_RATE, index / samples.length)),
  );
}

/** A falling tone as time slows, then the rush of the flame. */
export function synthesiseIgnition(frameCount: number): Float32Array {
  const sampleTone = createOscillator();
  const sampleFlame = createNoiseBand(1, 1);
  return renderSamples(frameCount, (_, progress) => {
    const flameLevel = smoothstep(0.15, 0.55, progress) * (1 - 0.9 * smoothstep(0.55, 1, progress));
    const tone = 0.3 * (1 - progress) * sampleTone(45 + 200 * (1 - progress) ** 3);
    return tone + 1.3 * flameLevel * sampleFlame(200 + 700 * flameLevel);
  });
}

/** Wind and a fifth that both climb and swell until the catch. */
export function synthesiseRise(frameCount: number): Float32Array {
  const sampleRoot = createOscillator();
  const sampleFifth = createOscillator();
  const sampleTremolo = createOscillator();
  const sampleWind = createNoiseBand(2, 0.5);
  return renderSamples(frameCount, (_, progress) => {
    const frequency = 110 * 4 ** (progress ** 1.5);
    const tones = Math.tanh(2 * sampleRoot(frequency)) + 0.6 * sampleFifth(1.5 * frequency);
    const tremolo = 0.8 + 0.2 * sampleTremolo(6 + 18 * progress);
    return (0.12 + 0.6 * progress ** 2) * (0.3 * tones * tremolo + 0.9 * sampleWind(280 * 12 ** progress));
  });
}

/** A thump and a crack, then a chime that rings through the hold. */
export function synthesiseCatch(frameCount: number): Float32Array {
  const sampleThump = createOscillator();
  const sampleCrack = createNoiseBand(3, 1.2);
  return renderSamples(frameCount, (timeS, progress) => {
    const thump = 1.6 * Math.exp(-timeS / 0.2) * sampleThump(50 + 150 * Math.exp(-timeS / 0.05));
    const crack = 2.4 * Math.exp(-timeS / 0.14) * sampleCrack(500 + 3000 * Math.exp(-timeS / 0.1));
    const chord = CHIME_FREQUENCIES.reduce(
      (sum, frequency) => sum + Math.sin(2 * Math.PI * frequency * timeS),
      0,
    );
    return (thump + crack + 0.06 * Math.exp(-timeS / 0.7) * chord) * (1 - smoothstep(0.7, 1, progress));
  });
}
