// Keeps what the second pass needs of the decoded flight: a patch of each frame and a few whole references.
import type { RgbImage } from "../image";
import { estimateBackground, type ReferenceFrame } from "./background";
import { quantiseColours } from "./colour-histogram";
import type { PathPoint } from "./flight-path";
import { measureForeground } from "./foreground";
import { cropPatch, type Patch } from "./patch";
import type { Plane } from "./plane";

interface PatchLayers {
  background: Uint8Array;
  foreground: Plane;
  bins: Uint16Array;
}

export interface FlightFrame {
  point: PathPoint;
  patch: Patch;
  /** Computed on first use; most frames past the ends of the flight never need it. */
  getLayers(): PatchLayers;
}

const MAX_REFERENCE_COUNT = 16;
// In shoe lengths.
const PATCH_SIDE = 2;
const EDGE_WIDTH = 0.04;
const MAX_PATCH_PIXELS = 320;

/** `images` holds one image for each point of `path`. */
export async function collectFlightFrames(
  images: AsyncIterable<RgbImage>,
  path: readonly PathPoint[],
): Promise<FlightFrame[]> {
  const referenceStride = Math.ceil(path.length / MAX_REFERENCE_COUNT);
  const references: ReferenceFrame[] = [];
  const frames: FlightFrame[] = [];
  for await (const image of images) {
    const point = path[frames.length];
    if (!point) break;
    if (frames.length % referenceStride === 0) references.push({ image, point });
    const frameSize = { width: image.width, height: image.height };
    const patch = cropPatch(image, point, Math.min(MAX_PATCH_PIXELS, Math.ceil(PATCH_SIDE * point.length)));
    let layers: PatchLayers | undefined;
    const computeLayers = () => {
      const background = estimateBackground(patch, point, references);
      const foreground = measureForeground(
        patch,
        background,
        frameSize,
        Math.ceil(EDGE_WIDTH * point.length),
      );
      return { background, foreground, bins: quantiseColours(patch.data) };
    };
    frames.push({ point, patch, getLayers: () => (layers ??= computeLayers()) });
  }
  return frames;
}
