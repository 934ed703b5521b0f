// Chooses the colour of text that is drawn straight on a picture.
import type { OverlayInk } from "./options";

/** White text, helped by its dark shadow, is the more legible up to this background luma. */
const MAX_LUMA_FOR_LIGHT_INK = 165;

/** `meanLuma` is the gamma-encoded brightness (0 to 255) of the picture under the overlay. */
export function chooseInk(meanLuma: number): OverlayInk {
  return meanLuma > MAX_LUMA_FOR_LIGHT_INK ? "dark" : "light";
}
