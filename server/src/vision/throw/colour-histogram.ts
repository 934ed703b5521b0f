// Colour distributions that tell the shoe from the hand, the thrower and passers-by.
import type { Plane } from "./plane";

/** Shares that sum to 1, in 8×8×8 RGB bins. */
export type ColourHistogram = Float32Array;

export type Colour = readonly [red: number, green: number, blue: number];

export const BIN_COUNT = 512;

export function getColourBin(rgb: Uint8Array, offset: number): number {
  return (
    (((rgb[offset] ?? 0) >> 5) << 6) | (((rgb[offset + 1] ?? 0) >> 5) << 3) | ((rgb[offset + 2] ?? 0) >> 5)
  );
}

export function getMeanColour(bins: readonly number[]): Colour {
  let red = 0;
  let green = 0;
  let blue = 0;
  for (const bin of bins) {
    red += bin >> 6;
    green += (bin >> 3) & 7;
    blue += bin & 7;
  }
  const scale = 32 / bins.length;
  return [red * scale, green * scale, blue * scale];
}

/** Returns the bin of each pixel of packed RGB data. */
export function quantiseColours(rgb: Uint8Array): Uint16Array {
  const bins = new Uint16Array(rgb.length / 3);
  for (let index = 0; index < bins.length; index++) bins[index] = getColourBin(rgb, 3 * index);
  return bins;
}

export function buildHistogram(samples: readonly { bins: Uint16Array; weights: Plane }[]): ColourHistogram {
  const counts = new Float32Array(BIN_COUNT);
  let total = Number.EPSILON;
  for (const { bins, weights } of samples) {
    for (let index = 0; index < bins.length; index++) {
      const bin = bins[index] ?? 0;
      const weight = weights.data[index] ?? 0;
      counts[bin] = (counts[bin] ?? 0) + weight;
      total += weight;
    }
  }
  return counts.map((count) => count / total);
}

/** The Bhattacharyya coefficient: 1 for equal distributions, 0 for disjoint ones. */
export function compareHistograms(first: ColourHistogram, second: ColourHistogram): number {
  return first.reduce((sum, share, bin) => sum + Math.sqrt(share * (second[bin] ?? 0)), 0);
}
