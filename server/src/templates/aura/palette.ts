// The colours of an aura, from the cool tips of its flames to its white-hot rim.
import { AURA_COLOUR_VALUES, type AuraColour } from "@kilosnap/core/api/jobs";
import { createCanvas } from "@napi-rs/canvas";

export interface Palette {
  base: string;
  hot: string;
  /** RGBA for each of `HEAT_LEVEL_COUNT` levels, coolest first. */
  ramp: Uint8ClampedArray;
}

export const HEAT_LEVEL_COUNT = 256;

const SHADES: Record<AuraColour, { cool: string; hot: string }> = {
  cyan: { cool: "#1463FF", hot: "#BDFBFF" },
  volt: { cool: "#12B84A", hot: "#F6FFB8" },
  fire: { cool: "#F0240C", hot: "#FFE266" },
  violet: { cool: "#5322F0", hot: "#F2C4FF" },
  pink: { cool: "#D60FB4", hot: "#FFD0E2" },
};

export function createPalette(colour: AuraColour): Palette {
  const base = AURA_COLOUR_VALUES[colour];
  const { cool, hot } = SHADES[colour];
  const context = createCanvas(HEAT_LEVEL_COUNT, 1).getContext("2d");
  const gradient = context.createLinearGradient(0, 0, HEAT_LEVEL_COUNT, 0);
  gradient.addColorStop(0, cool);
  gradient.addColorStop(0.5, base);
  gradient.addColorStop(0.82, hot);
  gradient.addColorStop(1, "#FFFFFF");
  context.fillStyle = gradient;
  context.fillRect(0, 0, HEAT_LEVEL_COUNT, 1);
  return { base, hot, ramp: context.getImageData(0, 0, HEAT_LEVEL_COUNT, 1).data };
}
